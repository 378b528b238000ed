import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Replace from "lucide-react-native/icons/replace";
import { useTranslation } from "react-i18next";

import type { Document } from "@/core/api/documents";
import { routes } from "@/core/navigation";
import { type MenuItem, useOfflineReason } from "@/shared/components";

export function useDocumentMenuItems(
  document: Document | undefined,
  onReplaceTerm?: () => void,
): MenuItem[] {
  const { t } = useTranslation();
  const disabledReason = useOfflineReason();
  if (!document) return [];
  const changesItem = {
    icon: History,
    title: t("editor.changes.title"),
    subtitle: t("editor.changes.hint"),
    disabledReason,
    onPress: () => router.push(routes.changes(document.id)),
  };
  if (!onReplaceTerm) return [changesItem];
  return [
    { icon: Replace, title: t("editor.replace.title"), disabledReason, onPress: onReplaceTerm },
    changesItem,
  ];
}
