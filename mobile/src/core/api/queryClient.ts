import { notifyManager, QueryClient } from "@tanstack/react-query";

import { ApiError } from "./errors";

// With the default timer, a second tap can run before `isPending` has disabled its button.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isRefusal = error instanceof ApiError && error.status >= 400 && error.status < 500;
  return !isRefusal && failureCount < 1;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // Garbage collection would also remove a query from the offline cache.
    queries: { gcTime: Infinity, staleTime: 5_000, retry: shouldRetryQuery },
    // Fail at once when offline; a paused mutation would run later, when the user has moved on.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** Options for a query that is useless offline, such as a search. It is never stored. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 60_000, meta: { isTransient: true } };
