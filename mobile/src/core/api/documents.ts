import type { Schemas } from ".";
import { callApi } from "./client";

export type DraftDocument = Schemas["DraftDocument"];
export type TranslationDocument = Schemas["TranslationDocument"];
export type Document = DraftDocument | TranslationDocument;
export type DocumentUpdate = Schemas["DocumentUpdate"];
export type Operation = DocumentUpdate["operations"][number];
export type Finding = Schemas["Finding"];

// Longer than the server's own limit, so that its answer says whether the rewrite was counted.
const REWRITE_TIMEOUT_MS = 200_000;

function buildParams(documentId: string): { path: { document_id: string } } {
  return { path: { document_id: documentId } };
}

export function getDocument(documentId: string): Promise<Document> {
  return callApi((api) => api.GET("/documents/{document_id}", { params: buildParams(documentId) }));
}

export function updateDocument(documentId: string, body: DocumentUpdate): Promise<Document> {
  const params = buildParams(documentId);
  return callApi((api) => api.PATCH("/documents/{document_id}", { params, body }));
}

export function previewTermReplacement(
  documentId: string,
  body: Schemas["TermReplacement"],
): Promise<Schemas["TermMatchList"]> {
  const params = buildParams(documentId);
  return callApi((api) => api.POST("/documents/{document_id}/term-matches", { params, body }));
}

export function previewConflict(
  documentId: string,
  body: Schemas["ConflictQuery"],
): Promise<Schemas["ConflictPreview"]> {
  const params = buildParams(documentId);
  return callApi((api) => api.POST("/documents/{document_id}/conflict-preview", { params, body }));
}

export function listRevisions(documentId: string): Promise<Schemas["RevisionList"]> {
  const params = buildParams(documentId);
  return callApi((api) => api.GET("/documents/{document_id}/revisions", { params }));
}

export function compareRevision(
  documentId: string,
  number: number,
): Promise<Schemas["RevisionComparison"]> {
  const params = { path: { document_id: documentId, number } };
  return callApi((api) =>
    api.GET("/documents/{document_id}/revisions/{number}/changes", { params }),
  );
}

export function createRewrite(
  documentId: string,
  body: Schemas["RewriteRequest"],
): Promise<Schemas["RewriteResponse"]> {
  const params = buildParams(documentId);
  return callApi((api) => api.POST("/documents/{document_id}/rewrites", { params, body }), {
    timeoutMs: REWRITE_TIMEOUT_MS,
  });
}
