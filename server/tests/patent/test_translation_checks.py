import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.translations import check_pair, summarize_findings
from wherein.patent.languages import Language


def test_exchanged_reference_numerals_are_reported():
    findings = check_pair(
        "en>ko",
        "The sleeve 120 covers the hinge 110.",
        "슬리브(110)는 힌지(120)를 덮는다.",
        glossary={"sleeve": "슬리브", "hinge": "힌지"},
    )

    assert summarize_findings(findings) == [
        ("changed_number", "sleeve 120", "슬리브(110)"),
        ("changed_number", "hinge 110", "힌지(120)"),
    ]


def test_spans_count_utf16_units():
    [finding] = check_pair("en>ja", "The ratio is 1.035.", "𠮷の比は1.065である。")

    assert (finding.span.start, finding.span.end) == (5, 10)


@pytest.mark.parametrize(
    ("direction", "source_text", "text"),
    [
        (
            "en>ja",
            "The arm of any preceding claim.",
            "請求項１から３のいずれか１項に記載のアーム。",
        ),
        ("en>ko", "The arm of claim 1 or 2.", "제1항 또는 제2항에 있어서, 암."),
        ("zh-Hant>en", "如請求項1至3中任一項所述之機臂。", "The arm of any one of claims 1-3."),
    ],
)
def test_equivalent_claim_reference_passes(direction, source_text, text):
    assert check_pair(direction, source_text, text, "claim") == []


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("根据权利要求1或2所述的机臂。", "changed_claim_reference"),
        ("根据权利要求1至3所述的机臂。", "changed_claim_reference"),
        ("根据权利要求1和3所述的机臂。", "changed_claim_reference"),
        ("一种机臂。", "missing_claim_reference"),
    ],
)
def test_altered_dependency_is_reported(text, expected_code):
    findings = check_pair("en>zh-Hans", "The arm of claim 1 or 3.", text, "claim")

    assert [finding.code for finding in findings] == [expected_code]


OPEN_CLAIMS = {
    "en": "An alloy comprising iron and nickel.",
    "zh-Hans": "一种合金，包含铁和镍。",
    "zh-Hant": "一種合金，包含鐵及鎳。",
    "ko": "철 및 니켈을 포함하는 합금.",
    "ja": "鉄及びニッケルを含む合金。",
}
CLOSED_CLAIMS = {
    "en": "An alloy consisting of iron and nickel.",
    "zh-Hans": "一种合金，由铁和镍组成。",
    "zh-Hant": "一種合金，由鐵及鎳組成。",
    "ko": "철 및 니켈로 이루어진 합금.",
    "ja": "鉄及びニッケルからなる合金。",
}
PARTLY_CLOSED_CLAIMS = {
    "en": "An alloy consisting essentially of iron and nickel.",
    "zh-Hans": "一种合金，基本上由铁和镍组成。",
    "zh-Hant": "一種合金，基本上由鐵及鎳組成。",
    "ko": "철 및 니켈로 필수적으로 이루어진 합금.",
    "ja": "鉄及びニッケルから本質的になる合金。",
}
DIRECTIONS = [
    f"{source}>{target}" for source in Language for target in Language if source != target
]


@pytest.mark.parametrize("direction", DIRECTIONS)
@pytest.mark.parametrize(
    ("source_claims", "target_claims", "expected_codes"),
    [
        (OPEN_CLAIMS, OPEN_CLAIMS, []),
        (CLOSED_CLAIMS, CLOSED_CLAIMS, []),
        (PARTLY_CLOSED_CLAIMS, PARTLY_CLOSED_CLAIMS, []),
        (OPEN_CLAIMS, CLOSED_CLAIMS, ["narrowed_transition"]),
        (CLOSED_CLAIMS, OPEN_CLAIMS, ["broadened_transition"]),
        (PARTLY_CLOSED_CLAIMS, CLOSED_CLAIMS, ["changed_transition"]),
        (OPEN_CLAIMS, PARTLY_CLOSED_CLAIMS, ["changed_transition"]),
    ],
)
def test_transition_must_keep_its_class(direction, source_claims, target_claims, expected_codes):
    source, target = direction.split(">")

    findings = check_pair(direction, source_claims[source], target_claims[target], "claim")

    assert [finding.code for finding in findings] == expected_codes


@pytest.mark.parametrize(
    ("direction", "source_text", "text"),
    [
        ("ja>en", "金属からなるスリーブを備えるアーム。", "An arm comprising a metal sleeve."),
        ("en>ko", "An arm comprising a metal sleeve.", "금속으로 이루어진 슬리브를 포함하는 암."),
        (
            "en>zh-Hans",
            "An alloy comprising a metal selected from the group consisting of iron and nickel.",
            "一种合金，包含选自铁和镍的金属。",
        ),
    ],
)
def test_material_or_markush_group_is_no_transition(direction, source_text, text):
    assert check_pair(direction, source_text, text, "claim") == []


