import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.drafts import build_draft
from wherein.patent.analysis import analyze_draft
from wherein.patent.draft import Feature
from wherein.patent.languages import Language

CLAIMS = [
    "An arm comprising a boom, a hinge and a sleeve.",
    "The arm of claim 1, wherein the sleeve has a tapered bore.",
    "The arm of claim 1 or 2, wherein the sleeve is made of nylon.",
]
PARAGRAPHS = [
    "An arm 100 has a boom 104, a hinge 110 and a sleeve 120.",
    "The sleeve 120 has a tapered bore 122 of 3 degrees.",
    "The sleeve 120 may be nylon.",
]


def build_arm_draft(claims=CLAIMS, paragraphs=PARAGRAPHS, language=Language.EN):
    return build_draft(
        claims,
        paragraphs,
        language,
        background="A known arm has a boom and a hinge.",
        feature_ids={1: ["f1"], 2: ["f2"]},
        features=[
            Feature(id="f1", name="sleeve", quote="A sleeve slides over the hinge."),
            Feature(id="f2", name="tapered bore", quote=None),
        ],
    )


def test_introduced_terms_list_own_terms_before_inherited_ones():
    claim = analyze_draft(build_arm_draft(), None).claims[1]

    assert claim.introduced_terms == [
        "the tapered bore",
        "the arm",
        "the boom",
        "the hinge",
        "the sleeve",
    ]


def test_introduced_terms_omit_a_term_that_only_one_parent_has():
    claim = analyze_draft(build_arm_draft(), None).claims[2]

    assert claim.introduced_terms == ["the arm", "the boom", "the hinge", "the sleeve"]


@pytest.mark.parametrize(
    ("language", "claim", "terms"),
    [
        ("zh-Hans", "一种装置，包括：\n铰链；以及\n套筒。", ["所述铰链", "所述套筒"]),
        ("zh-Hant", "一種裝置，包含：\n一鉸鏈；以及\n一套筒。", ["該鉸鏈", "該套筒"]),
        ("ko", "힌지; 및\n슬리브를 포함하는 장치.", ["상기 힌지", "상기 슬리브"]),
        ("ja", "ヒンジと、\nスリーブと、を備える装置。", ["前記ヒンジ", "前記スリーブ"]),
    ],
)
def test_introduced_terms_have_the_marker_of_the_language(language, claim, terms):
    analysis = analyze_draft(build_arm_draft([claim], language=language), None)

    assert analysis.claims[0].introduced_terms == terms


def test_claim_links_to_the_paragraphs_about_the_terms_that_it_adds():
    analysis = analyze_draft(build_arm_draft(), None)

    assert [claim.paragraph_ids for claim in analysis.claims] == [["p1"], ["p2"], ["p3"]]


def test_paragraph_links_back_to_its_claims():
    analysis = analyze_draft(build_arm_draft(), None)

    assert [paragraph.claim_numbers for paragraph in analysis.paragraphs] == [[], [1], [2], [3]]


def test_quotes_omit_added_and_unknown_features():
    analysis = analyze_draft(build_arm_draft(), None)

    assert [claim.quotes for claim in analysis.claims] == [
        ["A sleeve slides over the hinge."],
        [],
        [],
    ]


def test_paragraph_labels_continue_across_sections():
    analysis = analyze_draft(build_arm_draft(paragraphs=["本文。"], language=Language.JA), None)

    assert [paragraph.label for paragraph in analysis.paragraphs] == [
        "【０００１】",
        "【０００２】",
    ]


def test_sections_have_the_headings_of_the_office():
    analysis = analyze_draft(build_arm_draft(language=Language.ZH_HANS), None)

    assert [section.heading for section in analysis.sections] == ["背景技术", "具体实施方式"]


def test_numeral_ranges_count_utf16_units():
    analysis = analyze_draft(build_arm_draft(paragraphs=["𝛼 is the pin 12."]), None)

    [numeral_range] = analysis.paragraphs[1].numeral_ranges
    assert (numeral_range.start, numeral_range.end) == (14, 16)


def test_word_count_covers_every_block():
    assert analyze_draft(build_arm_draft(["An arm."], ["It folds."]), None).word_count == 18


FRAGMENTS = [
    *["the ", "a ", "first ", "and ", "at least ", "arms ", "of ", "İ", "²", "😀", "12", " ", "\n"],
    *["所述", "該", "前記", "상기 ", "第1", "の", "的", "一", "板", "는", "암", *"()-,;、。・'_"],
]


@settings(deadline=None)
@given(st.lists(st.sampled_from(FRAGMENTS)).map("".join), st.sampled_from(Language))
def test_every_span_selects_its_excerpt_in_arbitrary_text(text, language):
    draft = build_arm_draft([text], [text], language)
    encoded_texts = {block.id: block.text.encode("utf-16-le") for block in draft.blocks}

    for finding in analyze_draft(draft, None).findings:
        selection = encoded_texts[finding.block_id][2 * finding.span.start : 2 * finding.span.end]
        assert selection.decode("utf-16-le") == finding.excerpt
