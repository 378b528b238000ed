"""The structured translation: aligned source and target segments, and their glossary."""

from enum import StrEnum
from typing import Literal, NamedTuple

from wherein.core.schema import Schema
from wherein.patent.draft import Block
from wherein.patent.languages import Language
from wherein.patent.layout import format_claim_label, format_paragraph_label


class Direction(NamedTuple):
    source: Language
    target: Language


class SegmentKind(StrEnum):
    CLAIM = "claim"
    HEADING = "heading"
    PARAGRAPH = "paragraph"


class Segment(Block):
    """`text` is the editable translation of `source_text`. Neither includes the label.

    `source_label` is the claim or paragraph label as the source has it, and `number` its value.
    Unlabeled text has "" and None, and so has the remainder of an overlong claim or paragraph.
    """

    kind: SegmentKind
    number: int | None = None
    source_label: str = ""
    source_text: str


class GlossaryOrigin(StrEnum):
    INVENTION = "invention"
    OFFICE = "office"


class GlossaryEntry(Schema):
    source_term: str
    target_term: str
    origin: GlossaryOrigin


class Translation(Schema):
    """`language` is the target language."""

    kind: Literal["translation"] = "translation"
    source_language: Language
    language: Language
    segments: list[Segment]
    glossary: list[GlossaryEntry]

    @property
    def direction(self) -> Direction:
        return Direction(self.source_language, self.language)

    @property
    def blocks(self) -> list[Block]:
        return list(self.segments)


def format_segment_label(segment: Segment, language: Language) -> str | None:
    """Return the label in the form that the office of `language` uses, such as 【請求項１】."""
    if segment.number is None:
        return None
    if segment.kind is SegmentKind.CLAIM:
        return format_claim_label(segment.number, language)
    return format_paragraph_label(segment.number, language)
