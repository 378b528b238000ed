"""Periodic jobs. Every API process runs them, so each is safe to run concurrently."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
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
from wherein.subscriptions.grant_job import grant_monthly_credits

logger = logging.getLogger(__name__)

Job = Callable[[AsyncSession, datetime], Awaitable[None]]
JobRunner = Callable[[AppContext, datetime], Awaitable[None]]


@contextmanager
def log_job_failure(name: str) -> Iterator[None]:
    try:
        yield
    except Exception:
        logger.exception("Job %s failed and will run again at the next interval", name)


def list_local_jobs(context: AppContext) -> dict[str, Job]:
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


async def run_local_jobs(context: AppContext, now: datetime) -> None:
    for name, job in list_local_jobs(context).items():
        with log_job_failure(name):
            async with context.create_session() as session:
                await job(session, now)


async def run_grant_job(context: AppContext, now: datetime) -> None:
    with log_job_failure("grant_monthly_credits"):
        await grant_monthly_credits(context, now)


async def run_jobs(context: AppContext, now: datetime) -> None:
    await run_local_jobs(context, now)
    await run_grant_job(context, now)


async def repeat_jobs(context: AppContext, run_once: JobRunner) -> None:
    while True:
        await run_once(context, get_current_time())
        await asyncio.sleep(context.settings.job_interval_seconds)


async def run_jobs_periodically(context: AppContext) -> None:
    # The grant job has its own loop, so that a slow store delays no refund or expiry.
    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(repeat_jobs(context, run_local_jobs))
        tasks.create_task(repeat_jobs(context, run_grant_job))
