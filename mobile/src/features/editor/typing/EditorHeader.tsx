import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack } from "@/core/navigation";
import { Button, DisclaimerBanner, NavigationBar } from "@/shared/components";

import type { SaveStatus } from "../sync/hooks";
import { SaveStatusLabel } from "../sync/SaveStatusLabel";

interface EditorHeaderProps {
  title: string;
  status: SaveStatus;
  tool: "drafting" | "translation";
}

export const EditorHeader = memo(function EditorHeader({
  title,
  status,
  tool,
}: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NavigationBar
        title={title}
        leading={<SaveStatusLabel status={status} />}
        trailing={<Button variant="plain" label={t("common.done")} onPress={navigateBack} />}
      />
      <DisclaimerBanner tool={tool} />
    </>
  );
});
