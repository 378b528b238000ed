"""The Google Play verifier, against mock responses in the format of the Play Developer API."""

import json
from dataclasses import replace
from urllib.parse import parse_qsl
from uuid import UUID

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.keys import encode_private_key
from tests.support.subscriptions import STANDARD_MONTHLY, build_report, parse_time
from wherein.integrations.stores.purchases import (
    InvalidPurchaseError,
    PendingPurchaseError,
    Purchase,
    StoreUnavailableError,
)
from wherein.integrations.stores.verifiers import create_purchase_verifiers
from wherein.subscriptions.schemas import PurchaseReport
from wherein.subscriptions.verification import verify_purchase

OAUTH_URL = "https://oauth2.googleapis.com/token"
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/app.wherein.mobile/purchases"
)
ACKNOWLEDGEMENT_URL = (
    f"{PURCHASES_URL}/subscriptions/wherein.standard.month/tokens/first:acknowledge"
)
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PUBLIC_KEY = jwt.Key.load(PRIVATE_KEY.public_key(), "RS256")


@pytest.fixture
def verifier(tmp_path, monkeypatch, respx_mock):
    account = {"client_email": "play@example.com", "private_key": encode_private_key(PRIVATE_KEY)}
    account_file = tmp_path / "service-account.json"
    account_file.write_text(json.dumps(account))
    monkeypatch.setenv("GOOGLE_PLAY_PACKAGE_NAME", "app.wherein.mobile")
    monkeypatch.setenv("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", str(account_file))
    respx_mock.post(OAUTH_URL, name="oauth").respond(
        json={"access_token": "access-1", "expires_in": 3599}
    )
    return create_purchase_verifiers()["google_play"]


@pytest.fixture
def services(services, verifier):
    return replace(services, purchase_verifiers={"google_play": verifier})


def build_line_item(plan="standard.month", expiry="2027-02-01", order_id="GPA.1", is_renewing=True):
    return {
        "productId": f"wherein.{plan}",
        "expiryTime": f"{expiry}T00:00:00Z",
        "latestSuccessfulOrderId": order_id,
        "autoRenewingPlan": {"autoRenewEnabled": True} if is_renewing else {},
    }


@pytest.fixture
def mock_purchase(respx_mock):
    def add_route(token="first", state="ACTIVE", start="2027-01-01", **overrides):
        body = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "startTime": f"{start}T00:00:00Z",
            "lineItems": [build_line_item()],
        }
        route = respx_mock.get(f"{PURCHASES_URL}/subscriptionsv2/tokens/{token}")
        return route.respond(json=body | overrides)

    return add_route


async def report_token(subscriber, date, token="first"):
    report = PurchaseReport(store="google_play", token=token)
    await verify_purchase(subscriber.context, UUID(subscriber.account.id), report, parse_time(date))


async def test_renewed_subscription_becomes_a_paid_purchase(verifier, mock_purchase):
    mock_purchase(
        lineItems=[build_line_item(expiry="2027-03-01", order_id="GPA.1..0")],
        externalAccountIdentifiers={"obfuscatedExternalAccountId": "user-1"},
    )

    assert await verifier.fetch_purchase("first") == Purchase(
        id="first",
        state="paid",
        plan=STANDARD_MONTHLY,
        renewal_plan=STANDARD_MONTHLY,
        payment_id="GPA.1..0",
        period_start=parse_time("2027-02-01"),
        period_end=parse_time("2027-03-01"),
        account_id="user-1",
    )


async def test_access_token_request_has_a_signed_assertion(verifier, mock_purchase, respx_mock):
    mock_purchase()

    await verifier.fetch_purchase("first")

    form = dict(parse_qsl(respx_mock["oauth"].calls.last.request.content.decode()))
    claims = jwt.decode(form["assertion"], PUBLIC_KEY, audience=OAUTH_URL)
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["iss"] == "play@example.com"
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


async def test_access_token_is_reused(verifier, mock_purchase, respx_mock):
    route = mock_purchase()

    await verifier.fetch_purchase("first")
    await verifier.fetch_purchase("first")

    assert respx_mock["oauth"].call_count == 1
    assert route.calls.last.request.headers["Authorization"] == "Bearer access-1"


@pytest.mark.parametrize(
    ("state", "expected_state"),
    [
        ("CANCELED", "paid"),
        ("IN_GRACE_PERIOD", "past_due"),
        ("ON_HOLD", "past_due"),
        ("PAUSED", "past_due"),
        ("EXPIRED", "expired"),
    ],
)
async def test_subscription_state_selects_the_state(verifier, mock_purchase, state, expected_state):
    mock_purchase(state=state)

    assert (await verifier.fetch_purchase("first")).state == expected_state


