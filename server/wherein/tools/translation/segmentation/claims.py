"""Separates a section's claims from the text around them."""

from typing import NamedTuple

from wherein.patent.claims.labels import LABEL, Label, select_labels
from wherein.patent.claims.parser import (
    extract_unnumbered_claims,
    find_claims_end,
    find_claims_start,
)
from wherein.patent.headings import Part, PartKind
from wherein.patent.languages import Language
from wherein.patent.text.folding import fold_width
from wherein.patent.translation import SegmentKind
from wherein.tools.translation.segmentation.passage import Passage

# An ordinary numbered list can reach a rating of 1.
MIN_CLAIMS_RATING = 2


class ClaimsSplit(NamedTuple):
    preceding_text: str
    claims: list[Passage]
    following_text: str


def read_claim(text: str, label: Label) -> Passage:
    """`text` starts with its label. A status such as "(Amended)" stays, to be translated."""
    match = LABEL.match(fold_width(text))
    if match is None or label.last_number > label.number:
        return Passage(SegmentKind.CLAIM, text.strip())
    end = match.end()
    return Passage(SegmentKind.CLAIM, text[end:].strip(), text[:end], label.number)


def split_claims(part: Part, next_kind: PartKind | None, language: Language) -> ClaimsSplit:
    start = find_claims_start([part], language)
    if start is None:
        claims = [
            Passage(SegmentKind.CLAIM, claim.text, number=claim.number)
            for claim in extract_unnumbered_claims([part], language).claims
        ]
        return ClaimsSplit("" if claims else part.text, claims, "")
    if start.rating < MIN_CLAIMS_RATING:
        return ClaimsSplit(part.text, [], "")
    labels = select_labels(start.candidates)
    starts = [label.span.start for label in labels]
    ends = [*starts[1:], find_claims_end(part.text, labels[-1].span.end, next_kind)]
    claims = [
        read_claim(part.text[label.span.start : end], label)
        for label, end in zip(labels, ends, strict=True)
    ]
    return ClaimsSplit(part.text[: starts[0]], claims, part.text[ends[-1] :])
