import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/core/api";
import { spacing } from "@/core/theme";
import {
  Button,
  InlineError,
  NavigationBar,
  PageTitle,
  Screen,
  ScrollBody,
  Text,
} from "@/shared/components";
import { useElapsedSeconds } from "@/shared/useElapsedSeconds";

import { CODE_LENGTH, CodeInput } from "./CodeInput";
import {
  clearUnlinkedIdentity,
  useRequestCodeMutation,
  useUnlinkedIdentity,
  useVerifyCodeMutation,
} from "./hooks";

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email: string }>();
  const [code, setCode] = useState("");
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [sentAt, setSentAt] = useState(Date.now);
  const remainingSeconds = RESEND_DELAY_SECONDS - useElapsedSeconds(sentAt);
  const verifyCode = useVerifyCodeMutation(email);
  const requestCode = useRequestCodeMutation();
  const isLinkingGoogle = useUnlinkedIdentity() !== null;
  useEffect(() => clearUnlinkedIdentity, []);

  function submitCode(value: string): void {
    setIsIncomplete(value.length < CODE_LENGTH);
    if (value.length < CODE_LENGTH) return;
    verifyCode.mutate(value, {
      // After a timeout the digits stay, so that Sign in retries them.
      onError: (error) => hasErrorCode(error, "code_incorrect") && setCode(""),
    });
  }

  function changeCode(value: string): void {
    setCode(value);
    setIsIncomplete(false);
    if (value !== code && value.length === CODE_LENGTH) submitCode(value);
  }

  function resendCode(): void {
    verifyCode.reset();
    changeCode("");
    requestCode.mutate(email, { onSuccess: () => setSentAt(Date.now()) });
  }

  const error = isIncomplete ? t("auth.codeIncomplete") : (verifyCode.error ?? requestCode.error);
  return (
    <Screen
      header={<NavigationBar />}
      footer={
        <Button
          label={t("auth.signIn")}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <ScrollBody style={{ gap: spacing.lg }}>
        <PageTitle title={t("auth.codeTitle")} />
        <Text color="textSecondary" aria-live="polite">
          {requestCode.isSuccess ? t("auth.codeResent", { email }) : t("auth.codeSent", { email })}
        </Text>
        {isLinkingGoogle && <Text color="textSecondary">{t("auth.googleCodeReason")}</Text>}
        <CodeInput code={code} isInvalid={verifyCode.isError} onChange={changeCode} />
        <InlineError error={error} />
        <Button
          variant="plain"
          isCompact
          label={
            remainingSeconds > 0
              ? t("auth.resendIn", { seconds: remainingSeconds })
              : t("auth.resend")
          }
          disabled={remainingSeconds > 0}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      </ScrollBody>
    </Screen>
  );
}
