import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/core/api";
import { useLanguage } from "@/core/i18n";
import { useHasUnsyncedEdits } from "@/features/editor";
import { getErrorMessage } from "@/shared/errorMessage";
import { DEFAULT_OFFICES, type Office } from "@/shared/offices";

import { countClaims, type DraftCheckState, isEmptySource, useDraftCheck } from "./useDraftCheck";
import type { MockExamForm } from "./useMockExamForm";

interface ExamValidation extends DraftCheckState {
  /** The selected office, or else the default for the draft's or the interface's language. */
  office: Office;
  disabledReason: string | undefined;
}

/** Runs the free checks on the form's source, and determines whether the exam can start. */
export function useExamValidation(
  { source, sourceKind }: MockExamForm,
  selectedOffice: Office | null,
): ExamValidation {
  const { t } = useTranslation();
  const language = useLanguage();
  const isUnsynced = useHasUnsyncedEdits() && source.draftRunId !== null;
  const { query, isPending } = useDraftCheck(source, selectedOffice, isUnsynced);
  const office = selectedOffice ?? query.data?.office ?? DEFAULT_OFFICES[language];

  function getDisabledReason(): string | undefined {
    if (isEmptySource(source)) return t(`mockExam.form.missing.${sourceKind}`);
    if (isUnsynced) return t("mockExam.form.unsynced");
    if (isPending) return t("mockExam.check.pending");
    if (hasErrorCode(query.error, "text_too_long")) return getErrorMessage(query.error);
    if (query.data && countClaims(query.data) === 0) return t("mockExam.errors.no_claims_found");
    return undefined;
  }

  return { query, isPending, office, disabledReason: getDisabledReason() };
}
