import pytest

from dev.language_model import FakeModelMode
from dev.samples.invention import SAMPLE_DESCRIPTION
from tests.support.accounts import build_drafting_input
from tests.support.attachments import build_drawing, upload_attachment
from tests.support.documents import Device, read_error
from tests.support.exports import get_word_text, read_word

DISCLAIMER = (
    "First-pass draft, not legal advice. Have a qualified patent attorney or agent review it."
)
REPORT_INPUTS = {
    "Invention directions": {"tool": "discovery", "problemStatement": SAMPLE_DESCRIPTION},
    "Patent strategy": {
        "tool": "strategy",
        "description": SAMPLE_DESCRIPTION,
        "jurisdictions": ["US"],
    },
    "Mock examination": {
        "tool": "mock_exam",
        "draftText": "1. A folding arm comprising a boom, a hinge and a sleeve on the boom.",
        "office": "US",
    },
    "Freedom-to-operate triage": {"tool": "fto", "productDescription": SAMPLE_DESCRIPTION},
}


async def request_export(account, run, **params):
    return await account.client.get(f"/runs/{run['id']}/export", params=params)


async def open_device(account, run):
    return Device(account, await account.get_json(f"/documents/{run['documentId']}"))


async def draft_with_drawing(account):
    project = await account.create_project()
    attachment = await upload_attachment(account, project["id"], build_drawing(), "Hinge.png")
    return await account.run_tool(project_id=project["id"], attachmentIds=[attachment["id"]])


async def test_draft_is_exported_as_last_edited(account):
    run = await account.run_tool()
    await (await open_device(account, run)).set_text("abstract", "An arm that locks itself.")

    response = await request_export(account, run, format="txt")

    assert response.headers["Content-Type"] == "text/plain; charset=utf-8"
    assert response.text.endswith("ABSTRACT\n\nAn arm that locks itself.\n")


async def test_translation_is_exported_as_last_edited(account):
    source_text = "1. A folding arm comprising a boom and a sleeve."
    tool_input = {"tool": "translation", "sourceText": source_text, "sourceLanguage": "en"}
    run = await account.run_tool(tool_input, outputLanguage="ko", expectedCost=1)
    device = await open_device(account, run)
    await device.set_text(device.body.segments[0].id, "붐을 포함하는 암.")

    response = await request_export(account, run)

    assert response.text == (
        "초안이며 법률 자문이 아닙니다. 자격을 갖춘 변리사나 변호사의 검토를 받으세요.\n\n"
        "【청구항 1】\n붐을 포함하는 암.\n"
    )


@pytest.mark.parametrize("title", REPORT_INPUTS)
async def test_report_has_the_disclaimer_and_its_title(account, title):
    run = await account.run_tool(REPORT_INPUTS[title])

    paragraphs = (await request_export(account, run)).text.split("\n\n")

    assert "legal advice. Review it with a qualified patent attorney" in paragraphs[0]
    assert paragraphs[1:3] == [title, "Foldable drone arm"]
    assert len(paragraphs) > 5


@pytest.mark.parametrize("part", ["all", "claims", "description", "counsel_note"])
async def test_every_part_carries_the_disclaimer_in_both_formats(account, part):
    run = await account.run_tool()

    text = (await request_export(account, run, format="txt", part=part)).text
    word = read_word((await request_export(account, run, format="docx", part=part)).content)

    assert text.startswith(DISCLAIMER)
    assert {section.header.paragraphs[0].text for section in word.sections} == {DISCLAIMER}


async def test_filename_is_encoded_for_the_header(account):
    run = await account.run_tool()
    await (await open_device(account, run)).set_text("title", '臂/"A"; 🚁\r\nB')

    response = await request_export(account, run, format="docx", part="claims")

    assert response.headers["Content-Disposition"] == (
        'attachment; filename="wherein-export.docx"; '
        "filename*=UTF-8''%E8%87%82%20A%20B%20-%20Claims.docx"
    )


async def test_word_file_includes_the_figures(account):
    run = await draft_with_drawing(account)

    word = read_word((await request_export(account, run, format="docx")).content)

    [picture] = word.inline_shapes
    assert (round(picture.width.mm), round(picture.height.mm)) == (171, 114)
    assert word.paragraphs[-1].text == "FIG. 1"


async def test_deleted_drawing_keeps_its_number_and_is_marked(account):
    run = await draft_with_drawing(account)
    await account.client.delete(f"/attachments/{run['attachmentIds'][0]}")

    word = read_word((await request_export(account, run, format="docx")).content)

    assert get_word_text(word).endswith("(This drawing was deleted from the project.)\nFIG. 1")


async def test_failed_run_cannot_be_exported(account, services):
    services.language_model.mode = FakeModelMode.ERROR
    run = await account.run_tool()

    assert read_error(await request_export(account, run)) == (409, "run_not_done")


async def test_report_has_no_parts(account):
    run = await account.run_tool(REPORT_INPUTS["Invention directions"])

    assert read_error(await request_export(account, run, part="claims")) == (422, "invalid_request")


@pytest.mark.parametrize("route", ["export", "text"])
async def test_run_of_another_user_is_not_found(account, other_account, route):
    run = await account.run_tool()

    response = await other_account.client.get(f"/runs/{run['id']}/{route}?part=claims")

    assert read_error(response) == (404, "not_found")


async def test_bare_claims_have_no_heading_or_disclaimer(account):
    run = await account.run_tool(build_drafting_input(claimCount=2))

    text = (await account.get_json(f"/runs/{run['id']}/text", part="claims"))["text"]

    first, second = (claim["text"] for claim in run["output"]["draft"]["claims"])
    assert text == f"1. {first}\n\n2. {second}"


async def test_bare_description_has_no_claims_or_disclaimer(account):
    run = await account.run_tool()

    text = (await account.get_json(f"/runs/{run['id']}/text", part="description"))["text"]

    assert text.startswith("TITLE OF THE INVENTION")
    assert text.endswith("The scope of protection is defined by the claims.")
