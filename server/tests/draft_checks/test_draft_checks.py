import pytest

CLAIMS = "1. A lamp comprising a base.\n2. The lamp of claim 3, wherein the base is round."


async def post_checks(account, **body):
    return await account.client.post("/draft-checks", json=body)


async def test_returns_parsed_claims(account):
    response = await post_checks(account, language="en", text=CLAIMS)

    assert response.json()["claims"] == [
        {"number": 1, "parentNumbers": [], "isDeleted": False},
        {"number": 2, "parentNumbers": [3], "isDeleted": False},
    ]


async def test_returns_findings_with_params(account):
    findings = (await post_checks(account, text=CLAIMS)).json()["findings"]

    [finding] = [finding for finding in findings if finding["code"] == "missing_parent"]
    assert (finding["claimNumber"], finding["excerpt"]) == (2, "claim 3")
    assert finding["params"] == {"parentNumber": 3}


async def test_detects_absent_language_and_uses_its_office(account):
    body = (await post_checks(account, text="청구항 1\n받침대를 포함하는 조명.")).json()

    assert (body["language"], body["office"]) == ("ko", "KR")


async def test_applies_requested_office(account):
    text = "1. A lamp comprising a base.\n2. The lamp of any preceding claim, in red."

    body = (await post_checks(account, text=text, office="JP")).json()

    assert [finding["code"] for finding in body["findings"]] == ["unnumbered_reference"]


async def test_checks_draft_of_run(account):
    run = await account.run_tool()

    body = (await post_checks(account, draftRunId=run["id"], office="CN")).json()

    assert len(body["claims"]) == 12
    assert "excess_claims" in [finding["code"] for finding in body["findings"]]


async def test_run_of_another_user_is_not_found(account, other_account):
    run = await other_account.run_tool()

    assert (await post_checks(account, draftRunId=run["id"])).status_code == 404


@pytest.mark.parametrize(
    "body", [{}, {"text": CLAIMS, "draftRunId": "00000000-0000-4000-8000-000000000000"}]
)
async def test_requires_exactly_one_source(account, body):
    assert (await post_checks(account, **body)).json()["code"] == "invalid_request"


async def test_costs_no_credits(account):
    await post_checks(account, text=CLAIMS)

    assert await account.get_balance() == 5


async def test_requires_authentication(client):
    assert (await client.post("/draft-checks", json={"text": CLAIMS})).status_code == 401


async def test_refuses_text_past_limit(account):
    body = (await post_checks(account, text="a" * 300_001)).json()

    assert body["code"] == "text_too_long"
    assert body["params"] == {"limit": 300_000, "length": 300_001}


async def test_refuses_requests_past_rate_limit(account, settings):
    settings.draft_checks_per_minute = 1
    await post_checks(account, text=CLAIMS)

    assert (await post_checks(account, text=CLAIMS)).status_code == 429
