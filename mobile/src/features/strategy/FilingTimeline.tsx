import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";
import { createStyles, spacing } from "@/core/theme";
import { Column, NumberBadge, Row, Text } from "@/shared/components";
import { joinDetails } from "@/shared/text";

interface FilingTimelineProps {
  steps: Schemas["FilingStep"][];
  language: Language;
}

export function FilingTimeline({ steps, language }: FilingTimelineProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ month, title, detail }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <Row
            key={index}
            accessible
            role="listitem"
            aria-label={joinDetails(t("strategy.month", { number: month }), title, detail)}
            gap="md"
            align="stretch"
          >
            <Column align="center">
              <NumberBadge number={month} isFilled={index === 0} />
              {hasNextStep && <View style={styles.connector} />}
            </Column>
            <Column fill style={[styles.text, hasNextStep && styles.spaced]}>
              <Text variant="heading" language={language}>
                {title}
              </Text>
              <Text variant="caption" color="textMuted" language={language}>
                {detail}
              </Text>
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  connector: { flex: 1, width: 1, backgroundColor: colors.border },
  text: { paddingTop: 3 },
  spaced: { paddingBottom: spacing.md },
}));
