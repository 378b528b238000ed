"""The model's replies. Fields are generated in order, so reasoning precedes each conclusion."""

from pydantic import Field

from wherein.core.schema import InputSchema
from wherein.tools.discovery.schemas import Contradiction, DirectionVerdict
from wherein.tools.reply_fields import Prose, ProseList


class AnalysisReply(InputSchema):
    root_cause: Prose
    constraints: ProseList
    known_solutions: ProseList
    resources: ProseList
    contradiction_statement: Prose
    contradiction: Contradiction
    ideal_result: Prose


class Idea(InputSchema):
    principle_number: int
    title: Prose
    summary: Prose


class IdeasReply(InputSchema):
    ideas: list[Idea] = Field(min_length=3)


class AssessmentReply(InputSchema):
    features: ProseList = Field(min_length=1)
    reason: Prose
    verdict: DirectionVerdict
    next_step: Prose
