import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "@/core/theme";
import { NUMBER_BADGE_SIZE } from "@/shared/components";

import { BLOCK_PADDING } from "../BlockTouchable";
import { type ClaimNode, MAX_INDENT_LEVEL } from "./claimTree";

const INDENT_WIDTH = 23;
const BADGE_CENTER_Y = BLOCK_PADDING + NUMBER_BADGE_SIZE / 2;

export function getIndent(depth: number): number {
  return Math.min(depth, MAX_INDENT_LEVEL) * INDENT_WIDTH;
}

function getLinePosition(depth: number): { left: number } {
  return { left: getIndent(depth) + NUMBER_BADGE_SIZE / 2 };
}

/**
 * One row's segments of the tree's lines, since a virtualized list has no element that spans rows.
 * A claim deeper than MAX_INDENT_LEVEL has no line to its parent, and names it instead.
 */
export function ClaimConnectors({ node }: { node: ClaimNode }): ReactNode {
  const styles = useStyles();
  const depth = node.ancestorLines.length;
  const hasParentLine = depth > 0 && depth <= MAX_INDENT_LEVEL;
  const hasChildLine = node.descendantCount > 0 && !node.isCollapsed && depth < MAX_INDENT_LEVEL;
  return (
    <>
      {node.ancestorLines
        .slice(0, MAX_INDENT_LEVEL)
        .map(
          (isContinued, ancestorDepth) =>
            isContinued && (
              <View
                key={ancestorDepth}
                style={[styles.line, styles.continued, getLinePosition(ancestorDepth)]}
              />
            ),
        )}
      {hasParentLine && <View style={[styles.line, styles.toParent, getLinePosition(depth - 1)]} />}
      {hasChildLine && <View style={[styles.line, styles.toChildren, getLinePosition(depth)]} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  line: {
    position: "absolute",
    pointerEvents: "none",
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  continued: { top: 0, bottom: 0 },
  toParent: {
    top: 0,
    width: INDENT_WIDTH - NUMBER_BADGE_SIZE / 2,
    height: BADGE_CENTER_Y,
    borderBottomWidth: 1,
  },
  toChildren: { top: BLOCK_PADDING + NUMBER_BADGE_SIZE, bottom: 0 },
}));
