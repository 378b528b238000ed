"""Checks that each glossary term keeps its translation and its reference numeral."""

import re
from collections.abc import Iterator, Sequence

from wherein.patent.languages import Language
from wherein.patent.text.folding import fold_width
from wherein.patent.text.spans import Span
from wherein.patent.translation import Direction, GlossaryEntry, Segment
from wherein.patent.translation_checks.findings import (
    SegmentFinding,
    SegmentFindingCode,
    create_segment_finding,
)
from wherein.patent.translation_checks.term_index import TermIndex, build_term_key
from wherein.patent.translation_checks.vocabulary import VOCABULARIES

NUMERAL = re.compile(r" ?\(?(\d{1,4}+[a-z]?)(?![A-Za-z\d]|\.\d)")
DETERMINER = re.compile(r"\b(?:an?|the|said|each|first|second|third|of|one|two)\s\Z", re.IGNORECASE)
MAX_DETERMINER_LENGTH = 8
KATAKANA_PAIR = re.compile(r"[ァ-ヺー]{2}")

Mentions = Sequence[tuple[str, Span]]


def is_whole_noun(text: str, span: Span, language: Language) -> bool:
    """Exclude a possible English verb ("it locks") or part of a longer word (ピン in ピンチ)."""
    start, end = span
    if language is Language.EN:
        return bool(
            not text[start:end].isalpha()
            or DETERMINER.search(text, max(0, start - MAX_DETERMINER_LENGTH), start)
            or NUMERAL.match(text, end)
        )
    splits_word = any(index > 0 and KATAKANA_PAIR.match(text, index - 1) for index in span)
    return end - start > 1 and not splits_word


def collect_numerals(text: str, mentions: Mentions) -> dict[str, dict[str, Span]]:
    """Return the numerals that follow each term, with the span of the term and the numeral."""
    folded_text = fold_width(text)
    numerals: dict[str, dict[str, Span]] = {}
    for term, span in mentions:
        if match := NUMERAL.match(folded_text, span.end):
            end = match.end() + ("(" in match[0] and folded_text.startswith(")", match.end()))
            numerals.setdefault(term, {}).setdefault(match[1], Span(span.start, end))
    return numerals


class TermChecker:
    """Compiles a glossary once for all the segments of a translation."""

    def __init__(self, glossary: Sequence[GlossaryEntry], direction: Direction) -> None:
        self.direction = direction
        self.target_terms = {entry.source_term: entry.target_term for entry in glossary}
        self.regional_terms = VOCABULARIES[direction.target].regional_terms
        self.source_index = TermIndex(self.target_terms, direction.source)
        self.target_index = TermIndex(self.target_terms.values(), direction.target)
        self.regional_index = TermIndex(self.regional_terms, direction.target)

    def check_segment(self, segment: Segment) -> Iterator[SegmentFinding]:
        mentions = list(self.source_index.find_terms(segment.source_text))
        yield from self.check_glossary(segment, mentions)
        yield from self.check_numerals(segment, mentions)
        for term, span in dict(self.regional_index.find_terms(segment.text)).items():
            code = SegmentFindingCode.REGIONAL_TERM
            yield create_segment_finding(code, segment, None, span, self.regional_terms[term])

    def check_glossary(self, segment: Segment, mentions: Mentions) -> Iterator[SegmentFinding]:
        source, target = self.direction
        first_spans: dict[str, Span] = {}
        for term, span in mentions:
            if term not in first_spans and is_whole_noun(segment.source_text, span, source):
                first_spans[term] = span
        text_key = build_term_key(segment.text, target)
        for term, span in first_spans.items():
            if build_term_key(self.target_terms[term], target) not in text_key:
                code = SegmentFindingCode.MISSING_TERM
                yield create_segment_finding(code, segment, span, None, self.target_terms[term])

    def check_numerals(self, segment: Segment, mentions: Mentions) -> Iterator[SegmentFinding]:
        """Find a part that has another part's numeral, which comparing the numbers cannot."""
        translated_mentions = [(self.target_terms[term], span) for term, span in mentions]
        expected = collect_numerals(segment.source_text, translated_mentions)
        if len(expected) < 2:
            return
        owners = {numeral: term for term, numerals in expected.items() for numeral in numerals}
        actual = collect_numerals(segment.text, list(self.target_index.find_terms(segment.text)))
        for term, expected_spans in expected.items():
            for numeral, span in actual.get(term, {}).items():
                # "The sleeve 120" may abbreviate "the locking sleeve 120".
                if numeral not in expected_spans and term not in owners.get(numeral, term):
                    source_span = next(iter(expected_spans.values()))
                    code = SegmentFindingCode.CHANGED_NUMBER
                    yield create_segment_finding(code, segment, source_span, span)
