from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from wherein.core.schema import InputSchema, Schema
from wherein.patent.findings import Finding
from wherein.patent.languages import Language
from wherein.patent.offices import Office
from wherein.patent.text.spans import TextRange
from wherein.tools.fields import PastedText
from wherein.tools.levels import Level


class MockExamInput(InputSchema):
    tool: Literal["mock_exam"]
    draft_text: PastedText | None = None
    draft_run_id: UUID | None = None
    office: Office


class Ground(StrEnum):
    """A legal requirement that an objection says is not met."""

    ELIGIBILITY = "eligibility"
    NOVELTY = "novelty"
    INVENTIVE_STEP = "inventive_step"
    UNITY = "unity"
    CLARITY = "clarity"
    CLAIM_FORM = "claim_form"
    SUPPORT = "support"
    ENABLEMENT = "enablement"


class ObjectedClaim(Schema):
    number: int
    block_id: str


class DraftQuote(Schema):
    """`text` is the draft's own wording. `claim_number` is None outside the claims."""

    text: str
    block_id: str
    claim_number: int | None
    highlight: TextRange | None = None


class ObjectionFields(Schema):
    severity: Level
    ground: Ground
    statute: str
    claims: list[ObjectedClaim]


class ModelObjection(ObjectionFields):
    """`quote` is None when the model's quote is not in the draft."""

    origin: Literal["model"] = "model"
    quote: DraftQuote | None
    title: str
    reason: str
    response: str


class CheckObjection(ObjectionFields):
    """A finding of the deterministic checks that falls under a ground."""

    origin: Literal["check"] = "check"
    quote: DraftQuote
    finding: Finding


Objection = Annotated[ModelObjection | CheckObjection, Field(discriminator="origin")]


class MockExamOutput(Schema):
    tool: Literal["mock_exam"] = "mock_exam"
    office: Office
    draft_language: Language
    # Set when a drafting run was examined; the block IDs then refer to this document.
    draft_document_id: UUID | None
    claim_count: int
    # Without a description, support and enablement are not examined.
    has_description: bool
    # Most severe first.
    objections: list[Objection]
    # Findings that fall under no ground: reference numerals, lengths, fees.
    other_findings: list[Finding]
