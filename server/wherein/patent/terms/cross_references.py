"""Relates each claim to the terms that it inherits and to the paragraphs about its own terms."""

import math
from collections import defaultdict
from typing import NamedTuple

from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.draft import Block
from wherein.patent.languages import Language
from wherein.patent.terms.claim_terms import ClaimTerm, find_claim_terms, split_units
from wherein.patent.terms.key_index import KeyIndex, Units

MAX_PARAGRAPHS_PER_CLAIM = 6
SUFFICIENT_TERM_COUNT = 3
# These keep the time linear in the numbers of claims and paragraphs.
MAX_TERMS_PER_CLAIM = 100
MAX_PARAGRAPHS_PER_TERM = 100


class CrossReferences(NamedTuple):
    # The elements that the claim can refer back to: its own, then its nearest ancestors'.
    available_terms: list[ClaimTerm]
    paragraph_ids: list[str]


def find_cross_references(
    claims: list[ParsedClaim], paragraphs: list[Block], language: Language
) -> list[CrossReferences]:
    terms_by_claim = find_claim_terms(claims, language)
    keys = {term.key for terms in terms_by_claim for term in terms}
    paragraph_indexes = index_paragraphs(keys, paragraphs, language)
    terms_by_number: dict[int, list[ClaimTerm]] = {}
    cross_references = []
    for claim, terms in zip(claims, terms_by_claim, strict=True):
        inherited_terms = intersect_terms(
            [
                terms_by_number[number]
                for number in claim.parent_numbers
                if number in terms_by_number
            ]
        )
        inherited_keys = {term.key for term in inherited_terms}
        new_terms = [term for term in terms if term.key not in inherited_keys]
        elements = [term for term in new_terms if term.is_element]
        terms_by_number[claim.number] = (new_terms + inherited_terms)[:MAX_TERMS_PER_CLAIM]
        available_terms = [term for term in terms_by_number[claim.number] if term.is_element]
        indexes = select_paragraphs([paragraph_indexes[term.key] for term in elements or new_terms])
        cross_references.append(
            CrossReferences(available_terms, [paragraphs[index].id for index in indexes])
        )
    return cross_references


def intersect_terms(term_lists: list[list[ClaimTerm]]) -> list[ClaimTerm]:
    if not term_lists:
        return []
    shared_keys = set.intersection(*({term.key for term in terms} for terms in term_lists))
    return [term for term in term_lists[0] if term.key in shared_keys]


def index_paragraphs(
    keys: set[Units], paragraphs: list[Block], language: Language
) -> dict[Units, set[int]]:
    key_index = KeyIndex(keys)
    paragraph_indexes: dict[Units, set[int]] = {key: set() for key in keys}
    for index, paragraph in enumerate(paragraphs):
        for key, _ in key_index.find_keys(split_units(paragraph.text, language)):
            if len(paragraph_indexes[key]) < MAX_PARAGRAPHS_PER_TERM:
                paragraph_indexes[key].add(index)
    return paragraph_indexes


def select_paragraphs(indexes_by_term: list[set[int]]) -> list[int]:
    """Return the paragraphs that mention half of the terms, or three. Rare terms rank higher."""
    described_terms = [indexes for indexes in indexes_by_term if indexes]
    minimum_count = min(SUFFICIENT_TERM_COUNT, math.ceil(len(described_terms) / 2))
    weights: dict[int, list[float]] = defaultdict(list)
    for indexes in described_terms:
        for index in indexes:
            weights[index].append(1 / len(indexes))
    candidates = [index for index in sorted(weights) if len(weights[index]) >= minimum_count]
    candidates.sort(key=lambda index: -sum(weights[index]))
    return sorted(candidates[:MAX_PARAGRAPHS_PER_CLAIM])
