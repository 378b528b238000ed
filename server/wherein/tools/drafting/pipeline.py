"""Drafts a patent application: the outline, then the claims, then all other text concurrently."""

import asyncio
from collections.abc import Sequence
from itertools import count

from wherein.patent.claims.parser import parse_draft_claims
from wherein.patent.draft import Block, Draft, Figure, Section, SectionKind
from wherein.patent.languages import Language
from wherein.patent.layout import SECTION_HEADINGS
from wherein.tools.concurrency import run_stage
from wherein.tools.context import Progress, Stage, ToolContext
from wherein.tools.drafting.claim_sources import link_features
from wherein.tools.drafting.claims import write_claims
from wherein.tools.drafting.figures import build_drawing_paragraphs, list_figures
from wherein.tools.drafting.outline import write_outline
from wherein.tools.drafting.parts import Part, plan_parts
from wherein.tools.drafting.schemas import DraftingInput, DraftingOutput
from wherein.tools.drafting.writing import DraftWriter


def assemble_sections(
    parts: Sequence[Part],
    part_texts: Sequence[list[str]],
    figures: Sequence[Figure],
    language: Language,
) -> list[Section]:
    texts_by_kind: dict[SectionKind, list[str]] = {kind: [] for kind in SECTION_HEADINGS[language]}
    for part, texts in zip(parts, part_texts, strict=True):
        texts_by_kind[part.section] += texts
    captions = texts_by_kind[SectionKind.DRAWINGS]
    texts_by_kind[SectionKind.DRAWINGS] = build_drawing_paragraphs(figures, captions, language)
    numbers = count(1)
    sections = []
    for kind, texts in texts_by_kind.items():
        blocks = [
            Block(id=f"paragraph-{next(numbers)}", text=text) for text in dict.fromkeys(texts)
        ]
        if blocks:
            sections.append(Section(kind=kind, paragraphs=blocks))
    return sections


async def run_drafting(tool_input: DraftingInput, context: ToolContext) -> DraftingOutput:
    language = context.output_language
    outline = await write_outline(tool_input, context)

    claim_replies = await write_claims(context, outline, tool_input.claim_count)
    claims, features = await asyncio.to_thread(link_features, claim_replies, outline, language)

    writer = DraftWriter(context, outline, parse_draft_claims(claims, language), features)
    parts = plan_parts(outline, claims, language)
    steps = [writer.write_abstract(), writer.write_questions(), *map(writer.write_part, parts)]
    [abstract], questions, *part_texts = await run_stage(context, Stage.WRITING, steps)

    await context.report_progress(Progress(stage=Stage.CHECKING))
    figures = list_figures(context.sources)
    draft = Draft(
        language=language,
        title=Block(id="title", text=outline.title),
        abstract=Block(id="abstract", text=abstract),
        claims=claims,
        sections=assemble_sections(parts, part_texts, figures, language),
        terms=outline.terms,
        features=features,
        figures=figures,
        questions=questions,
    )
    return DraftingOutput(draft=draft)
