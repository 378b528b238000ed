"""Applies a verified purchase to its subscription. Callers hold the user lock and commit."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.hashing import compute_keyed_hash
from wherein.core.settings import Settings
from wherein.credits.rules import MONTHLY_CREDITS
from wherein.credits.service import grant_credits, record_grant_receipt
from wherein.integrations.stores.purchases import Purchase, PurchaseState
from wherein.models.accounts import User
from wherein.models.credits import LotSource, Tier
from wherein.models.subscriptions import Subscription
from wherein.subscriptions import schedule

# A grant's receipt key, and the tier whose credits it grants.
DueGrant = tuple[str, Tier]


def advance_anniversaries(subscription: Subscription, until: datetime) -> list[DueGrant]:
    """Move past each paid anniversary up to `until`, and return their grants."""
    grants = []
    while schedule.get_next_anniversary(subscription) <= until:
        month_count = schedule.count_ungranted_months(subscription)
        if month_count == 0:
            break
        # The key depends only on the store's data, so it is the same for a later account.
        receipt_key = f"purchase:{subscription.store}:{subscription.payment_id}:{month_count}"
        grants.append((receipt_key, subscription.tier))
        subscription.anniversary_index += 1
    return grants


def start_period(subscription: Subscription, purchase: Purchase, now: datetime) -> list[DueGrant]:
    """Adopt the new payment in `purchase`, and return the grants missed under the previous one."""
    period_start = min(purchase.period_start, now)
    missed_grants = advance_anniversaries(subscription, period_start)
    if schedule.should_restart_anniversaries(subscription, purchase):
        subscription.started_at = period_start
        subscription.anniversary_index = 0
    subscription.payment_id = purchase.payment_id
    subscription.tier = purchase.plan.tier
    subscription.interval = purchase.plan.interval
    subscription.current_period_end = purchase.period_end
    return missed_grants


def update_subscription(
    subscription: Subscription, purchase: Purchase, now: datetime
) -> list[DueGrant]:
    grants = []
    if purchase.payment_id != subscription.payment_id:
        grants += start_period(subscription, purchase, now)
    subscription.current_period_end = schedule.compute_period_end(subscription, purchase)
    grants += advance_anniversaries(subscription, now)

    renewal_plan = purchase.renewal_plan
    subscription.renewal_tier = renewal_plan.tier if renewal_plan else None
    subscription.renewal_interval = renewal_plan.interval if renewal_plan else None
    subscription.status = schedule.compute_status(subscription, purchase, now)
    subscription.next_grant_at = schedule.compute_next_grant_time(subscription)
    subscription.verified_at = now
    subscription.next_verification_at = schedule.compute_next_verification_time(
        subscription, purchase, now
    )
    return grants


async def apply_purchase(
    session: AsyncSession,
    settings: Settings,
    user: User,
    subscription: Subscription,
    purchase: Purchase,
    now: datetime,
) -> None:
    grants = update_subscription(subscription, purchase, now)
    if purchase.is_test:
        # Test purchases are free and renew within minutes, so an account has one key for all.
        is_paid = purchase.state is PurchaseState.PAID
        grants = [(f"test_purchase:{user.email}", purchase.plan.tier)] if is_paid else []
    for receipt_key, tier in grants:
        if await record_grant_receipt(session, compute_keyed_hash(settings, receipt_key)):
            grant_credits(session, user.id, LotSource.MONTHLY, MONTHLY_CREDITS[tier], now, tier)
