"""The values of numbers that are written in words or Han numerals."""

import re
from collections.abc import Iterable
from decimal import Decimal

from wherein.patent.lexicons.en import NUMBER_WORDS
from wherein.patent.quantities.units import UNIT_OR_HOMOGRAPH
from wherein.patent.text.patterns import match_words

MULTIPLIERS = {
    **dict.fromkeys(["十"], 10),
    **dict.fromkeys(["百", "백", "hundred"], 100),
    **dict.fromkeys(["千", "천", "thousand"], 1_000),
    **dict.fromkeys(["万", "萬", "만"], 10_000),
    **dict.fromkeys(["million"], 1_000_000),
    **dict.fromkeys(["亿", "億", "억"], 100_000_000),
    **dict.fromkeys(["billion"], 1_000_000_000),
}
ENGLISH_MULTIPLIERS = {word: value for word, value in MULTIPLIERS.items() if word.isascii()}
ENGLISH_VALUES = NUMBER_WORDS | ENGLISH_MULTIPLIERS
HAN_VALUES = {
    **{digit: value for value, digit in enumerate("〇一二三四五六七八九")},
    **{"零": 0, "两": 2, "兩": 2},
    **{character: MULTIPLIERS[character] for character in "十百千万萬亿億"},
}
KOREAN_VALUES = {
    **{digit: value for value, digit in enumerate("일이삼사오육칠팔구십", start=1)},
    **{character: MULTIPLIERS[character] for character in "백천만"},
    **{"한": 1, "두": 2, "세": 3, "네": 4, "다섯": 5, "여섯": 6, "일곱": 7, "여덟": 8, "아홉": 9},
    "열": 10,
}
# The year before the first year of each Japanese and Taiwanese era.
ERA_OFFSETS = {"昭和": 1925, "平成": 1988, "令和": 2018, "民國": 1911}
# In 千米 (kilometer) and 千克 (kilogram), 千 belongs to the unit.
NOT_UNIT_PREFIX = "(?!千[米克瓦帕])"

ENGLISH_WORD = match_words(", ".join(ENGLISH_VALUES))
ENGLISH_MULTIPLIER = match_words(", ".join(ENGLISH_MULTIPLIERS))
# "Twenty-five" and "two hundred and ten" are one number each, but "two three-inch pins" has two.
ENGLISH_JOINER = rf"(?<=ty)[ -]|(?<=dred|sand) (?:and )?|[ -](?={ENGLISH_MULTIPLIER})"
ENGLISH_NUMBER = re.compile(
    rf"\b(?!(?<=\d ){ENGLISH_MULTIPLIER}){ENGLISH_WORD}"
    rf"(?:(?:{ENGLISH_JOINER}){ENGLISH_WORD}){{0,8}}",
    re.IGNORECASE | re.ASCII,
)
HAN_DIGIT_RUN = f"(?:{NOT_UNIT_PREFIX}[{''.join(HAN_VALUES)}]){{1,16}}+"
HAN_NUMBER = re.compile(
    rf"(?<!\d)(?P<integer>{HAN_DIGIT_RUN})(?:[点點](?P<fraction>{HAN_DIGIT_RUN}))?(?!\d)"
)
HAN_PERCENTAGE = re.compile(rf"百分之([\d.点點{''.join(HAN_VALUES)}]{{1,16}})")
KOREAN_WORD = re.compile("|".join(sorted(KOREAN_VALUES, key=len, reverse=True)))
# Each Korean numeral is also a syllable of common words, so a unit must follow.
KOREAN_NUMBER = re.compile(rf"(?<!\w)(?:{KOREAN_WORD.pattern}){{1,8}}(?= ?{UNIT_OR_HOMOGRAPH})")
HALF = re.compile(rf"(?:\bhalf(?: an?)?|半|\b반)(?=[ -]?{UNIT_OR_HOMOGRAPH})")
# "A second" is usually an ordinal, and "a meter" an instrument.
ARTICLE_AS_ONE = re.compile(r"\ban?(?= (?:minute|hour|day|week|month|year|inch)\b)")


def combine_values(values: Iterable[Decimal | int]) -> str:
    """Return the value of a sequence of numbers and multipliers: 3, 100, 2, 10 is "320"."""
    terms: list[Decimal | int] = []
    for value in values:
        factor: Decimal | int = 0
        while value in MULTIPLIERS.values() and terms and terms[-1] < value:
            factor += terms.pop()
        terms.append(value * (factor or 1))
    return f"{Decimal(sum(terms)).normalize():f}"


def convert_han_digits(digits: str) -> str:
    return "".join(str(HAN_VALUES[digit]) for digit in digits)


def convert_english_number(match: re.Match[str]) -> str:
    words = re.findall(ENGLISH_WORD, match[0].lower())
    return combine_values(ENGLISH_VALUES[word] for word in words)


def convert_han_number(match: re.Match[str]) -> str:
    """`match` has the groups `integer` and `fraction`."""
    integer = combine_values(HAN_VALUES[digit] for digit in match["integer"])
    return f"{integer}.{convert_han_digits(match['fraction'])}" if match["fraction"] else integer


def convert_korean_number(match: re.Match[str]) -> str:
    return combine_values(KOREAN_VALUES[word] for word in KOREAN_WORD.findall(match[0]))


def convert_number_words(folded_text: str) -> str:
    """Rewrite numbers in digits: "half an hour" becomes "0.5 hour", and 百分之三 becomes "3%"."""
    text = HAN_PERCENTAGE.sub(r"\1%", folded_text)
    text = ENGLISH_NUMBER.sub(convert_english_number, text)
    text = HAN_NUMBER.sub(convert_han_number, text)
    text = KOREAN_NUMBER.sub(convert_korean_number, text)
    return ARTICLE_AS_ONE.sub("1", HALF.sub("0.5", text))
