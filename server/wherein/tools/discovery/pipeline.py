from wherein.tools.context import ToolContext
from wherein.tools.discovery.schemas import DiscoveryInput, DiscoveryOutput


async def run_discovery(tool_input: DiscoveryInput, context: ToolContext) -> DiscoveryOutput:
    raise NotImplementedError
