import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useClientConfig } from "@/core/config/clientConfig";
import { spacing } from "@/core/theme";
import { AttachmentsRow, ToolFormScreen } from "@/features/runs";
import { FormTextField, Text, ValueRow } from "@/shared/components";
import { formatNumber } from "@/shared/format";

import { LanguagePair } from "./LanguagePair";
import { useTranslationForm } from "./useTranslationForm";

export function TranslationFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { limits, translationCharactersPerCredit } = useClientConfig();
  const { form, sourceLanguage, changeLanguages, characterCount, cost, disabledReason } =
    useTranslationForm();
  return (
    <ToolFormScreen
      form={form}
      cost={cost}
      disabledReason={disabledReason}
      buildInput={(fields) => ({ tool: "translation", ...fields })}
    >
      <LanguagePair
        source={sourceLanguage}
        target={form.outputLanguage}
        onChange={changeLanguages}
      />
      <FormTextField
        control={form.fields.control}
        name="sourceText"
        label={t("translation.form.sourceText")}
        placeholder={t("translation.form.placeholder")}
        hint={t("translation.form.hint")}
        characterLimit={limits.maxTranslationLength}
        language={sourceLanguage}
        autoCorrect={false}
        multiline
      />
      <AttachmentsRow form={form} />
      <ValueRow label={t("translation.form.characters")}>
        <Text
          variant="numeric"
          color={characterCount > limits.maxTranslationLength ? "accent" : "text"}
        >
          {formatNumber(characterCount)}
        </Text>
      </ValueRow>
      <Text variant="caption" color="textMuted" style={{ marginTop: spacing.sm }}>
        {t("translation.form.rate", { characters: translationCharactersPerCredit })}
      </Text>
    </ToolFormScreen>
  );
}
