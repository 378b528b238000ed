"""The drafting prompts and the structure of their replies."""

from pydantic import Field

from wherein.core.schema import InputSchema
from wherein.tools.fields import NonEmptyText
from wherein.tools.generation import Prompt


class TermReply(InputSchema):
    name: str
    numeral: str | None = Field(coerce_numbers_to_str=True)


class FeatureReply(InputSchema):
    name: str
    quote: str | None


class TopicReply(InputSchema):
    name: str
    features: list[FeatureReply]


class OutlineReply(InputSchema):
    problem: NonEmptyText
    inventive_concept: NonEmptyText
    subjects: list[NonEmptyText] = Field(min_length=1)
    title: NonEmptyText
    terms: list[TermReply]
    topics: list[TopicReply] = Field(min_length=1)
    figures: list[str]


class ClaimReply(InputSchema):
    number: int
    text: str
    feature_ids: list[str]
    other_features: list[FeatureReply]


class ClaimsReply(InputSchema):
    claims: list[ClaimReply]


class ParagraphsReply(InputSchema):
    paragraphs: list[str]


class QuestionsReply(InputSchema):
    questions: list[str]


OUTLINE_PROMPT = Prompt("drafting", "outline", OutlineReply)
CLAIMS_PROMPT = Prompt("drafting", "claims", ClaimsReply)
REPAIR_PROMPT = Prompt("drafting", "repair", ClaimsReply)
SECTION_PROMPT = Prompt("drafting", "section", ParagraphsReply)
DESCRIPTION_PROMPT = Prompt("drafting", "description", ParagraphsReply)
ABSTRACT_PROMPT = Prompt("drafting", "abstract", ParagraphsReply)
QUESTIONS_PROMPT = Prompt("drafting", "questions", QuestionsReply)
