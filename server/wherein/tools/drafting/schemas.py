from typing import Literal

from pydantic import Field

from wherein.core.limits import MAX_CLAIM_COUNT, MAX_DESCRIPTION_LENGTH, MAX_FIELD_OF_ART_LENGTH
from wherein.core.schema import InputSchema, Schema
from wherein.patent.draft import Draft
from wherein.tools.fields import Description


class DraftingInput(InputSchema):
    tool: Literal["drafting"]
    description: Description
    field_of_art: str = Field(default="", max_length=MAX_FIELD_OF_ART_LENGTH)
    claim_count: int = Field(ge=1, le=MAX_CLAIM_COUNT, strict=True)
    # A Discovery direction. The AI wrote it, so it is not part of the user's disclosure.
    direction: str | None = Field(default=None, max_length=MAX_DESCRIPTION_LENGTH)


class DraftingOutput(Schema):
    tool: Literal["drafting"] = "drafting"
    draft: Draft
