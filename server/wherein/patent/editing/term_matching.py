"""Finds a term as a whole word, and inflects its replacement to fit the sentence."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from wherein.patent.languages import Language
from wherein.patent.terms.cjk_patterns import HANGUL
from wherein.patent.terms.inflection import choose_article, inflect_particle, pluralize_noun
from wherein.patent.text.folding import fold_width
from wherein.patent.text.patterns import NO_MATCH
from wherein.patent.text.spans import Span

LETTER = "[A-Za-zÀ-ÖØ-öø-ÿ]"
KATAKANA = "[ァ-ヺーｦ-ﾟ]"
# A match must not split a word or a number: "pin" in "spindle", ピン in スピンドル, 12 in 12.5.
INSIDE_WORD = rf"(?<={LETTER}|\d)(?:{LETTER}|\d)|(?<={KATAKANA}){KATAKANA}|(?<=\d)\.\d|(?<=\d\.)\d"
WORD_BOUNDARY = f"(?!{INSIDE_WORD})"
# In Chinese and Japanese, a reference numeral follows a name directly: LED102.
NUMERAL_START = rf"(?<={LETTER}{{2}})(?=\d\d)"
SENTENCE_START = re.compile(r"^|(?<=\.\s)")


# Inside a sentence, "A" is a label: "phase A winding".
ARTICLE = r"(?-i:an?|(?<![a-z] )A[nN]?)"
VARYING_PARTICLE = rf"으?로|[과와]|(?:이?나|[은는이가을를])(?!{HANGUL})"
KOREAN_WORD_END = (
    rf"(?=(?:들|의|에|서|써|도|는|은|을|만|과|이|인|일|고|며|다|라|부터|까지|보다|마다|처럼|으로"
    rf"|므로|지만|어야|거나){{0,4}}(?!{HANGUL}))"
)


class Substitution(NamedTuple):
    span: Span
    text: str


def build_phrase_pattern(phrase: str, separator: str = r"\s+") -> str:
    """An acronym or a symbol matches only in its own case: "LED" is not "led", nor "Co" "CO"."""
    words = [
        f"(?-i:{re.escape(word)})" if is_acronym(word) else re.escape(word)
        for word in fold_width(phrase).split()
    ]
    return separator.join(words)


def is_acronym(word: str) -> bool:
    return any(map(str.isupper, word[1:] if len(word) > 2 else word))


def match_case(text: str, match: re.Match[str], term: str) -> str:
    """Give `text` the capitals of the matched noun, except those that belong to `term`."""
    noun = match["noun"]
    if noun.isupper() and len(noun) > 1 and not term.isupper():
        return text.upper()
    starts_sentence = SENTENCE_START.match(match.string, match.start("noun"))
    if noun[0].isupper() and (starts_sentence or not term[0].isupper()):
        return text if is_acronym(text.split()[0]) else text[0].upper() + text[1:]
    return text


def substitute_english(text: str, term: str, replacement: str) -> Iterator[Substitution]:
    # "10s" and "as" are not the plurals of "10" and "a".
    plural = (
        build_phrase_pattern(pluralize_noun(term)) if re.search("[A-Za-z]{2}$", term) else NO_MATCH
    )
    pattern = (
        rf"{WORD_BOUNDARY}(?:(?P<article>{ARTICLE})(?P<space>\s+))?"
        rf"(?P<noun>{build_phrase_pattern(term)}|(?P<plural>{plural})){WORD_BOUNDARY}"
    )
    for match in re.finditer(pattern, fold_width(text), re.IGNORECASE):
        noun = pluralize_noun(replacement) if match["plural"] else replacement
        noun = match_case(noun, match, term)
        article = choose_article(replacement)
        if match["article"] and match["article"].lower() != article:
            article = article.capitalize() if match["article"][0].isupper() else article
            yield Substitution(Span(*match.span()), article + match["space"] + noun)
        else:
            yield Substitution(Span(*match.span("noun")), noun)


def substitute_korean(text: str, term: str, replacement: str) -> Iterator[Substitution]:
    # The spaces in a compound noun are optional.
    noun = build_phrase_pattern(term, separator=r"\s*")
    # The particle agrees with the noun even after a reference numeral: 슬리브(120)를.
    pattern = (
        rf"(?<!{HANGUL}){WORD_BOUNDARY}(?P<noun>{noun}){WORD_BOUNDARY}"
        rf"(?:(?P<numeral>\([\w, ]{{1,20}}\))?(?P<particle>{VARYING_PARTICLE}))?{KOREAN_WORD_END}"
    )
    for match in re.finditer(pattern, fold_width(text), re.IGNORECASE):
        particle = match["particle"] and inflect_particle(match["particle"], replacement)
        if particle == match["particle"]:
            yield Substitution(Span(*match.span("noun")), replacement)
        else:
            numeral = text[match.end("noun") : match.start("particle")]
            yield Substitution(Span(*match.span()), replacement + numeral + particle)


def substitute_uninflected(text: str, term: str, replacement: str) -> Iterator[Substitution]:
    pattern = f"{WORD_BOUNDARY}{build_phrase_pattern(term)}(?:{WORD_BOUNDARY}|{NUMERAL_START})"
    for match in re.finditer(pattern, fold_width(text), re.IGNORECASE):
        yield Substitution(Span(*match.span()), replacement)


def find_substitutions(
    text: str, term: str, replacement: str, language: Language
) -> list[Substitution]:
    """`term` and `replacement` must not be blank. Width is ignored: LED matches ＬＥＤ."""
    if language is Language.EN:
        return list(substitute_english(text, term, replacement))
    if language is Language.KO:
        return list(substitute_korean(text, term, replacement))
    return list(substitute_uninflected(text, term, replacement))
