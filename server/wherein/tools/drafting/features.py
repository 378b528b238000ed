"""Traces each claimed feature to the user's own words."""

import re
from collections.abc import Sequence

from wherein.patent.checks.additions import find_feature_name
from wherein.patent.claims.references import find_claim_references
from wherein.patent.draft import Claim, Feature
from wherein.patent.languages import Language
from wherein.tools.drafting.normalization import normalize_phrase
from wherein.tools.drafting.replies import ClaimReply, FeatureReply
from wherein.tools.quote_lookup import look_up_quote

CLAUSE_DELIMITER = re.compile(r"[\n，；：。、]|[,;:.](?!\d)")


def verify_feature(reply: FeatureReply, number: int, disclosure: str) -> Feature:
    """Keep the quote, as `disclosure` spells it, only if it occurs there."""
    match = look_up_quote(reply.quote or "", [disclosure])
    quote = match.wording if match else None
    return Feature(id=f"f{number}", name=normalize_phrase(reply.name), quote=quote)


def find_main_clause(claim_text: str, language: Language) -> str:
    """Return the longest clause, preferring those that cite no claim."""
    clauses = filter(None, map(str.strip, CLAUSE_DELIMITER.split(claim_text)))
    return max(
        clauses,
        key=lambda clause: (not find_claim_references(clause, language), len(clause)),
        default=claim_text,
    )


def list_named_additions(claim_text: str, features: Sequence[Feature]) -> list[Feature]:
    """Return the unquoted features that the checks can mark, since the claim has their names."""
    return [
        feature
        for feature in features
        if feature.quote is None and find_feature_name(feature.name, claim_text)
    ]


def is_traceable(claim_text: str, features: Sequence[Feature]) -> bool:
    is_fully_quoted = bool(features) and all(feature.quote for feature in features)
    return is_fully_quoted or bool(list_named_additions(claim_text, features))


def link_features(
    replies: Sequence[ClaimReply],
    outline_features: Sequence[Feature],
    disclosure: str,
    language: Language,
) -> tuple[list[Claim], list[Feature]]:
    """Return the claims, and `outline_features` extended by those that only the claims name.

    A claim that cannot be traced gets an unquoted feature, so it is reported as an AI addition.
    """
    features = list(outline_features)
    claims = []
    for reply in replies:
        recited = [feature for feature in outline_features if feature.id in reply.feature_ids]
        for other_feature in reply.other_features:
            features.append(verify_feature(other_feature, len(features) + 1, disclosure))
            recited.append(features[-1])
        if not is_traceable(reply.text, recited):
            clause = FeatureReply(name=find_main_clause(reply.text, language), quote=None)
            features.append(verify_feature(clause, len(features) + 1, disclosure))
            recited.append(features[-1])
        # An addition counts wherever it is named, whether or not the model declares it.
        recited += list_named_additions(reply.text, outline_features)
        feature_ids = list(dict.fromkeys(feature.id for feature in recited))
        claims.append(Claim(id=f"claim-{reply.number}", text=reply.text, feature_ids=feature_ids))
    return claims, features
