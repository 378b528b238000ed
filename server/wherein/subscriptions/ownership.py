"""Assigns each store purchase to one account. Callers hold the user lock and commit."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.errors import ApiError
from wherein.integrations.stores.purchases import Purchase, PurchaseState
from wherein.models.accounts import User
from wherein.models.subscriptions import Store, Subscription, SubscriptionStatus
from wherein.subscriptions.schemas import PurchaseReport


class PurchaseClaimedError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "purchase_claimed", "the purchase belongs to another account")


async def find_own_subscription(
    session: AsyncSession, user_id: UUID, store: Store, purchase_id: str
) -> Subscription | None:
    subscription = await session.scalar(
        select(Subscription).filter_by(store=store, purchase_id=purchase_id)
    )
    if subscription and subscription.user_id != user_id:
        raise PurchaseClaimedError
    return subscription


async def is_bought_by_other_user(session: AsyncSession, user_id: UUID, purchase: Purchase) -> bool:
    """A deleted buyer does not count, so that their next account can restore the purchase."""
    try:
        buyer_id = UUID(purchase.account_id or "")
    except ValueError:
        return False
    return buyer_id != user_id and await session.get(User, buyer_id) is not None


def build_subscription(
    user_id: UUID, report: PurchaseReport, purchase: Purchase, now: datetime
) -> Subscription:
    is_paid = purchase.state is PurchaseState.PAID
    return Subscription(
        user_id=user_id,
        store=report.store,
        purchase_id=purchase.id,
        purchase_token=report.token,
        payment_id=purchase.payment_id,
        is_test=purchase.is_test,
        tier=purchase.plan.tier,
        interval=purchase.plan.interval,
        status=SubscriptionStatus.ACTIVE,
        current_period_end=purchase.period_end,
        # A purchase that has lapsed before its first report has no month left to grant.
        started_at=min(purchase.period_start, now) if is_paid else purchase.period_end,
        anniversary_index=0,
        verified_at=now,
    )


def transfer_schedule(replaced: Subscription, subscription: Subscription) -> None:
    """Continue from the replaced purchase, so that a plan change follows the rules of a renewal."""
    subscription.payment_id = replaced.payment_id
    subscription.tier = replaced.tier
    subscription.interval = replaced.interval
    subscription.status = replaced.status
    subscription.current_period_end = replaced.current_period_end
    subscription.started_at = replaced.started_at
    subscription.anniversary_index = replaced.anniversary_index
    replaced.is_replaced = True
    replaced.status = SubscriptionStatus.EXPIRED
    replaced.next_grant_at = None
    replaced.next_verification_at = None


async def claim_purchase(
    session: AsyncSession, user_id: UUID, report: PurchaseReport, purchase: Purchase, now: datetime
) -> Subscription:
    """Return the user's subscription for `purchase`, creating it on the first report."""
    if subscription := await find_own_subscription(session, user_id, report.store, purchase.id):
        return subscription
    if await is_bought_by_other_user(session, user_id, purchase):
        raise PurchaseClaimedError
    subscription = build_subscription(user_id, report, purchase, now)
    if replaced_id := purchase.replaced_purchase_id:
        replaced = await find_own_subscription(session, user_id, report.store, replaced_id)
        if replaced:
            transfer_schedule(replaced, subscription)
    session.add(subscription)
    try:
        await session.flush()
    except IntegrityError:
        # Another account inserted the same purchase concurrently.
        raise PurchaseClaimedError from None
    return subscription
