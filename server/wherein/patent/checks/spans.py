import re

from wherein.patent.findings import Span

OPENING = re.compile(r"[^,:;.，：；、。\n]{0,80}(?!(?<=[A-Za-z])[A-Za-z])")


def find_opening_span(text: str) -> Span:
    """Return the first phrase of `text`, which marks a finding about a whole block."""
    match = OPENING.match(text)
    return Span(0, match.end() if match else 0)
