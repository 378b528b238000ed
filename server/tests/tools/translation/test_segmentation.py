import textwrap
from collections import Counter

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from wherein.patent.languages import Language
from wherein.patent.translation import format_segment_label
from wherein.tools.translation.segmentation import segment_texts

SENTENCE = "The sleeve slides along the boom by 1.035 mm as shown in FIG. 2."


def segment_text(text, language="en"):
    return segment_texts([text], Language(language))


def summarize_segments(segments):
    return [(segment.kind, segment.number, segment.source_text) for segment in segments]


def list_texts(segments):
    return [segment.source_text for segment in segments]


def count_visible_characters(text):
    return Counter("".join(text.split()))


def test_application_is_split_into_headings_paragraphs_and_claims():
    text = """Folding arm
        BACKGROUND
        [0001] Arms fold.
        [0002] Clips wear.
        What is claimed is:
        1. An arm comprising:
        a hinge; and
        a sleeve.
        2. The arm of claim 1, wherein the sleeve slides."""

    assert summarize_segments(segment_text(text)) == [
        ("heading", None, "Folding arm"),
        ("heading", None, "BACKGROUND"),
        ("paragraph", 1, "Arms fold."),
        ("paragraph", 2, "Clips wear."),
        ("heading", None, "What is claimed is:"),
        ("claim", 1, "An arm comprising:\na hinge; and\na sleeve."),
        ("claim", 2, "The arm of claim 1, wherein the sleeve slides."),
    ]


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "1. An arm comprising a hinge. 2. The arm of claim 1, having a sleeve."),
        ("en", "An arm comprising a hinge.\nThe arm of claim 1, having a sleeve."),
        ("zh-Hans", "1.一种机臂，包括铰链。2.根据权利要求1所述的机臂，还包括套筒。"),
        ("zh-Hant", "【請求項1】一種機臂，包含一鉸鏈。\n【請求項2】如請求項1所述之機臂。"),
        ("ko", "청구항 1\n힌지를 포함하는 암.\n청구항 2\n제1항에 있어서, 슬리브를 포함하는 암."),
        ("ja", "【請求項１】\nヒンジを備えるアーム。\n【請求項２】\n請求項１に記載のアーム。"),
    ],
)
def test_claims_are_found_in_each_style(language, text):
    segments = segment_text(text, language)

    assert [(segment.kind, segment.number) for segment in segments] == [("claim", 1), ("claim", 2)]


def test_numbered_list_is_not_claims():
    segments = segment_text("1. Pull the sleeve.\n2. Swing the boom.")

    assert [segment.kind for segment in segments] == ["paragraph", "paragraph"]


def test_amendment_status_stays_in_the_text():
    segments = segment_text("1-2. (Canceled)\n3. (Currently amended) An arm comprising a hinge.")

    assert summarize_segments(segments) == [
        ("claim", None, "1-2. (Canceled)"),
        ("claim", 3, "(Currently amended) An arm comprising a hinge."),
    ]


def test_paragraph_labels_are_found_without_line_breaks():
    segments = segment_text("【００１５】アームは回る。【００１６】ばねは縮む。", "ja")

    assert summarize_segments(segments) == [
        ("paragraph", 15, "アームは回る。"),
        ("paragraph", 16, "ばねは縮む。"),
    ]


def test_label_takes_the_form_of_the_target_office():
    segments = segment_text("[0015] Arms fold.\nCLAIMS\n1. An arm comprising a hinge.")

    labels = [format_segment_label(segment, Language.JA) for segment in segments]

    assert labels == ["【００１５】", None, "【請求項１】"]


@pytest.mark.parametrize(
    ("language", "paragraph", "line_length"),
    [("en", " ".join([SENTENCE] * 4), 72), ("zh-Hans", "套筒沿臂杆滑动以覆盖铰链。" * 7, 38)],
)
def test_hard_wraps_are_removed(language, paragraph, line_length):
    wrapped_paragraph = textwrap.fill(paragraph, line_length)

    segments = segment_text(f"{wrapped_paragraph}\n{wrapped_paragraph}", language)

    assert list_texts(segments) == [paragraph, paragraph]


def test_page_header_moves_out_of_the_claim_that_it_interrupts():
    text = "1. An arm comprising:\na hinge; and\nPage 2 of 9\na sleeve."

    assert list_texts(segment_text(text)) == [
        "An arm comprising:\na hinge; and\na sleeve.",
        "Page 2 of 9",
    ]


def test_huge_paragraph_is_split_between_sentences():
    segments = segment_text(" ".join([SENTENCE] * 750))

    assert list_texts(segments) == [" ".join([SENTENCE] * 30)] * 25


def test_text_without_any_boundary_is_split_by_length():
    assert list_texts(segment_text("臂" * 3000, "zh-Hans")) == ["臂" * 1000] * 3


def test_thousands_of_tiny_lines_are_merged():
    segments = segment_text("Go.\n" * 12_000)

    assert list_texts(segments) == ["\n".join(["Go."] * 75)] * 160


def test_segment_ids_are_unique_across_texts():
    segments = segment_texts(["Arms fold.", "", "Clips wear."], Language.EN)

    assert [segment.id for segment in segments] == ["segment-1", "segment-2"]


FRAGMENTS = [
    *(
        "\n",
        "\n\n",
        "\r\n",
        " ",
        "1. ",
        "2) ",
        "[0001]",
        "【０００２】",
        "【請求項１】",
        "청구항 2",
        "7",
    ),
    *("CLAIMS", "Abstract:", "背景技术", "- 3 -", "(Canceled)", "**", "。", ".", "包括", "Title"),
    *("An arm comprising a hinge.", "The arm of claim 1", SENTENCE, "long " * 500),
]


@settings(deadline=None)
@given(st.lists(st.sampled_from(FRAGMENTS)).map("".join), st.sampled_from(Language))
def test_no_visible_character_is_dropped(text, language):
    segments = segment_text(text, language)

    joined_text = "".join(segment.source_label + segment.source_text for segment in segments)
    assert count_visible_characters(joined_text) == count_visible_characters(text)
