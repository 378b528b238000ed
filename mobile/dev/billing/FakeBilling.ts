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
type ChoicePrompt = <Choice extends string>(
  message: string,
  labels: Record<Choice, string>,
) => Promise<Choice | null>;

const APPROVAL_DELAY_SECONDS = 10;

const PURCHASE_CHOICES = {
  purchased: "Complete the purchase",
  pending: `Approve it in ${APPROVAL_DELAY_SECONDS} seconds`,
  failed: "Decline the payment",
};

const SUBSCRIPTION_CHANGES = {
  cancel: "Turn off auto-renew",
  resume: "Pay and turn on auto-renew",
  fail_payment: "Fail the renewal payment",
  expire: "End the plan now",
  refund: "Refund the purchase",
};

const MANAGEMENT_CHOICES = { ...SUBSCRIPTION_CHANGES, outage: "Be unavailable at the next visit" };
const OUTAGE_KEY = "fake-billing-outage";

/** Each address has its own store account, which outlives the deletion of the app's account. */
function getCustomer(): string {
  return useSessionStore.getState().session?.user.email ?? "";
}

function getStorageKey(): string {
  return `fake-billing:${getCustomer()}`;
}

/** A fake store that charges nothing. Its tokens are the `StoreEvent`s of server/dev/store.py. */
export class FakeBilling implements BillingService {
  private readonly listeners = new Set<EntitlementListener>();

  constructor(private readonly requestChoice: ChoicePrompt) {}

  async getPlans(): Promise<StorePlan[]> {
    if (await AsyncStorage.getItem(OUTAGE_KEY)) {
      await AsyncStorage.removeItem(OUTAGE_KEY);
      throw new Error("FakeBilling simulates one failed request");
    }
    const [{ regionCode, languageTag }] = getLocales();
    return listFakePlans(regionCode, languageTag);
  }

  async purchase(tier: Tier, interval: BillingInterval): Promise<PurchaseOutcome> {
    const message = `Buy wherein.${tier}.${interval}. Nothing is charged.`;
    const choice = await this.requestChoice(message, PURCHASE_CHOICES);
    if (choice === "failed") throw new Error("FakeBilling declined the payment");
    if (choice === "purchased") await this.emitEvent({ tier, interval });
    if (choice === "pending") {
      setTimeout(() => void this.emitEvent({ tier, interval }), APPROVAL_DELAY_SECONDS * 1_000);
    }
    return choice ?? "cancelled";
  }

  async restore(): Promise<StorePurchase[]> {
    const token = await AsyncStorage.getItem(getStorageKey());
    return token ? [this.notifyListeners(token)] : [];
  }

  async manage(): Promise<void> {
    const choice = await this.requestChoice("Change the subscription.", MANAGEMENT_CHOICES);
    if (choice === "outage") await AsyncStorage.setItem(OUTAGE_KEY, "true");
    else if (choice) await this.emitEvent(choice);
  }

  onEntitlementChange(listener: EntitlementListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private async emitEvent(action: Plan | keyof typeof SUBSCRIPTION_CHANGES): Promise<void> {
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
