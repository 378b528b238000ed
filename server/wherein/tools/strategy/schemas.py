from typing import Literal

from pydantic import Field

from wherein.core.schema import InputSchema, Schema
from wherein.patent.offices import Office
from wherein.tools.fields import Description


class StrategyInput(InputSchema):
    tool: Literal["strategy"]
    description: Description
    jurisdictions: list[Office] = Field(min_length=1, max_length=len(Office))


class StrategyOutput(Schema):
    tool: Literal["strategy"] = "strategy"
