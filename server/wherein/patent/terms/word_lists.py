"""Loads words/<language>.toml, in which each value is a whitespace-separated list of words."""

import re

from wherein.patent.languages import Language
from wherein.patent.locales import load_locales


def build_alternation(words: frozenset[str], language: Language) -> str:
    """Return a pattern for any of `words`, longest first. `_` stands for optional whitespace."""
    # Korean keeps its whitespace when matched, and a hard line wrap can fall inside a word.
    gap = r"\n?+" if language is Language.KO else ""
    patterns = [
        gap.join(map(re.escape, word)).replace("_", r"\s*+")
        for word in sorted(words, key=len, reverse=True)
    ]
    # The lookahead rejects most positions without trying each word.
    initials = re.escape("".join({word[0] for word in words}))
    return f"(?:(?=[{initials}])(?:{'|'.join(patterns)}))"


WORD_LISTS = {
    language: {name: frozenset(words.split()) for name, words in table.items()}
    for language, table in load_locales("wherein.patent.terms", dict[str, str], "words").items()
}
WORD_PATTERNS = {
    language: {name: build_alternation(words, language) for name, words in word_lists.items()}
    for language, word_lists in WORD_LISTS.items()
}
