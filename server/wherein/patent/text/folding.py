"""Folds width, case and whitespace, so that one pattern matches every spelling."""

import re
from bisect import bisect_right

from wherein.patent.languages import UNSPACED_LANGUAGES, Language
from wherein.patent.text.spans import Span

# Soft hyphen, zero-width space, word joiner and byte order mark.
INVISIBLE_CHARACTERS = "\u00ad\u200b\u2060\ufeff"
INVISIBLE_CHARACTER = re.compile(f"[{INVISIBLE_CHARACTERS}]")

FULL_WIDTH_OFFSET = 0xFEE0
WIDTH_TABLE = {
    **{code + FULL_WIDTH_OFFSET: code for code in range(ord("!"), ord("~") + 1)},
    **str.maketrans("\u3000\u00a0〜∼､｡\u2010\u2011\u2012\u2013\u2014\u2212", "  ~~、。------"),
}
FOLDABLE_CHARACTER = re.compile(f"[{''.join(map(chr, WIDTH_TABLE))}]")


def fold_width(text: str) -> str:
    """Replace full-width forms and dashes with ASCII. Unlike NFKC, this preserves every index."""
    if text.isascii():
        return text
    # Several times faster than `text.translate`, which looks up every character.
    for character in set(FOLDABLE_CHARACTER.findall(text)):
        text = text.replace(character, character.translate(WIDTH_TABLE))
    return text


def fold_characters(text: str) -> str:
    """Return `text` half-width and lowercase, with every index preserved."""
    # The lowercase of İ is two code points.
    return fold_width(text).replace("İ", "I").lower()


def collapse_whitespace(text: str, language: Language) -> str:
    """Return `text` on one line. In Chinese and Japanese, a line break leaves no space."""
    line_separator = "" if language in UNSPACED_LANGUAGES else " "
    return re.sub(r"\s+", lambda run: line_separator if "\n" in run[0] else " ", text)


class FoldedText:
    """`source` after `fold_characters`, without the matches of `ignored`."""

    def __init__(self, source: str, ignored: re.Pattern[str]) -> None:
        self._gap_indexes = [0]
        self._removed_counts = [0]
        self.text = ignored.sub(self._record_gap, fold_characters(source))

    def _record_gap(self, match: re.Match[str]) -> str:
        removed_count = self._removed_counts[-1] + len(match[0])
        self._gap_indexes.append(match.end() - removed_count)
        self._removed_counts.append(removed_count)
        return ""

    def get_source_index(self, index: int) -> int:
        return index + self._removed_counts[bisect_right(self._gap_indexes, index) - 1]

    def get_source_span(self, start: int, end: int) -> Span:
        return Span(self.get_source_index(start), self.get_source_index(end - 1) + 1)
