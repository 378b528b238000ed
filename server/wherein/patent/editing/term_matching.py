"""Finds a term as a whole word, and inflects its replacement to fit the sentence."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from wherein.patent.languages import Language
from wherein.patent.text.spans import Span

# A match must not split a run of one of these scripts: "pin" in "spindle", ピン in スピンドル.
LATIN = "[0-9A-Za-zÀ-ÖØ-öø-ÿ０-９Ａ-Ｚａ-ｚ]"
KATAKANA = "[ァ-ヺーｦ-ﾟ]"
HANGUL = "[가-힣]"
WORD_BOUNDARY = rf"(?!(?<={LATIN}){LATIN}|(?<={KATAKANA}){KATAKANA}|(?<=\d)\.\d|(?<=\d\.)\d)"

VOWEL_SOUND = re.compile(
    r"(?i:(?!uni(?![nm]|de)|us[ae]|uti|ur[ei]|eu|one\b|u\b|u[sv]b?\b)[aeiou]|hour)"
    r"|[FHLMNRSX](?:[A-Z\d]{0,2})\b|8|1[18]\b"
)

# Each pair is the particle after a final consonant and the particle after a vowel.
PARTICLE_PAIRS = [
    ("으로", "로"),
    ("이나", "나"),
    ("은", "는"),
    ("이", "가"),
    ("을", "를"),
    ("과", "와"),
]
VARYING_PARTICLE = rf"으?로|[과와]|(?:이?나|[은는이가을를])(?!{HANGUL})"
KOREAN_WORD_END = (
    rf"(?=(?:들|의|에|서|써|도|는|은|을|만|과|이|인|일|고|며|다|라|부터|까지|보다|마다|처럼|으로"
    rf"|므로|지만|어야|거나){{0,4}}(?!{HANGUL}))"
)
FINAL_CONSONANT_COUNT = 28
FINAL_RIEUL = 8


class Substitution(NamedTuple):
    span: Span
    text: str


def pluralize_noun(noun: str) -> str:
    if re.search("(?:[sxz]|[cs]h)$", noun):
        return f"{noun}es"
    return re.sub("(?<=[^aeiou])y$", "ie", noun) + "s"


def build_phrase_pattern(phrase: str) -> str:
    return r"\s+".join(map(re.escape, phrase.split()))


def match_case(text: str, found: str, term: str) -> str:
    """Give `text` the capitals that `found` has and `term`, as the user typed it, has not."""
    if found.isupper() and len(found) > 1 and not term.isupper():
        return text.upper()
    if found[0].isupper() and not term[0].isupper():
        return text[0].upper() + text[1:]
    return text


def substitute_english(text: str, term: str, replacement: str) -> Iterator[Substitution]:
    # "10s" and "as" are not the plurals of "10" and "a".
    plural = (
        build_phrase_pattern(pluralize_noun(term)) if re.search("[A-Za-z]{2}$", term) else "(?!)"
    )
    pattern = (
        rf"{WORD_BOUNDARY}(?:(?P<article>an?)(?P<space>\s+))?"
        rf"(?P<noun>{build_phrase_pattern(term)}|(?P<plural>{plural})){WORD_BOUNDARY}"
    )
    for match in re.finditer(pattern, text, re.IGNORECASE):
        noun = pluralize_noun(replacement) if match["plural"] else replacement
        noun = match_case(noun, match["noun"], term)
        article = "an" if VOWEL_SOUND.match(replacement) else "a"
        if match["article"] and match["article"].lower() != article:
            article = match_case(article, match["article"], article)
            yield Substitution(Span(*match.span()), article + match["space"] + noun)
        else:
            yield Substitution(Span(*match.span("noun")), noun)


def inflect_particle(particle: str, noun: str) -> str:
    """Return the form of `particle` that follows `noun`: 스프링을, 슬리브를."""
    if not re.fullmatch(HANGUL, noun[-1]):
        return particle
    final_consonant = (ord(noun[-1]) - ord("가")) % FINAL_CONSONANT_COUNT
    after_consonant, after_vowel = next(pair for pair in PARTICLE_PAIRS if particle in pair)
    if final_consonant == 0 or (final_consonant == FINAL_RIEUL and after_vowel == "로"):
        return after_vowel
    return after_consonant


def substitute_korean(text: str, term: str, replacement: str) -> Iterator[Substitution]:
    # The particle agrees with the noun even after a reference numeral: 슬리브(120)를.
    pattern = (
        rf"(?<!{HANGUL}){WORD_BOUNDARY}(?P<noun>{build_phrase_pattern(term)}){WORD_BOUNDARY}"
        rf"(?:(?P<numeral>\([\w, ]{{1,20}}\))?(?P<particle>{VARYING_PARTICLE}))?{KOREAN_WORD_END}"
    )
    for match in re.finditer(pattern, text, re.IGNORECASE):
        particle = match["particle"] and inflect_particle(match["particle"], replacement)
        if particle == match["particle"]:
            yield Substitution(Span(*match.span("noun")), replacement)
        else:
            numeral = match["numeral"] or ""
            yield Substitution(Span(*match.span()), replacement + numeral + particle)


def substitute_uninflected(text: str, term: str, replacement: str) -> Iterator[Substitution]:
    pattern = WORD_BOUNDARY + build_phrase_pattern(term) + WORD_BOUNDARY
    for match in re.finditer(pattern, text, re.IGNORECASE):
        yield Substitution(Span(*match.span()), replacement)


def find_substitutions(
    text: str, term: str, replacement: str, language: Language
) -> list[Substitution]:
    """`term` and `replacement` must not be blank."""
    if language is Language.EN:
        return list(substitute_english(text, term, replacement))
    if language is Language.KO:
        return list(substitute_korean(text, term, replacement))
    return list(substitute_uninflected(text, term, replacement))
