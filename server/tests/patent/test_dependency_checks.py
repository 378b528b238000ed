import pytest

from tests.support.checks import (
    LAMP,
    list_excerpts,
    list_findings,
    list_params,
    number_claims,
)

NESTED = [LAMP, "The lamp of claim 1.", "The lamp of claim 1 or 2.", "The lamp of claim 2 or 3."]
INDIRECTLY_NESTED = [*NESTED[:3], "The lamp of claim 3.", "The lamp of claim 1 or 4."]


@pytest.mark.parametrize(
    ("cited_number", "code", "params"),
    [
        (9, "missing_parent", {"parentNumber": 9}),
        (4, "missing_parent", {"parentNumber": 4}),
        (3, "forward_reference", {"parentNumber": 3}),
        (2, "self_reference", {}),
    ],
)
def test_reports_invalid_parent(cited_number, code, params):
    text = number_claims(LAMP, f"The lamp of claim {cited_number}.", LAMP, "(Canceled)")

    assert list_params(code, text) == [(2, params)]


@pytest.mark.parametrize(("office", "expected"), [("KR", ["any preceding claim"]), ("US", [])])
def test_unnumbered_reference_depends_on_office(office, expected):
    text = number_claims(LAMP, "The lamp of any preceding claim.")

    assert list_excerpts("unnumbered_reference", text, office=office) == expected


@pytest.mark.parametrize(
    ("language", "office", "reference", "expected_count"),
    [
        ("en", "US", "The lamp of claims 1 and 2.", 1),
        ("en", "US", "The lamp of claims 1-2.", 1),
        ("en", "US", "The lamp of any one of claims 1 and 2.", 0),
        ("en", "EP", "The lamp of claims 1 and 2.", 0),
        ("zh-Hans", "CN", "根据权利要求1和2所述的灯。", 1),
        ("zh-Hant", "TW", "如請求項1及2之燈。", 1),
        ("ko", "KR", "제1항 및 제2항에 있어서, 둥근 조명.", 1),
        ("ko", "KR", "제1항 및 제2항 중 어느 한 항에 있어서, 둥근 조명.", 0),
        ("ja", "JP", "請求項１及び２に記載の照明。", 1),
    ],
)
def test_parents_must_be_alternatives(language, office, reference, expected_count):
    text = f"3. {reference}"

    findings = list_findings("conjunctive_dependency", text, language=language, office=office)

    assert len(findings) == expected_count


@pytest.mark.parametrize("office", ["US", "CN", "TW", "KR", "JP"])
def test_reports_nested_multiple_dependency(office):
    assert list_params("nested_multiple_dependency", number_claims(*NESTED), office=office) == [
        (4, {"parentNumber": 3, "office": office})
    ]


@pytest.mark.parametrize(("office", "expected"), [("US", ["claim 1 or 4"]), ("CN", []), ("EP", [])])
def test_indirect_nesting_depends_on_office(office, expected):
    text = number_claims(*INDIRECTLY_NESTED)

    assert list_excerpts("nested_multiple_dependency", text, office=office) == expected


def test_chinese_claim_with_new_subject_may_cite_multiple_dependent_claim():
    text = number_claims(
        "一种灯，包括底座。",
        "根据权利要求1所述的灯。",
        "根据权利要求1或2所述的灯。",
        "一种车辆，包括权利要求1至3中任一项所述的灯。",
    )

    assert list_findings("nested_multiple_dependency", text, language="zh-Hans") == []
