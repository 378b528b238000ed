/** Operations other than typing. They need a connection, and each can be undone. */
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";

import { ApiError } from "@/core/api";
import { type Document, type Operation, updateDocument } from "@/core/api/documents";

import { listClaimIds } from "../blocks";
import { cacheDocument, refetchDocument } from "./documentCache";
import type { EditQueue } from "./editQueue";
import { useEditQueue } from "./hooks";
import { getEditKey } from "./pendingEdit";

type UndoableOperation = Exclude<Operation, { type: "set_text" | "undo" }>;

interface UndoEntry {
  type: UndoableOperation["type"];
  inverse: Extract<Operation, { type: "undo" | "dismiss_finding" }>;
  insertedBlockId?: string;
}

/** By document ID, the newest entry last. Entries hold IDs and no text. */
const useUndoStacks = create<Record<string, UndoEntry[] | undefined>>(() => ({}));

function updateUndoStack(documentId: string, update: (entries: UndoEntry[]) => UndoEntry[]): void {
  useUndoStacks.setState((stacks) => ({ [documentId]: update(stacks[documentId] ?? []) }));
}

export function clearUndoStack(documentId: string): void {
  updateUndoStack(documentId, () => []);
}

export function useLastUndoEntry(documentId: string): UndoEntry | undefined {
  return useUndoStacks((stacks) => stacks[documentId]?.at(-1));
}

function buildUndoEntry(operation: UndoableOperation, requestId: string): UndoEntry | undefined {
  const { type } = operation;
  if (type === "dismiss_finding") {
    return operation.isDismissed
      ? { type, inverse: { ...operation, isDismissed: false } }
      : undefined;
  }
  const isInsertion = type === "insert_claim" || type === "insert_paragraph";
  return {
    type,
    inverse: { type: "undo", requestId },
    insertedBlockId: isInsertion ? operation.blockId : undefined,
  };
}

/** Sends typed text first, so that the operation covers it. Resolves to the request's ID. */
export async function sendOperation(
  queue: EditQueue,
  documentId: string,
  baseClaimIds: string[],
  operation: Operation,
): Promise<string> {
  await queue.syncEdits();
  const update = { requestId: randomUUID(), baseClaimIds, operations: [operation] };
  try {
    const document = await updateDocument(documentId, update).catch((error: unknown) => {
      // Only the response may have been lost. The request ID makes a second attempt safe.
      if (error instanceof ApiError && error.status === 0) {
        return updateDocument(documentId, update);
      }
      throw error;
    });
    await cacheDocument(document);
    return update.requestId;
  } catch (error) {
    void refetchDocument(documentId);
    throw error;
  }
}

async function applyOperation(
  queue: EditQueue,
  document: Document,
  operation: UndoableOperation,
): Promise<void> {
  const requestId = await sendOperation(queue, document.id, listClaimIds(document), operation);
  const entry = document.kind === "draft" && buildUndoEntry(operation, requestId);
  if (entry) updateUndoStack(document.id, (entries) => [...entries, entry]);
}

export function useOperationMutation(
  document: Document,
): UseMutationResult<void, Error, UndoableOperation> {
  const queue = useEditQueue();
  return useMutation({ mutationFn: (operation) => applyOperation(queue, document, operation) });
}

export function useDismissFindingMutation(
  document: Document,
): UseMutationResult<void, Error, { findingId: string; isDismissed: boolean }> {
  const queue = useEditQueue();
  return useMutation({
    mutationFn: (dismissal) =>
      applyOperation(queue, document, { type: "dismiss_finding", ...dismissal }),
  });
}

export function useUndoMutation(document: Document): UseMutationResult<void, Error, UndoEntry> {
  const queue = useEditQueue();
  return useMutation({
    mutationFn: async (entry) => {
      const { inverse, insertedBlockId: blockId } = entry;
      const typedText =
        blockId && queue.typedTexts.get(getEditKey({ documentId: document.id, blockId }));
      const operation = inverse.type === "undo" ? { ...inverse, typedText } : inverse;
      await sendOperation(queue, document.id, listClaimIds(document), operation);
      updateUndoStack(document.id, (entries) => entries.filter((other) => other !== entry));
    },
  });
}
