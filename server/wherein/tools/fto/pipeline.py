from wherein.tools.context import ToolContext
from wherein.tools.fto.schemas import FtoInput, FtoOutput


async def run_fto(tool_input: FtoInput, context: ToolContext) -> FtoOutput:
    raise NotImplementedError
