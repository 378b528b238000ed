import pytest
from hypothesis import given, settings, strategies

from tests.support.checks import (
    LAMP,
    list_excerpts,
    list_findings,
    list_params,
    number_claims,
    run_checks,
)
from wherein.patent.checks import check_claims
from wherein.patent.claims.parser import parse_draft_claims
from wherein.patent.draft import Block
from wherein.patent.languages import Language
from wherein.patent.offices import Office


def get_skip_reasons(text, **options):
    return {check.code: check.reason for check in run_checks(text, **options).skipped_checks}


def test_correct_claims_have_no_findings():
    text = number_claims(LAMP, "The lamp of claim 1, wherein the base is round.")

    assert run_checks(text).findings == []


@pytest.mark.parametrize("numbers", [(1, 3, 4), (1, 7, 3), (1, 1, 2)])
def test_numbering_break_is_reported_once(numbers):
    text = "{}. A lamp having a base.\n{}. The lamp of claim 1.\n{}. The lamp of claim 1."

    assert list_params("claim_numbering", text.format(*numbers)) == [
        (numbers[1], {"number": numbers[1], "expectedNumber": 2})
    ]


def test_numbering_continues_after_range_of_deleted_claims():
    assert run_checks(f"1-30. (canceled)\n31. {LAMP}").findings == []


def test_claim_with_only_whitespace_is_reported_as_empty():
    blocks = [Block(id="first", text=LAMP), Block(id="second", text=" \n")]

    findings = check_claims(parse_draft_claims(blocks, Language.EN), Language.EN, Office.US)

    assert [(finding.code, finding.claim_number) for finding in findings] == [("empty_claim", 2)]


def test_duplicate_ignores_case_and_wrapping():
    text = number_claims(LAMP, "A Lamp, comprising\na base.")

    assert list_params("duplicate_claim", text) == [(2, {"otherNumber": 1})]


def test_claims_that_differ_by_a_decimal_point_are_not_duplicates():
    text = number_claims("A rod having 1.5 turns.", "A rod having 15 turns.")

    assert list_findings("duplicate_claim", text) == []


@pytest.mark.parametrize(
    ("language", "claim", "expected"),
    [
        ("en", "A lamp having a pin. It is red.", (". It is red", "error")),
        ("zh-Hans", "一种灯，包括底座。底座为圆形。", ("。底座为圆形", "error")),
        ("ko", "갓을 포함하는 조명. 갓은 둥글다.", (". 갓은 둥글다", "warning")),
    ],
)
def test_reports_second_sentence(language, claim, expected):
    [finding] = list_findings("multiple_sentences", f"1. {claim}", language=language)

    assert (finding.excerpt, finding.severity) == expected


@pytest.mark.parametrize(
    ("language", "claim"),
    [
        ("en", "A broth having 0.5 wt. % of E. coli kept at 37° C. for 5 min. as in FIG. 7."),
        ("en", "A method comprising: a. Heating a rod; and b. Bending the rod."),
        ("zh-Hans", "一种灯，包括厚0 .5毫米的底座。"),
        ("ja", "基Ｒ（Ｒは水素を表す。）を含む化合物。"),
    ],
)
def test_other_periods_end_no_sentence(language, claim):
    assert list_findings("multiple_sentences", f"1. {claim}", language=language) == []


@pytest.mark.parametrize(
    ("language", "claim", "expected"),
    [
        ("en", "A lamp having about 5 legs, such as rods.", ["about", "such as"]),
        ("en", "A lamp having an arm that turns about an axis.", []),
        ("zh-Hans", "一种灯，包括约5个支脚、灯罩等。", ["约", "等"]),
        ("zh-Hans", "一种灯，包括长度相等、等间距且受约束的高压阀。", []),
        ("zh-Hant", "一種燈，包含一底座，較佳為圓形。", ["較佳"]),
        ("ko", "약 5개의 다리를 포함하는 조명.", ["약"]),
        ("ko", "시약 5개와 약물을 포함하는 키트.", []),
        ("ja", "略円形の台座を備える照明。", ["略"]),
        ("ja", "予約を省略する手段を備える装置。", []),
    ],
)
def test_indefinite_words_depend_on_context(language, claim, expected):
    assert list_excerpts("indefinite_word", f"1. {claim}", language=language) == expected


def test_limiting_word_is_reported_once_with_its_count():
    text = "SUMMARY\nThe base must be heavy.\nThe shade must be light."

    assert list_params("limiting_word", text) == [(None, {"word": "must", "count": 2})]


