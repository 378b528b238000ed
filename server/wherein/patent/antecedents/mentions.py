"""What a language's rules extract from one claim. A key is a normalized term, or part of one."""

from collections.abc import Sequence
from typing import NamedTuple

from wherein.patent.terms.key_index import Units
from wherein.patent.text.spans import Span


class BackReference(NamedTuple):
    span: Span  # Includes the marker.
    term: str
    suggestion: str
    # The reference has an antecedent when all keys of any one alternative are introduced.
    alternatives: Sequence[Sequence[Units]]

    @property
    def keys(self) -> set[Units]:
        return {key for keys in self.alternatives for key in keys}


class ClaimMentions(NamedTuple):
    references: list[BackReference]
    # The index in the claim's text at which each key is first mentioned. A back-reference is a
    # mention too, so a missing term is reported once and not at every later use.
    first_indexes: dict[Units, int]
