"""Checks that the whole segment was translated, and into the target language."""

import re
from collections.abc import Iterator
from functools import cache

from wherein.patent.headings import compile_heading
from wherein.patent.languages import Language
from wherein.patent.text.length import count_characters
from wherein.patent.text.scripts import (
    CHARACTER_SETS,
    HAN,
    HANGUL,
    KANA,
    is_written_in,
    list_han_languages,
    mask_quotations,
)
from wherein.patent.text.spans import Span
from wherein.patent.translation import Direction, Segment
from wherein.patent.translation_checks.findings import (
    SegmentFinding,
    SegmentFindingCode,
    create_segment_finding,
)
from wherein.patent.translation_checks.vocabulary import VOCABULARIES

CJK_RUN = re.compile(f"(?:{HAN.pattern}|{KANA.pattern}|{HANGUL.pattern})++")
# Literature is cited in its own language: "Smith et al., J. Mech. 12, 345 (2019)".
CITATION = re.compile(r"\bet al\b|\b(?:[Vv]ol|pp)\.|\((?:19|20)\d\d\)|https?://")
LOWERCASE_WORD = re.compile(r"\b[a-z]{3,}\b(?!\s?[(=]|\.\w)")
# The share of a formula's characters that lowercase words may take.
MAX_WORD_SHARE = 0.35
# One rare character, as in the name of a chemical, is no evidence of the wrong script.
MIN_FOREIGN_CHARACTER_COUNT = 2
# In English letters. Shorter texts vary too much for a comparison of lengths.
MIN_COMPARED_LENGTH = 120
MIN_LENGTH_RATIO = 0.55


def measure_content(text: str, language: Language) -> float:
    """Return the approximate number of letters that `text` would have in English."""
    cjk_count = sum(map(len, CJK_RUN.findall(text)))
    other_count = count_characters(text) - cjk_count
    return other_count + cjk_count * VOCABULARIES[language].character_weight


@cache
def is_foreign_character(character: str, language: Language) -> bool:
    if HANGUL.match(character):
        return language is not Language.KO
    if KANA.match(character):
        return language is not Language.JA
    if language not in CHARACTER_SETS:
        return True
    return language not in list_han_languages(character, may_be_japanese=True)


def find_foreign_characters(text: str, language: Language) -> str:
    """Return each CJK character of `text` that `language` does not use, once."""
    characters = dict.fromkeys("".join(CJK_RUN.findall(text)))
    return "".join(item for item in characters if is_foreign_character(item, language))


def is_formula(text: str) -> bool:
    """Whether `text` is an equation, spectral data or source code, and not prose around one."""
    word_length = sum(map(len, LOWERCASE_WORD.findall(text)))
    return ("=" in text or "{" in text) and word_length < MAX_WORD_SHARE * count_characters(text)


def may_stay_untranslated(segment: Segment, direction: Direction) -> bool:
    """Whether the source is a citation, a formula or a passage in a third language."""
    text = segment.source_text
    if not is_written_in(text, direction.source):
        return True
    return direction.source is Language.EN and (is_formula(text) or bool(CITATION.search(text)))


def is_in_language(text: str, language: Language) -> bool:
    # One English word in capitals, such as CLAIMS, would pass as an acronym in any language.
    if compile_heading(Language.EN).fullmatch(text):
        return language is Language.EN
    if is_written_in(text, language):
        return True
    # A Japanese list of parts can have no kana at all.
    is_han_list = bool(HAN.search(text)) and "。" not in text
    return language is Language.JA and is_han_list and not find_foreign_characters(text, language)


def find_untranslated(segment: Segment, direction: Direction) -> SegmentFinding | None:
    if segment.source_text and not segment.text.strip():
        return create_segment_finding(SegmentFindingCode.MISSING_TRANSLATION, segment)
    if is_in_language(segment.text, direction.target) or may_stay_untranslated(segment, direction):
        return None
    return create_segment_finding(SegmentFindingCode.WRONG_LANGUAGE, segment)


def check_script(segment: Segment, direction: Direction) -> Iterator[SegmentFinding]:
    """Find leftover source words, such as simplified characters in a traditional text."""
    # A translation may give a name or a term in its original script in brackets.
    text = mask_quotations(segment.text)
    foreign = find_foreign_characters(text, direction.target)
    if len(foreign) >= MIN_FOREIGN_CHARACTER_COUNT and (match := re.search(f"[{foreign}]+", text)):
        code = SegmentFindingCode.WRONG_SCRIPT
        yield create_segment_finding(code, segment, None, Span(*match.span()))


def check_length(segment: Segment, direction: Direction) -> Iterator[SegmentFinding]:
    expected_length = measure_content(segment.source_text, direction.source)
    length = measure_content(segment.text, direction.target)
    if expected_length >= MIN_COMPARED_LENGTH and length < MIN_LENGTH_RATIO * expected_length:
        yield create_segment_finding(SegmentFindingCode.INCOMPLETE_TRANSLATION, segment)
