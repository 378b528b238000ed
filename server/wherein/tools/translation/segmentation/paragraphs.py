"""Splits the text outside the claims into paragraphs and subheadings."""

import re
from collections.abc import Iterator

from wherein.patent.claims.parser import PARAGRAPH_LABEL
from wherein.patent.languages import Language
from wherein.patent.translation import SegmentKind
from wherein.tools.translation.segmentation.passage import Passage
from wherein.tools.translation.segmentation.wrapping import (
    SENTENCE_END,
    measure_width,
    unwrap_lines,
)

# Text that lost its line breaks has its labels between sentences.
INLINE_LABEL = r"(?<=[.。．】])\s*+[\[【［][0０]\d{3,4}[\]】］]"
LABEL = re.compile(f"({PARAGRAPH_LABEL.pattern}|{INLINE_LABEL})", re.MULTILINE)
NON_DIGIT = re.compile(r"\D")
BRACKETED_LINE = re.compile(r"【[^】]+】")
# No list marker, punctuation or formula: "Example 1", but not "110 hinge" or "F = kx".
TITLE_LINE = re.compile(r"(?![a-z\d])\w[^.。．!?！？,，、;；:：=\t]*")
MAX_TITLE_WIDTH = 80


def is_heading(line: str, next_line: str) -> bool:
    """Whether `line`, which starts a paragraph, is a title or a subheading."""
    if BRACKETED_LINE.fullmatch(line):
        return True
    starts_list = bool(next_line) and not SENTENCE_END.search(next_line)
    is_short = measure_width(line) <= MAX_TITLE_WIDTH
    is_continued = next_line[:1].islower()
    return is_short and not starts_list and not is_continued and bool(TITLE_LINE.fullmatch(line))


def split_lines(text: str) -> Iterator[Passage]:
    """A paragraph ends at a blank line or a line-final period; a list stays in one piece."""
    lines = text.split("\n")
    paragraph_lines: list[str] = []
    for line, next_line in zip(lines, [*lines[1:], ""], strict=True):
        if not line:
            continue
        if not paragraph_lines and is_heading(line, next_line):
            yield Passage(SegmentKind.HEADING, line)
            continue
        paragraph_lines.append(line)
        if not next_line or SENTENCE_END.search(line) or BRACKETED_LINE.fullmatch(next_line):
            yield Passage(SegmentKind.PARAGRAPH, "\n".join(paragraph_lines))
            paragraph_lines = []


def split_paragraphs(text: str, margin_width: int | None, language: Language) -> Iterator[Passage]:
    pieces = ["", *LABEL.split(text)]
    for label, body in zip(pieces[::2], pieces[1::2], strict=True):
        passages = split_lines(unwrap_lines(body.strip(), margin_width, language))
        if label:
            first_text = next((passage.text for passage in passages), "")
            number = int(NON_DIGIT.sub("", label))
            yield Passage(SegmentKind.PARAGRAPH, first_text, label.strip(), number)
        yield from passages
