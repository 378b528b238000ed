import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DraftDocument, Finding } from "@/core/api/documents";
import { findBlock, useDismissFindingMutation } from "@/features/editor";
import { FindingCard } from "@/features/findings";
import { Column, InlineError } from "@/shared/components";

import { getShortLabel } from "../outline";

interface FindingRowProps {
  document: DraftDocument;
  finding: Finding;
  isDismissed: boolean;
  onShowBlock: (blockId: string) => void;
}

export const FindingRow = memo(function FindingRow({
  document,
  finding,
  isDismissed,
  onShowBlock,
}: FindingRowProps): ReactNode {
  const { t } = useTranslation();
  const dismissFinding = useDismissFindingMutation(document);
  return (
    <Column gap="xs" style={{ marginBottom: 10 }}>
      <FindingCard
        finding={finding}
        language={document.body.language}
        blockText={findBlock(document, finding.blockId)?.text}
        location={getShortLabel(document, finding.blockId)}
        onPress={() => onShowBlock(finding.blockId)}
        action={{
          label: isDismissed ? t("findings.restore") : t("findings.dismiss"),
          disabled: dismissFinding.isPending,
          onPress: () =>
            dismissFinding.mutate({ findingId: finding.id, isDismissed: !isDismissed }),
        }}
      />
      <InlineError error={dismissFinding.error} />
    </Column>
  );
});
