import pytest

from tests.support.drafts import build_draft, list_texts
from wherein.patent.checks import check_draft
from wherein.patent.draft import Feature, Term
from wherein.patent.editing.blocks import replace_draft_texts
from wherein.patent.editing.errors import EditError
from wherein.patent.editing.term_replacement import list_term_matches, replace_term


@pytest.mark.parametrize(
    ("language", "text", "term", "replacement", "expected"),
    [
        (
            "en",
            "The pin in the spindle is pinned.",
            "pin",
            "rod",
            "The rod in the spindle is pinned.",
        ),
        ("en", "Pins hold a PIN.", "pin", "latch", "Latches hold a LATCH."),
        ("en", "A pin and a pin-shaped end.", "pin", "axle", "An axle and an axle-shaped end."),
        ("en", "It has an axle.", "axle", "universal joint", "It has a universal joint."),
        ("en", "It has a lamp.", "lamp", "LED", "It has an LED."),
        ("en", "A CAN bus can idle.", "CAN", "LIN", "A LIN bus can idle."),
        ("en", "It has a tag.", "tag", "RFID tag", "It has an RFID tag."),
        ("en", "The phase A coil.", "coil", "inductor", "The phase A inductor."),
        ("en", "Pins hold a pin.", "Pin", "rod", "Rods hold a rod."),
        ("en", "Two shafts.", "shaft", "axis of rotation", "Two axes of rotation."),
        ("ja", "ＬＥＤ１０２と前記ＬＥＤ。", "LED", "光源", "光源１０２と前記光源。"),
        ("ko", "제어모듈은 제어 모듈을", "제어 모듈", "MCU", "MCU는 MCU를"),
        ("en", "Two bodies.", "body", "assembly", "Two assemblies."),
        ("en", "The root\nsection.", "root section", "base", "The base."),
        ("en", "Pin 12 is 12.5 mm, not 112.", "12", "14", "Pin 14 is 12.5 mm, not 112."),
        ("en", "The C++ (core) part.", "C++ (core)", r"\1 unit", r"The \1 unit part."),
        ("ja", "ピン１１２とスピンドル。", "ピン", "ロッド", "ロッド１１２とスピンドル。"),
        ("ko", "핀의 스핀들과 핀셋.", "핀", "봉", "봉의 스핀들과 핀셋."),
        (
            "ko",
            "핀을 핀(112)은 핀으로서 핀과의 핀이다.",
            "핀",
            "로드",
            "로드를 로드(112)는 로드로서 로드와의 로드이다.",
        ),
        ("ko", "슬리브가 슬리브로", "슬리브", "레일", "레일이 레일로"),
        ("zh-Hans", "所述套筒120滑动。", "套筒", "滑套", "所述滑套120滑动。"),
        ("zh-Hant", "該套筒滑動。", "套筒", "滑套", "該滑套滑動。"),
    ],
)
def test_replacement_fits_the_sentence(language, text, term, replacement, expected):
    draft = build_draft([text], ["…"], language)

    assert replace_term(draft, term, replacement).claims[0].text == expected


def test_han_match_inside_another_term_is_skipped_by_default():
    draft = build_draft(
        ["所述轴穿过轴承。"], ["…"], "zh-Hans", terms=[Term(name="轴承", numeral="1")]
    )

    assert replace_term(draft, "轴", "杆").claims[0].text == "所述杆穿过轴承。"


def test_only_selected_matches_are_replaced():
    draft = build_draft(["An arm."], ["One pin.", "Another pin."])
    matches = list_term_matches(draft, "pin", "rod")

    result = replace_term(draft, "pin", "rod", [matches[1].id])

    assert list_texts(result.paragraphs)[1:] == ["One pin.", "Another rod."]


def test_outdated_preview_is_refused():
    draft = build_draft(["An arm."], ["One pin."])
    [match] = list_term_matches(draft, "pin", "rod")
    edited = replace_draft_texts(draft, {"p1": "One pin code."})

    with pytest.raises(EditError, match="0 of 1 match_ids"):
        replace_term(edited, "pin", "rod", [match.id])


def test_preview_cuts_its_context_between_words():
    text = (
        "The boom is joined to the root section of the arm by a pin "
        "that passes through both of them at right angles."
    )

    [match] = list_term_matches(build_draft(["An arm."], [text]), "pin", "rod")

    assert (match.prefix, match.text, match.suffix) == (
        "…the root section of the arm by a ",
        "pin",
        " that passes through both of them…",
    )


def test_renamed_ai_addition_stays_marked():
    feature = Feature(id="f1", name="Hall sensor", quote=None)
    draft = build_draft(["An arm comprising a Hall sensor."], features=[feature])
    draft.claims[0].feature_ids.append("f1")

    findings = check_draft(replace_term(draft, "sensor", "probe"), "An arm.").findings

    assert [item.excerpt for item in findings if item.code == "added_feature"] == ["Hall probe"]
