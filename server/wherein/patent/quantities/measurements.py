"""Finds numbers with units, in any of the five languages, and compares them with a source."""

import re
from collections.abc import Iterator
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple

from wherein.patent.lexicons import CONNECTOR_WORD, FIGURE_KEYWORD, LEXICONS
from wherein.patent.lexicons.en import RANGE_INTRODUCERS
from wherein.patent.quantities.units import UNIT, UNIT_OR_HOMOGRAPH, UNITS_BY_SPELLING
from wherein.patent.text.folding import fold_width
from wherein.patent.text.spans import Span

MULTIPLIERS = {"千": 1000, "천": 1000, "万": 10_000, "萬": 10_000, "만": 10_000}
NUMBER_WORDS = {
    word: value for lexicon in LEXICONS.values() for word, value in lexicon.number_words.items()
}
GROUPED_DIGITS = r"[1-9]\d{0,2}(?:,\d{3}){1,4}(?!\d)"
DIGITS = rf"(?<![\d.])(?:(?:{GROUPED_DIGITS}|\d{{1,15}}+)(?: ?\.\d{{1,15}}+)?|\.\d{{1,15}}+)"
# In 千米 (kilometer) and 千克 (kilogram), 千 belongs to the unit.
MULTIPLIER = rf"(?!千[米克瓦帕])[{''.join(MULTIPLIERS)}]"
NUMBER = re.compile(rf"(?>{DIGITS}(?:{MULTIPLIER})?)")
# Numbers that share one unit: "2 to 5 mm", "between 2 and 5 mm", "10 × 20 × 30 mm".
NUMBERS = rf"{NUMBER.pattern}(?:\s?(?:[-~±×x]|{CONNECTOR_WORD})\s?{NUMBER.pattern}){{0,2}}+"
MEASUREMENT = re.compile(rf"(?=[\d.])(?P<numbers>{NUMBERS})(?P<gap>[\s\[-]?)(?P<unit>{UNIT})")
# What makes the following number a label: 第2, "FIG. 2", "claim 2", "step S2".
LABEL_PREFIX = re.compile(rf"(?:(?:[第제]|(?i:claims?|{FIGURE_KEYWORD}))\s?|[A-Za-wyz])\Z")
MAX_LABEL_PREFIX_LENGTH = 8
# A reference numeral may end in one of these letters: "arm 12A", "wheel 20L", "hole 14h".
NUMERAL_LETTERS = set("AJLhs")
# "(12g)", or the kind code of "CN 123456789 A".
NUMERAL_OR_SERIAL_NUMBER = re.compile(r"(?<=\()\d+[A-Za-z]\)|[\d,-]{7,} A")
# "Turns the arm 12 through 90 degrees" has no range from 12.
LEADING_NUMERAL = re.compile(r"\d{2,4} [a-z]{2,} ")
PART_NAME_END = re.compile(rf"\b(?!{RANGE_INTRODUCERS})[a-z]++ \Z")
MAX_WORD_LENGTH = 30
UNIT_IN_PARENTHESES = re.compile(rf"[(\[] ?({UNIT}) ?[)\]]")
NUMBER_WORD = "|".join(sorted(NUMBER_WORDS, key=len, reverse=True))
SPELLED_NUMBER = re.compile(
    rf"(?<![a-z\d])({NUMBER_WORD})(?:(?<=ty)[ -]({NUMBER_WORD}))?(?![a-z\d])", re.IGNORECASE
)
# How users write measurements in notes: "2, 3 or 5 MM", "2,5 mm", "10 000 cycles", "12v".
NUMBER_LIST = rf"{NUMBERS}(?:(?:[,、/] ?| (?=\d{{3}})){NUMBERS}){{0,8}}+"
INFORMAL_MEASUREMENT = re.compile(
    rf"(?=[\d.])({NUMBER_LIST})[\s\[-]{{0,3}}((?i:{UNIT_OR_HOMOGRAPH}))"
)
DECIMAL_COMMA = re.compile(r"(?<=\d),(?=\d)")
THOUSANDS_SPACE = re.compile(r"(?<=\d)\s(?=\d{3})")
UNITS_BY_FOLDED_SPELLING = {
    spelling.casefold(): unit for spelling, unit in UNITS_BY_SPELLING.items()
}


class Quantity(NamedTuple):
    """`value` is in the base unit of `dimension`, so 2 cm equals 20 mm."""

    dimension: str
    value: Decimal


class Measurement(NamedTuple):
    span: Span
    quantities: frozenset[Quantity]


def parse_number(text: str) -> Decimal:
    digits = text.rstrip("".join(MULTIPLIERS)).replace(",", "").replace(" ", "")
    return Decimal(digits) * MULTIPLIERS.get(text[-1], 1)


def parse_quantities(numbers: str, spelling: str) -> frozenset[Quantity]:
    unit = UNITS_BY_SPELLING.get(spelling) or UNITS_BY_FOLDED_SPELLING.get(spelling.casefold())
    if unit is None:
        return frozenset()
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
    for match in MEASUREMENT.finditer(fold_width(text)):
        if not is_label(match):
            start = skip_leading_numeral(match)
            numbers = match.string[start : match.end("numbers")]
            yield Measurement(Span(start, match.end()), parse_quantities(numbers, match["unit"]))


def convert_spelled_number(match: re.Match[str]) -> str:
    return str(sum(NUMBER_WORDS.get(word.lower(), 0) for word in match.groups("")))


# Every save of a document checks it against the same source.
@lru_cache(maxsize=16)
def collect_supplied_quantities(source: str) -> frozenset[Quantity]:
    """Return every plausible reading of the measurements in a user's own text."""
    text = SPELLED_NUMBER.sub(convert_spelled_number, fold_width(source))
    quantities: set[Quantity] = set()
    for numbers, spelling in set(INFORMAL_MEASUREMENT.findall(text)):
        for reading in {numbers, DECIMAL_COMMA.sub(".", numbers), THOUSANDS_SPACE.sub("", numbers)}:
            quantities |= parse_quantities(reading, spelling)
    # A table gives its unit once, in a header such as "Length (mm)".
    if header_spellings := set(UNIT_IN_PARENTHESES.findall(text)):
        all_numbers = ";".join(set(NUMBER.findall(text)))
        for spelling in header_spellings:
            if len(spelling) > 1 or not spelling.isalpha():
                quantities |= parse_quantities(all_numbers, spelling)
    return frozenset(quantities)


def find_unsupplied_measurements(text: str, source: str) -> list[Span]:
    """Return the measurements in `text` with a value that `source` does not give."""
    return [
        measurement.span
        for measurement in find_measurements(text)
        if not measurement.quantities <= collect_supplied_quantities(source)
    ]
