import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Plan, Subscription } from "@/core/api/subscription";
import { useClientConfig } from "@/core/config/clientConfig";
import { i18n } from "@/core/i18n";
import { Button, DisabledReason, InlineError, Text, useOfflineReason } from "@/shared/components";
import { formatDate } from "@/shared/format";

import { useStorePlansQuery } from "./hooks";
import { LegalLinks } from "./LegalLinks";
import {
  findStorePlan,
  getMonthlyCredits,
  getPlanAction,
  isSamePlan,
  type PlanAction,
} from "./rules";
import type { Checkout } from "./useCheckout";

const PURCHASE_ACTIONS: PlanAction[] = ["subscribe", "upgrade", "changeAtRenewal", "keep"];

interface CheckoutFooterProps {
  plan: Plan;
  currentPlan: Subscription | null;
  checkout: Checkout;
}

function formatAction(action: PlanAction, plan: Plan, currentPlan: Subscription | null): string {
  if (action === "changeAtRenewal" && plan.tier === currentPlan?.tier) {
    return i18n.t(`plans.actions.changeInterval.${plan.interval}`);
  }
  if (action === "none" && !isSamePlan(plan, currentPlan)) return i18n.t("plans.actions.scheduled");
  return i18n.t(`plans.actions.${action}`, { tier: i18n.t(`plans.tiers.${plan.tier}`) });
}

function useStoreDisabledReason({ plan, currentPlan }: CheckoutFooterProps): string | undefined {
  const { t } = useTranslation();
  const { data: storePlans = [], isPending, isError } = useStorePlansQuery();
  const storePlan = findStorePlan(storePlans, plan);
  if (isPending) return t("plans.disabled.loading");
  if (isError || !storePlan) return t("plans.disabled.unavailable");
  // A purchase in this device's store would be a second subscription.
  const isFromOtherStore = currentPlan && currentPlan.store !== storePlan.store;
  return isFromOtherStore ? t(`plans.disabled.${currentPlan.store}`) : undefined;
}

export function CheckoutFooter(props: CheckoutFooterProps): ReactNode {
  const { plan, currentPlan, checkout } = props;
  const { t } = useTranslation();
  const action = getPlanAction(useClientConfig(), currentPlan, plan);
  const isPurchase = PURCHASE_ACTIONS.includes(action);
  const storeReason = useStoreDisabledReason(props);
  const purchaseReason = checkout.isDelayed ? t("plans.disabled.unconfirmed") : storeReason;
  const disabledReason = useOfflineReason() ?? (isPurchase ? purchaseReason : undefined);
  const isRestoreEmpty = checkout.outcome === "nothingToRestore";
  return (
    <>
      <InlineError error={isRestoreEmpty ? t("plans.nothingToRestore") : checkout.error} />
      <Button
        label={formatAction(action, plan, currentPlan)}
        disabled={action === "none" || !!disabledReason}
        isLoading={checkout.pendingKind === "purchase"}
        onPress={() =>
          checkout.sendRequest(isPurchase ? { kind: "purchase", plan } : { kind: "manage" })
        }
      />
      <DisabledReason reason={disabledReason} />
      {!disabledReason && <RenewalTerms {...props} action={action} />}
      <LegalLinks />
    </>
  );
}

function RenewalTerms({
  plan,
  currentPlan,
  action,
}: CheckoutFooterProps & { action: PlanAction }): ReactNode {
  const { t } = useTranslation();
  const credits = getMonthlyCredits(useClientConfig(), plan.tier);
  const storePlan = findStorePlan(useStorePlansQuery().data ?? [], plan);
  if (!storePlan) return null;
  const renewal = t(`plans.renewalTerms.${plan.interval}`, { price: storePlan.formattedPrice });
  const date = currentPlan && formatDate(currentPlan.currentPeriodEnd);
  const hasStartDate = action === "upgrade" || action === "changeAtRenewal" || action === "none";
  return (
    <Text variant="footnote" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
      {hasStartDate ? t(`plans.changeTerms.${action}`, { renewal, credits, date }) : renewal}
    </Text>
  );
}
