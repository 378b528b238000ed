import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Credits } from "@/core/api/credits";
import { routes } from "@/core/navigation";
import { excludeExpired, useSubscriptionQuery } from "@/features/plans";
import {
  Button,
  Column,
  Divider,
  NavigationBar,
  QueryFallback,
  Row,
  Screen,
  SectionFallback,
  SectionTitle,
  Skeleton,
  Text,
  VirtualizedBody,
} from "@/shared/components";
import { formatNumber } from "@/shared/format";

import { useCreditsQuery } from "./hooks";
import { LedgerRow } from "./LedgerRow";
import { LotRow } from "./LotRow";
import { formatNextRefill } from "./refill";

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCreditsQuery();
  const credits = query.data;
  const fetchNextPage = (): unknown => query.fetchNextPage({ cancelRefetch: false });
  const nextPageQuery = {
    error: query.error,
    isFetching: query.isFetching,
    refetch: fetchNextPage,
  };
  return (
    <Screen header={<NavigationBar title={t("credits.title")} />}>
      {credits ? (
        <VirtualizedBody
          // A capture only settles its reservation, and changes no balance.
          data={credits.ledger.filter((entry) => entry.reason !== "capture")}
          renderItem={({ item }) => <LedgerRow entry={item} />}
          onRefresh={query.refetch}
          onEndReached={() => query.hasNextPage && !query.isError && fetchNextPage()}
          ListHeaderComponent={<CreditsHeader credits={credits} />}
          ListEmptyComponent={<Text color="textMuted">{t("credits.noHistory")}</Text>}
          ListFooterComponent={
            query.hasNextPage ? (
              <SectionFallback query={nextPageQuery} skeleton={<Skeleton count={1} />} />
            ) : null
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function CreditsHeader({ credits: { balance, lots } }: { credits: Credits }): ReactNode {
  const { t } = useTranslation();
  const subscription = useSubscriptionQuery().data;
  return (
    <>
      <Column gap="md">
        <Column>
          <Row wrap justify="space-between">
            <Text
              variant="figure"
              aria-label={t("common.credits", { count: balance })}
              role="heading"
            >
              {formatNumber(balance)}
            </Text>
            <Button
              variant="secondary"
              isCompact
              label={t("runs.confirmation.seePlans")}
              onPress={() => router.push(routes.plans)}
            />
          </Row>
          {subscription !== undefined && (
            <Text variant="caption" color="textMuted">
              {formatNextRefill(excludeExpired(subscription))}
            </Text>
          )}
        </Column>
        <Divider variant="title" />
      </Column>
      {lots.length > 0 && (
        <SectionTitle title={t("credits.lots")} detail={t("credits.spendingOrder")} />
      )}
      {lots.map((lot) => (
        <LotRow key={lot.id} lot={lot} />
      ))}
      <SectionTitle title={t("credits.history")} />
    </>
  );
}
