import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Schemas } from "@/core/api";
import type { TranslationDocument } from "@/core/api/documents";
import { spacing, useHasTwoPanes } from "@/core/theme";
import { openEditor } from "@/features/editor";
import { buildFindingMarks } from "@/features/findings";
import {
  Column,
  Divider,
  MarkedText,
  Row,
  Text,
  type TextMark,
  Touchable,
} from "@/shared/components";

import { SegmentFindingCard } from "./SegmentFindingCard";
import type { SegmentFinding, SegmentItem } from "./segmentItems";

// In points at the default text size. With larger text, the source goes above its translation.
const MIN_TWO_COLUMN_WIDTH = 280;

interface SegmentRowProps extends SegmentItem {
  document: TranslationDocument;
  showsSource: boolean;
}

function buildMarks(findings: SegmentFinding[], side: "sourceSpan" | "span"): TextMark[] {
  return buildFindingMarks(
    findings.flatMap(({ severity, [side]: span }) => (span ? [{ severity, span }] : [])),
  );
}

export function SegmentRow(props: SegmentRowProps): ReactNode {
  const { document, segment, findings, dismissedFindings } = props;
  const { t } = useTranslation();
  return (
    <View>
      <Touchable
        accessibilityHint={t("translation.editHint")}
        onPress={() => openEditor(document.id, segment.id, findings[0]?.span ?? undefined)}
        style={styles.segment}
      >
        <SegmentLabel {...segment} />
        <SegmentTexts {...props} />
      </Touchable>
      {[...findings, ...dismissedFindings].map((finding) => (
        <SegmentFindingCard
          key={finding.id}
          document={document}
          finding={finding}
          isDismissed={dismissedFindings.includes(finding)}
        />
      ))}
      <Divider />
    </View>
  );
}

function SegmentLabel({ kind, number }: Schemas["Segment"]): ReactNode {
  const { t } = useTranslation();
  if (number === null) return null;
  return (
    <Text variant="numericSmall" color="textMuted">
      {kind === "claim" ? t("findings.claim", { number }) : `[${String(number).padStart(4, "0")}]`}
    </Text>
  );
}

function SegmentTexts({ document, segment, findings, showsSource }: SegmentRowProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isTablet = useHasTwoPanes();
  const variant = showsSource && !isTablet ? "excerpt" : "document";
  const isBold = segment.kind === "heading";
  const source = (
    <MarkedText
      text={segment.sourceText}
      marks={buildMarks(findings, "sourceSpan")}
      language={document.body.sourceLanguage}
      color="textSecondary"
      variant={variant}
      isBold={isBold}
    />
  );
  const isMissing = segment.text.trim() === "" && segment.sourceText !== "";
  const target = isMissing ? (
    <Text color="textMuted">{t("translation.notTranslated")}</Text>
  ) : (
    <MarkedText
      text={segment.text}
      marks={buildMarks(findings, "span")}
      language={document.body.language}
      variant={variant}
      isBold={isBold}
    />
  );
  if (!showsSource) return target;
  if (width / fontScale < MIN_TWO_COLUMN_WIDTH) {
    return (
      <Column gap="sm">
        {source}
        {target}
      </Column>
    );
  }
  return (
    <Row gap={isTablet ? "page" : "md"} align="flex-start">
      <Column fill>{source}</Column>
      <Divider variant="vertical" />
      <Column fill>{target}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { paddingVertical: spacing.md, gap: spacing.xs },
});
