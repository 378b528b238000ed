"""What the server needs to know about a purchase, in terms common to both stores."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

from dateutil.relativedelta import relativedelta

from wherein.models.credits import Tier
from wherein.models.subscriptions import BillingInterval

PERIOD_LENGTHS = {
    BillingInterval.MONTH: relativedelta(months=1),
    BillingInterval.YEAR: relativedelta(years=1),
}


@dataclass(frozen=True)
class Plan:
    tier: Tier
    interval: BillingInterval

    @property
    def product_id(self) -> str:
        return f"wherein.{self.tier}.{self.interval}"


PLANS = [Plan(tier, interval) for tier in Tier for interval in BillingInterval]


class PurchaseState(StrEnum):
    PAID = "paid"
    PAST_DUE = "past_due"
    EXPIRED = "expired"
    REFUNDED = "refunded"


@dataclass(frozen=True)
class Purchase:
    # Constant across renewals.
    id: str
    state: PurchaseState
    plan: Plan
    # None while auto-renew is off.
    renewal_plan: Plan | None
    # The latest successful payment, and the period that it bought.
    payment_id: str
    period_start: datetime
    period_end: datetime
    # The user ID that the app attached to the purchase.
    account_id: str | None = None
    replaced_purchase_id: str | None = None
    is_test: bool = False
    needs_acknowledgement: bool = False


class InvalidPurchaseError(Exception):
    """The store does not know the token, or it is not for a plan of this app."""


class PendingPurchaseError(Exception):
    """The buyer has not completed the first payment."""


class StoreUnavailableError(Exception):
    """The store gave no usable answer, which says nothing about the purchase."""


class PurchaseVerifier(Protocol):
    async def fetch_purchase(self, token: str) -> Purchase:
        """Raise InvalidPurchaseError, PendingPurchaseError or StoreUnavailableError."""

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Tell the store that the purchase was delivered. Raise StoreUnavailableError."""


def parse_product_id(product_id: str) -> Plan:
    for plan in PLANS:
        if plan.product_id == product_id:
            return plan
    raise InvalidPurchaseError(f"product ID {product_id} is not a plan")
