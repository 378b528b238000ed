"""Keeps segments short enough for one request, and few enough that their IDs cost little."""

import re
from collections.abc import Iterator, Sequence

from wherein.patent.text.sentences import SENTENCE_END
from wherein.patent.translation import SegmentKind
from wherein.tools.translation.segmentation.passage import Passage
from wherein.tools.translation.segmentation.wrapping import measure_width

# In columns. A claim is one sentence, so it stays whole as long as the run's deadline allows.
MAX_CLAIM_WIDTH = 5_000
MAX_PARAGRAPH_WIDTH = 2_000
# In order of preference.
BOUNDARIES = [
    re.compile(rf"{SENTENCE_END.pattern}|．(?!\d)"),
    re.compile(r"[\n;；]"),
    re.compile(r"[,，、](?!\d)"),
    re.compile(r"\s"),
]
MAX_UNMERGED_COUNT = 600
MAX_MERGED_LENGTH = 300


def find_split_index(text: str, max_length: int) -> int:
    """Return the last of the best boundaries in the second half of the first `max_length`."""
    for boundary in BOUNDARIES:
        # The extra character lets a pattern see the digit after a decimal point.
        matches = boundary.finditer(text, max_length // 2, max_length + 1)
        if ends := [match.end() for match in matches if match.end() <= max_length]:
            return ends[-1]
    return max_length


def split_long_passage(passage: Passage) -> Iterator[Passage]:
    max_width = MAX_CLAIM_WIDTH if passage.kind is SegmentKind.CLAIM else MAX_PARAGRAPH_WIDTH
    while (width := measure_width(head := passage.text[: max_width + 1])) > max_width:
        index = find_split_index(passage.text, len(head) * max_width // width)
        yield passage._replace(text=passage.text[:index].strip())
        passage = Passage(passage.kind, passage.text[index:].strip())
    yield passage


def merge_short_passages(passages: Sequence[Passage]) -> list[Passage]:
    """Join neighbors only in a text of very many short lines, such as a table or a parts list."""
    if len(passages) <= MAX_UNMERGED_COUNT:
        return list(passages)
    merged = [passages[0]]
    for passage in passages[1:]:
        previous = merged[-1]
        text = f"{previous.text}\n{passage.text}".strip()
        has_claim = SegmentKind.CLAIM in (previous.kind, passage.kind)
        if has_claim or passage.label or len(text) > MAX_MERGED_LENGTH:
            merged.append(passage)
        else:
            merged[-1] = previous._replace(kind=SegmentKind.PARAGRAPH, text=text)
    return merged
