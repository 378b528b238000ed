/** Stores each query as its own item, so that loaded screens stay readable offline. */
import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";

import { countBytes, MAX_ITEM_BYTES, type UserStorage } from "./userStorage";

export const CACHE_ITEM_PREFIX = "query:";

// Android's AsyncStorage holds 6 MB in all, and typed text needs room too.
const MAX_TOTAL_BYTES = 4_000_000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  /** Opening a screen refetches its queries, so this is also when it was last opened online. */
  updatedAt: number;
}

/** Restores the stored queries, and stores later ones until the returned function is called. */
export function connectOfflineCache(client: QueryClient, storage: UserStorage): () => void {
  // Ordered from the least to the most recently opened.
  const byteCountByName = new Map<string, number>();

  const storedItems = storage
    .listItems(CACHE_ITEM_PREFIX)
    .map(([name, value]) => ({ name, value, ...(JSON.parse(value) as StoredQuery) }))
    .sort((first, second) => first.updatedAt - second.updatedAt);
  for (const { name, value, queryKey, data, updatedAt } of storedItems) {
    client.setQueryData(queryKey, data, { updatedAt });
    byteCountByName.set(name, countBytes(value));
  }
  void client.invalidateQueries({ refetchType: "none" });

  function removeItem(name: string): void {
    if (byteCountByName.delete(name)) void storage.removeItem(name);
  }

  function evictOldestItems(): void {
    let totalBytes = [...byteCountByName.values()].reduce((sum, count) => sum + count, 0);
    for (const [name, byteCount] of byteCountByName) {
      if (totalBytes <= MAX_TOTAL_BYTES) return;
      removeItem(name);
      totalBytes -= byteCount;
    }
  }

  function storeQuery(name: string, { queryKey, state }: Query): void {
    const stored: StoredQuery = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
    const value = JSON.stringify(stored);
    const byteCount = countBytes(value);
    if (byteCount > MAX_ITEM_BYTES) return removeItem(name);
    byteCountByName.delete(name);
    byteCountByName.set(name, byteCount);
    evictOldestItems();
    void storage.setItem(name, value);
  }

  return client.getQueryCache().subscribe((event) => {
    if (event.query.meta?.isTransient) return;
    const name = CACHE_ITEM_PREFIX + event.query.queryHash;
    if (event.type === "removed") removeItem(name);
    if (event.type === "updated" && event.action.type === "success") storeQuery(name, event.query);
  });
}
