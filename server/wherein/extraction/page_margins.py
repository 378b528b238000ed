"""Removes page numbers and running headers, which would otherwise end up inside a claim.

A line that could also be content, such as a bare number, is removed only when other pages repeat or
continue it.
"""

import re
from collections import Counter
from itertools import dropwhile

# A Chinese gazette page ends with four such lines.
MARGIN_LINE_COUNT = 4
# Japanese and European gazettes store a page's line numbers together, beside its header.
LINE_NUMBER_BLOCK = re.compile(
    r"^(?:10\s+20\s+30\s+40(?:\s+50)?|5\s+10\s+15\s+20\s+25\s+30\s+35\s+40\s+45\s+50\s+55) *$\n?",
    re.MULTILINE,
)
DASHED_LABEL = r"[-–—] ?\d{1,3} ?[-–—]"
ENGLISH_LABEL = r"(?i:page) \d+(?: of \d+)?"
# "权利要求书 1/2 页", and "第 1 頁，共 2 頁(發明說明書)".
CNIPA_LABEL = r"[\u4e00-\u9fff\s]{0,12}\d+ ?/ ?\d+ ?页"
CHINESE_LABEL = r"第 ?\d+ ?[页頁][ ,，/]*(?:共 ?\d+ ?[页頁] ?(?:\(\w+\))?)?"
PAGE_LABEL = re.compile(f"{DASHED_LABEL}|{ENGLISH_LABEL}|{CNIPA_LABEL}|{CHINESE_LABEL}")
# "7", "(7)", "7/20", or the two column numbers of a US patent.
PAGE_NUMBER = re.compile(r"\(?(\d{1,3})\)?(?:(?: ?/ ?| )\d{1,3})?")
# The number of a publication or a docket, such as "US 10,123,456 B2".
DOCUMENT_NUMBER = re.compile(r"[^\W\d][ .:-]*\d[\d,/ -]{4,}\d|(?i:docket|dkt).*\d")
PAGE_NUMBER_IN_HEADER = re.compile(rf"^\(?\d{{1,3}}\)? | \d{{1,3}}(?= PCT|$)|{CNIPA_LABEL}|\s")
SENTENCE = re.compile(r"\b[a-z]{3}|[，。；]|[.,;]$")
MAX_HEADER_LENGTH = 60
MIN_HEADER_PAGE_COUNT = 3


def list_margin_lines(lines: list[str]) -> list[str]:
    return [line.strip() for line in lines[:MARGIN_LINE_COUNT] + lines[-MARGIN_LINE_COUNT:]]


def get_header_key(line: str) -> str | None:
    """Return the part that is the same on every page, or None for a line that is no header."""
    is_header = len(line) <= MAX_HEADER_LENGTH and DOCUMENT_NUMBER.search(line)
    return PAGE_NUMBER_IN_HEADER.sub("", line) if is_header and not SENTENCE.search(line) else None


def get_page_number(line: str) -> int | None:
    match = PAGE_NUMBER.fullmatch(line)
    return int(match[1]) if match else None


def predict_page_numbers(margins: list[list[str]], page_index: int) -> set[int]:
    """Return the page and column numbers that continue those on the adjacent pages."""
    return {
        number + step * (page_index - index)
        for index in (page_index - 1, page_index + 1)
        if 0 <= index < len(margins)
        for number in filter(None, map(get_page_number, margins[index]))
        for step in (1, 2)
    }


def remove_line_number_blocks(page_texts: list[str]) -> list[str]:
    numbered_count = sum(bool(LINE_NUMBER_BLOCK.search(text)) for text in page_texts)
    if numbered_count < max(2, len(page_texts) / 4):
        return page_texts
    return [LINE_NUMBER_BLOCK.sub("", text, count=1) for text in page_texts]


def trim_lines(lines: list[str], removable_lines: set[str]) -> list[str]:
    def is_removable(line: str) -> bool:
        return line.strip() in removable_lines or not line.strip()

    lines = list(dropwhile(is_removable, lines))
    return list(dropwhile(is_removable, reversed(lines)))[::-1]


def remove_margin_text(page_texts: list[str]) -> list[str]:
    pages = [text.splitlines() for text in remove_line_number_blocks(page_texts)]
    margins = [list_margin_lines(lines) for lines in pages]
    header_keys = [set(filter(None, map(get_header_key, lines))) for lines in margins]
    page_counts = Counter(key for keys in header_keys for key in keys)
    results = []
    for index, lines in enumerate(pages):
        page_numbers = predict_page_numbers(margins, index)
        # The first page keeps its header, which identifies the document.
        running_keys = {
            key for key in header_keys[index] if index and page_counts[key] >= MIN_HEADER_PAGE_COUNT
        }
        removable_lines = {
            line
            for line in margins[index]
            if PAGE_LABEL.fullmatch(line)
            or get_page_number(line) in page_numbers
            or get_header_key(line) in running_keys
        }
        results.append("\n".join(trim_lines(lines, removable_lines)))
    return results
