import type { DraftDocument } from "@/core/api/documents";
import { i18n, type Language } from "@/core/i18n";
import { joinDetails } from "@/shared/text";

// For the other languages, the server's `wordCount` is a number of characters.
const WORD_COUNTED_LANGUAGES: Language[] = ["en", "ko"];

/** "12 claims, 2 independent · 5,240 words" */
export function formatDraftCounts({
  body,
  analysis: { claims, wordCount },
}: DraftDocument): string {
  const independentCount = claims.filter((claim) => claim.parentNumbers.length === 0).length;
  return joinDetails(
    i18n.t("drafting.claimCounts", { count: claims.length, independentCount }),
    WORD_COUNTED_LANGUAGES.includes(body.language)
      ? i18n.t("drafting.wordCount", { count: wordCount })
      : i18n.t("common.characters", { count: wordCount }),
  );
}
