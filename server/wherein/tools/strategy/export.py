from wherein.patent.languages import Language
from wherein.tools.strategy.schemas import StrategyOutput


def format_strategy(output: StrategyOutput, language: Language) -> str:
    raise NotImplementedError
