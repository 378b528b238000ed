"""English articles and plurals, and Korean particles."""

import re

from wherein.patent.terms.english_words import SINGULAR_BY_PLURAL

VOWEL_SOUND = re.compile(
    r"(?!uni(?![nm]|de)|us[ae]|uti|ur[ei]|uart|eu|one\b|u\b|u[sv]b?\b)[aeiou]|hour|8|1[18]\b",
    re.IGNORECASE,
)
# The name of each of these letters starts with a vowel. An acronym is spelled out unless it can be
# read as a word: "an LED" and "an RFID tag", but "a MOSFET".
SPELLED_LETTER = re.compile(r"[FHLMNRSX](?![AEIOUa-z])|LED|[hmnx]-")
PLURAL_BY_SINGULAR = {
    singular: plural
    for plural, singular in SINGULAR_BY_PLURAL.items()
    if not plural.endswith("ae")  # Patents prefer "antennas" and "formulas".
} | {noun: noun for noun in ("means", "series", "species")}
# The last word before any complement: "piece" in "end piece of the rail".
HEAD_NOUN = re.compile(r"\w+(?= (?:of|for) |\W*$)")

# Each pair is the particle after a final consonant and the particle after a vowel.
PARTICLE_PAIRS = [
    ("으로", "로"),
    ("이나", "나"),
    ("은", "는"),
    ("이", "가"),
    ("을", "를"),
    ("과", "와"),
]
FINAL_CONSONANT_COUNT = 28
FINAL_RIEUL = 8
# The Korean name of each letter or digit that ends in a consonant. The others end in a vowel.
KOREAN_READINGS = dict(zip("LMNR013678", "엘엠엔알영일삼육칠팔", strict=True))


def choose_article(noun: str) -> str:
    return "an" if VOWEL_SOUND.match(noun) or SPELLED_LETTER.match(noun) else "a"


def pluralize_word(word: str) -> str:
    if word in PLURAL_BY_SINGULAR:
        return PLURAL_BY_SINGULAR[word]
    if re.search("(?:[sxz]|[cs]h)$", word):
        return f"{word}es"
    return re.sub("(?<=[^aeiou])y$", "ie", word) + "s"


def pluralize_noun(noun: str) -> str:
    return HEAD_NOUN.sub(lambda head: pluralize_word(head[0]), noun, count=1)


def get_final_consonant(noun: str) -> int:
    """Return the Unicode index of the consonant that ends `noun` in Korean, or 0 for a vowel."""
    syllable = KOREAN_READINGS.get(noun[-1].upper(), noun[-1])
    return (ord(syllable) - ord("가")) % FINAL_CONSONANT_COUNT if "가" <= syllable <= "힣" else 0


def inflect_particle(particle: str, noun: str) -> str:
    """Return the form of `particle` that follows `noun`: 스프링을, 슬리브를."""
    final_consonant = get_final_consonant(noun)
    after_consonant, after_vowel = next(pair for pair in PARTICLE_PAIRS if particle in pair)
    if final_consonant == 0 or (final_consonant == FINAL_RIEUL and after_vowel == "로"):
        return after_vowel
    return after_consonant
