import re

import pytest

from wherein.patent.languages import Language
from wherein.patent.offices import Office
from wherein.tools.strategy.filing_rules import build_timeline, list_filing_rules
from wherein.tools.strategy.localization import LOCALES

ENGLISH = LOCALES[Language.EN]


def summarize_timeline(*offices):
    steps = build_timeline([Office(office) for office in offices], ENGLISH)
    return [(step.month, step.title) for step in steps]


def extract_figures(office, language):
    rules = list_filing_rules(office, LOCALES[language])
    return {rule.topic: re.findall(r"\d+", rule.text) for rule in rules}


def test_timeline_for_all_offices_files_directly_in_taiwan_only():
    assert summarize_timeline(*Office) == [
        (0, "First filing"),
        (12, "PCT application"),
        (12, "Direct filing: Taiwan"),
        (18, "Publication"),
        (30, "National phase: United States, China, Japan"),
        (31, "National phase: Europe, Korea"),
    ]


def test_timeline_with_one_pct_office_has_no_pct_application():
    assert summarize_timeline("US", "TW") == [
        (0, "First filing"),
        (12, "Direct filing: United States, Taiwan"),
        (18, "Publication"),
    ]


def test_national_phases_are_in_month_order():
    assert summarize_timeline("EP", "JP")[-2:] == [
        (30, "National phase: Japan"),
        (31, "National phase: Europe"),
    ]


@pytest.mark.parametrize(
    ("office", "expected"),
    [("US", "12"), ("EP", "6"), ("CN", "6"), ("TW", "12"), ("KR", "12"), ("JP", "12")],
)
def test_grace_period_rule_states_the_months_of_the_office(office, expected):
    assert extract_figures(office, Language.EN)["grace_period"] == [expected]


@pytest.mark.parametrize("office", Office)
@pytest.mark.parametrize("language", ["zh-Hans", "zh-Hant", "ko", "ja"])
def test_translated_rules_have_the_topics_and_figures_of_the_english_rules(office, language):
    assert extract_figures(office, language) == extract_figures(office, Language.EN)
