import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Folder from "lucide-react-native/icons/folder";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { evictRun } from "@/core/api/cacheUpdates";
import type { Run } from "@/core/api/runs";
import { useSession } from "@/core/auth";
import { navigateBack, routes } from "@/core/navigation";
import {
  ConfirmSheet,
  DisclaimerBanner,
  IconButton,
  type MenuItem,
  MenuSheet,
  NavigationBar,
  useOfflineReason,
  useSheet,
} from "@/shared/components";

import { openRerunForm } from "../form/prefill";
import { isUnfinished, useDeleteRunMutation } from "../hooks";

interface RunHeaderProps {
  run: Run;
  /** Listed before the items that every run has. */
  menuItems?: MenuItem[];
  action?: ReactNode;
}

/** The title, menu and disclaimer that a run has in every state. */
export function RunHeader({ run, menuItems = [], action }: RunHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { storage } = useSession();
  const disabledReason = useOfflineReason();
  const menu = useSheet();
  const deleteSheet = useSheet();
  const deleteRun = useDeleteRunMutation(run.id);
  const title = t(`runs.tools.${run.tool}.name`);

  function finishDeletion(): void {
    navigateBack();
    evictRun(run);
    void storage.removeItems(run.id);
    if (run.documentId) void storage.removeItems(run.documentId);
  }

  return (
    <>
      <NavigationBar
        title={title}
        trailing={
          <>
            {action}
            <IconButton icon={Ellipsis} label={t("common.moreActions")} onPress={menu.open} />
          </>
        }
      />
      <DisclaimerBanner tool={run.tool} />
      <MenuSheet
        controller={menu}
        title={title}
        items={[
          ...menuItems,
          {
            icon: RotateCw,
            title: t("runs.runAgain"),
            subtitle: t("runs.runAgainHint"),
            disabledReason,
            onPress: () => openRerunForm(run),
          },
          {
            icon: Folder,
            title: t("runs.openProject"),
            subtitle: run.projectTitle,
            onPress: () => router.dismissTo(routes.project(run.projectId)),
          },
          {
            icon: Trash,
            title: t("runs.delete"),
            isDestructive: true,
            disabledReason,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        controller={deleteSheet}
        title={t("runs.deleteTitle")}
        message={isUnfinished(run) ? t("runs.deleteUnfinishedMessage") : t("runs.deleteMessage")}
        confirmLabel={t("common.delete")}
        isDestructive
        isPending={deleteRun.isPending}
        error={deleteRun.error}
        onConfirm={() =>
          deleteRun.mutate(undefined, { onSuccess: () => deleteSheet.closeThen(finishDeletion) })
        }
      />
    </>
  );
}
