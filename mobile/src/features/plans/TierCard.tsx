import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Plan, Subscription } from "@/core/api/subscription";
import { useClientConfig } from "@/core/config/clientConfig";
import type { StorePlan } from "@/core/services/billing";
import { createStyles, spacing } from "@/core/theme";
import { Column, Row, SelectionMark, Tag, Text, Touchable } from "@/shared/components";

import { computeSavingPercent, findStorePlan, getMonthlyCredits } from "./rules";

interface TierCardProps {
  plan: Plan;
  storePlans: StorePlan[];
  currentPlan: Subscription | null;
  isSelected: boolean;
  onSelect: () => void;
}

export function TierCard({
  plan,
  storePlans,
  currentPlan,
  isSelected,
  onSelect,
}: TierCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const config = useClientConfig();
  const credits = getMonthlyCredits(config, plan.tier);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.mark}>
        <SelectionMark isSelected={isSelected} />
      </View>
      <Row fill wrap align="flex-start" gap="xs">
        <View style={styles.summary}>
          <Row wrap style={styles.name}>
            <Text variant="title" language="en">
              {t(`plans.tiers.${plan.tier}`)}
            </Text>
            {plan.tier === currentPlan?.tier && <Tag label={t("plans.current")} />}
          </Row>
          <Text>{t("plans.monthlyCredits", { credits })}</Text>
          <Text variant="caption" color="textMuted">
            {t("plans.draftCount", { count: Math.floor(credits / config.toolCosts.drafting) })}
          </Text>
        </View>
        <Price plan={plan} storePlans={storePlans} />
      </Row>
    </Touchable>
  );
}

function Price({ plan, storePlans }: Pick<TierCardProps, "plan" | "storePlans">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const storePlan = findStorePlan(storePlans, plan);
  const percent = plan.interval === "year" ? computeSavingPercent(storePlans, plan.tier) : 0;
  if (!storePlan) return null;
  return (
    <Column align="flex-end" style={styles.price}>
      <Text variant="numeric">{storePlan.formattedPrice}</Text>
      <Text variant="caption" color="textMuted">
        {t(`plans.perInterval.${plan.interval}`)}
      </Text>
      {percent > 0 && (
        <Text variant="caption" color="success">
          {t("plans.saving", { percent })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: "row",
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text },
  mark: { paddingTop: spacing.xs },
  summary: { flexGrow: 1, flexBasis: 120, gap: 2 },
  name: { columnGap: spacing.sm },
  price: { paddingTop: spacing.xs },
}));
