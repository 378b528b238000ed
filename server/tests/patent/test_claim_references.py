import pytest

from wherein.patent.claims.references import find_claim_references, get_parent_numbers
from wherein.patent.languages import Language


def get_parents(text, language="en", claim_number=5):
    return get_parent_numbers(text, Language(language), claim_number)


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "A lamp as set forth in Claim 2, wherein", [2]),
        ("en", "The lamp of claim 1 or claim 3", [1, 3]),
        ("en", "The lamp of claims 1, 2, or 4", [1, 2, 4]),
        ("en", "The lamp of any one of claims 1 through 3", [1, 2, 3]),
        ("en", "The lamp of any of claims 1 and 3–4", [1, 3, 4]),
        ("en", "The lamp of any preceding claim", [1, 2, 3, 4]),
        ("en", "The lamp of any of the preceding claims 2 to 3", [2, 3]),
        ("en", "The lamp of the previous claim", [4]),
        ("zh-Hans", "如权2所述的灯，其加权3次", [2]),
        ("zh-Hant", "如第2項所述之燈", [2]),
        ("en", "The lamp of claim\n2 or\n3", [2, 3]),
        ("en", "The lamp of claim I, wherein", [1]),
        ("zh-Hans", "根据权利要求1、2或4所述的灯", [1, 2, 4]),
        ("zh-Hans", "如权 利要\n求 1 到 3 中任一项所述的灯", [1, 2, 3]),
        ("zh-Hans", "按照前述权利要求中任一项所述的灯", [1, 2, 3, 4]),
        ("zh-Hans", "根据前述权利要求2所述的灯", [2]),
        ("zh-Hant", "如請求項1~3中任一項之燈", [1, 2, 3]),
        ("zh-Hant", "如申請專利範圍第1項至第3項所述之燈", [1, 2, 3]),
        ("zh-Hant", "如申請專利範圍第1或3項之燈", [1, 3]),
        ("zh-Hant", "如前述請求項中任一項之燈", [1, 2, 3, 4]),
        ("ko", "제 1 항 또는 제 3 항에 있어서", [1, 3]),
        ("ko", "제1항 내지 제3항 중 어느 한 항에 따른 조명", [1, 2, 3]),
        ("ko", "청구항 2에 있어서", [2]),
        ("ko", "제1 또는 2항에 있어서", [1, 2]),
        ("ko", "전술한 항 중 어느 한 항에 있어서", [1, 2, 3, 4]),
        ("ja", "笠をさらに備える請求項２記載の照明。", [2]),
        ("ja", "請求項２〜４のいずれか１項に記載の照明。", [2, 3, 4]),
        ("ja", "請求項1乃至請求項3の何れか一項に記載の照明。", [1, 2, 3]),
        ("ja", "請求項１、２または４に記載の照明。", [1, 2, 4]),
        ("ja", "先行する請求項のいずれかに記載の照明。", [1, 2, 3, 4]),
    ],
)
def test_reads_reference_form(language, text, expected):
    assert get_parents(text, language) == expected


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "A blend of the resin of claim 1 and 5 to 10% of a filler"),
        ("en", "A blend of the resin of claim 1, 2-propanol and water"),
        ("en", "The film of claim 1, 2.5 mm thick"),
        ("zh-Hans", "根据权利要求1，2个支脚"),
        ("ko", "제1항에 있어서, 제2 항체와 제3 항목"),
        ("ja", "請求項１と、２つの笠"),
    ],
)
def test_other_numbers_are_not_parents(language, text):
    assert get_parents(text, language) == [1]


def test_korean_preamble_without_number_is_independent():
    assert get_parents("조명 장치에 있어서, 제1 갓을 포함하는 조명 장치.", "ko") == []


def test_insurance_claims_are_not_parents():
    assert get_parents("A method comprising scoring one or more prior claims of a driver.") == []


def test_span_covers_whole_phrase():
    text = "The lamp of any one of claims 1 to 3, wherein"

    [reference] = find_claim_references(text, Language.EN)

    assert text[slice(*reference.span)] == "any one of claims 1 to 3"


def test_huge_range_gives_only_its_ends():
    assert get_parents("The lamp of claims 1-999999999") == [1, 999999999]


def test_preceding_claims_are_limited_to_the_nearest():
    assert get_parents("any preceding claim", claim_number=5000) == list(range(4700, 5000))
