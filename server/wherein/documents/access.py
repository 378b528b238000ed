"""Document lookups on behalf of a user."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.errors import ApiError, NotFoundError
from wherein.models.base import JsonObject
from wherein.models.documents import Document
from wherein.models.runs import Run
from wherein.patent.draft import Draft
from wherein.patent.editing.blocks import DocumentBody
from wherein.patent.translation import Translation


async def load_document(
    session: AsyncSession, user_id: UUID, document_id: UUID, *, lock: bool = False
) -> Document:
    query = select(Document).join(Run).where(Document.id == document_id, Run.user_id == user_id)
    document = await session.scalar(query.with_for_update(of=Document) if lock else query)
    if document is None:
        raise NotFoundError("document", document_id)
    return document


def parse_body(body: JsonObject) -> DocumentBody:
    return (
        Draft.model_validate(body) if body["kind"] == "draft" else Translation.model_validate(body)
    )


def require_draft(body: DocumentBody) -> Draft:
    if not isinstance(body, Draft):
        raise ApiError(422, "invalid_request", f"document kind must be draft, got {body.kind}")
    return body
