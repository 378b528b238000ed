import { zodResolver } from "@hookform/resolvers/zod";
import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";

import type { Project, ProjectSummary } from "@/core/api/projects";
import { useClientConfig } from "@/core/config/clientConfig";
import {
  Button,
  Column,
  DisabledReason,
  FormTextField,
  Sheet,
  type SheetController,
  useOfflineReason,
} from "@/shared/components";
import { createTextSchema } from "@/shared/validation";

import { useCreateProjectMutation, useUpdateProjectMutation } from "./hooks";

interface CreateProjectSheetProps {
  controller: SheetController;
  onCreated: (project: Project) => void;
}

export function CreateProjectSheet(props: CreateProjectSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet controller={props.controller} title={t("projects.new")}>
      <CreateForm {...props} />
    </Sheet>
  );
}

function CreateForm({ controller, onCreated }: CreateProjectSheetProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useCreateProjectMutation();
  const onSuccess = (project: Project): void => controller.closeThen(() => onCreated(project));
  return (
    <TitleForm
      initialTitle=""
      submitLabel={t("projects.create")}
      mutation={mutation}
      onSubmit={(title) => mutation.mutate({ title }, { onSuccess })}
    />
  );
}

interface RenameProjectSheetProps {
  controller: SheetController;
  project: ProjectSummary;
}

export function RenameProjectSheet(props: RenameProjectSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet controller={props.controller} title={t("projects.rename")}>
      <RenameForm {...props} />
    </Sheet>
  );
}

function RenameForm({ controller, project }: RenameProjectSheetProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useUpdateProjectMutation(project.id);
  return (
    <TitleForm
      initialTitle={project.title}
      submitLabel={t("common.save")}
      mutation={mutation}
      onSubmit={(title) => mutation.mutate({ title }, { onSuccess: controller.close })}
    />
  );
}

interface TitleFormProps {
  initialTitle: string;
  submitLabel: string;
  mutation: Pick<UseMutationResult, "isPending" | "error">;
  onSubmit: (title: string) => void;
}

function TitleForm({ initialTitle, submitLabel, mutation, onSubmit }: TitleFormProps): ReactNode {
  const { t } = useTranslation();
  const limit = useClientConfig().limits.maxProjectTitleLength;
  const offlineReason = useOfflineReason();
  const { control, handleSubmit } = useForm({
    defaultValues: { title: initialTitle },
    resolver: zodResolver(z.object({ title: createTextSchema({ min: 1, max: limit }) })),
  });
  const submitForm = handleSubmit(({ title }) => {
    if (!mutation.isPending) onSubmit(title);
  });
  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="title"
        label={t("projects.title")}
        placeholder={t("projects.titlePlaceholder")}
        characterLimit={limit}
        error={mutation.error}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <DisabledReason reason={offlineReason} />
      <Button
        label={submitLabel}
        disabled={!!offlineReason}
        isLoading={mutation.isPending}
        onPress={submitForm}
      />
    </Column>
  );
}
