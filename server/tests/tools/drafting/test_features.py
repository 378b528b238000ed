from uuid import uuid4

import pytest

from tests.support.drafting import list_findings, replace_claim, write_draft
from tests.support.models import ScriptedModel, is_retry, read_request_data
from wherein.patent.languages import Language
from wherein.tools.context import SourceAttachment

SENSOR_NOTE = "A Hall sensor detects the sleeve"
LAMP_CLAIM = "The folding arm of claim 1, further comprising a warning lamp."


def quote_sensor(quote):
    def transform(reply, request):
        reply["topics"][-1]["features"][-1]["quote"] = quote

    return ScriptedModel(drafting_topics=transform)


def list_quotes(draft, claim_number):
    feature_ids = draft.claims[claim_number - 1].feature_ids
    return [feature.quote for feature in draft.features if feature.id in feature_ids]


async def test_invented_quote_is_dropped_and_reported():
    draft = await write_draft(quote_sensor(SENSOR_NOTE))

    assert list_quotes(draft, 4) == [None]
    assert ("added_feature", "Hall sensor") in list_findings(draft)


async def test_translated_quotes_are_requested_again():
    def translate_quotes(reply, request):
        for feature in (feature for topic in reply["topics"] for feature in topic["features"]):
            feature["quote"] = feature["quote"] if is_retry(request) else "套筒里面是锥孔"

    draft = await write_draft(ScriptedModel(drafting_topics=translate_quotes))

    assert list_quotes(draft, 2) == [
        "The sleeve has a tapered bore, so wear never loosens the joint"
    ]


async def test_quote_is_stored_as_the_user_wrote_it():
    draft = await write_draft(quote_sensor("“a RED band  shows…"))

    assert list_quotes(draft, 4) == ["A red band shows"]


async def test_attachment_text_counts_as_disclosure():
    attachment = SourceAttachment(uuid4(), "Notes.txt", f"{SENSOR_NOTE}.")

    draft = await write_draft(quote_sensor(SENSOR_NOTE), attachments=[attachment])

    assert list_quotes(draft, 4) == [SENSOR_NOTE]


async def test_direction_is_sent_but_does_not_count_as_disclosure():
    model = quote_sensor(SENSOR_NOTE)

    draft = await write_draft(model, direction=SENSOR_NOTE)

    assert {read_request_data(request)["direction"] for request in model.requests} == {SENSOR_NOTE}
    assert list_quotes(draft, 4) == [None]


async def test_claim_can_quote_a_feature_that_the_outline_omits():
    other_features = [{"name": "tapered bore", "quote": "wear never loosens the joint"}]
    fault = replace_claim(2, featureIds=[], otherFeatures=other_features)

    draft = await write_draft(ScriptedModel(drafting_claims=fault))

    assert list_quotes(draft, 2) == ["wear never loosens the joint"]


@pytest.mark.parametrize(
    "sources",
    [
        {"featureIds": []},
        {"featureIds": ["unknown"]},
        {"otherFeatures": [{"name": "indicator light", "quote": None}]},
    ],
)
async def test_untraceable_claim_is_reported_as_an_addition(sources):
    model = ScriptedModel(drafting_claims=replace_claim(3, text=LAMP_CLAIM, **sources))

    draft = await write_draft(model)

    assert ("added_feature", "further comprising a warning lamp") in list_findings(draft)


async def test_untraceable_claim_is_not_marked_on_its_reference():
    text = "ランプを備える、請求項１に記載の折り畳みアーム。"
    model = ScriptedModel(drafting_claims=replace_claim(3, text=text, featureIds=[]))

    draft = await write_draft(model, Language.JA)

    assert ("added_feature", "ランプを備える") in list_findings(draft)


async def test_unquoted_feature_is_linked_to_a_claim_that_cites_another_source():
    model = ScriptedModel(drafting_claims=replace_claim(4, featureIds=["f1"]))

    draft = await write_draft(model)

    assert list_quotes(draft, 4) == ["The arm folds against the body on a hinge", None]


async def test_each_term_and_numeral_is_listed_once():
    terms = [
        {"name": "boom", "numeral": 104},
        {"name": "Boom", "numeral": "105"},
        {"name": "**sleeve**", "numeral": "(１２０)"},
        {"name": "spring", "numeral": "120"},
        {"name": " ", "numeral": None},
    ]
    model = ScriptedModel(drafting_outline=lambda reply, _: reply | {"terms": terms})

    draft = await write_draft(model)

    pairs = [(term.name, term.numeral) for term in draft.terms]
    assert pairs == [("boom", "104"), ("sleeve", "120"), ("spring", None)]


async def test_null_word_is_not_a_quote():
    attachment = SourceAttachment(uuid4(), "Notes.txt", "None of the prototypes broke.")

    draft = await write_draft(quote_sensor("None"), attachments=[attachment])

    assert list_quotes(draft, 4) == [None]


async def test_invented_element_is_reported_although_its_claim_cites_a_real_source():
    model = ScriptedModel(drafting_claims=replace_claim(3, text=LAMP_CLAIM, featureIds=["f1"]))

    draft = await write_draft(model)

    assert ("added_feature", "warning lamp") in list_findings(draft)


async def test_paraphrased_addition_is_reported_beside_a_named_one():
    text = "The folding arm of claim 1, with a lamp, wherein the sleeve is painted yellow."
    additions = [{"name": "lamp", "quote": None}, {"name": "colored finish", "quote": None}]
    model = ScriptedModel(drafting_claims=replace_claim(3, text=text, otherFeatures=additions))

    draft = await write_draft(model)

    assert ("added_feature", "wherein the sleeve is painted yellow") in list_findings(draft)
