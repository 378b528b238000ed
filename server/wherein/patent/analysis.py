"""Everything that the app shows about a draft and does not compute itself."""

from wherein.core.schema import Schema
from wherein.patent.antecedents import find_references
from wherein.patent.checks import check_draft
from wherein.patent.checks.numerals import LABELED_PART
from wherein.patent.claim_parser import parse_draft_claims
from wherein.patent.draft import Draft, SectionKind
from wherein.patent.findings import Finding, FindingCode, Span, TextRange, convert_to_text_range
from wherein.patent.layout import SECTION_HEADINGS, format_paragraph_label
from wherein.patent.length import count_words


class ClaimAnalysis(Schema):
    id: str
    number: int
    parent_numbers: list[int]
    introduced_terms: list[str]
    quotes: list[str]
    paragraph_ids: list[str]


class SectionAnalysis(Schema):
    kind: SectionKind
    heading: str


class ParagraphAnalysis(Schema):
    id: str
    number: int
    label: str
    numeral_ranges: list[TextRange]
    claim_numbers: list[int]


class DraftAnalysis(Schema):
    word_count: int
    findings: list[Finding]
    skipped_checks: list[FindingCode]
    claims: list[ClaimAnalysis]
    sections: list[SectionAnalysis]
    paragraphs: list[ParagraphAnalysis]


def analyze_draft(draft: Draft, disclosure: str | None) -> DraftAnalysis:
    language = draft.language
    report = check_draft(draft, disclosure)
    quotes = {feature.id: feature.quote for feature in draft.features if feature.quote}
    claims = []
    for claim, parsed in zip(draft.claims, parse_draft_claims(draft.claims, language), strict=True):
        terms = list({match[0]: None for match in find_references(claim.text, language)})
        claims.append(
            ClaimAnalysis(
                id=claim.id,
                number=parsed.number,
                parent_numbers=parsed.parent_numbers,
                introduced_terms=terms,
                quotes=[quotes[id] for id in claim.feature_ids if id in quotes],
                paragraph_ids=[p.id for p in draft.paragraphs if any(t in p.text for t in terms)],
            )
        )
    return DraftAnalysis(
        word_count=sum(count_words(block.text, language) for block in draft.blocks),
        findings=report.findings,
        skipped_checks=report.skipped_checks,
        claims=claims,
        sections=[
            SectionAnalysis(kind=section.kind, heading=SECTION_HEADINGS[language][section.kind])
            for section in draft.sections
        ],
        paragraphs=[
            ParagraphAnalysis(
                id=paragraph.id,
                number=number,
                label=format_paragraph_label(number, language),
                numeral_ranges=[
                    convert_to_text_range(paragraph.text, Span(*match.span(2)))
                    for match in LABELED_PART.finditer(paragraph.text)
                ],
                claim_numbers=[c.number for c in claims if paragraph.id in c.paragraph_ids],
            )
            for number, paragraph in enumerate(draft.paragraphs, 1)
        ],
    )
