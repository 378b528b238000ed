import asyncio
from datetime import timedelta

import pytest

from tests.support.runs import list_ledger, queue_run
from wherein.cli import grant_credits_by_email
from wherein.core.clock import get_current_time
from wherein.jobs import run_jobs


def get_past_time(days):
    return get_current_time() - timedelta(days=days)


async def list_remaining(account):
    return [lot["remaining"] for lot in (await account.get_json("/credits"))["lots"]]


async def test_earliest_expiring_lot_is_spent_first(account, context):
    await account.grant_credits(100)
    await account.grant_credits(12, get_past_time(days=30))

    await queue_run(context, account)

    assert await list_remaining(account) == [97]


async def test_refund_returns_credits_to_their_lots(account, context):
    await account.grant_credits(100)
    await account.grant_credits(12, get_past_time(days=30))
    task = await queue_run(context, account)

    await account.client.delete(f"/runs/{task.run_id}")

    assert await list_remaining(account) == [12, 5, 100]


async def test_expired_lot_is_not_spendable_before_job_runs(account):
    await account.grant_credits(40, get_past_time(days=91))

    assert await account.get_balance() == 5


async def test_acceptance_8_job_expires_lot_granted_91_days_earlier(account, context):
    granted_at = get_past_time(days=80)
    await account.grant_credits(40, granted_at)
    balance_before = await account.get_balance()

    await run_jobs(context, granted_at + timedelta(days=91))

    assert (balance_before, await account.get_balance()) == (45, 5)
    assert (await list_ledger(account))[-1] == ("expire", -40)


async def test_concurrent_jobs_expire_lot_once(account, context):
    await account.grant_credits(40, get_past_time(days=91))

    await asyncio.gather(*(run_jobs(context, get_current_time()) for _ in range(4)))

    assert (await list_ledger(account)).count(("expire", -40)) == 1


async def test_credits_refunded_to_expired_lot_expire(account, context):
    await account.grant_credits(20, get_past_time(days=89))
    await queue_run(context, account)

    await run_jobs(context, get_current_time() + timedelta(days=2))

    assert (await list_ledger(account))[-2:] == [("refund", 20), ("expire", -20)]


async def test_operator_command_grants_adjustment_lot(account, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    await grant_credits_by_email("Inventor@example.com", 30)

    lot = (await account.get_json("/credits"))["lots"][-1]
    assert (lot["source"], lot["remaining"]) == ("adjustment", 30)


async def test_operator_command_reports_unknown_address(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    with pytest.raises(SystemExit, match="no account has that e-mail address"):
        await grant_credits_by_email("nobody@example.com", 30)
