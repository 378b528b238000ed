import asyncio
import random
from datetime import timedelta

import pytest

from tests.support.runs import compute_ledger_difference, queue_run
from wherein.core.clock import get_current_time
from wherein.core.errors import ApiError
from wherein.jobs import run_jobs
from wherein.runs.execution import execute_run, refund_run
from wherein.tools.failures import FailureCode

DISCOVERY_INPUT = {"tool": "discovery", "problemStatement": "A stiffer drone arm is heavier."}


class RandomUser:
    """Performs random operations that change one account's credits."""

    def __init__(self, context, account, seed):
        self.context = context
        self.account = account
        self.random = random.Random(seed)
        self.queued_runs = []

    async def grant_lot(self):
        granted_at = get_current_time() - timedelta(days=self.random.randint(0, 95))
        await self.account.grant_credits(self.random.randint(1, 25), granted_at)

    async def start_run(self):
        project_id = (await self.account.create_project())["id"]
        try:
            task = await queue_run(self.context, self.account, project_id, DISCOVERY_INPUT)
        except ApiError as error:
            if error.code != "insufficient_credits":
                raise
        else:
            self.queued_runs.append((project_id, task))

    async def end_run(self):
        """End one run in two ways at once, so that the settlements race."""
        if not self.queued_runs:
            return
        project_id, task = self.queued_runs.pop(self.random.randrange(len(self.queued_runs)))
        endings = [
            lambda: execute_run(self.context, task),
            lambda: refund_run(self.context, task, FailureCode.TIMEOUT),
            lambda: self.account.client.delete(f"/runs/{task.run_id}"),
            lambda: self.account.client.delete(f"/projects/{project_id}"),
        ]
        await asyncio.gather(*(end() for end in self.random.choices(endings, [5, 1, 1, 1], k=2)))

    async def run_future_jobs(self):
        await run_jobs(
            self.context, get_current_time() + timedelta(days=self.random.choice([0, 10, 40]))
        )

    async def perform_operations(self, count):
        operations = [self.grant_lot, self.start_run, self.end_run, self.run_future_jobs]
        await asyncio.gather(
            *(perform() for perform in self.random.choices(operations, [3, 5, 4, 1], k=count))
        )


@pytest.mark.parametrize("seed", range(4))
async def test_ledger_equals_lots_after_random_operations(context, account, seed):
    user = RandomUser(context, account, seed)

    for _ in range(40):
        await user.perform_operations(count=3)

        assert await compute_ledger_difference(context) == 0
