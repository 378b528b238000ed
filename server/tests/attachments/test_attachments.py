from uuid import UUID

import pytest

from dev.samples.pdf import build_pdf
from tests.support.attachments import build_drawing
from wherein.attachments.sources import load_source_attachments


async def load_source(session, attachment):
    project_id, attachment_id = UUID(attachment["projectId"]), UUID(attachment["id"])
    [source] = await load_source_attachments(session, project_id, [attachment_id])
    return source


async def test_download_returns_the_original_bytes(account, upload_file):
    content = "힌지와 슬리브\r\n".encode("euc-kr")
    attachment = await upload_file(content, '명세서 "초안".txt')

    assert (await account.client.get(f"/attachments/{attachment['id']}")).content == content


@pytest.mark.parametrize("content", [build_drawing(), build_pdf(["A hinge."])], ids=["png", "pdf"])
async def test_preview_is_a_jpeg(account, upload_file, content):
    attachment = await upload_file(content)

    response = await account.client.get(f"/attachments/{attachment['id']}/preview")

    assert (attachment["hasPreview"], response.content[:3]) == (True, b"\xff\xd8\xff")


@pytest.mark.parametrize(
    "route", ["GET ", "GET /text", "GET /preview", "PATCH ", "POST /retry", "DELETE "]
)
async def test_attachment_of_another_user_is_not_found(other_account, attachment_path, route):
    method, suffix = route.split(" ")

    response = await other_account.client.request(method, attachment_path + suffix, json={})

    assert (response.status_code, response.json()["params"]) == (404, {"resource": "attachment"})


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_project_of_another_user_is_not_found(other_account, project_id, method):
    response = await other_account.client.request(method, f"/projects/{project_id}/attachments")

    assert response.status_code == 404


async def test_tools_receive_the_corrected_text(account, session, attachment_path):
    response = await account.client.patch(attachment_path, json={"extractedText": "A 🔩. "})

    source = await load_source(session, response.json())

    assert (source.text, response.json()["characterCount"]) == ("A 🔩. ", 5)


async def test_correction_past_the_limit_is_refused(account, attachment_path):
    response = await account.client.patch(attachment_path, json={"extractedText": "a" * 500_001})

    assert response.json()["params"] == {"limit": 500_000, "length": 500_001}


async def test_photographed_page_is_not_passed_as_a_drawing(session, upload_file):
    assert (await load_source(session, await upload_file(build_drawing()))).drawing is None


async def test_image_marked_as_a_drawing_is_passed_to_tools(account, session, upload_file):
    attachment = await upload_file(build_drawing())

    await account.client.patch(f"/attachments/{attachment['id']}", json={"isDrawing": True})

    assert (await load_source(session, attachment)).drawing.media_type == "image/jpeg"


async def test_text_file_cannot_be_marked_as_a_drawing(account, attachment_path):
    response = await account.client.patch(attachment_path, json={"isDrawing": True})

    assert response.status_code == 422


async def test_retry_reads_the_file_again_in_another_language(account, attachment_path):
    await account.client.patch(attachment_path, json={"extractedText": "Edited"})

    await account.client.post(f"{attachment_path}/retry", json={"language": "ja"})

    attachment = await account.get_json(f"{attachment_path}/text")
    assert (attachment["language"], attachment["extractedText"]) == ("ja", "A hinge.")


async def test_retry_needs_no_body(account, attachment_path):
    assert (await account.client.post(f"{attachment_path}/retry")).json()["status"] == "processing"


async def test_deletion_removes_the_file(account, attachment_path, count_stored_files):
    await account.client.delete(attachment_path)

    assert count_stored_files() == 0


async def test_acceptance_12_project_deletion_removes_its_file(
    account, project_id, attachment_path, count_stored_files
):
    await account.run_tool(project_id=project_id)
    await account.run_tool(project_id=project_id)
    assert count_stored_files() == 1

    await account.client.delete(f"/projects/{project_id}")

    assert (await account.get_json("/projects"))["items"] == []
    assert (await account.client.get(attachment_path)).status_code == 404
    assert count_stored_files() == 0
