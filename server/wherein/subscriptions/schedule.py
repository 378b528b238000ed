"""The date rules of a subscription: anniversaries, paid months, status and verification times."""

from datetime import datetime, timedelta

from dateutil.relativedelta import relativedelta

from wherein.credits.rules import MONTHLY_CREDITS
from wherein.integrations.stores.purchases import Purchase, PurchaseState
from wherein.models.subscriptions import Subscription, SubscriptionStatus

AVERAGE_MONTH = timedelta(days=365.25 / 12)
# A store's renewal date drifts from the anniversary: January 31 can renew on March 28.
MAX_RENEWAL_DRIFT = timedelta(days=4)
PAST_DUE_VERIFICATION_INTERVAL = timedelta(days=1)
LATE_RENEWAL_VERIFICATION_INTERVAL = timedelta(hours=1)
ACKNOWLEDGEMENT_VERIFICATION_DELAY = timedelta(minutes=1)


def count_months(start: datetime, end: datetime) -> int:
    """Round to whole months, so that renewal drift neither adds nor removes one."""
    return round((end - start) / AVERAGE_MONTH)


def get_next_anniversary(subscription: Subscription) -> datetime:
    return subscription.started_at + relativedelta(months=subscription.anniversary_index)


def count_ungranted_months(subscription: Subscription) -> int:
    """Return the number of paid months from the next anniversary on."""
    return max(0, count_months(get_next_anniversary(subscription), subscription.current_period_end))


def is_near_anniversary(subscription: Subscription, time: datetime) -> bool:
    month_count = count_months(subscription.started_at, time)
    anniversary = subscription.started_at + relativedelta(months=month_count)
    return abs(time - anniversary) <= MAX_RENEWAL_DRIFT


def should_restart_anniversaries(subscription: Subscription, purchase: Purchase) -> bool:
    """Return whether the new payment in `purchase` is an upgrade or follows unpaid time."""
    is_upgrade = MONTHLY_CREDITS[purchase.plan.tier] > MONTHLY_CREDITS[subscription.tier]
    if is_upgrade or subscription.status is SubscriptionStatus.EXPIRED:
        return True
    if purchase.period_start <= get_next_anniversary(subscription) + MAX_RENEWAL_DRIFT:
        return False
    # An anniversary was skipped. Renewals during downtime keep the billing day; a lapse moves it.
    was_past_due = subscription.status is SubscriptionStatus.PAST_DUE
    return was_past_due or not is_near_anniversary(subscription, purchase.period_start)


def compute_period_end(subscription: Subscription, purchase: Purchase) -> datetime:
    if purchase.state is PurchaseState.PAID:
        return purchase.period_end
    # Google Play reports a refund only as an expiry before the end of the paid period.
    has_expired_early = (
        purchase.state is PurchaseState.EXPIRED
        and purchase.period_end < subscription.current_period_end
    )
    if purchase.state is PurchaseState.REFUNDED or has_expired_early:
        # This leaves no ungranted month, not even one that was missed before the refund.
        return min(purchase.period_end, get_next_anniversary(subscription))
    # Google Play adds the unpaid grace period to the expiry time.
    return min(purchase.period_end, subscription.current_period_end)


def compute_status(
    subscription: Subscription, purchase: Purchase, now: datetime
) -> SubscriptionStatus:
    if purchase.state is PurchaseState.PAST_DUE:
        return SubscriptionStatus.PAST_DUE
    if purchase.state is not PurchaseState.PAID:
        return SubscriptionStatus.EXPIRED
    if purchase.renewal_plan or count_ungranted_months(subscription) > 0:
        return SubscriptionStatus.ACTIVE
    if now < subscription.current_period_end:
        return SubscriptionStatus.CANCELLED
    return SubscriptionStatus.EXPIRED


def compute_next_grant_time(subscription: Subscription) -> datetime | None:
    if subscription.status is not SubscriptionStatus.ACTIVE or subscription.is_test:
        return None
    anniversary = get_next_anniversary(subscription)
    if count_ungranted_months(subscription) > 0:
        return anniversary
    return max(anniversary, subscription.current_period_end)


def compute_next_verification_time(
    subscription: Subscription, purchase: Purchase, now: datetime
) -> datetime | None:
    if subscription.status is SubscriptionStatus.EXPIRED:
        return None
    if subscription.status is SubscriptionStatus.PAST_DUE:
        return now + PAST_DUE_VERIFICATION_INTERVAL
    if purchase.needs_acknowledgement:
        return now + ACKNOWLEDGEMENT_VERIFICATION_DELAY
    period_end = subscription.current_period_end
    if period_end <= now:
        return now + LATE_RENEWAL_VERIFICATION_INTERVAL
    return min(period_end, subscription.next_grant_at or period_end)
