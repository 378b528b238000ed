import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect } from "react";

import type { Schemas } from "@/core/api";
import type { Document } from "@/core/api/documents";
import {
  NavigationBar,
  NotFoundState,
  QueryFallback,
  Screen,
  ScrollBody,
  Skeleton,
} from "@/shared/components";

import { useServerDocumentQuery } from "../sync/documentCache";
import { useEditQueue, usePendingEdit } from "../sync/hooks";
import { BlockEditor } from "./BlockEditor";
import { useEditorSession } from "./useEditorSession";

type EditorParams = { documentId: string; blockId: string; start?: string; end?: string };

export function EditorScreen(): ReactNode {
  const params = useLocalSearchParams<EditorParams>();
  const query = useServerDocumentQuery(params.documentId);
  const queue = useEditQueue();
  // Leaving sends the last keystrokes without the autosave delay.
  useEffect(() => () => void queue.syncEdits(), [queue]);

  if (query.data) {
    return <DocumentEditor key={params.blockId} document={query.data} params={params} />;
  }
  return (
    <Screen header={<NavigationBar isModal />}>
      <QueryFallback query={query} skeleton={<Skeleton shape="paragraphs" count={2} />} />
    </Screen>
  );
}

function parseSelection({ start, end }: EditorParams, textLength: number): Schemas["TextRange"] {
  const parseIndex = (value?: string): number =>
    Number(value) >= 0 ? Math.min(Number(value), textLength) : textLength;
  return { start: parseIndex(start), end: parseIndex(end) };
}

function DocumentEditor({
  document,
  params,
}: {
  document: Document;
  params: EditorParams;
}): ReactNode {
  const pendingEdit = usePendingEdit(document.id, params.blockId);
  const { id, initialEdit, saveText, reloadText } = useEditorSession(
    document,
    params.blockId,
    pendingEdit,
  );
  if (!initialEdit) {
    return (
      <Screen header={<NavigationBar isModal />}>
        <ScrollBody>
          <NotFoundState />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <BlockEditor
      key={id}
      document={document}
      initialEdit={initialEdit}
      initialSelection={parseSelection(params, initialEdit.text.length)}
      pendingEdit={pendingEdit}
      onChange={saveText}
      onReload={reloadText}
    />
  );
}
