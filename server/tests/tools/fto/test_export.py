import pytest

from tests.support.fto import assess_product, create_assessment_model
from wherein.patent.languages import Language
from wherein.tools.fto.export import format_fto


async def export_text(model=None, language="en", **overrides):
    return format_fto(await assess_product(model, language, **overrides), Language(language))


async def test_export_gives_each_quote_with_its_source():
    assert (
        "Pasted text, claim 1: “a collar movable along the strut to restrain pivoting of the joint”"
        in await export_text()
    )


async def test_export_qualifies_a_low_level():
    assert "3. [Low against the supplied text] motor mount" in await export_text()


async def test_export_marks_an_unverified_level():
    text = await export_text(create_assessment_model(quotes=["a titanium latch"]))

    assert "1. [High] locking sleeve\nUnverified:" in text


async def test_export_warns_when_a_source_has_no_claims():
    text = await export_text(knownPatents="A competitor has a patent on a collar that locks.")

    assert "Pasted text: compared, but no claims were found in it." in text


@pytest.mark.parametrize("overrides", [{}, {"knownPatents": None}])
@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "No search was made, and country and legal status were not checked."),
        ("zh-Hans", "未进行检索，也未核查专利的国别和法律状态。"),
        ("zh-Hant", "未進行檢索，也未查核專利的國別與法律狀態。"),
        ("ko", "특허 검색은 하지 않았으며, 국가와 법적 상태도 확인하지 않았습니다."),
        ("ja", "特許調査は行っておらず、国と権利状況も確認していません。"),
    ],
)
async def test_export_says_what_was_not_checked(language, expected, overrides):
    assert expected in await export_text(language=language, **overrides)


async def test_export_without_patents_ranks_the_search():
    text = await export_text(knownPatents=None)

    assert "these levels only rank where to search first" in text
    assert "1. [Search first] locking sleeve" in text
