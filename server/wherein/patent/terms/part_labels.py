"""Finds reference numerals in a description, each with the name of the part that it labels."""

import re
from collections.abc import Iterator
from functools import cache
from typing import NamedTuple

from wherein.patent.caching import cache_in_scope
from wherein.patent.languages import Language
from wherein.patent.lexicons import LEXICONS
from wherein.patent.quantities.units import UNIT
from wherein.patent.terms import cjk
from wherein.patent.terms.cjk_patterns import ORDINAL
from wherein.patent.terms.english_words import WORDS, WordClass, classify_word, get_lemma
from wherein.patent.terms.key_index import Units
from wherein.patent.terms.word_lists import WORD_LISTS, WORD_PATTERNS
from wherein.patent.text.folding import fold_width
from wherein.patent.text.spans import Span

MAX_ENGLISH_NAME_LENGTH = 60
MAX_CJK_NAME_LENGTH = 20
YEAR = r"(?:19[5-9]|20[1-3])[0-9]"
NUMERAL = re.compile(rf"(?!{YEAR})[1-9][0-9]{{0,3}}+[a-fA-F]?+['′]?+")
THOUSANDS_GROUP = "(?<![0-9]{3}),[0-9]{3}"
SERIAL_SUFFIX = r"-(?![0-9]{2,4}\b)[0-9]"
REST_OF_NUMBER = f"[0-9A-Za-z×]|[./][0-9]|{THOUSANDS_GROUP}|{SERIAL_SUFFIX}"
# In a legend such as "10: arm 20: sleeve", the name follows its numeral.
LEGEND_COLON = r"\s?:"
NUMBER_AND_WORD = re.compile("[0-9]{1,2} (?P<word>[a-z]+)")
NAME_DELIMITER_CLASSES = (WordClass.BOUNDARY, WordClass.QUANTIFIER, WordClass.VERB)
HEAD_CLASSES = (WordClass.NOUN, WordClass.PLURAL, WordClass.GERUND, WordClass.ABBREVIATION)
PUNCTUATION = "[,.;:)、。]"
PARTICLE = r"[をはが]|[은는을를의]\s"
EARLIER_NUMERAL_END = r"(?<=[^第제\sA-Za-z])[0-9](?![0-9A-Za-z次])"
# Text that cannot be part of the name that follows it, and so needs no parsing.
CJK_NAME_PREFIX = re.compile(f"(?s).*(?:{PUNCTUATION}|{PARTICLE}|{EARLIER_NUMERAL_END})")


class PartName(NamedTuple):
    span: Span
    key: Units
    ordinal: str | None
    is_indefinite: bool


class PartLabel(NamedTuple):
    name: PartName
    numeral_spans: list[Span]  # "arms 102, 104" has two.


# The numeral check and the analysis read the same paragraphs in turn.
@cache_in_scope
def find_description_labels(texts: tuple[str, ...], language: Language) -> list[list[PartLabel]]:
    return [list(find_part_labels(text, language)) for text in texts]


def find_part_labels(text: str, language: Language) -> Iterator[PartLabel]:
    text = fold_width(text)
    for match in compile_numeral_list(language).finditer(text):
        if language is Language.EN:
            name = find_english_name(text, match.start())
        else:
            name = find_cjk_name(text, match.start(), language)
        if name:
            yield PartLabel(name, [Span(*n.span()) for n in NUMERAL.finditer(text, *match.span())])


@cache
def compile_numeral_list(language: Language) -> re.Pattern[str]:
    words = WORD_PATTERNS[language]
    separator = rf"\s?(?:,\s?)?(?:{words['conjunctions']}|{words['range_words']}|,)\s?"
    unit = rf"[ -]?(?:{UNIT}|{LEXICONS[language].counters})"
    numeral = rf"{NUMERAL.pattern}(?!{REST_OF_NUMBER}|{LEGEND_COLON}|{unit})"
    # "2 to 5 mm", but not "the pin 112, 5 mm long".
    rest_of_range = rf"\s?(?![,、]){separator}[0-9.]{{1,8}}{unit}"
    return re.compile(
        rf"(?=[1-9])(?<![0-9A-Za-z.=×*^+/-]){numeral}(?!{rest_of_range})"
        rf"(?:{separator}{numeral}){{0,9}}"
    )


def find_english_name(text: str, numeral_index: int) -> PartName | None:
    context_start = max(0, numeral_index - MAX_ENGLISH_NAME_LENGTH)
    context = text[context_start:numeral_index].rstrip("( \n")
    words: list[str] = []
    start = len(context)
    for word in reversed(context.split()):
        is_punctuated = word.strip('.,;:"“”') != word
        if is_punctuated or classify_word(word.lower()) in NAME_DELIMITER_CLASSES:
            break
        words.insert(0, word.lower())
        start = context.rindex(word, 0, start)
    if not words or classify_word(words[-1]) not in HEAD_CLASSES:
        return None
    key = tuple(map(get_lemma, words))
    if key[-1] in WORDS["numbered_items"] or is_count(words[-1], text, numeral_index):
        return None
    return PartName(
        span=Span(context_start + start, context_start + len(context)),
        key=key,
        ordinal=key[0] if key[0] in WORDS["ordinals"] else None,
        is_indefinite=word.lower() in ("a", "an", "another"),
    )


def is_count(previous_word: str, text: str, number_index: int) -> bool:
    """Tell "holds 4 motors" from "the motor 4 turns" and "the motors 4 turn"."""
    match = NUMBER_AND_WORD.match(text, number_index)
    return match is not None and all(
        classify_word(word) is WordClass.PLURAL for word in (previous_word, match["word"])
    )


def find_cjk_name(text: str, numeral_index: int, language: Language) -> PartName | None:
    start = max(0, numeral_index - MAX_CJK_NAME_LENGTH)
    if prefix := CJK_NAME_PREFIX.match(text, start, numeral_index):
        start = prefix.end()
    name = parse_cjk_name(text[start:numeral_index].rstrip("( \r\n"), language)
    return name and name._replace(span=Span(start + name.span.start, start + name.span.end))


# A description repeats each name many times.
@cache_in_scope
def parse_cjk_name(context: str, language: Language) -> PartName | None:
    """Return the name with which `context` ends, if any."""
    phrases = cjk.find_phrases(context, language)
    if not phrases or phrases[-1].term_span.end < len(context):
        return None
    key = phrases[-1].key
    if key.isdigit() or is_numbered_item(context, language):
        return None
    ordinal = re.search(ORDINAL, key)
    return PartName(
        span=phrases[-1].term_span,
        key=key,
        ordinal=ordinal[0] if ordinal else None,
        is_indefinite=False,
    )


def is_numbered_item(context: str, language: Language) -> bool:
    items = WORD_LISTS[language]["numbered_items"]
    if language is Language.KO:
        return context.split()[-1].lstrip("(") in items
    return context.endswith(tuple(items))
