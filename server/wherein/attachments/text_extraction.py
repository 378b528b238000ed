"""Dispatches a stored file to the worker processes that read its format."""

import asyncio
from dataclasses import dataclass
from pathlib import Path

from wherein.extraction.characters import normalize_text
from wherein.extraction.failures import ExtractionError, ExtractionFailure, enforce_limit
from wherein.extraction.images import recognize_image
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


async def finalize_text(text: str, may_be_empty: bool = False) -> str:
    enforce_limit(ExtractionFailure.TOO_MUCH_TEXT, "character_count", len(text))
    text = await asyncio.to_thread(normalize_text, text)
    if not text and not may_be_empty:
        raise ExtractionError(ExtractionFailure.NO_TEXT, "document contains no text")
    return text


async def extract_pdf_text(path: Path, language: Language, recognizer: TextRecognizer) -> str:
    content = await PARSER_POOL.call_function(read_pdf, path)
    page_texts = await recognize_scanned_pages(path, content, language, recognizer)
    text = await asyncio.to_thread(reflow_pages, page_texts)
    # Scanned pages without text are drawing sheets.
    may_be_empty = bool(content.scanned_page_indexes)
    return await finalize_text(f"{text}\n\n{content.form_text}", may_be_empty)


async def extract_text(
    path: Path, kind: AttachmentKind, language: Language, recognizer: TextRecognizer
) -> Extraction:
    """Raise ExtractionError with the cause when the file cannot be read in full."""
    match kind:
        case AttachmentKind.IMAGE:
            page = await OCR_POOL.call_function(recognize_image, path, language, recognizer)
            text = await finalize_text(reflow_pages([page.text]), may_be_empty=True)
            return Extraction(text, page.is_drawing)
        case AttachmentKind.PDF:
            return Extraction(await extract_pdf_text(path, language, recognizer))
        case AttachmentKind.DOCX:
            text = await PARSER_POOL.call_function(read_docx, path)
        case AttachmentKind.TXT:
            text = await PARSER_POOL.call_function(read_plain_text, path)
    return Extraction(await finalize_text(text))
