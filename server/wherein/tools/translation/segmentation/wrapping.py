"""Removes the line breaks that a PDF, OCR or an e-mail program put at the right margin."""

import re
from itertools import accumulate

from wherein.patent.languages import UNSPACED_LANGUAGES, Language

WIDE_RUN = re.compile(r"[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\uff00-\uff60]+")
CLAUSE_END = re.compile(r"(?:[;:；：](?: ?(?:and|or|以及|及|和|或|및|또는))?|と[、，])$")
SENTENCE_END = re.compile(r"[.。．!?！？】][\"”」)）]?$")
LINE = re.compile(r"(?P<text>[^\n]+)(?P<line_break>\n*)")
# In columns; a CJK character takes two.
MARGIN_WIDTHS = range(30, 200)
# Shares of the margin's width. Lines in a proportional font vary, and a label shortens the first.
FULL_LINE_SHARE = 0.9
LONG_LINE_SHARE = 0.6


def measure_width(text: str) -> int:
    return len(text) + sum(map(len, WIDE_RUN.findall(text)))


def has_final_punctuation(line: str) -> bool:
    return bool(SENTENCE_END.search(line) or CLAUSE_END.search(line))


def find_margin_width(text: str) -> int | None:
    """Return the width that `text` is wrapped at, or None when its line breaks are the author's."""
    lines = [(measure_width(line), line) for line in text.split("\n")]
    widths = sorted(width for width, _ in lines)
    half_total = sum(widths) / 2
    margin_width = next(
        width
        for width, total in zip(widths, accumulate(widths), strict=True)
        if total >= half_total
    )
    long_lines = [line for width, line in lines if width >= LONG_LINE_SHARE * margin_width]
    unfinished_count = sum(not has_final_punctuation(line) for line in long_lines)
    is_wrapped = margin_width in MARGIN_WIDTHS and 2 * unfinished_count >= len(long_lines)
    return margin_width if is_wrapped else None


def is_wrapped_line(line: re.Match[str], margin_width: int) -> bool:
    text = line["text"]
    share = measure_width(text) / margin_width
    precedes_label = line.string.startswith("【", line.end())
    if share < LONG_LINE_SHARE or precedes_label or CLAUSE_END.search(text):
        return False
    # A full line is wrapped despite one sign of a paragraph's end, but not despite both.
    sign_count = bool(SENTENCE_END.search(text)) + (len(line["line_break"]) > 1)
    return sign_count <= (share >= FULL_LINE_SHARE)


def get_separator(last_character: str, next_character: str, language: Language) -> str:
    if last_character == "-":
        return ""
    pair = last_character + next_character
    return " " if language not in UNSPACED_LANGUAGES or (pair.isascii() and pair.isalnum()) else ""


def unwrap_lines(text: str, margin_width: int | None, language: Language) -> str:
    def join_line(line: re.Match[str]) -> str:
        if margin_width is None or line.end() == len(text):
            return line[0]
        if not is_wrapped_line(line, margin_width):
            return line[0]
        return line["text"] + get_separator(line["text"][-1], text[line.end()], language)

    return LINE.sub(join_line, text)
