import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Loader from "lucide-react-native/icons/loader";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { RunSummary } from "@/core/api/runs";
import { i18n, LANGUAGE_NAMES } from "@/core/i18n";
import { routes } from "@/core/navigation";
import { ListRow, Tag } from "@/shared/components";
import { formatDay } from "@/shared/format";
import { joinDetails } from "@/shared/text";

import { TOOL_ICONS } from "./tools";

const STATUS_TAGS = {
  queued: { tone: "neutral", icon: Clock },
  running: { tone: "warning", icon: Loader },
  done: { tone: "success", icon: Check },
  failed: { tone: "accent", icon: X },
} as const;

export function formatRunDetails(run: RunSummary): string {
  return joinDetails(
    formatDay(run.createdAt),
    run.outputLanguage !== i18n.language && LANGUAGE_NAMES[run.outputLanguage],
    run.claimCount !== null && i18n.t("common.claims", { count: run.claimCount }),
    run.editedAt && i18n.t("runs.edited"),
    run.status === "failed" && i18n.t("runs.refundedCount", { count: run.cost }),
  );
}

export function RunRow({ run }: { run: RunSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={TOOL_ICONS[run.tool]}
      title={t(`runs.tools.${run.tool}.name`)}
      subtitle={formatRunDetails(run)}
      trailing={<Tag label={t(`runs.status.${run.status}`)} {...STATUS_TAGS[run.status]} />}
      onPress={() => router.push(routes.run(run.id))}
    />
  );
}
