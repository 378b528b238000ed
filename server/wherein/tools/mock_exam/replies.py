"""The model's reply to the review prompt, and the problems that reject it."""

import re

from wherein.core.schema import InputSchema
from wherein.patent.languages import Language
from wherein.tools.generation import Prompt
from wherein.tools.levels import Level
from wherein.tools.mock_exam.schemas import Ground
from wherein.tools.mock_exam.source import ExaminedDraft
from wherein.tools.reply_fields import Prose
from wherein.tools.verification import (
    collect_texts,
    find_invented_patent_numbers,
    find_wrong_language,
)

# How office actions name a cited document: "Smith et al.", "D1 discloses", "对比文件1".
AUTHOR_CITATION = r"[A-Z][a-z]+ et al\b"
EUROPEAN_CITATION = r"(?<=[Dd]ocument )D\d\b|\bD\d(?= (?:discloses|teaches|shows|describes))"
NUMBERED_CITATION = (
    r"(?:对比文件|引證(?:文件|案)?|引用(?:文献|発明|例)|(?:인용|선행|비교대상) ?(?:발명|문헌)) ?\d"
)
PRIOR_ART_CITATION = re.compile(f"{AUTHOR_CITATION}|{EUROPEAN_CITATION}|{NUMBERED_CITATION}")


class ObjectionReply(InputSchema):
    # Models write fields in this order, so the evidence precedes the judgment.
    ground: Ground
    claim_numbers: list[int]
    quote: str
    reason: Prose
    severity: Level
    title: Prose
    response: Prose


class ReviewReply(InputSchema):
    objections: list[ObjectionReply]


REVIEW_PROMPT = Prompt("mock_exam", "review", ReviewReply)


def find_invented_prior_art(reply: ReviewReply, draft: ExaminedDraft) -> list[str]:
    citations = PRIOR_ART_CITATION.findall("\n".join(collect_texts(reply)))
    return [
        f'"{citation}" cites a document, but no search was made. Remove every statement about it.'
        for citation in dict.fromkeys(citations)
        if draft.quote_index.find_quote(citation) is None
    ]


def find_review_problems(reply: ReviewReply, draft: ExaminedDraft, language: Language) -> list[str]:
    return [
        *find_invented_patent_numbers(reply, draft.text),
        *find_invented_prior_art(reply, draft),
        # A response may propose claim wording, which is in the draft's language.
        *find_wrong_language(reply, language, excluded_fields=("quote", "response")),
    ]
