"""Compares the numbers, reference numerals and units of a segment's two texts."""

import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from itertools import zip_longest

from wherein.patent.claims.references import ClaimReference
from wherein.patent.languages import Language
from wherein.patent.quantities.measurements import (
    NUMBER,
    Measurement,
    find_measurements,
    parse_number,
)
from wherein.patent.quantities.units import UNITS
from wherein.patent.text.folding import fold_width
from wherein.patent.text.spans import Span
from wherein.patent.translation import Direction, Segment
from wherein.patent.translation_checks.digit_numbers import find_digit_numbers
from wherein.patent.translation_checks.findings import (
    SegmentFinding,
    SegmentFindingCode,
    create_segment_finding,
)
from wherein.patent.translation_checks.number_mentions import Notation, NumberMention
from wherein.patent.translation_checks.references import SegmentReferences
from wherein.patent.translation_checks.spelled_numbers import find_spelled_numbers


def exclude_mentions(mentions: Iterable[NumberMention], spans: list[Span]) -> list[NumberMention]:
    excluded_indexes = {index for span in spans for index in range(*span)}
    return [mention for mention in mentions if mention.span.start not in excluded_indexes]


def find_numbers(
    text: str, language: Language, references: Sequence[ClaimReference]
) -> list[NumberMention]:
    """Return the numbers outside `references`, which have a check of their own."""
    folded_text = fold_width(text)
    digit_numbers = list(find_digit_numbers(folded_text, language))
    spelled_numbers = exclude_mentions(
        find_spelled_numbers(folded_text, language), [mention.span for mention in digit_numbers]
    )
    return exclude_mentions(digit_numbers + spelled_numbers, [item.span for item in references])


def find_unmatched_spans(
    mentions: Sequence[NumberMention], others: Sequence[NumberMention]
) -> dict[Notation, list[Span]]:
    """Return the first mention of each number that `others` lack.

    Counts are not compared, because languages repeat a part's name at different rates.
    """
    known_values = {value for other in others for reading in other.readings for value in reading}
    spans: dict[Notation, dict[frozenset[str], Span]] = {notation: {} for notation in Notation}
    for mention in mentions:
        if not any(reading <= known_values for reading in mention.readings):
            spans[mention.notation].setdefault(frozenset(mention.readings[0]), mention.span)
    return {notation: list(by_value.values()) for notation, by_value in spans.items()}


def check_numbers(
    segment: Segment, direction: Direction, references: SegmentReferences
) -> Iterator[SegmentFinding]:
    source_numbers = find_numbers(segment.source_text, direction.source, references.source)
    target_numbers = find_numbers(segment.text, direction.target, references.target)
    missing = find_unmatched_spans(source_numbers, target_numbers)
    added = find_unmatched_spans(target_numbers, source_numbers)
    for source_span, span in zip_longest(missing[Notation.DIGITS], added[Notation.DIGITS]):
        if source_span and span:
            code = SegmentFindingCode.CHANGED_NUMBER
        else:
            code = SegmentFindingCode.ADDED_NUMBER if span else SegmentFindingCode.MISSING_NUMBER
        yield create_segment_finding(code, segment, source_span, span)
    for notation in (Notation.COUNT, Notation.ORDINAL, Notation.INDEX):
        for spans in zip(missing[notation], added[notation], strict=False):
            yield create_segment_finding(SegmentFindingCode.CHANGED_NUMBER, segment, *spans)


def index_measurements(text: str) -> dict[tuple[str, ...], list[Measurement]]:
    """Group the measurements that a translation must not exchange.

    Their numbers are equal, and so is their dimension (5 mm, 5 centimeters) unless both units are
    symbols (5 mg, 5 mL). A unit's name may have several dimensions: 3度 is also "3 times".
    """
    groups: dict[tuple[str, ...], list[Measurement]] = {}
    for measurement in find_measurements(text):
        numbers = NUMBER.findall(fold_width(text[slice(*measurement.span)]))
        values = [str(parse_number(number)) for number in numbers]
        dimensions = {quantity.dimension for quantity in measurement.quantities}
        groups.setdefault((*values, *dimensions), []).append(measurement)
        if unicodedata.normalize("NFKC", measurement.unit_spelling) in UNITS:
            groups.setdefault((*values, "symbol"), []).append(measurement)
    return groups


def check_units(segment: Segment) -> Iterator[SegmentFinding]:
    source_groups = index_measurements(segment.source_text)
    if not source_groups:
        return
    changed_spans = {}
    for key, measurements in index_measurements(segment.text).items():
        originals = source_groups.get(key, [])
        expected_quantities = {original.quantities for original in originals}
        if originals and expected_quantities.isdisjoint(item.quantities for item in measurements):
            changed_spans[measurements[0].span] = originals[0].span
    for span, source_span in changed_spans.items():
        yield create_segment_finding(SegmentFindingCode.CHANGED_NUMBER, segment, source_span, span)
