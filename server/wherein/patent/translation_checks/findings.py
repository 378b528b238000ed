import hashlib
from enum import StrEnum

from wherein.core.schema import Schema
from wherein.patent.findings import (
    FindingSeverity,
    Span,
    TextRange,
    convert_to_text_range,
    hash_block_text,
)
from wherein.patent.translation import Segment


class SegmentFindingCode(StrEnum):
    MISSING_TRANSLATION = "missing_translation"
    WRONG_LANGUAGE = "wrong_language"
    INCOMPLETE_TRANSLATION = "incomplete_translation"
    CHANGED_NUMBER = "changed_number"
    MISSING_NUMBER = "missing_number"
    ADDED_NUMBER = "added_number"
    CHANGED_CLAIM_REFERENCE = "changed_claim_reference"
    CHANGED_TRANSITION = "changed_transition"
    MISSING_TERM = "missing_term"


# A correct translation can cause these two, by a terse style or a pronoun.
WARNING_CODES = {SegmentFindingCode.INCOMPLETE_TRANSLATION, SegmentFindingCode.MISSING_TERM}


class SegmentFinding(Schema):
    """`source_span` is in the segment's `source_text`, and `span` in its `text`."""

    id: str
    code: SegmentFindingCode
    severity: FindingSeverity
    block_id: str
    source_span: TextRange | None
    span: TextRange | None
    params: dict[str, str]


def create_segment_finding(
    code: SegmentFindingCode,
    segment: Segment,
    source_span: Span | None = None,
    span: Span | None = None,
    **params: str,
) -> SegmentFinding:
    # The ID covers the translated text, so a dismissal lasts until that text changes.
    identity = f"{code}:{segment.id}:{source_span}:{span}:{hash_block_text(segment.text)}"
    return SegmentFinding(
        id=hashlib.sha256(identity.encode()).hexdigest()[:16],
        code=code,
        severity=FindingSeverity.WARNING if code in WARNING_CODES else FindingSeverity.ERROR,
        block_id=segment.id,
        source_span=source_span and convert_to_text_range(segment.source_text, source_span),
        span=span and convert_to_text_range(segment.text, span),
        params=params,
    )
