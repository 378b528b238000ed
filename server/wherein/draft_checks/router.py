from fastapi import APIRouter

from wherein.accounts.authentication import CurrentUser
from wherein.context import Context, Session
from wherein.draft_checks import service
from wherein.draft_checks.schemas import DraftCheckRequest, DraftCheckResponse

router = APIRouter(prefix="/draft-checks", tags=["draft_checks"])


@router.post("")
async def run_draft_checks(
    body: DraftCheckRequest, user: CurrentUser, session: Session, context: Context
) -> DraftCheckResponse:
    return await service.run_draft_checks(session, context.settings, user.id, body)
