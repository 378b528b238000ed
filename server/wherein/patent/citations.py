"""Finds citations of patent documents and of figures."""

import re

from wherein.patent.caching import cache_in_scope
from wherein.patent.lexicons import CONNECTOR_WORD, FIGURE_KEYWORD, LEXICONS
from wherein.patent.quantities.units import UNIT
from wherein.patent.text.folding import fold_width
from wherein.patent.text.patterns import SPACE, WORD_START
from wherein.patent.text.spans import Span

COUNTRY_CODE = r"(?:PCT/[A-Z]{2}|U\.S\.|USP?|EP|WO|CN|ZL|TW|KR|JP|DE|GB|FR|CA|AU|RU)(?:-[ABU]\d?)?"
DOCUMENT_KEYWORD = "|".join(lexicon.patent_keyword for lexicon in LEXICONS.values())
# "GB 38031-2020" is a Chinese national standard, and "16 GB" a size.
NOT_BRITISH_PATENT = r"GB ?\d{3,5}-\d{4}|(?<=\d )GB|(?<=\d)GB"
PREFIX = rf"(?:(?<![A-Za-z])(?!{NOT_BRITISH_PATENT}){COUNTRY_CODE}|(?i:{DOCUMENT_KEYWORD}))"
# Groups of three digits may be set apart by spaces: "EP 1 234 567".
SERIAL_NUMBER = r"(?:RE|[DIM])?\d++(?:[/-]\d++|[, ]\d{3}(?!\d)|(?<=\d{4}) \d{6,7}(?!\d)){0,4}+"
CHECK_DIGIT = r"(?<=\d{8})\.[\dX](?!\d)"
KIND_CODE = r" ?[ABCUY]\d(?!\d)|[ABCUY](?![A-Za-z])| [ABCUY](?! ?[A-Za-z])"
NUMBER = rf"(?P<number>{SERIAL_NUMBER})(?:{CHECK_DIGIT})?(?:{KIND_CODE})?[号號호]?"
KOREAN_NUMBER_START = r"(?<![\d-])(?=[12]0-(?:\d{4}-)?\d{7}(?!\d))"
# The keyword may follow the number: 第201810123456.7号专利.
CHINESE_NUMBER_START = r"第(?=[\dA-Z,.]{6,16}[号號](?:发明|發明|实用新型|新型)?[专專]利)"
PATENT_NUMBER = re.compile(
    rf"{WORD_START}(?:(?:{PREFIX}[\s:#-]{{0,3}}+){{1,4}}"
    rf"|{KOREAN_NUMBER_START}|{CHINESE_NUMBER_START}){NUMBER}"
)
NEXT_PATENT_NUMBER = re.compile(rf"(?:[,;、]|,? and|,? or){SPACE}{NUMBER}(?! ?{UNIT})")
ANY_SERIAL_NUMBER = re.compile(SERIAL_NUMBER)
# Every serial number has one, so text without one needs no further search.
DIGIT_GROUP = re.compile(r"\d[, ]?\d{3}")
NON_DIGITS = re.compile(r"\D+")
YEAR_AND_ZEROS = re.compile(r"^((?:19|20)\d\d)0+")
KOREAN_TYPE_CODE = re.compile(r"^10(?=\d{7}$)|^[12]0(?=(?:19|20)\d{9}$)")
YEAR_RANGE = r"(?:19|20)\d\d[-/](?:19|20)\d\d"
ROUND_NUMBER = r"\d{3},000|\d{1,3},\d00,000"
# "IEC Publication 60601-1-2"
STANDARD_PART = r"\d{3,5}(?:-\d{1,2})+"
OTHER_NUMBER = re.compile(f"{YEAR_RANGE}|{ROUND_NUMBER}|{STANDARD_PART}")
MIN_DIGIT_COUNT = 6

