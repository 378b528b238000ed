"""Verifies the source quote of a feature."""

from wherein.patent.draft import Feature
from wherein.patent.text.quotes import QuoteIndex
from wherein.tools.drafting.normalization import normalize_phrase
from wherein.tools.drafting.replies import FeatureReply


def verify_feature(reply: FeatureReply, feature_id: str, disclosure_index: QuoteIndex) -> Feature:
    """Keep the quote, as the disclosure spells it, only if it occurs there."""
    match = disclosure_index.find_quote(reply.quote or "")
    quote = match.wording if match else None
    return Feature(id=feature_id, name=normalize_phrase(reply.name), quote=quote)