@pytest.mark.parametrize(
    ("state", "expected_error"),
    [("PENDING", PendingPurchaseError), ("PENDING_PURCHASE_CANCELED", InvalidPurchaseError)],
)
async def test_unpaid_purchase_raises(verifier, mock_purchase, state, expected_error):
    mock_purchase(state=state, startTime=None, lineItems=[{"productId": "wherein.lite.month"}])

    with pytest.raises(expected_error):
        await verifier.fetch_purchase("first")


async def test_absent_auto_renew_flag_means_off(verifier, mock_purchase):
    mock_purchase(state="CANCELED", lineItems=[build_line_item(is_renewing=False)])

    assert (await verifier.fetch_purchase("first")).renewal_plan is None


async def test_empty_test_purchase_object_marks_a_test(verifier, mock_purchase):
    mock_purchase(testPurchase={})

    assert (await verifier.fetch_purchase("first")).is_test


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (400, InvalidPurchaseError),
        (410, InvalidPurchaseError),
        (401, StoreUnavailableError),
        (503, StoreUnavailableError),
    ],
)
async def test_http_status_selects_the_error(verifier, mock_purchase, status, expected_error):
    mock_purchase().respond(status)

    with pytest.raises(expected_error):
        await verifier.fetch_purchase("first")


@pytest.mark.parametrize(
    "token", [build_report(STANDARD_MONTHLY)["token"], "..", "a/b"], ids=["dev", "dots", "slash"]
)
async def test_malformed_token_is_rejected_without_a_request(verifier, token):
    with pytest.raises(InvalidPurchaseError):
        await verifier.fetch_purchase(token)


async def test_job_retries_a_failed_acknowledgement(subscriber, mock_purchase, respx_mock):
    mock_purchase(acknowledgementState="ACKNOWLEDGEMENT_STATE_PENDING")
    route = respx_mock.post(ACKNOWLEDGEMENT_URL).respond(503)
    await report_token(subscriber, "2027-01-01")

    route.respond(204)
    await subscriber.run_job("2027-01-01T00:01")

    assert [call.response.status_code for call in route.calls] == [503, 204]


async def test_renewal_date_that_drifts_to_the_28th_grants_once_a_month(subscriber, mock_purchase):
    mock_purchase(start="2027-01-31", lineItems=[build_line_item(expiry="2027-02-28")])
    await report_token(subscriber, "2027-01-31")

    mock_purchase(lineItems=[build_line_item(expiry="2027-03-28", order_id="GPA.1..0")])
    await subscriber.run_job("2027-02-28")
    mock_purchase(lineItems=[build_line_item(expiry="2027-04-28", order_id="GPA.1..1")])
    await subscriber.run_job_daily_until("2027-04-27")

    assert [date for date, _ in await subscriber.list_grants()] == [
        "2027-01-31",
        "2027-02-28",
        "2027-03-31",
    ]


async def test_revoked_purchase_gets_no_further_grants(subscriber, mock_purchase):
    mock_purchase(lineItems=[build_line_item("lite.year", "2028-01-01")])
    await report_token(subscriber, "2027-01-01")
    mock_purchase(state="EXPIRED", lineItems=[build_line_item("lite.year", "2027-02-25")])

    await subscriber.run_job("2027-03-01")

    assert await subscriber.list_grants() == [("2027-01-01", 80)]


async def test_replaced_token_never_grants_again(subscriber, mock_purchase):
    mock_purchase(lineItems=[build_line_item("lite.year", "2028-01-01")])
    await report_token(subscriber, "2027-01-01")
    upgrade = build_line_item("pro.month", "2027-02-10", "GPA.2")
    mock_purchase("second", start="2027-01-10", linkedPurchaseToken="first", lineItems=[upgrade])
    await report_token(subscriber, "2027-01-10", "second")

    await report_token(subscriber, "2027-02-05", "first")

    assert await subscriber.list_grants() == [("2027-01-01", 80), ("2027-01-10", 1000)]


async def test_deferred_downgrade_grants_the_new_tier_at_renewal(subscriber, mock_purchase):
    mock_purchase()
    await report_token(subscriber, "2027-01-01")
    change = {"token": "second", "start": "2027-01-10", "linkedPurchaseToken": "first"}
    old_item = build_line_item(is_renewing=False)
    future_item = {
        "productId": "wherein.lite.month",
        "autoRenewingPlan": {"autoRenewEnabled": True},
    }
    mock_purchase(**change, lineItems=[old_item, future_item])
    await report_token(subscriber, "2027-01-10", "second")

    new_item = build_line_item("lite.month", "2027-03-01", "GPA.2")
    mock_purchase(**change, lineItems=[old_item, new_item])
    await subscriber.run_job("2027-02-01")

    assert await subscriber.list_grants() == [("2027-01-01", 300), ("2027-02-01", 80)]
