"""The format-independent content of an export."""

import re
from dataclasses import dataclass
from enum import Enum, auto

# XML 1.0, and therefore Word, cannot represent most of these.
CONTROL_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f-\x9f\ufffe\uffff]")


class ElementKind(Enum):
    # The heading of the description, the claims, the abstract or the drawings. It starts a page.
    DOCUMENT_HEADING = auto()
    TITLE = auto()
    HEADING = auto()
    PARAGRAPH = auto()
    CLAIM = auto()
    LIST_ITEM = auto()
    FIGURE = auto()


@dataclass(frozen=True)
class Element:
    kind: ElementKind
    text: str
    # A paragraph, claim, item or figure number.
    label: str = ""
    image: bytes | None = None

    def split_lines(self, *, is_label_on_own_line: bool, separator: str = " ") -> list[str]:
        """Return the printable, non-blank lines, starting with the label."""
        stripped = (CONTROL_CHARACTERS.sub("", line).strip() for line in self.text.splitlines())
        lines = [line for line in stripped if line]
        if not self.label:
            return lines
        if is_label_on_own_line or not lines:
            return [self.label, *lines]
        return [f"{self.label}{separator}{lines[0]}", *lines[1:]]
