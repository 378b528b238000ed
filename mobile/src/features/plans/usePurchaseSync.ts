import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { create } from "zustand";

import { ApiError, queryClient, queryKeys } from "@/core/api";
import { reportPurchase, type StorePurchase, type Subscription } from "@/core/api/subscription";
import { type Session, useSession, useSessionStore } from "@/core/auth";
import { useServices } from "@/core/services";

const ITEM_PREFIX = "purchase:";
const FINAL_ERROR_CODES = ["purchase_invalid", "purchase_claimed", "invalid_request"];
// This keeps the retries of a purchase within the server's hourly limit on reports.
const MAX_RETRY_DELAY_MS = 120_000;

interface PurchaseSyncState {
  unconfirmedCount: number;
  /** True from a failed attempt until no purchase is unconfirmed. */
  isDelayed: boolean;
  /** Why the server refused the latest purchase. */
  refusal: Error | null;
  /** When the server last confirmed a purchase, in epoch milliseconds. */
  confirmedAt: number;
}

export const usePurchaseSyncState = create<PurchaseSyncState>(() => ({
  unconfirmedCount: 0,
  isDelayed: false,
  refusal: null,
  confirmedAt: 0,
}));

function getItemName({ store, token }: StorePurchase): string {
  return `${ITEM_PREFIX}${store}:${token}`;
}

function publishState({ storage }: Session, refusal: Error | null): void {
  const unconfirmedCount = storage.listItems(ITEM_PREFIX).length;
  usePurchaseSyncState.setState(({ isDelayed }) => ({
    unconfirmedCount,
    isDelayed: isDelayed && unconfirmedCount > 0,
    refusal,
  }));
}

/** A retry outlives its session, and must not act for the user who signs in next. */
function isCurrentSession(session: Session): boolean {
  return useSessionStore.getState().session === session;
}

/** Resolves to null once the server has confirmed the purchase, or to its final refusal. */
async function confirmPurchase(session: Session, purchase: StorePurchase): Promise<Error | null> {
  if (!isCurrentSession(session)) throw new Error("the session that made the purchase has ended");
  let subscription: Subscription | null;
  try {
    subscription = await reportPurchase(purchase);
  } catch (error) {
    if (error instanceof ApiError && FINAL_ERROR_CODES.includes(error.code)) return error;
    if (isCurrentSession(session)) usePurchaseSyncState.setState({ isDelayed: true });
    throw error;
  }
  if (!isCurrentSession(session)) return null;
  // Returning from the store starts a refetch, whose response can predate the purchase.
  await queryClient.cancelQueries({ queryKey: queryKeys.subscription });
  queryClient.setQueryData(queryKeys.subscription, subscription);
  await queryClient.invalidateQueries({ queryKey: queryKeys.credits, refetchType: "all" });
  usePurchaseSyncState.setState({ confirmedAt: Date.now() });
  return null;
}

/** Stores each purchase from the store, and reports it until the server confirms or refuses it. */
export function usePurchaseSync(): void {
  const session = useSession();
  const { billing } = useServices();
  const { mutate: startConfirmation } = useMutation({
    mutationFn: (purchase: StorePurchase) => confirmPurchase(session, purchase),
    // A retry that is due while offline waits for the connection.
    networkMode: "offlineFirst",
    retry: (_failureCount, error) => error instanceof ApiError,
    retryDelay: (failureCount) => Math.min(1_000 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    onSuccess: (refusal, purchase) => {
      void session.storage.removeItem(getItemName(purchase));
      if (isCurrentSession(session)) publishState(session, refusal);
    },
  });

  useEffect(() => {
    const { storage } = session;
    publishState(session, null);
    for (const [, value] of storage.listItems(ITEM_PREFIX)) {
      startConfirmation(JSON.parse(value) as StorePurchase);
    }
    return billing.onEntitlementChange((purchase) => {
      if (storage.getItem(getItemName(purchase))) return;
      void storage.setItem(getItemName(purchase), JSON.stringify(purchase));
      publishState(session, null);
      startConfirmation(purchase);
    });
  }, [billing, session, startConfirmation]);
}
