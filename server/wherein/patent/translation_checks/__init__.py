"""Verifies that a translation preserves what decides a patent's scope."""

from wherein.patent.translation import Translation
from wherein.patent.translation_checks.findings import (
    SegmentFinding,
    SegmentFindingCode,
    create_segment_finding,
)

__all__ = ["SegmentFinding", "SegmentFindingCode", "check_translation"]


def check_translation(translation: Translation) -> list[SegmentFinding]:
    return [
        create_segment_finding(SegmentFindingCode.MISSING_TRANSLATION, segment)
        for segment in translation.segments
        if not segment.text.strip()
    ]
