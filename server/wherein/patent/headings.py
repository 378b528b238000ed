"""Splits pasted text at the headings of a patent application."""

import re
from enum import Enum
from functools import cache
from typing import NamedTuple

from wherein.patent.languages import Language
from wherein.patent.lexicons import LEXICONS
from wherein.patent.patterns import SPACE, fold_width

INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u2060\ufeff]")
PAGE_NUMBER = r"- ?\d{1,4} ?-"
PUBLICATION_NUMBER = r"(?:\d{1,3} )?(?:US|CN|EP|JP|TW|WO) ?\d[\d ,/-]{5,16}[ABCU]\d?"


class PartKind(Enum):
    """The values are the names of the groups in the heading pattern."""

    TITLE = "title"
    ABSTRACT = "abstract"
    CLAIMS = "claims"
    DESCRIPTION = "description"
    OTHER = "other"


class Part(NamedTuple):
    """The text under one heading. `kind` is None for text that has no heading."""

    kind: PartKind | None
    text: str


@cache
def compile_heading(language: Language) -> re.Pattern[str]:
    words = LEXICONS[language].headings
    # Markdown, a section number, a front page's field code, or the JPO's document name tag.
    decoration = (
        rf"(?:[#*]++|\(\d\d\)|(?:\d|[IVX]{{1,4}}|[一二三四五六七八九十])[.、]|【書類名】){SPACE}"
    )
    name = (
        f"(?P<title>{words.title})|(?P<abstract>{words.abstract})|(?P<claims>{words.claims})"
        f"|(?P<description>{words.description})|(?P<other>{words.other})"
    )
    claim_count = rf"\(\d{{1,4}}\){SPACE}"
    # Text may follow on the same line after a closing bracket or a colon.
    end = r"(?:[】\]>:]++\**+|\**+:?$)"
    return re.compile(
        rf"(?:{decoration}){{0,2}}[【\[<]?{SPACE}(?:{name}){SPACE}(?:{claim_count})?{end}",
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
    for raw_line in INVISIBLE_CHARACTERS.sub("", text).splitlines():
        line = raw_line.strip()
        folded_line = fold_width(line)
        if heading := heading_pattern.match(folded_line):
            groups.append((PartKind(heading.lastgroup), [line[heading.end() :]]))
        elif not page_header_pattern.fullmatch(folded_line):
            groups[-1][1].append(line)
    return [Part(kind, "\n".join(lines).strip()) for kind, lines in groups]
