"""The final transitions of a run. Each captures or refunds its credits exactly once."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.clock import get_current_time
from wherein.credits.service import capture_credits, lock_user, refund_credits
from wherein.models.documents import Document
from wherein.models.runs import Run, RunStatus
from wherein.tools.failures import FailureCode
from wherein.tools.registry import ToolOutput

IS_UNFINISHED = Run.finished_at.is_(None)


async def complete_run(
    session: AsyncSession,
    user_id: UUID,
    run_id: UUID,
    output: ToolOutput,
    document: Document | None,
) -> None:
    """Store the output and capture the credits, unless the run was refunded or deleted."""
    await lock_user(session, user_id)
    run = await session.scalar(select(Run).where(Run.id == run_id, IS_UNFINISHED))
    if run is not None:
        run.status = RunStatus.DONE
        run.output = output.model_dump(mode="json")
        run.finished_at = get_current_time()
        capture_credits(session, run)
        if document is not None:
            session.add(document)
    await session.commit()


async def fail_unfinished_runs(
    session: AsyncSession, condition: ColumnElement[bool], code: FailureCode
) -> None:
    """Fail and refund one user's matching runs. The caller holds the user lock and commits."""
    for run in list(await session.scalars(select(Run).where(condition, IS_UNFINISHED))):
        run.status = RunStatus.FAILED
        run.error = code
        run.finished_at = get_current_time()
        await refund_credits(session, run)
    await session.flush()


async def fail_run(session: AsyncSession, user_id: UUID, run_id: UUID, code: FailureCode) -> None:
    await lock_user(session, user_id)
    await fail_unfinished_runs(session, Run.id == run_id, code)
    await session.commit()


async def refund_overdue_runs(session: AsyncSession, now: datetime) -> None:
    """Refund the runs that a crashed process left past their deadline."""
    rows = await session.execute(
        select(Run.user_id, Run.id).where(IS_UNFINISHED, Run.deadline_at < now)
    )
    for user_id, run_id in rows.all():
        await fail_run(session, user_id, run_id, FailureCode.INTERRUPTED)
