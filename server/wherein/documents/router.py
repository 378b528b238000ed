from uuid import UUID

from fastapi import APIRouter

from wherein.accounts.authentication import CurrentUser
from wherein.context import Session
from wherein.documents import service
from wherein.documents.schemas import DocumentResponse

router = APIRouter(prefix="/documents/{document_id}", tags=["documents"])


@router.get("")
async def get_document(document_id: UUID, user: CurrentUser, session: Session) -> DocumentResponse:
    return await service.get_document(session, user.id, document_id)
