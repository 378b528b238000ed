"""Traces each claim to the user's own words. What cannot be traced becomes an AI addition."""

from collections.abc import Sequence

from wherein.patent.caching import open_cache_scope
from wherein.patent.checks.additions import find_feature_name
from wherein.patent.claims.references import find_claim_references
from wherein.patent.draft import Claim, Feature
from wherein.patent.languages import Language
from wherein.patent.terms.claim_terms import (
    find_claim_terms,
    get_head,
    is_inherent_term,
    split_units,
)
from wherein.patent.terms.word_lists import WORD_LISTS
from wherein.patent.text.scripts import is_written_in
from wherein.patent.text.sentences import split_clauses
from wherein.tools.drafting.features import verify_feature
from wherein.tools.drafting.outline import Outline
from wherein.tools.drafting.replies import ClaimReply


def find_main_clause(claim_text: str, language: Language) -> str:
    """Return the longest clause, preferring those that cite no claim."""
    return max(
        split_clauses(claim_text),
        key=lambda clause: (not find_claim_references(clause, language), len(clause)),
        default=claim_text,
    )


def is_named_addition(feature: Feature, claim_text: str) -> bool:
    """The checks mark an unquoted feature only where a claim has its name."""
    return feature.quote is None and bool(find_feature_name(feature.name, claim_text))


def list_unknown_elements(
    claims: Sequence[Claim], outline: Outline, language: Language
) -> list[list[str]]:
    """Return each claim's elements whose head noun is in neither the disclosure nor the outline."""
    if not is_written_in(outline.disclosure, language):
        return [[] for _ in claims]
    known_texts = [
        outline.disclosure,
        *outline.subjects,
        *(term.name for term in outline.terms),
        *(feature.name for feature in outline.features),
        *WORD_LISTS[language]["generic_nouns"],
    ]
    known_units = split_units("\n".join(known_texts), language)
    return [
        [
            term.name
            for term in terms
            if term.is_element
            and not is_inherent_term(term.key)
            and get_head(term.key) not in known_units
        ]
        for terms in find_claim_terms(claims, language)
    ]


def list_undeclared_additions(
    claim_text: str, declared: Sequence[Feature], unknown_elements: list[str], language: Language
) -> list[str]:
    """Return the phrases of `claim_text` that the `declared` features do not account for."""
    if not declared or not all(
        item.quote or is_named_addition(item, claim_text) for item in declared
    ):
        return [find_main_clause(claim_text, language)]
    declared_names = ";".join(feature.name for feature in declared)
    return [name for name in unknown_elements if not find_feature_name(name, declared_names)]


@open_cache_scope()
def link_features(
    replies: Sequence[ClaimReply], outline: Outline, language: Language
) -> tuple[list[Claim], list[Feature]]:
    """Return the claims, and the outline's features extended by those that only a claim has."""
    claims = [Claim(id=f"claim-{item.number}", text=item.text, feature_ids=[]) for item in replies]
    unknown_elements = list_unknown_elements(claims, outline, language)
    features = list(outline.features)
    for claim, reply, elements in zip(claims, replies, unknown_elements, strict=True):
        recited = [feature for feature in outline.features if feature.id in reply.feature_ids]
        for item in reply.other_features:
            features.append(verify_feature(item, f"f{len(features) + 1}", outline.disclosure_index))
            recited.append(features[-1])
        # An addition counts wherever it is named, whether or not the model declares it.
        recited += [item for item in outline.features if is_named_addition(item, claim.text)]
        for name in list_undeclared_additions(claim.text, recited, elements, language):
            features.append(Feature(id=f"f{len(features) + 1}", name=name, quote=None))
            recited.append(features[-1])
        claim.feature_ids = list(dict.fromkeys(feature.id for feature in recited))
    return claims, features
