import pytest

from wherein.patent.text.quotes import QuoteIndex


@pytest.mark.parametrize(
    ("quote", "source", "expected"),
    [
        ("the base is heavy", "So The  base\nis heavy.", "The  base\nis heavy"),
        ('a "soft" pad', "It has a “soft” pad.", "a “soft” pad"),
        ("When idle it sleeps.", "When idle, it sleeps at once", "When idle, it sleeps"),
        ("the valve [...] leak", "So the valve does not leak.", "the valve does not leak"),
        ("传感器……报警", "传感器检测到高温就报警。", "传感器检测到高温就报警"),
        ("fixed base", "A ﬁxed ba-\nse", "ﬁxed ba-\nse"),
        ("厚さ3mmのガイド", "😀 厚さ３ｍｍの\nｶﾞｲﾄﾞを", "厚さ３ｍｍの\nｶﾞｲﾄﾞ"),
        ("무거운 받침대", "매우 무거운 받\n침대를", "무거운 받\n침대"),
    ],
)
def test_returns_the_wording_of_the_source(quote, source, expected):
    assert QuoteIndex([source]).find_quote(quote).wording == expected


@pytest.mark.parametrize(
    ("quote", "source"),
    [
        ("a light base", "a heavy base"),
        (' " ', "a heavy base"),
        ("ring", "a spring"),
        ("a pump … a valve", "a valve and a pump"),
        ("a pump … a valve", f"a pump {'and more ' * 40} a valve"),
        ("25 mm", "2,5 mm"),
        ("5 mm", "25 mm"),
        ("5 mm", "2.5 mm"),
        ("25 mm", "2-5 mm"),
    ],
)
def test_different_text_is_not_found(quote, source):
    assert QuoteIndex([source]).find_quote(quote) is None


def test_quote_cannot_span_two_texts():
    assert QuoteIndex(["a pump", "a valve"]).find_quote("a pump … a valve") is None
