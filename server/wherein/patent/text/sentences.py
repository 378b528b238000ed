"""Finds where sentences and clauses end."""

import re

from wherein.patent.lexicons.en import ABBREVIATIONS
from wherein.patent.text.folding import fold_width
from wherein.patent.text.patterns import split_word_list
from wherein.patent.text.spans import Span

NOT_ABBREVIATION = "".join(
    rf"(?<!\b{re.escape(word)}\.)" for word in split_word_list(ABBREVIATIONS)
)
# Text from a PDF may have a stray space before a decimal point: "0 .5".
NOT_DECIMAL_POINT = r"(?!(?<=[\d\s]\.)\d)"
NOT_INSIDE_WORD = r"(?![A-Za-z.,;:)])"
# Matches the result of `fold_width`.
SENTENCE_END = re.compile(rf"。|\.{NOT_DECIMAL_POINT}{NOT_INSIDE_WORD}(?i:{NOT_ABBREVIATION})")
PARENTHETICAL = re.compile(r"\([^()]*+\)|\[[^\[\]]*+\]|「[^「」]*+」")
MAX_NESTING_DEPTH = 3
# A list marker, an initial or a short abbreviation: "a.", "iv.", "2.", "E. coli", "5 min. at".
SHORT_TOKEN = re.compile(r"(?<![A-Za-z\d])(?:[A-Za-z]{1,3}|\d+|[ivx]+) ?\Z")
LIST_MARKER = re.compile(r"(?:^|[:;,\n]|\band|\bor) ?\(?(?:[A-Za-z]|\d+|[ivx]+) ?\Z")
MAX_TOKEN_LENGTH = 10
NEXT_WORD = re.compile(r"\s*+(?:(?P<capitalized>[A-Z][a-z ])|[^\W\d])")


CLAUSE_BOUNDARY = re.compile(r"[，；：、。]|[,;:.](?!\d)")
OPENING = re.compile(r"[^,:;.，：；、。\n]{0,80}(?!(?<=[A-Za-z])[A-Za-z])")


def mask_parentheticals(text: str) -> str:
    for _ in range(MAX_NESTING_DEPTH):
        text = PARENTHETICAL.sub(lambda match: "*" * len(match[0]), text)
    return text


def find_sentence_break(text: str) -> int | None:
    """Return the index of the first period, outside brackets, that another sentence follows."""
    text = mask_parentheticals(fold_width(text))
    for period in SENTENCE_END.finditer(text):
        next_word = NEXT_WORD.match(text, period.end())
        if not next_word:
            continue
        exemption = LIST_MARKER if next_word["capitalized"] else SHORT_TOKEN
        index = period.start()
        if period[0] == "。" or not exemption.search(text, max(0, index - MAX_TOKEN_LENGTH), index):
            return index
    return None


def find_opening_span(text: str) -> Span:
    """Return the first phrase of `text`, which marks a finding about a whole block."""
    match = OPENING.match(text)
    return Span(0, match.end() if match else 0)


def split_clauses(text: str) -> list[str]:
    """Split `text` at punctuation and line breaks."""
    clauses = (clause for line in text.splitlines() for clause in CLAUSE_BOUNDARY.split(line))
    return [clause.strip() for clause in clauses if clause.strip()]
