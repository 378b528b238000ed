import asyncio
from collections import Counter

import pytest

from tests.support.accounts import build_drafting_input, build_run_request
from tests.support.runs import queue_run


@pytest.fixture
async def project_id(account):
    return (await account.create_project())["id"]


async def test_acceptance_4_short_balance_refuses_run(account, project_id):
    response = await account.client.post("/runs", json=build_run_request(project_id))

    assert (response.status_code, response.json()["params"]) == (402, {"balance": 5, "cost": 20})


async def test_refused_run_is_not_stored(account, project_id):
    await account.client.post("/runs", json=build_run_request(project_id))

    assert (await account.get_json(f"/projects/{project_id}/runs"))["items"] == []


async def test_fifty_concurrent_requests_against_40_credits_start_two_runs(account, project_id):
    await account.grant_credits(35)

    responses = await asyncio.gather(
        *(account.client.post("/runs", json=build_run_request(project_id)) for _ in range(50))
    )

    assert Counter(response.status_code for response in responses) == {201: 2, 402: 48}
    assert await account.get_balance() == 0


async def test_repeated_request_charges_once(account, project_id):
    await account.grant_credits(95)
    request = build_run_request(project_id)

    responses = await asyncio.gather(
        *(account.client.post("/runs", json=request) for _ in range(10))
    )

    assert {response.json()["id"] for response in responses} == {request["id"]}
    assert await account.get_balance() == 80


async def test_reused_id_with_different_input_is_refused(account, project_id):
    run = await account.run_tool(project_id=project_id)
    request = build_run_request(project_id, build_drafting_input(claimCount=3), id=run["id"])

    response = await account.client.post("/runs", json=request)

    assert (response.status_code, response.json()["code"]) == (409, "run_id_reused")


async def test_unexpected_cost_is_refused(account, project_id):
    response = await account.client.post(
        "/runs", json=build_run_request(project_id, expectedCost=5)
    )

    assert (response.json()["code"], response.json()["params"]) == ("cost_changed", {"cost": 20})


@pytest.mark.parametrize(
    "overrides",
    [
        {"claimCount": 0},
        {"claimCount": 31},
        {"description": "x" * 49},
        {"description": "x" * 49 + " " * 10},
        {"description": "x" * 20_001},
    ],
)
async def test_input_outside_limits_is_refused_with_its_field(account, project_id, overrides):
    request = build_run_request(project_id, build_drafting_input(**overrides))

    response = await account.client.post("/runs", json=request)

    [field] = overrides
    assert response.json()["params"] == {"field": f"body.input.drafting.{field}"}


async def test_unfinished_runs_are_limited(account, context, settings, project_id):
    settings.unfinished_runs_per_user = 1
    await account.grant_credits(35)
    await queue_run(context, account)

    response = await account.client.post("/runs", json=build_run_request(project_id))

    assert response.json()["code"] == "too_many_runs"
    assert await account.get_balance() == 20
