import jwt
import pytest

from tests.support.accounts import build_run_request
from tests.support.examples import create_resources, list_protected_examples, list_public_examples
from wherein.app import build_api


@pytest.fixture
async def ids(account):
    return await create_resources(account)


async def list_unexpected_responses(client, examples, ids, expected_status):
    results = [
        (example.method, example.path, (await example.send_request(client, ids)).status_code)
        for example in examples
    ]
    return [result for result in results if result[-1] != expected_status]


async def test_examples_cover_every_route(ids):
    paths = build_api().openapi()["paths"]
    examples = [*list_public_examples(), *list_protected_examples(ids)]

    assert {(example.method.lower(), example.path) for example in examples} == {
        (method, path) for path, operations in paths.items() for method in operations
    }


async def test_every_protected_route_refuses_missing_token(client, ids):
    assert await list_unexpected_responses(client, list_protected_examples(ids), ids, 401) == []


async def test_every_route_hides_another_users_resources(other_account, ids):
    resource_ids = [value for name, value in ids.items() if name.endswith("_id")]
    examples = [
        example
        for example in list_protected_examples(ids)
        if "{" in example.path or any(value in str(example.body) for value in resource_ids)
    ]

    assert await list_unexpected_responses(other_account.client, examples, ids, 404) == []


async def test_run_cannot_use_another_users_attachment(other_account, ids):
    project = await other_account.create_project()
    request = build_run_request(project["id"], attachmentIds=[ids["attachment_id"]])

    assert (await other_account.client.post("/runs", json=request)).status_code == 404


async def test_mock_exam_cannot_use_another_users_draft(other_account, ids):
    project = await other_account.create_project()
    request = build_run_request(
        project["id"], {"tool": "mock_exam", "draftRunId": ids["run_id"], "office": "US"}
    )

    assert (await other_account.client.post("/runs", json=request)).status_code == 404


async def test_another_users_run_id_is_not_an_idempotent_retry(other_account, ids):
    request = build_run_request((await other_account.create_project())["id"], id=ids["run_id"])

    assert (await other_account.client.post("/runs", json=request)).status_code == 404


async def test_token_signed_with_another_key_is_refused(account, client):
    token = account.client.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    resigned_token = jwt.encode(claims, jwt.Key.from_secret("x" * 32), "HS256")

    response = await client.get("/me", headers={"Authorization": f"Bearer {resigned_token}"})

    assert response.status_code == 401
