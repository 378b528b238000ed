"""Finds citations of patent documents and of figures."""

import re
from functools import lru_cache

from wherein.patent.findings import Span
from wherein.patent.lexicons import LEXICONS
from wherein.patent.patterns import SPACE, fold_width
from wherein.patent.units import UNIT

COUNTRY_CODE = r"(?:PCT/[A-Z]{2}|U\.S\.|US|EP|WO|CN|ZL|TW|KR|JP|DE|GB|FR|CA|AU)(?:-[ABU]\d?)?"
DOCUMENT_KEYWORD = "|".join(lexicon.patent_keyword for lexicon in LEXICONS.values())
PREFIX = rf"(?:(?<![A-Za-z]){COUNTRY_CODE}|(?i:{DOCUMENT_KEYWORD}))"
# Groups of three digits may be set apart by spaces: "EP 1 234 567".
SERIAL_NUMBER = r"(?:RE|[DIM])?\d++(?:[/-]\d++|[, ]\d{3}(?!\d)|(?<=\d{4}) \d{6,7}(?!\d)){0,4}+"
CHECK_DIGIT = r"(?<=\d{8})\.[\dX](?!\d)"
KIND_CODE = r" ?[ABCUY]\d(?!\d)|[ABCUY](?![A-Za-z])| [ABCUY](?! ?[A-Za-z])"
NUMBER = rf"(?P<serial>{SERIAL_NUMBER})(?:{CHECK_DIGIT})?(?:{KIND_CODE})?[号號호]?"
KOREAN_NUMBER_START = r"(?<![\d-])(?=[12]0-(?:\d{4}-)?\d{7}(?!\d))"
PATENT_NUMBER = re.compile(rf"(?:(?:{PREFIX}[\s:#-]{{0,3}}+){{1,4}}|{KOREAN_NUMBER_START}){NUMBER}")
NEXT_PATENT_NUMBER = re.compile(rf"(?:[,;、]|,? and|,? or){SPACE}{NUMBER}(?! ?{UNIT})")
ANY_SERIAL_NUMBER = re.compile(SERIAL_NUMBER)
# Every serial number has one, so text without one needs no further search.
DIGIT_GROUP = re.compile(r"\d[, ]?\d{3}")
NON_DIGITS = re.compile(r"\D+")
YEAR_AND_ZEROS = re.compile(r"^((?:19|20)\d\d)0+")
KOREAN_TYPE_CODE = re.compile(r"^[12]0(?=\d{7}$|(?:19|20)\d{9}$)")
YEAR_RANGE = re.compile(r"(?:19|20)\d\d[-/](?:19|20)\d\d")
MIN_DIGIT_COUNT = 6

FIGURE_KEYWORD = "|".join(lexicon.figure_keyword for lexicon in LEXICONS.values())
FIGURE_CONNECTOR = "|".join(
    f"{words.range_connector}|{words.and_connector}|{words.or_connector}"
    for words in (lexicon.references for lexicon in LEXICONS.values())
)
COUNTER = "|".join(lexicon.counters for lexicon in LEXICONS.values())
FIGURE_NUMBER = r"(?P<number>\d{1,3}+)(?!\.?\d)(?:[A-Za-z](?![A-Za-z]))?"
FIGURE = re.compile(rf"(?i:{FIGURE_KEYWORD})\s?{FIGURE_NUMBER}")
NEXT_FIGURE = re.compile(
    rf" ?(?:[-~、]|,? ?(?:{FIGURE_CONNECTOR})|,(?= ?\d++(?:,| and| or))) ?"
    rf"(?!\d++ (?:{UNIT})|\d++ ?(?:{COUNTER})){FIGURE_NUMBER}"
)


def normalize_serial_number(serial_number: str) -> str:
    """Drop what differs between spellings of one number: "2019/0012345" is "2019-12345"."""
    digits = KOREAN_TYPE_CODE.sub("", NON_DIGITS.sub("", serial_number))
    return YEAR_AND_ZEROS.sub(r"\1", digits).lstrip("0")


def is_serial_number(text: str) -> bool:
    return len(NON_DIGITS.sub("", text)) >= MIN_DIGIT_COUNT and not YEAR_RANGE.fullmatch(text)


def find_serial_numbers(text: str) -> dict[Span, str]:
    """Return the normalized serial number of each patent citation, by the citation's span."""
    folded_text = fold_width(text)
    if not DIGIT_GROUP.search(folded_text):
        return {}
    serial_numbers = {}
    for first in PATENT_NUMBER.finditer(folded_text):
        match: re.Match[str] | None = first
        while match and is_serial_number(match["serial"]):
            span = Span(first.start() if match is first else match.start("serial"), match.end())
            if span in serial_numbers:
                break
            serial_numbers[span] = normalize_serial_number(match["serial"])
            match = NEXT_PATENT_NUMBER.match(folded_text, match.end())
    return serial_numbers


def find_patent_numbers(text: str) -> list[Span]:
    return list(find_serial_numbers(text))


# Callers check many blocks against one source.
@lru_cache(maxsize=4)
def collect_supplied_numbers(source: str) -> frozenset[str]:
    """Any number counts, since users often leave out the country code."""
    numbers = filter(is_serial_number, ANY_SERIAL_NUMBER.findall(fold_width(source)))
    return frozenset(map(normalize_serial_number, numbers))


def find_unsupplied_patent_numbers(text: str, source: str) -> list[Span]:
    """Return the patent citations in `text` whose serial numbers are not in `source`."""
    return [
        span
        for span, serial_number in find_serial_numbers(text).items()
        if serial_number not in collect_supplied_numbers(source)
    ]


def find_figure_numbers(text: str) -> dict[Span, int]:
    """Return the cited figure numbers by span. "FIGS. 1-3" has the spans "FIGS. 1" and "3"."""
    folded_text = fold_width(text)
    numbers = {}
    for first in FIGURE.finditer(folded_text):
        match: re.Match[str] | None = first
        while match:
            span = Span(first.start() if match is first else match.start("number"), match.end())
            numbers[span] = int(match["number"])
            match = NEXT_FIGURE.match(folded_text, match.end())
    return numbers


def find_missing_figures(text: str, figure_count: int) -> list[Span]:
    """Return the citations in `text` of figures outside 1 to `figure_count`."""
    numbers = find_figure_numbers(text)
    return [span for span, number in numbers.items() if not 1 <= number <= figure_count]
