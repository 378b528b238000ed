import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/core/api";
import type { Finding } from "@/core/api/documents";
import type { Language } from "@/core/i18n";
import { MIN_TOUCH_SIZE, spacing } from "@/core/theme";
import { Touchable } from "@/shared/components";

export const BLOCK_PADDING = 7;

/** The props that the memoized rows share. Each keeps its identity while the block is unchanged. */
export interface BlockRowProps {
  block: Schemas["Block"];
  findings?: Finding[];
  language: Language;
  onPress: (blockId: string) => void;
}

/** The touch area of a block. Its pressed state extends into the page margins. */
export function BlockTouchable(props: { onPress: () => void; children: ReactNode }): ReactNode {
  return <Touchable style={styles.block} {...props} />;
}

const styles = StyleSheet.create({
  block: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: -spacing.page,
    paddingHorizontal: spacing.page,
    paddingVertical: BLOCK_PADDING,
  },
});
