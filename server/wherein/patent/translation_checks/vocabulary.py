"""Loads words/<language>.toml. Its word lists are comma-separated."""

import re
import tomllib
from enum import StrEnum
from importlib.resources import files

from pydantic import BaseModel

from wherein.patent.languages import Language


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


def load_vocabulary(language: Language) -> Vocabulary:
    path = files("wherein.patent.translation_checks") / "words" / f"{language}.toml"
    return Vocabulary.model_validate(tomllib.loads(path.read_text("utf-8")))


VOCABULARIES = {language: load_vocabulary(language) for language in Language}
