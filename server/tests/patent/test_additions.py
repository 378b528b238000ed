from uuid import uuid4

import pytest

from tests.support.drafts import build_draft
from wherein.patent.checks import check_draft
from wherein.patent.citations import find_missing_figures, find_unsupplied_patent_numbers
from wherein.patent.draft import Feature, Figure
from wherein.patent.quantities.supplied import find_unsupplied_measurements


def build_lamp_draft(claims=("A lamp comprising a base.",), paragraph="A lamp.", quote=None):
    return build_draft(
        claims,
        [paragraph],
        feature_ids={1: ["f1"], 2: ["f1"]},
        features=[Feature(id="f1", name="pin", quote=quote)],
        figures=[Figure(number=1, attachment_id=uuid4())],
    )


def list_findings(code, draft, disclosure="A lamp."):
    findings = check_draft(draft, disclosure).findings
    return [(finding.block_id, finding.excerpt) for finding in findings if finding.code == code]


def get_excerpts(text, spans):
    return [text[start:end] for start, end in spans]


def test_unquoted_feature_is_reported_on_its_first_claim():
    draft = build_lamp_draft(["A lamp having two pins.", "The lamp of claim 1, with a third pin."])

    assert list_findings("added_feature", draft) == [("c1", "pins")]


def test_unclaimed_feature_is_reported_on_its_paragraph():
    draft = build_lamp_draft(claims=[], paragraph="The lamp has a pin.")

    assert list_findings("added_feature", draft) == [("p1", "pin")]


def test_quoted_feature_is_not_reported():
    assert (
        list_findings("added_feature", build_lamp_draft(["A lamp having a pin."], quote="peg"))
        == []
    )


def test_feature_that_an_edit_removed_is_not_reported():
    draft = build_lamp_draft(["A lamp having a spindle."], paragraph="The lamp has a pin.")

    assert list_findings("added_feature", draft) == []


@pytest.mark.parametrize(
    ("code", "expected"),
    [
        ("added_measurement", "4 kg"),
        ("added_patent_number", "US 9,111,222"),
        ("missing_figure", "FIG. 2"),
    ],
)
def test_reports_unsupplied_content_of_paragraph(code, expected):
    draft = build_lamp_draft(
        paragraph="Unlike US 9,111,222, the lamp of FIG. 1 and FIG. 2 weighs 4 kg."
    )

    assert list_findings(code, draft) == [("p1", expected)]


def test_unsupplied_lower_bound_is_reported():
    draft = build_lamp_draft(paragraph="The arm turns by 10 to 90 degrees.")

    assert list_findings("added_measurement", draft, "90°") == [("p1", "10 to 90 degrees")]


def test_absent_disclosure_skips_addition_checks():
    skipped_checks = check_draft(build_lamp_draft(), None).skipped_checks

    assert [(check.code, check.reason) for check in skipped_checks] == [
        ("added_feature", "no_disclosure"),
        ("added_measurement", "no_disclosure"),
        ("added_patent_number", "no_disclosure"),
    ]


@pytest.mark.parametrize(
    ("text", "source"),
    [
        ("3 degrees", "a 3° taper"),
        ("３度", "a three-degree taper"),
        ("3도", "锥角为三度"),
        ("25 mm", "twenty-five millimetres"),
        ("１２００ｒｐｍ", "1,200 RPM"),
        ("10,000 cycles", "1万回"),
        ("10000次", "10 000 cycles"),
        ("５０００回の回動", "5000回回転させた"),
        ("turns the arm 12 through 90 degrees", "90°"),
        ("3度", "具有一3度的錐角"),
        ("200 ms", "two hundred milliseconds"),
        ("3 inches", "two three-inch pins"),
        ("30 minutes", "half an hour"),
        ("7 days", "a week"),
        ("1,000,000 cycles", "1 million cycles"),
        ("120℃", "一百二十度"),
        ("3%", "百分之三"),
        ("30초", "삼십 초"),
        ("4.7 μF", "4.7uF"),
        ("80 °C", "80C"),
        ("pH 7.4", "a PH close to 7.4"),
        ("20 mm", "2cm"),
        ("2.5毫米", "2,5 mm"),
        ("2千克", "2 kg"),
        ("2 mm to 5 mm", "2-5 mm"),
        ("3 mm", "2, 3 or 5 MM"),
        ("12 V", "a 12v battery"),
        ("5 A", "a 5A fuse"),
        ("40℃", "40 degrees Celsius"),
        ("30 mm", "Length (mm)\nArm 30"),
    ],
)
def test_equal_measurement_is_supplied(text, source):
    assert find_unsupplied_measurements(text, "") != []
    assert find_unsupplied_measurements(text, source) == []


