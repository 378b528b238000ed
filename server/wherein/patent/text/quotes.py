"""Verifies that a quote from a language model occurs in its source."""

import re
import unicodedata
from array import array
from functools import lru_cache
from typing import NamedTuple

from wherein.patent.text.folding import INVISIBLE_CHARACTERS, fold_width
from wherein.patent.text.spans import Span

QUOTATION_MARKS = "\"'`‘’‚“”„«»‹›「」『』〝〞〟"
# A hyphen after a letter may be a line wrap. One before a digit is a sign or a range.
SIGNIFICANT_RUN = re.compile(
    rf"[^\s{QUOTATION_MARKS}{INVISIBLE_CHARACTERS}-]+|(?<![A-Za-z])-(?=\s?\d)"
)
INSIDE_NUMBER = re.compile(r"(?<=\d)\.?\d|(?<=\d\.)\d")


class SearchText(NamedTuple):
    text: str
    # For each character of `text`, its index in the original.
    source_indexes: "array[int]"


def fold_characters(text: str) -> str:
    # NFKD, unlike NFKC, maps each character independently of its neighbors.
    return unicodedata.normalize("NFKD", text).casefold()


def build_search_text(text: str) -> SearchText:
    pieces = []
    source_indexes = array("I")
    for run in SIGNIFICANT_RUN.finditer(fold_width(text)):
        piece = fold_characters(run[0])
        pieces.append(piece)
        if len(piece) == len(run[0]):
            source_indexes.extend(range(*run.span()))
            continue
        for index, character in enumerate(run[0], start=run.start()):
            source_indexes.extend([index] * len(fold_characters(character)))
    return SearchText("".join(pieces), source_indexes)


# Callers look up many quotes in one source.
build_cached_search_text = lru_cache(maxsize=4)(build_search_text)


def find_quote(quote: str, source: str) -> Span | None:
    """Return the first span of `source` that equals `quote`, or None.

    Case, width, whitespace, hyphenation and quotation marks are ignored. A match that starts or
    ends inside a number is rejected: "5 mm" does not quote "25 mm".
    """
    folded_quote = build_search_text(quote).text
    if not folded_quote:
        return None
    folded_source, source_indexes = build_cached_search_text(source)
    index = folded_source.find(folded_quote)
    while index >= 0:
        span = Span(source_indexes[index], source_indexes[index + len(folded_quote) - 1] + 1)
        if not any(INSIDE_NUMBER.match(source, boundary) for boundary in span):
            return span
        index = folded_source.find(folded_quote, index + len(folded_quote))
    return None
