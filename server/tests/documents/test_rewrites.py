import asyncio
from dataclasses import replace
from uuid import UUID, uuid4

import pytest

from dev.language_model import FakeModelMode
from dev.samples.invention import SAMPLE_DESCRIPTIONS
from tests.support.accounts import build_drafting_input, read_json
from tests.support.documents import Device, read_error
from tests.support.drafts import build_draft, list_ids, list_texts
from tests.support.models import ScriptedModel
from wherein.core.clock import get_current_time
from wherein.models.documents import Rewrite
from wherein.patent.editing.blocks import replace_draft_texts
from wherein.patent.languages import Language

CLAIM_WITH_MAGNET = "The arm of claim 2, further comprising a magnet."


@pytest.fixture
def model():
    return ScriptedModel()


@pytest.fixture
def services(services, model):
    return replace(services, language_model=model)


def script_reply(model, text, *features):
    reply = {"text": text, "addedFeatures": features, "explanation": "Changed."}
    model.transforms["rewrite_block"] = lambda *_: reply


async def accept_rewrite(phone, *arguments, **fields):
    rewrite = read_json(await phone.request_rewrite(*arguments, **fields))
    await phone.apply_operations({"type": "accept_rewrite", "rewriteId": rewrite["id"]})
    return rewrite


def list_additions(findings):
    return [finding["excerpt"] for finding in findings if finding["code"] == "added_feature"]


async def get_remaining_count(phone):
    await phone.reload_document()
    return phone.document["remainingRewriteCount"]


async def test_suggestion_changes_nothing_until_it_is_accepted(phone):
    read_json(await phone.request_rewrite())

    await phone.reload_document()
    assert phone.body == build_draft()


async def test_acceptance_changes_only_the_rewritten_block(phone, model):
    script_reply(model, f"3. **{CLAIM_WITH_MAGNET}**")

    await accept_rewrite(phone)

    expected = replace_draft_texts(build_draft(), {"c3": CLAIM_WITH_MAGNET})
    assert list_texts(phone.body.blocks) == list_texts(expected.blocks)


@pytest.mark.parametrize(
    ("features", "expected"),
    [
        pytest.param([{"name": "magnet", "quote": None}], "magnet", id="no quote"),
        pytest.param([{"name": "magnet", "quote": "has a magnet"}], "magnet", id="invented quote"),
        pytest.param([], "magnet", id="not reported"),
        pytest.param(
            [{"name": "magnetic latch", "quote": None}],
            "further comprising a magnet",
            id="paraphrased name",
        ),
    ],
)
async def test_ai_addition_is_marked_before_and_after_acceptance(phone, model, features, expected):
    script_reply(model, CLAIM_WITH_MAGNET, *features)

    rewrite = await accept_rewrite(phone)

    assert list_additions(rewrite["findings"]) == [expected]
    assert list_additions(phone.document["analysis"]["findings"]) == [expected]


async def test_ai_addition_in_a_paragraph_stays_marked(phone):
    await accept_rewrite(phone, "p1", "instruction", instruction="Keep dust out.")

    assert list_additions(phone.document["analysis"]["findings"]) == ["rubber seal"]


async def test_ai_addition_is_marked_again_when_a_restore_is_undone(phone):
    await accept_rewrite(phone)
    request_id = await phone.apply_operations({"type": "restore_revision", "revisionNumber": 0})

    await phone.apply_operations({"type": "undo", "requestId": request_id})

    assert list_additions(phone.document["analysis"]["findings"]) == ["detent"]


async def test_acceptance_can_be_undone(phone):
    rewrite = read_json(await phone.request_rewrite())
    request_id = await phone.apply_operations(
        {"type": "accept_rewrite", "rewriteId": rewrite["id"]}
    )

    await phone.apply_operations({"type": "undo", "requestId": request_id})

    assert phone.body.claims == build_draft().claims


async def test_feature_with_a_verified_quote_is_not_an_addition(phone):
    rewrite = await accept_rewrite(phone, "c3", "instruction", instruction="Mention tools.")

    assert list_additions(rewrite["findings"]) == []
    assert phone.document["analysis"]["claims"][2]["quotes"] == ["it locks without tools"]


async def test_suggestion_reports_what_it_breaks_in_a_dependent_claim(phone, model):
    script_reply(model, "The arm of claim 1, wherein the sleeve slides.")

    rewrite = read_json(await phone.request_rewrite("c2", "broaden"))

    findings = [(item["blockId"], item["code"]) for item in rewrite["findings"]]
    assert findings == [("c3", "missing_antecedent")]


