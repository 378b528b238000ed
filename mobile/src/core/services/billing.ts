import { Linking, Platform } from "react-native";

import type { BillingInterval, Plan, StorePurchase, Tier } from "@/core/api/subscription";

export interface StorePlan extends Plan {
  store: StorePurchase["store"];
  /** In the store's currency. It is only compared with other prices, never shown. */
  price: number;
  formattedPrice: string;
}

/** `pending` means that the store waits for an approval or a cash payment. */
export type PurchaseOutcome = "purchased" | "pending" | "cancelled";
export type EntitlementListener = (purchase: StorePurchase) => void;

/** The device's store. A method rejects when the store is unreachable or reports a failure. */
export interface BillingService {
  getPlans: () => Promise<StorePlan[]>;
  /** Notifies the listeners before it resolves to `purchased`. */
  purchase: (tier: Tier, interval: BillingInterval) => Promise<PurchaseOutcome>;
  /** Notifies the listeners of each purchase of the store account, then resolves to them. */
  restore: () => Promise<StorePurchase[]>;
  manage: () => Promise<void>;
  /** Returns the function that removes `listener`. */
  onEntitlementChange: (listener: EntitlementListener) => () => void;
}

const MANAGEMENT_URL = Platform.select({
  ios: "https://apps.apple.com/account/subscriptions",
  default: "https://play.google.com/store/account/subscriptions",
});

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error("this build has no store billing module"));
}

/** The app includes no billing library, so it can only open the store's subscription page. */
export const storeBilling: BillingService = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  manage: () => Linking.openURL(MANAGEMENT_URL),
  onEntitlementChange: () => () => {},
};
