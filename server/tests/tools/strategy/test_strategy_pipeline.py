from uuid import uuid4

import pytest

from dev.language_model import FakeModelMode
from tests.support.models import ScriptedModel, is_retry
from wherein.patent.languages import Language
from wherein.patent.offices import Office
from wherein.patent.text.scripts import is_written_in
from wherein.tools.context import SourceAttachment, Sources, ToolContext
from wherein.tools.failures import ToolError
from wherein.tools.strategy.export import format_strategy
from wherein.tools.strategy.pipeline import run_strategy
from wherein.tools.strategy.schemas import StrategyInput
from wherein.tools.verification import collect_texts

STRATEGY_INPUT = {
    "tool": "strategy",
    "description": "A sleeve locks the folding arm and lasts 5 years. We sold ten at a trade fair.",
    "jurisdictions": list(Office),
}


async def run_pipeline(model=None, language=Language.EN, attachments=(), **fields):
    context = ToolContext(model or ScriptedModel(), language, Sources(attachments))
    return await run_strategy(StrategyInput.model_validate(STRATEGY_INPUT | fields), context)


def create_framing_model(**fields):
    return ScriptedModel(strategy_framing=lambda reply, request: reply | fields)


async def test_run_returns_notes_for_the_selected_offices(account):
    run = await account.run_tool(STRATEGY_INPUT | {"jurisdictions": ["JP", "US"]})

    assert [notes["name"] for notes in run["output"]["jurisdictions"]] == ["United States", "Japan"]


async def test_malformed_reply_refunds_the_run(account, services):
    services.language_model.mode = FakeModelMode.MALFORMED

    run = await account.run_tool(STRATEGY_INPUT)

    latest_entry = (await account.get_json("/credits"))["ledger"][0]
    assert run["error"] == "invalid_output"
    assert (latest_entry["reason"], latest_entry["delta"]) == ("refund", 10)


async def test_repeated_office_is_covered_once():
    output = await run_pipeline(jurisdictions=["KR", "KR"])

    assert [notes.office for notes in output.jurisdictions] == ["KR"]


async def test_only_advice_to_publish_warns_that_it_gives_up_patent_rights():
    filing, publication = (await run_pipeline()).portfolio.defensive

    assert filing.publication_warning is None
    assert "gives up your own patent rights" in publication.publication_warning


@pytest.mark.parametrize("period", ["12-month", "5-year"], ids=["invented", "in the description"])
async def test_period_in_jurisdiction_advice_is_corrected_by_a_retry(period):
    def state_deadline(reply, request):
        if not is_retry(request):
            reply["headline"] = f"Use the {period} grace period"

    model = ScriptedModel(strategy_jurisdiction=state_deadline)

    output = await run_pipeline(model, jurisdictions=["EP"])

    assert output.jurisdictions[0].headline == "Lead with wear compensation"


async def test_period_from_the_description_is_accepted():
    output = await run_pipeline(create_framing_model(problem="No joint lasts 5 years."))

    assert output.framing.problem == "No joint lasts 5 years."


async def test_invented_patent_number_fails_the_run():
    with pytest.raises(ToolError, match="strategy_framing"):
        await run_pipeline(create_framing_model(designArounds=["Copy EP 3 456 789 A1."]))


@pytest.mark.parametrize("quote", [None, "", " ", "null", "なし"])
async def test_no_disclosure_warning_without_a_quote(quote):
    output = await run_pipeline(create_framing_model(disclosureQuote=quote))

    assert output.prior_disclosure is None


async def test_disclosure_is_quoted_as_the_user_wrote_it():
    model = create_framing_model(disclosureQuote="we sold ten at a Trade Fair")

    output = await run_pipeline(model, Language.JA)

    assert output.prior_disclosure.quote == "We sold ten at a trade fair"


async def test_invented_disclosure_quote_is_dropped_but_the_warning_stays():
    output = await run_pipeline(create_framing_model(disclosureQuote="It was on television."))

    assert output.prior_disclosure.quote is None
    assert "may already be public" in output.prior_disclosure.warning


@pytest.mark.parametrize("schema_name", ["strategy_framing", "strategy_portfolio"])
async def test_attachment_text_is_source_material(schema_name):
    model = ScriptedModel()

    await run_pipeline(model, attachments=[SourceAttachment(uuid4(), "notes.txt", "Salt spray")])

    assert "Salt spray" in model.list_requests(schema_name)[0].messages[1].text


@pytest.mark.parametrize("language", Language)
async def test_every_text_is_in_the_output_language(language):
    texts = collect_texts(await run_pipeline(language=language), excluded_fields=["tool"])

    assert [text for text in texts if not is_written_in(text, language)] == []


@pytest.mark.parametrize("language", Language)
async def test_export_contains_every_text_of_the_output(language):
    model = create_framing_model(disclosureQuote="We sold ten at a trade fair")
    output = await run_pipeline(model, language)

    exported = format_strategy(output, language)

    texts = collect_texts(output, excluded_fields=["tool"])
    assert [text for text in texts if text not in exported] == []
