from typing import NamedTuple

from wherein.patent.translation import SegmentKind


class Passage(NamedTuple):
    """A segment's source, before it has an ID and a translation."""

    kind: SegmentKind
    text: str
    label: str = ""
    number: int | None = None
