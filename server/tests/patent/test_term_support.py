import pytest

from wherein.patent.checks.term_support import check_term_support
from wherein.patent.claims.parser import parse_draft_claims
from wherein.patent.draft import Block
from wherein.patent.languages import Language


def find_absent_terms(language, claim_texts, description):
    language = Language(language)
    claims = parse_draft_claims([Block(id=text, text=text) for text in claim_texts], language)
    findings = check_term_support(claims, [Block(id="p1", text=description)], language)
    return [(finding.claim_number, finding.params["term"]) for finding in findings]


@pytest.mark.parametrize(
    ("language", "claim", "description", "term"),
    [
        ("en", "An arm with a Hall sensor.", "The arm has a sensor.", "Hall sensor"),
        ("zh-Hans", "一种臂，包括套筒、霍尔传感器。", "臂具有套筒120。", "霍尔传感器"),
        ("zh-Hant", "一種臂，包含一套筒及一彈簧。", "臂具有套筒120。", "彈簧"),
        ("ko", "슬리브; 및 홀 센서를 포함하는 암.", "암은 슬리브(120)를 갖는다.", "홀 센서"),
        ("ja", "スリーブと、磁石と、を備えるアーム。", "アームはスリーブを有する。", "磁石"),
    ],
)
def test_element_absent_from_the_description_is_reported(language, claim, description, term):
    assert find_absent_terms(language, [claim], description) == [(1, term)]


@pytest.mark.parametrize(
    ("language", "claim", "description"),
    [
        ("en", "An arm with a pivot pin.", "Arms have Pivot Pins."),
        ("en", "An arm with a carbon-fiber tube.", "The arm has a carbon fiber\ntube."),
        ("en", "An arm with a first lug.", "The arm has first and second lugs."),
        ("en", "An arm with a width of 5 mm.", "The arm is 5 mm wide."),
        ("en", "An arm with a magnet set in it.", "The arm holds a magnet."),
        ("ko", "압력 센서를 포함하는 암.", "암은 압력센서를 갖는다."),
        ("ja", "第１の電極を備える素子。", "素子は第1及び第2電極を有する。"),
    ],
)
def test_rewording_counts_as_a_mention(language, claim, description):
    assert find_absent_terms(language, [claim], description) == []


def test_absent_term_is_reported_in_its_first_claim_only():
    claims = ["An arm.", "The arm of claim 1, with a spring.", "An arm with a spring."]

    assert find_absent_terms("en", claims, "The arm folds.") == [(2, "spring")]
