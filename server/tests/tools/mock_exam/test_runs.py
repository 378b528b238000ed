from uuid import UUID, uuid4

import pytest

from dev.language_model import FakeModelMode
from tests.support.accounts import build_run_request
from tests.support.claim_texts import CLAIM_TEXTS
from tests.support.mock_exam import build_exam_input, examine_draft
from wherein.core.errors import ApiError
from wherein.models.documents import Document
from wherein.tools.context import SourceAttachment, Sources
from wherein.tools.mock_exam.schemas import MockExamInput
from wherein.tools.mock_exam.validation import validate_mock_exam


def build_sources(*texts):
    return Sources([SourceAttachment(uuid4(), "page.jpg", text) for text in texts])


async def start_exam(account, **overrides):
    project = await account.create_project()
    await account.grant_credits(10)
    request = build_run_request(project["id"], build_exam_input(**overrides))
    return await account.client.post("/runs", json=request)


async def create_draft_with_claim(account, session, text):
    run = await account.run_tool()
    document = await session.get(Document, UUID(run["documentId"]))
    document.body = document.body | {"claims": [{"id": "edited", "text": text, "featureIds": []}]}
    await session.commit()
    return run


@pytest.mark.parametrize(
    ("draft_text", "expected_code"),
    [
        (None, "one_draft_required"),
        (" \n", "one_draft_required"),
        ("My arm folds on a hinge and locks with a sleeve.", "no_claims_found"),
        ("CLAIMS\n1. (canceled)", "no_claims_found"),
    ],
)
async def test_unusable_draft_is_refused_before_credits_are_reserved(
    account, draft_text, expected_code
):
    response = await start_exam(account, draftText=draft_text)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert await account.get_balance() == 15


def test_pasted_text_with_an_attachment_is_refused():
    with pytest.raises(ApiError, match=r"exactly one of .* got 2"):
        validate_mock_exam(MockExamInput(**build_exam_input()), build_sources(CLAIM_TEXTS["en"]))


async def test_attachments_are_examined_as_pages_of_one_draft():
    sources = build_sources(*CLAIM_TEXTS["en"].split("\n", 1))

    output = await examine_draft(sources=sources, draftText=None)

    assert output.claim_count == 3


async def test_drafting_run_is_examined_as_last_edited(account, session):
    draft_run = await create_draft_with_claim(account, session, "An arm comprising a magnet.")

    run = await account.run_tool(build_exam_input(draftText=None, draftRunId=draft_run["id"]))

    assert run["output"]["draftDocumentId"] == draft_run["documentId"]
    assert run["output"]["objections"][0]["quote"] == {
        "text": "An arm comprising a magnet",
        "blockId": "edited",
        "claimNumber": 1,
        "highlight": None,
    }


async def test_draft_edited_past_the_run_limit_is_refused(account, session):
    draft_run = await create_draft_with_claim(account, session, "a" * 300_001)

    response = await start_exam(account, draftText=None, draftRunId=draft_run["id"])

    assert response.json()["code"] == "text_too_long"


async def test_another_users_draft_is_not_found(account, other_account):
    draft_run = await other_account.run_tool()

    response = await start_exam(account, draftText=None, draftRunId=draft_run["id"])

    assert (draft_run["status"], response.status_code) == ("done", 404)


async def test_malformed_reply_refunds_the_run(account, services):
    services.language_model.mode = FakeModelMode.MALFORMED

    run = await account.run_tool(build_exam_input())

    assert (run["status"], run["error"]) == ("failed", "invalid_output")
    assert await account.get_balance() == 15
