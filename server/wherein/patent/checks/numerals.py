"""One reference numeral on two parts, and one part with two numerals."""

from collections import defaultdict
from dataclasses import dataclass

from wherein.patent.draft import Block
from wherein.patent.findings import Finding, FindingCode, create_finding
from wherein.patent.languages import Language
from wherein.patent.terms.claim_terms import get_head
from wherein.patent.terms.key_index import Units
from wherein.patent.terms.part_labels import PartName, find_description_labels
from wherein.patent.text.folding import fold_width
from wherein.patent.text.spans import Span

# A second numeral that is used more often than this, relative to the first, labels a second part.
MAX_TYPO_RATIO = 0.25


@dataclass
class Usage:
    """A name paired with a numeral, located at its first occurrence."""

    name: PartName
    numeral: str
    paragraph: Block
    span: Span
    count: int = 0

    @property
    def term(self) -> str:
        return " ".join(self.paragraph.text[slice(*self.name.span)].split())


def check_numerals(paragraphs: list[Block], language: Language) -> list[Finding]:
    """Report each usage that conflicts with the most frequent one of its numeral or its name."""
    usages = find_usages(paragraphs, language)
    usages_by_numeral: dict[str, list[Usage]] = defaultdict(list)
    usages_by_name: dict[Units, list[Usage]] = defaultdict(list)
    for usage in sorted(usages, key=lambda usage: -usage.count):
        usages_by_numeral[usage.numeral].append(usage)
        usages_by_name[usage.name.key].append(usage)
    findings = []
    for usage in usages:
        numeral_usages = usages_by_numeral[usage.numeral]
        name_usages = usages_by_name[usage.name.key]
        if not is_same_part(usage.name, numeral_usages[0].name):
            code, params = FindingCode.NUMERAL_ON_TWO_PARTS, {"otherTerm": numeral_usages[0].term}
        elif is_mistyped(usage, name_usages):
            code, params = (
                FindingCode.PART_WITH_TWO_NUMERALS,
                {"otherNumeral": name_usages[0].numeral},
            )
        else:
            continue
        params |= {"term": usage.term, "numeral": usage.numeral}
        findings.append(create_finding(code, usage.paragraph, usage.span, None, **params))
    return findings


def find_usages(paragraphs: list[Block], language: Language) -> list[Usage]:
    usages: dict[tuple[Units, str], Usage] = {}
    texts = tuple(paragraph.text for paragraph in paragraphs)
    for paragraph, labels in zip(paragraphs, find_description_labels(texts, language), strict=True):
        for name, numeral_spans in labels:
            # "arms 102, 104" gives several parts one collective name.
            if len(numeral_spans) > 1:
                continue
            start, end = numeral_spans[0]
            numeral = fold_width(paragraph.text[start:end])
            if (name.key, numeral) not in usages:
                is_parenthesized = paragraph.text.startswith(("(", "（"), start - 1)
                is_closed = is_parenthesized and paragraph.text.startswith((")", "）"), end)
                span = Span(name.span.start, end + 1 if is_closed else end)
                usages[name.key, numeral] = Usage(name, numeral, paragraph, span)
            usages[name.key, numeral].count += 1
    return list(usages.values())


def is_same_part(name: PartName, other: PartName) -> bool:
    """Return whether one name may shorten the other, as "pin" does "pivot pin"."""
    if name.ordinal and other.ordinal and name.ordinal != other.ordinal:
        return False
    return get_head(name.key) in other.key or get_head(other.key) in name.key


def is_mistyped(usage: Usage, same_name_usages: list[Usage]) -> bool:
    """Return whether `usage` has a wrong numeral, as opposed to labeling another such part."""
    usual = same_name_usages[0]
    # A name with three or more numerals is generic, like "end".
    if usage is usual or len(same_name_usages) > 2 or usage.name.is_indefinite:
        return False
    # By convention, 120a and 220 are variants of 120.
    if get_last_digits(usage.numeral) == get_last_digits(usual.numeral):
        return False
    return usage.count <= max(1, usual.count * MAX_TYPO_RATIO)


def get_last_digits(numeral: str) -> str:
    return "".join(filter(str.isdigit, numeral))[-2:]
