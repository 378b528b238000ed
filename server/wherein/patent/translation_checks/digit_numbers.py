"""Finds the numbers that are written in digits."""

import re
import unicodedata
from collections.abc import Iterator
from decimal import Decimal
from functools import cache

from wherein.patent.languages import Language
from wherein.patent.lexicons import LEXICONS
from wherein.patent.quantities.number_words import ERA_OFFSETS, MULTIPLIERS, combine_values
from wherein.patent.text.patterns import NO_MATCH, match_cjk_words
from wherein.patent.text.spans import Span
from wherein.patent.translation_checks.number_mentions import Notation, NumberMention
from wherein.patent.translation_checks.vocabulary import VOCABULARIES

MULTIPLIER = f"(?:{'|'.join(MULTIPLIERS)})"
# Text from a PDF may have a stray space before a decimal point: "0 .5".
DIGITS = r"(?:(?<![^\s(])\.)?[0-9]{1,30}+(?:(?: ?\.|,| (?=000))[0-9]{1,30}+){0,30}+"
# "3 million", 1万5000, 1만 5천
SCALE = rf"(?: ?{MULTIPLIER}{{1,2}}(?:[0-9]{{1,4}}| [0-9]{{1,4}}(?={MULTIPLIER}))?){{1,3}}"
# The start of a range may share the scale of its end: "3 to 5 million".
RANGE_END = rf" ?(?:[-~至到]|to|and|から|내지) ?[0-9.]{{1,9}} ?(?P<range_scale>{MULTIPLIER})"
# The other multipliers also start words: 千克 is a kilogram, and 만 is "only".
CERTAIN_SCALE = re.compile(r" ?(?:[a-z]|[十百千]?[万萬亿億억](?![向能]))")
SIGN = r"(?:-|minus |negative |零下|[负負]|マイナス|영하 ?|마이너스 ?)"
GROUPED_DIGITS = re.compile(r"[1-9]\d{0,2}(?:[, ]\d{3})+(?:\.\d+)?")
DECIMAL_COMMA = re.compile(r"\d+,\d+")
LEADING_ZEROS = re.compile(r"^0+(?=\d)")
SCALED_PART = re.compile(rf"\d*\.?\d+|{MULTIPLIER}")
# A hyphen is certainly a minus sign before these units, unless it follows the start of a range.
NEGATIVE_QUANTITY = re.compile(
    r"(?<![\dA-Za-z°℃.)\n])(?<![\d°℃CFVB.] )-[\d.]+ ?(?:[°℃]|dB|V\b)", re.ASCII
)
# After a number, any other letter makes a reference numeral, such as 12a.
UNIT_LETTERS = set("ACDFGHJKLMNTVWXghlmstx")
SMALL_DIGITS = re.compile(r"[⁰¹²³⁴-⁹]+|[₀-₉]+|[①-⑳]")


@cache
def compile_number(language: Language) -> re.Pattern[str]:
    figure = f"(?i:{LEXICONS[language].figure_keyword}) ?"
    return re.compile(
        rf"(?:(?P<era>{'|'.join(ERA_OFFSETS)}) ?|(?P<figure>{figure})|(?P<sign>{SIGN}))?"
        rf"(?P<number>(?P<digits>{DIGITS})(?P<scale>{SCALE})?)"
        rf"(?=(?P<gap> ?)(?P<letter>[A-Za-z])(?![A-Za-z])|{RANGE_END}|)"
    )


@cache
def compile_notations(language: Language) -> dict[Notation, re.Pattern[str]]:
    """Return the contexts in which a correct translation may have no digit, or a new one."""
    vocabulary = VOCABULARIES[language]
    counter, suffix = (
        match_cjk_words(words) if words else NO_MATCH
        for words in (vocabulary.counters, vocabulary.compound_suffixes)
    )
    rate = r"1[^\d\s]{1,4} ?(?:あたり|当た?り|ごと|毎|당|마다)|1[日일] ?\d"
    numerator = r"1/[2-9](?!\d)|(?:(?<=分の)|(?<=분의 ))1(?!\d)"
    return {
        Notation.IMPLIED: re.compile(rf"\d{suffix}|[23]-?D(?![A-Za-z])|{rate}|{numerator}"),
        Notation.COUNT: re.compile(rf"[12] ?{counter}"),
        Notation.INDEX: re.compile(r"(?<=[A-Za-z])\d(?!\.?\d)"),
    }


def normalize_digits(digits: str) -> str:
    """Trailing zeros stay, because they state a precision: 1.50 is not 1.5."""
    return LEADING_ZEROS.sub("", f"0{digits}")


def list_digit_readings(digits: str) -> list[set[str]]:
    compact_digits = digits.replace(" ", "")
    items = compact_digits.split(",")
    # Two periods make a date or a section number.
    parts = [
        part for item in items for part in (item.split(".") if item.count(".") > 1 else [item])
    ]
    list_reading = set(map(normalize_digits, parts))
    if GROUPED_DIGITS.fullmatch(digits):
        may_be_list = not any(item.startswith("0") for item in items)
        return [{"".join(items)}, list_reading] if may_be_list else [{"".join(items)}]
    if DECIMAL_COMMA.fullmatch(digits):
        return [list_reading, {digits.replace(",", ".")}]
    return [list_reading]


def has_numeral_letter(match: re.Match[str]) -> bool:
    is_attached = bool(match["letter"]) and not match["gap"] and match["number"].isdigit()
    return is_attached and (bool(match["figure"]) or match["letter"] not in UNIT_LETTERS)


def is_negative(match: re.Match[str]) -> bool:
    return bool(match["sign"] and NEGATIVE_QUANTITY.match(match.string, match.start()))


def list_readings(match: re.Match[str]) -> list[set[str]]:
    digits = match["digits"]
    lettered_reading = {f"{digits}{match['letter']}".lower()}
    if has_numeral_letter(match):
        return [lettered_reading]
    if is_negative(match):
        return [{f"-{digits}"}]
    readings = [] if CERTAIN_SCALE.match(match["scale"] or "") else list_digit_readings(digits)
    if match["letter"]:
        readings.append(lettered_reading)
    if match["sign"]:
        readings.append({f"-{digits}"})
    if match["era"] and digits.isdigit():
        readings.append({str(ERA_OFFSETS[match["era"]] + int(digits))})
    if scale := match["scale"] or match["range_scale"]:
        parts = SCALED_PART.findall(digits.replace(",", "") + scale)
        readings.append({combine_values(MULTIPLIERS.get(part) or Decimal(part) for part in parts)})
    return readings


def get_notation(match: re.Match[str], language: Language) -> Notation:
    if not match["figure"]:
        for notation, pattern in compile_notations(language).items():
            if pattern.match(match.string, match.start("number")):
                return notation
    return Notation.DIGITS


def find_digit_numbers(folded_text: str, language: Language) -> Iterator[NumberMention]:
    for match in compile_number(language).finditer(folded_text):
        end = match.end("letter" if has_numeral_letter(match) else "number")
        span = Span(match.start("sign" if is_negative(match) else "number"), end)
        yield NumberMention(span, get_notation(match, language), list_readings(match))
    for match in SMALL_DIGITS.finditer(folded_text):
        value = unicodedata.normalize("NFKC", match[0])
        yield NumberMention(Span(*match.span()), Notation.INDEX, [{value}])
