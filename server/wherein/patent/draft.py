"""The structured patent application.

Claim and paragraph numbers follow from position, and a claim's parents from parsing its text.
"""

from collections.abc import Sequence
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from wherein.core.schema import Schema
from wherein.patent.languages import Language

# A block ID in a request. Errors repeat it, so it must not be able to carry text.
BlockId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class Block(Schema):
    """The unit of editing: plain text with an ID that survives edits and moves."""

    id: str
    text: str


class Claim(Block):
    """`text` has no leading number, and a line break precedes each listed element."""

    feature_ids: list[str]


class SectionKind(StrEnum):
    """In document order. KR and JP drafts have PROBLEM, SOLUTION and EFFECTS, not SUMMARY."""

    TECHNICAL_FIELD = "technical_field"
    BACKGROUND = "background"
    SUMMARY = "summary"
    PROBLEM = "problem"
    SOLUTION = "solution"
    EFFECTS = "effects"
    DRAWINGS = "drawings"
    DETAILED_DESCRIPTION = "detailed_description"


class Section(Schema):
    kind: SectionKind
    paragraphs: list[Block]


class Term(Schema):
    name: str
    numeral: str | None


class Feature(Schema):
    """A technical feature that claims recite.

    `name` is the short phrase that the claims use for it. `quote` is the passage of the user's
    text that discloses it, verified by code, or None when the AI added the feature.
    """

    id: str
    name: str
    quote: str | None


class Figure(Schema):
    number: int
    attachment_id: UUID


class Draft(Schema):
    kind: Literal["draft"] = "draft"
    language: Language
    title: Block
    abstract: Block
    claims: list[Claim]
    sections: list[Section]
    terms: list[Term]
    features: list[Feature]
    figures: list[Figure]
    questions: list[str]

    @property
    def claim_ids(self) -> list[str]:
        return [claim.id for claim in self.claims]

    @property
    def paragraphs(self) -> list[Block]:
        return [paragraph for section in self.sections for paragraph in section.paragraphs]

    @property
    def blocks(self) -> list[Block]:
        return [self.title, self.abstract, *self.claims, *self.paragraphs]


def number_ids(ids: Sequence[str]) -> dict[str, int]:
    return {block_id: number for number, block_id in enumerate(ids, start=1)}
