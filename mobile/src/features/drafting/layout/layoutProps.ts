import type { ReactElement } from "react";

import type { DraftDocument } from "@/core/api/documents";

import type { DraftTab } from "../outline";
import type { DraftNavigation } from "../useDraftNavigation";

export interface LayoutProps {
  document: DraftDocument;
  navigation: DraftNavigation;
  renderRows: (tab: DraftTab) => ReactElement[];
  onPressBlock: (blockId: string) => void;
  onRefresh: () => Promise<unknown>;
}
