"""Splits the product into elements, then assesses groups of them concurrently."""

import asyncio
from dataclasses import dataclass
from functools import cached_property

from wherein.tools.concurrency import run_stage
from wherein.tools.context import Progress, Stage, ToolContext
from wherein.tools.fto.patents import SuppliedPatent, read_patents
from wherein.tools.fto.replies import (
    ASSESSMENTS_PROMPT,
    ELEMENTS_PROMPT,
    Assessment,
    ProductElement,
    find_unassessed_elements,
)
from wherein.tools.fto.risks import build_output
from wherein.tools.fto.schemas import FtoInput, FtoOutput
from wherein.tools.generation import generate_reply
from wherein.tools.verification import create_reply_check

# Each request repeats all of the supplied text, so more requests would multiply the input cost.
MAX_REQUEST_COUNT = 3


@dataclass(frozen=True)
class FtoSource:
    """What every request of a run reads."""

    product_description: str
    patents: list[SuppliedPatent]

    @cached_property
    def data(self) -> dict[str, object]:
        return {
            "productDescription": self.product_description,
            "patents": [{"filename": item.filename, "text": item.text} for item in self.patents],
        }

    @cached_property
    def text(self) -> str:
        """A filename counts as supplied text, since it is often the patent's number."""
        patent_texts = [f"{patent.filename or ''}\n{patent.text}" for patent in self.patents]
        return "\n".join([self.product_description, *patent_texts])


async def list_elements(context: ToolContext, source: FtoSource) -> dict[int, ProductElement]:
    check_reply = create_reply_check(source.text, context.output_language)
    reply = await generate_reply(context, ELEMENTS_PROMPT, source.data, find_problems=check_reply)
    return dict(enumerate(reply.elements, start=1))


async def assess_elements(
    context: ToolContext, source: FtoSource, elements: dict[int, ProductElement]
) -> list[Assessment]:
    check_reply = create_reply_check(
        source.text, context.output_language, excluded_fields=("quotes", "search_terms")
    )
    numbered_elements = [
        {"elementNumber": number, **element.model_dump()} for number, element in elements.items()
    ]
    reply = await generate_reply(
        context,
        ASSESSMENTS_PROMPT,
        source.data | {"elements": numbered_elements},
        variables={"has_patents": bool(source.patents)},
        find_problems=lambda reply: (
            find_unassessed_elements(reply, [*elements]) + check_reply(reply)
        ),
    )
    return reply.assessments


def split_elements(elements: dict[int, ProductElement]) -> list[dict[int, ProductElement]]:
    items = list(elements.items())
    group_count = min(MAX_REQUEST_COUNT, len(items))
    return [dict(items[index::group_count]) for index in range(group_count)]


async def run_fto(tool_input: FtoInput, context: ToolContext) -> FtoOutput:
    patents = await asyncio.to_thread(read_patents, tool_input, context.sources)
    # A bare number is withheld, because the model would describe that patent from memory.
    source = FtoSource(
        tool_input.product_description, [patent for patent in patents if patent.has_text]
    )
    elements = await list_elements(context, source)
    groups = await run_stage(
        context,
        Stage.WRITING,
        [assess_elements(context, source, group) for group in split_elements(elements)],
    )
    await context.report_progress(Progress(stage=Stage.CHECKING))
    assessments = [assessment for group in groups for assessment in group]
    return await asyncio.to_thread(build_output, elements, assessments, patents)
