"""Claim terms that the description never mentions."""

import re

from wherein.patent.caching import open_cache_scope
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.draft import Block
from wherein.patent.findings import Finding, FindingCode, create_finding
from wherein.patent.languages import Language
from wherein.patent.terms.cjk_patterns import ORDINAL
from wherein.patent.terms.claim_terms import (
    ClaimTerm,
    find_claim_terms,
    is_inherent_term,
    split_units,
)
from wherein.patent.terms.english_words import WORDS
from wherein.patent.terms.key_index import KeyIndex, Units


@open_cache_scope()
def check_term_support(
    claims: list[ParsedClaim], paragraphs: list[Block], language: Language
) -> list[Finding]:
    """Report each absent term once, in the first claim that introduces it."""
    introductions: dict[Units, tuple[ParsedClaim, ClaimTerm]] = {}
    for claim, terms in zip(claims, find_claim_terms(claims, language), strict=True):
        for term in terms:
            if term.is_element:
                introductions.setdefault(term.key, (claim, term))
    required_keys = {key: get_required_keys(key) for key in introductions}
    index = KeyIndex(key for keys in required_keys.values() for key in keys)
    described_keys = {
        key
        for paragraph in paragraphs
        for key, _ in index.find_keys(split_units(paragraph.text, language))
    }
    return [
        create_finding(
            FindingCode.TERM_NOT_IN_DESCRIPTION, claim, term.span, claim.number, term=term.name
        )
        for claim, term in introductions.values()
        if not required_keys[term.key] <= described_keys
    ]


def get_required_keys(key: Units) -> set[Units]:
    """Return what a description of the term contains.

    An ordinal is searched apart from its noun, because of "first and second arms".
    """
    if isinstance(key, str):
        return {part for part in re.split(f"({ORDINAL})", key) if part}
    # A description may say "5 mm wide" for "a width".
    if is_inherent_term(key):
        return set()
    words = tuple(word for word in key[:-1] if word not in WORDS["ordinals"])
    return {(*words[-1:], key[-1]), *((word,) for word in key)}
