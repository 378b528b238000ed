import pytest

from tests.support.drafting import list_findings, replace_claim, write_draft
from tests.support.models import ScriptedModel, read_request_data
from wherein.tools.drafting.normalization import normalize_claim

SAMPLE_CLAIM_2 = "The folding arm of claim 1, wherein the sleeve has a tapered bore."
WITHOUT_ANTECEDENT = "The folding arm of claim 1, wherein the magnet faces the sleeve."


def build_claim(number, text):
    return {"number": number, "text": text, "featureIds": ["f1"], "otherFeatures": []}


async def test_fewer_than_six_claims_have_one_subject():
    model = ScriptedModel()

    await write_draft(model, claim_count=5)

    assert [
        read_request_data(item)["claimCount"] for item in model.list_requests("drafting_claims")
    ] == [5]


async def test_invention_with_one_subject_gets_all_the_claims():
    model = ScriptedModel(
        drafting_outline=lambda reply, _: reply | {"subjects": reply["subjects"][:1]}
    )

    draft = await write_draft(model, claim_count=12)

    assert draft.claims[11].text.startswith("The folding arm of claim 1")


async def test_faulty_claim_is_repaired():
    model = ScriptedModel(drafting_claims=replace_claim(2, text=WITHOUT_ANTECEDENT))

    draft = await write_draft(model, claim_count=3)

    [repair] = model.list_requests("drafting_repair")
    assert read_request_data(repair)["problems"] == [
        {"number": 2, "problem": '"the magnet" has no antecedent basis.'}
    ]
    assert draft.claims[1].text == SAMPLE_CLAIM_2


async def test_minor_problem_that_remains_after_the_repair_is_a_finding():
    fault = replace_claim(2, text=WITHOUT_ANTECEDENT)
    model = ScriptedModel(drafting_claims=fault, drafting_repair=fault)

    draft = await write_draft(model)

    assert len(model.list_requests("drafting_repair")) == 1
    assert ("missing_antecedent", "the magnet") in list_findings(draft)


async def test_repair_that_breaks_a_dependency_is_discarded():
    model = ScriptedModel(
        drafting_claims=replace_claim(2, text=WITHOUT_ANTECEDENT),
        drafting_repair=replace_claim(2, text="The folding arm of claim 4, having a magnet."),
    )

    draft = await write_draft(model)

    assert draft.claims[1].text == WITHOUT_ANTECEDENT


async def test_failed_repair_of_a_minor_problem_keeps_the_claims():
    model = ScriptedModel(
        drafting_claims=replace_claim(2, text=WITHOUT_ANTECEDENT),
        drafting_repair=lambda *_: {"unexpected": True},
    )

    draft = await write_draft(model)

    assert draft.claims[1].text == WITHOUT_ANTECEDENT


async def test_repair_cannot_change_a_claim_without_problems():
    model = ScriptedModel(
        drafting_claims=replace_claim(3, text=WITHOUT_ANTECEDENT),
        drafting_repair=lambda reply, _: reply["claims"].append(build_claim(2, "A kettle.")),
    )

    draft = await write_draft(model)

    assert draft.claims[1].text == SAMPLE_CLAIM_2


async def test_only_the_missing_claims_are_requested_again():
    model = ScriptedModel(drafting_claims=lambda reply, _: {"claims": reply["claims"][:3]})

    draft = await write_draft(model)

    [repair] = model.list_requests("drafting_repair")
    assert [problem["number"] for problem in read_request_data(repair)["problems"]] == [4, 5]
    assert "conical seat" in draft.claims[4].text


async def test_surplus_claims_are_dropped():
    surplus = build_claim(6, "The folding arm of claim 1, further comprising a lamp.")
    model = ScriptedModel(drafting_claims=lambda reply, _: reply["claims"].append(surplus))

    draft = await write_draft(model)

    assert len(draft.claims) == 5


@pytest.mark.parametrize("label", ["2. ", "Claim 2: ", "**2.** ", "【請求項２】", "2、"])
async def test_stray_claim_label_is_removed(label):
    model = ScriptedModel(drafting_claims=replace_claim(2, text=label + SAMPLE_CLAIM_2))

    draft = await write_draft(model)

    assert draft.claims[1].text == SAMPLE_CLAIM_2
    assert model.list_requests("drafting_repair") == []


def test_number_of_a_first_step_is_not_removed_as_a_claim_label():
    text = "1) 원료를 혼합하는 단계; 및\n2) 가열하는 단계를 포함하는 방법."

    assert normalize_claim(text) == text
