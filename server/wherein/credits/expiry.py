from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.credits.service import lock_user
from wherein.models.credits import CreditLot, LedgerEntry, LedgerReason


async def expire_lots(session: AsyncSession, now: datetime) -> None:
    is_due = (CreditLot.expires_at <= now) & (CreditLot.remaining > 0)
    user_ids = list(await session.scalars(select(CreditLot.user_id).where(is_due).distinct()))
    for user_id in user_ids:
        await lock_user(session, user_id)
        # Select again under the lock: another process may have expired these lots meanwhile.
        lots = await session.scalars(select(CreditLot).where(CreditLot.user_id == user_id, is_due))
        for lot in lots:
            session.add(
                LedgerEntry(
                    user_id=user_id,
                    delta=-lot.remaining,
                    reason=LedgerReason.EXPIRE,
                    lot_source=lot.source,
                )
            )
            lot.remaining = 0
        await session.commit()
