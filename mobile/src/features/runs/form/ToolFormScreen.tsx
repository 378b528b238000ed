import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ToolInput } from "@/core/api/runs";
import { useClientConfig } from "@/core/config/clientConfig";
import { ProjectPickerSheet } from "@/features/projects";
import {
  NavigationBar,
  PageTitle,
  Screen,
  ScrollBody,
  useSheet,
  ValueRow,
} from "@/shared/components";

import { CostConfirmationSheet } from "../CostConfirmationSheet";
import type { NewRun } from "../hooks";
import { RunButton } from "../RunButton";
import type { ToolForm } from "./useToolForm";

interface ToolFormScreenProps<Fields extends FieldValues> {
  form: ToolForm<Fields>;
  buildInput: (fields: Fields) => ToolInput;
  /** Replaces the tool's fixed cost. */
  cost?: number;
  /** Disables Run, and says why. */
  disabledReason?: string;
  /** The tool's fields, below the project picker. */
  children: ReactNode;
}

export function ToolFormScreen<Fields extends FieldValues>({
  form,
  buildInput,
  cost,
  disabledReason,
  children,
}: ToolFormScreenProps<Fields>): ReactNode {
  const { t } = useTranslation();
  const { toolCosts } = useClientConfig();
  const projectSheet = useSheet();
  const confirmationSheet = useSheet();
  const [newRun, setNewRun] = useState<NewRun>();
  const { tool, project, attachmentIds, outputLanguage } = form;
  const expectedCost = cost ?? toolCosts[tool];

  const submitForm = form.fields.handleSubmit((fields) => {
    if (!project) return projectSheet.open();
    setNewRun({
      projectId: project.id,
      attachmentIds,
      outputLanguage,
      expectedCost,
      input: buildInput(fields),
    });
    confirmationSheet.open();
  });

  function selectProject(projectId: string): void {
    if (projectId !== project?.id) form.changeSettings({ projectId, attachmentIds: [] });
  }

  return (
    <Screen
      header={<NavigationBar />}
      footer={
        <RunButton
          label={t("runs.run")}
          cost={expectedCost}
          disabledReason={disabledReason}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <PageTitle title={t(`runs.tools.${tool}.title`)} />
        <ValueRow
          label={t("runs.project")}
          value={project?.title ?? t("projects.choose")}
          onPress={projectSheet.open}
        />
        {children}
      </ScrollBody>
      <ProjectPickerSheet
        controller={projectSheet}
        selectedId={project?.id ?? null}
        onSelect={selectProject}
      />
      {newRun && (
        <CostConfirmationSheet
          controller={confirmationSheet}
          newRun={newRun}
          onStarted={form.handleRunStarted}
        />
      )}
    </Screen>
  );
}
