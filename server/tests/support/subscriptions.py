"""A subscriber of the simulated store, on a simulated clock."""

import asyncio
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import UUID

from dev.store import FakeStore, StoreEvent
from wherein.integrations.stores.purchases import parse_product_id
from wherein.subscriptions.grant_job import grant_monthly_credits
from wherein.subscriptions.schemas import PurchaseReport
from wherein.subscriptions.verification import verify_purchase

LITE_MONTHLY = parse_product_id("wherein.lite.month")
STANDARD_MONTHLY = parse_product_id("wherein.standard.month")
STANDARD_ANNUAL = parse_product_id("wherein.standard.year")
PRO_MONTHLY = parse_product_id("wherein.pro.month")


def parse_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


def build_report(action):
    token = StoreEvent(customer="customer-1", action=action).model_dump_json()
    return {"store": "app_store", "token": token}


async def post_report(account, report):
    return await account.client.post("/subscription/purchases", json=report)


class ScriptedStore(FakeStore):
    """Counts requests, and raises `error` or replaces the fields in `overrides`."""

    def __init__(self, directory):
        super().__init__(directory)
        self.error = None
        self.overrides = {}
        self.request_count = 0

    async def fetch_purchase(self, token):
        self.request_count += 1
        if self.error:
            raise self.error
        return replace(await super().fetch_purchase(token), **self.overrides)


class Subscriber:
    def __init__(self, context, account, store):
        self.context = context
        self.account = account
        self.store = store
        self.now = parse_time("2027-01-01")
        store.get_time = lambda: self.now

    async def report_action(self, date, action):
        self.now = parse_time(date)
        report = PurchaseReport(**build_report(action))
        await verify_purchase(self.context, UUID(self.account.id), report, self.now)

    def apply_unreported_action(self, date, action):
        self.now = parse_time(date)
        self.store.apply_event(StoreEvent.model_validate_json(build_report(action)["token"]))

    async def run_job(self, date):
        self.now = parse_time(date)
        await grant_monthly_credits(self.context, self.now)

    async def run_job_daily_until(self, date, contexts=None):
        """Each of `contexts` stands for one API process, and they run the job concurrently."""
        while self.now < parse_time(date):
            self.now += timedelta(days=1)
            await asyncio.gather(
                *(grant_monthly_credits(item, self.now) for item in contexts or [self.context])
            )

    async def list_grants(self):
        ledger = (await self.account.get_json("/credits"))["ledger"]
        return sorted(
            (entry["createdAt"][:10], entry["delta"])
            for entry in ledger
            if entry["lotSource"] == "monthly"
        )

    async def get_subscription(self):
        return (await self.account.get_json("/subscription"))["subscription"]

    async def get_status(self):
        return (await self.get_subscription())["status"]
