"""Lays out a draft or a translation in the order and with the labels of its office."""

import re
from collections.abc import Iterator, Mapping
from uuid import UUID

from wherein.patent.draft import Draft, SectionKind, Term
from wherein.patent.export.elements import Element, ElementKind
from wherein.patent.export.localization import LOCALES
from wherein.patent.export.office_headings import OFFICE_HEADINGS
from wherein.patent.languages import Language
from wherein.patent.layout import (
    SECTION_HEADINGS,
    format_claim_label,
    format_paragraph_label,
    localize_digits,
)
from wherein.patent.text.folding import fold_width
from wherein.patent.translation import SegmentKind, Translation, format_segment_label

ELEMENT_KINDS = {
    SegmentKind.HEADING: ElementKind.HEADING,
    SegmentKind.PARAGRAPH: ElementKind.PARAGRAPH,
    SegmentKind.CLAIM: ElementKind.CLAIM,
}


def format_figure_label(number: int, language: Language) -> str:
    return localize_digits(OFFICE_HEADINGS[language].figure_label.format(number), language)


def lay_out_field(heading: str, value: str, language: Language) -> list[Element]:
    if not heading:
        return [Element(ElementKind.TITLE, value)]
    if OFFICE_HEADINGS[language].has_inline_fields:
        return [Element(ElementKind.HEADING, heading + value)]
    return [Element(ElementKind.HEADING, heading), Element(ElementKind.PARAGRAPH, value)]


def is_labeled_in(term: Term, folded_text: str) -> bool:
    if term.numeral is None:
        return False
    pattern = rf"{re.escape(fold_width(term.name))} ?\(?{re.escape(term.numeral)}(?![0-9A-Za-z])"
    return re.search(pattern, folded_text) is not None


def lay_out_numerals(draft: Draft) -> Iterator[Element]:
    """List only the numerals that the description, as edited, still gives to their terms."""
    headings = OFFICE_HEADINGS[draft.language]
    text = fold_width("\n".join(paragraph.text for paragraph in draft.paragraphs))
    names = {str(term.numeral): term.name for term in draft.terms if is_labeled_in(term, text)}
    if not headings.numerals or not names:
        return
    entries = [
        headings.numeral_entry.format(
            numeral=localize_digits(numeral, draft.language), name=names[numeral]
        )
        for numeral in sorted(names, key=lambda numeral: (sum(map(str.isdigit, numeral)), numeral))
    ]
    label = format_paragraph_label(len(draft.paragraphs) + 1, draft.language)
    yield Element(ElementKind.HEADING, headings.numerals)
    yield Element(ElementKind.PARAGRAPH, "\n".join([label, *entries]))


def lay_out_description(draft: Draft) -> Iterator[Element]:
    language = draft.language
    headings = OFFICE_HEADINGS[language]
    numbers = {paragraph.id: number for number, paragraph in enumerate(draft.paragraphs, start=1)}
    if headings.description:
        yield Element(ElementKind.DOCUMENT_HEADING, headings.description)
    yield from lay_out_field(headings.title, draft.title.text, language)
    for section in draft.sections:
        if section.kind is SectionKind.PROBLEM:
            yield Element(ElementKind.HEADING, headings.summary)
        if section.paragraphs:
            yield Element(ElementKind.HEADING, SECTION_HEADINGS[language][section.kind])
        for paragraph in section.paragraphs:
            label = format_paragraph_label(numbers[paragraph.id], language)
            yield Element(ElementKind.PARAGRAPH, paragraph.text, label)
    yield from lay_out_numerals(draft)


def list_claim_elements(draft: Draft) -> list[Element]:
    return [
        Element(ElementKind.CLAIM, claim.text, format_claim_label(number, draft.language))
        for number, claim in enumerate(draft.claims, start=1)
    ]


def lay_out_claims(draft: Draft) -> Iterator[Element]:
    headings = OFFICE_HEADINGS[draft.language]
    yield Element(ElementKind.DOCUMENT_HEADING, headings.claims)
    if headings.claims_opening:
        yield Element(ElementKind.PARAGRAPH, headings.claims_opening)
    yield from list_claim_elements(draft)


def lay_out_abstract(draft: Draft) -> Iterator[Element]:
    headings = OFFICE_HEADINGS[draft.language]
    yield Element(ElementKind.DOCUMENT_HEADING, headings.abstract)
    if headings.abstract_text:
        yield Element(ElementKind.HEADING, headings.abstract_text)
    yield Element(ElementKind.PARAGRAPH, draft.abstract.text)
    if headings.selected_figure and draft.figures:
        first_figure = format_figure_label(1, draft.language).strip("【】")
        yield from lay_out_field(headings.selected_figure, first_figure, draft.language)


def lay_out_drawings(draft: Draft, images: Mapping[UUID, bytes]) -> Iterator[Element]:
    """`images` is keyed by attachment ID. A figure without an image keeps its number."""
    if draft.figures:
        yield Element(ElementKind.DOCUMENT_HEADING, OFFICE_HEADINGS[draft.language].drawings)
    for figure in draft.figures:
        image = images.get(figure.attachment_id)
        text = "" if image else LOCALES[draft.language].deleted_drawing
        yield Element(
            ElementKind.FIGURE, text, format_figure_label(figure.number, draft.language), image
        )


def lay_out_application(draft: Draft) -> list[Element]:
    return [*lay_out_description(draft), *lay_out_claims(draft), *lay_out_abstract(draft)]


def mark_untranslated(source_text: str, language: Language) -> str:
    """A label without text, as before an image of a formula, has nothing to mark."""
    return f"{LOCALES[language].untranslated} {source_text}" if source_text else ""


def lay_out_translation(translation: Translation) -> list[Element]:
    """An untranslated segment is marked and keeps its source text, so no gap goes unnoticed."""
    language = translation.language
    return [
        Element(
            ELEMENT_KINDS[segment.kind],
            segment.text.strip() or mark_untranslated(segment.source_text, language),
            format_segment_label(segment, language) or "",
        )
        for segment in translation.segments
    ]
