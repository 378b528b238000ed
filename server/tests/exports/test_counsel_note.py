import pytest

from dev.samples.invention import SAMPLE_DESCRIPTION
from tests.support.drafting import write_draft
from tests.support.exports import export_text
from wherein.patent.checks import check_draft
from wherein.patent.languages import Language


async def write_draft_with_duplicate_claim(language=Language.EN):
    draft = await write_draft(language=language)
    draft.claims[2].text = draft.claims[1].text
    return draft


def export_note_with_all_dismissed(draft):
    ids = frozenset(finding.id for finding in check_draft(draft, SAMPLE_DESCRIPTION).findings)
    return export_text(draft, "counsel_note", dismissed_finding_ids=ids)


async def test_note_lists_each_addition_with_its_location():
    note = export_text(await write_draft(), "counsel_note")

    assert "1. Claim 4 · Not confirmed\nFeature: “Hall sensor”" in note
    assert "2. [0016] · Not confirmed\nValue: “3 degrees”" in note


async def test_dismissed_addition_is_listed_as_confirmed():
    note = export_note_with_all_dismissed(await write_draft())

    assert "Claim 4 · Confirmed by the user\nFeature: “Hall sensor”" in note


@pytest.mark.parametrize(
    ("language", "entry"),
    [
        (Language.EN, "1. Claim 3 · Fix\nThe claim repeats claim 2."),
        (Language.ZH_HANS, "1. 权利要求3 · 需修改"),
        (Language.ZH_HANT, "1. 請求項3 · 需修改"),
        (Language.KO, "1. 청구항 3 · 수정 필요"),
        (Language.JA, "1. 請求項３ · 要修正"),
    ],
)
async def test_note_lists_open_findings_in_the_language_of_the_draft(language, entry):
    draft = await write_draft_with_duplicate_claim(language)

    assert entry in export_text(draft, "counsel_note")


async def test_dismissed_finding_is_left_out():
    note = export_note_with_all_dismissed(await write_draft_with_duplicate_claim())

    assert "Open findings\n\nNone." in note


async def test_questions_are_in_the_note_and_not_in_the_application():
    draft = await write_draft()

    assert "2. How hard does the spring push" in export_text(draft, "counsel_note")
    assert "How hard does the spring push" not in export_text(draft)
