"""A PurchaseVerifier on the Google Play Developer API. A token is a purchase token."""

import re
from datetime import timedelta

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, FilePath, SecretStr
from pydantic_settings import SettingsConfigDict

from wherein.core.clock import get_current_time
from wherein.core.schema import Schema
from wherein.core.settings import EnvironmentSettings
from wherein.integrations.stores.http import REQUEST_TIMEOUT_SECONDS, convert_store_errors
from wherein.integrations.stores.purchases import (
    PERIOD_LENGTHS,
    InvalidPurchaseError,
    PendingPurchaseError,
    Plan,
    Purchase,
    PurchaseState,
    StoreUnavailableError,
    parse_product_id,
)

OAUTH_URL = "https://oauth2.googleapis.com/token"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
ASSERTION_LIFETIME = timedelta(hours=1)
ACCESS_TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
# The token becomes a path segment, so it must contain no separator and be no dot segment.
PURCHASE_TOKEN = re.compile(r"[A-Za-z0-9_-][A-Za-z0-9._-]*")
RENEWAL_ORDER_ID = re.compile(r".+\.\.[0-9]+")

STATES = {
    "SUBSCRIPTION_STATE_ACTIVE": PurchaseState.PAID,
    "SUBSCRIPTION_STATE_CANCELED": PurchaseState.PAID,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": PurchaseState.PAST_DUE,
    "SUBSCRIPTION_STATE_ON_HOLD": PurchaseState.PAST_DUE,
    "SUBSCRIPTION_STATE_PAUSED": PurchaseState.PAST_DUE,
    # A revoked purchase is also reported as expired, at the time of the refund.
    "SUBSCRIPTION_STATE_EXPIRED": PurchaseState.EXPIRED,
}


class GooglePlaySettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_")

    package_name: str
    service_account_file: FilePath


class ServiceAccount(BaseModel, hide_input_in_errors=True):
    client_email: str
    private_key: SecretStr


class AccessToken(BaseModel):
    access_token: str
    expires_in: timedelta


class AutoRenewingPlan(Schema):
    auto_renew_enabled: bool = False


class LineItem(Schema):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(Schema):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(Schema):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem]
    start_time: AwareDatetime | None = None
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


def parse_state(subscription_state: str) -> PurchaseState:
    if subscription_state == "SUBSCRIPTION_STATE_PENDING":
        raise PendingPurchaseError("the first payment is pending")
    if subscription_state == "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED":
        raise InvalidPurchaseError("the first payment was cancelled")
    if subscription_state not in STATES:
        raise StoreUnavailableError(f"unknown subscriptionState {subscription_state}")
    return STATES[subscription_state]


def find_renewal_plan(line_items: list[LineItem]) -> Plan | None:
    """During a deferred plan change, the line item without an order is the next plan."""
    renewing_items = [item for item in line_items if item.auto_renewing_plan.auto_renew_enabled]
    if not renewing_items:
        return None
    future_items = [item for item in line_items if item.latest_successful_order_id is None]
    return parse_product_id((future_items or renewing_items)[0].product_id)


def build_purchase(token: str, body: SubscriptionPurchase) -> Purchase:
    state = parse_state(body.subscription_state)
    orders = [
        (item.expiry_time, item.latest_successful_order_id, item.product_id)
        for item in body.line_items
        if item.expiry_time and item.latest_successful_order_id
    ]
    if not orders or body.start_time is None:
        raise StoreUnavailableError("the purchase has no startTime or no paid line item")
    expiry_time, order_id, product_id = max(orders)
    plan = parse_product_id(product_id)
    # Google reports when the purchase started, but not when a later period did.
    is_renewal = RENEWAL_ORDER_ID.fullmatch(order_id)
    return Purchase(
        id=token,
        state=state,
        plan=plan,
        renewal_plan=find_renewal_plan(body.line_items),
        payment_id=order_id,
        period_start=expiry_time - PERIOD_LENGTHS[plan.interval] if is_renewal else body.start_time,
        period_end=expiry_time,
        account_id=body.external_account_identifiers.obfuscated_external_account_id,
        replaced_purchase_id=body.linked_purchase_token,
        is_test=body.test_purchase is not None,
        needs_acknowledgement=(
            state is PurchaseState.PAID
            and body.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        ),
    )


class GooglePlayVerifier:
    def __init__(self, settings: GooglePlaySettings) -> None:
        account = ServiceAccount.model_validate_json(settings.service_account_file.read_bytes())
        self.client_email = account.client_email
        self.private_key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        self.purchases_url = f"{APPLICATIONS_URL}/{settings.package_name}/purchases"
        self.client = httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS)
        self.access_token = ""
        self.access_token_expires_at = get_current_time()

    async def refresh_access_token(self) -> None:
        now = get_current_time()
        claims = {
            "iss": self.client_email,
            "aud": OAUTH_URL,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
            "scope": OAUTH_SCOPE,
        }
        form = {"grant_type": OAUTH_GRANT_TYPE, "assertion": jwt.encode(claims, self.private_key)}
        response = await self.client.post(OAUTH_URL, data=form)
        body = AccessToken.model_validate_json(response.raise_for_status().content)
        self.access_token = body.access_token
        self.access_token_expires_at = now + body.expires_in - ACCESS_TOKEN_EXPIRY_MARGIN

    async def send_request(self, method: str, path: str) -> httpx.Response:
        if self.access_token_expires_at <= get_current_time():
            await self.refresh_access_token()
        headers = {"Authorization": f"Bearer {self.access_token}"}
        return await self.client.request(method, self.purchases_url + path, headers=headers)

    async def fetch_purchase(self, token: str) -> Purchase:
        if not PURCHASE_TOKEN.fullmatch(token):
            raise InvalidPurchaseError("token is not in the format of a purchase token")
        with convert_store_errors():
            response = await self.send_request("GET", f"/subscriptionsv2/tokens/{token}")
            if response.status_code in (400, 404, 410):
                raise InvalidPurchaseError(f"Google Play returned HTTP {response.status_code}")
            body = SubscriptionPurchase.model_validate_json(response.raise_for_status().content)
        return build_purchase(token, body)

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        path = f"/subscriptions/{purchase.plan.product_id}/tokens/{purchase.id}:acknowledge"
        with convert_store_errors():
            (await self.send_request("POST", path)).raise_for_status()
