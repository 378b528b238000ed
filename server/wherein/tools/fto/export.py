from pydantic import BaseModel

from wherein.patent.languages import Language
from wherein.patent.locales import load_locales
from wherein.tools.fto.schemas import ElementRisk, FtoOutput, PatentQuote
from wherein.tools.levels import Level


class ModeLabels(BaseModel):
    caveat: str
    heading: str
    levels: dict[Level, str]


class ExportLocale(BaseModel):
    """A string with braces is a `str.format` template."""

    pasted_text: str
    source_compared: str
    source_without_claims: str
    source_without_text: str
    claim_quote: str
    other_quote: str
    unverified: str
    questions: str
    search_terms: str
    compared: ModeLabels
    ranked: ModeLabels


LOCALES = load_locales("wherein.tools.fto", ExportLocale)


def list_source_notes(output: FtoOutput, locale: ExportLocale) -> list[str]:
    notes = []
    for source in output.sources:
        template = locale.source_compared
        if not source.has_text:
            template = locale.source_without_text
        elif source.claim_count == 0:
            template = locale.source_without_claims
        notes.append(f"- {template.format(source=source.filename or locale.pasted_text)}")
    return notes


def format_quote(quote: PatentQuote, locale: ExportLocale) -> str:
    template = locale.claim_quote if quote.claim_number else locale.other_quote
    source = quote.filename or locale.pasted_text
    return template.format(source=source, number=quote.claim_number, text=quote.text)


def format_element(element: ElementRisk, labels: ModeLabels, locale: ExportLocale) -> str:
    lines = [f"[{labels.levels[element.level]}] {element.name}"]
    if element.is_unverified:
        lines.append(locale.unverified)
    lines += [
        element.reason,
        *(format_quote(quote, locale) for quote in element.quotes),
        locale.questions,
        *(f"- {question}" for question in element.questions),
        locale.search_terms.format(" · ".join(element.search_terms)),
    ]
    return "\n".join(lines)


def format_fto(output: FtoOutput, language: Language) -> str:
    locale = LOCALES[language]
    labels = locale.compared if output.is_compared else locale.ranked
    paragraphs = ["\n".join([labels.caveat, *list_source_notes(output, locale)]), labels.heading]
    for number, element in enumerate(output.elements, start=1):
        paragraphs.append(f"{number}. {format_element(element, labels, locale)}")
    return "\n\n".join(paragraphs)
