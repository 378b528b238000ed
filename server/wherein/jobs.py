"""Periodic jobs. Every API process runs them, so each is safe to run concurrently."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import datetime
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from wherein.accounts.authentication import delete_expired_sessions
from wherein.accounts.sign_in_codes import delete_expired_codes
from wherein.attachments.cleanup import delete_orphaned_files, fail_stuck_extractions
from wherein.context import AppContext
from wherein.core.clock import get_current_time
from wherein.core.rate_limits import delete_expired_counters
from wherein.credits.expiry import expire_lots
from wherein.runs.settlement import refund_overdue_runs

logger = logging.getLogger(__name__)

Job = Callable[[AsyncSession, datetime], Awaitable[None]]


def list_jobs(context: AppContext) -> dict[str, Job]:
    # Refunds precede expiry, which then expires credits returned to an expired lot.
    return {
        "refund_overdue_runs": refund_overdue_runs,
        "expire_lots": expire_lots,
        "fail_stuck_extractions": fail_stuck_extractions,
        "delete_orphaned_files": partial(delete_orphaned_files, context.services.file_storage),
        "delete_expired_codes": delete_expired_codes,
        "delete_expired_sessions": delete_expired_sessions,
        "delete_expired_counters": delete_expired_counters,
    }


async def run_jobs(context: AppContext, now: datetime) -> None:
    for name, job in list_jobs(context).items():
        try:
            async with context.create_session() as session:
                await job(session, now)
        except Exception:
            logger.exception("Job %s failed and will run again at the next interval", name)


async def run_jobs_periodically(context: AppContext) -> None:
    while True:
        await run_jobs(context, get_current_time())
        await asyncio.sleep(context.settings.job_interval_seconds)
