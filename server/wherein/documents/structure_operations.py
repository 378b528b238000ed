"""Dispatches the operations that need nothing but the draft to `patent.editing`."""

from wherein.core.errors import ApiError
from wherein.documents.operation_schemas import (
    DeleteOperation,
    InsertClaimOperation,
    InsertParagraphOperation,
    MoveOperation,
    ReplaceTermOperation,
    StructureOperation,
)
from wherein.documents.size_limits import validate_block_length
from wherein.patent.draft import Block, Claim, Draft
from wherein.patent.editing.blocks import get_block, index_blocks
from wherein.patent.editing.claims import delete_claim, insert_claim, move_claim
from wherein.patent.editing.errors import EditError, EditErrorCode
from wherein.patent.editing.ordering import Position
from wherein.patent.editing.paragraphs import delete_paragraph, insert_paragraph, move_paragraph
from wherein.patent.editing.rebasing import Rebaser
from wherein.patent.editing.term_replacement import replace_term


def apply_insertion(
    draft: Draft,
    operation: InsertClaimOperation | InsertParagraphOperation,
    base_claim_ids: list[str],
) -> Draft:
    validate_block_length(operation.text)
    if operation.block_id in index_blocks(draft):
        raise ApiError(422, "invalid_request", f"block_id {operation.block_id} already exists")
    if isinstance(operation, InsertClaimOperation):
        claim = Claim(id=operation.block_id, text=operation.text, feature_ids=[])
        return insert_claim(draft, claim, base_claim_ids)
    paragraph = Block(id=operation.block_id, text=operation.text)
    return insert_paragraph(draft, paragraph, operation.after_id, base_claim_ids)


def apply_move(draft: Draft, operation: MoveOperation) -> Draft:
    move_block = move_claim if operation.block_id in draft.claim_ids else move_paragraph
    return move_block(draft, operation.block_id, Position(operation.placement, operation.anchor_id))


def apply_deletion(draft: Draft, operation: DeleteOperation, base_claim_ids: list[str]) -> Draft:
    """Refuse to delete text or a dependent claim that the client has not seen."""
    block = get_block(draft, operation.block_id)
    rebaser = Rebaser(draft.language, base_claim_ids, draft.claim_ids)
    if not rebaser.is_unchanged(Block(id=block.id, text=operation.base_text), block):
        raise EditError(EditErrorCode.DOCUMENT_CHANGED, f"block {block.id} differs from base_text")
    if block.id not in draft.claim_ids:
        return delete_paragraph(draft, block.id)
    result = delete_claim(draft, block.id, operation.dependents)
    if unseen_ids := set(draft.claim_ids) - set(result.claim_ids) - set(base_claim_ids):
        message = f"{len(unseen_ids)} of the claims to delete are not in base_claim_ids"
        raise EditError(EditErrorCode.DOCUMENT_CHANGED, message)
    return result


def apply_structure_operation(
    draft: Draft, operation: StructureOperation, base_claim_ids: list[str]
) -> Draft:
    match operation:
        case InsertClaimOperation() | InsertParagraphOperation():
            return apply_insertion(draft, operation, base_claim_ids)
        case MoveOperation():
            return apply_move(draft, operation)
        case DeleteOperation():
            return apply_deletion(draft, operation, base_claim_ids)
        case ReplaceTermOperation():
            return replace_term(draft, operation.term, operation.replacement, operation.match_ids)
