import pytest

from tests.support.drafts import build_draft, list_ids
from wherein.patent.draft import Block
from wherein.patent.editing.errors import EditError
from wherein.patent.editing.ordering import Placement, Position
from wherein.patent.editing.paragraphs import delete_paragraph, insert_paragraph, move_paragraph


def insert_after(after_id):
    draft = build_draft()
    return insert_paragraph(draft, Block(id="new", text="New."), after_id, draft.claim_ids)


def test_paragraph_is_inserted_after_its_anchor():
    assert list_ids(insert_after("p1").sections[1].paragraphs) == ["p1", "new", "p2", "p3"]


def test_paragraph_with_a_deleted_anchor_ends_the_description():
    assert insert_after("deleted").paragraphs[-1].id == "new"


def test_paragraph_moves_to_another_section():
    result = move_paragraph(build_draft(), "p2", Position(Placement.BEFORE, "background"))

    assert [list_ids(section.paragraphs) for section in result.sections] == [
        ["p2", "background"],
        ["p1", "p3"],
    ]


def test_paragraph_is_deleted():
    assert list_ids(delete_paragraph(build_draft(), "p2").paragraphs) == ["background", "p1", "p3"]


def test_only_paragraph_of_a_section_is_not_deleted():
    with pytest.raises(EditError, match="only one in section"):
        delete_paragraph(build_draft(), "background")
