from enum import StrEnum
from typing import Annotated, Self

from pydantic import StringConstraints, model_validator

from wherein.core.limits import MAX_INSTRUCTION_LENGTH
from wherein.core.schema import InputSchema
from wherein.patent.draft import BlockId
from wherein.tools.drafting.replies import FeatureReply
from wherein.tools.reply_fields import Prose


class RewriteAction(StrEnum):
    """INSTRUCTION applies to any block, and the others to a claim."""

    BROADEN = "broaden"
    NARROW = "narrow"
    CLARIFY = "clarify"
    INSTRUCTION = "instruction"
    SUPPORT = "support"


class RewriteInput(InputSchema):
    block_id: BlockId
    action: RewriteAction
    instruction: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=MAX_INSTRUCTION_LENGTH)
    ] = ""

    @model_validator(mode="after")
    def validate_instruction(self) -> Self:
        if bool(self.instruction) != (self.action is RewriteAction.INSTRUCTION):
            raise ValueError("instruction must be set if and only if action is instruction")
        return self


class RewriteReply(InputSchema):
    text: str
    added_features: list[FeatureReply]
    explanation: Prose
