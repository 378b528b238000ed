"""Field types and functions that repair the formatting of a model reply instead of rejecting it."""

import re
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator

from wherein.tools.fields import NonEmptyText

# After an operand, ** is an exponent.
EMPHASIS = re.compile(r"(?<![A-Za-z0-9)])(\*\*|`)(\S(?:.*?\S)??)\1")
LIST_MARKER = re.compile(r"^\s*(?:[-*•]|#+|\d{1,2}[.)])\s+")
CLAIM_WORD = "(?:claim|权利要求|請求項|청구항)"
# "1)" starts a list of steps, and is no label, if "2)" follows.
LABEL_PARENTHESIS = r"\)(?![\s\S]*\s2\))"
CLAIM_LABEL = re.compile(
    rf"^(?:[\[【]{CLAIM_WORD} ?\d+[\]】]"
    rf"|(?:{CLAIM_WORD} ?)?\d+ ?(?:[.．、:：]|{LABEL_PARENTHESIS})(?!\d))\s*",
    re.IGNORECASE,
)
# What models write instead of null.
NULL_WORDS = {"", "-", "null", "none", "n/a", "无", "無", "없음", "なし"}


def remove_emphasis(text: str) -> str:
    return EMPHASIS.sub(r"\2", text)


def remove_claim_label(text: str) -> str:
    return CLAIM_LABEL.sub("", text)


def remove_markdown(value: object) -> object:
    return LIST_MARKER.sub("", remove_emphasis(value)).strip() if isinstance(value, str) else value


def remove_blanks_and_duplicates(texts: list[str]) -> list[str]:
    return list(dict.fromkeys(filter(None, texts)))


def convert_null_word(text: str | None) -> str | None:
    return None if text is None or text.strip().casefold() in NULL_WORDS else text


OptionalText = Annotated[str | None, AfterValidator(convert_null_word)]
Prose = Annotated[NonEmptyText, BeforeValidator(remove_markdown)]
ProseList = Annotated[
    list[Annotated[str, BeforeValidator(remove_markdown)]],
    AfterValidator(remove_blanks_and_duplicates),
]
