from wherein.patent.languages import Language
from wherein.patent.lexicons import en, ja, ko, zh_hans, zh_hant

LEXICONS = {
    Language.EN: en.LEXICON,
    Language.ZH_HANS: zh_hans.LEXICON,
    Language.ZH_HANT: zh_hant.LEXICON,
    Language.KO: ko.LEXICON,
    Language.JA: ja.LEXICON,
}

# Patterns for text whose language is unknown.
FIGURE_KEYWORD = "|".join(lexicon.figure_keyword for lexicon in LEXICONS.values())
CONNECTOR_WORD = "|".join(
    f"{words.range_connector}|{words.and_connector}|{words.or_connector}"
    for words in (lexicon.references for lexicon in LEXICONS.values())
)
