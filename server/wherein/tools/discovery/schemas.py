from typing import Literal

from pydantic import Field

from wherein.core.limits import MAX_DESCRIPTION_LENGTH
from wherein.core.schema import InputSchema, Schema
from wherein.tools.fields import NonEmptyText


class Contradiction(InputSchema):
    improving: int = Field(ge=1, le=39)
    worsening: int = Field(ge=1, le=39)


class DiscoveryInput(InputSchema):
    tool: Literal["discovery"]
    problem_statement: NonEmptyText = Field(max_length=MAX_DESCRIPTION_LENGTH)
    contradiction: Contradiction | None = None


class DiscoveryOutput(Schema):
    tool: Literal["discovery"] = "discovery"
