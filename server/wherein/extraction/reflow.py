"""Turns the printed lines of PDF pages and OCR output back into paragraphs."""

import re
from itertools import pairwise

# PDFium replaces a hyphen at the end of a line, and the line break, with this noncharacter.
LINE_END_HYPHEN = "\ufffe"
UNMARKED_LINE_END_HYPHEN = re.compile(r"(?<=[A-Za-z])- *\r?\n(?=[a-z])")
HYPHENATED_WORD = re.compile(rf"\b([A-Za-z]+){LINE_END_HYPHEN}([a-z]+)")
LATIN_WORD = re.compile(r"[a-z]+(?:-[a-z]+)*")

WIDE_CHARACTER = re.compile("[\u2e80-\ud7a3\uf900-\ufaff\uff00-\uff60]")
UNSPACED_CHARACTER = re.compile("[\u2e80-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uff9f]")
PARAGRAPH_END = re.compile(r"[.:;!?。．：；！？】]$")
BRACKETED_LABEL = r"[\[【〔［]|[(（]\w{1,4}[)）]"
NUMBERED_LABEL = r"\d{1,3} ?[.．、)](?!\d)|청구항 ?\d+\s*$"
BULLET_OR_INDENT = r"[•●○■□◆・*\-–\u3000]"
PARAGRAPH_START = re.compile(f"{BRACKETED_LABEL}|{NUMBERED_LABEL}|{BULLET_OR_INDENT}|$")
# A wrapped line is nearly as wide as the page's long lines. Labels and table cells are narrower.
MIN_WRAPPED_SHARE = 0.8
MIN_WRAPPED_WIDTH = 36


def measure_width(line: str) -> int:
    return len(line) + len(WIDE_CHARACTER.findall(line))


def choose_separator(line: str, next_line: str, wrapped_width: float) -> str:
    is_wrapped = measure_width(line) >= wrapped_width and not PARAGRAPH_END.search(line)
    if not is_wrapped or PARAGRAPH_START.match(next_line):
        return "\n"
    return "" if UNSPACED_CHARACTER.search(line[-1] + next_line[0]) else " "


def unwrap_lines(page_text: str) -> str:
    page_text = UNMARKED_LINE_END_HYPHEN.sub(LINE_END_HYPHEN, page_text)
    lines = [line.rstrip() for line in page_text.splitlines()]
    widths = sorted(measure_width(part) for line in lines for part in line.split(LINE_END_HYPHEN))
    upper_quartile = widths[len(widths) * 3 // 4]
    wrapped_width = max(MIN_WRAPPED_WIDTH, MIN_WRAPPED_SHARE * upper_quartile)
    terminated_lines = [
        line + choose_separator(line, next_line, wrapped_width)
        for line, next_line in pairwise(lines)
    ]
    return "".join(terminated_lines) + lines[-1]


def resolve_hyphens(text: str) -> str:
    """Tell "im-proved" from "spring-loaded" by how the rest of the document spells the word."""
    words = set(LATIN_WORD.findall(text.lower()))
    uses_hyphenation = any("".join(pair).lower() in words for pair in HYPHENATED_WORD.findall(text))

    def join_parts(match: re.Match[str]) -> str:
        compound = "-".join(match.groups())
        is_compound = compound.lower() in words or not uses_hyphenation
        return compound if is_compound else "".join(match.groups())

    return HYPHENATED_WORD.sub(join_parts, text).replace(LINE_END_HYPHEN, "-")


def reflow_pages(page_texts: list[str]) -> str:
    return resolve_hyphens("\n\n".join(unwrap_lines(text) for text in page_texts if text.strip()))
