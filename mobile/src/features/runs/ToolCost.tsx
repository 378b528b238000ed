import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Tool } from "@/core/api/runs";
import { useClientConfig } from "@/core/config/clientConfig";
import { Text } from "@/shared/components";

export function ToolCost({ tool }: { tool: Tool }): ReactNode {
  const { t } = useTranslation();
  const cost = useClientConfig().toolCosts[tool];
  return (
    <Text
      variant="numericSmall"
      color="textMuted"
      aria-label={t("common.credits", { count: cost })}
    >
      {tool === "translation" ? `${cost}+` : cost}
    </Text>
  );
}
