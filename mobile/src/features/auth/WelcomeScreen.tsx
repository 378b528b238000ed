import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Scale from "lucide-react-native/icons/scale";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import * as z from "zod/mini";

import { hasErrorCode } from "@/core/api";
import { useSessionStore } from "@/core/auth";
import { useClientConfigQuery } from "@/core/config/clientConfig";
import { routes } from "@/core/navigation";
import { spacing } from "@/core/theme";
import {
  Button,
  Column,
  FormTextField,
  Note,
  Notice,
  PageTitle,
  Screen,
  ScrollBody,
  Text,
  Wordmark,
} from "@/shared/components";
import { FoldingArmFigure } from "@/shared/figures";

import { GoogleButton } from "./GoogleButton";
import { useRequestCodeMutation } from "./hooks";
import { LanguageButton } from "./LanguageButton";

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const config = useClientConfigQuery().data;
  return (
    <Screen>
      <ScrollBody>
        <PageTitle title={<Wordmark />} trailing={<LanguageButton />} />
        <Column justify="center" gap="lg" style={styles.content}>
          {hasExpired ? (
            <Notice
              icon={LogOut}
              tone="warning"
              title={t("auth.expiredTitle")}
              message={t("auth.expiredMessage")}
            />
          ) : (
            <FoldingArmFigure />
          )}
          <Column gap="sm">
            <Text role="heading" variant="display">
              {t("auth.headline")}
            </Text>
            <Text color="textSecondary">
              {config
                ? t("auth.starterOffer", { count: config.starterCredits })
                : t("auth.tagline")}
            </Text>
            <EmailForm />
            <GoogleButton />
          </Column>
          <Note icon={Scale} text={t("auth.disclaimer")} />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

function EmailForm(): ReactNode {
  const { t } = useTranslation();
  const requestCode = useRequestCodeMutation();
  const emailSchema = z.email({ pattern: z.regexes.unicodeEmail, error: t("auth.emailInvalid") });
  const { control, handleSubmit } = useForm({
    defaultValues: { email: "" },
    resolver: zodResolver(
      z.object({ email: z.pipe(z.string().check(z.normalize("NFKC"), z.trim()), emailSchema) }),
    ),
  });
  const submitForm = handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => router.push(routes.signInCode(email)) }),
  );
  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="email"
        label={t("auth.email")}
        placeholder={t("auth.emailPlaceholder")}
        error={
          hasErrorCode(requestCode.error, "invalid_request")
            ? t("auth.emailInvalid")
            : requestCode.error
        }
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t("auth.sendCode")} isLoading={requestCode.isPending} onPress={submitForm} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    paddingTop: spacing.lg,
  },
});
