import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/core/api";
import { type Credits, getCredits } from "@/core/api/credits";
import { CURSOR_PAGINATION } from "@/core/api/pagination";

/** The balance and lots, with the ledger entries of every loaded page. */
export function useCreditsQuery(): UseInfiniteQueryResult<Credits> {
  return useInfiniteQuery({
    queryKey: queryKeys.credits,
    queryFn: ({ pageParam }) => getCredits(pageParam),
    ...CURSOR_PAGINATION,
    select: ({ pages }) =>
      pages.reduce((all, page) => ({ ...page, ledger: [...all.ledger, ...page.ledger] })),
  });
}
