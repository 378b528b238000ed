from enum import StrEnum

from wherein.patent.languages import Language


class Office(StrEnum):
    US = "US"
    EP = "EP"
    CN = "CN"
    TW = "TW"
    KR = "KR"
    JP = "JP"


# A draft follows the office of its output language.
OFFICE_BY_LANGUAGE = {
    Language.EN: Office.US,
    Language.ZH_HANS: Office.CN,
    Language.ZH_HANT: Office.TW,
    Language.KO: Office.KR,
    Language.JA: Office.JP,
}
