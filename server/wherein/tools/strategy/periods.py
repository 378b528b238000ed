"""Keeps the model from stating deadlines, which must come from the filing table."""

from pydantic import BaseModel

from wherein.patent.quantities.measurements import Quantity, find_measurements
from wherein.patent.quantities.number_words import convert_number_words
from wherein.patent.quantities.units import UNITS
from wherein.patent.text.folding import fold_characters
from wherein.tools.verification import collect_texts

# Each period of months or years, with its wording in digits.
Periods = dict[Quantity, str]


def find_periods(text: str) -> Periods:
    # An ordinal is no measurement, but 第30个月 (month 30) is a deadline.
    text = convert_number_words(fold_characters(text)).replace("第", " ")
    return {
        quantity: text[slice(*measurement.span)]
        for measurement in find_measurements(text)
        for quantity in measurement.quantities
        if quantity.dimension == UNITS["month"].dimension
    }


def find_unsupplied_periods(reply: BaseModel, supplied_periods: Periods) -> list[str]:
    """Return one problem for each period in `reply` that the user's text does not state."""
    periods = find_periods(" | ".join(collect_texts(reply)))
    return [
        f'Remove the period "{wording}". The app shows deadlines and terms from its own table.'
        for period, wording in periods.items()
        if period not in supplied_periods
    ]
