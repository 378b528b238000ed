import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/core/api";
import { routes } from "@/core/navigation";
import { useServices } from "@/core/services";
import type { SocialIdentity } from "@/core/services/socialSignIn";
import { Button, InlineError } from "@/shared/components";

import { useGoogleSignInMutation } from "./hooks";

function openCodeEntry(unlinkedIdentity: SocialIdentity | null): void {
  if (unlinkedIdentity) router.push(routes.signInCode(unlinkedIdentity.email));
}

export function GoogleButton(): ReactNode {
  const { t } = useTranslation();
  const { socialSignIn } = useServices();
  const { mutate: signIn, isPending, error } = useGoogleSignInMutation();
  if (!socialSignIn.isAvailable) return null;
  return (
    <>
      <Button
        variant="secondary"
        label={t("auth.google")}
        isLoading={isPending}
        onPress={() => signIn(undefined, { onSuccess: openCodeEntry })}
      />
      <InlineError error={!error || error instanceof ApiError ? error : t("auth.googleFailed")} />
    </>
  );
}
