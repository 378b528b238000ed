"""Fixes one translation for each term before any segment is translated."""

import asyncio
from collections.abc import Sequence
from typing import NamedTuple

from pydantic import Field

from wherein.core.schema import InputSchema
from wherein.patent.languages import LANGUAGE_NAMES
from wherein.patent.translation import Direction, GlossaryEntry, GlossaryOrigin, Segment
from wherein.patent.translation_checks.coverage import find_foreign_characters
from wherein.patent.translation_checks.term_index import TermIndex, build_term_key
from wherein.patent.translation_checks.vocabulary import VOCABULARIES
from wherein.tools.context import ToolContext
from wherein.tools.generation import Prompt, generate_reply
from wherein.tools.translation.office_terms import get_office_terms

# Every other request waits for the glossary, so its length is bounded.
MAX_TERM_COUNT = 50
MIN_TERM_COUNT = 8
CHARACTERS_PER_TERM = 300
# An entry with one of these offers alternatives or an explanation instead of one term.
ALTERNATIVE_MARKS = set("/／;；(（")


class TermReply(InputSchema):
    source: str
    target: str


class GlossaryReply(InputSchema):
    subject: str = Field(description="The technical field and the invention, in one short phrase.")
    terms: list[TermReply]


GLOSSARY_PROMPT = Prompt("translation", "glossary", GlossaryReply)


class Glossary(NamedTuple):
    subject: str
    entries: list[GlossaryEntry]


def build_prompt_variables(direction: Direction) -> dict[str, object]:
    return {
        "source_language_name": LANGUAGE_NAMES[direction.source],
        "office_terms": get_office_terms("ambiguous", direction),
        "regional_terms": VOCABULARIES[direction.target].regional_terms,
    }


def compute_max_term_count(source_text: str) -> int:
    return min(MAX_TERM_COUNT, MIN_TERM_COUNT + len(source_text) // CHARACTERS_PER_TERM)


def read_term(term: TermReply, direction: Direction) -> GlossaryEntry | None:
    """Return None for an entry that no correct translation could follow."""
    source_term, target_term = term.source.strip(), term.target.strip()
    for regional_term, replacement in VOCABULARIES[direction.target].regional_terms.items():
        target_term = target_term.replace(regional_term, replacement)
    has_alternatives = ALTERNATIVE_MARKS.isdisjoint(source_term) and (
        not ALTERNATIVE_MARKS.isdisjoint(target_term)
    )
    if (
        not target_term
        or has_alternatives
        or find_foreign_characters(target_term, direction.target)
    ):
        return None
    return GlossaryEntry(
        source_term=source_term, target_term=target_term, origin=GlossaryOrigin.INVENTION
    )


def select_entries(
    terms: Sequence[TermReply], source_text: str, direction: Direction
) -> list[GlossaryEntry]:
    """Return one entry for each term that occurs in `source_text`, in order of first use."""
    office_entries = [
        GlossaryEntry(source_term=source, target_term=target, origin=GlossaryOrigin.OFFICE)
        for source, target in get_office_terms("unambiguous", direction).items()
    ]
    invention_entries = filter(None, (read_term(term, direction) for term in terms))
    entries_by_key: dict[str, GlossaryEntry] = {}
    for entry in (*office_entries, *invention_entries):
        entries_by_key.setdefault(build_term_key(entry.source_term, direction.source), entry)
    entries = {entry.source_term: entry for entry in entries_by_key.values()}
    mentions = TermIndex(entries, direction.source).find_terms(source_text)
    return [entries[term] for term in dict(mentions)]


async def build_glossary(
    context: ToolContext, segments: Sequence[Segment], direction: Direction
) -> Glossary:
    source_text = "\n".join(segment.source_text for segment in segments)
    term_count = compute_max_term_count(source_text)
    reply = await generate_reply(
        context,
        GLOSSARY_PROMPT,
        {"sourceLanguage": direction.source, "text": source_text},
        variables=build_prompt_variables(direction) | {"max_term_count": term_count},
    )
    entries = await asyncio.to_thread(select_entries, reply.terms, source_text, direction)
    return Glossary(reply.subject, entries)
