"""Tokenizes English text, and classifies each word by word list or by suffix."""

import re
from enum import Enum, auto
from typing import NamedTuple

from wherein.patent.caching import cache_in_scope
from wherein.patent.languages import Language
from wherein.patent.terms.word_lists import WORD_LISTS, WORD_PATTERNS

WORDS = WORD_LISTS[Language.EN]
PATTERNS = WORD_PATTERNS[Language.EN]
FUNCTION_WORDS = (
    WORDS["determiners"]
    | WORDS["prepositions"]
    | WORDS["subordinators"]
    | WORDS["auxiliaries"]
    | WORDS["other_function_words"]
)
INHERENT_WORDS = (
    WORDS["inherent_modifiers"] | WORDS["inherent_parts"] | WORDS["inherent_properties"]
)
CONCRETE_NOUNS = WORDS["gerund_nouns"] | WORDS["nouns"]
SINGULAR_BY_PLURAL = {
    plural: singular for singular, plural in (p.split(":") for p in WORDS["irregular_plurals"])
}

WORD = r"[^\W_]+(?:(?:-\n|[-‐‑/'’])[^\W_]+)*"
QUANTIFIER = rf"{PATTERNS['quantifiers']}(?![\w-])"
ABBREVIATION = r"(?<=\w )\((?-i:[A-Z][\w/-]{1,10})\)"
# The numerals of "first (10) and second (12) arms" do not end the phrase.
MODIFIER = f"{PATTERNS['ordinals']}|{PATTERNS['adjectives']}"
NUMBERED_MODIFIER = rf"(?P<modifier>{MODIFIER})\s?\(\d\w*\)"
TOKEN = re.compile(rf"{NUMBERED_MODIFIER}|{QUANTIFIER}|{WORD}|{ABBREVIATION}|\S", re.IGNORECASE)
PLURAL = re.compile(r"\w\w(?<![sui'’])s$")
PLURAL_ENDING = re.compile(r"(?:(?<=ss|ch|sh|zz)e|(?<=x)e)?s$")
IGNORED_IN_LEMMA = re.compile(r"['’]s$|[-‐‑\n()]")


class WordClass(Enum):
    BOUNDARY = auto()  # A function word, a number or punctuation.
    QUANTIFIER = auto()
    ABBREVIATION = auto()  # Or a symbol: "(LED)", and "r" in "a distance r".
    ADJECTIVE = auto()
    ADVERB = auto()
    VERB = auto()
    PARTICIPLE = auto()
    GERUND = auto()
    PLURAL = auto()  # Or a verb in -s.
    NOUN = auto()  # Or any word that no other class fits.


class Token(NamedTuple):
    text: str  # Lowercase.
    lemma: str
    word_class: WordClass
    start: int
    end: int


def get_lemma(word: str) -> str:
    """Return the singular of the lowercase `word`, without hyphens."""
    if not word.isalpha():
        word = IGNORED_IN_LEMMA.sub("", word) or word
    if word in SINGULAR_BY_PLURAL:
        return SINGULAR_BY_PLURAL[word]
    if not word.endswith("s") or word in WORDS["nouns"] or not PLURAL.search(word):
        return word
    return word[:-3] + "y" if word.endswith("ies") else PLURAL_ENDING.sub("", word)


@cache_in_scope
def classify_word(word: str) -> WordClass:
    if re.fullmatch(QUANTIFIER, word):
        return WordClass.QUANTIFIER
    if word in FUNCTION_WORDS or not any(map(str.isalpha, word)):
        return WordClass.BOUNDARY
    if word.startswith("(") or len(word) == 1:
        return WordClass.ABBREVIATION
    if word.rpartition("-")[2] in WORDS["nouns"]:
        return WordClass.NOUN
    if word in WORDS["ordinals"] or word in WORDS["adjectives"]:
        return WordClass.ADJECTIVE
    if get_lemma(word) in WORDS["verbs"]:
        return WordClass.VERB
    if word.endswith("ly"):
        return WordClass.ADVERB
    if word.endswith("ed") or word in WORDS["irregular_participles"]:
        return WordClass.PARTICIPLE
    if word.endswith("ing"):
        return WordClass.GERUND
    if PLURAL.search(word):
        return WordClass.PLURAL
    return WordClass.NOUN


def has_suffix(noun: Token, suffix: re.Pattern[str]) -> bool:
    """Return whether `noun` is derived with `suffix`: "mixing" is, and "spring" is not."""
    return noun.lemma not in CONCRETE_NOUNS and suffix.search(noun.lemma) is not None


def tokenize_text(text: str) -> list[Token]:
    tokens = []
    for match in TOKEN.finditer(text):
        word = (match["modifier"] or match[0]).lower()
        tokens.append(Token(word, get_lemma(word), classify_word(word), *match.span()))
    return tokens
