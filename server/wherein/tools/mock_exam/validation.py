from wherein.tools.context import Sources
from wherein.tools.mock_exam.schemas import MockExamInput


def validate_mock_exam(tool_input: MockExamInput, sources: Sources) -> None:
    raise NotImplementedError
