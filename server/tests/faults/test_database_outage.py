from contextlib import asynccontextmanager
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import make_url, text
from sqlalchemy.exc import OperationalError

from dev.database import connect_to_maintenance_database
from dev.language_model import FakeLanguageModel
from tests.support.runs import queue_run
from wherein.jobs import run_jobs
from wherein.runs.execution import execute_run

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
    "WHERE datname = :name AND usename = current_user"
)


@asynccontextmanager
async def simulate_outage(database_url):
    """Drop every connection to the test database, and refuse new ones inside the block."""
    name = make_url(database_url).database
    async with connect_to_maintenance_database(database_url) as connection:
        await connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
        await connection.execute(TERMINATE_CONNECTIONS, {"name": name})
        try:
            yield
        finally:
            await connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))


async def test_request_during_outage_gets_service_unavailable(account, database_url):
    async with simulate_outage(database_url):
        response = await account.client.get("/credits")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_first_request_after_outage_succeeds(account, database_url):
    async with simulate_outage(database_url):
        pass

    assert await account.get_balance() == 5


async def test_run_survives_connections_dropped_during_model_request(
    account, context, database_url
):
    class DisconnectingModel(FakeLanguageModel):
        has_disconnected = False

        async def request_completion(self, request):
            if not self.has_disconnected:
                self.has_disconnected = True
                async with connect_to_maintenance_database(database_url) as connection:
                    await connection.execute(
                        TERMINATE_CONNECTIONS, {"name": make_url(database_url).database}
                    )
            return await super().request_completion(request)

    await account.grant_credits(25)
    task = await queue_run(context, account)
    services = replace(context.services, language_model=DisconnectingModel())

    await execute_run(replace(context, services=services), task)

    assert (await account.get_json(f"/runs/{task.run_id}"))["status"] == "done"


async def test_run_that_outage_interrupts_is_refunded_afterwards(account, context, database_url):
    await account.grant_credits(25)
    task = await queue_run(context, account)
    async with simulate_outage(database_url):
        with pytest.raises(OperationalError):
            await execute_run(context, task)

    await run_jobs(context, task.deadline_at + timedelta(seconds=1))

    assert await account.get_balance() == 30


async def test_edit_refused_during_outage_applies_on_retry(account, database_url):
    run = await account.run_tool()
    path, draft = f"/documents/{run['documentId']}", run["output"]["draft"]
    edit = {
        "type": "set_text",
        "blockId": "title",
        "baseText": draft["title"]["text"],
        "text": "Folding arm",
    }
    update = {
        "requestId": str(uuid4()),
        "baseClaimIds": [claim["id"] for claim in draft["claims"]],
        "operations": [edit],
    }
    async with simulate_outage(database_url):
        await account.client.patch(path, json=update)

    response = await account.client.patch(path, json=update)

    assert response.json()["body"]["title"]["text"] == "Folding arm"
