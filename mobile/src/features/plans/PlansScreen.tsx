import { useLocalSearchParams } from "expo-router";
import Store from "lucide-react-native/icons/store";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { refetchActiveQueries } from "@/core/api/cacheUpdates";
import type { Plan, Subscription } from "@/core/api/subscription";
import { useClientConfig } from "@/core/config/clientConfig";
import { navigateBack } from "@/core/navigation";
import { spacing } from "@/core/theme";
import {
  Button,
  Column,
  NavigationBar,
  Notice,
  PageTitle,
  QueryFallback,
  Row,
  Screen,
  ScrollBody,
  SegmentedControl,
  TextButton,
  useOfflineReason,
} from "@/shared/components";

import { CheckoutFooter } from "./CheckoutFooter";
import { useStorePlansQuery, useSubscriptionQuery } from "./hooks";
import { PlanNotice } from "./PlanNotice";
import { excludeExpired, isSamePlan } from "./rules";
import { TierCard } from "./TierCard";
import { type Checkout, useCheckout } from "./useCheckout";

const DEFAULT_PLAN: Plan = { tier: "standard", interval: "month" };
const INTERVALS = ["month", "year"] as const;

export function PlansScreen(): ReactNode {
  const query = useSubscriptionQuery();
  if (query.data !== undefined) return <LoadedPlans subscription={query.data} />;
  return (
    <Screen header={<NavigationBar />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

/** With `returnAfterPurchase`, navigates back once the purchased plan has granted its credits. */
function useReturnAfterPurchase({ outcome }: Checkout, currentPlan: Subscription | null): void {
  const { returnAfterPurchase } = useLocalSearchParams<{ returnAfterPurchase?: string }>();
  const hasStarted =
    outcome === "purchased" &&
    currentPlan?.status === "active" &&
    isSamePlan(currentPlan, currentPlan.renewal);
  useEffect(() => {
    if (returnAfterPurchase && hasStarted) navigateBack();
  }, [returnAfterPurchase, hasStarted]);
}

function LoadedPlans({ subscription }: { subscription: Subscription | null }): ReactNode {
  const { t } = useTranslation();
  const { creditLifetimeDays, tiers } = useClientConfig();
  const storePlans = useStorePlansQuery().data ?? [];
  const checkout = useCheckout();
  const currentPlan = excludeExpired(subscription);
  const [selectedPlan, setSelectedPlan] = useState<Plan>();
  const { tier, interval } = selectedPlan ?? currentPlan?.renewal ?? subscription ?? DEFAULT_PLAN;
  useReturnAfterPurchase(checkout, currentPlan);

  const footer = (
    <CheckoutFooter plan={{ tier, interval }} currentPlan={currentPlan} checkout={checkout} />
  );
  return (
    <Screen header={<NavigationBar />} footer={footer}>
      <ScrollBody onRefresh={refetchActiveQueries} style={{ gap: spacing.md }}>
        <PageTitle
          title={t("plans.title")}
          subtitle={t("plans.intro", { days: creditLifetimeDays })}
        />
        <PlanNotice subscription={subscription} checkout={checkout} />
        <StoreUnavailableNotice />
        <SegmentedControl
          options={INTERVALS.map((value) => ({ value, label: t(`plans.intervals.${value}`) }))}
          value={interval}
          onChange={(value) => setSelectedPlan({ tier, interval: value })}
        />
        <Column role="radiogroup" aria-label={t("plans.title")} gap="sm">
          {tiers.map((option) => (
            <TierCard
              key={option.tier}
              plan={{ tier: option.tier, interval }}
              storePlans={storePlans}
              currentPlan={currentPlan}
              isSelected={option.tier === tier}
              onSelect={() => setSelectedPlan({ tier: option.tier, interval })}
            />
          ))}
        </Column>
        <StoreActions checkout={checkout} hasPlan={currentPlan !== null} />
      </ScrollBody>
    </Screen>
  );
}

function StoreUnavailableNotice(): ReactNode {
  const { t } = useTranslation();
  const query = useStorePlansQuery();
  if (!query.isError) return null;
  return (
    <Notice
      icon={Store}
      title={t("plans.unavailableTitle")}
      message={t("plans.unavailableMessage")}
    >
      <TextButton label={t("common.retry")} onPress={query.refetch} />
    </Notice>
  );
}

function StoreActions({ checkout, hasPlan }: { checkout: Checkout; hasPlan: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useOfflineReason() !== undefined;
  const isStoreAvailable = useStorePlansQuery().isSuccess;
  return (
    <Row wrap justify="center" style={{ marginTop: -spacing.sm }}>
      <Button
        variant="plain"
        isCompact
        label={t("plans.restore")}
        disabled={isOffline || !isStoreAvailable}
        isLoading={checkout.pendingKind === "restore"}
        onPress={() => checkout.sendRequest({ kind: "restore" })}
      />
      {hasPlan && (
        <Button
          variant="plain"
          isCompact
          label={t("plans.manage")}
          disabled={isOffline}
          isLoading={checkout.pendingKind === "manage"}
          onPress={() => checkout.sendRequest({ kind: "manage" })}
        />
      )}
    </Row>
  );
}
