import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { queryKeys, type Schemas, TRANSIENT_QUERY_OPTIONS } from "@/core/api";
import { type Operation, previewConflict } from "@/core/api/documents";

import { refetchDocument } from "./documentCache";
import { useEditQueue } from "./hooks";
import { sendOperation } from "./operations";
import type { PendingEdit } from "./pendingEdit";

export type ConflictPreview = Schemas["ConflictPreview"];

/** `insert` keeps this device's text as a new claim or paragraph. */
export type ConflictChoice = "overwrite" | "insert" | "discard";

export function useConflictPreviewQuery(
  edit: PendingEdit,
  enabled: boolean,
): UseQueryResult<ConflictPreview> {
  const { documentId, blockId, text, baseClaimIds } = edit;
  const query = { blockId, text, baseClaimIds };
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [...queryKeys.document(documentId), "conflict", query],
    queryFn: () => previewConflict(documentId, query),
    staleTime: 0,
    enabled,
  });
}

function buildInsertion(
  { blockKind, blockId, previousParagraphId }: PendingEdit,
  preview: ConflictPreview,
): Operation {
  const block = { blockId: randomUUID(), text: preview.ownText };
  if (blockKind === "claim") return { type: "insert_claim", ...block };
  return {
    type: "insert_paragraph",
    afterId: preview.currentText === null ? previousParagraphId : blockId,
    ...block,
  };
}

export function useResolveConflictMutation(
  edit: PendingEdit,
): UseMutationResult<void, Error, { choice: ConflictChoice; preview: ConflictPreview }> {
  const queue = useEditQueue();
  return useMutation({
    mutationFn: async ({ choice, preview }) => {
      const { ownText, currentText, claimIds } = preview;
      if (choice === "overwrite") {
        return queue.replaceEdit({
          ...edit,
          text: ownText,
          baseText: currentText ?? "",
          baseClaimIds: claimIds,
        });
      }
      if (choice === "insert") {
        await sendOperation(queue, edit.documentId, claimIds, buildInsertion(edit, preview));
      } else {
        void refetchDocument(edit.documentId);
      }
      return queue.discardEdit(edit);
    },
  });
}
