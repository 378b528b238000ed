"""Loads words/<language>.toml. Its word lists are comma-separated."""

import re
from enum import StrEnum

from pydantic import BaseModel

from wherein.patent.locales import load_locales


class TransitionClass(StrEnum):
    """Whether a claim allows parts that it does not list."""

    OPEN = "open"
    CLOSED = "closed"
    PARTLY_CLOSED = "partly_closed"


class TransitionPatterns(BaseModel):
    """They match lowercase text. A Markush group's "consisting of" is not `standard`."""

    standard: re.Pattern[str]
    # Other wording that a standard phrase may correctly be translated to or from.
    equivalent: re.Pattern[str]


class Vocabulary(BaseModel):
    # The number of English letters that one of the language's characters translates to.
    character_weight: float
    # Words that make the preceding number a count: 2つ, 两个.
    counters: str = ""
    # Words that absorb the preceding digit into a term: 2値 is "binary".
    compound_suffixes: str = ""
    # Words that another language may write with a digit: "pair", "March".
    implied_numbers: dict[int, str]
    transitions: dict[TransitionClass, TransitionPatterns]
    # False where the closed transition also means "made of", as からなる does.
    is_closed_transition_unambiguous: bool = False
    regional_terms: dict[str, str] = {}


VOCABULARIES = load_locales("wherein.patent.translation_checks", Vocabulary, "words")
