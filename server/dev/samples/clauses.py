"""Selects real passages of a user's text, so that the quotes in a sample reply verify."""

import re

from wherein.patent.text.sentences import CLAUSE_BOUNDARY

LEADING_CONJUNCTION = re.compile(r"^\s*(?:and\s|wherein\s|以及|其中|및\s)?")
# In UTF-8 bytes, which weigh a CJK character like a few letters.
MIN_CLAUSE_BYTES = 36
MAX_QUOTE_LENGTH = 160


def list_clauses(text: str) -> list[str]:
    """Return the clauses that are long enough to quote, or else all of `text` as one."""
    clauses = [
        LEADING_CONJUNCTION.sub("", clause).strip() for clause in CLAUSE_BOUNDARY.split(text)
    ]
    long_clauses = [clause for clause in clauses if len(clause.encode()) >= MIN_CLAUSE_BYTES]
    return [clause[:MAX_QUOTE_LENGTH] for clause in long_clauses or [text]]
