import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Finding } from "@/core/api/documents";
import { spacing } from "@/core/theme";
import { SEVERITIES } from "@/features/findings";
import { Column, EmptyState, Notice, SectionTitle } from "@/shared/components";

import { CheckedSheetFigure } from "./CheckedSheetFigure";

interface ChecksSummaryProps {
  findings: Finding[];
  hasUnsyncedEdits: boolean;
}

/** The server runs the checks, so a draft with unsynced edits is never reported as clear. */
export function ChecksSummary({ findings, hasUnsyncedEdits }: ChecksSummaryProps): ReactNode {
  const { t } = useTranslation();
  if (findings.length === 0 && !hasUnsyncedEdits) {
    return (
      <EmptyState
        figure={<CheckedSheetFigure />}
        title={t("drafting.checks.clearTitle")}
        message={t("drafting.checks.clearMessage")}
      />
    );
  }
  const counts = SEVERITIES.flatMap((severity) => {
    const count = findings.filter((finding) => finding.severity === severity).length;
    return count > 0 ? t(`drafting.checks.counts.${severity}`, { count }) : [];
  });
  return (
    <>
      {hasUnsyncedEdits && (
        <Column style={{ marginTop: spacing.page }}>
          <Notice
            icon={CloudOff}
            title={t("drafting.checks.unsyncedTitle")}
            message={t("drafting.checks.unsyncedMessage")}
          />
        </Column>
      )}
      {counts.length > 0 && (
        <SectionTitle
          title={counts.join(t("common.listSeparator"))}
          detail={t("drafting.checks.free")}
        />
      )}
    </>
  );
}
