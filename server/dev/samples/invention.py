"""The disclosure that the samples answer, as an inventor would type it in each language."""

from dev.samples.files import load_sample
from wherein.patent.languages import Language

SAMPLE_DESCRIPTIONS: dict[Language, str] = {
    language: load_sample("drafting", language)["disclosure"] for language in Language
}
SAMPLE_FIELDS_OF_ART: dict[Language, str] = {
    language: load_sample("drafting", language)["fieldOfArt"] for language in Language
}

SAMPLE_TITLE = "Foldable drone arm"
SAMPLE_FIELD_OF_ART = SAMPLE_FIELDS_OF_ART[Language.EN]
SAMPLE_DESCRIPTION = SAMPLE_DESCRIPTIONS[Language.EN]
