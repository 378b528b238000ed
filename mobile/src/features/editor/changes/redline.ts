import { diffArrays } from "diff";

import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";
import { hasWordSpaces } from "@/shared/text";

// Bounds the quadratic search. Texts that differ by more are shown as replaced whole.
const MAX_EDIT_LENGTH = 600;
// The `diff` package's own word tokenizer splits Hangul into syllables.
const WORD_DELIMITER = /(\s+|[;:()]|[.,](?!\d))/;

export interface RedlinePart {
  kind: "unchanged" | "removed" | "added";
  text: string;
}

function splitTokens(text: string, language: Language): string[] {
  return hasWordSpaces(language) ? text.split(WORD_DELIMITER).filter(Boolean) : [...text];
}

/** Compares by word, or by character in Chinese and Japanese. */
export function buildRedline(oldText: string, newText: string, language: Language): RedlinePart[] {
  const oldTokens = splitTokens(oldText, language);
  const newTokens = splitTokens(newText, language);
  const changes = diffArrays(oldTokens, newTokens, { maxEditLength: MAX_EDIT_LENGTH }) ?? [
    { value: oldTokens, added: false, removed: true },
    { value: newTokens, added: true, removed: false },
  ];
  // Each hunk is a removal, its replacement, and the unchanged text after them.
  let hunk = { removed: "", added: "", unchanged: "" };
  const hunks = [hunk];
  for (const [index, { value, added, removed }] of changes.entries()) {
    const text = value.join("");
    // A space between two changed words joins them, so a phrase reads as one replacement.
    const joinsChanges = text === " " && index > 0 && index < changes.length - 1;
    if (removed || added || joinsChanges) {
      if (!added) hunk.removed += text;
      if (!removed) hunk.added += text;
    } else {
      hunk.unchanged = text;
      hunk = { removed: "", added: "", unchanged: "" };
      hunks.push(hunk);
    }
  }
  return hunks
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
