"""A PurchaseVerifier that simulates a store, with renewals, plan changes and failed payments.

A phone cannot reach the /dev routes, so each token from the app's FakeBilling describes what the
customer did. The store applies that event once, and keeps its state in a file.
"""

from collections.abc import Callable
from datetime import datetime
from hashlib import sha256
from pathlib import Path
from typing import Literal
from uuid import UUID, uuid4

from pydantic import BaseModel, Field, ValidationError

from wherein.core.clock import get_current_time
from wherein.credits.rules import MONTHLY_CREDITS
from wherein.integrations.stores.purchases import (
    PERIOD_LENGTHS,
    InvalidPurchaseError,
    Plan,
    Purchase,
    PurchaseState,
)

StoreAction = Literal["cancel", "resume", "fail_payment", "expire", "refund"]


class StoreEvent(BaseModel):
    """A token is this object as JSON. `action` is a plan to buy, or a change to the current one."""

    id: UUID = Field(default_factory=uuid4)
    customer: str
    action: Plan | StoreAction


class StoreSubscription(BaseModel):
    plan: Plan
    renewal_plan: Plan | None = None
    state: PurchaseState = PurchaseState.PAID
    started_at: datetime
    renewal_count: int = 0
    ended_at: datetime | None = None
    applied_event_ids: list[UUID] = []

    @property
    def period_start(self) -> datetime:
        return self.started_at + PERIOD_LENGTHS[self.plan.interval] * self.renewal_count

    @property
    def period_end(self) -> datetime:
        length = PERIOD_LENGTHS[self.plan.interval] * (self.renewal_count + 1)
        return self.ended_at or self.started_at + length

    def start_plan(self, plan: Plan, time: datetime) -> None:
        self.plan = plan
        self.state = PurchaseState.PAID
        self.started_at = time
        self.renewal_count = 0
        self.ended_at = None

    def renew_until(self, now: datetime) -> None:
        while self.state is PurchaseState.PAID and self.period_end <= now:
            if self.renewal_plan is None:
                self.state = PurchaseState.EXPIRED
            elif self.renewal_plan == self.plan:
                self.renewal_count += 1
            else:
                self.start_plan(self.renewal_plan, self.period_end)

    def buy_plan(self, plan: Plan, now: datetime) -> None:
        is_upgrade = MONTHLY_CREDITS[plan.tier] > MONTHLY_CREDITS[self.plan.tier]
        if is_upgrade or self.state is not PurchaseState.PAID:
            self.start_plan(plan, now)
        self.renewal_plan = plan

    def apply_action(self, action: Plan | StoreAction, now: datetime) -> None:
        match action:
            case Plan():
                self.buy_plan(action, now)
            case "resume":
                self.buy_plan(self.plan, now)
            case "cancel":
                self.renewal_plan = None
            case "fail_payment":
                self.state = PurchaseState.PAST_DUE
            case "expire" | "refund":
                self.state = PurchaseState.EXPIRED if action == "expire" else PurchaseState.REFUNDED
                self.renewal_plan = None
                self.ended_at = now


class FakeStore:
    def __init__(
        self, directory: Path, get_time: Callable[[], datetime] = get_current_time
    ) -> None:
        self.directory = directory
        self.get_time = get_time

    def apply_event(self, event: StoreEvent) -> Purchase:
        now = self.get_time()
        purchase_id = sha256(event.customer.encode()).hexdigest()
        path = self.directory / f"purchase-{purchase_id}.json"
        if path.exists():
            subscription = StoreSubscription.model_validate_json(path.read_bytes())
        elif isinstance(event.action, Plan):
            subscription = StoreSubscription(plan=event.action, started_at=now)
        else:
            raise InvalidPurchaseError(f"action {event.action} requires an earlier purchase")
        subscription.renew_until(now)
        if event.id not in subscription.applied_event_ids:
            subscription.apply_action(event.action, now)
            subscription.applied_event_ids.append(event.id)
            path.write_text(subscription.model_dump_json())
        return Purchase(
            id=purchase_id,
            state=subscription.state,
            plan=subscription.plan,
            renewal_plan=subscription.renewal_plan,
            payment_id=f"{purchase_id}:{subscription.period_start.isoformat()}",
            period_start=subscription.period_start,
            period_end=subscription.period_end,
        )

    async def fetch_purchase(self, token: str) -> Purchase:
        try:
            event = StoreEvent.model_validate_json(token)
        except ValidationError:
            raise InvalidPurchaseError("token must be a StoreEvent as JSON") from None
        return self.apply_event(event)

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """No purchase of this store needs an acknowledgement."""
