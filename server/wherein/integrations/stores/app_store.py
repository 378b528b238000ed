"""A PurchaseVerifier on the App Store Server API. A token is any transaction ID of a purchase."""

import re
from datetime import timedelta
from typing import Annotated, Any

import httpx
import jwt
from pydantic import AwareDatetime, BeforeValidator, FilePath
from pydantic_settings import SettingsConfigDict

from wherein.core.clock import get_current_time
from wherein.core.schema import Schema
from wherein.core.settings import EnvironmentSettings
from wherein.integrations.stores.http import REQUEST_TIMEOUT_SECONDS, convert_store_errors
from wherein.integrations.stores.purchases import (
    InvalidPurchaseError,
    Purchase,
    PurchaseState,
    StoreUnavailableError,
    parse_product_id,
)

PRODUCTION_URL = "https://api.storekit.apple.com/inApps/v1/subscriptions"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com/inApps/v1/subscriptions"
BEARER_TOKEN_LIFETIME = timedelta(minutes=5)
TRANSACTION_ID = re.compile(r"[0-9]{1,32}")

STATES_BY_STATUS = {
    1: PurchaseState.PAID,
    2: PurchaseState.EXPIRED,
    3: PurchaseState.PAST_DUE,  # Billing retry
    4: PurchaseState.PAST_DUE,  # Grace period
    5: PurchaseState.REFUNDED,
}


class AppStoreSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    bundle_id: str
    issuer_id: str
    key_id: str
    private_key_file: FilePath


def decode_payload(signed_value: str) -> dict[str, Any]:
    """The value comes straight from Apple over TLS, so its signature adds nothing."""
    return jwt.decode(signed_value, options={"verify_signature": False})


class TransactionInfo(Schema):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: str | None = None


class RenewalInfo(Schema):
    auto_renew_status: bool
    auto_renew_product_id: str


class LastTransaction(Schema):
    status: int
    signed_transaction_info: Annotated[TransactionInfo, BeforeValidator(decode_payload)]
    signed_renewal_info: Annotated[RenewalInfo, BeforeValidator(decode_payload)]


class SubscriptionGroup(Schema):
    last_transactions: list[LastTransaction]


class StatusResponse(Schema):
    data: list[SubscriptionGroup]


def build_purchase(item: LastTransaction) -> Purchase:
    transaction, renewal = item.signed_transaction_info, item.signed_renewal_info
    if item.status not in STATES_BY_STATUS:
        raise StoreUnavailableError(f"unknown subscription status {item.status}")
    return Purchase(
        id=transaction.original_transaction_id,
        state=(
            PurchaseState.REFUNDED if transaction.revocation_date else STATES_BY_STATUS[item.status]
        ),
        plan=parse_product_id(transaction.product_id),
        renewal_plan=(
            parse_product_id(renewal.auto_renew_product_id) if renewal.auto_renew_status else None
        ),
        # A restore can give the same payment a new transaction ID, but not a new date.
        payment_id=f"{transaction.original_transaction_id}:{transaction.purchase_date.isoformat()}",
        period_start=transaction.purchase_date,
        period_end=transaction.revocation_date or transaction.expires_date,
        account_id=transaction.app_account_token,
        is_test=transaction.environment != "Production",
    )


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings) -> None:
        self.settings = settings
        self.private_key = jwt.Key.load(settings.private_key_file.read_bytes(), "ES256")
        self.client = httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS)

    def create_bearer_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self.settings.issuer_id,
            "iat": now,
            "exp": now + BEARER_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self.settings.bundle_id,
        }
        return jwt.encode(claims, self.private_key, headers={"kid": self.settings.key_id})

    async def request_statuses(self, transaction_id: str) -> StatusResponse:
        headers = {"Authorization": f"Bearer {self.create_bearer_token()}"}
        response = await self.client.get(f"{PRODUCTION_URL}/{transaction_id}", headers=headers)
        # App Review buys in the sandbox, and production returns 401 until the first release.
        if response.status_code in (401, 404):
            sandbox = await self.client.get(f"{SANDBOX_URL}/{transaction_id}", headers=headers)
            # The sandbox's 404 must not turn a production 401 into an invalid purchase.
            if sandbox.status_code != 404:
                response = sandbox
        if response.status_code in (400, 404):
            raise InvalidPurchaseError(f"the App Store returned HTTP {response.status_code}")
        return StatusResponse.model_validate_json(response.raise_for_status().content)

    async def fetch_purchase(self, token: str) -> Purchase:
        if not TRANSACTION_ID.fullmatch(token):
            raise InvalidPurchaseError("token must be a numeric transaction ID")
        with convert_store_errors():
            statuses = await self.request_statuses(token)
        items = [
            item
            for group in statuses.data
            for item in group.last_transactions
            if item.signed_transaction_info.bundle_id == self.settings.bundle_id
        ]
        if not items:
            raise InvalidPurchaseError(f"no subscription has bundle ID {self.settings.bundle_id}")
        # All plans are in one subscription group, so the latest transaction is the current plan.
        return build_purchase(
            max(items, key=lambda item: item.signed_transaction_info.purchase_date)
        )

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """The App Store has no server-side acknowledgement: the app finishes the transaction."""
