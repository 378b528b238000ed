"""The structured translation: aligned source and target segments."""

from typing import Literal

from wherein.core.schema import Schema
from wherein.patent.draft import Block
from wherein.patent.languages import Language


class Segment(Block):
    """`text` is the editable translation of `source_text`."""

    source_text: str


class Translation(Schema):
    kind: Literal["translation"] = "translation"
    source_language: Language
    language: Language
    segments: list[Segment]

    @property
    def blocks(self) -> list[Block]:
        return list(self.segments)
