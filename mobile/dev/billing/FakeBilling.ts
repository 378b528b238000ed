import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import type { BillingInterval, Plan, StorePurchase, Tier } from "@/core/api/subscription";
import { useSessionStore } from "@/core/auth";
import type {
  BillingService,
  EntitlementListener,
  PurchaseOutcome,
  StorePlan,
} from "@/core/services/billing";

import { FAKE_STORE, listFakePlans } from "./prices";

/** Resolves to the key of the chosen label, or to null when the sheet is dismissed. */
export type ChoicePrompt = <Choice extends string>(
  message: string,
  labels: Record<Choice, string>,
) => Promise<Choice | null>;

const PURCHASE_CHOICES = {
  purchased: "Complete the purchase",
  pending: "Wait for approval",
  failed: "Decline the payment",
};

const MANAGEMENT_CHOICES = {
  cancel: "Turn off auto-renew",
  resume: "Pay and turn on auto-renew",
  fail_payment: "Fail the renewal payment",
  expire: "End the plan now",
  refund: "Refund the purchase",
};

/** Each address has its own store account, which outlives the deletion of the app's account. */
function getCustomer(): string {
  return useSessionStore.getState().session?.user.email ?? "";
}

function getStorageKey(): string {
  return `fake-billing:${getCustomer()}`;
}

/** A store without money. Its tokens are the `StoreEvent`s of server/dev/store.py. */
export class FakeBilling implements BillingService {
  private readonly listeners = new Set<EntitlementListener>();

  constructor(private readonly requestChoice: ChoicePrompt) {}

  async getPlans(): Promise<StorePlan[]> {
    const [{ regionCode, languageTag }] = getLocales();
    return listFakePlans(regionCode, languageTag);
  }

  async purchase(tier: Tier, interval: BillingInterval): Promise<PurchaseOutcome> {
    const message = `Buy wherein.${tier}.${interval}. Nothing is charged.`;
    const choice = await this.requestChoice(message, PURCHASE_CHOICES);
    if (choice === "failed") throw new Error("FakeBilling declined the payment");
    if (choice === "purchased") await this.emitEvent({ tier, interval });
    return choice ?? "cancelled";
  }

  async restore(): Promise<StorePurchase[]> {
    const token = await AsyncStorage.getItem(getStorageKey());
    return token ? [this.notifyListeners(token)] : [];
  }

  async manage(): Promise<void> {
    const choice = await this.requestChoice("Change the subscription.", MANAGEMENT_CHOICES);
    if (choice) await this.emitEvent(choice);
  }

  onEntitlementChange(listener: EntitlementListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private async emitEvent(action: Plan | keyof typeof MANAGEMENT_CHOICES): Promise<void> {
    const token = JSON.stringify({ id: randomUUID(), customer: getCustomer(), action });
    await AsyncStorage.setItem(getStorageKey(), token);
    this.notifyListeners(token);
  }

  private notifyListeners(token: string): StorePurchase {
    const purchase: StorePurchase = { store: FAKE_STORE, token };
    for (const listener of this.listeners) listener(purchase);
    return purchase;
  }
}
