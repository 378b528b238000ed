"""Removes the labels, headings and Markdown that models add against their instructions."""

import re
from collections.abc import Iterable

from wherein.patent.claims.parser import PARAGRAPH_LABEL
from wherein.patent.languages import Language
from wherein.patent.layout import SECTION_HEADINGS
from wherein.tools.reply_fields import remove_claim_label, remove_emphasis

BULLET = re.compile(r"^[*•-] +")
BLANK_LINE = re.compile(r"\n\s*\n")


def normalize_lines(text: str) -> list[str]:
    lines = (BULLET.sub("", line.strip()) for line in remove_emphasis(text).splitlines())
    return [line for line in lines if line]


def normalize_phrase(text: str) -> str:
    return " ".join(normalize_lines(text))


def normalize_claim(text: str) -> str:
    return remove_claim_label("\n".join(normalize_lines(text)))


def is_heading(line: str, language: Language) -> bool:
    headings = {heading.strip("【】") for heading in SECTION_HEADINGS[language].values()}
    return line.startswith(("# ", "##")) or line.strip("【】:：").upper() in headings


def normalize_paragraphs(texts: Iterable[str], language: Language) -> list[str]:
    paragraphs = []
    for text in BLANK_LINE.split("\n\n".join(texts)):
        lines = [line for line in normalize_lines(text) if not is_heading(line, language)]
        paragraphs.append(
            "\n".join(PARAGRAPH_LABEL.sub("", line).lstrip() for line in lines).strip()
        )
    return list(dict.fromkeys(filter(None, paragraphs)))
