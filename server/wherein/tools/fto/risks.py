"""Builds the output from the model's assessments. Verification never changes a level."""

from wherein.tools.fto.patents import SuppliedPatent, verify_quotes
from wherein.tools.fto.replies import Assessment, ProductElement
from wherein.tools.fto.schemas import ElementRisk, FtoOutput, PatentQuote, PatentSource
from wherein.tools.levels import Level, get_level_index


def build_element_risk(
    element: ProductElement,
    assessment: Assessment,
    verified_quotes: dict[str, PatentQuote],
    is_compared: bool,
) -> ElementRisk:
    quotes = [verified_quotes[quote] for quote in assessment.quotes if quote in verified_quotes]
    needs_quote = is_compared and assessment.level is not Level.LOW
    return ElementRisk(
        name=element.name,
        level=assessment.level,
        summary=assessment.summary,
        reason=assessment.reason,
        quotes=quotes,
        is_unverified=len(quotes) < len(assessment.quotes) or (needs_quote and not quotes),
        questions=assessment.questions,
        search_terms=assessment.search_terms,
    )


def build_output(
    elements: dict[int, ProductElement],
    assessments: list[Assessment],
    patents: list[SuppliedPatent],
) -> FtoOutput:
    compared_patents = [patent for patent in patents if patent.has_text]
    is_compared = bool(compared_patents)
    quotes = [quote for assessment in assessments for quote in assessment.quotes]
    verified_quotes = verify_quotes(quotes, compared_patents)
    risks = [
        build_element_risk(
            elements[assessment.element_number], assessment, verified_quotes, is_compared
        )
        for assessment in sorted(
            assessments, key=lambda item: (get_level_index(item.level), item.element_number)
        )
    ]
    return FtoOutput(
        sources=[
            PatentSource(
                filename=patent.filename, has_text=patent.has_text, claim_count=len(patent.claims)
            )
            for patent in patents
        ],
        is_compared=is_compared,
        elements=risks,
    )
