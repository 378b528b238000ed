"""A number as it occurs in a text, and the values that it may stand for."""

from collections.abc import Iterable
from decimal import Decimal
from enum import Enum, auto
from typing import NamedTuple

from wherein.patent.text.spans import Span

MULTIPLIERS = {
    **dict.fromkeys(["十"], 10),
    **dict.fromkeys(["百", "백", "hundred"], 100),
    **dict.fromkeys(["千", "천", "thousand"], 1_000),
    **dict.fromkeys(["万", "萬", "만"], 10_000),
    **dict.fromkeys(["million"], 1_000_000),
    **dict.fromkeys(["亿", "億", "억"], 100_000_000),
    **dict.fromkeys(["billion"], 1_000_000_000),
}


class Notation(Enum):
    """Only DIGITS must have a counterpart. IMPLIED is never reported, and the rest when changed."""

    DIGITS = auto()
    COUNT = auto()  # "two", 两个, 2つ
    ORDINAL = auto()  # "second", 第二
    INDEX = auto()  # R1, CO₂, m²
    IMPLIED = auto()  # "pair", "March", the 三 of 三角


class NumberMention(NamedTuple):
    """Each reading is a set of values: "110,120" is {"110120"} or {"110", "120"}."""

    span: Span
    notation: Notation
    readings: list[set[str]]


def combine_values(values: Iterable[Decimal | int]) -> str:
    """Return the value of a sequence of numbers and multipliers: 3, 100, 2, 10 is "320"."""
    terms: list[Decimal | int] = []
    for value in values:
        factor: Decimal | int = 0
        while value in MULTIPLIERS.values() and terms and terms[-1] < value:
            factor += terms.pop()
        terms.append(value * (factor or 1))
    return f"{Decimal(sum(terms)).normalize():f}"
