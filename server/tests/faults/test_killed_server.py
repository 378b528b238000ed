from datetime import timedelta

import pytest

from tests.support.accounts import build_run_request, read_json
from tests.support.attachments import encode_image, post_attachment
from tests.support.files import draw_text_page
from wherein.core.clock import get_current_time
from wherein.jobs import run_jobs

PAGE_TEXT = (
    "The sleeve slides over the hinge and locks the arm.\nThe bore of the sleeve is tapered."
)


async def kill_and_recover(server, context):
    """Kill the process, and run the jobs of a surviving one past the work's deadline."""
    server.process.kill()
    await server.process.wait()
    await run_jobs(context, get_current_time() + timedelta(seconds=181))


async def test_run_of_killed_server_is_refunded(start_production_server, context, account):
    server, production_account = await start_production_server(provider_latency_seconds=600)
    request = build_run_request((await account.create_project())["id"])
    read_json(await production_account.client.post("/runs", json=request))

    await kill_and_recover(server, context)

    assert (await account.get_json(f"/runs/{request['id']}"))["error"] == "interrupted"
    assert await account.get_balance() == 30


@pytest.fixture
async def interrupted_attachment_path(start_production_server, context, account):
    server, production_account = await start_production_server()
    project = await account.create_project()
    page = encode_image(draw_text_page(PAGE_TEXT))
    attachment = read_json(
        await post_attachment(production_account, project["id"], page, "Page.png")
    )
    await kill_and_recover(server, context)
    return f"/attachments/{attachment['id']}"


async def test_extraction_of_killed_server_fails_with_its_cause(
    account, interrupted_attachment_path
):
    attachment = await account.get_json(f"{interrupted_attachment_path}/text")

    assert attachment["failureCode"] == "extraction_interrupted"


async def test_extraction_of_killed_server_succeeds_on_retry(account, interrupted_attachment_path):
    await account.client.post(f"{interrupted_attachment_path}/retry")

    assert (await account.get_json(f"{interrupted_attachment_path}/text"))["status"] == "ready"
