"""Presents the deterministic findings that fall under a legal ground as objections."""

from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.findings import Finding, FindingCode, FindingSeverity
from wherein.patent.languages import UNSPACED_LANGUAGES, Language
from wherein.patent.text.folding import collapse_whitespace
from wherein.patent.text.sentences import CLAUSE_BOUNDARY
from wherein.patent.text.spans import Span, convert_to_text_range
from wherein.tools.levels import Level
from wherein.tools.mock_exam.schemas import CheckObjection, DraftQuote, Ground, ObjectedClaim
from wherein.tools.mock_exam.source import ExaminedDraft
from wherein.tools.mock_exam.statutes import Statutes

# Every one of these codes is reported on a claim.
GROUND_BY_CODE = {
    FindingCode.CLAIM_NUMBERING: Ground.CLAIM_FORM,
    FindingCode.MISSING_PARENT: Ground.CLAIM_FORM,
    FindingCode.FORWARD_REFERENCE: Ground.CLAIM_FORM,
    FindingCode.SELF_REFERENCE: Ground.CLAIM_FORM,
    FindingCode.UNNUMBERED_REFERENCE: Ground.CLAIM_FORM,
    FindingCode.CONJUNCTIVE_DEPENDENCY: Ground.CLAIM_FORM,
    FindingCode.NESTED_MULTIPLE_DEPENDENCY: Ground.CLAIM_FORM,
    FindingCode.DUPLICATE_CLAIM: Ground.CLAIM_FORM,
    FindingCode.MULTIPLE_SENTENCES: Ground.CLAIM_FORM,
    FindingCode.MISSING_ANTECEDENT: Ground.CLARITY,
    FindingCode.INDEFINITE_WORD: Ground.CLARITY,
    FindingCode.TERM_NOT_IN_DESCRIPTION: Ground.SUPPORT,
}
MAX_CONTEXT_WORD_COUNT = 6
MAX_CONTEXT_CHARACTER_COUNT = 16
# Bounds the work for each finding in a very long claim.
CONTEXT_WINDOW_UNITS = 200


def slice_utf16(encoded_text: bytes, start: int, end: int) -> str:
    """`errors` drops half of a surrogate pair at either end."""
    return encoded_text[2 * max(0, start) : 2 * end].decode("utf-16-le", errors="ignore")


def trim_context(before: str, after: str, language: Language) -> tuple[str, str]:
    """Keep the few words on each side that belong to the same clause."""
    before = collapse_whitespace(CLAUSE_BOUNDARY.split(before)[-1].lstrip(), language)
    after = collapse_whitespace(CLAUSE_BOUNDARY.split(after)[0].rstrip(), language)
    if language in UNSPACED_LANGUAGES:
        return before[-MAX_CONTEXT_CHARACTER_COUNT:], after[:MAX_CONTEXT_CHARACTER_COUNT]
    return (
        " ".join(before.split(" ")[-MAX_CONTEXT_WORD_COUNT - 1 :]),
        " ".join(after.split(" ")[: MAX_CONTEXT_WORD_COUNT + 1]),
    )


def quote_finding(finding: Finding, claim: ParsedClaim, language: Language) -> DraftQuote:
    """Return the clause around the finding, with the finding's excerpt highlighted."""
    encoded_text = claim.text.encode("utf-16-le")
    start, end = finding.span.start, finding.span.end
    before, after = trim_context(
        slice_utf16(encoded_text, start - CONTEXT_WINDOW_UNITS, start),
        slice_utf16(encoded_text, end, end + CONTEXT_WINDOW_UNITS),
        language,
    )
    text = before + collapse_whitespace(finding.excerpt, language) + after
    return DraftQuote(
        text=text,
        block_id=claim.id,
        claim_number=claim.number,
        highlight=convert_to_text_range(text, Span(len(before), len(text) - len(after))),
    )


def build_check_objections(draft: ExaminedDraft, statutes: Statutes) -> list[CheckObjection]:
    claims_by_id = {claim.id: claim for claim in draft.claims}
    return [
        CheckObjection(
            # A formal defect is cured by amendment without losing scope, so none is high.
            severity=Level.MEDIUM if finding.severity is FindingSeverity.ERROR else Level.LOW,
            ground=ground,
            statute=statutes[ground],
            claims=[ObjectedClaim(number=claim.number, block_id=claim.id)],
            quote=quote_finding(finding, claim, draft.language),
            finding=finding,
        )
        for finding in draft.findings
        if (ground := GROUND_BY_CODE.get(finding.code))
        and (claim := claims_by_id.get(finding.block_id))
    ]
