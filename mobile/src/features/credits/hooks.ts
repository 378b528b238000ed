import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/core/api";
import { type Credits, getCredits } from "@/core/api/credits";
import { CURSOR_PAGINATION } from "@/core/api/pagination";
import { useRefetchOnFocus } from "@/core/api/useRefetchOnFocus";

const POLL_INTERVAL_MS = 5_000;

/** Whether a run is unfinished, so that a refund may still change the balance. */
function hasOpenReservation({ ledger }: Credits): boolean {
  const settledRunIds = ledger
    .filter(({ reason }) => reason !== "reserve")
    .map(({ runId }) => runId);
  return ledger.some(({ runId }) => runId !== null && !settledRunIds.includes(runId));
}

/** The balance and lots, with the ledger entries of every loaded page. */
export function useCreditsQuery(): UseInfiniteQueryResult<Credits> {
  const query = useInfiniteQuery({
    queryKey: queryKeys.credits,
    queryFn: ({ pageParam }) => getCredits(pageParam),
    ...CURSOR_PAGINATION,
    select: ({ pages }) =>
      pages.reduce((all, page) => ({ ...page, ledger: [...all.ledger, ...page.ledger] })),
    refetchInterval: ({ state: { data } }) =>
      data?.pages[0] && hasOpenReservation(data.pages[0]) && POLL_INTERVAL_MS,
  });
  return useRefetchOnFocus(query);
}
