import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { spacing } from "@/core/theme";

import { DRAFT_TABS } from "../outline";
import { DraftTabs } from "./DraftTabs";
import { DraftTitle } from "./DraftTitle";
import type { LayoutProps } from "./layoutProps";
import { RowList } from "./RowList";
import { useListScroll } from "./useListScroll";
import { useTabScroll } from "./useTabScroll";

// The list's header has index 0, so this is its first row.
const STICKY_INDICES = [1];

/** One list, in which the title scrolls away above sticky tabs. */
export function SinglePaneLayout({
  document,
  navigation,
  renderRows,
  onPressBlock,
  onRefresh,
}: LayoutProps): ReactNode {
  const [titleHeight, setTitleHeight] = useState(0);
  const [tabsHeight, setTabsHeight] = useState(0);
  const scroll = useListScroll(tabsHeight);
  const { handleScroll, switchTab } = useTabScroll(navigation, scroll, titleHeight);

  const title = (
    <View onLayout={(event) => setTitleHeight(event.nativeEvent.layout.height)}>
      <DraftTitle
        variant="title"
        document={document}
        navigation={navigation}
        onPress={onPressBlock}
        onHighlight={scroll.scrollToView}
      />
    </View>
  );
  const tabs = (
    <View
      key="tabs"
      style={{ marginHorizontal: -spacing.page }}
      onLayout={(event) => setTabsHeight(event.nativeEvent.layout.height)}
    >
      <DraftTabs
        tabs={DRAFT_TABS}
        value={navigation.tab}
        findingCount={document.analysis.findings.length}
        onChange={switchTab}
      />
    </View>
  );
  return (
    <RowList
      header={title}
      rows={[tabs, ...renderRows(navigation.tab)]}
      stickyHeaderIndices={STICKY_INDICES}
      navigation={navigation}
      scroll={scroll}
      onScroll={handleScroll}
      onRefresh={onRefresh}
    />
  );
}
