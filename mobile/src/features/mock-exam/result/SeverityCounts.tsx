import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/core/api";
import { spacing } from "@/core/theme";
import { Card, Column, Divider, Text } from "@/shared/components";
import { formatNumber } from "@/shared/format";

const COLUMNS = [
  { level: "high", color: "accent" },
  { level: "medium", color: "warning" },
  { level: "low", color: "text" },
] as const;

export function SeverityCounts({ severities }: { severities: Schemas["Level"][] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="emphasized" style={styles.card}>
      {COLUMNS.map(({ level, color }, index) => {
        const count = severities.filter((severity) => severity === level).length;
        return (
          <Fragment key={level}>
            {index > 0 && <Divider variant="vertical" />}
            <Column accessible fill align="center" style={styles.column}>
              <Text variant="figure" color={count > 0 ? color : "textMuted"} style={styles.count}>
                {formatNumber(count)}
              </Text>
              <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.4}>
                {t(`mockExam.levels.${level}`)}
              </Text>
            </Column>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: 0, gap: 0 },
  column: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  count: { fontSize: 34, lineHeight: 44 },
});
