from wherein.patent.languages import Language
from wherein.tools.discovery.schemas import DiscoveryOutput


def format_discovery(output: DiscoveryOutput, language: Language) -> str:
    raise NotImplementedError
