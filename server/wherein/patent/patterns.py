"""Building blocks of the regular expressions that read patent text."""

import re

# Possessive, so that a long run of whitespace is never backtracked.
SPACE = r"\s*+"
NO_MATCH = r"(?!)"
# Holds at any CJK character. Put before a long alternation, it rejects most indexes cheaply.
WORD_START = r"(?![A-Za-z](?<=[A-Za-z]{2})|\W|\d(?<=\d\d))"
# Soft hyphen, zero-width space, word joiner and byte order mark.
INVISIBLE_CHARACTERS = "\u00ad\u200b\u2060\ufeff"

FULL_WIDTH_OFFSET = 0xFEE0
WIDTH_TABLE = {
    **{code + FULL_WIDTH_OFFSET: code for code in range(ord("!"), ord("~") + 1)},
    **str.maketrans("\u3000\u00a0〜∼､｡\u2010\u2011\u2012\u2013\u2014\u2212", "  ~~、。------"),
}
FOLDABLE_CHARACTER = re.compile(f"[{''.join(map(chr, WIDTH_TABLE))}]")


def fold_width(text: str) -> str:
    """Replace full-width forms and dashes with ASCII. Unlike NFKC, this preserves every index."""
    if text.isascii():
        return text
    # Several times faster than `text.translate`, which looks up every character.
    for character in set(FOLDABLE_CHARACTER.findall(text)):
        text = text.replace(character, character.translate(WIDTH_TABLE))
    return text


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
