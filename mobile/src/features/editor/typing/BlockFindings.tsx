import Check from "lucide-react-native/icons/check";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { Document } from "@/core/api/documents";
import { FindingCard, SeverityTag, useSegmentFindingText } from "@/features/findings";
import { Card, Column, Tag, Text } from "@/shared/components";

import { findBlock } from "../blocks";
import type { SaveStatus } from "../sync/hooks";
import { SAVE_STATUS_ICONS } from "../sync/SaveStatusLabel";

const MAX_FINDING_COUNT = 20;

interface BlockFindingsProps {
  document: Document;
  blockId: string;
  status: SaveStatus;
  onShowRange: (range: Schemas["TextRange"]) => void;
}

function SegmentFindingNote({ finding }: { finding: Schemas["SegmentFinding"] }): ReactNode {
  const { title, fix } = useSegmentFindingText(finding);
  return (
    <Card>
      <SeverityTag severity={finding.severity} />
      <Text variant="heading">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {fix}
      </Text>
    </Card>
  );
}

function renderFindingCards({
  document,
  blockId,
  status,
  onShowRange,
}: BlockFindingsProps): ReactNode[] {
  const isInBlock = (finding: { blockId: string }): boolean => finding.blockId === blockId;
  if (document.kind === "translation") {
    return document.findings
      .filter(isInBlock)
      .map((finding) => <SegmentFindingNote key={finding.id} finding={finding} />);
  }
  const blockText = findBlock(document, blockId)?.text;
  return document.analysis.findings
    .filter(isInBlock)
    .map((finding) => (
      <FindingCard
        key={finding.id}
        finding={finding}
        language={document.body.language}
        blockText={blockText}
        location=""
        onPress={status === "saved" ? () => onShowRange(finding.span) : undefined}
      />
    ));
}

/** The findings of the last save. Unsaved text is never reported as having none. */
export const BlockFindings = memo(function BlockFindings(props: BlockFindingsProps): ReactNode {
  const { document, blockId, status } = props;
  const { t } = useTranslation();
  if (status !== "saved" && status !== "saving") {
    return <Tag icon={SAVE_STATUS_ICONS[status]} label={t("editor.checks.afterSave")} />;
  }
  const cards = renderFindingCards(props);
  if (cards.length > 0) return <Column gap="sm">{cards.slice(0, MAX_FINDING_COUNT)}</Column>;
  if (status === "saving") {
    return <Tag icon={SAVE_STATUS_ICONS.saving} label={t("editor.checks.running")} />;
  }
  const block = findBlock(document, blockId);
  if (!block?.text.trim()) return null;
  const isClaim = block.kind === "claim";
  return (
    <Tag
      tone="success"
      icon={Check}
      label={t(isClaim ? "editor.checks.noneInClaim" : "editor.checks.none")}
    />
  );
});
