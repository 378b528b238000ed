import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { TRANSIENT_QUERY_OPTIONS } from "@/core/api";
import { getAttachment } from "@/core/api/attachments";
import { checkDraft, type DraftCheck } from "@/core/api/draftChecks";
import type { Office } from "@/shared/offices";
import { useDebouncedValue } from "@/shared/useDebouncedValue";

import type { DraftSource } from "./useMockExamForm";

const TYPING_DEBOUNCE_MS = 400;

export interface DraftCheckState {
  query: UseQueryResult<DraftCheck>;
  /** True while `query.data` is missing or describes an earlier source or office. */
  isPending: boolean;
}

export function isEmptySource({ draftText, draftRunId, attachmentIds }: DraftSource): boolean {
  return draftText === null && draftRunId === null && attachmentIds.length === 0;
}

export function countClaims(check: DraftCheck): number {
  return check.claims.filter((claim) => !claim.isDeleted).length;
}

async function checkSource(source: DraftSource, office: Office | null): Promise<DraftCheck> {
  const { draftText, draftRunId, attachmentIds } = source;
  if (attachmentIds.length === 0) return checkDraft({ text: draftText, draftRunId, office });
  // Joined as the run joins them, so that both find the same claims.
  const pages = await Promise.all(attachmentIds.map(getAttachment));
  return checkDraft({ text: pages.map((page) => page.extractedText).join("\n\n"), office });
}

/** Runs the free checks when the source changes, and again on return from the editor. */
export function useDraftCheck(
  source: DraftSource,
  office: Office | null,
  isUnsynced: boolean,
): DraftCheckState {
  const isFocused = useIsFocused();
  const draftText = useDebouncedValue(source.draftText, TYPING_DEBOUNCE_MS);
  const isTyping = source.draftText !== null && source.draftText !== draftText;
  const debouncedSource = isTyping ? { ...source, draftText } : source;
  const query = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ["draft-checks", debouncedSource, office],
    queryFn: () => checkSource(debouncedSource, office),
    enabled: isFocused && !isUnsynced && !isEmptySource(debouncedSource),
    placeholderData: keepPreviousData,
    // A draft or an attachment can change under the same key.
    staleTime: 0,
    gcTime: 0,
  });
  return { query, isPending: isTyping || query.isPending || query.isPlaceholderData };
}
