import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Subscription } from "@/core/api/subscription";
import { type ClientConfig, useClientConfig } from "@/core/config/clientConfig";
import { i18n } from "@/core/i18n";
import { spacing } from "@/core/theme";
import { Card, Row, SectionFallback, Skeleton, Tag, Text } from "@/shared/components";
import { formatDate } from "@/shared/format";

import { useSubscriptionQuery } from "./hooks";
import { getMonthlyCredits, getPlanState } from "./rules";

const STATE_TAGS = {
  active: { icon: Check, tone: "success" },
  ending: { icon: CalendarClock, tone: "warning" },
  pastDue: { icon: CircleAlert, tone: "accent" },
  expired: { icon: X, tone: "neutral" },
} as const;

function formatDetails(config: ClientConfig, subscription: Subscription): string {
  const { tier, renewal, currentPeriodEnd } = subscription;
  const state = getPlanState(subscription);
  const values = { credits: getMonthlyCredits(config, tier), date: formatDate(currentPeriodEnd) };
  if (state === "active" && renewal && renewal.tier !== tier) {
    return i18n.t("plans.summary.scheduled", {
      ...values,
      tier: i18n.t(`plans.tiers.${renewal.tier}`),
    });
  }
  return i18n.t(`plans.summary.${state}`, values);
}

/** The user's plan and its state, as a card. */
export function PlanSummary(): ReactNode {
  const { t } = useTranslation();
  const config = useClientConfig();
  const query = useSubscriptionQuery();
  const subscription = query.data;
  if (subscription === undefined) {
    return <SectionFallback query={query} skeleton={<Skeleton count={1} />} />;
  }
  if (subscription === null) {
    return (
      <Card style={{ gap: spacing.xs }}>
        <Text variant="title">{t("plans.summary.noneTitle")}</Text>
        <Text color="textSecondary">{t("plans.summary.none")}</Text>
      </Card>
    );
  }
  const state = getPlanState(subscription);
  return (
    <Card variant="emphasized" style={{ gap: spacing.xs }}>
      <Row wrap justify="space-between" gap="sm">
        <Text variant="title" language="en">
          {t(`plans.tiers.${subscription.tier}`)}
        </Text>
        <Tag label={t(`plans.states.${state}`)} {...STATE_TAGS[state]} />
      </Row>
      <Text color="textSecondary">{formatDetails(config, subscription)}</Text>
    </Card>
  );
}
