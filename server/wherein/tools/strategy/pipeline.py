from wherein.tools.context import ToolContext
from wherein.tools.strategy.schemas import StrategyInput, StrategyOutput


async def run_strategy(tool_input: StrategyInput, context: ToolContext) -> StrategyOutput:
    raise NotImplementedError
