import pytest

from tests.support.mock_exam import (
    APPLICATION_TEXT,
    build_objection,
    create_review_model,
    examine_draft,
)
from wherein.patent.languages import Language
from wherein.tools.mock_exam.export import LOCALES, format_mock_exam
from wherein.tools.mock_exam.schemas import Ground
from wherein.tools.mock_exam.statutes import STATUTES

EXPECTED_OBJECTIONS = """POSSIBLE OBJECTIONS

1. [High] Inventive step · 35 U.S.C. 103
Claims: 1
The combination may be routine
“a sleeve slidable along the boom”
Each part does its usual job.
A way to respond: Add the tapered bore.

2. [Medium] Clarity · 35 U.S.C. 112(b)
Claims: 3
“wherein the spring urges the sleeve”
Automatic check: “the spring” has no antecedent. Introduce it before referring to it."""


async def test_export_lists_objections_from_the_model_and_the_checks():
    output = await examine_draft(create_review_model(build_objection()))

    assert format_mock_exam(output, Language.EN).endswith(EXPECTED_OBJECTIONS)


async def test_export_replaces_an_invented_quote_with_a_warning():
    output = await examine_draft(create_review_model(build_objection(quote="a titanium latch")))

    text = format_mock_exam(output, Language.EN)

    assert "titanium" not in text
    assert "Unverified: the AI’s quote was not found in your draft." in text


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "No prior-art search was made"),
        ("zh-Hans", "未进行现有技术检索"),
        ("zh-Hant", "未進行先前技術檢索"),
        ("ko", "선행기술 조사는 하지 않았"),
        ("ja", "先行技術調査は行っていない"),
    ],
)
async def test_export_says_that_no_search_was_made(language, expected):
    output = await examine_draft(language=language, draftText=APPLICATION_TEXT)

    assert expected in format_mock_exam(output, Language(language))


def test_every_table_covers_every_ground():
    tables = [*STATUTES.values(), *(locale.grounds for locale in LOCALES.values())]

    assert {tuple(table) for table in tables} == {tuple(Ground)}
