"""Applies a PATCH request atomically, and at most once."""

import asyncio
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.errors import ApiError, NotFoundError
from wherein.core.limits import MAX_DISMISSAL_COUNT
from wherein.documents.access import load_document, parse_body, require_draft
from wherein.documents.operation_schemas import (
    AcceptRewriteOperation,
    BodyOperation,
    DismissFindingOperation,
    DocumentUpdate,
    RestoreRevisionOperation,
    SetTextOperation,
    UndoOperation,
)
from wherein.documents.responses import commit_and_respond
from wherein.documents.revisions import load_revision_body, save_body
from wherein.documents.rewrites import load_suggestion
from wherein.documents.schemas import DocumentResponse
from wherein.documents.size_limits import validate_block_length, validate_growth
from wherein.documents.structure_operations import apply_structure_operation
from wherein.models.documents import AppliedRequest, Document, RevisionKind
from wherein.models.runs import Run
from wherein.patent.draft import Draft
from wherein.patent.editing.blocks import DocumentBody
from wherein.patent.editing.dismissals import rebase_dismissals
from wherein.patent.editing.suggestions import apply_suggestion
from wherein.patent.editing.text_edits import TextEdit, set_text
from wherein.patent.editing.undo import History, undo_operation
from wherein.projects.access import mark_project_updated

REVISION_KIND_BY_OPERATION = {
    "set_text": RevisionKind.TEXT,
    "insert_claim": RevisionKind.INSERTION,
    "insert_paragraph": RevisionKind.INSERTION,
    "move": RevisionKind.MOVE,
    "delete": RevisionKind.DELETION,
    "replace_term": RevisionKind.TERM_REPLACEMENT,
    "accept_rewrite": RevisionKind.REWRITE,
    "restore_revision": RevisionKind.RESTORE,
    "undo": RevisionKind.UNDO,
}


async def lock_document(session: AsyncSession, user_id: UUID, document_id: UUID) -> Document:
    """Update the project row first, which is the order in which a project deletion locks."""
    project_id = await session.scalar(
        select(Run.project_id)
        .join(Document)
        .where(Document.id == document_id, Run.user_id == user_id)
    )
    if project_id is None:
        raise NotFoundError("document", document_id)
    await mark_project_updated(session, project_id)
    return await load_document(session, user_id, document_id, lock=True)


async def load_history(
    session: AsyncSession, document: Document, request_id: UUID, current: Draft
) -> History:
    request = await session.get(AppliedRequest, (document.id, request_id))
    if request is None or request.revision_number is None:
        raise ApiError(404, "revision_not_found", f"request {request_id} has no revision to undo")
    before = await load_revision_body(session, document, request.revision_number - 1)
    after = await load_revision_body(session, document, request.revision_number)
    return History(require_draft(before), require_draft(after), current)


async def apply_operation(
    session: AsyncSession,
    document: Document,
    body: DocumentBody,
    operation: BodyOperation,
    base_claim_ids: list[str],
) -> DocumentBody:
    match operation:
        case SetTextOperation():
            validate_block_length(operation.text)
            edit = TextEdit(operation.block_id, operation.base_text, operation.text, base_claim_ids)
            return await asyncio.to_thread(set_text, body, edit)
        case RestoreRevisionOperation():
            return await load_revision_body(session, document, operation.revision_number)
        case AcceptRewriteOperation():
            suggestion = await load_suggestion(session, document.id, operation.rewrite_id)
            return apply_suggestion(require_draft(body), suggestion)
        case UndoOperation():
            draft = require_draft(body)
            history = await load_history(session, document, operation.request_id, draft)
            return await asyncio.to_thread(undo_operation, history, operation.typed_text)
        case _:
            return await asyncio.to_thread(
                apply_structure_operation, require_draft(body), operation, base_claim_ids
            )


async def update_dismissals(
    document: Document, old_body: DocumentBody, new_body: DocumentBody, update: DocumentUpdate
) -> None:
    finding_ids = dict.fromkeys(document.dismissed_finding_ids)
    for operation in update.operations:
        if isinstance(operation, DismissFindingOperation):
            finding_ids.pop(operation.finding_id, None)
            if operation.is_dismissed:
                finding_ids[operation.finding_id] = None
    if isinstance(old_body, Draft) and isinstance(new_body, Draft):
        rebased_ids = await asyncio.to_thread(
            rebase_dismissals, old_body, new_body, document.disclosure, finding_ids
        )
        finding_ids |= dict.fromkeys(rebased_ids)
    document.dismissed_finding_ids = list(finding_ids)[-MAX_DISMISSAL_COUNT:]


async def apply_update(session: AsyncSession, document: Document, update: DocumentUpdate) -> None:
    old_body = body = parse_body(document.body)
    kind = RevisionKind.TEXT
    for operation in update.operations:
        if not isinstance(operation, DismissFindingOperation):
            body = await apply_operation(session, document, body, operation, update.base_claim_ids)
            if kind is RevisionKind.TEXT:
                kind = REVISION_KIND_BY_OPERATION[operation.type]
    validate_growth(old_body, body)
    await update_dismissals(document, old_body, body, update)
    has_own_revision = kind is not RevisionKind.TEXT
    if has_own_revision or body != old_body:
        await save_body(session, document, body, kind)
    document.version += 1
    session.add(
        AppliedRequest(
            document_id=document.id,
            request_id=update.request_id,
            revision_number=document.revision_number if has_own_revision else None,
        )
    )


async def update_document(
    session: AsyncSession, user_id: UUID, document_id: UUID, update: DocumentUpdate
) -> DocumentResponse:
    document = await lock_document(session, user_id, document_id)
    if await session.get(AppliedRequest, (document_id, update.request_id)) is None:
        await apply_update(session, document, update)
    return await commit_and_respond(session, document)
