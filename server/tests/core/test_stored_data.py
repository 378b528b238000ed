"""Opens the rows that each released schema stored, after migrating them to the current one.

A file in released_data/ is named after its migration, and comes from
`pg_dump --data-only --column-inserts`.
"""

import asyncio
from pathlib import Path

import pytest
from alembic import command

from dev.database import build_alembic_config
from tests.support.accounts import sign_in

DATA_PATHS = sorted((Path(__file__).parent / "released_data").glob("*.sql"))


@pytest.fixture(params=DATA_PATHS, ids=lambda path: path.stem)
async def account(request, app, client, database_url):
    config = build_alembic_config(database_url)
    await asyncio.to_thread(command.downgrade, config, request.param.stem)
    async with app.state.engine.connect() as connection:
        driver_connection = (await connection.get_raw_connection()).driver_connection
        await driver_connection.execute(request.param.read_text(encoding="utf-8"))
    await asyncio.to_thread(command.upgrade, config, "head")
    return await sign_in(client, "stored@example.com")


@pytest.fixture
async def project_path(account):
    [project] = (await account.get_json("/projects", search="drone"))["items"]
    return f"/projects/{project['id']}"


@pytest.fixture
async def document_path(account, project_path):
    [run] = (await account.get_json(f"{project_path}/runs", tool="drafting"))["items"]
    return f"/documents/{run['documentId']}"


async def test_run_of_every_tool_opens(account, project_path):
    runs = (await account.get_json(f"{project_path}/runs"))["items"]

    tools = {(await account.get_json(f"/runs/{run['id']}"))["output"]["tool"] for run in runs}

    assert tools == {"drafting", "discovery", "strategy", "mock_exam", "fto", "translation"}


async def test_edited_draft_opens(account, document_path):
    assert (await account.get_json(document_path))["body"]["title"]["text"] == "Edited folding arm"


async def test_dismissed_finding_stays_dismissed(account, document_path):
    findings = (await account.get_json(document_path))["dismissedFindings"]

    assert [finding["excerpt"] for finding in findings] == ["Hall sensor"]


async def test_revision_opens(account, document_path):
    response = await account.client.get(f"{document_path}/revisions/1/changes")

    assert [change["blockId"] for change in response.json()["changes"]] == ["claim-2"]


async def test_attachment_text_opens(account, project_path):
    [attachment] = (await account.get_json(f"{project_path}/attachments"))["items"]

    text = (await account.get_json(f"/attachments/{attachment['id']}/text"))["extractedText"]

    assert text == "The sleeve is made of aluminum."


async def test_subscription_opens(account):
    assert (await account.get_json("/subscription"))["subscription"]["tier"] == "standard"
