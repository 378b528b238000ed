import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { OutputLanguageRow, ToolFormScreen } from "@/features/runs";
import { PickerRow } from "@/shared/components";
import { OFFICES } from "@/shared/offices";

import { FreeCheckSection } from "./FreeCheckSection";
import { SourceFields } from "./SourceFields";
import { isEmptySource } from "./useDraftCheck";
import { useExamValidation } from "./useExamValidation";
import { useMockExamForm } from "./useMockExamForm";

export function MockExamFormScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useMockExamForm();
  const { draftText, draftRunId } = form.source;
  const officeField = useController({ control: form.fields.control, name: "office" }).field;
  const { query, isPending, office, disabledReason } = useExamValidation(form, officeField.value);

  return (
    <ToolFormScreen
      form={form}
      buildInput={() => ({ tool: "mock_exam", draftText, draftRunId, office })}
      disabledReason={disabledReason}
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
