import { diffChars, diffWordsWithSpace } from "diff";

import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";

// Bounds the quadratic search. Texts that differ by more are shown as replaced whole.
const MAX_EDIT_LENGTH = 600;

export interface RedlinePart {
  kind: "unchanged" | "removed" | "added";
  text: string;
}

export function hasWordSpaces(language: Language): boolean {
  return language === "en" || language === "ko";
}

/** Compares by word, or by character in Chinese and Japanese. */
export function buildRedline(oldText: string, newText: string, language: Language): RedlinePart[] {
  const diffTexts = hasWordSpaces(language) ? diffWordsWithSpace : diffChars;
  const changes = diffTexts(oldText, newText, { maxEditLength: MAX_EDIT_LENGTH }) ?? [
    { value: oldText, added: false, removed: true },
    { value: newText, added: true, removed: false },
  ];
  // Each run is a removal, its replacement, and the unchanged text after them.
  let run = { removed: "", added: "", unchanged: "" };
  const runs = [run];
  for (const [index, { value, added, removed }] of changes.entries()) {
    // A space between two changed words joins them, so a phrase reads as one replacement.
    const joinsChanges = value === " " && index > 0 && index < changes.length - 1;
    if (removed || added || joinsChanges) {
      if (!added) run.removed += value;
      if (!removed) run.added += value;
    } else {
      run.unchanged = value;
      run = { removed: "", added: "", unchanged: "" };
      runs.push(run);
    }
  }
  return runs
    .flatMap((texts) =>
      (["removed", "added", "unchanged"] as const).map((kind) => ({ kind, text: texts[kind] })),
    )
    .filter(({ text }) => text !== "");
}

/** The ranges of `newText` that `oldText` lacks. */
export function listDifferenceRanges(
  oldText: string,
  newText: string,
  language: Language,
): Schemas["TextRange"][] {
  const ranges = [];
  let start = 0;
  for (const { kind, text } of buildRedline(oldText, newText, language)) {
    if (kind === "added") ranges.push({ start, end: start + text.length });
    if (kind !== "removed") start += text.length;
  }
  return ranges;
}
