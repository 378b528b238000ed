from wherein.patent.languages import Language
from wherein.patent.lexicons import en, ja, ko, zh_hans, zh_hant

LEXICONS = {
    Language.EN: en.LEXICON,
    Language.ZH_HANS: zh_hans.LEXICON,
    Language.ZH_HANT: zh_hant.LEXICON,
    Language.KO: ko.LEXICON,
    Language.JA: ja.LEXICON,
}
