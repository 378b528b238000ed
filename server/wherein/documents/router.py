from collections.abc import AsyncIterator
from uuid import UUID

from fastapi import APIRouter, Depends

from wherein.accounts.authentication import CurrentUser
from wherein.context import Context, Session
from wherein.core.errors import ApiError
from wherein.documents import revisions, rewrites, service, updates
from wherein.documents.operation_schemas import DocumentUpdate, RevisionNumber, TermReplacement
from wherein.documents.schemas import (
    ConflictPreview,
    ConflictQuery,
    DocumentResponse,
    RevisionList,
    RewriteRequest,
    RewriteResponse,
    TermMatchList,
)
from wherein.patent.editing.comparison import RevisionComparison
from wherein.patent.editing.errors import EditError


async def convert_edit_errors() -> AsyncIterator[None]:
    try:
        yield
    except EditError as error:
        raise ApiError(409, error.code.value, str(error), **error.params) from None


router = APIRouter(
    prefix="/documents/{document_id}",
    tags=["documents"],
    dependencies=[Depends(convert_edit_errors, scope="function")],
)


@router.get("")
async def get_document(document_id: UUID, user: CurrentUser, session: Session) -> DocumentResponse:
    return await service.get_document(session, user.id, document_id)


@router.patch("")
async def update_document(
    document_id: UUID, body: DocumentUpdate, user: CurrentUser, session: Session
) -> DocumentResponse:
    return await updates.update_document(session, user.id, document_id, body)


# The two previews change nothing. They are POST requests to keep user text out of URLs and logs.
@router.post("/term-matches")
async def preview_term_replacement(
    document_id: UUID, body: TermReplacement, user: CurrentUser, session: Session
) -> TermMatchList:
    return await service.preview_term_replacement(session, user.id, document_id, body)


@router.post("/conflict-preview")
async def preview_conflict(
    document_id: UUID, body: ConflictQuery, user: CurrentUser, session: Session
) -> ConflictPreview:
    return await service.preview_conflict(session, user.id, document_id, body)


@router.get("/revisions")
async def list_revisions(document_id: UUID, user: CurrentUser, session: Session) -> RevisionList:
    return await revisions.list_revisions(session, user.id, document_id)


@router.get("/revisions/{number}/changes")
async def compare_revision(
    document_id: UUID, number: RevisionNumber, user: CurrentUser, session: Session
) -> RevisionComparison:
    return await revisions.compare_revision(session, user.id, document_id, number)


@router.post("/rewrites", status_code=201)
async def create_rewrite(
    document_id: UUID, body: RewriteRequest, user: CurrentUser, session: Session, context: Context
) -> RewriteResponse:
    return await rewrites.create_rewrite(session, context, user.id, document_id, body)
