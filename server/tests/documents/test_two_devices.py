import asyncio

from tests.support.accounts import read_json
from tests.support.documents import read_error

MOVE_CLAIM_4_TO_2 = {"type": "move", "blockId": "c4", "placement": "before", "anchorId": "c2"}


async def read_conflict_reason(device, block_id, text):
    response = await device.send_operations(device.build_set_text(block_id, text))
    assert read_error(response) == (409, "edit_conflict")
    return response.json()["params"]["reason"]


async def test_concurrent_edits_of_different_blocks_merge(phone, tablet):
    await asyncio.gather(phone.set_text("p1", "Phone."), tablet.set_text("p2", "Tablet."))

    await phone.reload_document()
    assert (phone.get_text("p1"), phone.get_text("p2")) == ("Phone.", "Tablet.")


async def test_edit_of_a_changed_block_is_a_conflict(phone, tablet):
    await tablet.set_text("p1", "Tablet.")

    assert await read_conflict_reason(phone, "p1", "Phone.") == "text_changed"


async def test_edit_of_a_deleted_block_is_a_conflict(phone, tablet):
    await tablet.delete_block("p1")

    assert await read_conflict_reason(phone, "p1", "Phone.") == "block_deleted"


async def test_identical_edits_are_no_conflict(phone, tablet):
    await tablet.set_text("p1", "Same.")

    response = await phone.send_operations(phone.build_set_text("p1", "Same."))

    assert response.status_code == 200


async def test_retry_after_a_lost_response_keeps_a_later_edit(phone, tablet):
    body = phone.build_update(phone.build_set_text("p1", "Phone."))
    await phone.send_update(body)
    await tablet.reload_document()
    await tablet.set_text("p1", "Phone, then tablet.")

    read_json(await phone.send_update(body))

    assert phone.get_text("p1") == "Phone, then tablet."


async def test_offline_edit_is_renumbered(phone, tablet):
    await tablet.apply_operations(MOVE_CLAIM_4_TO_2)

    await phone.set_text("c5", "The arm of claim 3 or 4, wherein the boom is red.")

    assert phone.get_text("c5") == "The arm of claim 2 or 4, wherein the boom is red."


async def test_offline_edit_that_cites_a_deleted_claim_is_a_conflict(phone, tablet):
    await tablet.delete_block("c3")

    reason = await read_conflict_reason(phone, "c5", "The arm of claim 3, being red.")

    assert reason == "cited_claim_deleted"


async def test_conflict_preview_gives_both_texts_in_the_current_numbering(phone, tablet):
    await tablet.delete_block("c3")

    response = await phone.post_json(
        "conflict-preview",
        blockId="c5",
        text="The arm of claim 3 with the pin of claim 4.",
        baseClaimIds=phone.body.claim_ids,
    )

    assert read_json(response) == {
        "ownText": "The arm of [deleted claim] with the pin of claim 3.",
        "currentText": "The arm of claim 3, wherein the pin is hollow.",
        "claimIds": ["c1", "c2", "c4", "c5"],
        "citesDeletedClaim": True,
    }


async def test_claim_inserted_from_an_outdated_copy_cites_the_intended_parent(phone, tablet):
    await tablet.apply_operations(MOVE_CLAIM_4_TO_2)

    text = "The arm of claim 4, wherein ."
    await phone.apply_operations({"type": "insert_claim", "blockId": "new", "text": text})

    assert phone.get_text("new") == "The arm of claim 2, wherein ."


async def test_deletion_of_unseen_text_is_refused(phone, tablet):
    await tablet.set_text("p1", "Tablet.")

    response = await phone.send_operations(phone.build_delete("p1"))

    assert read_error(response) == (409, "document_changed")


async def test_deletion_of_an_unseen_dependent_is_refused(phone, tablet):
    text = "The arm of claim 3, being red."
    await tablet.apply_operations({"type": "insert_claim", "blockId": "new", "text": text})

    response = await phone.send_operations(phone.build_delete("c2", dependents="delete"))

    assert read_error(response) == (409, "document_changed")


async def test_undo_keeps_the_later_edit_of_another_device(phone, tablet):
    request_id = await phone.delete_block("c3")
    await tablet.set_text("c5", "The arm of claim 4, being red.")

    await phone.apply_operations({"type": "undo", "requestId": request_id})

    assert phone.body.claim_ids == ["c1", "c2", "c3", "c4", "c5"]
    assert phone.get_text("c5") == "The arm of claim 4, being red."
