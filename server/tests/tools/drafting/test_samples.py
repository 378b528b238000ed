import pytest

from dev.samples.invention import SAMPLE_DESCRIPTIONS
from tests.support.drafting import write_draft
from tests.support.models import ScriptedModel, is_retry
from wherein.patent.checks import check_draft
from wherein.patent.claims.parser import parse_draft_claims
from wherein.patent.languages import Language

pytestmark = pytest.mark.parametrize("language", Language)


async def test_sample_has_any_requested_claim_count(language):
    drafts = [await write_draft(language=language, claim_count=count) for count in range(1, 31)]

    assert [len(draft.claims) for draft in drafts] == list(range(1, 31))


@pytest.mark.parametrize("claim_count", [12, 30])
async def test_sample_has_only_its_two_intended_findings(language, claim_count):
    draft = await write_draft(language=language, claim_count=claim_count)

    findings = check_draft(draft, SAMPLE_DESCRIPTIONS[language]).findings

    codes = [finding.code for finding in findings if finding.code != "excess_claims"]
    assert codes == ["added_feature", "added_measurement"]


@pytest.mark.parametrize("claim_count", [12, 30])
async def test_sample_needs_no_retry_or_repair(language, claim_count):
    model = ScriptedModel()

    await write_draft(model, language, claim_count=claim_count)

    assert [request.messages[-1].text for request in model.requests if is_retry(request)] == []
    assert model.list_requests("drafting_repair") == []


async def test_method_claims_follow_the_product_claims_and_cite_each_other(language):
    draft = await write_draft(language=language, claim_count=12)

    parents = [claim.parent_numbers for claim in parse_draft_claims(draft.claims, language)]

    assert parents == [[], [1], [1], [1], [2], [3], [3], [1], [], [9], [10], [10]]


async def test_sample_succeeds_for_an_unrelated_description(language):
    description = "A kettle whose lid opens by itself when the kettle is held under a tap."

    draft = await write_draft(language=language, description=description)

    assert {feature.quote for feature in draft.features} == {None}
