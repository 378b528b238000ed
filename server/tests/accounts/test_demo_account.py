from dataclasses import replace

import pytest

from dev.demo_account import DEMO_EMAIL, seed_demo_account
from tests.support.accounts import sign_in
from tests.support.models import ScriptedModel


@pytest.fixture
def services(services):
    return replace(services, language_model=ScriptedModel())


@pytest.fixture
async def demo_account(context, client):
    await seed_demo_account(context)
    return await sign_in(client, DEMO_EMAIL)


async def test_demo_account_has_a_standard_plan(demo_account):
    subscription = (await demo_account.get_json("/subscription"))["subscription"]

    assert (subscription["tier"], subscription["status"]) == ("standard", "active")


async def test_first_project_has_a_finished_run_of_every_tool(demo_account):
    project = (await demo_account.get_json("/projects"))["items"][0]

    runs = (await demo_account.get_json(f"/projects/{project['id']}/runs"))["items"]

    tools = sorted(run["tool"] for run in runs if run["status"] == "done")
    assert tools == ["discovery", "drafting", "fto", "mock_exam", "strategy", "translation"]


async def test_seeding_never_calls_the_configured_model(demo_account, services):
    assert services.language_model.requests == []


async def test_restart_seeds_nothing_more(demo_account, context):
    await seed_demo_account(context)

    assert len((await demo_account.get_json("/projects"))["items"]) == 3
