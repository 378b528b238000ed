"""Finds the numbers that are written in words or Han numerals."""

import re
from collections.abc import Iterator
from functools import cache

from wherein.patent.languages import Language
from wherein.patent.quantities.number_words import (
    ENGLISH_VALUES,
    HAN_VALUES,
    combine_values,
    convert_han_digits,
    convert_han_number,
)
from wherein.patent.text.patterns import match_cjk_words, match_words, split_word_list
from wherein.patent.text.spans import Span
from wherein.patent.translation_checks.number_mentions import Notation, NumberMention
from wherein.patent.translation_checks.vocabulary import VOCABULARIES

ORDINAL_WORDS = """first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
    thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth"""
ORDINALS = {word: value for value, word in enumerate(ORDINAL_WORDS.split(), start=1)}
VALUES_BY_WORD = ENGLISH_VALUES | ORDINALS
ENGLISH_WORD = re.compile(match_words(", ".join(VALUES_BY_WORD)), re.IGNORECASE | re.ASCII)
ENGLISH_NUMBER = re.compile(
    rf"{ENGLISH_WORD.pattern}(?:(?:(?<=hundred) and)?[ -]{ENGLISH_WORD.pattern}){{0,8}}",
    ENGLISH_WORD.flags,
)

HAN_DIGITS = f"[{''.join(HAN_VALUES)}]{{1,16}}"


def find_english_numbers(text: str) -> Iterator[NumberMention]:
    for match in ENGLISH_NUMBER.finditer(text):
        words = ENGLISH_WORD.findall(match[0].lower())
        values = [VALUES_BY_WORD[word] for word in words]
        notation = Notation.ORDINAL if words[-1] in ORDINALS else Notation.COUNT
        # "Twenty-one" is one number, but "one-third" and "two first arms" have two.
        readings = [{combine_values(values)}, set(map(str, values))]
        yield NumberMention(Span(*match.span()), notation, readings)


@cache
def compile_han_number(language: Language) -> re.Pattern[str]:
    counter = match_cjk_words(VOCABULARIES[language].counters)
    return re.compile(
        rf"(?P<ordinal>第)?(?P<integer>{HAN_DIGITS})(?:[点點](?P<fraction>{HAN_DIGITS}))?"
        rf"(?P<counter>{counter})?"
    )


def find_han_numbers(text: str, language: Language) -> Iterator[NumberMention]:
    for match in compile_han_number(language).finditer(text):
        value = combine_values(HAN_VALUES[digit] for digit in match["integer"])
        # 一二〇 is positional, and 第一二极管 is "first diode".
        readings = [
            {value},
            {convert_han_digits(match["integer"])},
            {convert_han_digits(digit) for digit in match["integer"]},
        ]
        if match["fraction"]:
            readings.append({convert_han_number(match)})
        if match["ordinal"]:
            notation = Notation.ORDINAL
        else:
            # 一个 and 一种 are articles.
            notation = Notation.COUNT if match["counter"] and value != "1" else Notation.IMPLIED
        yield NumberMention(Span(*match.span()), notation, readings)


@cache
def list_implied_values(language: Language) -> dict[str, str]:
    return {
        word.lower(): str(value)
        for value, words in VOCABULARIES[language].implied_numbers.items()
        for word in split_word_list(words)
    }


@cache
def compile_implied_number(language: Language) -> re.Pattern[str]:
    words = ", ".join(list_implied_values(language))
    if language is Language.EN:
        return re.compile(f"(?P<word>{match_words(words)})", ENGLISH_WORD.flags)
    word = f"(?P<word>{'|'.join(split_word_list(words))})"
    if language is Language.KO:
        counter = match_cjk_words(VOCABULARIES[language].counters)
        return re.compile(rf"(?<![\w)]){word}(?P<counter>(?<!한) {counter})?")
    return re.compile(word)


def find_implied_numbers(text: str, language: Language) -> Iterator[NumberMention]:
    for match in compile_implied_number(language).finditer(text):
        # A native Korean numeral is certainly a number only before a counter: 세 개.
        notation = Notation.COUNT if match.lastgroup == "counter" else Notation.IMPLIED
        value = list_implied_values(language)[" ".join(match["word"].lower().split())]
        yield NumberMention(Span(*match.span()), notation, [{value}])


def find_spelled_numbers(folded_text: str, language: Language) -> Iterator[NumberMention]:
    if language is Language.EN:
        yield from find_english_numbers(folded_text)
    else:
        yield from find_han_numbers(folded_text, language)
    yield from find_implied_numbers(folded_text, language)
