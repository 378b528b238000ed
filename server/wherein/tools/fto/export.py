from wherein.patent.languages import Language
from wherein.tools.fto.schemas import FtoOutput


def format_fto(output: FtoOutput, language: Language) -> str:
    raise NotImplementedError
