import ListFilter from "lucide-react-native/icons/list-filter";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Run } from "@/core/api/runs";
import { spacing } from "@/core/theme";
import { ModelAttribution } from "@/features/runs";
import { Column, SegmentedControl, TextButton, VirtualizedBody } from "@/shared/components";

import { Glossary } from "./Glossary";
import { isMarked, listSegmentItems } from "./segmentItems";
import { SegmentRow } from "./SegmentRow";
import { TranslationSummary, type TranslationSummaryProps } from "./TranslationSummary";

const VIEWS = ["sideBySide", "translation", "terms"] as const;

interface TranslationBodyProps extends TranslationSummaryProps {
  run: Run;
  onRefresh: () => Promise<unknown>;
}

export function TranslationBody({
  run,
  document,
  hasUnsyncedEdits,
  onRefresh,
}: TranslationBodyProps): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("sideBySide");
  const [isFiltered, setIsFiltered] = useState(false);
  const items = useMemo(() => listSegmentItems(document), [document]);
  const markedItems = items.filter(isMarked);
  const hasFilter = view !== "terms" && markedItems.length > 0 && markedItems.length < items.length;
  const visibleItems = hasFilter && isFiltered ? markedItems : items;

  const header = (
    <Column gap="md" style={styles.header}>
      <TranslationSummary document={document} hasUnsyncedEdits={hasUnsyncedEdits} />
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`translation.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {hasFilter && (
        <TextButton
          label={isFiltered ? t("translation.showAll") : t("translation.showMarked")}
          trailingIcon={ListFilter}
          onPress={() => setIsFiltered(!isFiltered)}
          style={styles.filter}
        />
      )}
    </Column>
  );
  return (
    <VirtualizedBody
      data={view === "terms" ? [] : visibleItems}
      keyExtractor={({ segment }) => segment.id}
      renderItem={({ item }) => (
        <SegmentRow {...item} document={document} showsSource={view === "sideBySide"} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<Glossary translation={document.body} />}
      ListFooterComponent={<ModelAttribution run={run} />}
      initialNumToRender={8}
      windowSize={7}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  filter: { alignSelf: "flex-start" },
});
