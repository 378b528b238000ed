import { router } from "expo-router";
import Coins from "lucide-react-native/icons/coins";
import Layers from "lucide-react-native/icons/layers";
import Lock from "lucide-react-native/icons/lock";
import Scale from "lucide-react-native/icons/scale";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { refetchActiveQueries } from "@/core/api/cacheUpdates";
import { useSession } from "@/core/auth";
import { appVersion } from "@/core/config/appConfig";
import { routes } from "@/core/navigation";
import { spacing } from "@/core/theme";
import { formatNextExpiry, isExpiringSoon, useCreditsQuery } from "@/features/credits";
import { excludeExpired, PlanSummary, useSubscriptionQuery } from "@/features/plans";
import {
  Column,
  ListRow,
  Screen,
  ScrollBody,
  SectionTitle,
  TabHeader,
  Text,
  Wordmark,
} from "@/shared/components";
import { formatNumber } from "@/shared/format";

const APP_PAGES = [
  { name: "settings", icon: Settings },
  { name: "yourData", icon: Lock },
  { name: "disclaimer", icon: Scale },
] as const;

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useSession().user;
  return (
    <Screen header={<TabHeader title={t("common.tabs.account")} />}>
      <ScrollBody onRefresh={refetchActiveQueries} style={styles.body}>
        <PlanSummary />
        <SectionTitle title={t("account.billing")} />
        <BillingRows />
        <SectionTitle title={t("account.app")} />
        {APP_PAGES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.${name}.title`)}
            subtitle={t(`account.${name}.summary`)}
            hasChevron
            onPress={() => router.push(routes[name])}
          />
        ))}
        <Column align="center" justify="flex-end" style={styles.footer}>
          <Wordmark size={22} color="textMuted" />
          <Text variant="caption" color="textMuted" align="center">
            {t("account.footer", { email, version: appVersion })}
          </Text>
        </Column>
      </ScrollBody>
    </Screen>
  );
}

function BillingRows(): ReactNode {
  const { t } = useTranslation();
  const credits = useCreditsQuery().data;
  const lots = credits?.lots ?? [];
  const hasPlan = excludeExpired(useSubscriptionQuery().data ?? null) !== null;
  return (
    <>
      <ListRow
        icon={Coins}
        title={t("credits.title")}
        subtitle={formatNextExpiry(lots) ?? t("account.creditsSummary")}
        subtitleColor={lots.some(isExpiringSoon) ? "warning" : "textMuted"}
        trailing={credits && <Text variant="numeric">{formatNumber(credits.balance)}</Text>}
        hasChevron
        onPress={() => router.push(routes.credits)}
      />
      <ListRow
        icon={Layers}
        title={t("plans.title")}
        subtitle={hasPlan ? t("account.changePlan") : t("account.choosePlan")}
        hasChevron
        onPress={() => router.push(routes.plans)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: spacing.sm },
  footer: { flexGrow: 1, paddingTop: spacing.xl },
});
