import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/core/api";
import { useLanguage } from "@/core/i18n";
import { useHasUnsyncedEdits } from "@/features/editor";
import { OutputLanguageRow, ToolFormScreen } from "@/features/runs";
import { PickerRow } from "@/shared/components";
import { getErrorMessage } from "@/shared/errorMessage";
import { DEFAULT_OFFICES, OFFICES } from "@/shared/offices";

import { FreeCheckSection } from "./FreeCheckSection";
import { SourceFields } from "./SourceFields";
import { countClaims, isEmptySource, useDraftCheck } from "./useDraftCheck";
import { useMockExamForm } from "./useMockExamForm";

export function MockExamFormScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useMockExamForm();
  const { draftText, draftRunId } = form.source;
  const officeField = useController({ control: form.fields.control, name: "office" }).field;
  const isUnsynced = useHasUnsyncedEdits() && draftRunId !== null;
  const { query, isPending } = useDraftCheck(form.source, officeField.value, isUnsynced);
  const office = officeField.value ?? query.data?.office ?? DEFAULT_OFFICES[language];

  function getDisabledReason(): string | undefined {
    if (isEmptySource(form.source)) return t(`mockExam.form.missing.${form.sourceKind}`);
    if (isUnsynced) return t("mockExam.form.unsynced");
    if (isPending) return t("mockExam.check.pending");
    if (hasErrorCode(query.error, "text_too_long")) return getErrorMessage(query.error);
    if (query.data && countClaims(query.data) === 0) return t("mockExam.errors.no_claims_found");
    return undefined;
  }

  return (
    <ToolFormScreen
      form={form}
      buildInput={() => ({ tool: "mock_exam", draftText, draftRunId, office })}
      disabledReason={getDisabledReason()}
    >
      <SourceFields form={form} />
      <PickerRow
        title={t("mockExam.form.office")}
        options={OFFICES.map((value) => ({ value, label: t(`common.offices.${value}`) }))}
        value={office}
        onChange={officeField.onChange}
      />
      <OutputLanguageRow form={form} />
      {!isEmptySource(form.source) && (
        <FreeCheckSection
          query={query}
          isPending={isPending}
          documentId={form.drafts.find((run) => run.id === draftRunId)?.documentId}
        />
      )}
    </ToolFormScreen>
  );
}
