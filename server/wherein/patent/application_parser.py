"""Splits a pasted application into its title, abstract, claims and description paragraphs."""

import re
from dataclasses import dataclass

from wherein.patent.claim_parser import LINE_FINAL_PERIOD, PARAGRAPH_LABEL, extract_claims
from wherein.patent.draft import Block
from wherein.patent.headings import Part, PartKind
from wherein.patent.languages import Language
from wherein.patent.parsed_claim import ParsedClaim

PARAGRAPH_BREAK = re.compile(r"(?<=[.。．])\n|\n\n")
# 【課題】 and 【解決手段】 inside a Japanese abstract.
SUBHEADING = re.compile(r"【[^】\n]{1,20}】")
# Shorter text without a heading is a cover note or a disclaimer, not a description.
MIN_UNHEADED_PARAGRAPH_COUNT = 4


@dataclass(frozen=True)
class Application:
    """A part that the text lacks is None or empty."""

    title: Block | None
    abstract: Block | None
    claims: list[ParsedClaim]
    paragraphs: list[Block]


def parse_application(text: str, language: Language) -> Application:
    claims, all_parts = extract_claims(text, language)
    parts = [part for part in all_parts if part.text.strip()]
    title = find_title(parts)
    abstract = find_abstract(parts)
    return Application(
        title=Block(id="title", text=title) if title else None,
        abstract=Block(id="abstract", text=abstract) if abstract else None,
        claims=claims,
        paragraphs=[
            Block(id=f"paragraph-{number}", text=paragraph)
            for number, paragraph in enumerate(find_paragraphs(parts), start=1)
        ],
    )


def list_texts(parts: list[Part], kind: PartKind | None) -> list[str]:
    return [part.text.strip() for part in parts if part.kind is kind]


def find_title(parts: list[Part]) -> str | None:
    """Return the text under a title heading, or else the line before the description starts."""
    if titles := list_texts(parts, PartKind.TITLE):
        return titles[0].split("\n\n")[0]
    kinds = [part.kind for part in parts]
    if PartKind.DESCRIPTION not in kinds:
        return None
    unheaded_texts = list_texts(parts[: kinds.index(PartKind.DESCRIPTION)], None)
    last_line = unheaded_texts[-1].splitlines()[-1] if unheaded_texts else ""
    return None if LINE_FINAL_PERIOD.search(last_line) else last_line


def find_abstract(parts: list[Part]) -> str | None:
    """An abstract is one paragraph; on a front page, other text follows it without a heading."""
    abstracts = list_texts(parts, PartKind.ABSTRACT)
    if not abstracts:
        return None
    text, subheading_count = SUBHEADING.subn("", abstracts[0])
    paragraph = text if subheading_count else text.split("\n\n")[0]
    end = max((match.end() for match in LINE_FINAL_PERIOD.finditer(paragraph)), default=None)
    return paragraph[:end].strip()


def split_paragraphs(texts: list[str]) -> list[str]:
    paragraphs = []
    for text in texts:
        separator = PARAGRAPH_LABEL if PARAGRAPH_LABEL.search(text) else PARAGRAPH_BREAK
        paragraphs += [paragraph.strip() for paragraph in separator.split(text)]
    return [paragraph for paragraph in paragraphs if paragraph]


def find_paragraphs(parts: list[Part]) -> list[str]:
    unheaded_paragraphs = split_paragraphs(list_texts(parts, None))
    if len(unheaded_paragraphs) < MIN_UNHEADED_PARAGRAPH_COUNT:
        unheaded_paragraphs = []
    return unheaded_paragraphs + split_paragraphs(list_texts(parts, PartKind.DESCRIPTION))
