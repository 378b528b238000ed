import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Finding } from "@/core/api/documents";
import type { Language } from "@/core/i18n";
import { formatNumberRanges } from "@/features/editor";
import { buildFindingMarks, FindingTag } from "@/features/findings";
import { Column, MarkedText, Row, Text } from "@/shared/components";

import type { BlockRowProps } from "../BlockTouchable";
import { splitClaimLines } from "./claimLines";
import { type ClaimNode, MAX_INDENT_LEVEL } from "./claimTree";

// A Korean or Japanese claim names its subject last, so its first line is already an element.
const PREAMBLE_LANGUAGES: Language[] = ["en", "zh-Hans", "zh-Hant"];

interface ClaimTextProps extends Omit<BlockRowProps, "onPress"> {
  node: ClaimNode;
}

export function ClaimText({ node, block, findings = [], language }: ClaimTextProps): ReactNode {
  const { t } = useTranslation();
  const { parentNumbers, ancestorLines } = node;
  const hasUndrawnParent = parentNumbers.length > 1 || ancestorLines.length > MAX_INDENT_LEVEL;
  const lines = splitClaimLines(block.text, buildFindingMarks(findings));
  const elementStyle = PREAMBLE_LANGUAGES.includes(language) ? styles.indented : styles.spaced;
  return (
    <Column fill>
      {lines.map(({ start, ...line }, index) => (
        <MarkedText key={start} {...line} language={language} style={index > 0 && elementStyle} />
      ))}
      {hasUndrawnParent && (
        <Text variant="caption" color="textMuted" style={styles.spaced}>
          {t("editor.dependsOn", {
            count: parentNumbers.length,
            numbers: formatNumberRanges(parentNumbers),
          })}
        </Text>
      )}
      {findings.length > 0 && <FindingTags findings={findings} />}
    </Column>
  );
}

/** Findings with the same label share one tag. */
function FindingTags({ findings }: { findings: Finding[] }): ReactNode {
  const { t } = useTranslation();
  const findingByLabel = new Map(
    findings.map((finding) => [t(`findings.codes.${finding.code}.label`), finding]),
  );
  return (
    <Row gap="xs" wrap style={styles.spaced}>
      {[...findingByLabel].map(([label, finding]) => (
        <FindingTag key={label} finding={finding} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  indented: { marginTop: 2, marginLeft: 14 },
  spaced: { marginTop: 6 },
});
