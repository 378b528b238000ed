"""Selects the passages of a long disclosure that one part of the description needs."""

from collections.abc import Sequence

from wherein.core.limits import MAX_DESCRIPTION_LENGTH
from wherein.patent.draft import Feature

# The characters of attachment text in one request of the writing stage. Sending all of it to
# each of about 20 concurrent requests would exceed most providers' tokens-per-minute limits.
EXCERPT_BUDGET = 20_000
OMISSION_MARK = "\n[…]\n"


def select_excerpts(disclosure: str, features: Sequence[Feature]) -> str:
    """Return the start of `disclosure`, which has the typed text, and each quote's context."""
    if len(disclosure) <= MAX_DESCRIPTION_LENGTH + EXCERPT_BUDGET:
        return disclosure
    indexes = sorted(disclosure.index(feature.quote) for feature in features if feature.quote)
    radius = EXCERPT_BUDGET // (2 * max(len(indexes), 1))
    end = MAX_DESCRIPTION_LENGTH
    pieces = [disclosure[:end]]
    for index in indexes:
        start = max(index - radius, end)
        if start > end:
            pieces.append(OMISSION_MARK)
        end = max(index + radius, end)
        pieces.append(disclosure[start:end])
    return "".join(pieces)
