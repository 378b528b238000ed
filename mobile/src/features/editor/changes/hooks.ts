import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys, type Schemas, TRANSIENT_QUERY_OPTIONS } from "@/core/api";
import { compareRevision, type Document, listRevisions } from "@/core/api/documents";

export function useRevisionsQuery({
  id,
  version,
}: Document): UseQueryResult<Schemas["RevisionList"]> {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [...queryKeys.document(id), "revisions", version],
    queryFn: () => listRevisions(id),
    placeholderData: keepPreviousData,
  });
}

export function useComparisonQuery(
  { id, version }: Document,
  revisionNumber: number,
): UseQueryResult<Schemas["RevisionComparison"]> {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [...queryKeys.document(id), "changes", version, revisionNumber],
    queryFn: () => compareRevision(id, revisionNumber),
  });
}
