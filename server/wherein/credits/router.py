from fastapi import APIRouter

from wherein.accounts.authentication import CurrentUser
from wherein.context import Session
from wherein.credits.schemas import CreditsResponse
from wherein.credits.statement import get_statement

router = APIRouter(tags=["credits"])


@router.get("/credits")
async def get_credits(
    user: CurrentUser, session: Session, cursor: str | None = None
) -> CreditsResponse:
    return await get_statement(session, user.id, cursor)
