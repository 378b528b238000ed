"""Verifies the subscriptions that are due, which grants their monthly credits."""

import asyncio
import logging
from datetime import datetime, timedelta

from sqlalchemy import select, update

from wherein.context import AppContext
from wherein.integrations.stores.purchases import InvalidPurchaseError, StoreUnavailableError
from wherein.models.subscriptions import Subscription, SubscriptionStatus
from wherein.subscriptions.schemas import PurchaseReport
from wherein.subscriptions.verification import verify_purchase

logger = logging.getLogger(__name__)

# A batch is verified concurrently, so this is below the size of the connection pool.
BATCH_SIZE = 5
RETRY_DELAY = timedelta(minutes=15)
# Google Play rejects a token this long after its purchase has expired.
TOKEN_RETENTION = timedelta(days=60)


async def lease_due_subscriptions(context: AppContext, now: datetime) -> list[Subscription]:
    """Postpone a batch by RETRY_DELAY: other processes skip it, and a failure is retried then."""
    query = (
        select(Subscription)
        .where(Subscription.next_verification_at <= now)
        .where(Subscription.store.in_(list(context.services.purchase_verifiers)))
        .order_by(Subscription.next_verification_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with context.create_session() as session:
        subscriptions = list(await session.scalars(query))
        for subscription in subscriptions:
            subscription.next_verification_at = now + RETRY_DELAY
        await session.commit()
    return subscriptions


async def expire_after_token_retention(
    context: AppContext, subscription: Subscription, now: datetime
) -> None:
    """An earlier rejection is more likely a wrong setting, which must not end a plan."""
    async with context.create_session() as session:
        await session.execute(
            update(Subscription)
            .where(Subscription.id == subscription.id)
            .where(Subscription.current_period_end <= now - TOKEN_RETENTION)
            .values(
                status=SubscriptionStatus.EXPIRED, next_grant_at=None, next_verification_at=None
            )
        )
        await session.commit()


async def verify_subscription(
    context: AppContext, subscription: Subscription, now: datetime
) -> None:
    report = PurchaseReport(store=subscription.store, token=subscription.purchase_token)
    try:
        await verify_purchase(context, subscription.user_id, report, now)
    except StoreUnavailableError as error:
        logger.warning("Subscription %s was not verified: %s", subscription.id, error)
    except InvalidPurchaseError as error:
        logger.warning("The store rejected subscription %s: %s", subscription.id, error)
        await expire_after_token_retention(context, subscription, now)
    except Exception:
        logger.exception("Verification of subscription %s failed unexpectedly", subscription.id)


async def grant_monthly_credits(context: AppContext, now: datetime) -> None:
    while batch := await lease_due_subscriptions(context, now):
        await asyncio.gather(*(verify_subscription(context, item, now) for item in batch))
