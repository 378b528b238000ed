"""Dispatches a stored file to the worker processes that read its format."""

import asyncio
from dataclasses import dataclass
from pathlib import Path

from wherein.extraction.characters import normalize_text
from wherein.extraction.failures import ExtractionError, ExtractionFailure
from wherein.extraction.images import recognize_image
from wherein.extraction.page_margins import remove_margin_text
from wherein.extraction.pdf import PdfContent, read_pdf, recognize_pdf_page
from wherein.extraction.plain_text import read_plain_text
from wherein.extraction.processes import OCR_POOL, PARSER_POOL
from wherein.extraction.reflow import reflow_pages
from wherein.extraction.word.reader import read_docx
from wherein.integrations.text_recognizer import TextRecognizer
from wherein.models.attachments import AttachmentKind
from wherein.patent.languages import Language


@dataclass(frozen=True)
class Extraction:
    text: str
    is_drawing: bool = False
    # An image gets its preview at upload instead.
    preview: bytes | None = None


async def recognize_scanned_pages(
    path: Path, content: PdfContent, language: Language, recognizer: TextRecognizer
) -> list[str]:
    """Return the text of every page, scanned or not."""
    page_texts = list(content.page_texts)
    remaining_indexes = iter(content.scanned_page_indexes)

    # Queueing one page at a time lets other users' pages alternate with those of a long scan.
    async def recognize_remaining_pages() -> None:
        for index in remaining_indexes:
            page = await OCR_POOL.call_function(
                recognize_pdf_page, path, index, language, recognizer
            )
            page_texts[index] = max(page_texts[index], page.text, key=len)

    try:
        async with asyncio.TaskGroup() as group:
            for _ in range(OCR_POOL.size):
                group.create_task(recognize_remaining_pages())
    except ExceptionGroup as errors:
        raise errors.exceptions[0] from None
    return page_texts


def require_text(text: str) -> str:
    if not text:
        raise ExtractionError(ExtractionFailure.NO_TEXT, "document contains no text")
    return text


def assemble_text(page_texts: list[str], form_text: str = "") -> str:
    return normalize_text(f"{reflow_pages(remove_margin_text(page_texts))}\n\n{form_text}")


async def extract_pdf(path: Path, language: Language, recognizer: TextRecognizer) -> Extraction:
    content = await PARSER_POOL.call_function(read_pdf, path)
    page_texts = await recognize_scanned_pages(path, content, language, recognizer)
    text = await asyncio.to_thread(assemble_text, page_texts, content.form_text)
    # Scanned pages without text are drawing sheets, which are no failure.
    if not content.scanned_page_indexes:
        require_text(text)
    return Extraction(text, preview=content.preview)


async def extract_text(
    path: Path, kind: AttachmentKind, language: Language, recognizer: TextRecognizer
) -> Extraction:
    """Raise ExtractionError with the cause when the file cannot be read in full."""
    match kind:
        case AttachmentKind.IMAGE:
            page = await OCR_POOL.call_function(recognize_image, path, language, recognizer)
            return Extraction(assemble_text([page.text]), page.is_drawing)
        case AttachmentKind.PDF:
            return await extract_pdf(path, language, recognizer)
        case AttachmentKind.DOCX:
            return Extraction(require_text(await PARSER_POOL.call_function(read_docx, path)))
        case AttachmentKind.TXT:
            return Extraction(require_text(await PARSER_POOL.call_function(read_plain_text, path)))
