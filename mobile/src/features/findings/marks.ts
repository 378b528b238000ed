import type { Schemas } from "@/core/api";
import type { Finding } from "@/core/api/documents";
import type { Tone } from "@/core/theme";
import type { TextMark } from "@/shared/components";

export type Severity = Schemas["FindingSeverity"];

export const SEVERITY_TONES: Record<Severity, Tone> = {
  error: "accent",
  warning: "warning",
  info: "neutral",
};

export const SEVERITIES: Severity[] = ["error", "warning", "info"];
const CONTEXT_LENGTH = 18;
// A cut must not leave part of a word or half of a surrogate pair.
const PARTIAL_FIRST_WORD = /^(?:[A-Za-z0-9]+|[\uDC00-\uDFFF])?[\s,;:.]*/;
const PARTIAL_LAST_WORD = /[\s,;:.]*(?:[A-Za-z0-9]+|[\uD800-\uDBFF])?$/;

export function sortBySeverity<Item extends { severity: Severity }>(findings: Item[]): Item[] {
  return SEVERITIES.flatMap((severity) =>
    findings.filter((finding) => finding.severity === severity),
  );
}

/** The most severe findings come first, so that their tone takes precedence where spans overlap. */
export function buildFindingMarks(findings: Pick<Finding, "severity" | "span">[]): TextMark[] {
  return sortBySeverity(findings).map(({ span, severity }) => ({
    ...span,
    tone: SEVERITY_TONES[severity],
  }));
}

/** The finding's excerpt, marked, between a few words of `blockText` if that is given. */
export function buildFindingQuote(
  { excerpt, span, severity }: Finding,
  blockText = "",
): { text: string; marks: TextMark[] } {
  let prefix = blockText.slice(Math.max(0, span.start - CONTEXT_LENGTH), span.start);
  let suffix = blockText.slice(span.end, span.end + CONTEXT_LENGTH);
  if (prefix && span.start > CONTEXT_LENGTH) prefix = `…${prefix.replace(PARTIAL_FIRST_WORD, "")}`;
  if (span.end + CONTEXT_LENGTH < blockText.length) {
    suffix = `${suffix.replace(PARTIAL_LAST_WORD, "")}…`;
  }
  const start = prefix.length;
  return {
    text: (prefix + excerpt + suffix).replaceAll("\n", " "),
    marks: [{ start, end: start + excerpt.length, tone: SEVERITY_TONES[severity] }],
  };
}