def test_everyday_senses_of_transition_words_pass():
    source_text = "통신은 무선으로 이루어진다. 단말은 안테나를 가진다."
    text = "Communication is wireless. The terminal includes an antenna."

    assert check_pair("ko>en", source_text, text) == []


def test_closed_transition_is_reported_beside_an_unrelated_open_word():
    source_text = "An arm comprising a hinge and a sleeve that has a bore."
    text = "ヒンジと、孔を有するスリーブと、からなるアーム。"

    findings = check_pair("en>ja", source_text, text, "claim")

    assert summarize_findings(findings) == [("narrowed_transition", "comprising", "からなる")]


def test_synonym_of_a_glossary_term_is_reported():
    [finding] = check_pair(
        "en>ja", "The sleeves slide.", "筒が滑る。", glossary={"sleeve": "スリーブ"}
    )

    assert (finding.code, finding.source_excerpt, finding.expected_term) == (
        "missing_term",
        "sleeves",
        "スリーブ",
    )


@pytest.mark.parametrize(
    ("direction", "source_text", "text", "glossary"),
    [
        ("en>ja", "The arm springs back.", "アームは元に戻る。", {"spring": "ばね"}),
        (
            "en>ja",
            "The spring seat turns.",
            "受座が回る。",
            {"spring": "ばね", "spring seat": "受座"},
        ),
        ("ja>en", "電池が並ぶ。", "Batteries are aligned.", {"電池": "battery"}),
        ("ja>en", "スピンドルが回る。", "The shaft turns.", {"ピン": "pin"}),
        ("en>ko", "The cam surface wears.", "캠 면이 마모된다.", {"cam surface": "캠면"}),
    ],
)
def test_other_forms_and_senses_of_a_term_pass(direction, source_text, text, glossary):
    assert check_pair(direction, source_text, text, glossary=glossary) == []


def test_mainland_term_in_traditional_characters_is_reported():
    [finding] = check_pair("zh-Hans>zh-Hant", "传感器检测套筒。", "傳感器檢測套筒。")

    assert (finding.code, finding.excerpt, finding.expected_term) == (
        "regional_term",
        "傳感器",
        "感測器",
    )


@pytest.mark.parametrize(
    ("direction", "source_text", "text", "expected_code"),
    [
        ("en>ja", "The sleeve 120 slides.", " ", "missing_translation"),
        ("en>ja", "The sleeve slides.", "The sleeve slides.", "wrong_language"),
        ("en>zh-Hant", "The spring pushes the hinge.", "弹簧推动铰链。", "wrong_language"),
        ("en>zh-Hant", "The spring pushes the hinge.", "該彈簧會推動該铰链。", "wrong_script"),
        ("ja>en", "ばねは套筒を押す。", "The spring pushes the 套筒 forward.", "wrong_script"),
        ("en>ja", "The sleeve slides along the boom. " * 6, "摺動する。", "incomplete_translation"),
    ],
)
def test_untranslated_text_is_reported(direction, source_text, text, expected_code):
    findings = check_pair(direction, source_text, text)

    assert [finding.code for finding in findings] == [expected_code]


@pytest.mark.parametrize(
    "text", ["Fmax = k × sin(θ)", "Smith et al., Folding Rotors, vol. 12, pp. 3-9."]
)
def test_formula_or_citation_may_stay_untranslated(text):
    assert check_pair("en>ja", text, text) == []


def test_japanese_list_without_kana_passes():
    assert check_pair("en>ja", "40 control unit\n" * 8, "４０　制御部\n" * 8) == []


NUMERIC_TEXT = st.text("0123456789１２.,- ²①ſİ万천十第一点aAm°%平成\n(") | st.text()


@settings(deadline=None)
@given(st.sampled_from(DIRECTIONS), NUMERIC_TEXT, NUMERIC_TEXT, NUMERIC_TEXT)
def test_excerpts_come_from_their_segment(direction, source_text, text, term):
    findings = check_pair(direction, source_text, text, "claim", {term: term})

    assert all(item.source_excerpt in source_text and item.excerpt in text for item in findings)


@pytest.mark.parametrize(
    "text",
    [
        "SiC MOSFET",
        "1H NMR δ 7.26 (d, J = 8.0 Hz, 2H) ppm",
        "if (n > 10) { return queue.flush(); }",
    ],
)
def test_acronyms_spectra_and_code_may_stay_untranslated(text):
    assert summarize_findings(check_pair("en>ja", text, text)) == []


def test_untranslated_heading_in_capitals_is_reported():
    findings = check_pair("en>ja", "CLAIMS", "CLAIMS", kind="heading")

    assert summarize_findings(findings) == [("wrong_language", "", "")]


def test_word_that_spells_an_acronym_is_not_a_glossary_term():
    findings = check_pair(
        "en>ja", "The can 12 is full.", "缶１２は満杯である。", glossary={"CAN": "ＣＡＮ"}
    )

    assert summarize_findings(findings) == []
