import { onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { createStore, type StoreApi } from "zustand";

import { ApiError } from "@/core/api";
import { type Document, updateDocument } from "@/core/api/documents";
import type { UserStorage } from "@/core/storage/userStorage";

import { cacheDocument, refetchDocument } from "./documentCache";
import {
  EDIT_ITEM_PREFIX,
  getEditKey,
  isForDeletedDocument,
  type PendingEdit,
  type TextEdit,
} from "./pendingEdit";

export const AUTOSAVE_DELAY_MS = 700;
export const RETRY_DELAY_MS = 5_000;
// After any other failure, a 401 included, the same request can still succeed.
const REFUSAL_STATUSES = [404, 409, 413, 422];

interface EditQueueState {
  /** By `getEditKey`, which is also the name of the stored item. */
  edits: ReadonlyMap<string, PendingEdit>;
  isAwaitingRetry: boolean;
  hasStorageError: boolean;
}

type SaveRequest = NonNullable<PendingEdit["unconfirmedRequest"]>;

function sendText(edit: TextEdit, { requestId, text }: SaveRequest): Promise<Document | ApiError> {
  const { documentId, blockId, baseClaimIds, baseText } = edit;
  const operation = { type: "set_text", blockId, baseText, text } as const;
  return updateDocument(documentId, { requestId, baseClaimIds, operations: [operation] }).catch(
    (error: ApiError) => error,
  );
}

function storeEdit(
  storage: UserStorage,
  key: string,
  edit: PendingEdit | undefined,
): Promise<void> {
  if (!edit || isForDeletedDocument(edit)) return storage.removeItem(key);
  return storage.setItem(key, JSON.stringify(edit));
}

/** One user's typed text, kept on the device until the server has confirmed it. */
export class EditQueue {
  readonly store: StoreApi<EditQueueState>;
  /** The last text typed into each block since the app started, synced or not. */
  readonly typedTexts = new Map<string, string>();
  private isActive = false;
  private timer?: ReturnType<typeof setTimeout>;
  private lastSync = Promise.resolve();

  constructor(private readonly storage: UserStorage) {
    const items = storage.listItems(EDIT_ITEM_PREFIX);
    const edits = new Map(items.map(([key, value]) => [key, JSON.parse(value) as PendingEdit]));
    this.store = createStore<EditQueueState>(() => ({
      edits,
      isAwaitingRetry: false,
      hasStorageError: false,
    }));
  }

  /** An inactive queue sends nothing and ignores responses: its user is no longer signed in. */
  setActive(isActive: boolean): void {
    this.isActive = isActive;
  }

  /** `edit.baseText` is the text before this keystroke. An edit that is pending keeps its own. */
  saveText(edit: TextEdit): void {
    const key = getEditKey(edit);
    this.typedTexts.set(key, edit.text);
    void this.writeEdit(key, { ...(this.getEdit(key) ?? edit), text: edit.text });
    this.scheduleSync(AUTOSAVE_DELAY_MS);
  }

  /** Resolves a conflict with an edit that is based on the server's text. */
  replaceEdit(edit: TextEdit): Promise<void> {
    void this.writeEdit(getEditKey(edit), {
      ...edit,
      refusal: undefined,
      unconfirmedRequest: undefined,
    });
    return this.syncEdits();
  }

  discardEdit(edit: TextEdit): Promise<void> {
    return this.writeEdit(getEditKey(edit), undefined);
  }

  /** Resolves once every edit has been tried. Calls run one after another. */
  syncEdits(): Promise<void> {
    clearTimeout(this.timer);
    this.lastSync = this.lastSync.then(() => this.sendAllEdits());
    return this.lastSync;
  }

  private getEdit(key: string): PendingEdit | undefined {
    return this.store.getState().edits.get(key);
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.syncEdits(), delayMs);
  }

  private async writeEdit(key: string, edit: PendingEdit | undefined): Promise<void> {
    const edits = new Map(this.store.getState().edits);
    if (edit) edits.set(key, edit);
    else edits.delete(key);
    this.store.setState({ edits });
    try {
      await storeEdit(this.storage, key, edit);
      this.store.setState({ hasStorageError: false });
    } catch {
      this.store.setState({ hasStorageError: true });
    }
  }

  private async sendAllEdits(): Promise<void> {
    let isAwaitingRetry = false;
    for (const [key, { unconfirmedRequest }] of this.store.getState().edits) {
      let isSettled = await this.sendEdit(key);
      // That repeated an earlier request, so the text typed since then is still to be sent.
      if (isSettled && unconfirmedRequest) isSettled = await this.sendEdit(key);
      if (!isSettled) isAwaitingRetry = true;
    }
    this.store.setState({ isAwaitingRetry });
    if (isAwaitingRetry && this.isActive) this.scheduleSync(RETRY_DELAY_MS);
  }

  /** Resolves to false if the edit must be sent again. */
  private async sendEdit(key: string): Promise<boolean> {
    const edit = this.getEdit(key);
    if (!edit || (edit.refusal?.text === edit.text && !edit.unconfirmedRequest)) return true;
    if (!this.isActive || !onlineManager.isOnline()) return false;
    const request = edit.unconfirmedRequest ?? { requestId: randomUUID(), text: edit.text };
    await this.writeEdit(key, { ...edit, unconfirmedRequest: request });
    const result = await sendText(edit, request);
    if (!this.isActive) return false;
    if (!(result instanceof ApiError)) {
      await this.recordSuccess(key, request, result);
    } else if (REFUSAL_STATUSES.includes(result.status)) {
      await this.recordRefusal(key, request, result);
    } else {
      return false;
    }
    return true;
  }

  private async recordSuccess(
    key: string,
    { text }: SaveRequest,
    document: Document,
  ): Promise<void> {
    await cacheDocument(document);
    const edit = this.getEdit(key);
    if (!edit || edit.text === text) return this.writeEdit(key, undefined);
    return this.writeEdit(key, {
      ...edit,
      baseText: text,
      refusal: undefined,
      unconfirmedRequest: undefined,
    });
  }

  private async recordRefusal(
    key: string,
    { text }: SaveRequest,
    { status, code, params }: ApiError,
  ): Promise<void> {
    const edit = this.getEdit(key);
    if (!edit) return;
    await this.writeEdit(key, {
      ...edit,
      refusal: { status, code, params, text },
      unconfirmedRequest: undefined,
    });
    void refetchDocument(edit.documentId);
  }
}
