import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/core/api";
import { formatNumberRanges } from "@/features/editor";
import { buildFindingMarks } from "@/features/findings";
import { MarkedText, Row, Text } from "@/shared/components";

import { type BlockRowProps, BlockTouchable } from "../BlockTouchable";

interface ParagraphRowProps extends BlockRowProps {
  /** The abstract has none. */
  analysis?: Schemas["ParagraphAnalysis"];
}

export const ParagraphRow = memo(function ParagraphRow({
  block,
  analysis,
  findings = [],
  language,
  onPress,
}: ParagraphRowProps): ReactNode {
  const numeralMarks = analysis?.numeralRanges.map((range) => ({ ...range, isBold: true })) ?? [];
  return (
    <BlockTouchable onPress={() => onPress(block.id)}>
      {analysis && <ParagraphCaption {...analysis} />}
      <MarkedText
        text={block.text}
        marks={[...buildFindingMarks(findings), ...numeralMarks]}
        language={language}
      />
    </BlockTouchable>
  );
});

function ParagraphCaption({ label, claimNumbers }: Schemas["ParagraphAnalysis"]): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="baseline">
      <Text variant="numericSmall" color="textMuted">
        {label}
      </Text>
      {claimNumbers.length > 0 && (
        <Text variant="caption" color="textMuted" align="right" style={styles.claimNumbers}>
          {t("drafting.sections.termsOf", {
            count: claimNumbers.length,
            numbers: formatNumberRanges(claimNumbers),
          })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ claimNumbers: { flex: 1 } });
