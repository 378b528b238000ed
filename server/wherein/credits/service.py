"""Every change to a balance. Callers hold the lock from `lock_user` and commit themselves.

Invariant: for each user, the ledger deltas sum to the remaining credits of all lots.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.clock import get_current_time
from wherein.core.errors import ApiError
from wherein.credits.rules import LOT_LIFETIME
from wherein.models.accounts import User
from wherein.models.credits import (
    CreditAllocation,
    CreditLot,
    GrantReceipt,
    LedgerEntry,
    LedgerReason,
    LotSource,
    Tier,
)
from wherein.models.runs import Run


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Lock the user row (FOR NO KEY UPDATE) so that concurrent credit changes serialize."""
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


async def record_grant_receipt(session: AsyncSession, key_hash: str) -> bool:
    """Return True the first time `key_hash` is recorded and False ever after."""
    statement = insert(GrantReceipt).values(key_hash=key_hash).on_conflict_do_nothing()
    return await session.scalar(statement.returning(GrantReceipt.key_hash)) is not None


def grant_credits(
    session: AsyncSession,
    user_id: UUID,
    source: LotSource,
    amount: int,
    granted_at: datetime,
    tier: Tier | None = None,
) -> CreditLot:
    lot = CreditLot(
        user_id=user_id,
        source=source,
        amount=amount,
        remaining=amount,
        granted_at=granted_at,
        expires_at=granted_at + LOT_LIFETIME,
    )
    entry = LedgerEntry(
        user_id=user_id,
        delta=amount,
        reason=LedgerReason.GRANT,
        lot_source=source,
        tier=tier,
        created_at=granted_at,
    )
    session.add_all([lot, entry])
    return lot


async def list_spendable_lots(session: AsyncSession, user_id: UUID) -> list[CreditLot]:
    """Return the unexpired lots with credits left, in spending order."""
    lots = await session.scalars(
        select(CreditLot)
        .where(
            CreditLot.user_id == user_id,
            CreditLot.expires_at > get_current_time(),
            CreditLot.remaining > 0,
        )
        .order_by(CreditLot.expires_at, CreditLot.id)
        .execution_options(populate_existing=True)
    )
    return list(lots)


def add_run_entry(session: AsyncSession, run: Run, reason: LedgerReason, delta: int) -> None:
    session.add(
        LedgerEntry(user_id=run.user_id, run_id=run.id, tool=run.tool, reason=reason, delta=delta)
    )


async def reserve_credits(session: AsyncSession, run: Run) -> None:
    lots = await list_spendable_lots(session, run.user_id)
    balance = sum(lot.remaining for lot in lots)
    if balance < run.cost:
        message = f"cost {run.cost} exceeds balance {balance}"
        raise ApiError(402, "insufficient_credits", message, balance=balance, cost=run.cost)
    outstanding = run.cost
    for lot in lots:
        amount = min(lot.remaining, outstanding)
        lot.remaining -= amount
        outstanding -= amount
        session.add(CreditAllocation(run_id=run.id, lot_id=lot.id, amount=amount))
        if outstanding == 0:
            break
    add_run_entry(session, run, LedgerReason.RESERVE, -run.cost)


def capture_credits(session: AsyncSession, run: Run) -> None:
    add_run_entry(session, run, LedgerReason.CAPTURE, 0)


async def refund_credits(session: AsyncSession, run: Run) -> None:
    """Return the run's credits to the lots that they came from."""
    await session.execute(
        update(CreditLot)
        .where(CreditLot.id == CreditAllocation.lot_id, CreditAllocation.run_id == run.id)
        .values(remaining=CreditLot.remaining + CreditAllocation.amount)
        .execution_options(synchronize_session=False)
    )
    add_run_entry(session, run, LedgerReason.REFUND, run.cost)
