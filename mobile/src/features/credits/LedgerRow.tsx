import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import { ListRow, Text } from "@/shared/components";
import { formatDate, formatSignedNumber } from "@/shared/format";

type LedgerEntry = Schemas["LedgerEntryResponse"];

const DATE_COLUMN_STYLE = { width: 64 };

function useEntryText({ reason, tool, lotSource, tier, projectTitle }: LedgerEntry): {
  title: string;
  subtitle?: string;
} {
  const { t } = useTranslation();
  const sourceName = t(`credits.sources.${lotSource ?? "adjustment"}`);
  if (reason === "expire") return { title: t("credits.expired"), subtitle: sourceName };
  if (!tool) return { title: sourceName, subtitle: tier ? t(`plans.tiers.${tier}`) : undefined };
  if (reason === "refund") {
    return { title: t("credits.refund"), subtitle: t(`runs.tools.${tool}.failed`) };
  }
  return { title: t(`runs.tools.${tool}.name`), subtitle: projectTitle ?? t("credits.deletedRun") };
}

export function LedgerRow({ entry }: { entry: LedgerEntry }): ReactNode {
  return (
    <ListRow
      {...useEntryText(entry)}
      leading={
        <Text
          variant="numericSmall"
          color="textMuted"
          maxFontSizeMultiplier={1.4}
          style={DATE_COLUMN_STYLE}
        >
          {formatDate(entry.createdAt)}
        </Text>
      }
      trailing={
        <Text variant="numeric" color={entry.delta > 0 ? "success" : "text"}>
          {formatSignedNumber(entry.delta)}
        </Text>
      }
    />
  );
}
