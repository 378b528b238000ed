import ArrowRight from "lucide-react-native/icons/arrow-right";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { TranslationDocument } from "@/core/api/documents";
import { LANGUAGE_NAMES } from "@/core/i18n";
import { SeverityTag } from "@/features/findings";
import { Icon, Row, Tag, Text } from "@/shared/components";

export interface TranslationSummaryProps {
  document: TranslationDocument;
  hasUnsyncedEdits: boolean;
}

export function TranslationSummary(props: TranslationSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { sourceLanguage, language } = props.document.body;
  const [source, target] = [LANGUAGE_NAMES[sourceLanguage], LANGUAGE_NAMES[language]];
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Row
        gap="sm"
        accessible
        role="heading"
        aria-label={t("translation.direction", { source, target })}
      >
        <Text variant="heading" language={sourceLanguage} maxFontSizeMultiplier={1.5}>
          {source}
        </Text>
        <Icon icon={ArrowRight} size={16} />
        <Text variant="heading" language={language} maxFontSizeMultiplier={1.5}>
          {target}
        </Text>
      </Row>
      <VerificationTag {...props} />
    </Row>
  );
}

/** Says that the numbers match only when the server has checked the text that is on screen. */
function VerificationTag({ document, hasUnsyncedEdits }: TranslationSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { findings, dismissedFindings } = document;
  if (findings.length > 0) {
    const hasError = findings.some(({ severity }) => severity === "error");
    const label = t("translation.status.findings", { total: findings.length });
    return <SeverityTag severity={hasError ? "error" : "warning"} label={label} />;
  }
  if (hasUnsyncedEdits) return <Tag icon={Clock} label={t("translation.status.unchecked")} />;
  if (dismissedFindings.length > 0) {
    const label = t("translation.status.dismissed", { total: dismissedFindings.length });
    return <Tag icon={EyeOff} label={label} />;
  }
  return <Tag icon={Check} tone="success" label={t("translation.status.verified")} />;
}
