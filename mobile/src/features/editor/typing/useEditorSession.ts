import { useState } from "react";

import type { Document } from "@/core/api/documents";

import { findBlock, listClaimIds, listParagraphs } from "../blocks";
import { useEditQueue } from "../sync/hooks";
import type { PendingEdit, TextEdit } from "../sync/pendingEdit";

/**
 * The text and claim order with which the input was filled. They stay fixed once the user types,
 * whatever another device does, and the server renumbers each save.
 */
interface EditorSession {
  /** Changes when the input must be filled again. */
  id: number;
  initialEdit: TextEdit | undefined;
  saveText: (text: string, previousText: string) => void;
  /** Fills the input with the current text and numbering. */
  reloadText: () => void;
}

function buildInitialEdit(
  document: Document,
  blockId: string,
  pendingEdit?: PendingEdit,
): TextEdit | undefined {
  if (pendingEdit) {
    const { refusal, unconfirmedRequest, ...edit } = pendingEdit;
    return edit;
  }
  const block = findBlock(document, blockId);
  if (!block) return undefined;
  const paragraphIds = listParagraphs(document).map(({ id }) => id);
  return {
    documentId: document.id,
    blockId,
    blockKind: block.kind,
    previousParagraphId: paragraphIds[paragraphIds.indexOf(blockId) - 1],
    baseClaimIds: listClaimIds(document),
    baseText: block.text,
    text: block.text,
  };
}

export function useEditorSession(
  document: Document,
  blockId: string,
  pendingEdit: PendingEdit | undefined,
): EditorSession {
  const queue = useEditQueue();
  const [id, setId] = useState(0);
  const [initialEdit, setInitialEdit] = useState(() =>
    buildInitialEdit(document, blockId, pendingEdit),
  );
  // Until the first keystroke the input follows the server, so a stale cache causes no conflict.
  const [followsServer, setFollowsServer] = useState(true);

  if (followsServer) {
    const currentEdit = buildInitialEdit(document, blockId, pendingEdit);
    if (
      currentEdit?.text !== initialEdit?.text ||
      currentEdit?.baseClaimIds.join() !== initialEdit?.baseClaimIds.join()
    ) {
      setInitialEdit(currentEdit);
      setId(id + 1);
    }
    if (pendingEdit) setFollowsServer(false);
  }
  return {
    id,
    initialEdit,
    saveText: (text, baseText) => {
      setFollowsServer(false);
      if (initialEdit) queue.saveText({ ...initialEdit, baseText, text });
    },
    reloadText: () => {
      setId((current) => current + 1);
      setFollowsServer(true);
    },
  };
}
