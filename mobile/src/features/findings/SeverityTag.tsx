import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Finding } from "@/core/api/documents";
import { Tag } from "@/shared/components";

import { type Severity, SEVERITY_TONES } from "./marks";

const SEVERITY_ICONS = { error: CircleAlert, warning: CircleQuestionMark, info: Info };

export function SeverityTag({
  severity,
  label,
}: {
  severity: Severity;
  label?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag
      label={label ?? t(`findings.severities.${severity}`)}
      tone={SEVERITY_TONES[severity]}
      icon={SEVERITY_ICONS[severity]}
    />
  );
}

export function FindingTag({ finding }: { finding: Finding }): ReactNode {
  const { t } = useTranslation();
  return (
    <SeverityTag severity={finding.severity} label={t(`findings.codes.${finding.code}.label`)} />
  );
}
