"""Divides the description into parts, one request each, and assigns every claim to one."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from wherein.patent.claims.parser import parse_draft_claims
from wherein.patent.draft import Claim, SectionKind
from wherein.patent.languages import Language
from wherein.patent.layout import SECTION_HEADINGS
from wherein.tools.drafting.lengths import (
    WORDS_PER_SUPPORTED_CLAIM,
    compute_part_word_count,
    estimate_word_count,
)
from wherein.tools.drafting.outline import Outline
from wherein.tools.drafting.topics import Topic

# Each section's length relative to one part of the detailed description.
SECTION_LENGTH_RATIOS = {
    SectionKind.TECHNICAL_FIELD: 0.1,
    SectionKind.BACKGROUND: 0.7,
    SectionKind.SUMMARY: 1.0,
    SectionKind.PROBLEM: 0.2,
    SectionKind.SOLUTION: 0.8,
    SectionKind.EFFECTS: 0.3,
}
MIN_SECTION_WORDS = 30
WORDS_PER_FIGURE = 25


class PartRole(StrEnum):
    """The parts of the detailed description, in document order."""

    OVERVIEW = "overview"
    TOPIC = "topic"
    OPERATION = "operation"
    VARIATIONS = "variations"


@dataclass(frozen=True)
class Part:
    section: SectionKind
    word_count: int
    role: PartRole | None = None
    topic: Topic | None = None
    # The claims that this part must support.
    claim_numbers: Sequence[int] = ()


def assign_claims(
    claims: Sequence[Claim], topics: Sequence[Topic], language: Language
) -> dict[int, list[int]]:
    """Return the claim numbers for each part index of the detailed description."""
    overview_index, operation_index, variations_index = 0, len(topics) + 1, len(topics) + 2
    topic_indexes = {
        feature.id: index
        for index, topic in enumerate(topics, start=1)
        for feature in topic.features
    }
    numbers: dict[int, list[int]] = defaultdict(list)
    for claim, parsed in zip(claims, parse_draft_claims(claims, language), strict=True):
        if parsed.number == 1:
            index = overview_index
        elif not parsed.parent_numbers or parsed.parent_numbers[0] in numbers[operation_index]:
            index = operation_index
        else:
            index = topic_indexes.get(claim.feature_ids[0], variations_index)
        numbers[index].append(parsed.number)
    return numbers


def plan_parts(outline: Outline, claims: Sequence[Claim], language: Language) -> list[Part]:
    """Return the parts in document order."""
    roles: list[tuple[PartRole, Topic | None]] = [
        (PartRole.OVERVIEW, None),
        *((PartRole.TOPIC, topic) for topic in outline.topics),
        (PartRole.OPERATION, None),
        (PartRole.VARIATIONS, None),
    ]
    part_words = compute_part_word_count(estimate_word_count(outline.disclosure), len(roles))
    parts = [
        Part(section, max(round(part_words * ratio), MIN_SECTION_WORDS))
        for section, ratio in SECTION_LENGTH_RATIOS.items()
        if section in SECTION_HEADINGS[language]
    ]
    if outline.images:
        parts.append(Part(SectionKind.DRAWINGS, WORDS_PER_FIGURE * len(outline.images)))
    claim_numbers = assign_claims(claims, outline.topics, language)
    for index, (role, topic) in enumerate(roles):
        numbers = claim_numbers[index]
        word_count = max(part_words, WORDS_PER_SUPPORTED_CLAIM * len(numbers))
        parts.append(Part(SectionKind.DETAILED_DESCRIPTION, word_count, role, topic, numbers))
    return parts
