from wherein.patent.languages import Language
from wherein.tools.mock_exam.schemas import MockExamOutput


def format_mock_exam(output: MockExamOutput, language: Language) -> str:
    raise NotImplementedError
