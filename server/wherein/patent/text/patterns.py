"""Building blocks of the regular expressions that read patent text."""

import re

# Possessive, so that a long run of whitespace is never backtracked.
SPACE = r"\s*+"
NO_MATCH = r"(?!)"
# Matches before any CJK character. Before a long alternation, it rejects most indexes early.
WORD_START = r"(?![A-Za-z](?<=[A-Za-z]{2})|\W|\d(?<=\d\d))"


def match_words(word_list: str) -> str:
    """Return a pattern for any whole English phrase of `word_list`, across line wraps."""
    phrases = [r"\s++".join(map(re.escape, word.split())) for word in split_word_list(word_list)]
    return rf"(?:(?<![A-Za-z])(?:{'|'.join(phrases)})(?![A-Za-z]))"


def match_cjk_words(word_list: str) -> str:
    """Return a pattern for any phrase of `word_list`, with stray whitespace as in a PDF's text."""
    phrases = [
        SPACE.join(map(re.escape, word.replace(" ", ""))) for word in split_word_list(word_list)
    ]
    return f"(?:{'|'.join(phrases)})"


def split_word_list(word_list: str) -> list[str]:
    """Return the comma-separated phrases of `word_list`, longest first."""
    return sorted((" ".join(word.split()) for word in word_list.split(",")), key=len, reverse=True)
