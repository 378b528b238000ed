"""A number as it occurs in a text, and the values that it may stand for."""

from enum import Enum, auto
from typing import NamedTuple

from wherein.patent.text.spans import Span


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
