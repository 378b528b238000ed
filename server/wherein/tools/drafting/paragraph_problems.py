"""Checks the paragraphs of one reply and words each problem for the retry."""

from collections.abc import Sequence

from wherein.patent.checks.limits import check_abstract_length
from wherein.patent.checks.term_support import check_term_support
from wherein.patent.citations import find_missing_figures
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.draft import Block
from wherein.patent.languages import Language
from wherein.patent.offices import OFFICE_BY_LANGUAGE
from wherein.tools.drafting.outline import Outline
from wherein.tools.verification import find_invented_patent_numbers, find_language_problems

# A shorter paragraph may be only a list of foreign technical terms.
MIN_LANGUAGE_SAMPLE_LENGTH = 150


def find_fatal_problems(paragraphs: list[str], language: Language) -> list[str]:
    if not paragraphs:
        return ["The text is empty."]
    long_paragraphs = [text for text in paragraphs if len(text) >= MIN_LANGUAGE_SAMPLE_LENGTH]
    return find_language_problems(["\n".join(paragraphs), *long_paragraphs], language)


def find_citation_problems(paragraphs: list[str], outline: Outline) -> list[str]:
    figure_problems = [
        f'"{text[start:end]}" was not supplied. Remove the citation and whatever relies on it.'
        for text in paragraphs
        for start, end in find_missing_figures(text, len(outline.images))
    ]
    return find_invented_patent_numbers(paragraphs, outline.disclosure) + figure_problems


def find_support_problems(
    paragraphs: list[str],
    claims: list[ParsedClaim],
    claim_numbers: Sequence[int],
    language: Language,
) -> list[str]:
    """Report the terms that the claims in `claim_numbers` introduce and `paragraphs` lacks."""
    if not claim_numbers:
        return []
    blocks = [Block(id=str(index), text=text) for index, text in enumerate(paragraphs)]
    return [
        f'Claim {finding.claim_number} recites "{finding.excerpt}". Describe it in those words.'
        for finding in check_term_support(claims, blocks, language)
        if finding.claim_number in claim_numbers
    ]


def find_abstract_problems(paragraphs: list[str], language: Language) -> list[str]:
    abstract = Block(id="abstract", text=" ".join(paragraphs))
    return [
        "The abstract has {count} {unit}; the limit is {limit}.".format_map(finding.params)
        for finding in check_abstract_length(abstract, OFFICE_BY_LANGUAGE[language])
    ]
