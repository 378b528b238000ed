"""Tells the numbers that start claims from list items, wrapped references and decimals."""

import re
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache
from itertools import pairwise

from wherein.patent.claim_references import compile_grammar, find_claim_references
from wherein.patent.findings import Span
from wherein.patent.languages import Language
from wherein.patent.lexicons import LEXICONS
from wherein.patent.patterns import SPACE, fold_width, match_cjk_words
from wherein.patent.sentences import SENTENCE_END

KEYWORD = rf"(?:(?i:claims?)|{match_cjk_words('請求項, 청구항, 权利要求, 權利要求')})"
NUMBERS = r"(?P<number>[1-9]\d{0,3}+)(?:\.? ?(?:[-~]|to|내지|至|乃至) ?(?P<last>\d{1,9}+))?(?!\d)"
# What follows "청구항 1" or "claim 1" when it is a reference at the start of a line.
REFERENCE_CONTINUATION = rf" *+[a-z,、~-]|{SPACE}(?:[에의중및]\s|에[있서따]|또는|내지|所述|[或至之]|に?記載|の|又は|または)"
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


def find_label_candidates(text: str, language: Language) -> list[Label]:
    folded_text = fold_width(text)
    status_pattern = compile_claim_patterns(language).status
    sentence_ends = {match.end() for match in SENTENCE_END.finditer(folded_text)}
    cited_starts = {
        cited.span.start
        for reference in find_claim_references(text, language)
        for cited in reference.cited_numbers
    }

    def is_candidate(match: re.Match[str]) -> bool:
        if match["bracket"] or status_pattern.match(folded_text, match.end()):
            return True
        start = match.start()
        is_at_boundary = (
            start == 0 or text[start - 1] == "\n" or bool({start, start - 1} & sentence_ends)
        )
        if match["last"] or not (match["keyword"] or match["mark"]):
            return False
        if match["keyword"]:
            return is_at_boundary and not match["keyword"].islower()
        is_cited = match.start("number") in cited_starts
        return not is_cited and (is_at_boundary or match["mark"] != ")")

    matches = list(filter(is_candidate, LABEL.finditer(folded_text)))
    starts = [*(match.start() for match in matches), len(text)]
    return [
        read_label(match, next_start, sentence_ends, language)
        for match, next_start in zip(matches, starts[1:], strict=True)
    ]


def rate_first_labels(candidates: list[Label]) -> list[int]:
    """Return, for each candidate, the evidence that it starts the claims of a longer text."""
    ratings = []
    for label, following in pairwise([*candidates, None]):
        if label is None or label.number != 1 or not (label.starts_line or label.has_transition):
            ratings.append(0)
            continue
        has_keyword = label.style in (LabelStyle.BRACKETED, LabelStyle.KEYWORD)
        is_cited = following is not None and following.has_reference
        ratings.append(2 * (has_keyword + is_cited + label.has_status) + label.has_transition)
    return ratings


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
