"""Recovers the columns and the line numbers of a page from the positions of its text."""

import re
from dataclasses import dataclass
from itertools import pairwise, takewhile
from operator import attrgetter

# Distances are multiples of the text height.
MAX_BASELINE_OFFSET = 0.25
MAX_WORD_GAP = 0.4
MIN_LINE_PITCH = 0.6
MAX_COLUMN_EDGE_DISTANCE = 1

# Patent offices number every fifth line.
LINE_NUMBER = re.compile(r"(?<!\S)(?:5|[1-6][05])(?!\S)")
MIN_LINE_NUMBER_COUNT = 3
# A header or a title may cross a margin or a gutter.
MAX_CROSSING_COUNT = 3
MAX_GUTTER_RATIO = 0.025
MIN_FULL_LINE_COUNT = 5
MIN_FULL_LINE_RATIO = 0.3
MAX_HEADER_LINE_COUNT = 2
# A publication number with its date, or the column numbers: no lowercase or CJK word.
HEADER_LINE = re.compile(r"(?!.*(?:\b[a-z]{2}|[\u3040-\ud7a3])).*\d")


@dataclass(frozen=True)
class TextBox:
    """A word or a line. `top` is less than `bottom`."""

    text: str
    left: float
    top: float
    right: float
    bottom: float

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center(self) -> float:
        return (self.left + self.right) / 2


def has_same_baseline(first: TextBox, second: TextBox) -> bool:
    return abs(first.bottom - second.bottom) <= MAX_BASELINE_OFFSET * first.height


def group_lines(boxes: list[TextBox]) -> list[list[TextBox]]:
    lines: list[list[TextBox]] = []
    for box in sorted(boxes, key=attrgetter("bottom")):
        if not lines or not has_same_baseline(lines[-1][-1], box):
            lines.append([])
        lines[-1].append(box)
    return [sorted(line, key=attrgetter("left")) for line in lines]


def format_line(line: list[TextBox]) -> str:
    return " ".join(box.text for box in line)


def list_header_lines(boxes: list[TextBox]) -> list[list[TextBox]]:
    top_lines = group_lines(boxes)[:MAX_HEADER_LINE_COUNT]
    return list(takewhile(lambda line: HEADER_LINE.match(format_line(line)), top_lines))


def list_crossing_boxes(boxes: list[TextBox], x: float) -> list[TextBox]:
    """The space between two words counts as part of them."""
    return [
        box for box in boxes if max(box.left - x, x - box.right) <= MAX_WORD_GAP * box.height / 2
    ]


def is_next_line_number(upper: TextBox, lower: TextBox) -> bool:
    line_count = int(lower.text) - int(upper.text)
    return 0 < line_count * MIN_LINE_PITCH * upper.height <= lower.bottom - upper.bottom


def find_line_numbers(boxes: list[TextBox]) -> list[TextBox]:
    """Return the numbers 5, 10, 15 and so on that stand alone in a margin, five lines apart."""
    numbers = [box for box in boxes if LINE_NUMBER.fullmatch(box.text)]
    numbers.sort(key=attrgetter("bottom"))
    # 10, 20 and 30 alone are more likely the reference numerals of a block diagram.
    for x in {round(number.center) for number in numbers if number.text.endswith("5")}:
        aligned = list_crossing_boxes(numbers, x)
        if (
            len(aligned) >= MIN_LINE_NUMBER_COUNT
            and all(is_next_line_number(*pair) for pair in pairwise(aligned))
            and len(list_crossing_boxes(boxes, x)) <= len(aligned) + MAX_CROSSING_COUNT
        ):
            return aligned
    return []


def is_upright(words: list[TextBox]) -> bool:
    advancing_count = sum(
        has_same_baseline(word, next_word) and word.left < next_word.left
        for word, next_word in pairwise(words)
    )
    return advancing_count > len(words) / 2


def find_gutter(words: list[TextBox], page_width: float) -> range | None:
    """Return the first strip near the page's center that contains only numbers and a header."""
    positions = range(round(0.45 * page_width), round(0.55 * page_width))
    central_words = [
        word
        for word in words
        if not word.text.isdigit() and word.right > positions.start and word.left < positions.stop
    ]

    def is_blank(x: int) -> bool:
        return len(list_crossing_boxes(central_words, x)) <= MAX_CROSSING_COUNT

    start = next(filter(is_blank, positions), None)
    if start is None:
        return None
    strip = range(start, start + round(MAX_GUTTER_RATIO * page_width) + 1)
    return range(start, max(takewhile(is_blank, strip)) + 1)


def is_prose_column(lines: list[list[TextBox]], right_edge: float) -> bool:
    """The lines of a table or a form do not reach the edge, and are read row by row."""
    full_line_count = sum(
        right_edge - line[-1].right <= MAX_COLUMN_EDGE_DISTANCE * line[-1].height for line in lines
    )
    return full_line_count >= max(MIN_FULL_LINE_COUNT, MIN_FULL_LINE_RATIO * len(lines))


def read_two_columns(words: list[TextBox], page_width: float) -> str | None:
    """Return the header, the left column and the right column, or None for another layout."""
    gutter = find_gutter(words, page_width)
    if gutter is None or not is_upright(words):
        return None
    words = [word for word in words if not (word.text.isdigit() and round(word.center) in gutter)]
    header = list_header_lines(words)
    body = set(words).difference(*header)
    center = (gutter.start + gutter.stop) / 2
    left = group_lines([word for word in words if word in body and word.center < center])
    right = group_lines([word for word in words if word in body and word.center >= center])
    if not is_prose_column(left, gutter.start):
        return None
    return "\n".join(map(format_line, header + left + right))


def arrange_lines(lines: list[TextBox]) -> list[str]:
    """Drop the line numbers, and move the header's parts from between the columns to the top."""
    header = list_header_lines(lines)
    margin_boxes = set(find_line_numbers(lines)).union(*header)
    return [*map(format_line, header), *(line.text for line in lines if line not in margin_boxes)]
