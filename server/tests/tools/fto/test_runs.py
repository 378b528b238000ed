import pytest

from dev.language_model import FakeModelMode
from tests.support.fto import PATENT_TEXT, assess_product, build_fto_input, create_assessment_model
from tests.support.models import ScriptedModel, read_request_data
from wherein.tools.failures import ToolError


async def test_run_gives_a_level_for_each_element(account):
    run = await account.run_tool(build_fto_input())

    assert [(item["name"], item["level"]) for item in run["output"]["elements"]] == [
        ("locking sleeve", "high"),
        ("hinge", "medium"),
        ("motor mount", "low"),
        ("cable routing", "low"),
    ]


async def test_malformed_reply_refunds_the_run(account, services):
    services.language_model.mode = FakeModelMode.MALFORMED

    run = await account.run_tool(build_fto_input())

    assert (run["status"], run["error"]) == ("failed", "invalid_output")
    assert await account.get_balance() == 15


async def test_highest_level_comes_first():
    def raise_last_element(reply, _request):
        for assessment in reply["assessments"]:
            assessment["level"] = "high" if assessment["elementNumber"] == 4 else "low"

    output = await assess_product(ScriptedModel(fto_assessments=raise_last_element))

    assert output.elements[0].name == "cable routing"


async def test_unassessed_element_fails_the_run():
    model = ScriptedModel(
        fto_assessments=lambda reply, _: {"assessments": reply["assessments"][:1]}
    )

    with pytest.raises(ToolError, match="fto_assessments reply has 1 problems"):
        await assess_product(model)


@pytest.mark.parametrize(
    "fields",
    [
        {"reason": "US 7,654,321 also covers this."},
        {"questions": ["Is EP 1 234 567 in force?"]},
        {"searchTerms": ["CN109876543A"]},
    ],
)
async def test_unsupplied_patent_number_fails_the_run(fields):
    with pytest.raises(ToolError, match="fto_assessments reply has 1 problems"):
        await assess_product(create_assessment_model(**fields))


async def test_unsupplied_patent_number_in_an_element_name_fails_the_run():
    model = ScriptedModel(
        fto_elements=lambda reply, _: reply["elements"][0].update(name="lock of US 7,654,321")
    )

    with pytest.raises(ToolError, match="fto_elements reply has 1 problems"):
        await assess_product(model)


async def test_patent_number_from_the_text_or_a_filename_may_be_named():
    reason = "Compare US 9,111,222 with US 8,000,111."

    output = await assess_product(
        create_assessment_model(reason=reason), texts_by_filename={"US8000111.pdf": PATENT_TEXT}
    )

    assert output.elements[0].reason == reason


@pytest.mark.parametrize(
    "known_patents", [None, " ", "US 9,111,222 B2, EP 1 234 567 A1 (Acme)", "特開2020-123456号公報"]
)
async def test_levels_only_rank_the_search_without_patent_text(known_patents):
    output = await assess_product(knownPatents=known_patents)

    assert output.is_compared is False


async def test_bare_patent_number_is_withheld_from_the_model():
    model = ScriptedModel()

    await assess_product(model, knownPatents="US 9,111,222")

    assert read_request_data(model.requests[-1])["patents"] == []


async def test_attachment_without_text_is_reported_as_not_compared():
    output = await assess_product(texts_by_filename={"figure.png": "FIG. 1 102 104"})

    assert [source.model_dump() for source in output.sources] == [
        {"filename": None, "hasText": True, "claimCount": 2},
        {"filename": "figure.png", "hasText": False, "claimCount": 0},
    ]
