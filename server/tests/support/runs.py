"""Arranges unfinished runs, which the test client cannot: it waits for background tasks."""

from uuid import UUID

from sqlalchemy import func, select

from tests.support.accounts import build_run_request
from wherein.models.credits import CreditLot, LedgerEntry
from wherein.runs.creation import create_run
from wherein.runs.schemas import RunRequest


async def queue_run(context, account, project_id=None, tool_input=None):
    """Reserve a run's credits and return its task without executing it."""
    project_id = project_id or (await account.create_project())["id"]
    request = RunRequest.model_validate(build_run_request(project_id, tool_input))
    async with context.create_session() as session:
        return await create_run(session, context, UUID(account.id), request)


async def list_ledger(account):
    """Return (reason, delta) pairs, oldest first."""
    entries = (await account.get_json("/credits"))["ledger"]
    return [(entry["reason"], entry["delta"]) for entry in reversed(entries)]


async def compute_ledger_difference(context):
    """Return the sum of all ledger deltas minus the credits that remain in all lots."""
    async with context.create_session() as session:
        ledger_total = await session.scalar(select(func.sum(LedgerEntry.delta)))
        return ledger_total - await session.scalar(select(func.sum(CreditLot.remaining)))
