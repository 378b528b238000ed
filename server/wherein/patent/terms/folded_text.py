"""A copy of a text that is easier to match, with a map back to the original's indexes."""

import re
from bisect import bisect_right

from wherein.patent.findings import Span
from wherein.patent.patterns import fold_width


def fold_characters(text: str) -> str:
    """Return `text` half-width and lowercase, with every index preserved."""
    # The lowercase of İ is two code points.
    return fold_width(text).replace("İ", "I").lower()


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
