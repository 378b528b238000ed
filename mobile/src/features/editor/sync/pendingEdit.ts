import type { ApiError } from "@/core/api";

import type { BlockKind } from "../blocks";

/** Text typed into one block. Both texts number claims by `baseClaimIds`. */
export interface TextEdit {
  documentId: string;
  blockId: string;
  /** With `previousParagraphId`, locates the text if another device deletes its block. */
  blockKind: BlockKind;
  previousParagraphId?: string;
  baseClaimIds: string[];
  /** The last text that the server is known to have. */
  baseText: string;
  text: string;
}

export interface PendingEdit extends TextEdit {
  /** A request whose outcome is unknown. It is repeated unchanged before newer text is sent. */
  unconfirmedRequest?: { requestId: string; text: string };
  /** Why the server refused `refusal.text`. The edit waits until the user acts. */
  refusal?: Pick<ApiError, "status" | "code" | "params"> & { text: string };
}

export const EDIT_ITEM_PREFIX = "edit:";

export function getEditKey({
  documentId,
  blockId,
}: Pick<TextEdit, "documentId" | "blockId">): string {
  return `${EDIT_ITEM_PREFIX}${documentId}:${blockId}`;
}

export function isConflict(edit: PendingEdit): boolean {
  return edit.refusal?.code === "edit_conflict";
}

export function isForDeletedDocument(edit: PendingEdit): boolean {
  return edit.refusal?.code === "not_found" && edit.refusal.params.resource === "document";
}
