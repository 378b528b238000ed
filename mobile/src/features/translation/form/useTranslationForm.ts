import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";

import { useClientConfig } from "@/core/config/clientConfig";
import { type Language, LANGUAGES, useLanguage } from "@/core/i18n";
import { useAttachmentsQuery } from "@/features/capture";
import { type ToolForm, useToolForm } from "@/features/runs";
import { countCharacters } from "@/shared/text";

interface TranslationFields {
  sourceText: string;
  sourceLanguage: Language;
}

interface TranslationForm {
  form: ToolForm<TranslationFields>;
  sourceLanguage: Language;
  changeLanguages: (source: Language, target: Language) => void;
  /** Of the text and the selected attachments, counted as the server charges them. */
  characterCount: number;
  cost: number;
  disabledReason: string | undefined;
}

function selectOtherLanguage(language: Language): Language {
  return language === "en" ? "zh-Hans" : "en";
}

export function useTranslationForm(): TranslationForm {
  const { t } = useTranslation();
  const { limits, toolCosts, translationCharactersPerCredit } = useClientConfig();
  const interfaceLanguage = useLanguage();
  const otherLanguage = selectOtherLanguage(interfaceLanguage);
  const form = useToolForm({
    tool: "translation",
    schema: z.object({ sourceText: z.string(), sourceLanguage: z.enum(LANGUAGES) }),
    getInitialFields: (input): TranslationFields => ({
      sourceText: input.sourceText ?? "",
      sourceLanguage: input.sourceLanguage ?? otherLanguage,
    }),
    getInitialOutputLanguage: (input) =>
      input.sourceLanguage === interfaceLanguage ? otherLanguage : null,
  });
  const { control, setValue } = form.fields;
  const [sourceText, sourceLanguage] = useWatch({
    control,
    name: ["sourceText", "sourceLanguage"],
  });
  const attachments = useAttachmentsQuery(form.project?.id ?? null).data ?? [];
  const attachedCount = attachments
    .filter(({ id }) => form.attachmentIds.includes(id))
    .reduce((sum, attachment) => sum + attachment.characterCount, 0);
  const characterCount = countCharacters(sourceText) + attachedCount;

  function getDisabledReason(): string | undefined {
    const limit = limits.maxTranslationLength;
    if (sourceLanguage === form.outputLanguage) return t("translation.errors.same_language");
    if (characterCount > limit) {
      return t("common.errors.text_too_long", { length: characterCount, limit });
    }
    const hasText = attachedCount > 0 || sourceText.trim() !== "";
    return hasText ? undefined : t("translation.errors.source_text_missing");
  }

  return {
    form,
    sourceLanguage,
    changeLanguages: (source, target) => {
      setValue("sourceLanguage", source);
      form.changeSettings({ outputLanguage: target });
    },
    characterCount,
    cost: Math.max(
      toolCosts.translation,
      Math.ceil(characterCount / translationCharactersPerCredit),
    ),
    disabledReason: getDisabledReason(),
  };
}
