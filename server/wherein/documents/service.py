from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wherein.documents.access import load_document
from wherein.documents.responses import commit_and_respond
from wherein.documents.schemas import DocumentResponse


async def get_document(session: AsyncSession, user_id: UUID, document_id: UUID) -> DocumentResponse:
    return await commit_and_respond(session, await load_document(session, user_id, document_id))
