from datetime import timedelta

import pytest

from dev.language_model import FakeModelMode
from tests.support.runs import list_ledger, queue_run
from wherein.jobs import run_jobs
from wherein.runs.execution import execute_run
from wherein.runs.settlement import complete_run
from wherein.tools.context import ToolContext
from wherein.tools.registry import run_tool


@pytest.fixture
async def task(context, account):
    """A queued draft, reserved from a balance of 30."""
    await account.grant_credits(25)
    return await queue_run(context, account)


async def test_queued_run_reserves_its_cost(account, task):
    assert await account.get_balance() == 10


async def test_done_run_captures_reserved_credits(account, context, task):
    await execute_run(context, task)

    assert (await list_ledger(account))[-2:] == [("reserve", -20), ("capture", 0)]


async def test_done_run_names_its_model(account):
    assert (await account.run_tool())["modelName"] == "sample output"


async def test_acceptance_5_failed_run_refunds_reserved_credits(account, context, services, task):
    services.language_model.mode = FakeModelMode.ERROR

    await execute_run(context, task)

    assert await account.get_balance() == 30
    assert (await list_ledger(account))[-1] == ("refund", 20)


async def test_run_past_its_deadline_fails_with_timeout(account, services, settings):
    services.language_model.mode = FakeModelMode.TIMEOUT
    settings.run_timeout_seconds = 0.2

    run = await account.run_tool()

    assert (run["status"], run["error"]) == ("failed", "timeout")
    assert await account.get_balance() == 25


async def test_job_refunds_run_left_by_crashed_process(account, context, task):
    await run_jobs(context, task.deadline_at + timedelta(seconds=1))

    assert (await account.get_json(f"/runs/{task.run_id}"))["error"] == "interrupted"
    assert await account.get_balance() == 30


async def test_job_leaves_run_before_its_deadline(account, context, task):
    await run_jobs(context, task.deadline_at - timedelta(seconds=1))

    assert (await account.get_json(f"/runs/{task.run_id}"))["status"] == "queued"


async def test_result_after_refund_is_discarded(account, context, services, session, task):
    output = await run_tool(
        task.tool_input, ToolContext(services.language_model, task.output_language)
    )
    await run_jobs(context, task.deadline_at + timedelta(seconds=1))

    await complete_run(session, task.user_id, task.run_id, output, document=None)

    run = await account.get_json(f"/runs/{task.run_id}")
    assert (run["status"], run["output"]) == ("failed", None)


async def test_deleting_unfinished_run_refunds_it_once(account, context, task):
    await account.client.delete(f"/runs/{task.run_id}")
    await execute_run(context, task)

    assert await account.get_balance() == 30


async def test_deleting_project_refunds_its_unfinished_run(account, task):
    run = await account.get_json(f"/runs/{task.run_id}")

    await account.client.delete(f"/projects/{run['projectId']}")

    assert await account.get_balance() == 30


async def test_deleting_done_run_refunds_nothing(account, context, task):
    await execute_run(context, task)

    await account.client.delete(f"/runs/{task.run_id}")

    assert await account.get_balance() == 10


async def test_ledger_outlives_deleted_run_without_link(account):
    run = await account.run_tool()

    await account.client.delete(f"/runs/{run['id']}")

    entry = (await account.get_json("/credits"))["ledger"][1]
    assert (entry["delta"], entry["tool"], entry["runId"]) == (-20, "drafting", None)


async def test_run_list_shows_claim_count(account):
    run = await account.run_tool()

    [summary] = (await account.get_json(f"/projects/{run['projectId']}/runs"))["items"]

    assert summary["claimCount"] == 12
