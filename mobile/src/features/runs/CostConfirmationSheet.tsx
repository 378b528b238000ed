import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/core/api";
import type { Run } from "@/core/api/runs";
import { useClientConfig } from "@/core/config/clientConfig";
import { routes } from "@/core/navigation";
import { spacing } from "@/core/theme";
import { useCreditsQuery } from "@/features/credits";
import {
  Button,
  Card,
  InlineError,
  Note,
  SectionFallback,
  Sheet,
  type SheetController,
  Text,
  ValueRow,
} from "@/shared/components";
import { formatNumber, formatSignedNumber } from "@/shared/format";

import { type NewRun, useStartRunMutation } from "./hooks";

interface CostConfirmationSheetProps {
  controller: SheetController;
  newRun: NewRun;
  onStarted?: () => void;
}

/** Confirms the cost and starts the run or, when the balance is insufficient, offers Plans. */
export function CostConfirmationSheet({
  controller,
  newRun,
  onStarted,
}: CostConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const creditsQuery = useCreditsQuery();
  const startRun = useStartRunMutation();
  const { refetch: refetchCredits } = creditsQuery;
  const cost = newRun.expectedCost;
  const balance = creditsQuery.data?.balance;
  // Once the run has started, the balance already excludes its cost.
  const isStarting = startRun.isPending || startRun.isSuccess;
  const isInsufficient = !isStarting && balance !== undefined && balance < cost;
  const error = hasErrorCode(startRun.error, "not_found")
    ? t("runs.confirmation.sourceDeleted")
    : startRun.error;

  useEffect(() => {
    if (controller.isOpen) void refetchCredits();
  }, [controller.isOpen, refetchCredits]);

  function openRun(run: Run): void {
    onStarted?.();
    controller.closeThen(() => router.replace(routes.run(run.id)));
  }

  const footer = (
    <>
      {isInsufficient ? (
        <Button
          label={t("runs.confirmation.seePlans")}
          onPress={() =>
            controller.closeThen(() => router.push(routes.plansForInsufficientBalance))
          }
        />
      ) : (
        <>
          <InlineError error={error} />
          <Button
            label={t(`runs.tools.${newRun.input.tool}.start`)}
            isLoading={isStarting}
            onPress={() => startRun.mutate(newRun, { onSuccess: openRun })}
          />
        </>
      )}
      <Button
        variant="plain"
        label={t("common.notNow")}
        disabled={isStarting}
        onPress={controller.close}
      />
    </>
  );
  return (
    <Sheet
      controller={controller}
      title={
        isInsufficient
          ? t("runs.confirmation.shortTitle", { count: cost - balance })
          : t("runs.confirmation.title", { count: cost })
      }
      footer={footer}
      isLocked={isStarting}
    >
      {balance === undefined && <SectionFallback query={creditsQuery} />}
      {balance !== undefined && <CostRows newRun={newRun} balance={balance} />}
      {isInsufficient ? <PlanOffer /> : <RunTerms newRun={newRun} />}
    </Sheet>
  );
}

function CostRows({
  newRun: { input, expectedCost },
  balance,
}: {
  newRun: NewRun;
  balance: number;
}): ReactNode {
  const { t } = useTranslation();
  const isAffordable = balance >= expectedCost;
  const label =
    input.tool === "drafting"
      ? t("runs.confirmation.draft", { count: input.claimCount })
      : t(`runs.tools.${input.tool}.name`);
  return (
    <>
      <ValueRow label={t("runs.confirmation.balance")}>
        <Text variant="numeric">{formatNumber(balance)}</Text>
      </ValueRow>
      <ValueRow label={label}>
        <Text variant="numeric">
          {isAffordable ? formatSignedNumber(-expectedCost) : formatNumber(expectedCost)}
        </Text>
      </ValueRow>
      {isAffordable && (
        <ValueRow label={t("runs.confirmation.balanceAfter")} isBold>
          <Text variant="numeric">{formatNumber(balance - expectedCost)}</Text>
        </ValueRow>
      )}
    </>
  );
}

function RunTerms({ newRun }: { newRun: NewRun }): ReactNode {
  const { t } = useTranslation();
  const provider = useClientConfig().aiProviderName;
  const count = newRun.attachmentIds?.length ?? 0;
  return (
    <Card variant="muted" style={{ marginTop: -1 }}>
      <Note icon={RotateCcw} text={t("runs.confirmation.refund")} />
      <Note
        icon={Lock}
        text={
          count > 0
            ? t("runs.confirmation.sentWithAttachments", { provider, count })
            : t("runs.confirmation.sent", { provider })
        }
      />
    </Card>
  );
}

function PlanOffer(): ReactNode {
  const { t } = useTranslation();
  const { tiers, toolCosts } = useClientConfig();
  const credits = Math.min(...tiers.map((tier) => tier.monthlyCredits));
  return (
    <Text color="textSecondary" style={{ marginTop: spacing.md }}>
      {t("runs.confirmation.planOffer", {
        credits,
        count: Math.floor(credits / toolCosts.drafting),
      })}
    </Text>
  );
}
