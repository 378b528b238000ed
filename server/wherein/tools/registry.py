"""Dispatches on the tool: its input and output types, its validation and its pipeline."""

from typing import Annotated

from pydantic import Field

from wherein.core.limits import MAX_RUN_TEXT_LENGTH
from wherein.core.text_length import validate_text_length
from wherein.patent.languages import Language
from wherein.tools.context import Sources, ToolContext
from wherein.tools.discovery.pipeline import run_discovery
from wherein.tools.discovery.schemas import DiscoveryInput, DiscoveryOutput
from wherein.tools.drafting.pipeline import run_drafting
from wherein.tools.drafting.schemas import DraftingInput, DraftingOutput
from wherein.tools.fto.pipeline import run_fto
from wherein.tools.fto.schemas import FtoInput, FtoOutput
from wherein.tools.mock_exam.pipeline import run_mock_exam
from wherein.tools.mock_exam.schemas import MockExamInput, MockExamOutput
from wherein.tools.mock_exam.validation import validate_mock_exam
from wherein.tools.strategy.pipeline import run_strategy
from wherein.tools.strategy.schemas import StrategyInput, StrategyOutput
from wherein.tools.translation.pipeline import run_translation
from wherein.tools.translation.schemas import TranslationInput, TranslationOutput
from wherein.tools.translation.source import validate_translation

ToolInput = Annotated[
    DraftingInput | DiscoveryInput | StrategyInput | MockExamInput | FtoInput | TranslationInput,
    Field(discriminator="tool"),
]
ToolOutput = Annotated[
    DraftingOutput
    | DiscoveryOutput
    | StrategyOutput
    | MockExamOutput
    | FtoOutput
    | TranslationOutput,
    Field(discriminator="tool"),
]


def validate_tool_input(tool_input: ToolInput, sources: Sources, output_language: Language) -> None:
    """Refuse, before any credit is reserved, input that the schema alone cannot judge."""
    if isinstance(tool_input, TranslationInput):
        validate_translation(tool_input, sources, output_language)
    form_length = sum(
        len(value) for name, value in tool_input if name != "tool" and type(value) is str
    )
    length = form_length + sum(len(attachment.text) for attachment in sources.attachments)
    validate_text_length(length, MAX_RUN_TEXT_LENGTH)
    if isinstance(tool_input, MockExamInput):
        validate_mock_exam(tool_input, sources)


async def run_tool(tool_input: ToolInput, context: ToolContext) -> ToolOutput:
    match tool_input:
        case DraftingInput():
            return await run_drafting(tool_input, context)
        case DiscoveryInput():
            return await run_discovery(tool_input, context)
        case StrategyInput():
            return await run_strategy(tool_input, context)
        case MockExamInput():
            return await run_mock_exam(tool_input, context)
        case FtoInput():
            return await run_fto(tool_input, context)
        case TranslationInput():
            return await run_translation(tool_input, context)
