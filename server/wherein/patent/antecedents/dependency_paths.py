"""Resolves back-references along every dependency path."""

from collections.abc import Iterator
from functools import reduce
from operator import and_

from wherein.patent.antecedents.mentions import BackReference, ClaimMentions
from wherein.patent.parsed_claim import ParsedClaim


def find_unresolved_references(
    claims: list[ParsedClaim], mentions: list[ClaimMentions]
) -> Iterator[tuple[ParsedClaim, BackReference]]:
    """Yield each back-reference that lacks an antecedent on at least one dependency path.

    A claim inherits the intersection of its parents' keys. Key sets are bit masks, because copying
    a set for each of thousands of chained claims is too slow.
    """
    required_keys = {
        key for references, _ in mentions for reference in references for key in reference.keys
    }
    bit_indexes = {key: index for index, key in enumerate(required_keys)}
    masks_by_number: dict[int, int] = {}
    earlier_claims_mask = 0
    for claim, (references, first_indexes) in zip(claims, mentions, strict=True):
        # A missing, later or deleted parent has its own finding. Any earlier claim may be the one
        # that was meant, so it stands for all of them.
        parent_masks = [masks_by_number.get(n, earlier_claims_mask) for n in claim.parent_numbers]
        mask = reduce(and_, parent_masks) if parent_masks else 0
        for reference in references:
            start = reference.span.start
            if not any(
                all(
                    first_indexes.get(key, start) < start or mask >> bit_indexes[key] & 1
                    for key in keys
                )
                for keys in reference.alternatives
            ):
                yield claim, reference
        for key in required_keys.intersection(first_indexes):
            mask |= 1 << bit_indexes[key]
        if not claim.is_deleted:
            masks_by_number[claim.number] = mask
        earlier_claims_mask |= mask
