import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { DraftDocument } from "@/core/api/documents";
import { spacing, type TextVariant } from "@/core/theme";
import { buildFindingMarks } from "@/features/findings";
import { MarkedText, Text } from "@/shared/components";

import { BlockTouchable } from "../BlockTouchable";
import { formatDraftCounts } from "../format";
import type { DraftNavigation } from "../useDraftNavigation";
import { Highlight } from "./Highlight";

interface DraftTitleProps {
  document: DraftDocument;
  navigation: DraftNavigation;
  variant: TextVariant;
  onPress: (blockId: string) => void;
  onHighlight?: (view: View) => void;
}

export function DraftTitle({
  document,
  navigation,
  variant,
  onPress,
  onHighlight,
}: DraftTitleProps): ReactNode {
  const { title, language } = document.body;
  const findings = document.analysis.findings.filter(({ blockId }) => blockId === title.id);
  return (
    <View style={styles.container}>
      {navigation.target?.rowKey === title.id && (
        <Highlight navigation={navigation} onShow={onHighlight} />
      )}
      <BlockTouchable onPress={() => onPress(title.id)}>
        <MarkedText
          variant={variant}
          text={title.text}
          marks={buildFindingMarks(findings)}
          language={language}
          numberOfLines={variant === "display" ? 2 : undefined}
        />
        <Text variant="caption" color="textMuted" style={styles.counts}>
          {formatDraftCounts(document)}
        </Text>
      </BlockTouchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.sm },
  counts: { marginTop: spacing.xs },
});
