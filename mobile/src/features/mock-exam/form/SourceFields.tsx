import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useClientConfig } from "@/core/config/clientConfig";
import { spacing } from "@/core/theme";
import { AttachmentsRow, formatRunDetails } from "@/features/runs";
import {
  Column,
  FormTextField,
  LabeledBlock,
  PickerRow,
  SectionFallback,
  SegmentedControl,
  Text,
} from "@/shared/components";
import { formatTime } from "@/shared/format";

import { type MockExamForm, SOURCE_KINDS } from "./useMockExamForm";

// Short enough that the claim count below it shows without scrolling.
const TEXT_FIELD_HEIGHT = 130;

interface SourceFieldProps {
  form: MockExamForm;
}

export function SourceFields({ form }: SourceFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Column style={{ marginTop: spacing.lg }}>
        <LabeledBlock label={t("mockExam.form.source")}>
          <SegmentedControl
            options={SOURCE_KINDS.map((value) => ({
              value,
              label: t(`mockExam.form.sources.${value}`),
            }))}
            value={form.sourceKind}
            onChange={(kind) => form.fields.setValue("sourceKind", kind)}
          />
        </LabeledBlock>
      </Column>
      {form.sourceKind === "run" && <DraftRunField form={form} />}
      {form.sourceKind === "text" && <DraftTextField form={form} />}
      {form.sourceKind === "attachments" && <AttachmentsField form={form} />}
    </>
  );
}

function DraftRunField({ form }: SourceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { drafts, draftsQuery, source } = form;
  const { data, hasNextPage, fetchNextPage } = draftsQuery;

  // The picker has no paging, so it loads every page.
  useEffect(() => {
    if (hasNextPage) void fetchNextPage();
  }, [data, hasNextPage, fetchNextPage]);

  if (!form.project) return <Hint text={t("mockExam.form.needsProject")} />;
  if (!data) return <SectionFallback query={draftsQuery} />;
  if (drafts.length === 0) return <Hint text={t("mockExam.form.noDrafts")} />;
  return (
    <>
      <Hint text={t("mockExam.form.draftHint")} />
      <PickerRow
        title={t("mockExam.form.draft")}
        options={drafts.map((run) => ({
          value: run.id,
          label: formatRunDetails(run),
          description: formatTime(run.createdAt),
        }))}
        value={source.draftRunId}
        valueLabel={source.draftRunId ? undefined : t("mockExam.form.chooseDraft")}
        onChange={(runId) => form.fields.setValue("draftRunId", runId)}
      />
    </>
  );
}

function DraftTextField({ form }: SourceFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={form.fields.control}
      name="draftText"
      label={t("mockExam.form.text")}
      hint={t("mockExam.form.textHint")}
      characterLimit={useClientConfig().limits.maxRunTextLength}
      autoCorrect={false}
      multiline
      style={{ minHeight: TEXT_FIELD_HEIGHT, maxHeight: TEXT_FIELD_HEIGHT }}
      // Pins the default kind, which would otherwise change when the project's drafts load.
      onFocus={() => form.fields.setValue("sourceKind", "text")}
    />
  );
}

function AttachmentsField({ form }: SourceFieldProps): ReactNode {
  const { t } = useTranslation();
  if (!form.project) return <Hint text={t("mockExam.form.needsProject")} />;
  return (
    <>
      <Hint text={t("mockExam.form.attachmentsHint")} />
      <AttachmentsRow form={form} />
    </>
  );
}

function Hint({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted" style={{ marginVertical: spacing.sm }}>
      {text}
    </Text>
  );
}