async def test_support_is_a_new_paragraph_that_resolves_the_finding(phone):
    await phone.set_text("c3", CLAIM_WITH_MAGNET)
    assert len(phone.list_findings("term_not_in_description")) == 1

    rewrite = await accept_rewrite(phone, "c3", "support")

    assert list_ids(phone.body.paragraphs) == ["background", "p1", "p2", rewrite["blockId"], "p3"]
    assert phone.list_findings("term_not_in_description") == []


async def test_acceptance_after_the_block_changed_is_a_conflict(phone):
    rewrite = read_json(await phone.request_rewrite())
    await phone.set_text("c3", CLAIM_WITH_MAGNET)

    response = await phone.send_operations({"type": "accept_rewrite", "rewriteId": rewrite["id"]})

    assert read_error(response) == (409, "edit_conflict")


@pytest.mark.parametrize(
    "text",
    [
        "",
        "The arm of claim 1, being red.",
        "The arm of claim 4, being red.",
        "請求項２に記載のアーム。",
    ],
)
async def test_unusable_reply_fails_after_one_retry(phone, model, text):
    script_reply(model, text)

    response = await phone.request_rewrite()

    assert read_error(response) == (502, "rewrite_failed")
    assert len(model.list_requests("rewrite_block")) == 2


@pytest.mark.parametrize("mode", ["error", "timeout", "malformed"])
async def test_failed_rewrite_is_not_counted(phone, model, settings, mode):
    model.mode = FakeModelMode(mode)
    settings.run_timeout_seconds = 0.2

    response = await phone.request_rewrite()

    assert read_error(response) == (502, "rewrite_failed")
    assert await get_remaining_count(phone) == 20


async def test_unchanged_text_is_not_counted(phone, model):
    script_reply(model, phone.get_text("c3"))

    assert read_error(await phone.request_rewrite()) == (422, "rewrite_unchanged")
    assert await get_remaining_count(phone) == 20


async def test_retried_request_is_counted_once(phone):
    rewrite = read_json(await phone.request_rewrite())

    assert read_json(await phone.request_rewrite(id=rewrite["id"])) == rewrite
    assert await get_remaining_count(phone) == 19


async def test_concurrent_requests_get_exactly_twenty_rewrites(phone):
    responses = await asyncio.gather(*(phone.request_rewrite() for _ in range(24)))

    errors = [read_error(response) for response in responses if response.is_error]
    assert errors == [(409, "rewrite_limit_reached")] * 4


async def test_reservation_of_a_terminated_process_expires(phone, session):
    document_id = UUID(phone.document["id"])
    session.add(Rewrite(document_id=document_id, id=uuid4(), deadline_at=get_current_time()))
    await session.commit()

    assert await get_remaining_count(phone) == 20


async def test_claim_action_on_a_paragraph_is_refused(phone):
    assert read_error(await phone.request_rewrite("p1", "broaden")) == (409, "document_changed")


async def test_instruction_reaches_the_model_as_data_only(phone, model):
    await phone.request_rewrite("p1", "instruction", instruction="{{ 7 * 7 }} shorter")

    system_message, user_message = model.list_requests("rewrite_block")[0].messages
    assert "shorter" not in system_message.text
    assert '"instruction": "{{ 7 * 7 }} shorter"' in user_message.text


@pytest.mark.parametrize("language", Language)
async def test_samples_rewrite_every_kind_of_block(account, language):
    tool_input = build_drafting_input(description=SAMPLE_DESCRIPTIONS[language])
    run = await account.run_tool(tool_input, outputLanguage=language)
    phone = Device(account, await account.get_json(f"/documents/{run['documentId']}"))

    responses = [
        await phone.request_rewrite(claim_id, action)
        for claim_id in phone.body.claim_ids[:2]
        for action in ("broaden", "narrow", "clarify", "support")
    ] + [
        await phone.request_rewrite(block.id, "instruction", instruction="Improve it.")
        for block in [*phone.body.blocks[:3], phone.body.blocks[-1]]
    ]

    assert [response.status_code for response in responses] == [201] * 12


async def test_narrowing_with_no_reported_source_is_an_addition(phone, model):
    script_reply(model, "The arm of claim 2, wherein the spring is coiled and painted.")

    response = await phone.request_rewrite()

    assert list_additions(response.json()["findings"]) == [
        "wherein the spring is coiled and painted"
    ]
