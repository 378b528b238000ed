"""The drafting prompts and the structure of their replies."""

from pydantic import ConfigDict, Field

from wherein.core.schema import InputSchema
from wherein.tools.generation import Prompt
from wherein.tools.reply_fields import OptionalText, Prose, ProseList


class TermReply(InputSchema):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    name: str
    numeral: OptionalText = None


class FeatureReply(InputSchema):
    name: str
    quote: OptionalText = None


class TopicReply(InputSchema):
    name: str
    features: list[FeatureReply]


class TopicsReply(InputSchema):
    topics: list[TopicReply] = Field(min_length=1)


class OutlineReply(InputSchema):
    problem: Prose
    inventive_concept: Prose
    subjects: list[Prose] = Field(min_length=1)
    title: Prose
    terms: list[TermReply]
    figures: list[str] = Field(default_factory=list)


class ClaimReply(InputSchema):
    number: int
    text: str
    feature_ids: list[str]
    other_features: list[FeatureReply] = Field(default_factory=list)


class ClaimsReply(InputSchema):
    claims: list[ClaimReply]


class ParagraphsReply(InputSchema):
    paragraphs: list[str]


class QuestionsReply(InputSchema):
    questions: ProseList


OUTLINE_PROMPT = Prompt("drafting", "outline", OutlineReply)
TOPICS_PROMPT = Prompt("drafting", "topics", TopicsReply)
CLAIMS_PROMPT = Prompt("drafting", "claims", ClaimsReply)
REPAIR_PROMPT = Prompt("drafting", "repair", ClaimsReply)
SECTION_PROMPT = Prompt("drafting", "section", ParagraphsReply)
DESCRIPTION_PROMPT = Prompt("drafting", "description", ParagraphsReply)
ABSTRACT_PROMPT = Prompt("drafting", "abstract", ParagraphsReply)
QUESTIONS_PROMPT = Prompt("drafting", "questions", QuestionsReply)
