import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Project } from "@/core/api/projects";
import { useSession } from "@/core/auth";
import { useClientConfig } from "@/core/config/clientConfig";
import { navigateBack } from "@/core/navigation";
import { spacing } from "@/core/theme";
import { useProjectQuery, useUpdateProjectMutation } from "@/features/projects";
import {
  Button,
  DisabledReason,
  NavigationBar,
  QueryFallback,
  Screen,
  ScrollBody,
  TextButton,
  TextField,
  useOfflineReason,
} from "@/shared/components";
import { createTextSchema } from "@/shared/validation";

export function ProjectDescriptionScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useProjectQuery(projectId);
  if (query.data) return <DescriptionForm project={query.data} />;
  return (
    <Screen header={<NavigationBar isModal />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

/** Unsaved text stays on the device, so closing the screen or the app loses nothing. */
function DescriptionForm({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const { storage } = useSession();
  const limit = useClientConfig().limits.maxDescriptionLength;
  const offlineReason = useOfflineReason();
  const updateProject = useUpdateProjectMutation(project.id);
  const itemName = `project-description:${project.id}`;
  const [unsavedText, setUnsavedText] = useState(() => storage.getItem(itemName));
  const description = unsavedText ?? project.description;
  const lengthError = createTextSchema({ max: limit }).safeParse(description).error?.issues[0]
    ?.message;

  function changeText(text: string): void {
    setUnsavedText(text);
    void storage.setItem(itemName, text);
  }

  function clearUnsavedText(): void {
    setUnsavedText(null);
    void storage.removeItem(itemName);
  }

  function saveDescription(): void {
    updateProject.mutate(
      { description },
      {
        onSuccess: () => {
          clearUnsavedText();
          navigateBack();
        },
      },
    );
  }

  const footer = (
    <>
      <DisabledReason reason={offlineReason} />
      <Button
        label={t("common.save")}
        disabled={!!offlineReason || !!lengthError}
        isLoading={updateProject.isPending}
        onPress={saveDescription}
      />
    </>
  );
  return (
    <Screen header={<NavigationBar isModal title={project.title} />} footer={footer}>
      <ScrollBody style={{ gap: spacing.md }}>
        <TextField
          label={t("projects.descriptionLabel")}
          hint={t("projects.descriptionHint")}
          value={description}
          onChangeText={changeText}
          characterLimit={limit}
          error={lengthError ?? updateProject.error}
          multiline
          autoFocus
          scrollEnabled={false}
          style={{ minHeight: 280 }}
        />
        {description !== project.description && (
          <TextButton isMuted label={t("projects.discardChanges")} onPress={clearUnsavedText} />
        )}
      </ScrollBody>
    </Screen>
  );
}
