"""Splits text at the headings of a patent application, keeping the headings and page headers."""

from dataclasses import dataclass, field
from typing import NamedTuple

from wherein.patent.headings import (
    MAX_PAGE_HEADER_LENGTH,
    Part,
    PartKind,
    compile_heading,
    compile_page_header,
)
from wherein.patent.languages import Language
from wherein.patent.text.folding import INVISIBLE_CHARACTER, fold_width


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


def is_page_header(line: str, language: Language) -> bool:
    pattern = compile_page_header(language)
    return len(line) <= MAX_PAGE_HEADER_LENGTH and bool(pattern.fullmatch(fold_width(line)))


def split_sections(text: str, language: Language) -> SectionedText:
    sections = [SourceSection()]
    page_headers = []
    is_header = False
    for line in map(str.strip, INVISIBLE_CHARACTER.sub("", text).splitlines()):
        section = sections[-1]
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
