/** Chooses, ranks and inserts the terms that the editor offers above the keyboard. */
import type { Schemas } from "@/core/api";
import type { Document, DraftDocument } from "@/core/api/documents";
import type { Language } from "@/core/i18n";
import { hasWordSpaces } from "@/shared/text";

const LATIN_OR_HANGUL = /[A-Za-z가-힣]/;
const FULL_WIDTH_OFFSET = 0xfee0;

function formatLabeledTerm({ name, numeral }: Schemas["Term"], language: Language): string {
  if (!numeral) return name;
  if (language === "en") return `${name} ${numeral}`;
  if (language === "ko") return `${name}(${numeral})`;
  if (language !== "ja") return name + numeral;
  return (
    name +
    numeral.replace(/\w/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
    )
  );
}

/** The terms that the claim itself introduces, then those that claims refer to most often. */
function sortClaimTerms(
  { analysis, body }: DraftDocument,
  claim: Schemas["ClaimAnalysis"],
): string[] {
  const inheritedTerms = analysis.claims
    .filter(({ number }) => claim.parentNumbers.includes(number))
    .flatMap(({ introducedTerms }) => introducedTerms);
  const claimsText = body.claims.map(({ text }) => text).join("\n");
  return claim.introducedTerms
    .map((term) => ({
      term,
      isInherited: inheritedTerms.includes(term),
      count: claimsText.split(term).length,
    }))
    .sort(
      (first, second) =>
        Number(first.isInherited) - Number(second.isInherited) || second.count - first.count,
    )
    .map(({ term }) => term);
}

/** A claim's back-references, a paragraph's parts with their numerals, or a segment's glossary. */
export function listBlockTerms(document: Document, blockId: string): string[] {
  if (document.kind === "translation") {
    const { segments, glossary } = document.body;
    const sourceText = segments.find(({ id }) => id === blockId)?.sourceText.toLowerCase();
    return glossary
      .filter(({ sourceTerm }) => sourceText?.includes(sourceTerm.toLowerCase()))
      .map(({ targetTerm }) => targetTerm);
  }
  const { analysis, body } = document;
  const claim = analysis.claims.find(({ id }) => id === blockId);
  if (claim) return sortClaimTerms(document, claim);
  const isParagraph = analysis.paragraphs.some(({ id }) => id === blockId);
  return body.terms.map((term) =>
    isParagraph ? formatLabeledTerm(term, body.language) : term.name,
  );
}

/** How much of the start of `term` the user has typed at the end of `precedingText`. */
function countTypedCharacters(precedingText: string, term: string): number {
  for (let length = Math.min(term.length, precedingText.length); length > 0; length--) {
    const start = precedingText.length - length;
    const startsWord = !LATIN_OR_HANGUL.test(precedingText.charAt(start - 1));
    if (
      startsWord &&
      precedingText.slice(start).toLowerCase() === term.slice(0, length).toLowerCase()
    ) {
      return length;
    }
  }
  return 0;
}

/** Puts first the terms that complete what is being typed. */
export function rankTerms(terms: string[], precedingText: string): string[] {
  return [...new Set(terms)]
    .map((term) => ({ term, typedCount: countTypedCharacters(precedingText, term.slice(0, -1)) }))
    .sort((first, second) => second.typedCount - first.typedCount)
    .map(({ term }) => term);
}

/** Replaces the selection with `term`, or completes it if its start is already typed. */
export function insertTerm(
  text: string,
  { start, end }: Schemas["TextRange"],
  term: string,
  language: Language,
): { text: string; caret: number } {
  let prefix = text.slice(0, start);
  let suffix = text.slice(end);
  const typedCount = countTypedCharacters(prefix, term);
  if (hasWordSpaces(language)) {
    if (typedCount === 0 && /[^\s(]$/.test(prefix)) prefix += " ";
    if (language === "en" && /^\w/.test(suffix)) suffix = ` ${suffix}`;
  }
  prefix += term.slice(typedCount);
  return { text: prefix + suffix, caret: prefix.length };
}
