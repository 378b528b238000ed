"""Stores, lists and compares the earlier bodies of a document."""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.clock import get_current_time
from wherein.core.errors import ApiError
from wherein.core.limits import MAX_REVISION_COUNT
from wherein.documents.access import load_document, parse_body
from wherein.documents.schemas import RevisionList
from wherein.models.documents import Document, Revision, RevisionKind
from wherein.models.runs import Run
from wherein.patent.editing.blocks import DocumentBody
from wherein.patent.editing.comparison import RevisionComparison, compare_bodies

# Text edits join the current revision until a pause of this length.
AUTOSAVE_IDLE_TIMEOUT = timedelta(minutes=10)


async def archive_revision(session: AsyncSession, document: Document) -> None:
    """Store the current body as an earlier revision. The AI original is never deleted."""
    run_created_at = select(Run.created_at).where(Run.id == document.run_id).scalar_subquery()
    session.add(
        Revision(
            document_id=document.id,
            number=document.revision_number,
            kind=document.revision_kind,
            body=document.body,
            saved_at=document.edited_at or run_created_at,
        )
    )
    is_expired = Revision.number.between(1, document.revision_number - MAX_REVISION_COUNT)
    await session.execute(delete(Revision).where(Revision.document_id == document.id, is_expired))


async def save_body(
    session: AsyncSession, document: Document, body: DocumentBody, kind: RevisionKind
) -> None:
    now = get_current_time()
    is_recent = document.edited_at is not None and now - document.edited_at < AUTOSAVE_IDLE_TIMEOUT
    is_next_autosave = is_recent and kind is document.revision_kind is RevisionKind.TEXT
    if not is_next_autosave:
        await archive_revision(session, document)
        document.revision_number += 1
        document.revision_kind = kind
    document.body = body.model_dump(mode="json")
    document.edited_at = now


async def load_revision_body(
    session: AsyncSession, document: Document, number: int
) -> DocumentBody:
    if number == document.revision_number:
        return parse_body(document.body)
    revision = await session.get(Revision, (document.id, number))
    if revision is None:
        raise ApiError(404, "revision_not_found", f"revision {number} does not exist or expired")
    return parse_body(revision.body)


async def list_revisions(session: AsyncSession, user_id: UUID, document_id: UUID) -> RevisionList:
    await load_document(session, user_id, document_id)
    rows = await session.execute(
        select(Revision.number, Revision.kind, Revision.saved_at)
        .where(Revision.document_id == document_id)
        .order_by(Revision.number.desc())
    )
    return RevisionList(items=rows.all())


async def compare_revision(
    session: AsyncSession, user_id: UUID, document_id: UUID, number: int
) -> RevisionComparison:
    document = await load_document(session, user_id, document_id)
    old_body = await load_revision_body(session, document, number)
    await session.commit()
    return await asyncio.to_thread(compare_bodies, old_body, parse_body(document.body))
