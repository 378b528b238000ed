"""The App Store verifier, against mock responses in the format of the App Store Server API."""

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from tests.support.keys import encode_private_key
from tests.support.subscriptions import LITE_MONTHLY, STANDARD_MONTHLY, build_report, parse_time
from wherein.integrations.stores.purchases import (
    InvalidPurchaseError,
    Purchase,
    StoreUnavailableError,
)
from wherein.integrations.stores.verifiers import create_purchase_verifiers

PRODUCTION_URL = "https://api.storekit.apple.com/inApps/v1/subscriptions/2002"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com/inApps/v1/subscriptions/2002"
PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
SIGNING_KEY = jwt.Key.load(PRIVATE_KEY, "ES256")
PUBLIC_KEY = jwt.Key.load(PRIVATE_KEY.public_key(), "ES256")


@pytest.fixture
def verifier(tmp_path, monkeypatch, respx_mock):
    key_file = tmp_path / "key.p8"
    key_file.write_text(encode_private_key(PRIVATE_KEY))
    monkeypatch.setenv("APP_STORE_BUNDLE_ID", "app.wherein.mobile")
    monkeypatch.setenv("APP_STORE_ISSUER_ID", "issuer-1")
    monkeypatch.setenv("APP_STORE_KEY_ID", "key-1")
    monkeypatch.setenv("APP_STORE_PRIVATE_KEY_FILE", str(key_file))
    return create_purchase_verifiers()["app_store"]


def build_body(status=1, renewal_overrides=None, **transaction_overrides):
    transaction = {
        "originalTransactionId": "1001",
        "transactionId": "2002",
        "bundleId": "app.wherein.mobile",
        "productId": "wherein.standard.month",
        "environment": "Production",
        "appAccountToken": "7e3fb20b-4cdb-47cc-936d-99d65f608138",
        "purchaseDate": 1_798_761_600_000,
        "expiresDate": 1_801_440_000_000,
    } | transaction_overrides
    renewal = {"autoRenewStatus": 1, "autoRenewProductId": "wherein.standard.month"}
    item = {
        "originalTransactionId": "1001",
        "status": status,
        "signedTransactionInfo": jwt.encode(transaction, SIGNING_KEY),
        "signedRenewalInfo": jwt.encode(renewal | (renewal_overrides or {}), SIGNING_KEY),
    }
    return {"bundleId": transaction["bundleId"], "data": [{"lastTransactions": [item]}]}


async def test_active_subscription_becomes_a_paid_purchase(verifier, respx_mock):
    respx_mock.get(PRODUCTION_URL).respond(json=build_body())

    assert await verifier.fetch_purchase("2002") == Purchase(
        id="1001",
        state="paid",
        plan=STANDARD_MONTHLY,
        renewal_plan=STANDARD_MONTHLY,
        payment_id="1001:2027-01-01T00:00:00+00:00",
        period_start=parse_time("2027-01-01"),
        period_end=parse_time("2027-02-01"),
        account_id="7e3fb20b-4cdb-47cc-936d-99d65f608138",
    )


async def test_request_has_a_signed_bearer_token(verifier, respx_mock):
    route = respx_mock.get(PRODUCTION_URL).respond(json=build_body())

    await verifier.fetch_purchase("2002")

    token = route.calls.last.request.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, PUBLIC_KEY, audience="appstoreconnect-v1")
    assert jwt.get_unverified_header(token) == {"alg": "ES256", "kid": "key-1", "typ": "JWT"}
    assert (claims["iss"], claims["bid"]) == ("issuer-1", "app.wherein.mobile")


@pytest.mark.parametrize(
    ("status", "expected_state"),
    [(2, "expired"), (3, "past_due"), (4, "past_due"), (5, "refunded")],
)
async def test_status_selects_the_state(verifier, respx_mock, status, expected_state):
    respx_mock.get(PRODUCTION_URL).respond(json=build_body(status))

    assert (await verifier.fetch_purchase("2002")).state == expected_state


async def test_revocation_date_marks_a_refund(verifier, respx_mock):
    respx_mock.get(PRODUCTION_URL).respond(json=build_body(2, revocationDate=1_799_000_000_000))

    assert (await verifier.fetch_purchase("2002")).state == "refunded"


@pytest.mark.parametrize(
    ("renewal", "expected_plan"),
    [({"autoRenewStatus": 0}, None), ({"autoRenewProductId": "wherein.lite.month"}, LITE_MONTHLY)],
)
async def test_renewal_info_selects_the_next_plan(verifier, respx_mock, renewal, expected_plan):
    respx_mock.get(PRODUCTION_URL).respond(json=build_body(renewal_overrides=renewal))

    assert (await verifier.fetch_purchase("2002")).renewal_plan == expected_plan


@pytest.mark.parametrize("production_status", [401, 404])
async def test_sandbox_purchase_is_a_test_purchase(verifier, respx_mock, production_status):
    respx_mock.get(PRODUCTION_URL).respond(production_status)
    respx_mock.get(SANDBOX_URL).respond(json=build_body(environment="Sandbox"))

    assert (await verifier.fetch_purchase("2002")).is_test


@pytest.mark.parametrize(
    ("production_status", "expected_error"),
    [(404, InvalidPurchaseError), (401, StoreUnavailableError)],
)
async def test_transaction_is_invalid_only_if_production_does_not_know_it(
    verifier, respx_mock, production_status, expected_error
):
    respx_mock.get(PRODUCTION_URL).respond(production_status)
    respx_mock.get(SANDBOX_URL).respond(404, json={"errorCode": 4040010})

    with pytest.raises(expected_error):
        await verifier.fetch_purchase("2002")


@pytest.mark.parametrize("overrides", [{"bundleId": "com.example"}, {"productId": "other.month"}])
async def test_purchase_of_something_else_is_invalid(verifier, respx_mock, overrides):
    respx_mock.get(PRODUCTION_URL).respond(json=build_body(**overrides))

    with pytest.raises(InvalidPurchaseError):
        await verifier.fetch_purchase("2002")


@pytest.mark.parametrize(
    "outcome",
    [
        httpx.Response(429),
        httpx.Response(500),
        httpx.Response(200, text="<html>"),
        httpx.ReadTimeout,
    ],
)
async def test_failed_request_is_an_outage(verifier, respx_mock, outcome):
    respx_mock.get(PRODUCTION_URL).mock(side_effect=[outcome])

    with pytest.raises(StoreUnavailableError):
        await verifier.fetch_purchase("2002")


async def test_dev_app_token_is_rejected_without_a_request(verifier):
    with pytest.raises(InvalidPurchaseError):
        await verifier.fetch_purchase(build_report(STANDARD_MONTHLY)["token"])


def test_no_store_is_configured_by_default(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    assert create_purchase_verifiers() == {}


def test_incomplete_configuration_names_the_missing_setting(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("APP_STORE_BUNDLE_ID", "app.wherein.mobile")

    with pytest.raises(SystemExit, match="APP_STORE_ISSUER_ID"):
        create_purchase_verifiers()
