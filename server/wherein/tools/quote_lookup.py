"""Finds a model's quote among the texts that a user supplied."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from wherein.patent.languages import Language
from wherein.patent.text.length import CHARACTER_COUNTED_LANGUAGES
from wherein.patent.text.quotes import find_quote

# No input or reply contains NUL, so a match cannot span two texts.
TEXT_SEPARATOR = "\0"
# Models mark a partial quote with an ellipsis, or close it with their own punctuation.
EDGE_CHARACTERS = " \n.…⋯,;:。、，；："
WHITESPACE_RUN = re.compile(r"\s+")


class QuoteMatch(NamedTuple):
    text_index: int
    wording: str


def look_up_quote(quote: str, texts: Sequence[str]) -> QuoteMatch | None:
    """Return the first of `texts` that contains `quote`, with that text's own wording of it."""
    source = TEXT_SEPARATOR.join(texts)
    span = find_quote(quote.strip(EDGE_CHARACTERS), source)
    if span is None:
        return None
    return QuoteMatch(source.count(TEXT_SEPARATOR, 0, span.start), source[span.start : span.end])


def unwrap_lines(text: str, language: Language) -> str:
    line_separator = "" if language in CHARACTER_COUNTED_LANGUAGES else " "
    return WHITESPACE_RUN.sub(lambda run: line_separator if "\n" in run[0] else " ", text)
