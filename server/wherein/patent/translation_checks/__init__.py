"""Verifies that a translation preserves what decides a patent's scope."""

import hashlib

from wherein.patent.caching import open_cache_scope
from wherein.patent.translation import Segment, Translation
from wherein.patent.translation_checks.coverage import check_length, check_script, find_untranslated
from wherein.patent.translation_checks.findings import SegmentFinding, SegmentFindingCode
from wherein.patent.translation_checks.numbers import check_numbers, check_units
from wherein.patent.translation_checks.references import check_references, find_segment_references
from wherein.patent.translation_checks.terms import TermChecker
from wherein.patent.translation_checks.transitions import check_transitions

__all__ = ["SegmentFinding", "SegmentFindingCode", "check_translation"]

# A segment with more findings needs a new translation, not a longer list.
MAX_FINDINGS_PER_SEGMENT = 8

# Every save checks the whole document, so segments that had no findings are skipped. Only their
# digests are kept, because the user's text must not stay in the process.
MAX_CLEAN_DIGEST_COUNT = 50_000
clean_segment_digests: set[str] = set()


def check_segment(segment: Segment, term_checker: TermChecker) -> list[SegmentFinding]:
    direction = term_checker.direction
    if finding := find_untranslated(segment, direction):
        return [finding]
    references = find_segment_references(segment, direction)
    findings = [
        *check_length(segment, direction),
        *check_script(segment, direction),
        *check_references(segment, references),
        *check_transitions(segment, direction, references),
        *check_numbers(segment, direction, references),
        *check_units(segment),
        *term_checker.check_segment(segment),
    ]
    return findings[:MAX_FINDINGS_PER_SEGMENT]


@open_cache_scope()
def check_translation(translation: Translation) -> list[SegmentFinding]:
    """Return the findings in the order of the segments."""
    term_checker = TermChecker(translation.glossary, translation.direction)
    shared_json = translation.model_dump_json(exclude={"segments"})
    if len(clean_segment_digests) > MAX_CLEAN_DIGEST_COUNT:
        clean_segment_digests.clear()
    findings = []
    for segment in translation.segments:
        digest = hashlib.sha256((shared_json + segment.model_dump_json()).encode()).hexdigest()
        if digest in clean_segment_digests:
            continue
        if segment_findings := check_segment(segment, term_checker):
            findings += segment_findings
        else:
            clean_segment_digests.add(digest)
    return findings
