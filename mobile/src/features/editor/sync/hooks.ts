import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useSession } from "@/core/auth";
import { useIsOnline } from "@/core/network";
import type { UserStorage } from "@/core/storage/userStorage";

import { EditQueue } from "./editQueue";
import { getEditKey, isForDeletedDocument, type PendingEdit } from "./pendingEdit";

export type SaveStatus = "saved" | "saving" | "waiting" | "notStored" | "refused";

const queues = new WeakMap<UserStorage, EditQueue>();

function getEditQueue(storage: UserStorage): EditQueue {
  const queue = queues.get(storage) ?? new EditQueue(storage);
  queues.set(storage, queue);
  return queue;
}

export function useEditQueue(): EditQueue {
  return getEditQueue(useSession().storage);
}

/** Syncs at sign-in, when the connection returns, and on foreground or background transitions. */
export function useEditSync(): void {
  const queue = useEditQueue();
  useEffect(() => {
    const syncEdits = (): void => void queue.syncEdits();
    const unsubscribeOnline = onlineManager.subscribe(syncEdits);
    const unsubscribeFocus = focusManager.subscribe(syncEdits);
    queue.setActive(true);
    syncEdits();
    return () => {
      queue.setActive(false);
      unsubscribeOnline();
      unsubscribeFocus();
    };
  }, [queue]);
}

export function useHasUnsyncedEdits(): boolean {
  return useStore(
    useEditQueue().store,
    ({ edits }) => ![...edits.values()].every(isForDeletedDocument),
  );
}

export function usePendingEdit(documentId: string, blockId: string): PendingEdit | undefined {
  return useStore(useEditQueue().store, ({ edits }) =>
    edits.get(getEditKey({ documentId, blockId })),
  );
}

export function useSaveStatus(edit: PendingEdit | undefined): SaveStatus {
  const { store } = useEditQueue();
  const isAwaitingRetry = useStore(store, (state) => state.isAwaitingRetry);
  const hasStorageError = useStore(store, (state) => state.hasStorageError);
  const isOnline = useIsOnline();
  if (!edit) return "saved";
  if (edit.refusal) return "refused";
  if (isOnline && !isAwaitingRetry) return "saving";
  return hasStorageError ? "notStored" : "waiting";
}
