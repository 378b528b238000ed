"""The terms that each claim introduces."""

import re
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from wherein.patent.caching import cache_in_scope
from wherein.patent.draft import Block
from wherein.patent.languages import Language
from wherein.patent.terms import cjk, english
from wherein.patent.terms.cjk_patterns import ORDINAL
from wherein.patent.terms.english_words import INHERENT_WORDS, WORDS, get_lemma
from wherein.patent.terms.key_index import Units
from wherein.patent.terms.word_lists import WORD_LISTS
from wherein.patent.text.spans import Span

ENGLISH_WORD = re.compile(r"[^\W\d]\w*")
CJK_NUMBER = re.compile(f"{ORDINAL}|[0-9]+[a-z]*")


CJK_HEAD_LENGTH = 2


class ClaimTerm(NamedTuple):
    name: str
    key: Units
    span: Span
    is_reference: bool
    # An element of the invention ("a sleeve"), as opposed to any other noun ("of aluminum").
    is_element: bool


def find_claim_terms(claims: Sequence[Block], language: Language) -> list[list[ClaimTerm]]:
    """Return the distinct terms that each claim mentions without a back-reference marker."""
    mentions = find_terms(tuple(claim.text for claim in claims), language)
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


# The term check and the analysis read the same paragraphs in turn.
@cache_in_scope
def split_units(text: str, language: Language) -> Units:
    """Normalize `text` for a search that ignores case, number, hyphens and spacing."""
    if language is Language.EN:
        return tuple(map(get_lemma, ENGLISH_WORD.findall(text.lower())))
    return cjk.get_key(text)


def get_head(key: Units) -> str:
    """Return the last word of an English key, or the last two characters of another."""
    return key[-CJK_HEAD_LENGTH:] if isinstance(key, str) else key[-1]


def is_inherent_term(key: Units) -> bool:
    """Whether an English term names what any element has, such as "a width" or "an outer end"."""
    if isinstance(key, str):
        return False
    return key[-1] in WORDS["inherent_properties"] or INHERENT_WORDS.issuperset(key)


def find_terms(texts: tuple[str, ...], language: Language) -> list[list[ClaimTerm]]:
    if language is Language.EN:
        return [
            list(find_english_terms(text, phrases))
            for text, phrases in zip(texts, english.find_claim_phrases(texts), strict=True)
        ]
    return [
        list(find_cjk_terms(text, phrases, language))
        for text, phrases in zip(texts, cjk.find_claim_phrases(texts, language), strict=True)
    ]


def find_english_terms(text: str, phrases: list[english.Phrase]) -> Iterator[ClaimTerm]:
    for phrase in phrases:
        shortest, likely = phrase.possible_terms[0], phrase.likely_term
        # In "a magnet set in the sleeve", only a later back-reference shows where the term ends.
        is_element = shortest == likely and (phrase.is_indefinite or phrase.is_quantified)
        for words in [likely] if phrase.is_reference or shortest == likely else [shortest, likely]:
            if english.is_noun(words[-1]):
                span = english.get_span(words)
                name = " ".join(text[slice(*span)].split())
                key = split_units(name, Language.EN)
                yield ClaimTerm(name, key, span, phrase.is_reference, is_element)


def find_cjk_terms(text: str, phrases: list[cjk.Phrase], language: Language) -> Iterator[ClaimTerm]:
    noun_suffixes = cjk.NOUN_SUFFIXES.get(language)
    for phrase in phrases:
        name = cjk.get_term_text(text, phrase)
        key = cjk.get_key(name)
        # A Chinese phrase without a noun suffix may be a verb.
        is_noun = noun_suffixes is None or key.endswith(noun_suffixes)
        if (is_noun or len(key) > 1) and not CJK_NUMBER.fullmatch(key):
            is_element = phrase.is_introduction and is_noun
            yield ClaimTerm(name, key, phrase.term_span, phrase.is_reference, is_element)
