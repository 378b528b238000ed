"""Removes the labels, headings and Markdown that models add against their instructions."""

import re
from collections.abc import Iterable

from wherein.patent.claims.parser import PARAGRAPH_LABEL
from wherein.patent.languages import Language
from wherein.patent.layout import SECTION_HEADINGS
from wherein.tools.reply_fields import remove_emphasis

BULLET = re.compile(r"^[*•-] +")
CLAIM_WORD = "(?:claim|权利要求|請求項|청구항)"
# "1)" starts a list of steps, and is no label, if "2)" follows.
LABEL_PARENTHESIS = r"\)(?![\s\S]*\s2\))"
CLAIM_LABEL = re.compile(
    rf"^(?:[\[【]{CLAIM_WORD} ?\d+[\]】]"
    rf"|(?:{CLAIM_WORD} ?)?\d+ ?(?:[.．、:：]|{LABEL_PARENTHESIS})(?!\d))\s*",
    re.IGNORECASE,
)
BLANK_LINE = re.compile(r"\n\s*\n")


def normalize_lines(text: str) -> list[str]:
    lines = (BULLET.sub("", line.strip()) for line in remove_emphasis(text).splitlines())
    return [line for line in lines if line]


def normalize_phrase(text: str) -> str:
    return " ".join(normalize_lines(text))


def normalize_claim(text: str) -> str:
    return CLAIM_LABEL.sub("", "\n".join(normalize_lines(text)))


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
