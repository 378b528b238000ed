import logging
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.context import AppContext
from wherein.core.clock import get_current_time
from wherein.core.errors import ApiError
from wherein.core.rate_limits import HOUR, enforce_rate_limit
from wherein.credits.rules import MONTHLY_CREDITS
from wherein.integrations.stores.purchases import (
    InvalidPurchaseError,
    PendingPurchaseError,
    StoreUnavailableError,
)
from wherein.models.subscriptions import Subscription, SubscriptionStatus
from wherein.subscriptions.schedule import count_ungranted_months
from wherein.subscriptions.schemas import (
    NextGrant,
    PurchaseReport,
    SubscriptionDetails,
    SubscriptionPlan,
    SubscriptionResponse,
)
from wherein.subscriptions.verification import verify_purchase

logger = logging.getLogger(__name__)


def build_next_grant(subscription: Subscription) -> NextGrant | None:
    is_paid = count_ungranted_months(subscription) > 0
    tier = subscription.tier if is_paid else subscription.renewal_tier
    if tier is None or subscription.next_grant_at is None:
        return None
    return NextGrant(amount=MONTHLY_CREDITS[tier], due_at=subscription.next_grant_at)


def build_details(subscription: Subscription) -> SubscriptionDetails:
    tier, interval = subscription.renewal_tier, subscription.renewal_interval
    return SubscriptionDetails(
        tier=subscription.tier,
        interval=subscription.interval,
        store=subscription.store,
        status=subscription.status,
        current_period_end=subscription.current_period_end,
        renewal=SubscriptionPlan(tier=tier, interval=interval) if tier and interval else None,
        next_grant=build_next_grant(subscription),
    )


async def get_subscription(session: AsyncSession, user_id: UUID) -> SubscriptionResponse:
    """Of several purchases, return an active one before a lapsed one, and then the latest."""
    subscription = await session.scalar(
        select(Subscription)
        .where(Subscription.user_id == user_id, ~Subscription.is_replaced)
        .order_by(
            Subscription.status != SubscriptionStatus.ACTIVE,
            Subscription.status == SubscriptionStatus.EXPIRED,
            Subscription.started_at.desc(),
        )
        .limit(1)
    )
    return SubscriptionResponse(subscription=build_details(subscription) if subscription else None)


async def report_purchase(
    session: AsyncSession, context: AppContext, user_id: UUID, report: PurchaseReport
) -> SubscriptionResponse:
    if report.store not in context.services.purchase_verifiers:
        raise ApiError(422, "store_not_configured", f"store {report.store} is not configured")
    limit = context.settings.purchase_reports_per_hour
    await enforce_rate_limit(session, f"purchase_report:{user_id}", limit, HOUR)
    # The commit also releases the connection before the store request.
    await session.commit()
    try:
        await verify_purchase(context, user_id, report, get_current_time())
    except InvalidPurchaseError as error:
        raise ApiError(422, "purchase_invalid", str(error)) from None
    except PendingPurchaseError as error:
        raise ApiError(409, "purchase_pending", str(error)) from None
    except StoreUnavailableError as error:
        logger.warning("A purchase from %s was not verified: %s", report.store, error)
        raise ApiError(503, "store_unavailable", f"store {report.store} is unavailable") from None
    return await get_subscription(session, user_id)
