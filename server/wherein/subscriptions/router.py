from fastapi import APIRouter

from wherein.accounts.authentication import CurrentUser
from wherein.context import Context, Session
from wherein.subscriptions import service
from wherein.subscriptions.schemas import PurchaseReport, SubscriptionResponse

router = APIRouter(prefix="/subscription", tags=["subscriptions"])


@router.get("")
async def get_subscription(user: CurrentUser, session: Session) -> SubscriptionResponse:
    return await service.get_subscription(session, user.id)


@router.post("/purchases")
async def report_purchase(
    body: PurchaseReport, user: CurrentUser, session: Session, context: Context
) -> SubscriptionResponse:
    """Verify a new, changed or restored purchase with its store. Repeating a report is safe."""
    return await service.report_purchase(session, context, user.id, body)
