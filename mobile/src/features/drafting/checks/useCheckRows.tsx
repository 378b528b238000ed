import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { DraftDocument, Finding } from "@/core/api/documents";
import { SkippedChecks, sortBySeverity } from "@/features/findings";
import { TextButton } from "@/shared/components";

import { ChecksSummary } from "./ChecksSummary";
import { FindingRow } from "./FindingRow";

/** The open findings, the dismissed ones, and the checks that could not run. */
export function useCheckRows(
  document: DraftDocument,
  hasUnsyncedEdits: boolean,
  onShowBlock: (blockId: string) => void,
): ReactElement[] {
  const { t } = useTranslation();
  const [areDismissedVisible, setAreDismissedVisible] = useState(false);
  const { analysis, dismissedFindings } = document;

  const renderFindings = (findings: Finding[], isDismissed: boolean): ReactElement[] =>
    sortBySeverity(findings).map((finding) => (
      <FindingRow
        key={`finding:${finding.id}`}
        document={document}
        finding={finding}
        isDismissed={isDismissed}
        onShowBlock={onShowBlock}
      />
    ));
  const dismissedToggle = (
    <TextButton
      key="dismissed"
      label={t("drafting.checks.dismissed", { count: dismissedFindings.length })}
      trailingIcon={areDismissedVisible ? ChevronUp : ChevronDown}
      aria-expanded={areDismissedVisible}
      onPress={() => setAreDismissedVisible(!areDismissedVisible)}
      style={{ marginVertical: 0 }}
    />
  );
  return [
    <ChecksSummary
      key="summary"
      findings={analysis.findings}
      hasUnsyncedEdits={hasUnsyncedEdits}
    />,
    ...renderFindings(analysis.findings, false),
    ...(dismissedFindings.length > 0 ? [dismissedToggle] : []),
    ...(areDismissedVisible ? renderFindings(dismissedFindings, true) : []),
    <SkippedChecks key="skipped" checks={analysis.skippedChecks} />,
  ];
}
