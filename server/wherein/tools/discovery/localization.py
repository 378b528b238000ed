from pydantic import BaseModel

from wherein.patent.locales import load_locales
from wherein.tools.discovery.schemas import DirectionVerdict, PrincipleBasis, TrizEntry


class ExportLabels(BaseModel):
    """An inline label includes its colon, whose form depends on the language."""

    contradiction: str
    improving: str
    worsening: str
    ideal_result: str
    directions: str
    principle: str
    features: str
    reason: str
    next_step: str
    principles: str


class DiscoveryLocale(BaseModel):
    # Both lists are in numerical order, from 1.
    parameters: list[TrizEntry]
    principles: list[TrizEntry]
    verdict_note: str
    verdicts: dict[DirectionVerdict, str]
    principle_notes: dict[PrincipleBasis, str]
    export: ExportLabels

    def get_parameter(self, number: int) -> TrizEntry:
        return self.parameters[number - 1]

    def get_principle(self, number: int) -> TrizEntry:
        return self.principles[number - 1]


LOCALES = load_locales("wherein.tools.discovery", DiscoveryLocale)
