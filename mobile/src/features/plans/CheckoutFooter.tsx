import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Plan, Subscription } from "@/core/api/subscription";
import { useClientConfig } from "@/core/config/clientConfig";
import { i18n } from "@/core/i18n";
import { Button, DisabledReason, InlineError, Text } from "@/shared/components";
import { formatDate } from "@/shared/format";

import { LegalLinks } from "./LegalLinks";
import { getMonthlyCredits, getPlanAction, isSamePlan, type PlanAction } from "./rules";
import type { Checkout } from "./useCheckout";

interface CheckoutFooterProps {
  plan: Plan;
  price: string | undefined;
  current: Subscription | null;
  checkout: Checkout;
  disabledReason: string | undefined;
}

function formatAction(action: PlanAction, plan: Plan, current: Subscription | null): string {
  if (action === "changeAtRenewal" && plan.tier === current?.tier) {
    return i18n.t(`plans.actions.changeInterval.${plan.interval}`);
  }
  if (action === "none" && !isSamePlan(plan, current)) return i18n.t("plans.actions.scheduled");
  return i18n.t(`plans.actions.${action}`, { tier: i18n.t(`plans.tiers.${plan.tier}`) });
}

export function CheckoutFooter({
  plan,
  price,
  current,
  checkout,
  disabledReason,
}: CheckoutFooterProps): ReactNode {
  const { t } = useTranslation();
  const config = useClientConfig();
  const action = getPlanAction(config, current, plan);
  const isManagedInStore = action === "resume" || action === "updatePayment";
  const renewal = t(`plans.renewalTerms.${plan.interval}`, { price });
  const terms =
    current && (action === "upgrade" || action === "changeAtRenewal" || action === "none")
      ? t(`plans.changeTerms.${action}`, {
          renewal,
          credits: getMonthlyCredits(config, plan.tier),
          date: formatDate(current.currentPeriodEnd),
        })
      : renewal;
  return (
    <>
      <InlineError
        error={
          checkout.outcome === "nothingToRestore" ? t("plans.nothingToRestore") : checkout.error
        }
      />
      <Button
        label={formatAction(action, plan, current)}
        disabled={action === "none" || !price || !!disabledReason}
        isLoading={checkout.pendingKind === "purchase"}
        onPress={() =>
          checkout.sendRequest(isManagedInStore ? { kind: "manage" } : { kind: "purchase", plan })
        }
      />
      <DisabledReason reason={disabledReason} />
      {!disabledReason && !!price && (
        <Text variant="footnote" color="textMuted" align="center">
          {terms}
        </Text>
      )}
      <LegalLinks />
    </>
  );
}
