import asyncio
from uuid import uuid4

import pytest

from tests.support.accounts import read_json
from tests.support.documents import open_document, read_error
from tests.support.drafts import build_draft
from wherein.core.limits import MAX_BLOCK_LENGTH, MAX_EDITED_CLAIM_COUNT
from wherein.patent.translation import Segment, Translation

INSERT_CLAIM = {"type": "insert_claim", "blockId": "new", "text": "The arm of claim 2, being red."}
FAULTY_CLAIM = "The arm of claim 4, wherein the magnet is hollow."
TRANSLATION = Translation(
    source_language="en",
    language="ja",
    segments=[Segment(id="s1", kind="paragraph", source_text="An arm.", text="アーム。")],
    glossary=[],
)


async def dismiss_new_finding(phone):
    await phone.set_text("c5", FAULTY_CLAIM)
    [finding] = phone.list_findings("missing_antecedent")
    operation = {"type": "dismiss_finding", "findingId": finding["id"]}
    await phone.apply_operations(operation)
    return operation


async def test_text_is_stored_exactly_as_typed(phone, tablet):
    await phone.set_text("p1", "  An arm 🚁\n has a boom ")

    await tablet.reload_document()
    assert tablet.get_text("p1") == "  An arm 🚁\n has a boom "


async def test_save_returns_fresh_findings(phone):
    await phone.set_text("c5", FAULTY_CLAIM)

    assert [item["excerpt"] for item in phone.list_findings("missing_antecedent")] == ["the magnet"]


async def test_edit_leaves_the_run_output_unchanged(phone, account):
    path = f"/runs/{phone.document['runId']}"
    expected = (await account.get_json(path))["output"]

    await phone.set_text("title", "Edited")

    assert (await account.get_json(path))["output"] == expected


async def test_concurrent_retries_of_a_request_apply_once(phone):
    body = phone.build_update(INSERT_CLAIM)

    responses = await asyncio.gather(*(phone.send_update(body) for _ in range(4)))

    assert [len(read_json(response)["body"]["claims"]) for response in responses] == [6] * 4


async def test_failed_operation_rolls_back_the_whole_request(phone):
    operations = [phone.build_set_text("title", "Edited"), phone.build_delete("c2")]

    response = await phone.send_operations(*operations)

    await phone.reload_document()
    assert read_error(response) == (409, "claim_has_dependents")
    assert phone.get_text("title") == "Folding arm"


async def test_text_after_a_move_in_the_same_request_is_renumbered(phone):
    move = {"type": "move", "blockId": "c4", "placement": "before", "anchorId": "c2"}

    await phone.apply_operations(move, phone.build_set_text("c5", "The arm of claim 4, being red."))

    assert phone.get_text("c5") == "The arm of claim 2, being red."


async def test_previewed_term_matches_are_replaced(phone):
    terms = {"term": "pin", "replacement": "axle"}
    matches = read_json(await phone.post_json("term-matches", **terms))["items"]

    match_ids = [match["id"] for match in matches]
    await phone.apply_operations({"type": "replace_term", "matchIds": match_ids} | terms)

    assert [match["blockId"] for match in matches] == ["c4", "c5", "p3"]
    assert phone.get_text("p3") == "An axle is hollow."


async def test_operations_are_undone_in_reverse_order(phone):
    insertion_id = await phone.apply_operations(INSERT_CLAIM)
    deletion_id = await phone.delete_block("c2", dependents="reparent")

    await phone.apply_operations({"type": "undo", "requestId": deletion_id})
    await phone.apply_operations({"type": "undo", "requestId": insertion_id})

    assert phone.body == build_draft()


async def test_undo_of_an_unknown_request_is_refused(phone):
    response = await phone.send_operations({"type": "undo", "requestId": str(uuid4())})

    assert read_error(response) == (404, "revision_not_found")


async def test_dismissed_finding_is_listed_apart(phone):
    await dismiss_new_finding(phone)

    assert phone.list_findings("missing_antecedent") == []
    assert [item["excerpt"] for item in phone.document["dismissedFindings"]] == ["the magnet"]


async def test_dismissed_finding_returns_when_its_text_changes(phone):
    await dismiss_new_finding(phone)

    await phone.set_text("c5", FAULTY_CLAIM.replace("hollow", "solid"))

    assert len(phone.list_findings("missing_antecedent")) == 1


async def test_dismissal_survives_renumbering(phone):
    await dismiss_new_finding(phone)

    await phone.delete_block("c3")

    assert phone.list_findings("missing_antecedent") == []


async def test_dismissal_can_be_withdrawn(phone):
    operation = await dismiss_new_finding(phone)

    await phone.apply_operations(operation | {"isDismissed": False})

    assert len(phone.list_findings("missing_antecedent")) == 1


async def test_overlong_text_is_refused_with_the_limit(phone):
    response = await phone.send_operations(phone.build_set_text("p1", "x" * 20_001))

    assert read_error(response) == (422, "text_too_long")
    assert response.json()["params"] == {"limit": 20_000, "length": 20_001}


async def test_growth_past_the_document_limit_is_refused(account, session):
    draft = build_draft(paragraphs=["…", *["- " * (MAX_BLOCK_LENGTH // 2)] * 25])
    phone = await open_document(account, session, draft)

    response = await phone.send_operations(phone.build_set_text("p1", "Longer."))

    assert read_error(response) == (422, "document_too_long")


async def test_claim_past_the_limit_is_refused(account, session):
    phone = await open_document(account, session, build_draft(["An arm."] * MAX_EDITED_CLAIM_COUNT))

    assert read_error(await phone.send_operations(INSERT_CLAIM)) == (422, "too_many_claims")


async def test_insertion_with_an_existing_id_is_refused(phone):
    response = await phone.send_operations(INSERT_CLAIM | {"blockId": "p1"})

    assert read_error(response) == (422, "invalid_request")


async def test_translation_accepts_text_and_restore(account, session):
    phone = await open_document(account, session, TRANSLATION)

    await phone.set_text("s1", "腕。")
    edited_text = phone.get_text("s1")
    await phone.apply_operations({"type": "restore_revision", "revisionNumber": 0})

    assert (edited_text, phone.get_text("s1")) == ("腕。", "アーム。")


async def test_finding_in_a_translation_can_be_dismissed(account, session):
    phone = await open_document(account, session, TRANSLATION)
    await phone.set_text("s1", "")
    [finding] = phone.document["findings"]

    await phone.apply_operations({"type": "dismiss_finding", "findingId": finding["id"]})

    assert (phone.document["findings"], phone.document["dismissedFindings"]) == ([], [finding])


async def test_translation_refuses_structural_operations(account, session):
    phone = await open_document(account, session, TRANSLATION)

    response = await phone.send_operations(phone.build_delete("s1"))

    assert read_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("method", "route", "body"),
    [
        ("GET", "", None),
        (
            "PATCH",
            "",
            {"requestId": str(uuid4()), "baseClaimIds": [], "operations": [INSERT_CLAIM]},
        ),
        ("GET", "/revisions", None),
        ("GET", "/revisions/0/changes", None),
        ("POST", "/term-matches", {"term": "pin", "replacement": "rod"}),
        ("POST", "/conflict-preview", {"blockId": "c1", "text": "", "baseClaimIds": []}),
        ("POST", "/rewrites", {"id": str(uuid4()), "blockId": "c1", "action": "narrow"}),
    ],
)
async def test_document_of_another_user_is_not_found(phone, other_account, method, route, body):
    response = await other_account.client.request(method, phone.path + route, json=body)

    assert read_error(response) == (404, "not_found")
