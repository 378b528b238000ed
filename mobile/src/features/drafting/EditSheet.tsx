import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { DraftDocument } from "@/core/api/documents";
import { openEditor } from "@/features/editor";
import { Sheet, type SheetController, Text } from "@/shared/components";

import { BlockPreviewList } from "./BlockPreviewList";
import { type DraftTab, listTabBlocks } from "./outline";

interface EditSheetProps {
  controller: SheetController;
  document: DraftDocument;
  visibleTabs: DraftTab[];
}

/** Lists the title and the blocks of the visible tabs, and opens the chosen one in the editor. */
export function EditSheet({ controller, document, visibleTabs }: EditSheetProps): ReactNode {
  const { t } = useTranslation();
  const blocks = new Set([
    document.body.title,
    ...visibleTabs.flatMap((tab) => listTabBlocks(document, tab)),
  ]);
  const { closeThen } = controller;
  const editBlock = useCallback(
    (blockId: string) => closeThen(() => openEditor(document.id, blockId)),
    [closeThen, document.id],
  );
  return (
    <Sheet controller={controller} title={t("drafting.edit.title")}>
      <Text variant="caption" color="textMuted">
        {t("drafting.edit.hint")}
      </Text>
      <BlockPreviewList document={document} blocks={[...blocks]} onSelect={editBlock} />
    </Sheet>
  );
}