@pytest.mark.parametrize(
    ("text", "office"),
    [
        ("BACKGROUND\nOld lamps must be bolted down.", "US"),
        ("SUMMARY\nIn an embodiment of the invention, the required force is low.", "US"),
        ("SUMMARY\nThe base must be heavy.", "EP"),
    ],
)
def test_harmless_use_is_not_a_limiting_word(text, office):
    assert list_findings("limiting_word", text, office=office) == []


@pytest.mark.parametrize(
    ("language", "heading", "unit_text", "limit", "code"),
    [
        ("en", "ABSTRACT", "word ", 150, "abstract_too_long"),
        ("zh-Hans", "摘要", "灯", 300, "abstract_too_long"),
        ("zh-Hant", "【發明摘要】", "燈", 250, "abstract_too_long"),
        ("ko", "【요약】", "등", 400, "abstract_too_long"),
        ("ja", "【要約】", "あ", 400, "abstract_too_long"),
        ("en", "Title:", "a", 500, "title_too_long"),
        ("zh-Hans", "发明名称", "灯", 25, "title_too_long"),
    ],
)
def test_length_is_reported_only_past_limit(language, heading, unit_text, limit, code):
    text = f"{heading}\n{unit_text * limit}"

    assert list_findings(code, text, language=language) == []
    [finding] = list_findings(code, text + unit_text, language=language)
    assert (finding.params["count"], finding.params["limit"]) == (limit + 1, limit)


@pytest.mark.parametrize(("office", "limit"), [("US", 20), ("EP", 15), ("CN", 10), ("TW", 10)])
def test_first_claim_past_fee_threshold_is_reported(office, limit):
    assert list_params("excess_claims", number_claims(*[LAMP] * 22), office=office) == [
        (limit + 1, {"count": 22, "limit": limit, "office": office})
    ]


def test_us_counts_multiple_dependent_claim_once_per_parent():
    text = number_claims(*[LAMP] * 11, "The lamp of any one of claims 1 to 11.")

    assert list_params("excess_claims", text) == [(12, {"count": 22, "limit": 20, "office": "US"})]


def test_fourth_independent_us_claim_is_reported():
    assert list_params("excess_independent_claims", number_claims(*[LAMP] * 4)) == [
        (4, {"count": 4, "limit": 3, "office": "US"})
    ]


def test_span_counts_utf16_units():
    [finding] = list_findings("missing_parent", "1. A 😀 lamp of claim 9.")

    assert (finding.span.start, finding.span.end) == (13, 20)


def test_claims_alone_skip_the_checks_of_other_parts():
    assert get_skip_reasons(f"1. {LAMP}") == {
        "term_not_in_description": "no_description",
        "numeral_on_two_parts": "no_description",
        "part_with_two_numerals": "no_description",
        "limiting_word": "no_description",
        "title_too_long": "no_title",
        "abstract_too_long": "no_abstract",
        "added_feature": "no_disclosure",
        "added_measurement": "no_disclosure",
        "added_patent_number": "no_disclosure",
        "missing_figure": "no_drawings",
    }


def test_text_without_claims_skips_claim_checks():
    assert get_skip_reasons("My lamp has a base.")["missing_antecedent"] == "no_claims"


def test_text_in_another_language_skips_claim_checks():
    assert get_skip_reasons(f"1. {LAMP}", language="ko")["missing_parent"] == "other_language"


def test_length_limit_is_skipped_outside_the_filing_language():
    reasons = get_skip_reasons("ABSTRACT\nA lamp has a base.", office="CN")

    assert reasons["abstract_too_long"] == "other_language"


FRAGMENTS = [
    "\n",
    " ",
    "1.",
    "2. ",
    "claim ",
    "1",
    "-",
    "(canceled)",
    "【請求項1】",
    "청구항 1",
    "。",
]


@settings(derandomize=True, deadline=None)
@given(strategies.lists(strategies.sampled_from([*FRAGMENTS, LAMP, "\nCLAIMS\n", "の"])))
def test_every_excerpt_of_arbitrary_text_is_in_its_claim(fragments):
    for language in Language:
        report = run_checks("".join(fragments), language)
        texts = {claim.id: claim.text for claim in report.claims}
        for finding in report.findings:
            assert finding.claim_number is None or finding.excerpt in texts[finding.block_id]