@pytest.mark.parametrize(
    ("text", "source"),
    [
        ("5 mM", "5 mm"),
        ("pH 6.5", "pH 7"),
        ("10 μH", "10 mH"),
        ("6 months", "6 weeks"),
        ("5 mm", "25 mm"),
        ("5 mm", "5 kg"),
        ("2 to 5 degrees", "5°"),
        ("10 mm", "the arm 10"),
    ],
)
def test_different_measurement_is_unsupplied(text, source):
    assert get_excerpts(text, find_unsupplied_measurements(text, source)) == [text]


@pytest.mark.parametrize(
    "text",
    [
        "The arm 12A of claim 3 meets the pin 24 second end and the hole 14h in FIG. 2 A gap (12g)",
        "The Ti-6Al-4V case has an IEEE 802.11g link 120 that the timer 122 times out",
        "２０２０年と令和２年",
        "支臂12分别克服弹力，第2天线20升降",
        "레버(12)도 도 3에 도시되고 제1 회전축은 10 도면",
        "第１時間に２次電池１０分割部",
    ],
)
def test_numerals_and_ordinals_are_not_measurements(text):
    assert get_excerpts(text, find_unsupplied_measurements(text, "")) == []


@pytest.mark.parametrize(
    "citation",
    [
        "U.S. Patent No. 9,111,222",
        "US 2019/0111222 A1",
        "EP 1 111 222 B1",
        "WO2020/111222",
        "CN111222333A",
        "TW I111222",
        "USP 9,111,222",
        "10-2019-0111222호",
        "特開２０１９－１１１２２２号",
    ],
)
def test_finds_patent_number(citation):
    text = f"({citation})"

    assert get_excerpts(text, find_unsupplied_patent_numbers(text, "")) == [citation]


@pytest.mark.parametrize(
    ("text", "source"),
    [
        ("U.S. Pat. No. 9,111,222", "see US9111222B2"),
        ("JP 2019-011222 A", "特開２０１９－１１２２２"),
        ("KR 10-2019-0111222", "KR20190111222A"),
        ("US 9,111,333", "patents 9111222/9111333"),
    ],
)
def test_other_spelling_of_patent_number_is_supplied(text, source):
    assert find_unsupplied_patent_numbers(text, source) == []


@pytest.mark.parametrize(
    "text",
    [
        "the application 120",
        "sold in the US 2019-2021",
        "BUS 1234567",
        "符合GB 38031-2020",
        "IEC Publication 60601-1-2",
        "ISO 26262",
        "in the US 250,000 units",
    ],
)
def test_other_number_is_not_a_patent_number(text):
    assert find_unsupplied_patent_numbers(text, "") == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("FIG. 2A and Figure 3B", ["Figure 3B"]),
        ("FIGS. 1-4", ["4"]),
        ("In FIG. 1, 12 denotes a base", []),
        ("如图3所示的视图20", ["图3"]),
        ("如图12所示的特征图104", ["图12"]),
        ("a noise figure 3 dB lower", []),
        ("도 3에서 각도 30", ["도 3"]),
        ("図３に示す地図２０", ["図３"]),
    ],
)
def test_finds_figures_past_the_second(text, expected):
    assert get_excerpts(text, find_missing_figures(text, 2)) == expected
