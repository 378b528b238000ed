"""Checks for what a draft contains and the user did not supply."""

import re
from collections.abc import Callable
from functools import partial

from wherein.patent.citations import find_missing_figures, find_unsupplied_patent_numbers
from wherein.patent.draft import Block, Draft, Feature, number_ids
from wherein.patent.findings import Finding, FindingCode, create_finding
from wherein.patent.quantities.supplied import find_unsupplied_measurements
from wherein.patent.text.folding import fold_width
from wherein.patent.text.spans import Span


def find_feature_name(name: str, text: str) -> Span | None:
    """Match whole Latin words, in the singular or plural, so "pin" is not found in "spindle"."""
    characters = "".join(fold_width(name).replace("-", " ").split())
    if not characters:
        return None
    not_inside_word = "(?!(?<=[a-z])[a-z])"
    phrase = r"[\s-]*+".join(map(re.escape, characters))
    pattern = f"{not_inside_word}{phrase}(?:e?s)?{not_inside_word}"
    match = re.search(pattern, fold_width(text), re.IGNORECASE)
    return Span(*match.span()) if match else None


def find_first_recitation(feature: Feature, draft: Draft) -> tuple[Block, Span] | None:
    """Search the claims that list `feature`. A rewrite of another block adds an unlisted one."""
    claims: list[Block] = [claim for claim in draft.claims if feature.id in claim.feature_ids]
    for block in claims or [*draft.paragraphs, draft.abstract, draft.title]:
        if span := find_feature_name(feature.name, block.text):
            return block, span
    return None


def check_added_features(draft: Draft) -> list[Finding]:
    """Report each feature without a quote once, where the draft first recites it."""
    claim_numbers = number_ids(draft.claim_ids)
    findings = {}
    for feature in draft.features:
        if feature.quote is None and (recitation := find_first_recitation(feature, draft)):
            block, span = recitation
            number = claim_numbers.get(block.id)
            finding = create_finding(
                FindingCode.ADDED_FEATURE, block, span, number, feature=feature.name
            )
            # Two rewrites may add features with the same name.
            findings[finding.id] = finding
    return list(findings.values())


def check_blocks(
    draft: Draft, code: FindingCode, find_spans: Callable[[str], list[Span]], **params: str | int
) -> list[Finding]:
    claim_numbers = number_ids(draft.claim_ids)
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