COUNTER = "|".join(lexicon.counters for lexicon in LEXICONS.values())
FIGURE_NUMBER = r"(?P<number>\d{1,3}+)(?!\.?\d)(?:[A-Za-z](?![A-Za-z]))?"
# 图 ends a part's name, as in 特征图104 (feature map 104), unless one of these precedes it.
CITATION_PREFIXES = "如附见見照考阅閱合据據和与與及或至到在于於为為是由从從以将將对對中的之即"
NAME_AND_NUMERAL = rf"(?<=[一-鿿][图圖図])(?<![{CITATION_PREFIXES}].)\d\d"
# "A noise figure 3 dB lower", "a figure 8 coil"
COMMON_NOUN = r"(?<=noise figure)|(?<=\ba figure)"
FIGURE = re.compile(rf"(?:{FIGURE_KEYWORD})(?!{NAME_AND_NUMERAL}|{COMMON_NOUN})\s?{FIGURE_NUMBER}")
NEXT_FIGURE = re.compile(
    rf" ?(?:[-~、]|,? ?(?:{CONNECTOR_WORD})|,(?= ?\d++(?:,| and| or))) ?"
    rf"(?!\d++ (?:{UNIT})|\d++ ?(?:{COUNTER})){FIGURE_NUMBER}"
)


def normalize_serial_number(serial_number: str) -> str:
    """Drop what differs between spellings of one number: "2019/0012345" is "2019-12345"."""
    digits = KOREAN_TYPE_CODE.sub("", NON_DIGITS.sub("", serial_number))
    return YEAR_AND_ZEROS.sub(r"\1", digits).lstrip("0")


def is_serial_number(text: str) -> bool:
    return len(NON_DIGITS.sub("", text)) >= MIN_DIGIT_COUNT and not OTHER_NUMBER.fullmatch(text)


def find_listed_numbers(
    text: str, first_pattern: re.Pattern[str], next_pattern: re.Pattern[str]
) -> dict[Span, str]:
    """Return the `number` groups by span. "FIGS. 1-3" has the spans "FIGS. 1" and "3"."""
    numbers = {}
    index = 0
    while first := first_pattern.search(text, index):
        numbers[Span(*first.span())] = first["number"]
        index = first.end()
        while match := next_pattern.match(text, index):
            index = match.end()
            numbers[Span(match.start("number"), index)] = match["number"]
    return numbers


def find_serial_numbers(text: str) -> dict[Span, str]:
    """Return the normalized serial number of each patent citation, by the citation's span."""
    folded_text = fold_width(text)
    if not DIGIT_GROUP.search(folded_text):
        return {}
    numbers = find_listed_numbers(folded_text, PATENT_NUMBER, NEXT_PATENT_NUMBER)
    return {
        span: normalize_serial_number(number)
        for span, number in numbers.items()
        if is_serial_number(number)
    }


def find_patent_numbers(text: str) -> list[Span]:
    return list(find_serial_numbers(text))


@cache_in_scope
def collect_supplied_numbers(source: str) -> frozenset[str]:
    """Any number counts, since users often leave out the country code."""
    numbers = ANY_SERIAL_NUMBER.findall(fold_width(source))
    # A slash may be part of one number or may separate two.
    numbers += [piece for number in numbers for piece in number.split("/")]
    return frozenset(map(normalize_serial_number, filter(is_serial_number, numbers)))


def find_unsupplied_patent_numbers(text: str, source: str) -> list[Span]:
    """Return the patent citations in `text` whose serial numbers are not in `source`."""
    numbers = find_serial_numbers(text)
    if not numbers:
        return []
    supplied_numbers = collect_supplied_numbers(source)
    return [span for span, number in numbers.items() if number not in supplied_numbers]


def find_figure_numbers(text: str) -> dict[Span, int]:
    numbers = find_listed_numbers(fold_width(text), FIGURE, NEXT_FIGURE)
    return {span: int(number) for span, number in numbers.items()}


def find_missing_figures(text: str, figure_count: int) -> list[Span]:
    """Return the citations in `text` of figures outside 1 to `figure_count`."""
    numbers = find_figure_numbers(text)
    return [span for span, number in numbers.items() if not 1 <= number <= figure_count]
