import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CreditCard from "lucide-react-native/icons/credit-card";
import Hourglass from "lucide-react-native/icons/hourglass";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Subscription } from "@/core/api/subscription";
import { Notice } from "@/shared/components";
import { formatDate } from "@/shared/format";

import { getPlanState, isSamePlan } from "./rules";
import type { Checkout } from "./useCheckout";

const NOTICE_STYLES = {
  delayed: { icon: Hourglass, tone: "warning" },
  pending: { icon: Hourglass, tone: "warning" },
  confirmed: { icon: CircleCheck, tone: "success" },
  scheduled: { icon: CalendarClock, tone: "neutral" },
  ending: { icon: CalendarClock, tone: "warning" },
  pastDue: { icon: CreditCard, tone: "accent" },
  expired: { icon: Info, tone: "neutral" },
} as const;

interface PlanNoticeProps {
  subscription: Subscription | null;
  checkout: Checkout;
}

function selectNotice({
  subscription,
  checkout: { isDelayed, outcome },
}: PlanNoticeProps): keyof typeof NOTICE_STYLES | null {
  if (isDelayed) return "delayed";
  if (outcome === "pending") return "pending";
  if (!subscription) return null;
  const state = getPlanState(subscription);
  if (state !== "active") return state;
  if (!isSamePlan(subscription, subscription.renewal)) return "scheduled";
  return outcome === "purchased" || outcome === "restored" ? "confirmed" : null;
}

/** The state of the purchase or of the plan. Nothing is rendered for a plan that simply renews. */
export function PlanNotice(props: PlanNoticeProps): ReactNode {
  const { t } = useTranslation();
  const kind = selectNotice(props);
  if (!kind) return null;
  const { subscription } = props;
  const plan = kind === "scheduled" ? subscription?.renewal : subscription;
  const values = {
    tier: plan && t(`plans.tiers.${plan.tier}`),
    billing: plan && t(`plans.billed.${plan.interval}`),
    date: subscription && formatDate(subscription.currentPeriodEnd),
  };
  return (
    <Notice
      {...NOTICE_STYLES[kind]}
      title={t(`plans.notices.${kind}.title`, values)}
      message={t(`plans.notices.${kind}.message`, values)}
    />
  );
}
