"""Loads words/<language>.toml, in which each value is a whitespace-separated list of words."""

import re
import tomllib
from collections.abc import Iterable
from importlib.resources import files

from wherein.patent.languages import Language


def load_word_lists(language: Language) -> dict[str, frozenset[str]]:
    source = (files("wherein.patent.terms") / "words" / f"{language}.toml").read_text("utf-8")
    return {name: frozenset(words.split()) for name, words in tomllib.loads(source).items()}


def build_alternation(words: Iterable[str]) -> str:
    """Return a pattern for any of `words`, longest first. `_` stands for optional whitespace."""
    ordered = sorted(words, key=lambda word: (-len(word), word))
    return "(?:" + "|".join(re.escape(word).replace("_", r"\s*") for word in ordered) + ")"


WORD_LISTS = {language: load_word_lists(language) for language in Language}
WORD_PATTERNS = {
    language: {name: build_alternation(words) for name, words in word_lists.items()}
    for language, word_lists in WORD_LISTS.items()
}
