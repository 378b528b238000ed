import asyncio
from uuid import uuid4

import pytest

from tests.support.models import ScriptedModel, is_retry
from wherein.integrations.language_model import InputImage
from wherein.patent.languages import Language
from wherein.patent.text.scripts import is_written_in
from wherein.tools.context import SourceAttachment, Sources, ToolContext
from wherein.tools.discovery.export import format_discovery
from wherein.tools.discovery.pipeline import run_discovery
from wherein.tools.discovery.schemas import DiscoveryInput
from wherein.tools.failures import ToolError
from wherein.tools.verification import collect_texts

DRAWING = InputImage("image/png", b"drawing")


async def run_pipeline(model=None, language=Language.EN, attachments=(), **fields):
    fields = {"tool": "discovery", "problemStatement": "The hinge is too heavy."} | fields
    context = ToolContext(model or ScriptedModel(), language, Sources(attachments))
    return await run_discovery(DiscoveryInput.model_validate(fields), context)


def cite_patent(reply, request):
    reply["reason"] = "US 9,876,543 already shows this."


async def test_model_names_the_contradiction_when_the_input_has_none():
    contradiction = (await run_pipeline()).contradiction

    assert contradiction.improving.name == "Strength"
    assert contradiction.worsening.name == "Weight of moving object"
    assert contradiction.is_inferred


async def test_input_contradiction_overrides_the_model():
    output = await run_pipeline(contradiction={"improving": 1, "worsening": 3})

    assert [principle.number for principle in output.principles] == [15, 8, 29, 34]
    assert not output.contradiction.is_inferred


async def test_directions_are_sorted_by_verdict():
    model = ScriptedModel(discovery_ideas=lambda reply, request: reply["ideas"].reverse())

    output = await run_pipeline(model)

    verdicts = [direction.verdict for direction in output.directions]
    assert verdicts == ["go", "go", "investigate", "investigate", "decline"]


async def test_principle_outside_the_selection_is_corrected_by_a_retry():
    def use_other_principle(reply, request):
        if not is_retry(request):
            reply["ideas"][0]["principleNumber"] = 22

    output = await run_pipeline(ScriptedModel(discovery_ideas=use_other_principle))

    assert [direction.principle.number for direction in output.directions] == [15, 8, 40, 15, 1]


async def test_repeated_idea_is_listed_once():
    def repeat_first_idea(reply, request):
        reply["ideas"][1] = reply["ideas"][0]

    output = await run_pipeline(ScriptedModel(discovery_ideas=repeat_first_idea))

    assert len(output.directions) == 4


async def test_markdown_and_blank_features_are_removed():
    def add_markdown(reply, request):
        reply["features"] = ["- A **tapered** bore", " ", "2. A spring", "A spring", "1.5 mm wall"]

    output = await run_pipeline(ScriptedModel(discovery_assessment=add_markdown))

    assert output.directions[0].features == ["A tapered bore", "A spring", "1.5 mm wall"]


async def test_invented_patent_number_fails_the_run():
    with pytest.raises(ToolError, match="discovery_assessment"):
        await run_pipeline(ScriptedModel(discovery_assessment=cite_patent))


async def test_patent_number_from_an_attachment_is_accepted():
    attachment = SourceAttachment(uuid4(), "notes.txt", "See US9876543B2.")

    output = await run_pipeline(
        ScriptedModel(discovery_assessment=cite_patent), attachments=[attachment]
    )

    assert output.directions[0].reason == "US 9,876,543 already shows this."


async def test_attachment_text_is_sent_as_data_and_not_as_instructions():
    model = ScriptedModel()

    await run_pipeline(model, attachments=[SourceAttachment(uuid4(), "notes.txt", "Salt spray")])

    instructions, data = model.list_requests("discovery_analysis")[0].messages
    assert "Salt spray" in data.text
    assert "Salt spray" not in instructions.text


@pytest.mark.parametrize(("accepts_images", "expected"), [(True, [DRAWING]), (False, [])])
async def test_drawings_are_sent_only_to_a_model_that_accepts_images(accepts_images, expected):
    model = ScriptedModel()
    model.accepts_images = accepts_images

    await run_pipeline(model, attachments=[SourceAttachment(uuid4(), "arm.png", "", DRAWING)])

    assert model.list_requests("discovery_analysis")[0].messages[1].images == expected


async def test_assessments_run_concurrently():
    barrier = asyncio.Barrier(5)

    class BarrierModel(ScriptedModel):
        async def request_completion(self, request):
            if request.schema_name == "discovery_assessment":
                await barrier.wait()
            return await super().request_completion(request)

    output = await asyncio.wait_for(run_pipeline(BarrierModel()), timeout=30)

    assert len(output.directions) == 5


@pytest.mark.parametrize("language", Language)
async def test_every_text_is_in_the_output_language(language):
    texts = collect_texts(await run_pipeline(language=language), excluded_fields=["tool"])

    assert [text for text in texts if not is_written_in(text, language)] == []


@pytest.mark.parametrize("language", Language)
async def test_export_contains_every_text_of_the_directions(language):
    output = await run_pipeline(language=language)

    exported = format_discovery(output, language)

    assert [text for text in collect_texts(output.directions) if text not in exported] == []


async def test_export_heads_a_direction_with_its_verdict_and_principle():
    exported = format_discovery(await run_pipeline(), Language.EN)

    assert "1. [Go] A sleeve that carries the load\nPrinciple: TRIZ 15 · Dynamics\n" in exported
