import type { UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo, useSyncExternalStore } from "react";

import type { Schemas } from "@/core/api";
import type { Document } from "@/core/api/documents";

import { useServerDocumentQuery } from "./documentCache";
import { useEditQueue } from "./hooks";
import type { PendingEdit } from "./pendingEdit";

interface DocumentQuery extends Pick<
  UseQueryResult<Document>,
  "data" | "error" | "isFetching" | "refetch"
> {
  hasUnsyncedEdits: boolean;
}

const skipSubscription = (): (() => void) => () => {};

/** Subscribes only while its screen is focused, so a keystroke re-renders only the editor. */
export function useDocumentEdits(documentId: string): PendingEdit[] {
  const { store } = useEditQueue();
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  const edits = useSyncExternalStore(subscribe, () => store.getState().edits);
  return useMemo(
    () => [...edits.values()].filter((edit) => edit.documentId === documentId),
    [edits, documentId],
  );
}

/** Replaces the text of each edited block, and drops the spans that index its old text. */
function overlayEdits(document: Document, edits: PendingEdit[]): Document {
  if (edits.length === 0) return document;
  const texts = new Map(edits.map(({ blockId, text }) => [blockId, text]));
  const isCurrent = ({ blockId }: { blockId: string }): boolean => !texts.has(blockId);
  function overlayBlock<Block extends Schemas["Block"]>(block: Block): Block {
    return texts.has(block.id) ? { ...block, text: texts.get(block.id) } : block;
  }

  if (document.kind === "translation") {
    const body = { ...document.body, segments: document.body.segments.map(overlayBlock) };
    return { ...document, body, findings: document.findings.filter(isCurrent) };
  }
  const { body, analysis } = document;
  return {
    ...document,
    body: {
      ...body,
      title: overlayBlock(body.title),
      abstract: overlayBlock(body.abstract),
      claims: body.claims.map(overlayBlock),
      sections: body.sections.map((section) => ({
        ...section,
        paragraphs: section.paragraphs.map(overlayBlock),
      })),
    },
    analysis: {
      ...analysis,
      findings: analysis.findings.filter(isCurrent),
      paragraphs: analysis.paragraphs.map((paragraph) =>
        texts.has(paragraph.id) ? { ...paragraph, numeralRanges: [] } : paragraph,
      ),
    },
    dismissedFindings: document.dismissedFindings.filter(isCurrent),
  };
}

/** The server's document, with this device's unsynced text laid over it. */
export function useDocumentQuery(documentId: string): DocumentQuery {
  const { data: serverDocument, error, isFetching, refetch } = useServerDocumentQuery(documentId);
  const edits = useDocumentEdits(documentId);
  const data = useMemo(
    () => serverDocument && overlayEdits(serverDocument, edits),
    [serverDocument, edits],
  );
  return { data, error, isFetching, refetch, hasUnsyncedEdits: edits.length > 0 };
}
