"""Reads the claims of a draft, of pasted text, or of a whole pasted application."""

import re
from collections.abc import Sequence
from itertools import groupby
from typing import NamedTuple

from wherein.patent.claims.labels import (
    Label,
    find_label_candidates,
    rate_first_labels,
    select_labels,
)
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.claims.references import get_parent_numbers
from wherein.patent.draft import Block
from wherein.patent.headings import DESCRIPTION_KINDS, Part, PartKind, split_sections
from wherein.patent.languages import Language

PARAGRAPH_LABEL = re.compile(r"^[\[【［] ?\d{4,5} ?[\]】］]", re.MULTILINE)
LINE_FINAL_PERIOD = re.compile(r"[.。．]$", re.MULTILINE)
SENTENCE_FINAL_LINE_BREAK = re.compile(r"(?<=[.。．])\n")
# After this many more sentences, the text is a description and not a faulty last claim.
MIN_DESCRIPTION_SENTENCE_COUNT = 3
# Each outweighs every rating from `rate_first_labels`.
TEXT_START_RATING = 10
HEADING_RATING = 20


class ExtractedClaims(NamedTuple):
    claims: list[ParsedClaim]
    other_parts: list[Part]


class ClaimsStart(NamedTuple):
    rating: int
    part_index: int
    candidates: list[Label]


def parse_draft_claims(claims: Sequence[Block], language: Language) -> list[ParsedClaim]:
    return [
        ParsedClaim(
            id=claim.id,
            text=claim.text,
            number=number,
            parent_numbers=get_parent_numbers(claim.text, language, number),
        )
        for number, claim in enumerate(claims, start=1)
    ]


def parse_claims(text: str, language: Language) -> list[ParsedClaim]:
    """Return the claims in `text`. Their IDs follow from position: "claim-1"."""
    return extract_claims(text, language).claims


def extract_claims(text: str, language: Language) -> ExtractedClaims:
    parts = merge_claims_parts([item.part for item in split_sections(text, language).sections])
    start = find_claims_start(parts, language)
    if start is None:
        return extract_unnumbered_claims(parts, language)
    part = parts[start.part_index]
    preceding_parts, following_parts = parts[: start.part_index], parts[start.part_index + 1 :]
    labels = select_labels(start.candidates)
    next_kind = following_parts[0].kind if following_parts else None
    end = find_claims_end(part.text, labels[-1].span.end, next_kind)
    ends = [*(label.span.start for label in labels[1:]), end]
    claims = [
        create_claim(position, label, part.text[label.span.end : claim_end].strip(), language)
        for position, (label, claim_end) in enumerate(zip(labels, ends, strict=True), start=1)
    ]
    remainder = [Part(part.kind, part.text[: labels[0].span.start]), Part(None, part.text[end:])]
    return ExtractedClaims(claims, [*preceding_parts, *remainder, *following_parts])


def extract_unnumbered_claims(parts: list[Part], language: Language) -> ExtractedClaims:
    """Number claims by position, since copying from a word processor drops automatic numbers."""
    for index, part in enumerate(parts):
        texts = [
            text.strip() for text in SENTENCE_FINAL_LINE_BREAK.split(part.text) if text.strip()
        ]
        cites_first = len(texts) > 1 and get_parent_numbers(texts[1], language, 2) == [1]
        if texts and (part.kind is PartKind.CLAIMS or (part.kind is None and cites_first)):
            blocks = [
                Block(id=f"claim-{position}", text=text)
                for position, text in enumerate(texts, start=1)
            ]
            other_parts = [*parts[:index], *parts[index + 1 :]]
            return ExtractedClaims(parse_draft_claims(blocks, language), other_parts)
    return ExtractedClaims([], parts)


def merge_claims_parts(parts: list[Part]) -> list[Part]:
    """Join adjacent claims parts, as under "CLAIMS" and "What is claimed is"."""
    merged_parts = []
    for kind, group in groupby(parts, key=lambda part: part.kind):
        if kind is PartKind.CLAIMS:
            merged_parts.append(Part(kind, "\n".join(part.text for part in group).strip()))
        else:
            merged_parts.extend(group)
    return merged_parts


def find_claims_start(parts: list[Part], language: Language) -> ClaimsStart | None:
    starts = []
    for part_index, part in enumerate(parts):
        candidates = find_label_candidates(part.text, language)
        if not candidates:
            continue
        ratings = rate_first_labels(candidates)
        first = candidates[0]
        starts_text = part.kind is None and first.span.start == 0
        reads_as_claim = first.has_transition or first.has_reference or first.has_status
        if part.kind is PartKind.CLAIMS and (first.starts_line or ratings[0] > 0):
            ratings[0] += HEADING_RATING
        elif starts_text and reads_as_claim:
            ratings[0] += TEXT_START_RATING
        elif starts_text and len(parts) == 1:
            ratings[0] += 1
        rating = max(ratings)
        if rating > 0:
            starts.append(ClaimsStart(rating, part_index, candidates[ratings.index(rating) :]))
    return max(starts, key=lambda start: start.rating, default=None)


def find_claims_end(text: str, last_claim_start: int, next_kind: PartKind | None) -> int:
    """Return where the last claim ends, given the kind of the heading that follows `text`."""
    sentence_ends = [match.end() for match in LINE_FINAL_PERIOD.finditer(text, last_claim_start)]
    paragraph_label = PARAGRAPH_LABEL.search(text, last_claim_start)
    if paragraph_label:
        return min([*sentence_ends, paragraph_label.start()])
    if next_kind is PartKind.ABSTRACT or not sentence_ends:
        return len(text)
    if next_kind in DESCRIPTION_KINDS or len(sentence_ends) > MIN_DESCRIPTION_SENTENCE_COUNT:
        return sentence_ends[0]
    return len(text)


def create_claim(position: int, label: Label, text: str, language: Language) -> ParsedClaim:
    return ParsedClaim(
        id=f"claim-{position}",
        text=text,
        number=label.number,
        parent_numbers=[] if label.is_deleted else get_parent_numbers(text, language, label.number),
        is_deleted=label.is_deleted,
        last_number=label.last_number if label.last_number > label.number else None,
    )
