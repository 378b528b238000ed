from wherein.tools.context import ToolContext
from wherein.tools.mock_exam.schemas import MockExamInput, MockExamOutput


async def run_mock_exam(tool_input: MockExamInput, context: ToolContext) -> MockExamOutput:
    raise NotImplementedError
