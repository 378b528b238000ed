"""The disclosure that the samples answer, as an inventor would type it in each language."""

from dev.samples.files import load_sample
from wherein.patent.languages import Language

SAMPLE_TITLES = {
    Language.EN: "Foldable drone arm",
    Language.ZH_HANS: "可折叠无人机机臂",
    Language.ZH_HANT: "可摺疊無人機機臂",
    Language.KO: "접이식 드론 암",
    Language.JA: "折り畳み式ドローンアーム",
}
SAMPLE_DESCRIPTIONS: dict[Language, str] = {
    language: load_sample("drafting", language)["disclosure"] for language in Language
}
SAMPLE_FIELDS_OF_ART: dict[Language, str] = {
    language: load_sample("drafting", language)["fieldOfArt"] for language in Language
}

SAMPLE_TITLE = SAMPLE_TITLES[Language.EN]
SAMPLE_FIELD_OF_ART = SAMPLE_FIELDS_OF_ART[Language.EN]
SAMPLE_DESCRIPTION = SAMPLE_DESCRIPTIONS[Language.EN]
