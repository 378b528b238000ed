from wherein.tools.context import ToolContext
from wherein.tools.drafting.schemas import DraftingInput, DraftingOutput


async def run_drafting(tool_input: DraftingInput, context: ToolContext) -> DraftingOutput:
    raise NotImplementedError
