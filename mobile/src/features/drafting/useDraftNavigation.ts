import { useCallback, useMemo, useState } from "react";

import type { DraftDocument } from "@/core/api/documents";
import { useHasTwoPanes } from "@/core/theme";
import { toggleItem } from "@/shared/arrays";

import { type ClaimNode, flattenClaimTree, listAncestorIds } from "./claims/claimTree";
import { type DraftTab, findTab } from "./outline";

/** The row to scroll to and highlight. Each request is a new object, even for the same row. */
interface ScrollTarget {
  /** A block ID or a section key. */
  rowKey: string;
}

export interface DraftNavigation {
  /** With two panes, the tab beside the claims. */
  tab: DraftTab;
  claimNodes: ClaimNode[];
  target: ScrollTarget | null;
  selectTab: (tab: DraftTab) => void;
  toggleClaim: (claimId: string) => void;
  /** Selects the row's tab, expands its ancestors, and makes it the target. */
  showRow: (rowKey: string) => void;
  clearTarget: () => void;
}

export function useDraftNavigation(document: DraftDocument): DraftNavigation {
  const { claims } = document.analysis;
  const hasTwoPanes = useHasTwoPanes();
  const [tab, setTab] = useState<DraftTab>("claims");
  const [collapsedIds, setCollapsedIds] = useState<string[]>([]);
  const [target, setTarget] = useState<ScrollTarget | null>(null);
  const [revealedTarget, setRevealedTarget] = useState(target);

  // Resolved during render, because a sheet calls `showRow` after its edit has changed `document`.
  if (target && target !== revealedTarget) {
    const targetTab = findTab(document, target.rowKey);
    const ancestorIds = listAncestorIds(claims, target.rowKey);
    if (targetTab && !(hasTwoPanes && targetTab === "claims")) setTab(targetTab);
    setCollapsedIds(collapsedIds.filter((id) => !ancestorIds.includes(id)));
    setRevealedTarget(target);
  }

  const toggleClaim = useCallback((claimId: string) => {
    setCollapsedIds((ids) => toggleItem(ids, claimId));
  }, []);

  function selectTab(nextTab: DraftTab): void {
    setTarget(null);
    setTab(nextTab);
  }

  return {
    tab: hasTwoPanes && tab === "claims" ? "description" : tab,
    claimNodes: useMemo(() => flattenClaimTree(claims, collapsedIds), [claims, collapsedIds]),
    target,
    selectTab,
    toggleClaim,
    showRow: useCallback((rowKey) => setTarget({ rowKey }), []),
    clearTarget: useCallback(() => setTarget(null), []),
  };
}
