from wherein.tools.context import ToolContext
from wherein.tools.translation.schemas import TranslationInput, TranslationOutput


async def run_translation(tool_input: TranslationInput, context: ToolContext) -> TranslationOutput:
    raise NotImplementedError
