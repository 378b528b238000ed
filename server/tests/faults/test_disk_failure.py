import pytest

from tests.support.attachments import post_attachment, upload_attachment


@pytest.fixture
async def project_id(account):
    return (await account.create_project())["id"]


async def test_upload_to_failed_disk_gets_service_unavailable(account, settings, project_id):
    settings.storage_directory.rmdir()

    response = await post_attachment(account, project_id, b"A hinge.")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_upload_to_failed_disk_leaves_no_attachment(account, settings, project_id):
    settings.storage_directory.rmdir()

    await post_attachment(account, project_id, b"A hinge.")

    assert (await account.get_json(f"/projects/{project_id}/attachments"))["items"] == []


async def test_download_from_failed_disk_gets_service_unavailable(
    account, settings, project_id, tmp_path
):
    attachment = await upload_attachment(account, project_id, b"A hinge.")
    settings.storage_directory.rename(tmp_path / "unmounted")

    response = await account.client.get(f"/attachments/{attachment['id']}")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
