"""Finds the features that a rewrite adds, and traces each to the user's own words."""

from uuid import uuid4

from wherein.patent.checks.additions import find_feature_name
from wherein.patent.draft import Block, Draft, Feature
from wherein.patent.terms.claim_terms import find_claim_terms
from wherein.patent.text.quotes import QuoteIndex
from wherein.patent.text.sentences import split_clauses
from wherein.tools.drafting.features import verify_feature
from wherein.tools.drafting.replies import FeatureReply


def create_addition(name: str) -> Feature:
    return Feature(id=str(uuid4()), name=name, quote=None)


def find_added_clause(text: str, base_text: str) -> str:
    return max(
        split_clauses(text), key=lambda clause: (clause not in base_text, len(clause)), default=text
    )


def verify_reported_feature(
    reply: FeatureReply, text: str, base_text: str, disclosure_index: QuoteIndex
) -> Feature:
    feature = verify_feature(reply, str(uuid4()), disclosure_index)
    # The checks mark an AI addition at its name, so a paraphrased name would hide it.
    if feature.quote is None and not find_feature_name(feature.name, text):
        return create_addition(find_added_clause(text, base_text))
    return feature


def find_unreported_elements(claim: Block, draft: Draft, known_text: str) -> list[Feature]:
    """Return the elements of `claim` that are not in `known_text`."""
    [terms] = find_claim_terms([claim], draft.language)
    return [
        create_addition(term.name)
        for term in terms
        if term.is_element and not find_feature_name(term.name, known_text)
    ]


def list_added_features(
    replies: list[FeatureReply], block: Block, base_text: str, draft: Draft, disclosure: str
) -> list[Feature]:
    """`block` has the suggested text, which `draft` does not have yet."""
    features = [
        feature
        for feature in draft.features
        if find_feature_name(feature.name, block.text)
        and not find_feature_name(feature.name, base_text)
    ]
    known_names = {feature.name.casefold() for feature in draft.features}
    disclosure_index = QuoteIndex([disclosure])
    for reply in replies:
        feature = verify_reported_feature(reply, block.text, base_text, disclosure_index)
        if feature.name.casefold() not in known_names:
            known_names.add(feature.name.casefold())
            features.append(feature)
    if block.id in draft.claim_ids:
        known_text = "\n".join([disclosure, *known_names, *(known.text for known in draft.blocks)])
        features += find_unreported_elements(block, draft, known_text)
    return features
