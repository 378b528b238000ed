"""The model's replies to the two prompts, and the problems that reject them."""

from pydantic import Field

from wherein.core.schema import InputSchema
from wherein.tools.generation import Prompt
from wherein.tools.levels import Level
from wherein.tools.reply_fields import Prose, ProseList

# The prompt asks for fewer; a longer list is sent back, since cutting it would hide a risk.
MAX_ELEMENT_COUNT = 12


class ProductElement(InputSchema):
    name: Prose
    description: Prose


class ElementsReply(InputSchema):
    elements: list[ProductElement] = Field(min_length=1, max_length=MAX_ELEMENT_COUNT)


class Assessment(InputSchema):
    # Models write fields in this order, so the evidence precedes the judgment.
    element_number: int
    quotes: ProseList
    reason: Prose
    level: Level
    summary: Prose
    questions: ProseList = Field(min_length=1)
    search_terms: ProseList = Field(min_length=1)


class AssessmentsReply(InputSchema):
    assessments: list[Assessment]


ELEMENTS_PROMPT = Prompt("fto", "elements", ElementsReply)
ASSESSMENTS_PROMPT = Prompt("fto", "assessments", AssessmentsReply)


def find_unassessed_elements(reply: AssessmentsReply, numbers: list[int]) -> list[str]:
    if sorted(assessment.element_number for assessment in reply.assessments) == numbers:
        return []
    return [f"There must be exactly one assessment for each elementNumber in {numbers}."]
