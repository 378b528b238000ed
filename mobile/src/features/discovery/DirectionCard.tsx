import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Language } from "@/core/i18n";
import { spacing, useHasTwoPanes } from "@/core/theme";
import {
  BulletList,
  Card,
  Column,
  Divider,
  LabeledBlock,
  Row,
  Tag,
  Text,
  TextButton,
} from "@/shared/components";
import { joinDetails } from "@/shared/text";

import type { Direction } from "./directions";

const VERDICT_TAGS = {
  go: { tone: "success", icon: ArrowUpRight },
  investigate: { tone: "warning", icon: Search },
  decline: { tone: "accent", icon: X },
} as const;

interface DirectionProps {
  direction: Direction;
  language: Language;
}

/** Starts collapsed on a phone, so that the directions can be compared at a glance. */
export function DirectionCard({
  direction,
  language,
  onDraft,
}: DirectionProps & { onDraft: () => void }): ReactNode {
  const { t } = useTranslation();
  const isTablet = useHasTwoPanes();
  const [isExpanded, setIsExpanded] = useState(isTablet);
  const { verdict, principle, title, summary } = direction;
  return (
    <Card role="listitem">
      <Row gap="xs" justify="space-between" wrap>
        <Tag label={t(`discovery.verdicts.${verdict}`)} {...VERDICT_TAGS[verdict]} />
        <Text variant="caption" color="textMuted" language={language}>
          {joinDetails(`TRIZ ${principle.number}`, principle.name)}
        </Text>
      </Row>
      <Column>
        <Text role="heading" variant="document" isBold language={language}>
          {title}
        </Text>
        <Text color="textSecondary" language={language}>
          {summary}
        </Text>
      </Column>
      {isExpanded && <DirectionDetails direction={direction} language={language} />}
      <Row gap="lg" wrap>
        {verdict !== "decline" && (
          <TextButton
            label={t("discovery.draft")}
            aria-label={joinDetails(t("discovery.draft"), title)}
            trailingIcon={ArrowRight}
            onPress={onDraft}
          />
        )}
        <TextButton
          isMuted
          label={t("discovery.details")}
          aria-label={joinDetails(t("discovery.details"), title)}
          aria-expanded={isExpanded}
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.detailsButton}
        />
      </Row>
    </Card>
  );
}

function DirectionDetails({ direction, language }: DirectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.details}>
      <Divider />
      <LabeledBlock label={t("discovery.reason")} text={direction.reason} language={language} />
      <LabeledBlock label={t("discovery.features")}>
        <BulletList items={direction.features} language={language} />
      </LabeledBlock>
      <Card variant="muted">
        <LabeledBlock
          label={t("discovery.nextStep")}
          text={direction.nextStep}
          language={language}
        />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { marginVertical: spacing.xs },
  detailsButton: { marginLeft: "auto" },
});
