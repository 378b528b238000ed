"""Ranges of a text: in code points inside the server, and in UTF-16 code units in the API."""

import re
from bisect import bisect_left
from collections.abc import Iterable
from typing import NamedTuple

from wherein.core.schema import Schema
from wherein.patent.caching import cache_in_scope

# The characters that take two UTF-16 code units.
ASTRAL_CHARACTER = re.compile("[\U00010000-\U0010ffff]")


class Span(NamedTuple):
    """A half-open range of code point indexes."""

    start: int
    end: int


class TextRange(Schema):
    """A half-open range of UTF-16 code units, the unit of JavaScript string indexes."""

    start: int
    end: int


# The cache keeps the time linear when one long block has many findings.
@cache_in_scope
def find_astral_indexes(text: str) -> list[int]:
    return [match.start() for match in ASTRAL_CHARACTER.finditer(text)]


def convert_to_text_range(text: str, span: Span) -> TextRange:
    astral_indexes = find_astral_indexes(text)
    start, end = (index + bisect_left(astral_indexes, index) for index in span)
    return TextRange(start=start, end=end)


def replace_spans(text: str, replacements: Iterable[tuple[Span, str]]) -> str:
    """The spans must be in ascending order and must not overlap."""
    pieces = []
    index = 0
    for span, replacement in replacements:
        pieces += [text[index : span.start], replacement]
        index = span.end
    return "".join([*pieces, text[index:]])
