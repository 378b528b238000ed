"""Resolves back-references along every dependency path."""

from collections.abc import Iterator
from functools import reduce
from operator import and_

from wherein.patent.antecedents.mentions import BackReference, ClaimMentions
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.terms.key_index import Units


def find_unresolved_references(
    claims: list[ParsedClaim], mentions: list[ClaimMentions]
) -> Iterator[tuple[ParsedClaim, BackReference]]:
    """Yield each back-reference that lacks an antecedent on at least one dependency path.

    A claim inherits the intersection of its parents' keys. Key sets are bit masks, because copying
    a set for each of thousands of chained claims is too slow.
    """
    last_references = {
        key: index
        for index, claim_mentions in enumerate(mentions)
        for reference in claim_mentions.references
        for key in reference.keys
    }
    bit_indexes: dict[Units, int] = {}
    masks_by_number: dict[int, int] = {}
    earlier_claims_mask = 0
    for index, (claim, claim_mentions) in enumerate(zip(claims, mentions, strict=True)):
        # A missing, later or deleted parent has its own finding. Any earlier claim may be the one
        # that was meant, so it stands for all of them.
        parent_masks = [masks_by_number.get(n, earlier_claims_mask) for n in claim.parent_numbers]
        mask = reduce(and_, parent_masks) if parent_masks else 0
        for reference in claim_mentions.references:
            start = reference.span.start
            introduced_keys = {
                key
                for key in reference.keys
                if claim_mentions.first_indexes.get(key, start) < start
                or (key in bit_indexes and (mask >> bit_indexes[key]) & 1)
            }
            if not any(map(introduced_keys.issuperset, reference.alternatives)):
                yield claim, reference
        for key in claim_mentions.first_indexes:
            # Only a key that a later claim refers to needs a bit.
            if last_references.get(key, index) > index:
                mask |= 1 << bit_indexes.setdefault(key, len(bit_indexes))
        if not claim.is_deleted:
            masks_by_number[claim.number] = mask
        earlier_claims_mask |= mask
