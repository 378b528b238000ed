"""Step 1: reads the disclosure into the terms, features and topics that later steps share."""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import partial
from typing import cast

from wherein.integrations.language_model import InputImage
from wherein.patent.draft import Feature, Term
from wherein.patent.languages import Language
from wherein.patent.text.folding import fold_width
from wherein.patent.text.quotes import QuoteIndex
from wherein.tools.concurrency import run_stage
from wherein.tools.context import Stage, ToolContext
from wherein.tools.drafting.disclosure import build_disclosure
from wherein.tools.drafting.normalization import normalize_phrase
from wherein.tools.drafting.replies import OUTLINE_PROMPT, OutlineReply, TermReply
from wherein.tools.drafting.schemas import DraftingInput
from wherein.tools.drafting.topics import Topic, write_topics
from wherein.tools.generation import generate_reply
from wherein.tools.source_material import list_drawings
from wherein.tools.verification import find_language_problems

MIN_CLAIM_COUNT_FOR_TWO_SUBJECTS = 6


@dataclass(frozen=True)
class Outline:
    disclosure: str
    disclosure_index: QuoteIndex
    direction: str | None
    title: str
    problem: str
    inventive_concept: str
    # What each independent claim protects, such as a product and a method.
    subjects: list[str]
    terms: list[Term]
    topics: list[Topic]
    # The drawings that the model saw, and what it found in each. Empty for a text-only model.
    images: list[InputImage]
    figure_notes: list[str]

    @property
    def features(self) -> list[Feature]:
        return [feature for topic in self.topics for feature in topic.features]

    def build_prompt_data(self) -> dict[str, object]:
        return {
            "disclosure": self.disclosure,
            "direction": self.direction,
            "title": self.title,
            "problem": self.problem,
            "inventiveConcept": self.inventive_concept,
            "terms": self.terms,
            "features": self.features,
        }


def find_outline_problems(reply: OutlineReply, language: Language, image_count: int) -> list[str]:
    names = [*reply.subjects, *(term.name for term in reply.terms)]
    texts = [reply.title, " ".join([reply.inventive_concept, *names])]
    problems = find_language_problems(texts, language)
    if len(reply.figures) < image_count:
        problems.append(f"figures must have {image_count} entries, one for each image.")
    return problems


def build_terms(replies: Sequence[TermReply]) -> list[Term]:
    """Drop repeated names, and give each numeral to the first part that has it."""
    terms: dict[str, Term] = {}
    for reply in replies:
        name = normalize_phrase(reply.name)
        numeral = fold_width(reply.numeral or "").strip("() ")
        is_unused = numeral and all(term.numeral != numeral for term in terms.values())
        if name:
            terms.setdefault(
                name.casefold(), Term(name=name, numeral=numeral if is_unused else None)
            )
    return list(terms.values())


async def request_outline(
    context: ToolContext, data: Mapping[str, object], subject_limit: int
) -> OutlineReply:
    images = list_drawings(context)
    return await generate_reply(
        context,
        OUTLINE_PROMPT,
        data,
        variables={"subject_limit": subject_limit, "figure_count": len(images)},
        images=images,
        find_problems=partial(
            find_outline_problems, language=context.output_language, image_count=len(images)
        ),
    )


async def write_outline(tool_input: DraftingInput, context: ToolContext) -> Outline:
    disclosure = build_disclosure(tool_input, context.sources)
    disclosure_index = await asyncio.to_thread(QuoteIndex, [disclosure])
    images = list_drawings(context)
    subject_limit = 2 if tool_input.claim_count >= MIN_CLAIM_COUNT_FOR_TWO_SUBJECTS else 1
    data = {
        "disclosure": disclosure,
        "direction": tool_input.direction,
        "fieldOfArt": tool_input.field_of_art,
        "imageCount": len(images),
    }
    # Every later request waits for this step, so it is two concurrent requests.
    results = await run_stage(
        context,
        Stage.READING,
        [
            request_outline(context, data, subject_limit),
            write_topics(context, data, disclosure, disclosure_index),
        ],
    )
    reply, topics = cast(tuple[OutlineReply, list[Topic]], results)
    return Outline(
        disclosure=disclosure,
        disclosure_index=disclosure_index,
        direction=tool_input.direction,
        title=normalize_phrase(reply.title).rstrip(".。"),
        problem=reply.problem,
        inventive_concept=reply.inventive_concept,
        subjects=list(dict.fromkeys(reply.subjects))[:subject_limit],
        terms=build_terms(reply.terms),
        topics=topics,
        images=images,
        figure_notes=reply.figures[: len(images)],
    )
