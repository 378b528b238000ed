"""Keeps the model from stating deadlines, which must come from the filing table."""

import re

from pydantic import BaseModel

from wherein.patent.text.folding import fold_width
from wherein.tools.verification import collect_texts

# At most two digits, which excludes a calendar year such as "2026年".
DIGITS = r"(?<!\d)\d{1,2}"
ENGLISH_NUMBER = r"\b(?:one|two|three|five|six|ten|twelve|eighteen|twenty|thirty)"
HAN_NUMBER = r"[一二两兩三四五六七八九十半]{1,3}"
UNIT = r"(?:month|year)s?\b|[个個かカヶケヵ箇]月|개월|年|년"
PERIOD = re.compile(
    rf"(?P<number>{DIGITS}|{ENGLISH_NUMBER}|{HAN_NUMBER})[ -]?(?:{UNIT})", re.IGNORECASE
)


def find_periods(text: str) -> dict[str, str]:
    """Return the periods of months or years by their number, which survives translation."""
    return {match["number"].lower(): match[0] for match in PERIOD.finditer(fold_width(text))}


def find_unsupplied_periods(reply: BaseModel, supplied_periods: dict[str, str]) -> list[str]:
    """Return one problem for each period in `reply` that the user's text does not state."""
    periods = find_periods("\n".join(collect_texts(reply)))
    return [
        f'Remove the period "{period}". The app shows deadlines and terms from its own table.'
        for number, period in periods.items()
        if number not in supplied_periods
    ]
