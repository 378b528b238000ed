import os
import subprocess
import sys

from dev.processes import wait_until
from dev.samples.invention import SAMPLE_DESCRIPTION
from dev.settings import SERVER_DIRECTORY
from tests.support.accounts import build_drafting_input, build_run_request

SECRET_WORD = "zirconium"


async def finish_run(account, request):
    async def get_run():
        return await account.get_json(f"/runs/{request['id']}")

    async def is_finished():
        return (await get_run())["status"] in ("done", "failed")

    await account.client.post("/runs", json=request)
    await wait_until(is_finished)
    return await get_run()


async def test_draft_is_written_through_real_mailer_and_model_client(start_production_server):
    _, account = await start_production_server()
    project = await account.create_project()

    run = await finish_run(account, build_run_request(project["id"]))

    assert (run["modelName"], len(run["output"]["draft"]["claims"])) == ("local-model", 12)
    assert await account.get_balance() == 10


async def test_dev_routes_are_absent(start_production_server):
    _, account = await start_production_server()

    assert (await account.client.post("/dev/jobs")).status_code == 404


async def test_log_contains_no_user_text_address_or_token(start_production_server):
    server, account = await start_production_server()
    description = f"{SECRET_WORD} {SAMPLE_DESCRIPTION}"
    project = await account.create_project(SECRET_WORD, description)

    await account.get_json("/projects", search=SECRET_WORD)
    await account.client.post("/projects", json={"title": SECRET_WORD * 50})
    await account.client.post(
        f"/projects/{project['id']}/attachments",
        files={"file": (f"{SECRET_WORD}.pdf", f"%PDF-1.7 {SECRET_WORD}".encode())},
    )
    await finish_run(
        account, build_run_request(project["id"], build_drafting_input(description=description))
    )

    log = server.log_path.read_text()
    token = account.client.headers["Authorization"].removeprefix("Bearer ")
    assert "GET /projects" in log
    assert [secret for secret in (SECRET_WORD, account.email, token) if secret in log] == []


def test_missing_setting_is_named_at_startup(tmp_path):
    environment = {"PATH": os.environ["PATH"], "PYTHONPATH": str(SERVER_DIRECTORY)}

    result = subprocess.run(
        [sys.executable, "-c", "import wherein.main"],
        cwd=tmp_path,
        env=environment,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 1
    assert "SECRET_KEY: Field required" in result.stderr
