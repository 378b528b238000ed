from datetime import datetime

from pydantic import Field

from wherein.core.schema import InputSchema, Schema
from wherein.models.credits import Tier
from wherein.models.subscriptions import BillingInterval, Store, SubscriptionStatus

MAX_TOKEN_LENGTH = 2_000


class PurchaseReport(InputSchema):
    """`token` is an App Store transaction ID or a Google Play purchase token."""

    store: Store
    token: str = Field(min_length=1, max_length=MAX_TOKEN_LENGTH)


class SubscriptionPlan(Schema):
    tier: Tier
    interval: BillingInterval


class NextGrant(Schema):
    amount: int
    due_at: datetime


class SubscriptionDetails(SubscriptionPlan):
    """`renewal` is the plan of the next period, or null while auto-renew is off."""

    store: Store
    status: SubscriptionStatus
    current_period_end: datetime
    renewal: SubscriptionPlan | None
    next_grant: NextGrant | None


class SubscriptionResponse(Schema):
    """`subscription` is null for a user who has never subscribed."""

    subscription: SubscriptionDetails | None
