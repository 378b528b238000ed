import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { UnderlineTabs } from "@/shared/components";

import type { DraftTab } from "../outline";

interface DraftTabsProps {
  tabs: readonly DraftTab[];
  value: DraftTab;
  findingCount: number;
  onChange: (tab: DraftTab) => void;
}

export function DraftTabs({ tabs, findingCount, ...props }: DraftTabsProps): ReactNode {
  const { t } = useTranslation();
  const options = tabs.map((tab) => ({
    value: tab,
    label: t(`drafting.tabs.${tab}`),
    count: tab === "checks" ? findingCount : undefined,
  }));
  return <UnderlineTabs tabs={options} {...props} />;
}
