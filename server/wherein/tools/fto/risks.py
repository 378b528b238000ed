"""Builds the output from the model's assessments. Verification never changes a level."""

from wherein.tools.fto.patents import SuppliedPatent, verify_quote
from wherein.tools.fto.replies import Assessment, ProductElement
from wherein.tools.fto.schemas import ElementRisk, FtoOutput, PatentSource
from wherein.tools.levels import Level, get_level_index


def build_element_risk(
    element: ProductElement, assessment: Assessment, patents: list[SuppliedPatent]
) -> ElementRisk:
    results = [verify_quote(quote, patents) for quote in assessment.quotes]
    quotes = [quote for quote in results if quote]
    needs_quote = bool(patents) and assessment.level is not Level.LOW
    return ElementRisk(
        name=element.name,
        level=assessment.level,
        summary=assessment.summary,
        reason=assessment.reason,
        quotes=quotes,
        is_unverified=None in results or (needs_quote and not quotes),
        questions=assessment.questions,
        search_terms=assessment.search_terms,
    )


def build_output(
    elements: dict[int, ProductElement],
    assessments: list[Assessment],
    patents: list[SuppliedPatent],
) -> FtoOutput:
    compared_patents = [patent for patent in patents if patent.has_text]
    risks = [
        build_element_risk(elements[assessment.element_number], assessment, compared_patents)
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
        is_compared=bool(compared_patents),
        elements=risks,
    )
