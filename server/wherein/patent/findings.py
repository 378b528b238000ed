"""What the deterministic checks report."""

import hashlib
from enum import StrEnum

from wherein.core.schema import Schema
from wherein.patent.caching import cache_in_scope
from wherein.patent.draft import Block
from wherein.patent.text.spans import Span, TextRange, convert_to_text_range


class FindingSeverity(StrEnum):
    """The app shows these as Fix, Confirm and Note."""

    ERROR = "error"
    WARNING = "warning"
    INFO = "info"


class FindingCode(StrEnum):
    CLAIM_NUMBERING = "claim_numbering"
    MISSING_PARENT = "missing_parent"
    FORWARD_REFERENCE = "forward_reference"
    SELF_REFERENCE = "self_reference"
    UNNUMBERED_REFERENCE = "unnumbered_reference"
    CONJUNCTIVE_DEPENDENCY = "conjunctive_dependency"
    NESTED_MULTIPLE_DEPENDENCY = "nested_multiple_dependency"
    EMPTY_CLAIM = "empty_claim"
    DUPLICATE_CLAIM = "duplicate_claim"
    MULTIPLE_SENTENCES = "multiple_sentences"
    MISSING_ANTECEDENT = "missing_antecedent"
    TERM_NOT_IN_DESCRIPTION = "term_not_in_description"
    NUMERAL_ON_TWO_PARTS = "numeral_on_two_parts"
    PART_WITH_TWO_NUMERALS = "part_with_two_numerals"
    INDEFINITE_WORD = "indefinite_word"
    LIMITING_WORD = "limiting_word"
    TITLE_TOO_LONG = "title_too_long"
    ABSTRACT_TOO_LONG = "abstract_too_long"
    EXCESS_CLAIMS = "excess_claims"
    EXCESS_INDEPENDENT_CLAIMS = "excess_independent_claims"
    ADDED_FEATURE = "added_feature"
    ADDED_MEASUREMENT = "added_measurement"
    ADDED_PATENT_NUMBER = "added_patent_number"
    MISSING_FIGURE = "missing_figure"


SEVERITY_BY_CODE = {
    FindingCode.CLAIM_NUMBERING: FindingSeverity.ERROR,
    FindingCode.MISSING_PARENT: FindingSeverity.ERROR,
    FindingCode.FORWARD_REFERENCE: FindingSeverity.ERROR,
    FindingCode.SELF_REFERENCE: FindingSeverity.ERROR,
    FindingCode.UNNUMBERED_REFERENCE: FindingSeverity.ERROR,
    FindingCode.CONJUNCTIVE_DEPENDENCY: FindingSeverity.ERROR,
    FindingCode.NESTED_MULTIPLE_DEPENDENCY: FindingSeverity.ERROR,
    FindingCode.EMPTY_CLAIM: FindingSeverity.ERROR,
    FindingCode.DUPLICATE_CLAIM: FindingSeverity.ERROR,
    FindingCode.MULTIPLE_SENTENCES: FindingSeverity.ERROR,
    FindingCode.MISSING_ANTECEDENT: FindingSeverity.ERROR,
    FindingCode.TERM_NOT_IN_DESCRIPTION: FindingSeverity.WARNING,
    FindingCode.NUMERAL_ON_TWO_PARTS: FindingSeverity.WARNING,
    FindingCode.PART_WITH_TWO_NUMERALS: FindingSeverity.WARNING,
    FindingCode.INDEFINITE_WORD: FindingSeverity.WARNING,
    FindingCode.LIMITING_WORD: FindingSeverity.INFO,
    FindingCode.TITLE_TOO_LONG: FindingSeverity.WARNING,
    FindingCode.ABSTRACT_TOO_LONG: FindingSeverity.WARNING,
    FindingCode.EXCESS_CLAIMS: FindingSeverity.INFO,
    FindingCode.EXCESS_INDEPENDENT_CLAIMS: FindingSeverity.INFO,
    FindingCode.ADDED_FEATURE: FindingSeverity.WARNING,
    FindingCode.ADDED_MEASUREMENT: FindingSeverity.WARNING,
    FindingCode.ADDED_PATENT_NUMBER: FindingSeverity.WARNING,
    FindingCode.MISSING_FIGURE: FindingSeverity.ERROR,
}


class Finding(Schema):
    id: str
    code: FindingCode
    severity: FindingSeverity
    block_id: str
    claim_number: int | None
    span: TextRange
    excerpt: str
    params: dict[str, str | int]


# The cache keeps the time linear when one long block has many findings.
@cache_in_scope
def hash_block_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()


def compute_content_id(identity: str, block_text: str) -> str:
    """Return an ID that changes with `block_text`, which ends a dismissal or a selection."""
    return hashlib.sha256(f"{identity}:{hash_block_text(block_text)}".encode()).hexdigest()[:16]


def create_finding(
    code: FindingCode,
    block: Block,
    span: Span,
    claim_number: int | None = None,
    **params: str | int,
) -> Finding:
    return Finding(
        id=compute_content_id(f"{code}:{block.id}:{span.start}:{span.end}", block.text),
        code=code,
        severity=SEVERITY_BY_CODE[code],
        block_id=block.id,
        claim_number=claim_number,
        span=convert_to_text_range(block.text, span),
        excerpt=block.text[span.start : span.end],
        params=params,
    )
