"""Reverts one operation and keeps the edits made since: a three-way merge.

`before` and `after` are the draft on either side of the operation, and `current` is its present
state. What both the operation and a later edit changed is a conflict, which refuses the undo.
"""

from collections.abc import Sequence
from typing import NamedTuple

from wherein.patent.draft import Claim, Draft, Feature, Section, number_ids
from wherein.patent.editing.blocks import BlockT, index_blocks, replace_draft_texts
from wherein.patent.editing.dependencies import ClaimGraph
from wherein.patent.editing.errors import EditError, EditErrorCode
from wherein.patent.editing.rebasing import Rebaser, find_changed_ids


class UndoConflictError(EditError):
    def __init__(self, cause: str) -> None:
        super().__init__(EditErrorCode.UNDO_CONFLICT, f"undo conflicts with a later edit: {cause}")


class History(NamedTuple):
    before: Draft
    after: Draft
    current: Draft


def undo_operation(history: History, typed_text: str | None = None) -> Draft:
    """`typed_text` is what the requester typed into an inserted block; the undo may remove it."""
    merged = merge_structure(history)
    validate_removed_blocks(history, merged, typed_text)
    reverted_ids = find_reverted_ids(history, merged)
    kept_ids = index_blocks(merged).keys() - reverted_ids
    texts = rebase_blocks(history.before, reverted_ids, merged)
    return replace_draft_texts(merged, texts | rebase_blocks(history.current, kept_ids, merged))


def merge_order(
    before: Sequence[BlockT], after: Sequence[BlockT], current: Sequence[BlockT]
) -> list[BlockT]:
    before_ids, after_ids, current_ids = (
        [block.id for block in blocks] for blocks in (before, after, current)
    )
    common_ids = set(before_ids) & set(after_ids) & set(current_ids)
    before_order, after_order, current_order = (
        [block_id for block_id in ids if block_id in common_ids]
        for ids in (before_ids, after_ids, current_ids)
    )
    if after_order not in (before_order, current_order):
        raise UndoConflictError("the same blocks were moved")
    order = before_order if current_order == after_order else current_order
    # Blocks that the operation deleted, or that were inserted later, follow their predecessor.
    for ids in (before_ids, current_ids):
        index = 0
        for block_id in ids:
            if block_id not in after_ids and block_id not in order:
                order.insert(index, block_id)
            if block_id in order:
                index = order.index(block_id) + 1
    blocks = {block.id: block for block in [*before, *current]}
    return [blocks[block_id] for block_id in order]


def merge_features(history: History) -> list[Feature]:
    """Revert renamed and removed features. An added one stays, as a later edit may name it."""
    before, after, current = (
        {feature.id: feature for feature in draft.features} for draft in history
    )
    reverted = {
        feature_id: feature
        for feature_id, feature in before.items()
        if current.get(feature_id) == after.get(feature_id)
    }
    return list((current | reverted).values())


def merge_claims(history: History) -> list[Claim]:
    """Merge the order and the `feature_ids` of the claims."""
    before, after, _ = ({claim.id: claim for claim in draft.claims} for draft in history)
    return [
        before.get(claim.id, claim)
        if claim.id in after and claim.feature_ids == after[claim.id].feature_ids
        else claim
        for claim in merge_order(*(draft.claims for draft in history))
    ]


def merge_structure(history: History) -> Draft:
    """Return the merged draft, apart from its texts."""
    before, after, current = history
    sections = [
        Section(
            kind=versions[0].kind,
            paragraphs=merge_order(*(section.paragraphs for section in versions)),
        )
        for versions in zip(before.sections, after.sections, current.sections, strict=True)
    ]
    merged = current.model_copy(
        update={
            "claims": merge_claims(history),
            "sections": sections,
            "terms": before.terms if current.terms == after.terms else current.terms,
            "features": merge_features(history),
        }
    )
    merged_ids = index_blocks(merged).keys()
    deleted_ids = index_blocks(after).keys() - index_blocks(current).keys()
    if len(merged_ids) < len(merged.blocks) or merged_ids & deleted_ids:
        raise UndoConflictError("a paragraph that changed sections was moved or deleted")
    has_emptied_section = any(
        old.paragraphs and not new.paragraphs
        for old, new in zip(current.sections, sections, strict=True)
    )
    if has_emptied_section or not merged.claims:
        raise UndoConflictError("the claims or a section would be empty")
    return merged


def validate_removed_blocks(history: History, merged: Draft, typed_text: str | None) -> None:
    current_blocks = index_blocks(history.current)
    removed_ids = current_blocks.keys() - index_blocks(merged).keys()
    for block_id in removed_ids & find_changed_ids(history.after, history.current):
        if current_blocks[block_id].text != typed_text:
            raise UndoConflictError(f"inserted block {block_id} was edited")


def find_reverted_ids(history: History, merged: Draft) -> set[str]:
    """Return the blocks of `merged` that take their text from `history.before`."""
    merged_ids = index_blocks(merged).keys()
    edited_ids = find_changed_ids(history.after, history.current)
    if conflicting_ids := edited_ids & find_changed_ids(history.before, history.after):
        raise UndoConflictError(f"block {min(conflicting_ids)} was edited")
    # A restore can bring back a block that the operation deleted.
    restored_ids = index_blocks(history.current).keys() - index_blocks(history.after).keys()
    return (merged_ids & index_blocks(history.before).keys()) - edited_ids - restored_ids


def rebase_blocks(source: Draft, block_ids: set[str], merged: Draft) -> dict[str, str]:
    """Return the texts that `block_ids` have in `source`, in the numbering of `merged`."""
    rebaser = Rebaser(source.language, source.claim_ids, merged.claim_ids)
    blocks = [block for block in source.blocks if block.id in block_ids]
    for block in blocks:
        if rebaser.cites_deleted_claim(block):
            raise UndoConflictError(f"block {block.id} would cite a deleted claim")
    new_numbers = number_ids(merged.claim_ids)
    for claim, parents in zip(source.claims, ClaimGraph(source).parents.values(), strict=True):
        if claim.id in block_ids and any(
            new_numbers[source.claims[parent - 1].id] > new_numbers[claim.id] for parent in parents
        ):
            raise UndoConflictError(f"claim {claim.id} would precede its parent")
    return {block.id: rebaser.rebase_text(block) for block in blocks}
