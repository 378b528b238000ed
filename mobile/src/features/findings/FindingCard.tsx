import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Finding } from "@/core/api/documents";
import type { Language } from "@/core/i18n";
import { Card, Quote, Row, Text, TextButton } from "@/shared/components";

import { buildFindingQuote } from "./marks";
import { SeverityTag } from "./SeverityTag";
import { useFindingText } from "./useFindingText";

interface FindingCardProps {
  finding: Finding;
  /** The language of the checked text. */
  language: Language;
  /** The text that `finding.span` indexes. It adds context around the excerpt. */
  blockText?: string;
  /** Defaults to the finding's claim. */
  location?: string;
  /** Adds "Go to text". */
  onPress?: () => void;
  action?: { label: string; onPress: () => void; disabled?: boolean };
}

export function FindingCard({
  finding,
  language,
  blockText,
  location,
  onPress,
  action,
}: FindingCardProps): ReactNode {
  const { t } = useTranslation();
  const { title, fix } = useFindingText(finding);
  const { claimNumber } = finding;
  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <SeverityTag severity={finding.severity} />
        <Text variant="numericSmall" color="textMuted">
          {location ?? (claimNumber === null ? "" : t("findings.claim", { number: claimNumber }))}
        </Text>
      </Row>
      <Text variant="heading">{title}</Text>
      {!!finding.excerpt && (
        <Quote language={language} {...buildFindingQuote(finding, blockText)} />
      )}
      <Text variant="caption" color="textSecondary">
        {fix}
      </Text>
      {(onPress || action) && (
        <Row gap="page" wrap>
          {onPress && <TextButton label={t("findings.goToText")} onPress={onPress} />}
          {action && <TextButton isMuted {...action} />}
        </Row>
      )}
    </Card>
  );
}
