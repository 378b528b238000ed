"""Splits a pasted application into its title, abstract, claims and description paragraphs."""

import re
from dataclasses import dataclass
from itertools import pairwise

from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.claims.parser import LINE_FINAL_PERIOD, PARAGRAPH_LABEL, extract_claims
from wherein.patent.draft import Block
from wherein.patent.headings import DESCRIPTION_KINDS, FIELD_CODE, Part, PartKind
from wherein.patent.languages import Language

PARAGRAPH_BREAK = re.compile(r"(?<=[.。．])\n|\n\n")
# Three or more lines such as "10 base". In prose, the numeral follows the name.
NUMERAL_LIST = re.compile(
    r"(?:^\d[^\s.。．]{0,12}+[ \u3000:：…][^\n.。．]{1,60}+(?:\n|\Z)){3,}", re.MULTILINE
)
TITLE_END = re.compile(rf"\n(?:\n|{FIELD_CODE})")
# One or two lines with no sentence punctuation.
UNHEADED_TITLE = re.compile(r"[^\n.。．:：]++(?:\n[^\n.。．:：]++)?")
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
    # The IDs of the paragraphs that describe prior art.
    background_ids: set[str]


def parse_application(text: str, language: Language) -> Application:
    claims, all_parts = extract_claims(text, language)
    parts = [part for part in all_parts if part.text.strip()]
    title = find_title(parts)
    abstract = find_abstract(parts)
    paragraphs = {
        f"paragraph-{number}": paragraph
        for number, paragraph in enumerate(find_paragraphs(parts), start=1)
    }
    return Application(
        title=Block(id="title", text=title) if title else None,
        abstract=Block(id="abstract", text=abstract) if abstract else None,
        claims=claims,
        paragraphs=[Block(id=block_id, text=part.text) for block_id, part in paragraphs.items()],
        background_ids={
            block_id for block_id, part in paragraphs.items() if part.kind is PartKind.BACKGROUND
        },
    )


def list_texts(parts: list[Part], kind: PartKind | None) -> list[str]:
    return [part.text.strip() for part in parts if part.kind is kind]


def find_title(parts: list[Part]) -> str | None:
    """Return the text under a title heading, or else the line before the description starts."""
    if titles := list_texts(parts, PartKind.TITLE):
        return TITLE_END.split(titles[0], maxsplit=1)[0]
    for part, next_part in pairwise(parts):
        if part.kind in (None, PartKind.DESCRIPTION) and next_part.kind in DESCRIPTION_KINDS:
            last_paragraph = PARAGRAPH_BREAK.split(part.text.strip())[-1].strip()
            if UNHEADED_TITLE.fullmatch(last_paragraph):
                return last_paragraph
        # A Chinese title stands under the description's first heading, 说明书, but no later.
        if part.kind in DESCRIPTION_KINDS:
            break
    return None


def find_abstract(parts: list[Part]) -> str | None:
    """An abstract is one paragraph; on a front page, other text follows it without a heading."""
    abstracts = list_texts(parts, PartKind.ABSTRACT)
    if not abstracts:
        return None
    text, subheading_count = SUBHEADING.subn("", abstracts[0])
    paragraph = text if subheading_count else text.split("\n\n")[0]
    end = max((match.end() for match in LINE_FINAL_PERIOD.finditer(paragraph)), default=None)
    return paragraph[:end].strip()


def split_paragraphs(part: Part) -> list[Part]:
    prose = NUMERAL_LIST.sub("", part.text)
    separator = PARAGRAPH_LABEL if PARAGRAPH_LABEL.search(prose) else PARAGRAPH_BREAK
    return [Part(part.kind, text.strip()) for text in separator.split(prose) if text.strip()]


def find_paragraphs(parts: list[Part]) -> list[Part]:
    paragraphs = []
    for part in parts:
        part_paragraphs = split_paragraphs(part)
        is_long = len(part_paragraphs) >= MIN_UNHEADED_PARAGRAPH_COUNT
        if part.kind in DESCRIPTION_KINDS or (part.kind is None and is_long):
            paragraphs += part_paragraphs
    return paragraphs
