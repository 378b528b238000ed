import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { Plan } from "@/core/api/subscription";
import { useServices } from "@/core/services";
import type { BillingService, PurchaseOutcome } from "@/core/services/billing";

import { usePurchaseSyncState } from "./usePurchaseSync";

type StoreRequest = { kind: "purchase"; plan: Plan } | { kind: "restore" | "manage" };
type StoreOutcome = PurchaseOutcome | "restored" | "nothingToRestore" | "managed";

export interface Checkout {
  sendRequest: (request: StoreRequest) => void;
  /** The request that waits for the store, or for the server's first response. */
  pendingKind: StoreRequest["kind"] | undefined;
  /** True while the server has yet to confirm a purchase, after at least one failed attempt. */
  isDelayed: boolean;
  /** The outcome of the latest request, once the server has confirmed it. */
  outcome: StoreOutcome | undefined;
  error: unknown;
}

async function callStore(billing: BillingService, request: StoreRequest): Promise<StoreOutcome> {
  switch (request.kind) {
    case "purchase":
      return billing.purchase(request.plan.tier, request.plan.interval);
    case "restore":
      return (await billing.restore()).length > 0 ? "restored" : "nothingToRestore";
    case "manage":
      await billing.manage();
      return "managed";
  }
}

/** Follows a store request through to its confirmation, which `usePurchaseSync` performs. */
export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { unconfirmedCount, isDelayed, refusal, confirmedAt } = usePurchaseSyncState();
  const mutation = useMutation({
    mutationFn: (request: StoreRequest) => callStore(billing, request),
    onMutate: () => usePurchaseSyncState.setState({ refusal: null }),
  });
  const isWaiting = mutation.isPending || (unconfirmedCount > 0 && !isDelayed);
  const isApproved = mutation.data === "pending" && confirmedAt > mutation.submittedAt;
  const outcome = isApproved ? "purchased" : mutation.data;
  return {
    sendRequest: mutation.mutate,
    pendingKind: isWaiting ? mutation.variables?.kind : undefined,
    isDelayed,
    outcome: unconfirmedCount === 0 && !refusal ? outcome : undefined,
    error: mutation.isError ? t(`plans.failures.${mutation.variables.kind}`) : refusal,
  };
}
