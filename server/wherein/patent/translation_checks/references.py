"""Compares the claims that a claim and its translation depend on."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from wherein.patent.claims.references import ClaimReference, find_claim_references
from wherein.patent.translation import Direction, Segment, SegmentKind
from wherein.patent.translation_checks.findings import (
    SegmentFinding,
    SegmentFindingCode,
    create_segment_finding,
)


class SegmentReferences(NamedTuple):
    source: list[ClaimReference]
    target: list[ClaimReference]


class Dependency(NamedTuple):
    parent_numbers: set[int]
    is_conjunctive: bool


def find_segment_references(segment: Segment, direction: Direction) -> SegmentReferences:
    """Both lists are empty unless the source is a dependent claim."""
    is_claim = segment.kind is SegmentKind.CLAIM
    source = find_claim_references(segment.source_text, direction.source) if is_claim else []
    target = find_claim_references(segment.text, direction.target) if source else []
    return SegmentReferences(source, target)


def resolve_dependency(references: Sequence[ClaimReference], claim_number: int) -> Dependency:
    return Dependency(
        {number for item in references for number in item.resolve_numbers(claim_number)},
        any(item.is_conjunctive for item in references),
    )


def check_references(segment: Segment, references: SegmentReferences) -> Iterator[SegmentFinding]:
    """Compare by meaning, so that "any preceding claim" may become "any of claims 1 to 3"."""
    source, target = references
    claim_number = segment.number or 0
    if source and not target:
        code = SegmentFindingCode.MISSING_CLAIM_REFERENCE
        yield create_segment_finding(code, segment, source[0].span)
    elif resolve_dependency(source, claim_number) != resolve_dependency(target, claim_number):
        code = SegmentFindingCode.CHANGED_CLAIM_REFERENCE
        yield create_segment_finding(code, segment, source[0].span, target[0].span)
