import { type ReactElement, type ReactNode, useCallback, useState } from "react";

import type { DraftDocument } from "@/core/api/documents";
import type { Run } from "@/core/api/runs";
import { useHasTwoPanes } from "@/core/theme";
import { BlockSheet } from "@/features/editor";
import { ModelAttribution } from "@/features/runs";
import { type SheetController, useSheet } from "@/shared/components";

import { useCheckRows } from "./checks/useCheckRows";
import { renderClaimRows } from "./claims/renderClaimRows";
import { EditSheet } from "./EditSheet";
import { SinglePaneLayout } from "./layout/SinglePaneLayout";
import { TwoPaneLayout } from "./layout/TwoPaneLayout";
import type { DraftTab } from "./outline";
import { QuestionsSection } from "./questions/QuestionsSection";
import { ContentsSheet } from "./sections/ContentsSheet";
import { renderSectionRows } from "./sections/renderSectionRows";
import { useDraftNavigation } from "./useDraftNavigation";

interface DraftViewProps {
  run: Run;
  document: DraftDocument;
  hasUnsyncedEdits: boolean;
  editSheet: SheetController;
  onRefresh: () => Promise<unknown>;
}

/** A loaded draft: its tabs in one or two panes, and the sheets that they open. */
export function DraftView({
  run,
  document,
  hasUnsyncedEdits,
  editSheet,
  onRefresh,
}: DraftViewProps): ReactNode {
  const hasTwoPanes = useHasTwoPanes();
  const navigation = useDraftNavigation(document);
  const checkRows = useCheckRows(document, hasUnsyncedEdits, navigation.showRow);
  const contentsSheet = useSheet();
  const blockSheet = useSheet();
  const [blockId, setBlockId] = useState<string | null>(null);

  const openBlockSheet = blockSheet.open;
  const selectBlock = useCallback(
    (selectedId: string) => {
      setBlockId(selectedId);
      openBlockSheet();
    },
    [openBlockSheet],
  );

  function renderTabRows(tab: DraftTab): ReactElement[] {
    if (tab === "claims") return renderClaimRows(document, navigation, selectBlock);
    if (tab === "checks") {
      return [
        ...checkRows,
        <QuestionsSection key="questions" run={run} questions={document.body.questions} />,
      ];
    }
    return renderSectionRows(document, tab, {
      onPressBlock: selectBlock,
      onOpenContents: contentsSheet.open,
    });
  }

  const Layout = hasTwoPanes ? TwoPaneLayout : SinglePaneLayout;
  return (
    <>
      <Layout
        document={document}
        navigation={navigation}
        renderRows={(tab) => [
          ...renderTabRows(tab),
          <ModelAttribution key={`attribution:${tab}`} run={run} />,
        ]}
        onPressBlock={selectBlock}
        onRefresh={onRefresh}
      />
      <BlockSheet
        controller={blockSheet}
        document={document}
        blockId={blockId}
        onShowBlock={navigation.showRow}
      />
      <ContentsSheet controller={contentsSheet} document={document} onSelect={navigation.showRow} />
      <EditSheet
        controller={editSheet}
        document={document}
        visibleTabs={hasTwoPanes ? ["claims", navigation.tab] : [navigation.tab]}
      />
    </>
  );
}
