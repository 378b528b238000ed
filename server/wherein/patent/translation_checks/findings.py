from enum import StrEnum

from wherein.core.schema import Schema
from wherein.patent.findings import FindingSeverity, compute_content_id
from wherein.patent.text.spans import Span, TextRange, convert_to_text_range
from wherein.patent.translation import Segment


class SegmentFindingCode(StrEnum):
    MISSING_TRANSLATION = "missing_translation"
    WRONG_LANGUAGE = "wrong_language"
    WRONG_SCRIPT = "wrong_script"
    INCOMPLETE_TRANSLATION = "incomplete_translation"
    CHANGED_NUMBER = "changed_number"
    MISSING_NUMBER = "missing_number"
    ADDED_NUMBER = "added_number"
    CHANGED_CLAIM_REFERENCE = "changed_claim_reference"
    MISSING_CLAIM_REFERENCE = "missing_claim_reference"
    BROADENED_TRANSITION = "broadened_transition"
    NARROWED_TRANSITION = "narrowed_transition"
    CHANGED_TRANSITION = "changed_transition"
    MISSING_TERM = "missing_term"
    REGIONAL_TERM = "regional_term"


# A correct translation can cause these, by a terse style, a pronoun or a quotation.
WARNING_CODES = {
    SegmentFindingCode.INCOMPLETE_TRANSLATION,
    SegmentFindingCode.MISSING_TERM,
    SegmentFindingCode.REGIONAL_TERM,
}


class SegmentFinding(Schema):
    """`source_span` is in the segment's `source_text`, and `span` in its `text`.

    An excerpt is the text of its span, or "". `expected_term` is set for the two term codes.
    """

    id: str
    code: SegmentFindingCode
    severity: FindingSeverity
    block_id: str
    source_span: TextRange | None
    span: TextRange | None
    source_excerpt: str
    excerpt: str
    expected_term: str | None


def create_segment_finding(
    code: SegmentFindingCode,
    segment: Segment,
    source_span: Span | None = None,
    span: Span | None = None,
    expected_term: str | None = None,
) -> SegmentFinding:
    return SegmentFinding(
        id=compute_content_id(f"{code}:{segment.id}:{source_span}:{span}", segment.text),
        code=code,
        severity=FindingSeverity.WARNING if code in WARNING_CODES else FindingSeverity.ERROR,
        block_id=segment.id,
        source_span=source_span and convert_to_text_range(segment.source_text, source_span),
        span=span and convert_to_text_range(segment.text, span),
        source_excerpt=segment.source_text[slice(*source_span)] if source_span else "",
        excerpt=segment.text[slice(*span)] if span else "",
        expected_term=expected_term,
    )
