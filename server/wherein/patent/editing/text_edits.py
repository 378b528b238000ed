"""Applies text that was typed against a possibly outdated copy of the document."""

from collections.abc import Sequence
from dataclasses import dataclass

from wherein.patent.draft import Block
from wherein.patent.editing.blocks import DocumentBody, index_blocks, list_claim_ids, replace_texts
from wherein.patent.editing.errors import ConflictReason, EditConflictError
from wherein.patent.editing.rebasing import Rebaser


@dataclass(frozen=True)
class TextEdit:
    """Both texts number claims by `base_claim_ids`."""

    block_id: str
    base_text: str
    text: str
    base_claim_ids: Sequence[str]


def rebase_edit(body: DocumentBody, edit: TextEdit) -> str:
    """Return `edit.text` in the numbering of `body`, or raise EditConflictError."""
    current = index_blocks(body).get(edit.block_id)
    if current is None:
        raise EditConflictError(edit.block_id, ConflictReason.BLOCK_DELETED)
    rebaser = Rebaser(body.language, edit.base_claim_ids, list_claim_ids(body))
    base = Block(id=edit.block_id, text=edit.base_text)
    edited = Block(id=edit.block_id, text=edit.text)
    if rebaser.cites_deleted_claim(edited):
        raise EditConflictError(edit.block_id, ConflictReason.CITED_CLAIM_DELETED)
    if not rebaser.is_unchanged(base, current) and not rebaser.is_unchanged(edited, current):
        raise EditConflictError(edit.block_id, ConflictReason.TEXT_CHANGED)
    return rebaser.rebase_text(edited)


def set_text(body: DocumentBody, edit: TextEdit) -> DocumentBody:
    return replace_texts(body, {edit.block_id: rebase_edit(body, edit)})
