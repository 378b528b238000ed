from tests.support.drafts import build_draft
from wherein.patent.editing.blocks import replace_draft_texts
from wherein.patent.editing.claims import DependentAction, delete_claim, move_claim
from wherein.patent.editing.comparison import ClaimRenumbering, compare_bodies
from wherein.patent.editing.ordering import Placement, Position
from wherein.patent.editing.paragraphs import delete_paragraph, move_paragraph

ORIGINAL = build_draft()


def summarize_changes(old, new):
    return [(change.block_id, change.status) for change in compare_bodies(old, new).changes]


def test_renumbering_is_summarized_and_is_not_an_edit():
    comparison = compare_bodies(ORIGINAL, delete_claim(ORIGINAL, "c3", None))

    assert [change.status for change in comparison.changes] == ["deleted"]
    assert comparison.renumberings == [ClaimRenumbering(old_number=4, number=3, count=2)]


def test_old_text_of_an_edit_is_in_the_new_numbering():
    edit = {"c5": "The arm of claim 3, wherein the pin is solid."}
    edited = replace_draft_texts(delete_claim(ORIGINAL, "c3", None), edit)

    change = compare_bodies(ORIGINAL, edited).changes[-1]

    assert change.old_text == "The arm of claim 3, wherein the pin is hollow."


def test_new_parent_is_an_edit():
    result = delete_claim(ORIGINAL, "c2", DependentAction.REPARENT)

    assert summarize_changes(ORIGINAL, result) == [("c2", "deleted"), ("c3", "edited")]


def test_only_the_moved_claim_is_listed():
    result = move_claim(ORIGINAL, "c3", Position(Placement.AFTER, "c5"))

    assert summarize_changes(ORIGINAL, result) == [("c3", "moved")]


def test_move_across_a_heading_is_listed():
    result = move_paragraph(ORIGINAL, "p1", Position(Placement.AFTER, "background"))

    assert summarize_changes(ORIGINAL, result) == [("p1", "moved")]


def test_added_paragraph_is_listed():
    assert summarize_changes(delete_paragraph(ORIGINAL, "p2"), ORIGINAL) == [("p2", "added")]
