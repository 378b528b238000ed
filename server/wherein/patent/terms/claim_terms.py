"""The terms that each claim introduces, and the paragraphs that mention them."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from wherein.patent.findings import Span
from wherein.patent.languages import Language
from wherein.patent.parsed_claim import ParsedClaim
from wherein.patent.terms import cjk, english
from wherein.patent.terms.english_words import get_lemma
from wherein.patent.terms.key_index import Units
from wherein.patent.terms.word_lists import WORD_LISTS

ENGLISH_WORD = re.compile(r"\w*[^\W\d]\w*")


class ClaimTerm(NamedTuple):
    name: str
    key: Units
    span: Span
    is_reference: bool
    # An element of the invention ("a sleeve"), as opposed to any other noun ("of aluminum").
    is_element: bool


def find_claim_terms(claims: list[ParsedClaim], language: Language) -> list[list[ClaimTerm]]:
    """Return the distinct terms that each claim mentions without a back-reference marker."""
    mentions = [list(find_terms(claim.text, language)) for claim in claims]
    referenced_keys = {term.key for terms in mentions for term in terms if term.is_reference}
    generic_keys = {split_units(noun, language) for noun in WORD_LISTS[language]["generic_nouns"]}
    terms_by_claim = []
    for terms in mentions:
        distinct_terms: dict[Units, ClaimTerm] = {}
        for term in terms:
            if term.key and not term.is_reference and term.key not in generic_keys:
                is_element = term.is_element or term.key in referenced_keys
                distinct_terms.setdefault(term.key, term._replace(is_element=is_element))
        terms_by_claim.append(list(distinct_terms.values()))
    return terms_by_claim


def split_units(text: str, language: Language) -> Units:
    """Normalize `text` for a search that ignores case, number, hyphens and spacing."""
    if language is Language.EN:
        return tuple(map(get_lemma, ENGLISH_WORD.findall(text.lower())))
    return cjk.get_key(text)


def find_terms(text: str, language: Language) -> Iterator[ClaimTerm]:
    return find_english_terms(text) if language is Language.EN else find_cjk_terms(text, language)


def find_english_terms(text: str) -> Iterator[ClaimTerm]:
    for phrase in english.find_phrases(text):
        words = phrase.likely_term
        if english.is_noun(words[-1]):
            span = english.get_span(words)
            name = " ".join(text[slice(*span)].split())
            key = split_units(name, Language.EN)
            is_element = phrase.is_indefinite or phrase.is_quantified
            yield ClaimTerm(name, key, span, phrase.is_reference, is_element)


def find_cjk_terms(text: str, language: Language) -> Iterator[ClaimTerm]:
    # Only Chinese has this list. Its phrases include verbs, which no ending marks.
    noun_suffixes = tuple(WORD_LISTS[language].get("noun_suffixes", ()))
    for phrase in cjk.find_phrases(text, language):
        is_noun = not noun_suffixes or phrase.key.endswith(noun_suffixes)
        if not phrase.is_verbal and (is_noun or len(phrase.key) > 1):
            name = cjk.get_term_text(text, phrase)
            is_element = phrase.is_introduction and is_noun
            yield ClaimTerm(name, phrase.key, phrase.term_span, phrase.is_reference, is_element)
