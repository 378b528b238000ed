import pytest

from wherein.tools.strategy.periods import find_periods


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("File within 12 months.", "12 months"),
        ("There is a one-year grace period.", "1-year"),
        ("须在六个月内申请", "6个月"),
        ("須於 12 個月內申請", "12 個月"),
        ("在第30个月进入", "30个月"),
        ("30개월 이내", "30개월"),
        ("１２ヶ月以内", "12ヶ月"),
    ],
)
def test_period_is_found(text, expected):
    assert list(find_periods(text).values()) == [expected]


@pytest.mark.parametrize(
    "text", ["2026年3月に展示", "2026년에 공개", "令和6年に展示", "It lasts for years."]
)
def test_date_or_unnumbered_duration_is_not_a_period(text):
    assert find_periods(text) == {}


def test_periods_are_compared_by_value_across_languages():
    assert find_periods("It lasts ten years.").keys() == find_periods("可用10年").keys()
