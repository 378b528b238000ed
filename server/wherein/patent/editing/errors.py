from enum import StrEnum


class EditErrorCode(StrEnum):
    # A text edit that the user must reconcile; `reason` is a ConflictReason.
    EDIT_CONFLICT = "edit_conflict"
    # The operation was chosen for a state of the document that no longer exists.
    DOCUMENT_CHANGED = "document_changed"
    CLAIM_BEFORE_PARENT = "claim_before_parent"
    CLAIM_HAS_DEPENDENTS = "claim_has_dependents"
    LAST_CLAIM = "last_claim"
    LAST_PARAGRAPH = "last_paragraph"
    UNDO_CONFLICT = "undo_conflict"
    TOO_MANY_MATCHES = "too_many_matches"


class ConflictReason(StrEnum):
    TEXT_CHANGED = "text_changed"
    BLOCK_DELETED = "block_deleted"
    CITED_CLAIM_DELETED = "cited_claim_deleted"


class EditError(Exception):
    """An operation does not apply to the draft. `message` and `params` contain no user text."""

    def __init__(self, code: EditErrorCode, message: str, **params: str | int) -> None:
        super().__init__(message)
        self.code = code
        self.params = params


class EditConflictError(EditError):
    def __init__(self, block_id: str, reason: ConflictReason) -> None:
        message = f"edit of block {block_id} conflicts with the document: {reason}"
        super().__init__(EditErrorCode.EDIT_CONFLICT, message, blockId=block_id, reason=reason)


class MissingBlockError(EditError):
    def __init__(self, block_id: str) -> None:
        message = f"block {block_id} does not exist or is of the wrong kind for this operation"
        super().__init__(EditErrorCode.DOCUMENT_CHANGED, message)
