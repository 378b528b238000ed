import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { queryClient, queryKeys } from "@/core/api";
import { type Document, getDocument } from "@/core/api/documents";

/** The document as the server has it. A screen under the editor is not re-rendered by saves. */
export function useServerDocumentQuery(documentId: string): UseQueryResult<Document> {
  return useQuery({
    queryKey: queryKeys.document(documentId),
    queryFn: () => getDocument(documentId),
    subscribed: useIsFocused(),
  });
}

/** Caches the response to an update. An older response cannot replace it. */
export async function cacheDocument(document: Document): Promise<void> {
  const queryKey = queryKeys.document(document.id);
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<Document>(queryKey, (cached) =>
    cached && cached.version > document.version ? cached : document,
  );
}

export function refetchDocument(documentId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.document(documentId) });
}
