"""Tells the numbers that start claims from list items, wrapped references and decimals."""

import re
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache

from wherein.patent.claims.references import compile_grammar, find_claim_references
from wherein.patent.languages import Language
from wherein.patent.lexicons import LEXICONS
from wherein.patent.text.folding import fold_width
from wherein.patent.text.patterns import SPACE, match_cjk_words
from wherein.patent.text.sentences import SENTENCE_END
from wherein.patent.text.spans import Span

KEYWORD = rf"(?:(?i:claims?)|{match_cjk_words('請求項, 청구항, 权利要求, 權利要求')})"
NUMBERS = r"(?P<number>[1-9]\d{0,3}+)(?:\.? ?(?:[-~]|to|내지|至|乃至) ?(?P<last>\d{1,9}+))?(?!\d)"
# What follows "청구항 1" when it is a reference, not a label.
CJK_CONTINUATION = r"[에의중및]\s|에[있서따]|또는|내지|所述|[或至之]|に?記載|の|又は|または"
REFERENCE_CONTINUATION = rf" *+[,、~-]|{SPACE}(?:{CJK_CONTINUATION})"
BRACKETED_START = rf"(?P<bracket>[【\[]{SPACE}(?:{KEYWORD}|第){SPACE})"
BRACKETED_END = rf"{SPACE}項?[】\]]"
MARK = r" *+(?P<mark>[.、:](?!\d)|\))"
# Without a mark, a label needs a keyword, or a status as in "1-3 (canceled)".
UNMARKED_END = rf"(?(keyword)(?=\s|\(|$)(?!{REFERENCE_CONTINUATION})|(?= ++\())"
MARKDOWN_BOLD = r"(?:\*\*)?"
LABEL = re.compile(
    rf"(?<![\dA-Za-z]){MARKDOWN_BOLD}(?:{BRACKETED_START}|(?P<keyword>{KEYWORD}) *+|\()?"
    rf"{NUMBERS}(?(bracket){BRACKETED_END}|(?:{MARK}|{UNMARKED_END})){MARKDOWN_BOLD}"
)
MAX_REFERENCE_LENGTH = 100
# The evidence that a number needs to be a label; see `count_evidence`.
MIN_EVIDENCE = 3
MIN_EVIDENCE_IN_OTHER_STYLE = 5


class LabelStyle(Enum):
    BRACKETED = auto()  # 【請求項1】
    KEYWORD = auto()  # 청구항 1
    PERIOD = auto()  # 1. or 1、
    PARENTHESIS = auto()  # 1) or (1)


@dataclass(frozen=True)
class Label:
    """A number that may start a claim, with what surrounds it and its first sentence contains."""

    span: Span
    style: LabelStyle
    number: int
    last_number: int
    starts_line: bool
    follows_sentence: bool
    has_opening: bool
    has_transition: bool
    has_reference: bool
    has_status: bool
    is_deleted: bool


@dataclass(frozen=True)
class ClaimPatterns:
    status: re.Pattern[str]
    opening: re.Pattern[str]
    transition: re.Pattern[str]


@cache
def compile_claim_patterns(language: Language) -> ClaimPatterns:
    lexicon = LEXICONS[language]
    left, right = rf"[(\[【<]{SPACE}", rf"{SPACE}[)\]】>]"
    bare_end = rf"(?=[.。]|\n|$| (?:\d|{KEYWORD}))"
    deleted = rf"(?:{left}{lexicon.deleted_status}\.?{right}|{lexicon.deleted_status}{bare_end})"
    status = rf"(?P<deleted>{deleted}[.。]?)|{left}{lexicon.amendment_status}{right}[:.]?"
    return ClaimPatterns(
        status=re.compile(rf"{SPACE}(?:{status})", re.IGNORECASE),
        opening=re.compile(rf"{SPACE}{lexicon.claim_opening}", re.IGNORECASE),
        transition=re.compile(lexicon.transition, re.IGNORECASE),
    )


def get_label_style(match: re.Match[str]) -> LabelStyle:
    if match["bracket"]:
        return LabelStyle.BRACKETED
    if match["keyword"]:
        return LabelStyle.KEYWORD
    return LabelStyle.PARENTHESIS if match["mark"] == ")" else LabelStyle.PERIOD


def read_label(
    match: re.Match[str], next_start: int, sentence_ends: set[int], language: Language
) -> Label:
    text = match.string
    patterns = compile_claim_patterns(language)
    status = patterns.status.match(text, match.end())
    is_deleted = bool(status and status["deleted"])
    # An amendment status belongs to the label; a deleted claim keeps its status as its text.
    end = status.end() if status and not is_deleted else match.end()
    sentence_end = SENTENCE_END.search(text, end, next_start)
    sentence = text[end : sentence_end.end() if sentence_end else next_start].strip()
    previous_end = match.start()
    while previous_end > 0 and text[previous_end - 1].isspace():
        previous_end -= 1
    number = int(match["number"])
    return Label(
        span=Span(match.start(), end),
        style=get_label_style(match),
        number=number,
        last_number=max(number, int(match["last"] or 0)),
        starts_line=previous_end == 0 or "\n" in text[previous_end : match.start()],
        follows_sentence=previous_end == 0 or previous_end in sentence_ends,
        has_opening=bool(patterns.opening.match(text, end)),
        has_transition=bool(patterns.transition.search(sentence)),
        has_reference=bool(compile_grammar(language).start.search(sentence)),
        has_status=bool(status),
        is_deleted=is_deleted,
    )


