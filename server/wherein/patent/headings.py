"""Splits pasted text at the headings of a patent application."""

import re
from dataclasses import dataclass, field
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


@dataclass
class SourceSection:
    kind: PartKind | None = None
    heading: str = ""
    lines: list[str] = field(default_factory=list)

    @property
    def part(self) -> Part:
        return Part(self.kind, "\n".join(self.lines).strip())


class SectionedText(NamedTuple):
    sections: list[SourceSection]
    page_headers: list[str]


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


def is_page_header(line: str, language: Language) -> bool:
    pattern = compile_page_header(language)
    return len(line) <= MAX_PAGE_HEADER_LENGTH and bool(pattern.fullmatch(fold_width(line)))


def split_sections(text: str, language: Language) -> SectionedText:
    """Return the sections in order, without indentation, and the page headers apart."""
    sections = [SourceSection()]
    page_headers = []
    is_header = False
    for line in map(str.strip, INVISIBLE_CHARACTER.sub("", text).splitlines()):
        section = sections[-1]
        # A lowercase "field" or "claim" alone on a line is a wrapped sentence.
        heading = None if line[:1].islower() else compile_heading(language).match(fold_width(line))
        kind = PartKind(heading.lastgroup) if heading else None
        # A PDF repeats the claims heading on every page, and page numbers follow the header.
        is_repeated = kind is section.kind is PartKind.CLAIMS and line == section.heading
        is_header = is_repeated or is_page_header(line, language) or (is_header and line.isdigit())
        if is_header:
            page_headers.append(line)
        elif heading:
            end = heading.end()
            sections.append(SourceSection(kind, line[:end].strip(), [line[end:].strip()]))
        else:
            section.lines.append(line)
    return SectionedText(sections, page_headers)
