import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { TranslationDocument } from "@/core/api/documents";
import { useIsOnline } from "@/core/network";
import { spacing } from "@/core/theme";
import { openEditor, useDismissFindingMutation } from "@/features/editor";
import { SeverityTag, useSegmentFindingText } from "@/features/findings";
import { Card, InlineError, Row, Text, TextButton } from "@/shared/components";

import type { SegmentFinding } from "./segmentItems";

interface SegmentFindingCardProps {
  document: TranslationDocument;
  finding: SegmentFinding;
  isDismissed: boolean;
}

export function SegmentFindingCard({
  document,
  finding,
  isDismissed,
}: SegmentFindingCardProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { title, fix } = useSegmentFindingText(finding);
  const dismissal = useDismissFindingMutation(document);
  const toggleButton = (
    <TextButton
      isMuted
      label={isDismissed ? t("findings.restore") : t("findings.dismiss")}
      disabled={!isOnline || dismissal.isPending}
      onPress={() => dismissal.mutate({ findingId: finding.id, isDismissed: !isDismissed })}
    />
  );
  return (
    <Card variant={isDismissed ? "muted" : "outlined"} style={{ marginBottom: spacing.md }}>
      {isDismissed ? (
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="caption" color="textSecondary">
            {title}
          </Text>
          {toggleButton}
        </Row>
      ) : (
        <>
          <Row gap="sm" wrap>
            <SeverityTag severity={finding.severity} />
            <Text isBold>{title}</Text>
          </Row>
          <Text variant="caption" color="textSecondary">
            {fix}
          </Text>
          <Row gap="page" wrap>
            <TextButton
              label={t("translation.editPassage")}
              onPress={() => openEditor(document.id, finding.blockId, finding.span ?? undefined)}
            />
            {toggleButton}
          </Row>
        </>
      )}
      <InlineError error={dismissal.error} />
    </Card>
  );
}
