"""Compares a text's measurements with every plausible reading of those in the user's own notes."""

import re

from wherein.patent.caching import cache_in_scope
from wherein.patent.quantities.measurements import (
    NUMBER,
    NUMBERS,
    PH_UNIT,
    Quantity,
    find_measurements,
    parse_quantities,
)
from wherein.patent.quantities.number_words import convert_number_words
from wherein.patent.quantities.units import (
    LATIN_WORD_END,
    UNIT,
    UNIT_OR_HOMOGRAPH,
    UNITS,
    UNITS_BY_SPELLING,
    Unit,
)
from wherein.patent.text.folding import fold_width
from wherein.patent.text.spans import Span

TENTH = Unit(UNITS["%"].dimension, 10 * UNITS["%"].scale)
# Too ambiguous to find a measurement by, but evidence that the user supplied one.
INFORMAL_UNITS = {
    "C": [UNITS["°C"]],
    "F": [UNITS["°F"]],
    "k": [UNITS["kΩ"]],
    "us": [UNITS["μs"]],
    "キロ": [UNITS["kg"], UNITS["km"]],
    "킬로": [UNITS["kg"], UNITS["km"]],
    **{spelling: [UNITS["inch"]] for spelling in ("in", '"', "”")},
    **{spelling: [UNITS["mm"]] for spelling in ("미리", "밀리")},
    **{spelling: [UNITS["day"]] for spelling in "日일"},
    **{spelling: [UNITS["week"]] for spelling in "周週주"},
    **{spelling: [TENTH] for spelling in "成割"},
}
# "2, 3 or 5 MM", "2,5 mm", "10 000 cycles", "12v"
NUMBER_LIST = rf"{NUMBERS}(?:(?:[,、/] ?| (?=\d{{3}})){NUMBERS}){{0,8}}+"
INFORMAL_UNIT = rf"(?i:{UNIT_OR_HOMOGRAPH})|(?:{'|'.join(INFORMAL_UNITS)}){LATIN_WORD_END}"
INFORMAL_MEASUREMENT = re.compile(rf"(?=[\d.])({NUMBER_LIST})[\s\[-]{{0,3}}({INFORMAL_UNIT})")
INFORMAL_PH_VALUE = re.compile(rf"(?<![A-Za-z])(?i:pH)(?![A-Za-z])\D{{0,30}}({NUMBER_LIST})")
UNIT_IN_PARENTHESES = re.compile(rf"[(\[] ?({UNIT}) ?[)\]]")
DECIMAL_COMMA = re.compile(r"(?<=\d),(?=\d)")
THOUSANDS_SPACE = re.compile(r"(?<=\d)\s(?=\d{3})")
# "10k cycles"
THOUSANDS_SUFFIX = re.compile(rf"k(?<=\dk)(?= {UNIT})")


def list_possible_units(spelling: str) -> list[Unit]:
    """Ignore case only if `spelling` is no unit as written: "MM" may be mm, but "mM" is not."""
    if spelling in UNITS_BY_SPELLING:
        return [UNITS_BY_SPELLING[spelling]]
    return INFORMAL_UNITS.get(spelling) or [
        unit for name, unit in UNITS_BY_SPELLING.items() if name.casefold() == spelling.casefold()
    ]


@cache_in_scope
def collect_supplied_quantities(source: str) -> frozenset[Quantity]:
    text = THOUSANDS_SUFFIX.sub(" thousand", convert_number_words(fold_width(source)))
    numbers_by_spelling: dict[str, set[str]] = {}
    for numbers, spelling in set(INFORMAL_MEASUREMENT.findall(text)):
        readings = {numbers, DECIMAL_COMMA.sub(".", numbers), THOUSANDS_SPACE.sub("", numbers)}
        numbers_by_spelling.setdefault(spelling, set()).update(readings)
    # A table gives its unit once, in a header such as "Length (mm)".
    for spelling in set(UNIT_IN_PARENTHESES.findall(text)):
        if len(spelling) > 1 or not spelling.isalpha():
            numbers_by_spelling.setdefault(spelling, set()).update(NUMBER.findall(text))
    quantities = set(parse_quantities(";".join(INFORMAL_PH_VALUE.findall(text)), PH_UNIT))
    for spelling, number_texts in numbers_by_spelling.items():
        for unit in list_possible_units(spelling):
            quantities |= parse_quantities(";".join(number_texts), unit)
    return frozenset(quantities)


def find_unsupplied_measurements(text: str, source: str) -> list[Span]:
    """Return the measurements in `text` with a value that `source` does not give."""
    return [
        measurement.span
        for measurement in find_measurements(text)
        if not measurement.quantities <= collect_supplied_quantities(source)
    ]
