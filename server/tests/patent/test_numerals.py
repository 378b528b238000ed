import pytest

from wherein.patent.checks.numerals import check_numerals
from wherein.patent.draft import Block
from wherein.patent.languages import Language
from wherein.patent.terms.part_labels import find_part_labels


def check_paragraph(language, text):
    return check_numerals([Block(id="p1", text=text)], Language(language))


@pytest.mark.parametrize(
    ("language", "text", "excerpt"),
    [
        ("en", "A sleeve 120 slides. A spring 120 pushes it.", "spring 120"),
        ("en", "A first lug 12 faces a second lug 12.", "second lug 12"),
        ("zh-Hans", "套筒120可滑动，弹簧120为钢。", "弹簧120"),
        ("zh-Hant", "一感測器12連接於一控制器12。", "控制器12"),
        ("ko", "슬리브(120)는 스프링(120)에 닿는다.", "스프링(120)"),
        ("ja", "スリーブ１２０は、ばね１２０に接する。", "ばね１２０"),
    ],
)
def test_numeral_on_two_parts_is_reported(language, text, excerpt):
    [finding] = check_paragraph(language, text)

    assert (finding.code, finding.excerpt) == ("numeral_on_two_parts", excerpt)


@pytest.mark.parametrize(
    ("language", "text", "excerpt"),
    [
        ("en", "A sleeve 120 slides. The sleeve 122 locks.", "sleeve 122"),
        ("zh-Hans", "套筒120可滑动，所述套筒122为钢。", "套筒122"),
        ("zh-Hant", "一套筒120可滑動，該套筒122為鋼。", "套筒122"),
        ("ko", "슬리브(120)는 움직인다. 상기 슬리브(122)는 잠긴다.", "슬리브(122)"),
        ("ja", "スリーブ１２０は動く。スリーブ１２２は止まる。", "スリーブ１２２"),
    ],
)
def test_part_with_two_numerals_is_reported(language, text, excerpt):
    [finding] = check_paragraph(language, text)

    assert (finding.code, finding.excerpt) == ("part_with_two_numerals", excerpt)


def test_less_frequent_usage_is_the_one_reported():
    [finding] = check_paragraph("en", "The pin 21 is steel. The pin 12 turns. The pin 12 is long.")

    assert finding.params == {"term": "pin", "numeral": "21", "otherNumeral": "12"}


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("A pivot pin 112 turns. The pin 112 is steel.", id="shortened name"),
        pytest.param("A sleeve 120 slides. The sleeve 220 turns.", id="second embodiment"),
        pytest.param("A hole 12 is round. A hole 14 is square.", id="second introduction"),
        pytest.param("A pin 12 and a rod 14 turn. The parts 12, 14 wear.", id="collective name"),
        pytest.param("The end 12 faces the end 14 and the end 16.", id="generic name"),
    ],
)
def test_conventional_numbering_has_no_finding(text):
    assert check_paragraph("en", text) == []


@pytest.mark.parametrize(
    ("language", "text", "numerals"),
    [
        ("en", "In FIG. 2, the arms 102, 104a and 106 turn 90 degrees.", ["102", "104a", "106"]),
        ("en", "The bore 122 tapers 2 to 5 mm, as in claim 3 and Example 4.", ["122"]),
        ("en", "The frame 10 holds 4 motors and weighs 1,500 g or 1.5 kg.", ["10"]),
        ("zh-Hans", "如图2所示，套筒120长30毫米，设有4个凸肋124。", ["120", "124"]),
        ("ko", "도 2에서 슬리브(120)의 길이는 30mm이고 리브 4개를 갖는다.", ["120"]),
        ("ja", "図２の第１アーム１０２は長さ３０ｍｍである。", ["１０２"]),
    ],
)
def test_measurements_counts_and_figure_numbers_are_not_numerals(language, text, numerals):
    labels = find_part_labels(text, Language(language))

    assert [text[start:end] for label in labels for start, end in label.numeral_spans] == numerals


def test_exponent_is_not_a_reference_numeral():
    assert check_paragraph("en", "The cost is n^2 and the delay is k^2.") == []
