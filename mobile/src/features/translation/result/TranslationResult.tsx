import type { ReactNode } from "react";

import type { TranslationDocument } from "@/core/api/documents";
import type { Run } from "@/core/api/runs";
import {
  DocumentStatusBar,
  openEditor,
  useDocumentMenuItems,
  useDocumentQuery,
} from "@/features/editor";
import { ResultScreen } from "@/features/runs";
import { QueryFallback, Skeleton } from "@/shared/components";

import { TranslationBody } from "./TranslationBody";

/** Opens the editor at the first finding or, without one, at the first claim or paragraph. */
function startEditing({ id, findings: [finding], body: { segments } }: TranslationDocument): void {
  const firstSegment = segments.find(({ kind }) => kind !== "heading") ?? segments[0];
  if (finding) openEditor(id, finding.blockId, finding.span ?? undefined);
  else if (firstSegment) openEditor(id, firstSegment.id);
}

export function TranslationResult({ run }: { run: Run }): ReactNode {
  const query = useDocumentQuery(run.documentId ?? "");
  const { hasUnsyncedEdits } = query;
  const document = query.data?.kind === "translation" ? query.data : undefined;
  const menuItems = useDocumentMenuItems(document);
  return (
    <ResultScreen
      run={run}
      menuItems={menuItems}
      document={
        document && {
          version: document.version,
          hasUnsyncedEdits,
          onEdit: () => startEditing(document),
        }
      }
    >
      {document ? (
        <>
          <TranslationBody
            run={run}
            document={document}
            hasUnsyncedEdits={hasUnsyncedEdits}
            onRefresh={query.refetch}
          />
          <DocumentStatusBar document={document} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton shape="paragraphs" />} />
      )}
    </ResultScreen>
  );
}
