import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";
import { createStyles, MIN_TOUCH_SIZE, spacing } from "@/core/theme";
import { Column, Icon, LevelTag, Row, Text, TextButton, Touchable } from "@/shared/components";
import { joinDetails } from "@/shared/text";

import { ElementDetails } from "./ElementDetails";
import { ElementEvidence } from "./ElementEvidence";

interface ElementItemProps {
  element: Schemas["ElementRisk"];
  levelLabel: string;
  language: Language;
  /** Shows the card, with its evidence, even while collapsed. */
  isProminent: boolean;
}

/** Names arrive in mid-sentence form, for the headline. */
function capitalizeName(name: string): string {
  return name.replace(/^[a-z](?![A-Z])/, (letter) => letter.toUpperCase());
}

/** A row that expands into a card. */
export function ElementItem({
  element,
  levelLabel,
  language,
  isProminent,
}: ElementItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCard = isExpanded || isProminent;
  const summary = element.level === "low" ? t("fto.lowCaveat") : element.summary;
  return (
    <View style={isCard ? styles.card : styles.row}>
      <Touchable
        aria-expanded={isExpanded}
        feedback="opacity"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Row fill wrap gap="sm">
          <View style={styles.title}>
            <Text variant="heading" language={language}>
              {capitalizeName(element.name)}
            </Text>
            <Text variant="caption" color={element.isUnverified ? "warning" : "textMuted"}>
              {joinDetails(element.isUnverified && t("fto.unverified"), summary)}
            </Text>
          </View>
          <LevelTag level={element.level} label={levelLabel} />
        </Row>
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={18} color="textMuted" />
      </Touchable>
      {isCard && (
        <Column gap="md">
          <ElementEvidence element={element} />
          {isExpanded ? (
            <ElementDetails element={element} language={language} />
          ) : (
            <TextButton
              label={t("fto.showDetails")}
              trailingIcon={ChevronDown}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Column>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.border },
  card: {
    // Overlaps the border of a row directly above.
    marginTop: -1,
    marginBottom: spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: 14,
    borderWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  title: { flexGrow: 1, flexBasis: "50%", gap: 1 },
}));
