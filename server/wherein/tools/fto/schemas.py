from typing import Literal

from wherein.core.schema import InputSchema, Schema
from wherein.patent.languages import Language
from wherein.tools.fields import Description, PastedText
from wherein.tools.levels import Level


class FtoInput(InputSchema):
    """The run's attachments are supplied patents, like `known_patents`."""

    tool: Literal["fto"]
    product_description: Description
    known_patents: PastedText | None = None


class PatentSource(Schema):
    """An attachment, or the pasted text when `filename` is None."""

    filename: str | None
    # False for a drawing or for bare patent numbers, which leave nothing to compare with.
    has_text: bool
    claim_count: int


class PatentQuote(Schema):
    """`text` is the source's own wording. `claim_number` is None unless a claim contains it."""

    text: str
    language: Language
    filename: str | None
    claim_number: int | None


class ElementRisk(Schema):
    name: str
    level: Level
    summary: str
    reason: str
    quotes: list[PatentQuote]
    # A quote was not in the supplied text, or a high or medium level has none. `level` is kept.
    is_unverified: bool
    questions: list[str]
    search_terms: list[str]


class FtoOutput(Schema):
    tool: Literal["fto"] = "fto"
    sources: list[PatentSource]
    # When False, no source has text and the levels only rank where to search first.
    is_compared: bool
    # Highest level first.
    elements: list[ElementRisk]
