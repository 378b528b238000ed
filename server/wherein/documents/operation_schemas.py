"""The body of PATCH /documents/{id}. Every text in it numbers claims by `base_claim_ids`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from wherein.core.limits import (
    MAX_EDITED_CLAIM_COUNT,
    MAX_OPERATION_COUNT,
    MAX_TERM_LENGTH,
    MAX_TERM_MATCH_COUNT,
)
from wherein.core.schema import InputSchema
from wherein.patent.draft import BlockId
from wherein.patent.editing.claims import DependentAction
from wherein.patent.editing.ordering import Placement

MAX_POSTGRES_INTEGER = 2**31 - 1


def require_distinct_ids(ids: list[str]) -> list[str]:
    if len(set(ids)) < len(ids):
        raise ValueError(f"IDs must be distinct, got {len(set(ids))} distinct of {len(ids)}")
    return ids


ClaimIds = Annotated[
    list[BlockId], Field(max_length=MAX_EDITED_CLAIM_COUNT), AfterValidator(require_distinct_ids)
]
Digest = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{16}$")]
RevisionNumber = Annotated[int, Field(ge=0, le=MAX_POSTGRES_INTEGER)]
TermText = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"\w", max_length=MAX_TERM_LENGTH)
]


class TermReplacement(InputSchema):
    term: TermText
    replacement: TermText


class SetTextOperation(InputSchema):
    type: Literal["set_text"]
    block_id: BlockId
    base_text: str
    text: str


class InsertClaimOperation(InputSchema):
    """The client chooses `block_id`. The claim's position follows from the claim that it cites."""

    type: Literal["insert_claim"]
    block_id: BlockId
    text: str


class InsertParagraphOperation(InputSchema):
    """The client chooses `block_id`. Without `after_id`, the paragraph ends the description."""

    type: Literal["insert_paragraph"]
    block_id: BlockId
    after_id: BlockId | None = None
    text: str


class MoveOperation(InputSchema):
    type: Literal["move"]
    block_id: BlockId
    placement: Placement
    anchor_id: BlockId


class DeleteOperation(InputSchema):
    """`dependents` is required for a claim that has `dependent_numbers`."""

    type: Literal["delete"]
    block_id: BlockId
    base_text: str
    dependents: DependentAction | None = None


class ReplaceTermOperation(TermReplacement):
    type: Literal["replace_term"]
    match_ids: Annotated[list[Digest], Field(max_length=MAX_TERM_MATCH_COUNT)] | None = None


class DismissFindingOperation(InputSchema):
    type: Literal["dismiss_finding"]
    finding_id: Digest
    is_dismissed: bool = True


class AcceptRewriteOperation(InputSchema):
    type: Literal["accept_rewrite"]
    rewrite_id: UUID


class RestoreRevisionOperation(InputSchema):
    type: Literal["restore_revision"]
    revision_number: RevisionNumber


class UndoOperation(InputSchema):
    """Reverts the earlier request `request_id`.

    If that request inserted a block, `typed_text` is the text that this client then gave it.
    """

    type: Literal["undo"]
    request_id: UUID
    typed_text: str | None = None


StructureOperation = (
    InsertClaimOperation
    | InsertParagraphOperation
    | MoveOperation
    | DeleteOperation
    | ReplaceTermOperation
)
BodyOperation = (
    SetTextOperation
    | StructureOperation
    | AcceptRewriteOperation
    | RestoreRevisionOperation
    | UndoOperation
)
Operation = Annotated[BodyOperation | DismissFindingOperation, Field(discriminator="type")]


class DocumentUpdate(InputSchema):
    request_id: UUID
    base_claim_ids: ClaimIds
    operations: list[Operation] = Field(min_length=1, max_length=MAX_OPERATION_COUNT)
