from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.errors import ApiError
from wherein.credits.service import grant_credits, lock_user
from wherein.models.accounts import User
from wherein.models.credits import CreditLot, LotSource

MAX_ADJUSTMENT = 1_000_000


async def grant_adjustment(
    session: AsyncSession, email: str, amount: int, granted_at: datetime
) -> CreditLot:
    if not 1 <= amount <= MAX_ADJUSTMENT:
        message = f"amount must be between 1 and {MAX_ADJUSTMENT}, got {amount}"
        raise ApiError(422, "invalid_request", message, field="amount")
    user_id = await session.scalar(select(User.id).where(User.email == email.strip().lower()))
    if user_id is None:
        raise ApiError(404, "not_found", "no account has that e-mail address")
    await lock_user(session, user_id)
    lot = grant_credits(session, user_id, LotSource.ADJUSTMENT, amount, granted_at)
    await session.commit()
    return lot