def is_cited_number(match: re.Match[str], language: Language) -> bool:
    """Whether the number ends a reference, as in "the arm of claim 1."."""
    preceding_text = match.string[
        max(0, match.start() - MAX_REFERENCE_LENGTH) : match.end("number")
    ]
    references = find_claim_references(preceding_text, language)
    return bool(references) and references[-1].span.end == len(preceding_text)


def is_candidate(match: re.Match[str], sentence_ends: set[int], language: Language) -> bool:
    text, start = match.string, match.start()
    if match["bracket"] or compile_claim_patterns(language).status.match(text, match.end()):
        return True
    if match["last"]:
        return False
    follows_sentence = start == 0 or not sentence_ends.isdisjoint((start, start - 1))
    is_at_boundary = follows_sentence or text[start - 1] == "\n"
    if keyword := match["keyword"]:
        # "Claim 2 The arm" is a label; "claim 2" and "Claim 2 wherein" are references.
        next_character = text[match.end() : match.end() + 2].strip()
        is_in_sentence = keyword.islower() or (next_character.islower() and not match["mark"])
        return not keyword.isascii() or (is_at_boundary and not is_in_sentence)
    # Inside a sentence, "2)" and "2、" are reference numerals.
    has_mark = match["mark"] == "." or (is_at_boundary and match["mark"] in (")", "、"))
    return has_mark and (follows_sentence or not is_cited_number(match, language))


def find_label_candidates(text: str, language: Language) -> list[Label]:
    folded_text = fold_width(text)
    sentence_ends = {match.end() for match in SENTENCE_END.finditer(folded_text)}
    matches = [
        match
        for match in LABEL.finditer(folded_text)
        if is_candidate(match, sentence_ends, language)
    ]
    starts = [*(match.start() for match in matches), len(text)]
    return [
        read_label(match, next_start, sentence_ends, language)
        for match, next_start in zip(matches, starts[1:], strict=True)
    ]


def rate_first_label(label: Label, successor: Label | None) -> int:
    has_keyword = label.style in (LabelStyle.BRACKETED, LabelStyle.KEYWORD)
    is_at_boundary = label.starts_line or label.follows_sentence
    if label.number != 1 or not (is_at_boundary or has_keyword or label.has_opening):
        return 0
    is_cited = successor is not None and successor.has_reference
    return 2 * (has_keyword + is_cited + label.has_status) + label.has_transition


def rate_first_labels(candidates: list[Label]) -> list[int]:
    """Return, for each candidate, the evidence that it starts the claims of a longer text."""
    ratings = []
    successors: dict[LabelStyle, Label] = {}
    for label in reversed(candidates):
        ratings.append(rate_first_label(label, successors.get(label.style)))
        successors[label.style] = label
    return ratings[::-1]


def count_evidence(label: Label, previous: Label) -> int:
    is_consecutive = label.number == previous.last_number + 1
    has_keyword = label.style is LabelStyle.KEYWORD
    content = 2 if label.has_reference or label.has_status else label.has_opening or has_keyword
    follows_claim = label.follows_sentence or previous.is_deleted
    return 2 * is_consecutive + content + follows_claim + label.starts_line


def is_next_label(label: Label, previous: Label, list_item_number: int) -> bool:
    """`list_item_number` is the number that would continue a list inside the previous claim."""
    if LabelStyle.BRACKETED in (label.style, previous.style):
        return label.style is LabelStyle.BRACKETED
    if previous.style is LabelStyle.KEYWORD and label.style is not LabelStyle.KEYWORD:
        return label.has_status or (previous.is_deleted and label.starts_line)
    reads_as_claim = (
        label.has_reference
        or label.has_status
        or label.style is LabelStyle.KEYWORD
        or (label.follows_sentence and label.has_transition and label.style is previous.style)
    )
    if label.number in (1, list_item_number) and not reads_as_claim:
        return False
    minimum = MIN_EVIDENCE if label.style is previous.style else MIN_EVIDENCE_IN_OTHER_STYLE
    return count_evidence(label, previous) >= minimum


def select_labels(candidates: list[Label]) -> list[Label]:
    """Return the candidates that start claims, given that the first one does."""
    labels = candidates[:1]
    list_item_number = 1
    for label in candidates[1:]:
        if is_next_label(label, labels[-1], list_item_number):
            labels.append(label)
            list_item_number = 1
        elif label.number in (1, list_item_number) and label.style is labels[-1].style:
            list_item_number = label.number + 1
    return labels
