"""Compares transitional phrases: "comprising" allows unlisted parts, "consisting of" does not."""

from collections.abc import Iterator

from wherein.patent.languages import Language
from wherein.patent.text.folding import fold_characters
from wherein.patent.text.spans import Span
from wherein.patent.translation import Direction, Segment, SegmentKind
from wherein.patent.translation_checks.findings import (
    SegmentFinding,
    SegmentFindingCode,
    create_segment_finding,
)
from wherein.patent.translation_checks.references import SegmentReferences
from wherein.patent.translation_checks.vocabulary import VOCABULARIES, TransitionClass

OPEN, CLOSED, PARTLY_CLOSED = TransitionClass


class Transitions:
    """The transitional phrases of one text."""

    def __init__(self, text: str, language: Language) -> None:
        self.text = fold_characters(text)
        self.vocabulary = VOCABULARIES[language]
        self.spans = {
            transition_class: [
                Span(*match.span()) for match in patterns.standard.finditer(self.text)
            ]
            for transition_class, patterns in self.vocabulary.transitions.items()
        }

    def get_first_span(self, *classes: TransitionClass) -> Span | None:
        return next((span for item in classes for span in self.spans[item]), None)

    def count_possible(self, transition_class: TransitionClass) -> int:
        equivalent = self.vocabulary.transitions[transition_class].equivalent
        return len(self.spans[transition_class]) + len(equivalent.findall(self.text))

    def has_unmatched(self, transition_class: TransitionClass, other: "Transitions") -> bool:
        """Whether this text has more phrases of the class than `other` can account for."""
        count = len(self.spans[transition_class])
        return count > 0 and count > other.count_possible(transition_class)

    def is_more_closed(self, other: "Transitions") -> bool:
        if len(self.spans[CLOSED]) <= len(other.spans[CLOSED]):
            return False
        is_unambiguous = self.vocabulary.is_closed_transition_unambiguous
        return other.has_unmatched(OPEN, self) or (
            self.has_unmatched(CLOSED, other)
            and (is_unambiguous or len(other.spans[OPEN]) > len(self.spans[OPEN]))
        )


def check_transitions(
    segment: Segment, direction: Direction, references: SegmentReferences
) -> Iterator[SegmentFinding]:
    is_independent_claim = segment.kind is SegmentKind.CLAIM and not references.source
    source = Transitions(segment.source_text, direction.source)
    target = Transitions(segment.text, direction.target)
    if source.has_unmatched(PARTLY_CLOSED, target) or target.has_unmatched(PARTLY_CLOSED, source):
        code = SegmentFindingCode.CHANGED_TRANSITION
        classes = (PARTLY_CLOSED, CLOSED, OPEN)
        spans = source.get_first_span(*classes), target.get_first_span(*classes)
    elif source.is_more_closed(target):
        code = SegmentFindingCode.BROADENED_TRANSITION
        spans = source.get_first_span(CLOSED), target.get_first_span(OPEN)
    elif target.is_more_closed(source):
        code = SegmentFindingCode.NARROWED_TRANSITION
        spans = source.get_first_span(OPEN), target.get_first_span(CLOSED)
    elif is_independent_claim and source.spans[OPEN] and not target.count_possible(OPEN):
        code = SegmentFindingCode.NARROWED_TRANSITION
        spans = source.get_first_span(OPEN), None
    else:
        return
    yield create_segment_finding(code, segment, *spans)
