import { memo, type ReactNode, useDeferredValue } from "react";

import type { DraftDocument } from "@/core/api/documents";
import { createStyles, spacing } from "@/core/theme";
import { Text, Touchable } from "@/shared/components";
import { joinLines } from "@/shared/text";

import type { BlockRowProps } from "./BlockTouchable";
import { type Block, getShortLabel } from "./outline";

// Enough rows to fill a sheet. The others render in the background, so the sheet opens at once.
const INITIAL_ROW_COUNT = 14;
// More than two lines can show. The rest of a long block would only slow down text layout.
const MAX_PREVIEW_LENGTH = 240;

interface BlockPreviewListProps {
  document: DraftDocument;
  blocks: Block[];
  onSelect: (blockId: string) => void;
}

/** Each block's label and first lines, for a sheet. */
export function BlockPreviewList({ document, blocks, onSelect }: BlockPreviewListProps): ReactNode {
  const rowCount = useDeferredValue(blocks.length, INITIAL_ROW_COUNT);
  return blocks
    .slice(0, rowCount)
    .map((block) => (
      <BlockPreview
        key={block.id}
        block={block}
        label={getShortLabel(document, block.id)}
        language={document.body.language}
        onPress={onSelect}
      />
    ));
}

const BlockPreview = memo(function BlockPreview({
  block,
  label,
  language,
  onPress,
}: BlockRowProps & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress(block.id)} style={styles.row}>
      <Text variant="numericSmall" color="textMuted">
        {label}
      </Text>
      <Text variant="excerpt" language={language} numberOfLines={2}>
        {joinLines(block.text.slice(0, MAX_PREVIEW_LENGTH))}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: { gap: 2, paddingVertical: spacing.md, borderBottomWidth: 1, borderColor: colors.border },
}));
