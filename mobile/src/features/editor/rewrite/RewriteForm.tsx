import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode, type Schemas } from "@/core/api";
import { useClientConfig } from "@/core/config/clientConfig";
import type { Language } from "@/core/i18n";
import {
  Button,
  Column,
  DisabledReason,
  InlineError,
  Quote,
  Text,
  TextField,
  useOfflineReason,
} from "@/shared/components";
import { countCharacters, joinLines } from "@/shared/text";

import type { RewriteAction } from "./useRewriteSuggestions";

interface RewriteFormProps {
  action: RewriteAction;
  text: string;
  language: Language;
  instruction: string;
  onChangeInstruction: (instruction: string) => void;
}

/** What a rewrite will do and send, shown before it is requested. */
export function RewriteForm({
  action,
  text,
  language,
  instruction,
  onChangeInstruction,
}: RewriteFormProps): ReactNode {
  const { t } = useTranslation();
  const { aiProviderName } = useClientConfig();
  return (
    <Column gap="md">
      <Column gap={action === "instruction" ? undefined : "md"}>
        <Quote text={joinLines(text)} language={language} numberOfLines={2} />
        {action === "instruction" ? (
          <TextField
            label={t("editor.rewrite.instruction")}
            placeholder={t("editor.rewrite.instructionExample")}
            value={instruction}
            onChangeText={onChangeInstruction}
            multiline
            style={{ minHeight: 78, maxHeight: 130 }}
          />
        ) : (
          <Text>{t(`editor.rewrite.hints.${action}`)}</Text>
        )}
      </Column>
      <Text variant="footnote" color="textMuted">
        {t("editor.rewrite.privacy", { provider: aiProviderName })}
      </Text>
    </Column>
  );
}

interface SuggestButtonProps {
  /** Undefined for an action that takes none. */
  instruction: string | undefined;
  remainingCount: number;
  isPending: boolean;
  error: unknown;
  onPress: (instruction: string | undefined) => void;
}

export function SuggestButton({
  instruction,
  remainingCount,
  isPending,
  error,
  onPress,
}: SuggestButtonProps): ReactNode {
  const { t } = useTranslation();
  const { rewritesPerDraft, maxInstructionLength } = useClientConfig().limits;
  const offlineReason = useOfflineReason();

  function getDisabledReason(): string | undefined {
    if (isPending) return undefined;
    // After an error, a retry can still fetch a counted suggestion whose response was lost.
    if (remainingCount === 0 && !error) {
      return t("editor.errors.rewrite_limit_reached", { limit: rewritesPerDraft });
    }
    if (instruction?.trim() === "") return t("editor.rewrite.needsInstruction");
    if (countCharacters(instruction ?? "") > maxInstructionLength) {
      return t("common.tooLong", { limit: maxInstructionLength });
    }
    return offlineReason;
  }

  const failureMessage =
    hasErrorCode(error, "rewrite_failed") &&
    t("editor.rewrite.failed", {
      cause: t(`runs.failure.causes.${error.params.reason as Schemas["FailureCode"]}`),
    });
  return (
    <>
      <InlineError error={failureMessage || error} />
      <DisabledReason reason={getDisabledReason()} />
      <Button
        icon={WandSparkles}
        label={t(isPending ? "editor.rewrite.writing" : "editor.rewrite.suggest")}
        isLoading={isPending}
        disabled={!!getDisabledReason()}
        onPress={() => onPress(instruction)}
      />
    </>
  );
}
