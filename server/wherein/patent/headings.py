"""Splits pasted text at the headings of a patent application."""

import re
from enum import Enum
from functools import cache
from typing import NamedTuple

from wherein.patent.languages import Language
from wherein.patent.lexicons import LEXICONS
from wherein.patent.text.folding import INVISIBLE_CHARACTER, fold_width
from wherein.patent.text.patterns import SPACE

PAGE_NUMBER = r"- ?\d{1,4} ?-"
PUBLICATION_NUMBER = r"(?:\d{1,3} )?(?:US|CN|EP|JP|TW|WO) ?\d[\d ,/-]{5,16}[ABCU]\d?"
# The number of a field on the front page of a publication, such as (54) for the title.
FIELD_CODE = r"[(【\[][1-8]\d[)】\]]"
SECTION_NUMBER = r"(?:[\dA-Z]|[IVX]{2,4}|[一二三四五六七八九十])[.、]"
MAX_PAGE_HEADER_LENGTH = 80


class PartKind(Enum):
    """The values are the field names of `HeadingPatterns`."""

    TITLE = "title"
    ABSTRACT = "abstract"
    CLAIMS = "claims"
    BACKGROUND = "background"
    DESCRIPTION = "description"
    OTHER = "other"


DESCRIPTION_KINDS = (PartKind.BACKGROUND, PartKind.DESCRIPTION)


class Part(NamedTuple):
    """The text under one heading. `kind` is None for text that has no heading."""

    kind: PartKind | None
    text: str


@cache
def compile_heading(language: Language) -> re.Pattern[str]:
    words = LEXICONS[language].headings
    prefix = rf"(?:(?P<field>{FIELD_CODE})|[#*]++|{SECTION_NUMBER}|【書類名】){SPACE}"
    name = "|".join(f"(?P<{kind.value}>{getattr(words, kind.value)})" for kind in PartKind)
    claim_count = rf"\(\d{{1,4}}\){SPACE}"
    # Text may follow on the same line after a closing bracket or a colon, or in a numbered field.
    end = r"(?:[】\]>:]++\**+|\**+:?$|(?(field)(?<=\s)|(?!)))"
    return re.compile(
        rf"(?:{prefix}){{0,2}}[【\[<]?{SPACE}(?:{name}){SPACE}(?:{claim_count})?{end}",
        re.IGNORECASE,
    )


@cache
def compile_page_header(language: Language) -> re.Pattern[str]:
    header = f"(?:{PAGE_NUMBER}|{PUBLICATION_NUMBER}|{LEXICONS[language].page_header})"
    return re.compile(f"(?:{header}{SPACE}){{1,3}}", re.IGNORECASE)


def split_at_headings(text: str, language: Language) -> list[Part]:
    """Return the parts in order, without headings, page headers or indentation."""
    heading_pattern = compile_heading(language)
    page_header_pattern = compile_page_header(language)
    groups: list[tuple[PartKind | None, list[str]]] = [(None, [])]
    is_page_header = False
    for raw_line in INVISIBLE_CHARACTER.sub("", text).splitlines():
        line = raw_line.strip()
        folded_line = fold_width(line)
        # Page and margin numbers come with the page header, each on a line of its own.
        is_page_header = len(line) <= MAX_PAGE_HEADER_LENGTH and bool(
            page_header_pattern.fullmatch(folded_line) or (is_page_header and line.isdigit())
        )
        # A lowercase "field" or "claim" alone on a line is a wrapped sentence.
        if not line[:1].islower() and (heading := heading_pattern.match(folded_line)):
            groups.append((PartKind(heading.lastgroup), [line[heading.end() :]]))
        elif not is_page_header:
            groups[-1][1].append(line)
    return [Part(kind, "\n".join(lines).strip()) for kind, lines in groups]
