import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/core/theme";
import { Column, Divider, Row, SectionTitle } from "@/shared/components";
import { formatNumber } from "@/shared/format";

import { DRAFT_TABS } from "../outline";
import { DraftTabs } from "./DraftTabs";
import { DraftTitle } from "./DraftTitle";
import type { LayoutProps } from "./layoutProps";
import { RowList } from "./RowList";
import { useListScroll } from "./useListScroll";
import { useTabScroll } from "./useTabScroll";

const SIDE_TABS = DRAFT_TABS.filter((tab) => tab !== "claims");

/** The claims beside the other tabs, below a fixed title. */
export function TwoPaneLayout(props: LayoutProps): ReactNode {
  const { document, navigation, onPressBlock } = props;
  return (
    <Column fill>
      <Column gap="xs" style={styles.margins}>
        <DraftTitle
          variant="display"
          document={document}
          navigation={navigation}
          onPress={onPressBlock}
        />
        <Divider variant="title" />
      </Column>
      <Row fill align="stretch">
        <ClaimsPane {...props} />
        <Divider variant="vertical" />
        <TabsPane {...props} />
      </Row>
    </Column>
  );
}

function ClaimsPane({ document, navigation, renderRows, onRefresh }: LayoutProps): ReactNode {
  const { t } = useTranslation();
  const scroll = useListScroll();
  const claimCount = formatNumber(document.body.claims.length);
  return (
    <View style={styles.claimsPane}>
      <RowList
        header={<SectionTitle title={t("drafting.tabs.claims")} detail={claimCount} />}
        rows={renderRows("claims")}
        navigation={navigation}
        scroll={scroll}
        onRefresh={onRefresh}
        contentContainerStyle={styles.margins}
      />
    </View>
  );
}

function TabsPane({ document, navigation, renderRows, onRefresh }: LayoutProps): ReactNode {
  const scroll = useListScroll();
  const { handleScroll, switchTab } = useTabScroll(navigation, scroll);
  return (
    <View style={styles.tabsPane}>
      <View style={styles.margins}>
        <DraftTabs
          tabs={SIDE_TABS}
          value={navigation.tab}
          findingCount={document.analysis.findings.length}
          onChange={switchTab}
        />
      </View>
      <RowList
        rows={renderRows(navigation.tab)}
        navigation={navigation}
        scroll={scroll}
        onScroll={handleScroll}
        onRefresh={onRefresh}
        contentContainerStyle={styles.margins}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { maxWidth: "100%", paddingHorizontal: spacing.xxl },
  claimsPane: { width: "43%", minWidth: 390 },
  tabsPane: { flex: 1 },
});
