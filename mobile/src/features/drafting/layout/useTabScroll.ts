import { useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import type { DraftTab } from "../outline";
import type { DraftNavigation } from "../useDraftNavigation";
import type { ListScroll } from "./useListScroll";

interface TabScroll {
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Selecting the current tab again returns to its first row. */
  switchTab: (tab: DraftTab) => void;
}

/** Restores each tab's offset in the list that the tabs share. */
export function useTabScroll(
  { tab, selectTab }: DraftNavigation,
  scroll: ListScroll,
  headerHeight = 0,
): TabScroll {
  const offsetByTab = useRef(new Map<DraftTab, number>());

  function switchTab(nextTab: DraftTab): void {
    // At this offset the first row is visible, and the tabs do not move on screen.
    const startOffset = Math.min(offsetByTab.current.get(tab) ?? 0, headerHeight);
    const savedOffset = nextTab === tab ? 0 : (offsetByTab.current.get(nextTab) ?? 0);
    const offset = savedOffset > Math.ceil(headerHeight) ? savedOffset : startOffset;
    offsetByTab.current.set(nextTab, offset);
    selectTab(nextTab);
    scroll.scrollToOffset(offset);
  }

  return {
    handleScroll: (event) => offsetByTab.current.set(tab, event.nativeEvent.contentOffset.y),
    switchTab,
  };
}
