import type { Language } from "@/core/i18n";

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const LINE_BREAK_AFTER_UNSPACED_SCRIPT = /([\u3001-\u30FF\u4E00-\u9FFF\uFF01-\uFF5E])\n/g;

/** Counts code points, the unit of the server's limits and costs. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Returns `text` on one line, for a preview. Chinese and Japanese lines join without a space. */
export function joinLines(text: string): string {
  return text.replace(LINE_BREAK_AFTER_UNSPACED_SCRIPT, "$1").replaceAll("\n", " ");
}

/** Joins the parts of a detail line, such as "4 runs · Updated today", and skips empty ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function hasWordSpaces(language: Language): boolean {
  return language === "en" || language === "ko";
}
