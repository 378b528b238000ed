from uuid import UUID

import pytest
from sqlalchemy import select

from tests.support.accounts import build_drafting_input, build_run_request, request_code, sign_in
from tests.support.attachments import upload_attachment
from tests.support.subscriptions import STANDARD_MONTHLY, build_report, post_report
from wherein.models.base import Base
from wherein.models.credits import LedgerEntry
from wherein.runs.creation import create_run
from wherein.runs.execution import execute_run
from wherein.runs.schemas import RunRequest

MARKER = "zirconium-latch-7391"
USER_TEXT = f"The arm folds against the body on a hinge, and a {MARKER} locks it open."


@pytest.fixture
async def populated_account(account):
    project = await account.create_project(MARKER, USER_TEXT)
    await upload_attachment(account, project["id"], USER_TEXT.encode(), f"{MARKER}.txt")
    await account.run_tool(build_drafting_input(description=USER_TEXT), project["id"])
    await post_report(account, build_report(STANDARD_MONTHLY))
    await request_code(account.client, account.email)
    return account


async def find_text_locations(context, text):
    """Return the name of each table that contains `text`, and "files" if a stored file does."""
    contents = {
        "files": [path.read_bytes() for path in context.settings.storage_directory.iterdir()]
    }
    async with context.create_session() as session:
        for table in Base.metadata.sorted_tables:
            contents[table.name] = [tuple(row) for row in await session.execute(select(table))]
    return {name for name, content in contents.items() if text in str(content)}


async def list_ledger_rows(session):
    query = select(LedgerEntry.user_id, LedgerEntry.run_id, LedgerEntry.delta)
    return [tuple(row) for row in await session.execute(query.order_by(LedgerEntry.created_at))]


async def test_no_row_or_file_contains_the_users_text(populated_account, context):
    assert await find_text_locations(context, MARKER) >= {"files", "attachments", "documents"}

    await populated_account.client.delete("/me")

    assert await find_text_locations(context, MARKER) == set()


@pytest.mark.parametrize("field", ["email", "id"])
async def test_no_row_or_file_identifies_the_user(populated_account, context, field):
    identifier = getattr(populated_account, field)
    assert "users" in await find_text_locations(context, identifier)

    await populated_account.client.delete("/me")

    assert await find_text_locations(context, identifier) == set()


async def test_ledger_stays_without_its_links(account, session):
    await account.run_tool()

    await account.client.delete("/me")

    assert await list_ledger_rows(session) == [(None, None, delta) for delta in (5, 20, -20, 0)]


async def test_unfinished_run_is_refunded_and_its_result_discarded(account, context, session):
    await account.grant_credits(20)
    request = RunRequest(**build_run_request((await account.create_project())["id"]))
    task = await create_run(session, context, UUID(account.id), request)

    await account.client.delete("/me")
    await execute_run(context, task)

    assert await list_ledger_rows(session) == [(None, None, delta) for delta in (5, 20, -20, 20)]


async def test_every_sign_in_ends(account, client):
    second_device = await sign_in(client, account.email)

    await account.client.delete("/me")

    assert (await second_device.client.get("/me")).status_code == 401


async def test_other_accounts_keep_their_data(populated_account, other_account, context):
    locations = await find_text_locations(context, MARKER)

    await other_account.client.delete("/me")

    assert await find_text_locations(context, MARKER) == locations


async def test_signing_up_again_grants_no_starter_credits(account, client):
    await account.client.delete("/me")

    new_account = await sign_in(client, account.email)

    assert await new_account.get_balance() == 0
