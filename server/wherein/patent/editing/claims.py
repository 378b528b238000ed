"""Inserts, moves and deletes claims. Every reference in the draft follows."""

from collections.abc import Mapping, Sequence
from enum import StrEnum

from wherein.patent.claims.references import get_parent_numbers
from wherein.patent.draft import Claim, Draft
from wherein.patent.editing.blocks import get_claim_number, replace_draft_texts
from wherein.patent.editing.dependencies import ClaimGraph
from wherein.patent.editing.errors import EditError, EditErrorCode
from wherein.patent.editing.ordering import Position, insert_block, remove_block
from wherein.patent.editing.rebasing import Rebaser


class DependentAction(StrEnum):
    """What the deletion of a claim does to the claims that depend on it."""

    REPARENT = "reparent"
    DELETE = "delete"


def reorder_claims(
    draft: Draft, claims: list[Claim], successor_ids: Mapping[str, Sequence[str]] | None = None
) -> Draft:
    """Replace the claims of `draft` with `claims`, whose texts are still in the old numbering."""
    reordered = draft.model_copy(update={"claims": claims})
    rebaser = Rebaser(draft.language, draft.claim_ids, reordered.claim_ids, successor_ids)
    texts = {block.id: rebaser.rebase_text(block) for block in reordered.blocks}
    return replace_draft_texts(reordered, texts)


def insert_claim(draft: Draft, claim: Claim, base_claim_ids: Sequence[str]) -> Draft:
    """Insert a dependent claim after its parent's subtree, and an independent claim last.

    `claim.text` numbers claims by `base_claim_ids`.
    """
    rebaser = Rebaser(draft.language, base_claim_ids, [*draft.claim_ids, claim.id])
    if rebaser.cites_deleted_claim(claim):
        raise EditError(EditErrorCode.DOCUMENT_CHANGED, f"claim {claim.id} cites a deleted claim")
    index = len(draft.claims)
    cited_numbers = get_parent_numbers(rebaser.rebase_text(claim), draft.language, index + 1)
    if parent_numbers := [number for number in cited_numbers if 1 <= number <= index]:
        parent_number = parent_numbers[-1]
        index = max(ClaimGraph(draft).list_descendants(parent_number), default=parent_number)
    result = reorder_claims(draft, [*draft.claims[:index], claim, *draft.claims[index:]])
    text = Rebaser(draft.language, base_claim_ids, result.claim_ids).rebase_text(claim)
    return replace_draft_texts(result, {claim.id: text})


def move_claim(draft: Draft, claim_id: str, position: Position) -> Draft:
    number = get_claim_number(draft, claim_id)
    claims = insert_block(remove_block(draft.claims, claim_id), draft.claims[number - 1], position)
    result = reorder_claims(draft, claims)
    new_number = get_claim_number(result, claim_id)
    if new_number not in ClaimGraph(draft).get_move_range(number):
        message = f"moving claim {number} to {new_number} puts a claim before its parent"
        raise EditError(EditErrorCode.CLAIM_BEFORE_PARENT, message)
    return result


def delete_claim(draft: Draft, claim_id: str, action: DependentAction | None) -> Draft:
    """A claim that cites this one among alternatives survives either `action`."""
    number = get_claim_number(draft, claim_id)
    graph = ClaimGraph(draft)
    orphan_ids = [draft.claims[orphan - 1].id for orphan in graph.list_orphans(number)]
    parent_ids = [draft.claims[parent - 1].id for parent in graph.parents[number]]
    if action is DependentAction.REPARENT and parent_ids:
        return reorder_claims(draft, remove_block(draft.claims, claim_id), {claim_id: parent_ids})
    if orphan_ids and action is not DependentAction.DELETE:
        message = f"claim {number} has {len(orphan_ids)} dependents that action={action} orphans"
        raise EditError(EditErrorCode.CLAIM_HAS_DEPENDENTS, message)
    claims = [claim for claim in draft.claims if claim.id not in {claim_id, *orphan_ids}]
    if not claims:
        raise EditError(EditErrorCode.LAST_CLAIM, f"deleting claim {number} leaves no claim")
    return reorder_claims(draft, claims)
