"""Finds the noun phrases of Chinese, Japanese and Korean text."""

import re
from typing import NamedTuple

from wherein.patent.caching import cache_in_scope
from wherein.patent.languages import Language
from wherein.patent.terms.cjk_patterns import compile_phrase_pattern
from wherein.patent.terms.word_lists import WORD_LISTS
from wherein.patent.text.folding import FoldedText, fold_characters
from wherein.patent.text.spans import Span

# Chinese and Japanese need a space only between Latin words. Others come from PDF layout.
STRAY_WHITESPACE = re.compile(r"\s(?:(?<![a-z]\s)|(?![a-z]))\s*")
REPEATED_WHITESPACE = re.compile(r"\s+(?=\s)")
# 第1の電極 and 第1電極 are one term, as are 압력 센서 and 압력센서.
IGNORED_IN_KEY = re.compile(r"[\s()・の-](?<![^0-9一二三四五六七八九]の)")
# No particle follows a Chinese noun, so an unlisted verb runs on: 弹簧推压. These end the noun.
NOUN_SUFFIXES = {
    language: tuple(WORD_LISTS[language]["noun_suffixes"])
    for language in (Language.ZH_HANS, Language.ZH_HANT)
}
CHINESE_VERB_LENGTH = 2


class Phrase(NamedTuple):
    start: int  # Of the marker, if any.
    term_span: Span
    key: str
    is_reference: bool
    is_introduction: bool


# The antecedent check, the term check and the analysis read the same claims in turn.
@cache_in_scope
def find_claim_phrases(texts: tuple[str, ...], language: Language) -> list[list[Phrase]]:
    return [find_phrases(text, language) for text in texts]


def find_phrases(text: str, language: Language) -> list[Phrase]:
    folded = FoldedText(text, REPEATED_WHITESPACE if language is Language.KO else STRAY_WHITESPACE)
    return [
        Phrase(
            start=folded.get_source_index(match.start()),
            term_span=folded.get_source_span(match.start("term"), find_term_end(match, language)),
            key=get_key(match["core"]),
            is_reference=match["marker"] is not None,
            is_introduction=match["marker"] is None and match["introducer"] is not None,
        )
        for match in compile_phrase_pattern(language).finditer(folded.text)
        if match["term"]
    ]


def find_term_end(match: re.Match[str], language: Language) -> int:
    """Return the index at which the term of `match` ends, before any Chinese verb that runs on."""
    start, end = match.span("term")
    is_delimited = match.string[end : end + 1] in ("", "(", "、")
    if language in NOUN_SUFFIXES and not is_delimited:
        for index in (end, *range(end - CHINESE_VERB_LENGTH, start + 1, -1)):
            if match.string.endswith(NOUN_SUFFIXES[language], start, index):
                return index
    return end


def get_key(text: str) -> str:
    return IGNORED_IN_KEY.sub("", fold_characters(text))


def get_term_text(text: str, phrase: Phrase) -> str:
    return "".join(text[slice(*phrase.term_span)].splitlines())
