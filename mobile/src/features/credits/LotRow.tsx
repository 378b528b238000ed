import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, spacing } from "@/core/theme";
import { Icon, ProgressBar, Row, Text } from "@/shared/components";
import { formatNumber } from "@/shared/format";

import { type CreditLot, formatLotExpiry, isExpiringSoon } from "./expiry";

export function LotRow({ lot }: { lot: CreditLot }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`credits.sources.${lot.source}`);
  const hasWarning = isExpiringSoon(lot);
  return (
    <View style={styles.row}>
      <Row wrap justify="space-between">
        <Text variant="heading">{title}</Text>
        <Text variant="numeric">
          {formatNumber(lot.remaining)}
          <Text variant="numericSmall" color="textMuted">{` / ${formatNumber(lot.amount)}`}</Text>
        </Text>
      </Row>
      <ProgressBar label={title} fraction={lot.remaining / lot.amount} />
      <Row gap="xs">
        {hasWarning && <Icon icon={Clock} size={14} color="warning" />}
        <Text variant="caption" color={hasWarning ? "warning" : "textMuted"} style={styles.expiry}>
          {formatLotExpiry(lot)}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: 6, paddingVertical: spacing.md, borderBottomWidth: 1, borderColor: colors.border },
  expiry: { flex: 1 },
}));
