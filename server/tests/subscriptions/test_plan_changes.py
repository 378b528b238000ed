import pytest

from tests.support.subscriptions import (
    LITE_MONTHLY,
    PRO_MONTHLY,
    STANDARD_ANNUAL,
    STANDARD_MONTHLY,
    parse_time,
)


async def test_monthly_plan_is_cancelled_at_once(subscriber):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)

    await subscriber.report_action("2027-01-10", "cancel")

    subscription = await subscriber.get_subscription()
    assert (subscription["status"], subscription["nextGrant"]) == ("cancelled", None)


async def test_cancelled_plan_expires_at_its_period_end_without_a_grant(subscriber):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)
    await subscriber.report_action("2027-01-10", "cancel")

    await subscriber.run_job("2027-02-01")

    assert await subscriber.get_status() == "expired"
    assert await subscriber.list_grants() == [("2027-01-01", 300)]


@pytest.mark.parametrize(
    ("date", "expected"), [("2027-11-30", ("active", 11)), ("2027-12-01", ("cancelled", 12))]
)
async def test_annual_plan_is_cancelled_after_its_twelfth_grant(subscriber, date, expected):
    await subscriber.report_action("2027-01-01", STANDARD_ANNUAL)
    await subscriber.report_action("2027-01-10", "cancel")

    await subscriber.run_job(date)

    assert (await subscriber.get_status(), len(await subscriber.list_grants())) == expected


async def test_failed_payment_pauses_grants(subscriber):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)
    subscriber.apply_unreported_action("2027-01-31", "fail_payment")

    await subscriber.run_job("2027-02-01")

    assert await subscriber.get_status() == "past_due"
    assert await subscriber.list_grants() == [("2027-01-01", 300)]


async def test_past_due_plan_is_verified_daily(subscriber, store):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)
    await subscriber.report_action("2027-01-31", "fail_payment")
    store.request_count = 0

    for time in ("2027-02-01T00:00", "2027-02-01T12:00", "2027-02-02T00:00"):
        await subscriber.run_job(time)

    assert store.request_count == 2


@pytest.mark.parametrize("recovery_date", ["2027-02-03", "2027-03-01", "2027-03-20"])
async def test_recovery_grants_one_month_and_none_for_the_unpaid_time(subscriber, recovery_date):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)
    await subscriber.report_action("2027-01-31", "fail_payment")
    subscriber.apply_unreported_action(recovery_date, "resume")

    await subscriber.run_job(recovery_date)

    assert await subscriber.list_grants() == [("2027-01-01", 300), (recovery_date, 300)]


async def test_grace_period_does_not_use_up_the_next_grant(subscriber, store):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)
    store.overrides = {"period_end": parse_time("2027-03-03")}
    await subscriber.report_action("2027-01-31", "fail_payment")
    await subscriber.run_job("2027-02-01")

    store.overrides = {}
    await subscriber.report_action("2027-02-02", "resume")

    assert await subscriber.list_grants() == [("2027-01-01", 300), ("2027-02-02", 300)]


async def test_upgrade_grants_the_new_tier_and_restarts_the_anniversary(subscriber):
    await subscriber.report_action("2027-01-01", STANDARD_ANNUAL)

    await subscriber.report_action("2027-01-10", PRO_MONTHLY)
    await subscriber.run_job_daily_until("2027-02-15")

    assert await subscriber.list_grants() == [
        ("2027-01-01", 300),
        ("2027-01-10", 1000),
        ("2027-02-10", 1000),
    ]


async def test_unreported_upgrade_ends_the_grants_of_the_old_tier(subscriber):
    await subscriber.report_action("2027-01-01", STANDARD_ANNUAL)
    subscriber.apply_unreported_action("2027-01-20", PRO_MONTHLY)

    await subscriber.run_job("2027-02-01")

    assert await subscriber.list_grants() == [("2027-01-01", 300), ("2027-02-01", 1000)]


async def test_downgrade_applies_at_renewal(subscriber):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)

    await subscriber.report_action("2027-01-10", LITE_MONTHLY)
    await subscriber.run_job("2027-02-01")

    assert await subscriber.list_grants() == [("2027-01-01", 300), ("2027-02-01", 80)]


async def test_next_grant_shows_the_tier_of_a_scheduled_downgrade(subscriber):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)

    await subscriber.report_action("2027-01-10", LITE_MONTHLY)

    subscription = await subscriber.get_subscription()
    assert (subscription["tier"], subscription["nextGrant"]["amount"]) == ("standard", 80)


@pytest.mark.parametrize("plan", [STANDARD_MONTHLY, STANDARD_ANNUAL], ids=["monthly", "annual"])
async def test_refunded_purchase_gets_no_further_grants(subscriber, plan):
    await subscriber.report_action("2027-01-01", plan)
    subscriber.apply_unreported_action("2027-02-25", "refund")

    await subscriber.run_job("2027-03-01")

    assert await subscriber.get_status() == "expired"
    assert await subscriber.list_grants() == [("2027-01-01", 300)]


async def test_subscribing_again_grants_nothing_for_the_gap(subscriber):
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)
    await subscriber.report_action("2027-01-10", "cancel")
    await subscriber.run_job("2027-02-01")

    await subscriber.report_action("2027-06-01", STANDARD_MONTHLY)

    assert await subscriber.list_grants() == [("2027-01-01", 300), ("2027-06-01", 300)]
