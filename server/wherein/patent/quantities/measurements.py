"""Finds numbers with units, in any of the five languages."""

import re
from collections.abc import Iterator
from decimal import Decimal
from typing import NamedTuple

from wherein.patent.lexicons import CONNECTOR_WORD, FIGURE_KEYWORD
from wherein.patent.lexicons.en import RANGE_INTRODUCERS
from wherein.patent.quantities.number_words import (
    ENGLISH_MULTIPLIER,
    ERA_OFFSETS,
    MULTIPLIERS,
    NOT_UNIT_PREFIX,
)
from wherein.patent.quantities.units import UNIT, UNITS_BY_SPELLING, Unit
from wherein.patent.text.folding import fold_width
from wherein.patent.text.spans import Span

GROUPED_DIGITS = r"[1-9]\d{0,2}(?:,\d{3}){1,4}(?!\d)"
DIGITS = rf"(?<![\d.])(?:(?:{GROUPED_DIGITS}|\d{{1,15}}+)(?: ?\.\d{{1,15}}+)?|\.\d{{1,15}}+)"
MULTIPLIER = rf"{NOT_UNIT_PREFIX}[千천万萬만]| {ENGLISH_MULTIPLIER}"
NUMBER = re.compile(rf"(?>{DIGITS}(?:{MULTIPLIER})?)")
# Numbers that share one unit: "2 to 5 mm", "between 2 and 5 mm", "10 × 20 × 30 mm".
NUMBERS = rf"{NUMBER.pattern}(?:\s?(?:[-~±×x]|{CONNECTOR_WORD})\s?{NUMBER.pattern}){{0,2}}+"
MEASUREMENT = re.compile(rf"(?=[\d.])(?P<numbers>{NUMBERS})(?P<gap>[\s\[-]?)(?P<unit>{UNIT})")
PH_LINK = r"[\s=:]|of|is|about|between|from|to|at|[值値为為在はがを가는를]"
# The scale ends at 14, so a larger number is a reference numeral.
PH_VALUE = re.compile(rf"pH(?:{PH_LINK}){{0,6}}(?=(?:1[0-4]|\d)(?!\d))(?P<numbers>{NUMBERS})")
PH_UNIT = Unit("pH", Decimal(1))
# What makes the following number a label: 第2, 令和2, "FIG. 2", "claim 2", "step S2", "Ti-6Al-4V".
LABEL_PREFIX = re.compile(
    rf"(?:(?:[第제]|{'|'.join(ERA_OFFSETS)}|(?i:claims?|{FIGURE_KEYWORD}))\s?"
    r"|[A-Za-wyz]|-\d+[A-Z][a-z]-)\Z"
)
MAX_LABEL_PREFIX_LENGTH = 8
# A reference numeral may end in one of these letters: "arm 12A", "wheel 20L", "hole 14h".
NUMERAL_LETTERS = set("AJKLMThs")
# "(12g)", the kind code of "CN 123456789 A", or the standard "802.11g".
NUMERAL_OR_SERIAL_NUMBER = re.compile(r"(?<=\()\d+[A-Za-z]\)|[\d,-]{7,} A|802\.\d+[a-z]")
# "Turns the arm 12 through 90 degrees" has no range from 12.
LEADING_NUMERAL = re.compile(r"\d{2,4} [a-z]{2,} ")
PART_NAME_END = re.compile(rf"\b(?!{RANGE_INTRODUCERS})[a-z]++ \Z")
MAX_WORD_LENGTH = 30


class Quantity(NamedTuple):
    """`value` is in the base unit of `dimension`, so 2 cm equals 20 mm."""

    dimension: str
    value: Decimal


class Measurement(NamedTuple):
    span: Span
    quantities: frozenset[Quantity]
    unit_spelling: str


def parse_number(text: str) -> Decimal:
    multiplier = "".join(filter(str.isalpha, text))
    digits = text.removesuffix(multiplier).replace(",", "").replace(" ", "")
    return Decimal(digits) * MULTIPLIERS.get(multiplier, 1)


def parse_quantities(numbers: str, unit: Unit) -> frozenset[Quantity]:
    return frozenset(
        Quantity(unit.dimension, parse_number(number) * unit.scale)
        for number in NUMBER.findall(numbers)
    )


def is_label(match: re.Match[str]) -> bool:
    text, start = match.string, match.start()
    return bool(
        (match["unit"] in NUMERAL_LETTERS and not match["gap"] and "." not in match["numbers"])
        or NUMERAL_OR_SERIAL_NUMBER.match(text, start)
        or LABEL_PREFIX.search(text, max(0, start - MAX_LABEL_PREFIX_LENGTH), start)
    )


def skip_leading_numeral(match: re.Match[str]) -> int:
    """Return where the measurement starts, after any reference numeral that `match` took in."""
    text, start = match.string, match.start()
    numeral = LEADING_NUMERAL.match(text, start, match.end("numbers"))
    if numeral and PART_NAME_END.search(text, max(0, start - MAX_WORD_LENGTH), start):
        return numeral.end()
    return start


def find_measurements(text: str) -> Iterator[Measurement]:
    folded_text = fold_width(text)
    for match in MEASUREMENT.finditer(folded_text):
        if not is_label(match):
            start = skip_leading_numeral(match)
            numbers = folded_text[start : match.end("numbers")]
            quantities = parse_quantities(numbers, UNITS_BY_SPELLING[match["unit"]])
            yield Measurement(Span(start, match.end()), quantities, match["unit"])
    for match in PH_VALUE.finditer(folded_text):
        yield Measurement(Span(*match.span()), parse_quantities(match["numbers"], PH_UNIT), "pH")
