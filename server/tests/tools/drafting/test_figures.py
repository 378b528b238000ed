from uuid import uuid4

import pytest

from tests.support.drafting import list_section_texts, replace_part, write_draft
from tests.support.models import ScriptedModel
from wherein.integrations.language_model import InputImage
from wherein.patent.languages import Language
from wherein.tools.context import SourceAttachment

SIDE_VIEW = SourceAttachment(uuid4(), "Side.jpg", "", InputImage("image/jpeg", b"side"))
NOTES = SourceAttachment(uuid4(), "Notes.txt", "The sleeve is black.")
TOP_VIEW = SourceAttachment(uuid4(), "Top.jpg", "", InputImage("image/jpeg", b"top"))
ATTACHMENTS = [SIDE_VIEW, NOTES, TOP_VIEW]


def create_text_only_model(**transforms):
    model = ScriptedModel(**transforms)
    model.accepts_images = False
    return model


@pytest.mark.parametrize("create_model", [ScriptedModel, create_text_only_model])
async def test_drawings_are_numbered_in_selection_order(create_model):
    draft = await write_draft(create_model(), attachments=ATTACHMENTS)

    figures = [(figure.number, figure.attachment_id) for figure in draft.figures]
    assert figures == [(1, SIDE_VIEW.id), (2, TOP_VIEW.id)]


async def test_model_sees_and_captions_the_drawings():
    model = ScriptedModel()

    draft = await write_draft(model, attachments=ATTACHMENTS)

    assert model.requests[0].messages[1].images == [SIDE_VIEW.drawing, TOP_VIEW.drawing]
    assert list_section_texts(draft, "drawings") == [
        "FIG. 1 is a schematic view of a folding arm according to an embodiment.",
        "FIG. 2 is a schematic view of a folding arm according to an embodiment.",
    ]


async def test_text_only_model_gets_no_images_and_writes_no_captions():
    model = create_text_only_model()

    draft = await write_draft(model, attachments=ATTACHMENTS)

    assert not any(request.messages[1].images for request in model.requests)
    assert list_section_texts(draft, "drawings") == [
        "FIG. 1 is a drawing of an embodiment.",
        "FIG. 2 is a drawing of an embodiment.",
    ]


async def test_text_only_model_is_corrected_when_it_describes_a_figure():
    model = create_text_only_model(
        drafting_section=replace_part("summary", ["FIG. 1 shows a pin."])
    )

    draft = await write_draft(model, attachments=ATTACHMENTS)

    assert list_section_texts(draft, "summary")[0].startswith("In one aspect")


async def test_figure_that_the_model_omits_gets_a_neutral_caption():
    model = ScriptedModel(drafting_section=replace_part("drawings", ["FIG. 1 is a side view."]))

    draft = await write_draft(model, attachments=ATTACHMENTS)

    assert list_section_texts(draft, "drawings") == [
        "FIG. 1 is a side view.",
        "FIG. 2 is a drawing of an embodiment.",
    ]


@pytest.mark.parametrize(
    ("language", "line_counts"),
    [
        (Language.ZH_HANS, [1, 1]),
        (Language.ZH_HANT, [1, 1]),
        (Language.KO, [2]),
        (Language.JA, [2]),
    ],
)
async def test_captions_are_grouped_as_the_office_requires(language, line_counts):
    draft = await write_draft(language=language, attachments=ATTACHMENTS)

    texts = list_section_texts(draft, "drawings")
    assert [len(text.splitlines()) for text in texts] == line_counts
