import type { Plan, Subscription, Tier } from "@/core/api/subscription";
import type { ClientConfig } from "@/core/config/clientConfig";
import type { StorePlan } from "@/core/services/billing";

type PlanState = "active" | "ending" | "pastDue" | "expired";

/** What choosing a plan does. An upgrade starts at once; any other change starts at renewal. */
export type PlanAction =
  "subscribe" | "upgrade" | "changeAtRenewal" | "keep" | "resume" | "updatePayment" | "none";

/** An annual plan stays `active` on the server, with auto-renew off, until its last grant. */
export function getPlanState({ status, renewal }: Subscription): PlanState {
  if (status === "past_due") return "pastDue";
  if (status === "expired") return "expired";
  return renewal ? "active" : "ending";
}

export function excludeExpired(subscription: Subscription | null): Subscription | null {
  return subscription?.status === "expired" ? null : subscription;
}

export function isRenewing(subscription: Subscription | null): boolean {
  return !!excludeExpired(subscription)?.renewal;
}

export function isSamePlan(first: Plan, second: Plan | null): boolean {
  return first.tier === second?.tier && first.interval === second.interval;
}

export function getMonthlyCredits({ tiers }: ClientConfig, tier: Tier): number {
  return tiers.find((candidate) => candidate.tier === tier)?.monthlyCredits ?? 0;
}

export function findStorePlan(storePlans: StorePlan[], plan: Plan): StorePlan | undefined {
  return storePlans.find((storePlan) => isSamePlan(storePlan, plan));
}

/** What the annual price saves against twelve monthly payments. 0 without both prices. */
export function computeSavingPercent(storePlans: StorePlan[], tier: Tier): number {
  const monthlyPlan = findStorePlan(storePlans, { tier, interval: "month" });
  const annualPlan = findStorePlan(storePlans, { tier, interval: "year" });
  if (!monthlyPlan || !annualPlan) return 0;
  return Math.round((1 - annualPlan.price / (12 * monthlyPlan.price)) * 100);
}

export function getPlanAction(
  config: ClientConfig,
  currentPlan: Subscription | null,
  plan: Plan,
): PlanAction {
  if (!currentPlan) return "subscribe";
  const isCurrentPlan = isSamePlan(plan, currentPlan);
  if (currentPlan.status === "past_due") {
    return isSamePlan(plan, currentPlan.renewal ?? currentPlan) ? "updatePayment" : "subscribe";
  }
  if (isSamePlan(plan, currentPlan.renewal)) return "none";
  if (isCurrentPlan) return currentPlan.renewal ? "keep" : "resume";
  const isUpgrade =
    getMonthlyCredits(config, plan.tier) > getMonthlyCredits(config, currentPlan.tier);
  return isUpgrade ? "upgrade" : "changeAtRenewal";
}
