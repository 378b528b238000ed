import asyncio
from datetime import timedelta

import pytest

from tests.support.subscriptions import STANDARD_ANNUAL, STANDARD_MONTHLY
from wherein import jobs
from wherein.app import create_app
from wherein.core.clock import get_current_time
from wherein.integrations.stores.purchases import InvalidPurchaseError, StoreUnavailableError

TIMEOUT_SECONDS = 30


@pytest.fixture
async def contexts(context, settings, services):
    """Two applications that share only the database and the store, like two API processes."""
    second_app = create_app(settings, services)
    yield [context, second_app.state.context]
    await second_app.state.engine.dispose()


def suspend_next_response(store):
    """Return an event that is set once a request is waiting, and one that releases its response."""
    is_waiting, is_released = asyncio.Event(), asyncio.Event()
    fetch_purchase = store.fetch_purchase

    async def fetch_slowly(token):
        store.fetch_purchase = fetch_purchase
        purchase = await fetch_purchase(token)
        is_waiting.set()
        await is_released.wait()
        return purchase

    store.fetch_purchase = fetch_slowly
    return is_waiting, is_released


async def test_annual_plan_grants_12_times_with_two_processes_and_40_days_of_downtime(
    subscriber, contexts
):
    await subscriber.report_action("2027-01-31", STANDARD_ANNUAL)

    await subscriber.run_job_daily_until("2027-05-25", contexts)
    subscriber.now += timedelta(days=40)
    await subscriber.run_job_daily_until("2028-01-30", contexts)

    assert await subscriber.list_grants() == [
        ("2027-01-31", 300),
        ("2027-02-28", 300),
        ("2027-03-31", 300),
        ("2027-04-30", 300),
        ("2027-07-05", 300),
        ("2027-07-05", 300),
        ("2027-07-31", 300),
        ("2027-08-31", 300),
        ("2027-09-30", 300),
        ("2027-10-31", 300),
        ("2027-11-30", 300),
        ("2027-12-31", 300),
    ]


async def test_annual_renewal_starts_the_next_12_grants(subscriber):
    await subscriber.report_action("2027-01-31", STANDARD_ANNUAL)

    await subscriber.run_job("2028-01-31")

    assert len(await subscriber.list_grants()) == 13


async def test_monthly_renewals_during_downtime_are_made_up_once(subscriber):
    await subscriber.report_action("2027-01-31", STANDARD_MONTHLY)

    await subscriber.run_job("2027-04-05")
    await subscriber.run_job_daily_until("2027-04-30")

    assert [date for date, _ in await subscriber.list_grants()] == [
        "2027-01-31",
        "2027-04-05",
        "2027-04-05",
        "2027-04-30",
    ]


async def test_month_that_was_paid_and_ended_during_downtime_is_made_up(subscriber):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)
    subscriber.apply_unreported_action("2027-02-10", "cancel")

    await subscriber.run_job("2027-03-05")

    assert await subscriber.list_grants() == [("2027-01-01", 300), ("2027-03-05", 300)]


async def test_store_is_asked_only_when_a_grant_is_due(subscriber, store, contexts):
    await subscriber.report_action("2027-01-01", STANDARD_ANNUAL)

    await subscriber.run_job_daily_until("2027-02-15", contexts)

    assert store.request_count == 2


async def test_store_outage_delays_a_grant(subscriber, store):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)
    store.error = StoreUnavailableError()
    await subscriber.run_job("2027-02-01")

    store.error = None
    await subscriber.run_job("2027-02-03")

    assert await subscriber.list_grants() == [("2027-01-01", 300), ("2027-02-03", 300)]


async def test_store_outage_never_ends_a_plan(subscriber, store):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)
    store.error = StoreUnavailableError()

    await subscriber.run_job("2027-12-01")

    assert await subscriber.get_status() == "active"


@pytest.mark.parametrize(
    ("date", "expected_status"), [("2027-04-01", "active"), ("2027-04-02", "expired")]
)
async def test_rejected_token_ends_a_plan_60_days_after_its_period(
    subscriber, store, date, expected_status
):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)
    store.error = InvalidPurchaseError()

    await subscriber.run_job(date)

    assert await subscriber.get_status() == expected_status


async def test_job_holds_no_connection_while_waiting_for_the_store(subscriber, store, app):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)
    is_waiting, is_released = suspend_next_response(store)

    job = asyncio.create_task(subscriber.run_job("2027-02-01"))
    await asyncio.wait_for(is_waiting.wait(), TIMEOUT_SECONDS)
    connection_count = app.state.engine.pool.checkedout()
    is_released.set()
    await job

    assert connection_count == 0


async def test_slow_store_response_does_not_overwrite_a_later_one(subscriber, store):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)
    is_waiting, is_released = suspend_next_response(store)
    job = asyncio.create_task(subscriber.run_job("2027-02-01"))
    await asyncio.wait_for(is_waiting.wait(), TIMEOUT_SECONDS)

    await subscriber.report_action("2027-02-02", "cancel")
    is_released.set()
    await job

    assert await subscriber.get_status() == "cancelled"


async def test_other_jobs_repeat_while_the_store_does_not_respond(
    subscriber, store, context, monkeypatch
):
    start_date = (get_current_time() - timedelta(days=40)).date()
    await subscriber.report_action(start_date.isoformat(), STANDARD_MONTHLY)
    context.settings.job_interval_seconds = 0
    is_waiting, _ = suspend_next_response(store)
    has_repeated = asyncio.Event()

    async def record_call(_session, _now):
        has_repeated.set()

    periodic_jobs = asyncio.create_task(jobs.run_jobs_periodically(context))
    await asyncio.wait_for(is_waiting.wait(), TIMEOUT_SECONDS)
    monkeypatch.setattr(jobs, "list_local_jobs", lambda _: {"record_call": record_call})

    assert await asyncio.wait_for(has_repeated.wait(), TIMEOUT_SECONDS)
    periodic_jobs.cancel()
    await asyncio.wait([periodic_jobs])
