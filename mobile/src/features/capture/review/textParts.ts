/** A native text input lags on every keystroke when it holds a whole patent. */
const MAX_PART_LENGTH = 6_000;

const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

function findPartEnd(text: string, start: number): number {
  const limit = start + MAX_PART_LENGTH;
  if (limit >= text.length) return text.length;
  const candidate = text.slice(start, limit);
  for (const separator of ["\n", "。", " "]) {
    const index = candidate.lastIndexOf(separator);
    if (index > MAX_PART_LENGTH / 2) return start + index + 1;
  }
  return LOW_SURROGATE.test(text.charAt(limit)) ? limit - 1 : limit;
}

/** Returns at least one part. Joined, the parts equal `text`. */
export function splitIntoParts(text: string): string[] {
  const parts = [];
  let start = 0;
  do {
    const end = findPartEnd(text, start);
    parts.push(text.slice(start, end));
    start = end;
  } while (start < text.length);
  return parts;
}
