from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from wherein.core.limits import MAX_DESCRIPTION_LENGTH
from wherein.core.schema import InputSchema, Schema
from wherein.tools.fields import NonEmptyText

ParameterNumber = Annotated[int, Field(ge=1, le=39)]


class Contradiction(InputSchema):
    improving: ParameterNumber
    worsening: ParameterNumber


class DiscoveryInput(InputSchema):
    tool: Literal["discovery"]
    problem_statement: NonEmptyText = Field(max_length=MAX_DESCRIPTION_LENGTH)
    contradiction: Contradiction | None = None


class TrizEntry(Schema):
    """One of the 39 parameters or the 40 inventive principles."""

    number: int
    name: str
    explanation: str


class PrincipleBasis(StrEnum):
    """The rule that selected the principles."""

    MATRIX_CELL = "matrix_cell"
    SHORT_CELL = "short_cell"
    EMPTY_CELL = "empty_cell"
    SEPARATION = "separation"


class DirectionVerdict(StrEnum):
    """In the order in which directions are listed."""

    GO = "go"
    INVESTIGATE = "investigate"
    DECLINE = "decline"


class DiscoveryContradiction(Schema):
    improving: TrizEntry
    worsening: TrizEntry
    statement: str
    # True when the model chose the parameters because the input had none.
    is_inferred: bool


class DiscoveryDirection(Schema):
    principle: TrizEntry
    title: str
    summary: str
    features: list[str]
    verdict: DirectionVerdict
    reason: str
    next_step: str


class DiscoveryOutput(Schema):
    tool: Literal["discovery"] = "discovery"
    contradiction: DiscoveryContradiction
    ideal_result: str
    directions: list[DiscoveryDirection]
    verdict_note: str
    principles: list[TrizEntry]
    principle_basis: PrincipleBasis
    principle_note: str
