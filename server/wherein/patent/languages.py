from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    ZH_HANS = "zh-Hans"
    ZH_HANT = "zh-Hant"
    KO = "ko"
    JA = "ja"


LANGUAGE_NAMES = {
    Language.EN: "English",
    Language.ZH_HANS: "Simplified Chinese (mainland China)",
    Language.ZH_HANT: "Traditional Chinese (Taiwan)",
    Language.KO: "Korean",
    Language.JA: "Japanese",
}


# These have no spaces between words.
UNSPACED_LANGUAGES = {Language.ZH_HANS, Language.ZH_HANT, Language.JA}
