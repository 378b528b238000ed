"""The noun phrase grammar of Chinese, Japanese and Korean, for text after `fold_characters`.

Each pattern has these groups:
- `marker`: the back-reference marker, if any.
- `term`: the noun phrase without marker and quantifiers.
- `core`: the part of `term` that identifies it. In 生成された信号 that is the verb, 生成.
- `introducer`: wording that shows that a claim introduces the term here, if any.
"""

import re

from wherein.patent.languages import Language
from wherein.patent.terms.word_lists import WORD_PATTERNS

MAX_TERM_LENGTH = 30
HAN = "[一-鿿々]"
LATIN = "[a-z0-9α-ω]"
NUMBER = "(?:[0-9]{1,3}|[一二三四五六七八九十]{1,3})"
ORDINAL = f"[第제]{NUMBER}"


def build_chinese_pattern(language: Language) -> str:
    words = WORD_PATTERNS[language]
    count = f"(?:{NUMBER}|[两兩多数數每]|若干|复数|複數){words['counters']}(?!件)"
    article = "一(?![体體端侧側致])"
    quantifier = f"(?:{count}|{words['quantifiers']}|{article})"
    marker = f"(?<![应應]){words['markers']}"
    ambiguous_word = f"{words['ambiguous_words']}(?!{words['noun_suffixes']})"
    numeral = f"(?<={HAN})[0-9]"
    boundary = (
        f"(?:{marker}|{words['function_words']}|{ambiguous_word}|{count}|{article}|{numeral})"
    )
    character = f"(?:{HAN}|{LATIN}|[ /-](?={LATIN}))"
    # A term may start with an ambiguous word: 该上盖, 该控制电路.
    first_unit = f"{words['nouns']}|{words['ambiguous_words']}|{character}"
    next_unit = f"{ORDINAL}|{words['nouns']}|(?!{boundary}){character}"
    noun = (
        f"(?:{ORDINAL})?(?!{marker}|{words['function_words']})"
        f"(?:{first_unit})(?:{next_unit}){{0,{MAX_TERM_LENGTH}}}"
    )
    # 所述 in 权利要求1所述的 belongs to the claim reference.
    claim_reference = "(?:[0-9项項]|之一|任一|要求)中?所述"
    # The last case is the end of a relative clause: 与所述套筒连接的弹簧;
    introducer = f"{words['introducers']}:?|(?={article})|的(?={noun}(?:[;(]|。$))"
    start = f"(?:(?P<marker>{marker})[的之]?|(?P<introducer>{introducer})|(?!{boundary}))"
    phrase = f"{start}{quantifier}{{0,3}}+(?P<term>(?P<core>{noun}))"
    return f"{claim_reference}|{phrase}|{boundary}"


def build_japanese_pattern() -> str:
    words = WORD_PATTERNS[Language.JA]
    marker = f"{words['markers']}(?!当[すし])"
    count = f"(?:{NUMBER}|複数){words['counters']}?(?:以上|又は複数|または複数)?の"
    kanji = f"(?!{marker}|{words['function_words']}){HAN}"
    # The kana of a verb stem inside a noun: 折り畳みアーム, 受け部.
    okurigana = (
        f"(?:[りきみけちびえめれぎげ]|(?<=[出通押差戻返渡])し|わせ)(?![たてらるれな]|{marker})"
    )
    unit = f"{ORDINAL}の?|{words['hiragana_nouns']}|{kanji}(?:{okurigana})?|[ァ-ヶー]|{LATIN}"
    noun = f"(?:{unit})(?:{unit}|[ ・/-](?=[ァ-ヶ]|{LATIN})){{0,{MAX_TERM_LENGTH}}}"
    inflection = "(?:され[たる]|られ[たる]|した|する|たな|な)"
    return (
        f"(?:(?P<marker>{marker})の?)?(?:{words['quantifiers']}|{count}){{0,3}}"
        f"(?P<term>(?P<core>{noun})(?(marker)(?:{inflection}{noun})?))"
        rf"(?=(?:\([0-9a-z]{{1,5}}\))?(?P<introducer>{words['introducers']})?)"
        f"|{words['function_words']}"
    )


def build_korean_pattern() -> str:
    # A hard line wrap can fall between any two syllables.
    words = {
        name: re.sub("(?<=[가-힣])(?=[가-힣])", r"\\n?", pattern)
        for name, pattern in WORD_PATTERNS[Language.KO].items()
    }
    word_end = "(?![가-힣])"
    marker = f"(?<![가-힣]){words['markers']}"
    count = rf"(?:{NUMBER}|복수|다수)\s?{words['counters']}?(?:\s?이상)?의"
    quantifier = rf"(?:{count}|{words['quantifiers']})\s"
    ending = f"(?:{words['particles']}|{words['adnominal_endings']}|{words['verb_endings']})"
    function_word = f"{words['function_words']}{words['particles']}?{word_end}"
    suffix = rf"\n?들?\n?{ending}{word_end}"
    boundary = rf"{suffix}|들?(?:\s(?:{function_word}|{marker}|{quantifier}|{ending}{word_end}|\s)|\s?(?:[^\w\s/-]|$))"
    noun = rf"(?=\w)(?>{words['nouns']}|[\w\s/-]){{1,{MAX_TERM_LENGTH}}}?(?={boundary})"
    start = rf"(?:(?P<marker>{marker})의?\s{{0,3}}|(?<![\w)]))(?:{quantifier}){{0,3}}+(?!{function_word}|{words['particles']}{word_end})"
    modified_noun = rf"{words['adnominal_endings']}\s(?!{marker}){noun}"
    return (
        f"{start}(?P<term>(?P<core>{noun})(?(marker)(?:{modified_noun})?))"
        rf"(?=들?(?:\([0-9a-z]{{1,5}}\))?(?P<introducer>{words['introducers']})?)"
    )


PHRASE_PATTERNS = {
    Language.ZH_HANS: re.compile(build_chinese_pattern(Language.ZH_HANS)),
    Language.ZH_HANT: re.compile(build_chinese_pattern(Language.ZH_HANT)),
    Language.KO: re.compile(build_korean_pattern()),
    Language.JA: re.compile(build_japanese_pattern()),
}
