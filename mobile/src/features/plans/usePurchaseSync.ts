import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { create } from "zustand";

import { ApiError, hasErrorCode, queryClient, queryKeys } from "@/core/api";
import { reportPurchase, type StorePurchase } from "@/core/api/subscription";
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
}

export const usePurchaseSyncState = create<PurchaseSyncState>(() => ({
  unconfirmedCount: 0,
  isDelayed: false,
  refusal: null,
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

/** Resolves to null once the server has confirmed the purchase, or to its final refusal. */
async function confirmPurchase(session: Session, purchase: StorePurchase): Promise<Error | null> {
  if (useSessionStore.getState().session !== session) {
    throw new Error("the session that made the purchase has ended");
  }
  try {
    queryClient.setQueryData(queryKeys.subscription, await reportPurchase(purchase));
  } catch (error) {
    if (FINAL_ERROR_CODES.some((code) => hasErrorCode(error, code))) return error as ApiError;
    usePurchaseSyncState.setState({ isDelayed: true });
    throw error;
  }
  await queryClient.invalidateQueries({ queryKey: queryKeys.credits, refetchType: "all" });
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
      publishState(session, refusal);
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
