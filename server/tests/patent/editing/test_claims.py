import pytest

from tests.support.drafts import CLAIMS, build_draft, list_texts
from wherein.patent.draft import Claim
from wherein.patent.editing.claim_actions import list_claim_actions
from wherein.patent.editing.claims import DependentAction, delete_claim, insert_claim, move_claim
from wherein.patent.editing.errors import EditError
from wherein.patent.editing.ordering import Placement, Position


def insert_text(draft, text):
    return insert_claim(draft, Claim(id="new", text=text, feature_ids=[]), draft.claim_ids)


def test_dependent_claim_is_inserted_after_the_subtree_of_its_parent():
    result = insert_text(build_draft(), "The arm of claim 2, wherein the spring is flat.")

    assert result.claim_ids == ["c1", "c2", "c3", "new", "c4", "c5"]
    assert result.claims[5].text == "The arm of claim 5, wherein the pin is hollow."


def test_independent_claim_is_inserted_last():
    assert insert_text(build_draft(), "A method.").claim_ids[-1] == "new"


def test_reference_to_a_missing_claim_does_not_come_to_mean_an_inserted_one():
    draft = build_draft([CLAIMS[0], "The arm of claim 3."])

    assert insert_text(draft, "A method.").claims[1].text == "The arm of claim 4."


def test_move_into_a_cited_range_splits_the_range():
    draft = build_draft([*CLAIMS, "The arm of any one of claims 1 to 4, being red."])

    result = move_claim(draft, "c4", Position(Placement.BEFORE, "c2"))
    result = move_claim(result, "c5", Position(Placement.BEFORE, "c3"))

    assert result.claims[-1].text == "The arm of any one of claims 1 to 3 or 5, being red."


def test_move_renumbers_references_in_the_description():
    draft = build_draft(paragraphs=["The pin of claim 4 is steel."])

    result = move_claim(draft, "c4", Position(Placement.BEFORE, "c2"))

    assert result.paragraphs[-1].text == "The pin of claim 2 is steel."


def test_move_keeps_references_to_the_claims_of_another_patent():
    draft = build_draft(paragraphs=["Claim 4 of US 9,260,184 B2 recites a clip."])

    result = move_claim(draft, "c4", Position(Placement.BEFORE, "c2"))

    assert result.paragraphs[-1].text == "Claim 4 of US 9,260,184 B2 recites a clip."


def test_move_writes_out_a_reference_to_the_preceding_claim():
    draft = build_draft([*CLAIMS[:2], "The arm of the preceding claim, being red.", CLAIMS[3]])

    result = move_claim(draft, "c4", Position(Placement.AFTER, "c2"))

    assert result.claims[3].text == "The arm of claim 2, being red."


@pytest.mark.parametrize(
    ("claim_id", "position"),
    [("c3", Position(Placement.BEFORE, "c2")), ("c2", Position(Placement.AFTER, "c3"))],
)
def test_move_that_puts_a_claim_before_its_parent_is_refused(claim_id, position):
    with pytest.raises(EditError, match="before its parent"):
        move_claim(build_draft(), claim_id, position)


def test_only_moves_that_keep_parents_first_are_offered():
    move_numbers = [actions.move_numbers for actions in list_claim_actions(build_draft())]

    assert move_numbers == [[], [], [4, 5], [2, 3], []]


def test_deletion_moves_dependents_to_the_parent():
    result = delete_claim(build_draft(), "c2", DependentAction.REPARENT)

    assert list_texts(result.claims)[1:] == [
        "The arm of claim 1, wherein the spring is coiled.",
        "The arm of claim 1, further comprising a pin.",
        "The arm of claim 3, wherein the pin is hollow.",
    ]


def test_deletion_removes_dependents():
    assert delete_claim(build_draft(), "c2", DependentAction.DELETE).claim_ids == ["c1", "c4", "c5"]


def test_deletion_keeps_a_dependent_that_has_another_parent():
    draft = build_draft([*CLAIMS, "The arm of claim 3 or 5, being red."])

    result = delete_claim(draft, "c2", DependentAction.DELETE)

    assert result.claims[-1].text == "The arm of claim 3, being red."


def test_deletion_marks_a_reference_in_the_description():
    draft = build_draft(paragraphs=["See claim 3 and the pin of claim 4."])

    result = delete_claim(draft, "c3", DependentAction.REPARENT)

    assert result.paragraphs[-1].text == "See [deleted claim] and the pin of claim 3."


@pytest.mark.parametrize(("claim_id", "action"), [("c2", None), ("c1", DependentAction.REPARENT)])
def test_deletion_that_would_orphan_dependents_is_refused(claim_id, action):
    with pytest.raises(EditError, match="dependents"):
        delete_claim(build_draft(), claim_id, action)


def test_deletion_of_every_claim_is_refused():
    with pytest.raises(EditError, match="leaves no claim"):
        delete_claim(build_draft(), "c1", DependentAction.DELETE)


@pytest.mark.parametrize(
    ("language", "claim", "expected"),
    [
        (
            "en",
            "A folding arm for a drone, comprising a boom.",
            "The folding arm of claim 1, wherein |.",
        ),
        (
            "en",
            "A method of folding an arm, comprising: pulling.",
            "The method of claim 1, wherein |.",
        ),
        (
            "zh-Hans",
            "一种用于无人机的折叠机臂，包括臂杆。",
            "根据权利要求1所述的折叠机臂，其特征在于，|。",
        ),
        (
            "en",
            "A 1,3-diol blend consisting of diols.",
            "The 1,3-diol blend of claim 1, wherein |.",
        ),
        ("en", "One or more media storing code.", "The one or more media of claim 1, wherein |."),
        ("ja", "式（１）で表される化合物。", "|、請求項１に記載の化合物。"),
        ("ko", "센서를 포함하는 엔진 제어 장치.", "제1항에 있어서,\n|, 엔진 제어 장치."),
        ("zh-Hant", "一種折疊機臂，包含一臂桿。", "如請求項1所述之折疊機臂，其中|。"),
        ("ko", "붐; 및\n슬리브를 포함하는 접이식 암.", "제1항에 있어서,\n|, 접이식 암."),
        ("ja", "ブームと、\nを備える折り畳みアーム。", "|、請求項１に記載の折り畳みアーム。"),
    ],
)
def test_dependent_template_names_the_parent_and_its_subject(language, claim, expected):
    [actions] = list_claim_actions(build_draft([claim], language=language))

    assert f"{actions.dependent_template.prefix}|{actions.dependent_template.suffix}" == expected


def test_dependent_template_uses_the_subject_of_existing_dependents():
    draft = build_draft(["A self-locking arm comprising a boom.", "The arm of claim 1, being red."])

    assert list_claim_actions(draft)[0].dependent_template.prefix == "The arm of claim 1, wherein "
