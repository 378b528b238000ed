import pytest

from wherein.patent.text.quotes import find_quote


@pytest.mark.parametrize(
    ("quote", "source", "expected"),
    [
        ("the base is heavy", "So The  base\nis heavy.", "The  base\nis heavy"),
        ('a "soft" pad', "It has a “soft” pad.", "a “soft” pad"),
        ("fixed base", "A ﬁxed ba-\nse", "ﬁxed ba-\nse"),
        ("厚さ3mmのガイド", "😀 厚さ３ｍｍの\nｶﾞｲﾄﾞを", "厚さ３ｍｍの\nｶﾞｲﾄﾞ"),
        ("무거운 받침대", "매우 무거운 받\n침대를", "무거운 받\n침대"),
    ],
)
def test_returns_span_in_source(quote, source, expected):
    assert source[slice(*find_quote(quote, source))] == expected


@pytest.mark.parametrize(
    ("quote", "source"),
    [
        ("a light base", "a heavy base"),
        (' " ', "a heavy base"),
        ("5 mm", "25 mm"),
        ("5 mm", "2.5 mm"),
        ("25 mm", "2-5 mm"),
    ],
)
def test_different_text_is_not_found(quote, source):
    assert find_quote(quote, source) is None
