"""Checks for what a draft contains and the user did not supply."""

import re
from collections.abc import Callable
from functools import partial

from wherein.patent.citations import find_missing_figures, find_unsupplied_patent_numbers
from wherein.patent.draft import Draft
from wherein.patent.findings import Finding, FindingCode, Span, create_finding
from wherein.patent.measurements import find_unsupplied_measurements
from wherein.patent.patterns import SPACE, fold_width


def find_feature_name(name: str, text: str) -> Span | None:
    """Match whole Latin words, in the singular or plural, so "pin" is not found in "spindle"."""
    characters = "".join(fold_width(name).split())
    if not characters:
        return None
    not_inside_word = "(?!(?<=[a-z])[a-z])"
    phrase = SPACE.join(map(re.escape, characters))
    pattern = f"{not_inside_word}{phrase}(?:e?s)?{not_inside_word}"
    match = re.search(pattern, fold_width(text), re.IGNORECASE)
    return Span(*match.span()) if match else None


def check_added_features(draft: Draft) -> list[Finding]:
    """Report each feature without a quote on the first claim that still recites it."""
    unreported = {feature.id: feature for feature in draft.features if feature.quote is None}
    findings = []
    for number, claim in enumerate(draft.claims, start=1):
        for feature_id in claim.feature_ids:
            feature = unreported.get(feature_id)
            if feature and (span := find_feature_name(feature.name, claim.text)):
                findings.append(
                    create_finding(
                        FindingCode.ADDED_FEATURE, claim, span, number, feature=feature.name
                    )
                )
                del unreported[feature_id]
    return findings


def check_blocks(
    draft: Draft, code: FindingCode, find_spans: Callable[[str], list[Span]], **params: str | int
) -> list[Finding]:
    claim_numbers = {claim.id: number for number, claim in enumerate(draft.claims, start=1)}
    return [
        create_finding(code, block, span, claim_numbers.get(block.id), **params)
        for block in draft.blocks
        for span in find_spans(block.text)
    ]


def check_additions(draft: Draft, disclosure: str) -> list[Finding]:
    find_measurements = partial(find_unsupplied_measurements, source=disclosure)
    find_patent_numbers = partial(find_unsupplied_patent_numbers, source=disclosure)
    return [
        *check_added_features(draft),
        *check_blocks(draft, FindingCode.ADDED_MEASUREMENT, find_measurements),
        *check_blocks(draft, FindingCode.ADDED_PATENT_NUMBER, find_patent_numbers),
    ]


def check_figures(draft: Draft) -> list[Finding]:
    figure_count = len(draft.figures)
    find_figures = partial(find_missing_figures, figure_count=figure_count)
    return check_blocks(draft, FindingCode.MISSING_FIGURE, find_figures, figureCount=figure_count)
