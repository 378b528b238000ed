"""Finds the references to other claims in the text of a claim."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache

from wherein.patent.languages import Language
from wherein.patent.lexicons import LEXICONS
from wherein.patent.quantities.units import UNIT
from wherein.patent.text.folding import fold_width
from wherein.patent.text.patterns import SPACE, WORD_START
from wherein.patent.text.spans import Span

# Bounds the work per claim, so that "claims 1-999999999" costs no more than a real range.
MAX_PARENT_COUNT = 300
NUMBER = r"\d{1,9}+(?!\d)"
# OCR often reads "claim 1" as "claim I" or "claim l".
MISREAD_ONE = r"(?<=\s)(?-i:[Il])(?=[\s,])"


class ReferenceKind(Enum):
    NUMBERED = auto()
    ALL_PRECEDING = auto()
    PREVIOUS = auto()


class Connector(Enum):
    """The values are the names of the groups in `Grammar.next_number`."""

    RANGE = "range"
    OR = "or"
    AND = "and"
    COMMA = "comma"


@dataclass(frozen=True)
class CitedNumber:
    """A number as written. In "제1항 또는 제2항", the second has a connector, prefix and suffix."""

    value: int
    span: Span
    is_full_width: bool
    prefix: str
    suffix: str
    connector: Connector | None = None
    connector_text: str = ""


@dataclass(frozen=True)
class ClaimReference:
    """`span` covers the whole phrase, such as "any one of claims 1 to 3"."""

    span: Span
    kind: ReferenceKind
    cited_numbers: tuple[CitedNumber, ...] = ()
    selector: str = ""

    @property
    def connectors(self) -> set[Connector]:
        return {cited.connector for cited in self.cited_numbers if cited.connector}

    @property
    def is_conjunctive(self) -> bool:
        """True for "claims 1 and 2", but not for "one of claims 1 and 2"."""
        return Connector.AND in self.connectors and not self.selector

    @property
    def numbers(self) -> list[int]:
        """The cited numbers in ascending order, with ranges expanded. Empty unless NUMBERED."""
        return expand_numbers(self.cited_numbers)

    def resolve_numbers(self, claim_number: int) -> Sequence[int]:
        """Return the numbers that this reference means in the claim numbered `claim_number`."""
        if self.kind is ReferenceKind.NUMBERED:
            return self.numbers
        parent_count = 1 if self.kind is ReferenceKind.PREVIOUS else MAX_PARENT_COUNT
        return range(max(1, claim_number - parent_count), claim_number)


@dataclass(frozen=True)
class Grammar:
    start: re.Pattern[str]
    next_number: re.Pattern[str]
    selector: re.Pattern[str]


@cache
def compile_grammar(language: Language) -> Grammar:
    lexicon = LEXICONS[language]
    words = lexicon.references
    suffix = rf"(?P<suffix>(?:{SPACE}(?:{words.number_suffix}))?)"
    leading_selector = f"(?:{words.selector})?" if words.is_selector_first else ""
    start = (
        rf"(?P<selector>{leading_selector})(?P<prefix>(?:{words.keyword}){SPACE})"
        rf"(?P<number>{NUMBER}|{MISREAD_ONE}){suffix}"
        rf"|(?>(?P<all>{words.all_preceding_claims})|{words.previous_claim})(?!{SPACE}\d)"
    )
    comma = rf"[,、]{SPACE}"
    connector = (
        rf"(?P<range>[-~]++|{words.range_connector})"
        rf"|(?:{comma})?(?:(?P<and>{words.and_connector})|(?P<or>{words.or_connector}))"
        rf"|(?P<comma>{comma})"
    )
    # "Claim 1 and 5 to 10% of a filler" and "claim 1, 2-propanol" cite claim 1 only.
    upper_bound = rf"{SPACE}(?:[-~]|{words.range_connector}){SPACE}[\d.]++"
    quantity = rf"\.\d|-[a-z(]|(?:{upper_bound})?{SPACE}(?:(?-i:{UNIT})|{lexicon.counters})"
    next_number = (
        rf"(?P<connector>{SPACE}(?:{connector}){SPACE})"
        rf"(?P<prefix>(?:(?:{words.keyword}|{words.number_prefix}){SPACE})?)"
        rf"(?P<number>{NUMBER})(?!{quantity}){suffix}"
    )
    return Grammar(
        start=re.compile(f"{WORD_START}(?:{start})", re.IGNORECASE),
        next_number=re.compile(next_number, re.IGNORECASE),
        selector=re.compile("" if words.is_selector_first else words.selector),
    )


def expand_numbers(cited_numbers: Iterable[CitedNumber]) -> list[int]:
    """Expand ranges. One that would pass MAX_PARENT_COUNT contributes only its two ends."""
    numbers: set[int] = set()
    previous = 0
    for cited in cited_numbers:
        first, last = sorted((previous, cited.value))
        if cited.connector is Connector.RANGE and len(numbers) + last - first <= MAX_PARENT_COUNT:
            numbers.update(range(first, last))
        numbers.add(cited.value)
        previous = cited.value
    return sorted(numbers)


def get_original_text(text: str, match: re.Match[str], group: str) -> str:
    """Return the part of `text` that `group` matched in the folded copy of `text`."""
    return text[match.start(group) : match.end(group)]


def read_cited_number(text: str, match: re.Match[str], connector: Connector | None) -> CitedNumber:
    return CitedNumber(
        value=int(match["number"]) if match["number"].isdigit() else 1,
        span=Span(*match.span("number")),
        is_full_width=not get_original_text(text, match, "number").isascii(),
        prefix=get_original_text(text, match, "prefix"),
        suffix=get_original_text(text, match, "suffix"),
        connector=connector,
        connector_text=get_original_text(text, match, "connector") if connector else "",
    )


def read_reference(text: str, start: re.Match[str], grammar: Grammar) -> ClaimReference:
    if start["number"] is None:
        kind = ReferenceKind.ALL_PRECEDING if start["all"] else ReferenceKind.PREVIOUS
        return ClaimReference(Span(*start.span()), kind)
    cited_numbers = [read_cited_number(text, start, None)]
    end = start.end()
    while match := grammar.next_number.match(start.string, end):
        connector = next(connector for connector in Connector if match[connector.value])
        cited_numbers.append(read_cited_number(text, match, connector))
        end = match.end()
    selector = get_original_text(text, start, "selector")
    if match := grammar.selector.match(start.string, end):
        selector += text[end : match.end()]
        end = match.end()
    span = Span(start.start(), end)
    return ClaimReference(span, ReferenceKind.NUMBERED, tuple(cited_numbers), selector)


def find_claim_references(text: str, language: Language) -> list[ClaimReference]:
    grammar = compile_grammar(language)
    folded_text = fold_width(text)
    references = []
    index = 0
    while start := grammar.start.search(folded_text, index):
        references.append(read_reference(text, start, grammar))
        index = references[-1].span.end
    return references


def get_parent_numbers(text: str, language: Language, claim_number: int) -> list[int]:
    """Return, in ascending order, the numbers that `text` cites, up to MAX_PARENT_COUNT."""
    numbers: set[int] = set()
    for reference in find_claim_references(text, language):
        numbers.update(reference.resolve_numbers(claim_number))
        if len(numbers) >= MAX_PARENT_COUNT:
            break
    return sorted(numbers)[:MAX_PARENT_COUNT]


def has_new_subject(text: str, language: Language) -> bool:
    """Whether the claim opens as an independent claim does, whatever it cites."""
    return bool(re.match(LEXICONS[language].new_subject, text))
