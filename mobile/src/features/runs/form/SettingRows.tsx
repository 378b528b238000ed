import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Language } from "@/core/i18n";
import { AttachmentSelector } from "@/features/capture";
import { LANGUAGE_OPTIONS, type Option, PickerRow } from "@/shared/components";

import type { ToolForm } from "./useToolForm";

type FormSettings = Omit<ToolForm<FieldValues>, "fields">;

interface AttachmentsRowProps {
  form: FormSettings;
  label?: string;
}

/** Attachments belong to a project, so the row appears once one is chosen. */
export function AttachmentsRow({ form, label }: AttachmentsRowProps): ReactNode {
  if (!form.project) return null;
  return (
    <AttachmentSelector
      projectId={form.project.id}
      label={label}
      selectedIds={form.attachmentIds}
      onChange={(attachmentIds) => form.changeSettings({ attachmentIds })}
    />
  );
}

interface OutputLanguageRowProps {
  form: FormSettings;
  options?: Option<Language>[];
}

export function OutputLanguageRow({
  form,
  options = LANGUAGE_OPTIONS,
}: OutputLanguageRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerRow
      title={t("runs.outputLanguage")}
      options={options}
      value={form.outputLanguage}
      onChange={(outputLanguage) => form.changeSettings({ outputLanguage })}
    />
  );
}
