import Ellipsis from "lucide-react-native/icons/ellipsis";
import PenLine from "lucide-react-native/icons/pen-line";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { evictProject } from "@/core/api/cacheUpdates";
import type { ProjectSummary } from "@/core/api/projects";
import { useSession } from "@/core/auth";
import {
  ConfirmSheet,
  IconButton,
  MenuSheet,
  useOfflineReason,
  useSheet,
} from "@/shared/components";

import { useDeleteProjectMutation } from "./hooks";
import { RenameProjectSheet } from "./ProjectTitleSheet";

interface ProjectMenuButtonProps {
  project: ProjectSummary;
  onDeleted?: () => void;
}

export function ProjectMenuButton({ project, onDeleted }: ProjectMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const { storage } = useSession();
  const disabledReason = useOfflineReason();
  const menu = useSheet();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();
  const deleteProject = useDeleteProjectMutation(project.id);

  function finishDeletion(): void {
    onDeleted?.();
    evictProject(project.id);
    void storage.removeItems(project.id);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t("projects.menu", { title: project.title })}
        onPress={menu.open}
      />
      <MenuSheet
        controller={menu}
        title={project.title}
        items={[
          { icon: PenLine, title: t("projects.rename"), onPress: renameSheet.open, disabledReason },
          {
            icon: Trash,
            title: t("projects.delete"),
            onPress: deleteSheet.open,
            isDestructive: true,
            disabledReason,
          },
        ]}
      />
      <RenameProjectSheet controller={renameSheet} project={project} />
      <ConfirmSheet
        controller={deleteSheet}
        title={t("projects.deleteTitle", { title: project.title })}
        message={t("projects.deleteMessage")}
        confirmLabel={t("common.delete")}
        isDestructive
        isPending={deleteProject.isPending}
        error={deleteProject.error}
        onConfirm={() =>
          deleteProject.mutate(undefined, {
            onSuccess: () => deleteSheet.closeThen(finishDeletion),
          })
        }
      />
    </>
  );
}
