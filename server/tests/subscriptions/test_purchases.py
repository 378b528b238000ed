import asyncio
from datetime import datetime, timedelta

import pytest

from dev.store import FakeStore
from tests.support.accounts import read_json, sign_in
from tests.support.subscriptions import (
    PRO_MONTHLY,
    STANDARD_ANNUAL,
    STANDARD_MONTHLY,
    build_report,
    post_report,
)
from wherein.integrations.stores.purchases import (
    InvalidPurchaseError,
    PendingPurchaseError,
    StoreUnavailableError,
)
from wherein.models.subscriptions import Store


async def delete_and_sign_up(account, client):
    (await account.client.delete("/me")).raise_for_status()
    return await sign_in(client, account.email)


async def test_acceptance_7_standard_monthly_grants_300_credits_for_90_days(account):
    await post_report(account, build_report(STANDARD_MONTHLY))

    _starter_lot, lot = (await account.get_json("/credits"))["lots"]
    lifetime = datetime.fromisoformat(lot["expiresAt"]) - datetime.fromisoformat(lot["grantedAt"])
    assert (lot["source"], lot["remaining"], lifetime) == ("monthly", 300, timedelta(days=90))


async def test_new_account_has_no_subscription(account):
    assert await account.get_json("/subscription") == {"subscription": None}


async def test_subscription_shows_its_renewal_and_next_grant(subscriber):
    await subscriber.report_action("2027-01-31", STANDARD_ANNUAL)

    assert await subscriber.get_subscription() == {
        "tier": "standard",
        "interval": "year",
        "store": "app_store",
        "status": "active",
        "currentPeriodEnd": "2028-01-31T00:00:00Z",
        "renewal": {"tier": "standard", "interval": "year"},
        "nextGrant": {"amount": 300, "dueAt": "2027-02-28T00:00:00Z"},
    }


async def test_purchase_reported_20_times_concurrently_grants_once(account):
    report = build_report(STANDARD_MONTHLY)

    responses = await asyncio.gather(*(post_report(account, report) for _ in range(20)))

    assert {response.status_code for response in responses} == {200}
    assert await account.get_balance() == 305


async def test_second_account_cannot_claim_a_purchase(account, other_account):
    report = build_report(STANDARD_MONTHLY)
    await post_report(account, report)

    response = await post_report(other_account, report)

    assert (response.status_code, response.json()["code"]) == (409, "purchase_claimed")
    assert await other_account.get_balance() == 5


async def test_concurrent_claims_by_two_accounts_have_one_owner(account, other_account):
    report = build_report(STANDARD_MONTHLY)

    responses = await asyncio.gather(
        post_report(account, report), post_report(other_account, report)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_unreported_purchase_is_reserved_for_its_buyer(account, other_account, store):
    store.overrides = {"account_id": account.id}

    response = await post_report(other_account, build_report(STANDARD_MONTHLY))

    assert response.json()["code"] == "purchase_claimed"


async def test_restore_after_deletion_does_not_grant_the_month_again(account, client, store):
    store.overrides = {"account_id": account.id}
    report = build_report(STANDARD_MONTHLY)
    await post_report(account, report)
    new_account = await delete_and_sign_up(account, client)

    response = await post_report(new_account, report)

    assert read_json(response)["subscription"]["status"] == "active"
    assert await new_account.get_balance() == 0


@pytest.mark.parametrize("plan", [STANDARD_MONTHLY, STANDARD_ANNUAL], ids=["monthly", "annual"])
async def test_restore_after_deletion_continues_with_the_next_month(subscriber, client, plan):
    await subscriber.report_action("2027-01-31", plan)
    await subscriber.run_job("2027-02-28")
    subscriber.account = await delete_and_sign_up(subscriber.account, client)

    await subscriber.report_action("2027-03-05", plan)
    await subscriber.run_job_daily_until("2027-04-05")

    assert await subscriber.list_grants() == [("2027-03-31", 300)]


async def test_purchase_that_ended_before_its_first_report_grants_nothing(subscriber):
    subscriber.apply_unreported_action("2027-01-01", STANDARD_ANNUAL)

    await subscriber.report_action("2027-04-01", "expire")

    assert await subscriber.list_grants() == []


async def test_sandbox_purchases_grant_once_per_account(subscriber, store):
    store.overrides = {"is_test": True}
    await subscriber.report_action("2027-01-01", STANDARD_MONTHLY)

    await subscriber.run_job("2027-02-01")
    await subscriber.report_action("2027-02-02", PRO_MONTHLY)

    assert await subscriber.list_grants() == [("2027-01-01", 300)]


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        (InvalidPurchaseError(), (422, "purchase_invalid")),
        (PendingPurchaseError(), (409, "purchase_pending")),
        (StoreUnavailableError(), (503, "store_unavailable")),
    ],
)
async def test_unverified_purchase_is_refused_with_its_cause(account, store, error, expected):
    store.error = error

    response = await post_report(account, build_report(STANDARD_MONTHLY))

    assert (response.status_code, response.json()["code"]) == expected


async def test_unconfigured_store_refuses_its_purchases(account):
    response = await post_report(account, build_report(STANDARD_MONTHLY) | {"store": "google_play"})

    assert (response.status_code, response.json()["code"]) == (422, "store_not_configured")


async def test_refused_reports_count_toward_the_rate_limit(account, settings):
    settings.purchase_reports_per_hour = 1
    await post_report(account, {"store": "app_store", "token": "unknown"})

    response = await post_report(account, {"store": "app_store", "token": "unknown"})

    assert response.status_code == 429


async def test_dev_store_keeps_its_state_across_a_restart(account, services, tmp_path):
    await post_report(account, build_report(STANDARD_MONTHLY))
    services.purchase_verifiers[Store.APP_STORE] = FakeStore(tmp_path)

    response = await post_report(account, build_report("fail_payment"))

    assert read_json(response)["subscription"]["status"] == "past_due"
