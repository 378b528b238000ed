"""Turns a finished run into a file. This is CPU work, so the service calls it in a thread."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from wherein.core.clock import get_current_time
from wherein.exports.filenames import build_filename
from wherein.exports.localization import get_disclaimer, get_export_title
from wherein.exports.schemas import ExportFormat, ExportPart
from wherein.patent.checks import check_draft
from wherein.patent.draft import Draft
from wherein.patent.export.application import (
    lay_out_application,
    lay_out_claims,
    lay_out_description,
    lay_out_drawings,
    lay_out_translation,
)
from wherein.patent.export.counsel_note import lay_out_counsel_note
from wherein.patent.export.elements import Element, ElementKind
from wherein.patent.export.page_formats import PAGE_FORMATS, PageFormat, build_memo_format
from wherein.patent.export.plain_text import render_text
from wherein.patent.export.word import render_word
from wherein.patent.languages import Language
from wherein.patent.translation import Translation
from wherein.tools.discovery.export import format_discovery
from wherein.tools.discovery.schemas import DiscoveryOutput
from wherein.tools.fto.export import format_fto
from wherein.tools.fto.schemas import FtoOutput
from wherein.tools.mock_exam.export import format_mock_exam
from wherein.tools.mock_exam.schemas import MockExamOutput
from wherein.tools.names import Tool
from wherein.tools.strategy.export import format_strategy
from wherein.tools.strategy.schemas import StrategyOutput

Report = DiscoveryOutput | StrategyOutput | MockExamOutput | FtoOutput


@dataclass(frozen=True)
class ExportSource:
    tool: Tool
    language: Language
    project_title: str
    content: Draft | Translation | Report
    disclosure: str = ""
    dismissed_finding_ids: frozenset[str] = frozenset()
    # The figures' images by attachment ID, or None if the export has no drawing sheets.
    images: Mapping[UUID, bytes] | None = None


class ExportFile(NamedTuple):
    filename: str
    content: bytes


def format_report(report: Report, language: Language) -> str:
    match report:
        case DiscoveryOutput():
            return format_discovery(report, language)
        case StrategyOutput():
            return format_strategy(report, language)
        case MockExamOutput():
            return format_mock_exam(report, language)
        case FtoOutput():
            return format_fto(report, language)


def lay_out_report(report: Report, source: ExportSource) -> list[Element]:
    heading = get_export_title(source.tool, ExportPart.ALL, source.language)
    paragraphs = format_report(report, source.language).split("\n\n")
    return [
        Element(ElementKind.DOCUMENT_HEADING, heading),
        Element(ElementKind.TITLE, source.project_title),
        *(Element(ElementKind.PARAGRAPH, paragraph) for paragraph in paragraphs),
    ]


def lay_out_draft(draft: Draft, source: ExportSource, part: ExportPart) -> Iterable[Element]:
    match part:
        case ExportPart.ALL:
            drawings = [] if source.images is None else lay_out_drawings(draft, source.images)
            return [*lay_out_application(draft), *drawings]
        case ExportPart.CLAIMS:
            return lay_out_claims(draft)
        case ExportPart.DESCRIPTION:
            return lay_out_description(draft)
        case ExportPart.COUNSEL_NOTE:
            findings = check_draft(draft, source.disclosure).findings
            return lay_out_counsel_note(draft, findings, source.dismissed_finding_ids)


def lay_out_content(source: ExportSource, part: ExportPart) -> Iterable[Element]:
    match source.content:
        case Draft():
            return lay_out_draft(source.content, source, part)
        case Translation():
            return lay_out_translation(source.content)
        case report:
            return lay_out_report(report, source)


def choose_page_format(source: ExportSource, part: ExportPart) -> PageFormat:
    if isinstance(source.content, Draft | Translation) and part is not ExportPart.COUNSEL_NOTE:
        return PAGE_FORMATS[source.language]
    return build_memo_format(source.language)


def render_export(source: ExportSource, file_format: ExportFormat, part: ExportPart) -> ExportFile:
    elements = lay_out_content(source, part)
    page_format = choose_page_format(source, part)
    disclaimer = get_disclaimer(source.tool, source.language)
    if file_format is ExportFormat.DOCX:
        content = render_word(
            elements, page_format, header=disclaimer, created_at=get_current_time()
        )
    else:
        content = f"{disclaimer}\n\n{render_text(elements, page_format)}\n".encode()
    title = source.content.title.text if isinstance(source.content, Draft) else source.project_title
    export_title = get_export_title(source.tool, part, source.language)
    return ExportFile(build_filename(title, export_title, file_format), content)
