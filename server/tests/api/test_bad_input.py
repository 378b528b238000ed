"""Replaces each value of each route's valid request with each bad value, one at a time."""

import base64
import json
from copy import deepcopy
from uuid import uuid4

import pytest

from tests.support.examples import create_resources, list_protected_examples, list_public_examples

PLACEHOLDER = "BAD_VALUE"
BAD_JSON_VALUES = {
    "nul": r'"The arm\u0000 folds against the body on a hinge, and a sleeve locks it."',
    "lone surrogate": r'"The arm\ud83d folds against the body on a hinge, and a sleeve locks it."',
    "only nul": r'"\u0000"',
    "huge integer": "9" * 30,
    "integer past the parser's limit": "9" * 5000,
    "infinite float": "1e999",
    "deep nesting": "[" * 900 + "]" * 900,
    "nesting past the parser's limit": "[" * 100_000,
    "object with bad key": r'{"\ud83d\u0000": 1}',
    "null": "null",
}
IDEMPOTENCY_KEYS = ("id", "requestId")
OVERFLOWING_CURSOR = base64.urlsafe_b64encode(f"0001-01-01T00:00+23:00 {uuid4()}".encode()).decode()


def list_value_paths(value, path=()):
    if isinstance(value, dict | list):
        children = value.items() if isinstance(value, dict) else enumerate(value)
        for key, child in children:
            yield (*path, key)
            yield from list_value_paths(child, (*path, key))


def build_bad_body(body, value_path, bad_json):
    body = parent = deepcopy(body) | {key: str(uuid4()) for key in IDEMPOTENCY_KEYS if key in body}
    for key in value_path[:-1]:
        parent = parent[key]
    parent[value_path[-1]] = PLACEHOLDER
    return json.dumps(body).replace(f'"{PLACEHOLDER}"', bad_json)


@pytest.fixture
async def ids(account):
    await account.grant_credits(10_000)
    return await create_resources(account)


@pytest.fixture
def examples(ids):
    return [*list_public_examples(), *list_protected_examples(ids)]


@pytest.mark.parametrize("bad_json", BAD_JSON_VALUES.values(), ids=BAD_JSON_VALUES)
async def test_bad_body_value_never_causes_server_error(account, ids, examples, bad_json):
    for example in examples:
        for value_path in list_value_paths(example.body):
            response = await example.send_request(
                account.client,
                ids,
                json=None,
                content=build_bad_body(example.body, value_path, bad_json),
                headers={"Content-Type": "application/json"},
            )

            assert response.status_code < 500, (example.path, value_path)


@pytest.mark.parametrize(
    "bad_value",
    ["\x00", "9" * 5000, "é%", OVERFLOWING_CURSOR],
    ids=["nul", "long", "non-ascii", "overflowing cursor"],
)
async def test_bad_query_value_never_causes_server_error(account, ids, examples, bad_value):
    for example in examples:
        for name in example.query:
            response = await example.send_request(
                account.client, ids, params=example.query | {name: bad_value}
            )

            assert response.status_code < 500, (example.path, name)


async def test_oversized_json_body_is_refused_with_its_limit(account):
    response = await account.client.post("/projects", json={"title": "x" * 3_000_000})

    assert (response.status_code, response.json()["params"]) == (413, {"limit": 2})


async def test_validation_error_does_not_repeat_user_text(account):
    response = await account.client.post("/projects", json={"title": "secret hinge " * 20})

    assert "secret hinge" not in response.text
