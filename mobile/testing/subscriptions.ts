import type { Subscription } from "@/core/api/subscription";

export function buildSubscription(overrides: Partial<Subscription> = {}): {
  subscription: Subscription;
} {
  const periodEnd = "2099-02-05T12:00:00Z";
  return {
    subscription: {
      tier: "standard",
      interval: "month",
      store: "app_store",
      status: "active",
      currentPeriodEnd: periodEnd,
      renewal: { tier: "standard", interval: "month" },
      nextGrant: { amount: 300, dueAt: periodEnd },
      ...overrides,
    },
  };
}
