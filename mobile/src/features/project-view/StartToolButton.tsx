import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { openToolForm, TOOL_ICONS, ToolCost, TOOLS } from "@/features/runs";
import { Button, MenuSheet, useSheet } from "@/shared/components";

export function StartToolButton({
  projectId,
  isCompact,
}: {
  projectId: string;
  isCompact?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const menu = useSheet();
  return (
    <>
      <Button label={t("projects.startTool")} isCompact={isCompact} onPress={menu.open} />
      <MenuSheet
        controller={menu}
        title={t("projects.startTool")}
        items={TOOLS.map((tool) => ({
          icon: TOOL_ICONS[tool],
          title: t(`runs.tools.${tool}.title`),
          subtitle: t(`runs.tools.${tool}.summary`),
          trailing: <ToolCost tool={tool} />,
          onPress: () => openToolForm(tool, projectId),
        }))}
      />
    </>
  );
}
