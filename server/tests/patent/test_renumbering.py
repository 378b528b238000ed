import random

import pytest

from wherein.patent.checks.dependencies import violates_alternative_form
from wherein.patent.claims.references import find_claim_references, get_parent_numbers
from wherein.patent.claims.renumbering import renumber_references
from wherein.patent.languages import Language
from wherein.patent.offices import OFFICE_RULES, Office

CLAIM_COUNT = 12
CLAIMS = {
    Language.EN: [
        "The lamp of claim 2, wherein 3 legs 12 are 4 mm long.",
        "The lamp of claim 1 or claim 4.",
        "The lamp of claims 1, 3, or 5, in red.",
        "The lamp of any one of claims 2-6, in red.",
        "The lamp of any of claims 1 and 3 to 7, in red.",
    ],
    Language.ZH_HANS: [
        "根据权利要求2所述的灯，包括3个支脚(12)。",
        "根据权利要求1、3或5所述的灯。",
        "如权利要求2-6中任意一项所述的灯。",
    ],
    Language.ZH_HANT: [
        "如請求項2之燈，包含3個支腳。",
        "如申請專利範圍第2項所述之燈。",
        "如申請專利範圍第1或4項之燈。",
        "如請求項2至6中任一項所述之燈。",
    ],
    Language.KO: [
        "제2항에 있어서, 제1 다리(12)를 포함하는 조명.",
        "청구항 1 또는 청구항 4에 있어서, 둥근 조명.",
        "제1 또는 4항에 있어서, 둥근 조명.",
        "제 2 항 내지 제 6 항 중 어느 한 항에 따른 조명.",
    ],
    Language.JA: [
        "３本の脚を備える請求項２に記載の照明。",
        "請求項1または請求項4に記載の照明。",
        "請求項２〜６のいずれか１項に記載の照明。",
    ],
}


def generate_number_map(generator):
    """Permute the claims, and replace one claim with up to four, as deleting a parent does."""
    numbers = range(1, CLAIM_COUNT + 1)
    permutation = generator.sample(numbers, CLAIM_COUNT) if generator.random() < 0.5 else numbers
    number_map = {old: [new] for old, new in zip(numbers, permutation, strict=True)}
    number_map[generator.choice(numbers)] = generator.sample(numbers, generator.randint(1, 4))
    return number_map


def generate_rewrites(language):
    """Yield each text of random chains of rewrites, with the numbers that it must cite."""
    generator = random.Random(language.value)
    for text in CLAIMS[language] * 30:
        expected = get_parent_numbers(text, language, CLAIM_COUNT + 1)
        for _ in range(8):
            number_map = generate_number_map(generator)
            text = renumber_references(text, language, number_map)
            expected = sorted({new for old in expected for new in number_map[old]})
            yield text, expected


@pytest.mark.parametrize("language", Language)
def test_rewritten_reference_cites_the_mapped_numbers(language):
    for text, expected in generate_rewrites(language):
        assert get_parent_numbers(text, language, CLAIM_COUNT + 1) == expected, text


@pytest.mark.parametrize("language", Language)
def test_rewritten_reference_stays_one_alternative_phrase(language):
    for text, _ in generate_rewrites(language):
        [reference] = find_claim_references(text, language)
        assert not violates_alternative_form(reference, OFFICE_RULES[Office.US]), text


@pytest.mark.parametrize(
    ("language", "text", "number_map", "expected"),
    [
        ("en", "of Claim 2, with 2 legs 2", {2: [3]}, "of Claim 3, with 2 legs 2"),
        ("en", "of claim 1 or 2", {1: [2], 2: [1]}, "of claim 1 or 2"),
        ("en", "of claim 4", {4: [1, 2]}, "of claim 1 or 2"),
        ("en", "of claim 4", {4: [1, 2, 3]}, "of any one of claims 1 to 3"),
        ("en", "of any of claims 1-4", {4: [5]}, "of any of claims 1-3 or 5"),
        ("en", "of any one of claims 1 to 2", {2: []}, "of claim 1"),
        ("zh-Hans", "权利要求1至3中任一项所述", {2: [1], 3: [1]}, "权利要求1所述"),
        ("zh-Hant", "申請專利範圍第3項之", {3: [1, 2]}, "申請專利範圍第1項或第2項之"),
        ("ko", "제4항에 있어서", {4: [1, 2, 3]}, "제1항 내지 제3항 중 어느 한 항에 있어서"),
        ("ja", "請求項９に記載", {9: [10]}, "請求項１０に記載"),
        ("ja", "請求項１〜３のいずれか１項に", {3: [4]}, "請求項１、２又は４のいずれか１項に"),
    ],
)
def test_keeps_author_style(language, text, number_map, expected):
    assert renumber_references(text, Language(language), number_map) == expected


def test_unnumbered_reference_is_written_out_when_its_meaning_would_change():
    text = renumber_references("of any preceding claim", Language.EN, {3: [4]}, claim_number=3)

    assert text == "of claim 1 or 2"


def test_unnumbered_reference_stays_when_its_meaning_does():
    text = "of any preceding claim"

    assert renumber_references(text, Language.EN, {1: [2], 2: [1]}, claim_number=3) == text


def test_reference_left_without_a_number_raises():
    with pytest.raises(ValueError, match=r"cited claims \[1\]"):
        renumber_references("of claim 1", Language.EN, {1: []})
