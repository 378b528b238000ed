import pytest

from tests.support.claim_texts import CLAIM_TEXTS
from tests.support.mock_exam import APPLICATION_TEXT, examine_draft, list_objections

NESTED_CLAIMS = """1. An arm comprising a sleeve.
2. The arm of claim 1, further comprising a pin.
3. The arm of claim 1 or 2, further comprising a cam.
4. The arm of claim 2 or 3, further comprising a key."""


async def test_missing_antecedent_is_a_clarity_objection():
    [objection] = list_objections(await examine_draft(), "check")

    assert (objection.finding.code, objection.severity, objection.statute) == (
        "missing_antecedent",
        "medium",
        "35 U.S.C. 112(b)",
    )


async def test_finding_is_quoted_within_its_clause():
    [objection] = list_objections(await examine_draft(), "check")

    assert objection.quote.text == "wherein the spring urges the sleeve"


async def test_highlight_counts_utf16_units():
    output = await examine_draft(draftText="1. An arm 𝛼, comprising a 𝛽 cam on the spring.")

    [objection] = list_objections(output, "check")
    assert objection.quote.text == "comprising a 𝛽 cam on the spring"
    assert objection.quote.highlight.model_dump() == {"start": 23, "end": 33}


@pytest.mark.parametrize("draft_language", CLAIM_TEXTS)
async def test_checks_use_the_drafts_language_whatever_the_office_and_output(draft_language):
    output = await examine_draft(language="ko", office="EP", draftText=CLAIM_TEXTS[draft_language])

    [objection] = list_objections(output, "check")
    assert (output.draft_language, objection.claims[0].number) == (draft_language, 3)


@pytest.mark.parametrize(
    ("office", "expected"), [("US", ["nested_multiple_dependency"]), ("EP", [])]
)
async def test_checks_use_the_rules_of_the_chosen_office(office, expected):
    output = await examine_draft(office=office, draftText=NESTED_CLAIMS)

    assert [item.finding.code for item in list_objections(output, "check")] == expected


async def test_finding_under_no_ground_is_listed_apart():
    output = await examine_draft(draftText=APPLICATION_TEXT)

    assert [finding.code for finding in output.other_findings] == ["limiting_word"]


async def test_canceled_claims_are_not_counted():
    output = await examine_draft(draftText="1-3. (canceled)\n4. An arm comprising a sleeve.")

    assert output.claim_count == 1
