import pytest

from dev.language_model import FakeModelMode
from wherein.patent.languages import Language
from wherein.tools.discovery.localization import LOCALES

DISCOVERY_INPUT = {"tool": "discovery", "problemStatement": "The hinge is too heavy."}


async def test_run_returns_tagged_directions(account):
    run = await account.run_tool(DISCOVERY_INPUT)

    verdicts = {direction["verdict"] for direction in run["output"]["directions"]}
    assert verdicts == {"go", "investigate", "decline"}


async def test_malformed_reply_refunds_the_run(account, services):
    services.language_model.mode = FakeModelMode.MALFORMED

    run = await account.run_tool(DISCOVERY_INPUT)

    latest_entry = (await account.get_json("/credits"))["ledger"][0]
    assert run["error"] == "invalid_output"
    assert (latest_entry["reason"], latest_entry["delta"]) == ("refund", 5)


@pytest.mark.parametrize("language", Language)
async def test_parameters_are_listed_in_numerical_order(client, language):
    response = await client.get("/triz-parameters", params={"language": language})

    assert [item["number"] for item in response.json()["items"]] == list(range(1, 40))


async def test_parameters_are_in_the_requested_language(client):
    response = await client.get("/triz-parameters", params={"language": "zh-Hant"})

    assert response.json()["items"][23]["name"] == "資訊損失"


async def test_parameters_in_an_unsupported_language_are_refused(client):
    response = await client.get("/triz-parameters", params={"language": "fr"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize("language", Language)
def test_locale_lists_the_principles_in_numerical_order(language):
    assert [principle.number for principle in LOCALES[language].principles] == list(range(1, 41))
