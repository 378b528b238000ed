import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FileText from "lucide-react-native/icons/file-text";
import FileType from "lucide-react-native/icons/file-type";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Run } from "@/core/api/runs";
import { type MenuItem, MenuSheet, type SheetController } from "@/shared/components";

import type { ExportAction } from "./useRunExport";

interface ExportSheetProps {
  controller: SheetController;
  run: Run;
  onExport: (action: ExportAction) => void;
  fileDisabledReason: string | undefined;
  textDisabledReason: string | undefined;
}

export function ExportSheet({
  controller,
  run,
  onExport,
  fileDisabledReason,
  textDisabledReason,
}: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const isDraft = run.tool === "drafting";
  const wordItem: MenuItem = {
    icon: FileType,
    title: t("runs.export.word"),
    subtitle: isDraft ? t("runs.export.wordDraftHint") : t("runs.export.wordHint"),
    disabledReason: fileDisabledReason,
    onPress: () => onExport({ format: "docx" }),
  };
  const counselNoteItem: MenuItem = {
    icon: ClipboardList,
    title: t("runs.export.counselNote"),
    subtitle: t("runs.export.counselNoteHint"),
    disabledReason: fileDisabledReason,
    onPress: () => onExport({ format: "docx", part: "counsel_note" }),
  };
  const items: MenuItem[] = [
    ...(run.documentId ? [wordItem] : []),
    ...(isDraft ? [counselNoteItem] : []),
    {
      icon: FileText,
      title: t("runs.export.textFile"),
      subtitle: t("runs.export.textFileHint"),
      disabledReason: fileDisabledReason,
      onPress: () => onExport({ format: "txt" }),
    },
    {
      icon: Share,
      title: t("runs.export.shareText"),
      subtitle: t("runs.export.shareTextHint"),
      disabledReason: textDisabledReason,
      onPress: () => onExport("share"),
    },
  ];
  return <MenuSheet controller={controller} title={t("runs.export.title")} items={items} />;
}
