"""Finds the noun phrases of Chinese, Japanese and Korean text."""

import re
from typing import NamedTuple

from wherein.patent.findings import Span
from wherein.patent.languages import Language
from wherein.patent.terms.cjk_patterns import PHRASE_PATTERNS
from wherein.patent.terms.folded_text import FoldedText, fold_characters

# Chinese and Japanese need a space only between Latin words. Others come from PDF layout.
STRAY_WHITESPACE = re.compile(r"(?<![a-z])\s+|\s+(?![a-z])")
REPEATED_WHITESPACE = re.compile(r"(?<=\s)\s+")
# 第1の電極 and 第1電極 are one term, as are 압력 센서 and 압력센서.
IGNORED_IN_KEY = re.compile(r"[\s()・-]+|(?<=[0-9一二三四五六七八九])の")


class Phrase(NamedTuple):
    span: Span  # Includes the marker and quantifiers.
    term_span: Span
    key: str
    is_reference: bool
    is_introduction: bool
    is_verbal: bool  # `key` is the verb that modifies the noun: 生成 in 生成された信号.


def find_phrases(text: str, language: Language) -> list[Phrase]:
    folded = FoldedText(text, REPEATED_WHITESPACE if language is Language.KO else STRAY_WHITESPACE)
    return [
        Phrase(
            span=folded.get_source_span(*match.span()),
            term_span=folded.get_source_span(*match.span("term")),
            key=get_key(match["core"]),
            is_reference=match["marker"] is not None,
            is_introduction=match["marker"] is None and match["introducer"] is not None,
            is_verbal=match["core"] != match["term"],
        )
        for match in PHRASE_PATTERNS[language].finditer(folded.text)
        if match["term"]
    ]


def get_key(text: str) -> str:
    return IGNORED_IN_KEY.sub("", fold_characters(text))


def get_term_text(text: str, phrase: Phrase) -> str:
    return "".join(text[slice(*phrase.term_span)].splitlines())
