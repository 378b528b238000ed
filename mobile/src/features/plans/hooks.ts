import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys, TRANSIENT_QUERY_OPTIONS } from "@/core/api";
import { getSubscription, type Subscription } from "@/core/api/subscription";
import { useRefetchOnFocus } from "@/core/api/useRefetchOnFocus";
import { useServices } from "@/core/services";
import type { StorePlan } from "@/core/services/billing";

export function useSubscriptionQuery(): UseQueryResult<Subscription | null> {
  const query = useQuery({ queryKey: queryKeys.subscription, queryFn: getSubscription });
  return useRefetchOnFocus(query);
}

/** Never stored, so that a price always comes from the store. */
export function useStorePlansQuery(): UseQueryResult<StorePlan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["store-plans"],
    queryFn: () => billing.getPlans(),
    retry: false,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}
