import type { Subscription } from "@/core/api/subscription";
import { i18n } from "@/core/i18n";
import { formatDate } from "@/shared/format";

export function formatNextRefill(subscription: Subscription | null): string {
  if (!subscription) return i18n.t("credits.refill.noPlan");
  const tier = i18n.t(`plans.tiers.${subscription.tier}`);
  if (subscription.status === "past_due") return i18n.t("credits.refill.paused", { tier });
  if (!subscription.nextGrant) return i18n.t("credits.refill.none", { tier });
  const { amount, dueAt } = subscription.nextGrant;
  return i18n.t("credits.refill.next", { tier, amount, date: formatDate(dueAt) });
}
