import type { TextMark } from "@/shared/components";

interface ClaimLine {
  /** The index of the line's first character in the claim's text. */
  start: number;
  text: string;
  marks: TextMark[];
}

/** Splits a claim into its preamble and elements, with `marks` clipped and relative to each. */
export function splitClaimLines(claimText: string, marks: TextMark[]): ClaimLine[] {
  return [...claimText.matchAll(/\S.*/g)].map(({ 0: text, index: start }) => ({
    start,
    text,
    marks: marks
      .map((mark) => ({
        ...mark,
        start: Math.max(mark.start - start, 0),
        end: Math.min(mark.end - start, text.length),
      }))
      .filter((mark) => mark.start < mark.end),
  }));
}
