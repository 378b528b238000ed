"""Asks a store for the state of a purchase and saves it.

No database connection or lock is held while waiting for the store.
"""

import logging
from datetime import datetime
from uuid import UUID

from wherein.context import AppContext
from wherein.credits.service import lock_user
from wherein.integrations.stores.purchases import Purchase, StoreUnavailableError
from wherein.models.accounts import User
from wherein.subscriptions.grants import apply_purchase
from wherein.subscriptions.ownership import claim_purchase
from wherein.subscriptions.schemas import PurchaseReport

logger = logging.getLogger(__name__)


async def save_purchase(
    context: AppContext, user_id: UUID, report: PurchaseReport, purchase: Purchase, now: datetime
) -> bool:
    """Return False if the account was deleted during the store request."""
    async with context.create_session() as session:
        await lock_user(session, user_id)
        user = await session.get(User, user_id)
        if user is None:
            return False
        subscription = await claim_purchase(session, user_id, report, purchase, now)
        # A slow response must not overwrite the state from a later request.
        is_outdated = now < subscription.verified_at
        if not is_outdated and not subscription.is_replaced:
            await apply_purchase(session, context.settings, user, subscription, purchase, now)
        await session.commit()
    return True


async def verify_purchase(
    context: AppContext, user_id: UUID, report: PurchaseReport, now: datetime
) -> None:
    verifier = context.services.purchase_verifiers[report.store]
    purchase = await verifier.fetch_purchase(report.token)
    is_saved = await save_purchase(context, user_id, report, purchase, now)
    if is_saved and purchase.needs_acknowledgement:
        try:
            await verifier.acknowledge_purchase(purchase)
        except StoreUnavailableError as error:
            logger.warning("Acknowledgement failed and the grant job will retry it: %s", error)
