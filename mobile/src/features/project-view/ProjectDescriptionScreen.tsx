import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Project } from "@/core/api/projects";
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
import { useStoredItem } from "@/shared/useStoredItem";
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
  const limit = useClientConfig().limits.maxDescriptionLength;
  const offlineReason = useOfflineReason();
  const updateProject = useUpdateProjectMutation(project.id);
  const [unsavedText, setUnsavedText] = useStoredItem(`project-description:${project.id}`);
  const description = unsavedText ?? project.description;
  const lengthError = createTextSchema({ max: limit }).safeParse(description).error?.issues[0]
    ?.message;

  function saveDescription(): void {
    updateProject.mutate(
      { description },
      {
        onSuccess: () => {
          setUnsavedText(null);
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
          onChangeText={setUnsavedText}
          characterLimit={limit}
          error={lengthError ?? updateProject.error}
          multiline
          autoFocus
          scrollEnabled={false}
          style={{ minHeight: 280 }}
        />
        {description !== project.description && (
          <TextButton
            isMuted
            label={t("projects.discardChanges")}
            onPress={() => setUnsavedText(null)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
