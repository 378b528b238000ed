"""Rewrites the claim references in a text after claims were added, moved or deleted."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import replace
from itertools import groupby, pairwise

from wherein.patent.claims.references import (
    ClaimReference,
    Connector,
    ReferenceKind,
    expand_numbers,
    find_claim_references,
)
from wherein.patent.languages import Language
from wherein.patent.layout import FULL_WIDTH_DIGITS
from wherein.patent.lexicons import LEXICONS
from wherein.patent.text.spans import Span, replace_spans

NumberMap = Mapping[int, Sequence[int]]

MIN_RANGE_LENGTH = 3
ENGLISH_KEYWORD = re.compile(r"(claim)s?(?=\s*$)", re.IGNORECASE)
ORDINAL_PREFIX = re.compile(r"第\s*$")


def renumber_references(
    text: str, language: Language, number_map: NumberMap, claim_number: int | None = None
) -> str:
    """Replace each cited number with its numbers in `number_map`; unmapped numbers stay.

    `claim_number` is the old number of the claim that `text` belongs to. With it, a reference
    such as "any preceding claim" is written out in numbers if its meaning would change.
    Raises ValueError if `number_map` leaves a reference with no number.
    """
    replacements = []
    for reference in find_claim_references(text, language):
        if reference.kind is ReferenceKind.NUMBERED:
            replacements += list_replacements(reference, language, number_map)
        elif claim_number is not None:
            numbers = map_numbers(reference.resolve_numbers(claim_number), number_map)
            new_claim_number = map_numbers([claim_number], number_map)[0]
            if numbers and numbers != list(reference.resolve_numbers(new_claim_number)):
                replacements.append((reference.span, format_reference(numbers, language)))
    return replace_spans(text, replacements)


def format_reference(numbers: list[int], language: Language) -> str:
    """Cite the ascending `numbers` in the usual style of `language`: "claim 1 or 2"."""
    [style] = find_claim_references(LEXICONS[language].reference_wording.example, language)
    return format_in_style(numbers, style, language)


def map_numbers(numbers: Sequence[int], number_map: NumberMap) -> list[int]:
    return sorted({mapped for number in numbers for mapped in number_map.get(number, [number])})


def list_replacements(
    reference: ClaimReference, language: Language, number_map: NumberMap
) -> list[tuple[Span, str]]:
    """Replace only the digits where that gives the mapped numbers, or else the whole phrase."""
    numbers = map_numbers(reference.numbers, number_map)
    if not numbers:
        raise ValueError(f"number_map maps all of the cited claims {reference.numbers} to nothing")
    if numbers == reference.numbers:
        return []
    substituted = [
        replace(cited, value=min(number_map.get(cited.value, [cited.value]), default=0))
        for cited in reference.cited_numbers
    ]
    is_ascending = all(left.value < right.value for left, right in pairwise(substituted))
    if is_ascending and expand_numbers(substituted) == numbers:
        return [(cited.span, format_number(cited.value, reference)) for cited in substituted]
    return [(reference.span, format_in_style(numbers, reference, language))]


def format_number(number: int, style: ClaimReference) -> str:
    is_full_width = style.cited_numbers[0].is_full_width
    return str(number).translate(FULL_WIDTH_DIGITS) if is_full_width else str(number)


def group_ranges(numbers: list[int]) -> list[list[int]]:
    """Return single numbers and the two ends of ranges: 1, 2, 3, 5 gives [1, 3] and [5]."""
    groups = []
    for _, pairs in groupby(enumerate(numbers), key=lambda pair: pair[1] - pair[0]):
        run = [number for _, number in pairs]
        is_range = len(run) >= MIN_RANGE_LENGTH
        groups += [[run[0], run[-1]]] if is_range else [[number] for number in run]
    return groups


def choose_prefixes(style: ClaimReference, language: Language, is_plural: bool) -> tuple[str, str]:
    """Return the text before the first number, and the text before each later number."""
    first, last = style.cited_numbers[0], style.cited_numbers[-1]
    if language is Language.KO:
        later_prefix = first.prefix
    elif first is not last:
        later_prefix = last.prefix
    else:
        later_prefix = "".join(ORDINAL_PREFIX.findall(first.prefix))
    return ENGLISH_KEYWORD.sub(r"\1s" if is_plural else r"\1", first.prefix), later_prefix


def format_in_style(numbers: list[int], style: ClaimReference, language: Language) -> str:
    """Cite `numbers` with the words of `style`, and the language's usual words for the rest."""
    lexicon = LEXICONS[language]
    wording = lexicon.reference_wording
    connectors = {cited.connector: cited.connector_text for cited in style.cited_numbers[1:]}
    is_plain_list = bool(connectors) and Connector.RANGE not in connectors
    groups = [[number] for number in numbers] if is_plain_list else group_ranges(numbers)
    has_range = len(groups) < len(numbers)
    needs_selector = has_range and (len(groups) > 1 or not connectors)
    selector = style.selector if len(numbers) > 1 else ""
    if needs_selector and not selector:
        selector = wording.selector
    first_prefix, later_prefix = choose_prefixes(style, language, has_range or bool(selector))

    def format_item(number: int) -> str:
        prefix = first_prefix if number == numbers[0] else later_prefix
        return prefix + format_number(number, style) + style.cited_numbers[-1].suffix

    range_connector = connectors.get(Connector.RANGE, wording.range_connector)
    *items, phrase = (range_connector.join(map(format_item, group)) for group in groups)
    if items:
        last_connector = connectors.get(Connector.OR) or connectors.get(Connector.AND)
        comma = connectors.get(Connector.COMMA, wording.comma)
        phrase = comma.join(items) + (last_connector or wording.last_connector) + phrase
    return selector + phrase if lexicon.references.is_selector_first else phrase + selector
