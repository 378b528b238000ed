from datetime import timedelta

from sqlalchemy import update

from tests.support.documents import read_error
from tests.support.drafts import build_draft
from wherein.documents import revisions
from wherein.models.documents import Document


def build_restore(number):
    return {"type": "restore_revision", "revisionNumber": number}


async def list_kinds(phone):
    return [revision["kind"] for revision in await phone.list_revisions()]


async def test_unedited_document_has_no_earlier_revision(phone):
    assert await phone.list_revisions() == []


async def test_consecutive_autosaves_form_one_revision(phone):
    for text in ("A", "An", "An arm"):
        await phone.set_text("p1", text)

    await phone.delete_block("p2")

    assert await list_kinds(phone) == ["text", "original"]


async def test_autosave_after_a_pause_starts_a_revision(phone, session):
    await phone.set_text("p1", "Morning.")
    await session.execute(
        update(Document).values(edited_at=Document.edited_at - timedelta(hours=1))
    )
    await session.commit()

    await phone.set_text("p1", "Afternoon.")

    assert await list_kinds(phone) == ["text", "original"]


async def test_changes_compare_a_revision_with_the_current_text(phone, account):
    await phone.set_text("p3", "A pin is solid.")

    comparison = await account.get_json(f"{phone.path}/revisions/0/changes")

    [change] = comparison["changes"]
    assert (change["oldText"], change["text"]) == ("A pin is hollow.", "A pin is solid.")


async def test_restore_returns_to_the_ai_original(phone):
    await phone.set_text("p1", "Edited.")
    await phone.delete_block("c3")

    await phone.apply_operations(build_restore(0))

    assert phone.body == build_draft()


async def test_restore_can_be_undone(phone):
    await phone.set_text("p1", "Edited.")
    await phone.delete_block("c3")
    expected = phone.body
    request_id = await phone.apply_operations(build_restore(0))

    await phone.apply_operations({"type": "undo", "requestId": request_id})

    assert phone.body == expected


async def test_restore_of_an_unknown_revision_is_refused(phone):
    assert read_error(await phone.send_operations(build_restore(7))) == (404, "revision_not_found")


async def test_oldest_revisions_expire_except_the_ai_original(phone, monkeypatch):
    monkeypatch.setattr(revisions, "MAX_REVISION_COUNT", 2)

    for block_id in ("c5", "c4", "c3", "c2", "p1"):
        await phone.delete_block(block_id)

    assert [revision["number"] for revision in await phone.list_revisions()] == [4, 3, 0]
