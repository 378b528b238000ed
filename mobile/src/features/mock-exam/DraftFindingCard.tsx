import type { ReactNode } from "react";

import type { Finding } from "@/core/api/documents";
import type { Language } from "@/core/i18n";
import { openEditor } from "@/features/editor";
import { FindingCard } from "@/features/findings";

interface DraftFindingCardProps {
  finding: Finding;
  language: Language;
  /** Set for a drafting run, whose findings open the editor. */
  documentId?: string | null;
}

export function DraftFindingCard({ documentId, ...props }: DraftFindingCardProps): ReactNode {
  if (!documentId) return <FindingCard {...props} />;
  return <FindingCard {...props} onPress={() => openEditor(documentId, props.finding.blockId)} />;
}
