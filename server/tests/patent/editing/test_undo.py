import pytest

from tests.support.drafts import build_draft, list_texts
from wherein.patent.draft import Claim, Term
from wherein.patent.editing.blocks import replace_draft_texts
from wherein.patent.editing.claims import DependentAction, delete_claim, insert_claim, move_claim
from wherein.patent.editing.ordering import Placement, Position
from wherein.patent.editing.paragraphs import delete_paragraph, move_paragraph
from wherein.patent.editing.term_replacement import replace_term
from wherein.patent.editing.undo import History, UndoConflictError, undo_operation

BEFORE = build_draft(
    paragraphs=["See claim 2.", "A pin.", "A boom."], terms=[Term(name="pin", numeral="112")]
)
NEW_CLAIM = Claim(id="new", text="The arm of claim 2, wherein .", feature_ids=[])
INSERTED = insert_claim(BEFORE, NEW_CLAIM, BEFORE.claim_ids)
RESULTS = {
    "insert claim": INSERTED,
    "move claim": move_claim(BEFORE, "c4", Position(Placement.BEFORE, "c2")),
    "delete and reparent": delete_claim(BEFORE, "c2", DependentAction.REPARENT),
    "delete with dependents": delete_claim(BEFORE, "c2", DependentAction.DELETE),
    "move paragraph": move_paragraph(BEFORE, "p2", Position(Placement.AFTER, "background")),
    "delete paragraph": delete_paragraph(BEFORE, "p2"),
    "replace term": replace_term(BEFORE, "pin", "rod"),
}


@pytest.mark.parametrize("operation", RESULTS)
def test_undo_restores_the_draft(operation):
    after = RESULTS[operation]

    assert undo_operation(History(BEFORE, after, after)) == BEFORE


@pytest.mark.parametrize("operation", RESULTS)
def test_undo_keeps_a_later_edit_of_another_block(operation):
    after = RESULTS[operation]
    edit = {"p3": "A long boom."}

    result = undo_operation(History(BEFORE, after, replace_draft_texts(after, edit)))

    assert result == replace_draft_texts(BEFORE, edit)


def test_undo_renumbers_a_later_edit():
    after = RESULTS["delete with dependents"]
    current = replace_draft_texts(after, {"c5": "The arm of claim 2, wherein the pin is solid."})

    result = undo_operation(History(BEFORE, after, current))

    assert list_texts(result.claims)[4] == "The arm of claim 4, wherein the pin is solid."


def test_undo_is_refused_when_a_block_that_it_reverts_was_edited():
    after = RESULTS["replace term"]
    current = replace_draft_texts(after, {"p2": "A steel rod."})

    with pytest.raises(UndoConflictError, match="p2 was edited"):
        undo_operation(History(BEFORE, after, current))


def test_undo_of_an_insertion_is_refused_when_another_device_typed_into_it():
    current = replace_draft_texts(INSERTED, {"new": "Their text."})

    with pytest.raises(UndoConflictError, match="new was edited"):
        undo_operation(History(BEFORE, INSERTED, current), typed_text="My text.")


def test_undo_of_an_insertion_removes_the_requesters_own_text():
    current = replace_draft_texts(INSERTED, {"new": "My text."})

    assert undo_operation(History(BEFORE, INSERTED, current), typed_text="My text.") == BEFORE


def test_undo_of_an_insertion_is_refused_when_a_later_edit_cites_it():
    current = replace_draft_texts(INSERTED, {"c5": "The arm of claim 4, being red."})

    with pytest.raises(UndoConflictError, match="cite a deleted claim"):
        undo_operation(History(BEFORE, INSERTED, current))


def test_undo_of_a_deletion_keeps_the_text_of_a_block_that_was_restored_and_edited():
    current = replace_draft_texts(BEFORE, {"p2": "A steel pin."})

    assert undo_operation(History(BEFORE, RESULTS["delete paragraph"], current)) == current
