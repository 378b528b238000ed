"""The noun phrase grammar of Chinese, Japanese and Korean, for text after `fold_characters`.

Each pattern has these groups. A match without `term` only skips words that start no phrase.
- `marker`: the back-reference marker, if any.
- `term`: the noun phrase without marker and quantifiers.
- `core`: the part of `term` that identifies it. In 前記生成された信号 that is the verb, 生成.
- `introducer`: wording that shows that a claim introduces the term here, if any.
"""

import re
from functools import cache

from wherein.patent.languages import Language
from wherein.patent.terms.word_lists import WORD_PATTERNS

MAX_TERM_LENGTH = 30
TERM_REPETITION = f"{{0,{MAX_TERM_LENGTH}}}"
HAN = "[一-鿿々]"
KATAKANA = "[ァ-ヶー]"
HANGUL = "[가-힣]"
LATIN = "[a-z0-9α-ω]"
NUMBER = "(?:[0-9]{1,3}|[一二三四五六七八九十]{1,3})"
ORDINAL = f"[第제]{NUMBER}"
OPTIONAL_NUMERAL = r"(?:\([0-9a-z]{1,5}\))?"


@cache
def compile_phrase_pattern(language: Language) -> re.Pattern[str]:
    if language is Language.JA:
        return re.compile(build_japanese_pattern())
    if language is Language.KO:
        return re.compile(build_korean_pattern())
    return re.compile(build_chinese_pattern(language))


def build_chinese_pattern(language: Language) -> str:
    """A term runs up to the next function word or listed verb."""
    words = WORD_PATTERNS[language]
    marker = f"(?<![应應]){words['markers']}"
    amount = f"(?:{NUMBER}|{words['amounts']})"
    count = f"{amount}(?!{words['nouns']}){words['counters']}"
    article = "一(?![体體端侧側致])"
    quantifiers = f"(?:{count}|{words['quantifiers']}|{article}){{0,3}}+"
    ambiguous_word = f"{words['ambiguous_words']}(?!{words['noun_suffixes']})"
    numeral = f"(?<={HAN})[0-9]"
    boundary = "|".join([marker, words["function_words"], ambiguous_word, count, article, numeral])
    character = f"(?:{HAN}|{LATIN}|[ /-](?={LATIN}))"
    # A term may start with an ambiguous word: 该上盖, 该控制电路.
    first_unit = f"(?:{words['nouns']}|{words['ambiguous_words']}|{HAN}|{LATIN})"
    next_unit = f"(?:{ORDINAL}|{words['nouns']}|(?!{boundary}){character})"
    noun_start = f"(?:{ORDINAL})?+(?!{marker}|{words['function_words']})"
    noun = f"{noun_start}{first_unit}{next_unit}{TERM_REPETITION}+"
    relative_clause_end = f"的(?={noun}[,;。(])"
    introducer = f"{words['introducers']}|(?={article})|{relative_clause_end}"
    # A list item that starts with a verb may be a step, not an element: ;接收传感器数据.
    step = f"[:;](?={ambiguous_word})"
    start = f"(?:(?P<marker>{marker})[的之]?|{step}|(?P<introducer>{introducer})|(?!{boundary}))"
    # 所述 in 权利要求1所述的 is no marker.
    claim_reference_end = "(?:[0-9]{1,4}|[项項]|之一|任一|要求)中?所述"
    return f"{claim_reference_end}|{start}{quantifiers}(?P<term>(?P<core>{noun}))|{boundary}"


def build_japanese_pattern() -> str:
    """A term is a run of kanji, katakana and Latin letters."""
    words = WORD_PATTERNS[Language.JA]
    marker = f"(?!該当[すし]){words['markers']}"
    count = f"(?:{NUMBER}|複数){words['counters']}?(?:以上|又は複数|または複数)?の"
    quantifiers = f"(?:{words['quantifiers']}|{count}){{0,3}}"
    kanji = f"(?!{marker}|{words['function_words']}){HAN}"
    # The kana of a verb stem inside a noun: 折り畳みアーム, 受け部, 吹き出し口.
    okurigana = "(?:[りきみけちびえめれぎげ]|(?<=[出通押差戻返渡])し|わせ)(?![たてらるれな])"
    unit = f"(?:{ORDINAL}の?|{words['hiragana_nouns']}|{kanji}(?:{okurigana})?|{KATAKANA}|{LATIN})"
    joiner = f"[ ・/-](?={KATAKANA}|{LATIN})"
    noun = f"{unit}(?:{unit}|{joiner}){TERM_REPETITION}+"
    modified_noun = f"{words['adnominal_endings']}{noun}"
    return (
        f"(?:(?P<marker>{marker})の?)?{quantifiers}"
        f"(?P<term>(?P<core>{noun})(?(marker)(?:{modified_noun})?))"
        f"(?={OPTIONAL_NUMERAL}(?P<introducer>{words['introducers']})?)"
        f"|{words['function_words']}"
    )


def build_korean_pattern() -> str:
    """A term runs up to the next particle, verb ending or function word."""
    words = WORD_PATTERNS[Language.KO]
    marker = f"(?<!{HANGUL}){words['markers']}"
    count = rf"(?:{NUMBER}|복수|다수)\s?{words['counters']}?(?:\s?이상)?의"
    quantifier = rf"(?:{count}|{words['quantifiers']})\s"
    particle = (
        f"(?:{words['particles']}|{words['case_particles']}{words['focus_particles']}{{0,2}})"
    )
    ending = f"(?:{particle}|{words['adnominal_endings']}|{words['verb_endings']})(?!{HANGUL})"
    function_word = f"{words['function_words']}{particle}?(?!{HANGUL})"
    amount = r"[0-9]{1,6}(?:\.[0-9]|\s?(?:%|중량))"
    next_word = rf"\s(?:{function_word}|{marker}|{quantifier}|{ending}|{amount})"
    punctuation = r"\s?(?:[^\w\s/-]|$)"
    boundary = f"들?(?:{ending}|{next_word}|{punctuation})"
    unit = rf"(?>{words['nouns']}|[\w\s/-])"
    noun_start = rf"(?=\w)(?!{marker}|{function_word}|{ending})"
    noun = f"{noun_start}{unit}{unit}{TERM_REPETITION}?(?={boundary})"
    modified_noun = rf"{words['adnominal_endings']}\s{noun}"
    return (
        rf"(?:(?P<marker>{marker})의?\s?|(?<![\w)]))(?:{quantifier}){{0,3}}+"
        f"(?P<term>(?P<core>{noun})(?(marker)(?:{modified_noun})?))"
        f"(?=들?{OPTIONAL_NUMERAL}(?P<introducer>{words['introducers']})?)"
    )
