import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { queryKeys, type Schemas, TRANSIENT_QUERY_OPTIONS } from "@/core/api";
import { type DraftDocument, previewTermReplacement } from "@/core/api/documents";
import { toggleItem } from "@/shared/arrays";
import { useDebouncedValue } from "@/shared/useDebouncedValue";

const PREVIEW_DELAY_MS = 250;

export type TermMatch = Schemas["TermMatch"];

interface TermReplacement {
  query: UseQueryResult<Schemas["TermMatchList"]>;
  isSelected: (match: TermMatch) => boolean;
  toggleMatch: (match: TermMatch) => void;
  selectedIds: string[];
  /** False while the preview still shows what was typed before. */
  isCurrent: boolean;
}

/** Previews the replacement of `term`, and tracks which matches the user keeps selected. */
export function useTermReplacement(
  { id, version }: DraftDocument,
  term: string,
  replacement: string,
  enabled: boolean,
): TermReplacement {
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const previewedTerm = useDebouncedValue(term, PREVIEW_DELAY_MS);
  const previewedReplacement = useDebouncedValue(replacement, PREVIEW_DELAY_MS);
  const request = { term: previewedTerm, replacement: previewedReplacement || previewedTerm };
  const query = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [...queryKeys.document(id), "term-matches", version, request],
    queryFn: () => previewTermReplacement(id, request),
    placeholderData: keepPreviousData,
    enabled: enabled && previewedTerm !== "",
  });

  const isSelected = (match: TermMatch): boolean =>
    match.isInsideOtherTerm === toggledIds.includes(match.id);
  return {
    query,
    isSelected,
    toggleMatch: (match) => setToggledIds((ids) => toggleItem(ids, match.id)),
    selectedIds: query.data?.items.filter(isSelected).map((match) => match.id) ?? [],
    isCurrent:
      !query.isPlaceholderData && previewedTerm === term && previewedReplacement === replacement,
  };
}
