import type { TrizEntry } from "@/core/api/trizParameters";

// NFKC converts the full-width digits and spaces that CJK keyboards type.
function normalizeText(text: string): string {
  return text.normalize("NFKC").toLowerCase();
}

/** Returns the parameters that match every word: by number or name first, then by explanation. */
export function searchParameters(parameters: TrizEntry[], search: string): TrizEntry[] {
  const words = normalizeText(search).split(/\s+/);
  const containsWords = (text: string): boolean =>
    words.every((word) => normalizeText(text).includes(word));
  const nameMatches = parameters.filter(({ number, name }) => containsWords(`${number} ${name}`));
  const textMatches = parameters.filter(({ name, explanation }) =>
    containsWords(`${name} ${explanation}`),
  );
  return [...new Set([...nameMatches, ...textMatches])];
}
