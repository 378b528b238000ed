from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from wherein.models.base import Entity
from wherein.models.credits import Tier


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class BillingInterval(StrEnum):
    MONTH = "month"
    YEAR = "year"


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class Subscription(Entity):
    """The last verified state of one store purchase, and its grant schedule."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "purchase_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    store: Mapped[Store]
    purchase_id: Mapped[str]
    purchase_token: Mapped[str]
    payment_id: Mapped[str]
    is_test: Mapped[bool]
    # Google Play replaces the purchase on a plan change. The old one never grants again.
    is_replaced: Mapped[bool] = mapped_column(default=False)

    tier: Mapped[Tier]
    interval: Mapped[BillingInterval]
    status: Mapped[SubscriptionStatus]
    current_period_end: Mapped[datetime]
    # Both are None while auto-renew is off.
    renewal_tier: Mapped[Tier | None]
    renewal_interval: Mapped[BillingInterval | None]

    # The next anniversary is `anniversary_index` months after `started_at`.
    started_at: Mapped[datetime]
    anniversary_index: Mapped[int]
    next_grant_at: Mapped[datetime | None]
    verified_at: Mapped[datetime]
    next_verification_at: Mapped[datetime | None] = mapped_column(index=True)
