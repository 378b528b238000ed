import type { ReactElement, ReactNode } from "react";
import { type FlatListProps, View } from "react-native";

import { VirtualizedBody } from "@/shared/components";

import type { DraftNavigation } from "../useDraftNavigation";
import { Highlight } from "./Highlight";
import type { ListScroll } from "./useListScroll";

/** Enough rows to fill a screen. */
const INITIAL_ROW_COUNT = 10;
/** The height of the rendered rows, in screens. */
const WINDOW_SIZE = 9;

interface RowListProps extends Pick<
  FlatListProps<ReactElement>,
  "onScroll" | "stickyHeaderIndices" | "contentContainerStyle"
> {
  /** An element's key is the `rowKey` by which it can be targeted. */
  rows: ReactElement[];
  header?: ReactNode;
  navigation: DraftNavigation;
  scroll: ListScroll;
  onRefresh: () => Promise<unknown>;
}

/** A virtualized list that scrolls to the navigation's target and highlights it. */
export function RowList({
  rows,
  header,
  navigation,
  scroll: { listRef, headerRef, scrollToView, cancelScroll },
  ...props
}: RowListProps): ReactNode {
  const targetIndex = rows.findIndex(({ key }) => key === navigation.target?.rowKey);
  return (
    <VirtualizedBody
      ref={listRef}
      data={rows}
      keyExtractor={({ key }) => String(key)}
      ListHeaderComponent={
        <View ref={headerRef} collapsable={false}>
          {header}
        </View>
      }
      renderItem={({ item, index }) => (
        <View>
          {index === targetIndex && <Highlight navigation={navigation} onShow={scrollToView} />}
          {item}
        </View>
      )}
      // Row heights vary, so a target's offset is known only once every row above it is mounted.
      initialNumToRender={Math.max(targetIndex, 0) + INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      // Android would clip a sticky row by its layout position, which scrolls off screen.
      removeClippedSubviews={false}
      onScrollBeginDrag={cancelScroll}
      {...props}
    />
  );
}
