"""Field types for prose in a model reply. They repair formatting instead of rejecting it."""

import re
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator

from wherein.tools.fields import NonEmptyText

LIST_MARKER = re.compile(r"^\s*(?:[-*•]|#+|\d{1,2}[.)])\s+")


def remove_markdown(value: object) -> object:
    return LIST_MARKER.sub("", value.replace("**", "")).strip() if isinstance(value, str) else value


def remove_blanks_and_duplicates(texts: list[str]) -> list[str]:
    return list(dict.fromkeys(filter(None, texts)))


Prose = Annotated[NonEmptyText, BeforeValidator(remove_markdown)]
ProseList = Annotated[
    list[Annotated[str, BeforeValidator(remove_markdown)]],
    AfterValidator(remove_blanks_and_duplicates),
]
