import math

from wherein.tools.context import Sources
from wherein.tools.names import Tool
from wherein.tools.registry import ToolInput
from wherein.tools.translation.schemas import TranslationInput
from wherein.tools.translation.source import count_source_characters

# The translation entry is its minimum cost.
TOOL_COSTS = {
    Tool.DRAFTING: 20,
    Tool.DISCOVERY: 5,
    Tool.STRATEGY: 10,
    Tool.MOCK_EXAM: 10,
    Tool.FTO: 10,
    Tool.TRANSLATION: 1,
}
TRANSLATION_CHARACTERS_PER_CREDIT = 2_000


def compute_cost(tool_input: ToolInput, sources: Sources) -> int:
    base_cost = TOOL_COSTS[Tool(tool_input.tool)]
    if not isinstance(tool_input, TranslationInput):
        return base_cost
    character_count = count_source_characters(tool_input, sources)
    return max(base_cost, math.ceil(character_count / TRANSLATION_CHARACTERS_PER_CREDIT))
