"""Lays out the note for counsel: AI additions, open findings and questions for the inventor."""

from collections.abc import Collection, Iterator, Sequence

from wherein.patent.draft import Draft
from wherein.patent.export.elements import Element, ElementKind
from wherein.patent.export.localization import LOCALES, NoteLabels, format_finding
from wherein.patent.findings import Finding, FindingCode
from wherein.patent.layout import format_paragraph_label, localize_digits


def build_block_names(draft: Draft, labels: NoteLabels) -> dict[str, str]:
    """Map each block ID to the name by which a reader finds the block in the application."""
    names = {draft.title.id: labels.title, draft.abstract.id: labels.abstract}
    for number, claim in enumerate(draft.claims, start=1):
        names[claim.id] = localize_digits(labels.claim.format(number), draft.language)
    for number, paragraph in enumerate(draft.paragraphs, start=1):
        names[paragraph.id] = format_paragraph_label(number, draft.language)
    return names


def lay_out_list(texts: Sequence[str], labels: NoteLabels) -> list[Element]:
    items = [
        Element(ElementKind.LIST_ITEM, text, f"{number}.")
        for number, text in enumerate(texts, start=1)
    ]
    return items or [Element(ElementKind.PARAGRAPH, labels.empty_list)]


def lay_out_counsel_note(
    draft: Draft, findings: Sequence[Finding], dismissed_ids: Collection[str]
) -> Iterator[Element]:
    """A dismissed finding is left out, unless it is an AI addition, which bears on inventorship."""
    labels = LOCALES[draft.language].note
    block_names = build_block_names(draft, labels)
    addition_templates = {
        FindingCode.ADDED_FEATURE: labels.added_feature,
        FindingCode.ADDED_MEASUREMENT: labels.added_measurement,
        FindingCode.ADDED_PATENT_NUMBER: labels.added_patent_number,
    }
    additions, open_findings = [], []
    for finding in findings:
        block_name = block_names[finding.block_id]
        if template := addition_templates.get(finding.code):
            status = labels.confirmed if finding.id in dismissed_ids else labels.unconfirmed
            additions.append(f"{block_name} · {status}\n{template.format(finding.excerpt)}")
        elif finding.id not in dismissed_ids:
            severity = labels.severities[finding.severity]
            description = format_finding(finding, draft.language, draft.language)
            open_findings.append(f"{block_name} · {severity}\n{description}")

    yield Element(ElementKind.DOCUMENT_HEADING, labels.heading)
    yield Element(ElementKind.TITLE, draft.title.text)
    yield Element(ElementKind.PARAGRAPH, labels.warning)
    yield Element(ElementKind.HEADING, labels.additions)
    yield Element(ElementKind.PARAGRAPH, labels.additions_explanation)
    yield from lay_out_list(additions, labels)
    yield Element(ElementKind.HEADING, labels.findings)
    yield from lay_out_list(open_findings, labels)
    yield Element(ElementKind.HEADING, labels.questions)
    yield from lay_out_list(draft.questions, labels)
