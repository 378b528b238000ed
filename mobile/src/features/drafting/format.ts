import type { DraftDocument } from "@/core/api/documents";
import { i18n } from "@/core/i18n";
import { hasWordSpaces, joinDetails } from "@/shared/text";

/** "12 claims, 2 independent · 5,240 words" */
export function formatDraftCounts({
  body,
  analysis: { claims, wordCount },
}: DraftDocument): string {
  const independentCount = claims.filter((claim) => claim.parentNumbers.length === 0).length;
  return joinDetails(
    i18n.t("drafting.claimCounts", { count: claims.length, independentCount }),
    // Without word spaces, the server's `wordCount` is a number of characters.
    hasWordSpaces(body.language)
      ? i18n.t("drafting.wordCount", { count: wordCount })
      : i18n.t("common.characters", { count: wordCount }),
  );
}
