"""Verifies that a quote from a language model occurs in the texts that the user supplied."""

import re
import unicodedata
from array import array
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from wherein.patent.text.folding import INVISIBLE_CHARACTERS, fold_width

# No input or reply contains NUL.
TEXT_SEPARATOR = "\0"
QUOTATION_MARKS = "\"'`‘’‚“”„«»‹›「」『』〝〞〟"
# A hyphen is significant only as a sign or in a range, and a comma only between digits.
SIGNIFICANT_RUN = re.compile(
    rf"[^\s,、{QUOTATION_MARKS}{INVISIBLE_CHARACTERS}-]+"
    r"|(?<![A-Za-z])-(?=\s?\d)|(?<=\d)[,、](?=\s?\d)"
)
INSIDE_NUMBER = re.compile(r"(?<=\d)\.?\d|(?<=\d\.)\d")
INSIDE_WORD = re.compile(r"(?<=[A-Za-z])[A-Za-z]")
ELLIPSIS = re.compile(r"[(\[]?(?:[…⋯]+|\.{3,}|\. \. \.|・{3})[)\]]?")
# Models close a partial quote with their own punctuation.
EDGE_PUNCTUATION = ".;:。"
# In significant characters. A longer omission could join unrelated statements.
MAX_OMISSION_LENGTH = 200


class QuoteMatch(NamedTuple):
    text_index: int
    # The passage as the text spells it, including any words that the quote omits.
    wording: str


class SearchText(NamedTuple):
    text: str
    # For each character of `text`, its index in the original.
    source_indexes: "array[int]"


def decompose_characters(text: str) -> str:
    # NFKD, unlike NFKC, maps each character independently of its neighbors.
    return unicodedata.normalize("NFKD", text).casefold()


def build_search_text(text: str) -> SearchText:
    pieces = []
    source_indexes = array("I")
    for run in SIGNIFICANT_RUN.finditer(fold_width(text)):
        piece = decompose_characters(run[0])
        pieces.append(piece)
        if len(piece) == len(run[0]):
            source_indexes.extend(range(*run.span()))
            continue
        for index, character in enumerate(run[0], start=run.start()):
            source_indexes.extend([index] * len(decompose_characters(character)))
    return SearchText("".join(pieces), source_indexes)


def split_fragments(quote: str) -> list[str]:
    """Return the search text of each part of `quote` between ellipses."""
    parts = ELLIPSIS.split(fold_width(quote))
    fragments = (build_search_text(part).text.strip(EDGE_PUNCTUATION) for part in parts)
    return [fragment for fragment in fragments if fragment]


class QuoteIndex:
    """Normalizes `texts` once, for any number of lookups.

    A lookup ignores case, width, whitespace, hyphenation, commas and quotation marks. It rejects
    a match that starts inside a word or splits a number: "5 mm" does not quote "25 mm".
    """

    def __init__(self, texts: Iterable[str]) -> None:
        self._source = TEXT_SEPARATOR.join(texts)
        self._search_text, self._source_indexes = build_search_text(self._source)

    def find_quote(self, quote: str) -> QuoteMatch | None:
        fragments = split_fragments(quote)
        if not fragments:
            return None
        for start in self._find_fragment(fragments[0], 0, len(self._search_text)):
            end = self._find_end(fragments[1:], start + len(fragments[0]))
            if end is None:
                continue
            source_start, source_end = self._get_source_range(start, end)
            wording = self._source[source_start:source_end]
            if TEXT_SEPARATOR not in wording:
                return QuoteMatch(self._source.count(TEXT_SEPARATOR, 0, source_start), wording)
        return None

    def _get_source_range(self, start: int, end: int) -> tuple[int, int]:
        return self._source_indexes[start], self._source_indexes[end - 1] + 1

    def _find_fragment(self, fragment: str, start: int, end: int) -> Iterator[int]:
        while (index := self._search_text.find(fragment, start, end)) >= 0:
            start = index + len(fragment)
            boundaries = self._get_source_range(index, start)
            splits_number = any(INSIDE_NUMBER.match(self._source, item) for item in boundaries)
            if not splits_number and not INSIDE_WORD.match(self._source, boundaries[0]):
                yield index

    def _find_end(self, fragments: list[str], index: int) -> int | None:
        """Return the end of the last of `fragments`, if they follow `index` in order."""
        for fragment in fragments:
            limit = index + MAX_OMISSION_LENGTH + len(fragment)
            start = next(self._find_fragment(fragment, index, limit), None)
            if start is None:
                return None
            index = start + len(fragment)
        return index
