"""Runs the production entry as a process, against a local SMTP server and provider."""

import re
from contextlib import AsyncExitStack

import httpx
import pytest

from dev.processes import (
    PRODUCTION_ARGUMENTS,
    build_production_environment,
    serve_app,
    start_server_process,
)
from dev.provider import ProviderSpeed, create_provider_app
from tests.support.accounts import Account, read_json
from tests.support.smtp import start_smtp_server
from wherein.core.clock import get_current_time
from wherein.credits.adjustments import grant_adjustment

EMAIL = "inventor@example.com"


async def sign_in_by_email(client, inbox):
    await client.post("/auth/code/request", json={"email": EMAIL})
    code = re.search(r"\d{6}", inbox.messages[-1].get_content())[0]
    body = read_json(await client.post("/auth/code/verify", json={"email": EMAIL, "code": code}))
    client.headers["Authorization"] = f"Bearer {body['token']}"
    return Account(client, body["user"]["id"], EMAIL)


@pytest.fixture
async def start_production_server(app, database_url, tmp_path):
    """The function returns the server and an account signed in to it with a balance of 30."""
    async with AsyncExitStack() as stack:

        async def start_server(provider_latency_seconds=0):
            inbox = stack.enter_context(start_smtp_server())
            provider = create_provider_app(ProviderSpeed(provider_latency_seconds, float("inf")))
            provider_url = await stack.enter_async_context(serve_app(provider))
            environment = build_production_environment(database_url, provider_url, inbox.port)
            server = await stack.enter_async_context(
                start_server_process(PRODUCTION_ARGUMENTS, tmp_path, environment)
            )
            client = await stack.enter_async_context(
                httpx.AsyncClient(base_url=server.url, timeout=60)
            )
            account = await sign_in_by_email(client, inbox)
            async with app.state.context.create_session() as session:
                await grant_adjustment(session, EMAIL, 25, get_current_time())
            return server, account

        yield start_server
