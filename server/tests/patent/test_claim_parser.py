import pytest

from wherein.patent.application_parser import parse_application
from wherein.patent.claims.parser import parse_claims
from wherein.patent.languages import Language

FIRST = "A lamp comprising a base."
SECOND = "The lamp of claim 1, wherein the base is round."
CLAIMS = f"1. {FIRST}\n2. {SECOND}"
DESCRIPTION = """BACKGROUND OF THE INVENTION
1. Lamps in general
Lamps tip over.
DETAILED DESCRIPTION
[0002] The lamp has a base.
It is heavy.
[0003] The base is round."""


def parse_texts(text, language="en"):
    return [claim.text for claim in parse_claims(text, Language(language))]


def parse_numbers(text, language="en"):
    return [
        (claim.number, claim.parent_numbers) for claim in parse_claims(text, Language(language))
    ]


@pytest.mark.parametrize(
    "label", ["{}.", "{} .", "{})", "({})", "Claim {}:", "[Claim {}]", "**{}.**", "{}. (Original)"]
)
@pytest.mark.parametrize("separator", ["\n", "\r\n\r\n  ", " "])
def test_removes_english_label(label, separator):
    text = f"{label.format(1)} {FIRST}{separator}{label.format(2)} {SECOND}"

    assert parse_texts(text) == [FIRST, SECOND]


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("zh-Hans", "1、一种灯，包括底座2、灯罩3。2、根据权利要求1所述的灯。"),
        ("zh-Hans", "１．一种灯，包括底座\n(2)和灯罩。\n２．根据权利要求１所述的灯。"),
        ("zh-Hant", "【第1項】一種燈，包含一底座。【第2項】如請求項1之燈。"),
        ("ko", "청구항 1\n받침대를 포함하는 조명.\n청구항 2\n청구항 1에 있어서, 둥근 조명."),
        ("ko", "청구항 1 mRNA를 포함하는 조성물. 청구항 2 제1항에 있어서, 액상인 조성물."),
        ("ja", "【請求項１】台座を備える照明。【請求項２】請求項１に記載の照明。"),
    ],
)
def test_reads_cjk_label(language, text):
    assert parse_numbers(text, language) == [(1, []), (2, [1])]


def test_wrapped_reference_is_not_a_label():
    text = f"1. {FIRST}\n2. A room with the lamp of claim\n3.\n3. A house having a roof."

    assert parse_numbers(text) == [(1, []), (2, [3]), (3, [])]


def test_wrapped_decimal_is_not_a_label():
    assert parse_numbers("1. A lamp having a height of\n2.5 cm.") == [(1, [])]


def test_numbered_steps_stay_in_their_claim():
    first = "A method comprising:\n1. Heating a rod;\n2. Bending the rod."

    assert parse_texts(f"1. {first}\n2. {SECOND}") == [first, SECOND]


def test_claim_without_final_period_ends_at_next_label():
    assert parse_texts(f"1. A lamp comprising a base\n2. {SECOND}")[1] == SECOND


def test_keeps_wrong_numbers():
    text = f"1. {FIRST}\n3. {SECOND}\n3. {SECOND}"

    assert parse_numbers(text) == [(1, []), (3, [1]), (3, [1])]


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", f"1. (Cancelled)\n2. {FIRST}"),
        ("zh-Hans", "1.（删除）\n2.一种灯，包括删除键。"),
        ("ko", "청구항 1\n삭제\n청구항 2\n삭제 버튼을 포함하는 조명."),
        ("ja", "【請求項１】（削除）\n【請求項２】削除キーを備える照明。"),
    ],
)
def test_marks_deleted_claim(language, text):
    claims = parse_claims(text, Language(language))

    assert [claim.is_deleted for claim in claims] == [True, False]


@pytest.mark.parametrize("label", ["1-18.", "1.-18.", "Claims 1-18", "1–18"])
def test_range_of_deleted_claims_is_one_entry(label):
    claims = parse_claims(f"{label} (canceled)\n19. (New) {FIRST}", Language.EN)

    assert [(claim.number, claim.last_number) for claim in claims] == [(1, 18), (19, None)]


@pytest.mark.parametrize(
    "text",
    [
        f"{DESCRIPTION}\n{CLAIMS}",
        f"{CLAIMS}\n{DESCRIPTION}",
        f"{DESCRIPTION}\nWhat is claimed is:\n{CLAIMS}\nABSTRACT\nA lamp.",
        f"Lamps tip over. We claim: 1. {FIRST} 2. {SECOND}",
        f"{CLAIMS}\nLamps tip over.\nThis one has a base.\nIt is heavy.\nIt is round.",
    ],
)
def test_finds_claims_inside_application(text):
    assert parse_texts(text) == [FIRST, SECOND]


def test_removes_page_header_inside_claim():
    text = "1 .一种灯，包括底\n权 利 要 求 书 1/2 页\n2\nCN 123456789 A\n座。"

    assert parse_texts(text, "zh-Hans") == ["一种灯，包括底\n座。"]


def test_wrapped_word_is_not_a_heading():
    assert parse_texts("1. A coil having a\nfield\nof 1 T.") == ["A coil having a\nfield\nof 1 T."]


def test_numbers_unnumbered_claims_by_position():
    assert parse_numbers(f"{FIRST}\n{SECOND}") == [(1, []), (2, [1])]


@pytest.mark.parametrize("text", ["", "My lamp has a base.", DESCRIPTION])
def test_text_without_claims_gives_none(text):
    assert parse_texts(text) == []


def test_splits_description_at_paragraph_labels():
    paragraphs = parse_application(f"{DESCRIPTION}\n{CLAIMS}", Language.EN).paragraphs

    assert [paragraph.text for paragraph in paragraphs[1:]] == [
        "The lamp has a base.\nIt is heavy.",
        "The base is round.",
    ]


def test_list_of_numerals_is_not_a_paragraph():
    text = "SUMMARY\nThe lamp 1 stands.\n1 lamp\n2 base\n3 shade"

    [paragraph] = parse_application(text, Language.EN).paragraphs

    assert paragraph.text == "The lamp 1 stands."


def test_reads_title_between_disclaimer_and_description():
    text = f"This is not legal advice.\n\nStable lamp\n\n{DESCRIPTION}"

    assert parse_application(text, Language.EN).title.text == "Stable lamp"


def test_reads_chinese_title_under_description_heading():
    text = "说明书\n一种灯\n技术领域\n[0001] 本发明涉及灯。"

    assert parse_application(text, Language.ZH_HANS).title.text == "一种灯"


def test_reads_japanese_abstract_without_its_subheadings():
    text = "【要約】\n【課題】転倒を防ぐ。\n【解決手段】台座を備える。\n【選択図】図１"

    assert parse_application(text, Language.JA).abstract.text == "転倒を防ぐ。\n台座を備える。"


def test_taiwanese_list_of_drawings_alone_is_no_description():
    text = "【申請專利範圍】\n1. 一種支架，包含一底座。\n【圖式簡單說明】\n第1圖為立體圖。"

    assert parse_application(text, Language.ZH_HANT).paragraphs == []
