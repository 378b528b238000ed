import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { Schemas } from "@/core/api";
import { requestCode, verifyCode } from "@/core/api/auth";
import { startSession } from "@/core/auth";
import { setLanguage, useLanguage } from "@/core/i18n";
import { type Services, useServices } from "@/core/services";
import { usePreferences } from "@/core/storage/preferences";

/** A device on which no language was chosen takes the account's. */
export async function completeSignIn(
  services: Services,
  credentials: Schemas["SignInResponse"],
): Promise<void> {
  if (usePreferences.getState().language === null) setLanguage(credentials.user.language);
  await startSession(services, credentials);
}

export function useRequestCodeMutation(): UseMutationResult<void, Error, string> {
  const language = useLanguage();
  return useMutation({ mutationFn: (email) => requestCode({ email, language }) });
}

export function useVerifyCodeMutation(email: string): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: async (code) => completeSignIn(services, await verifyCode({ email, code })),
  });
}
