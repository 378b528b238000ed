"""Reads the text layers of a PDF, and renders the pages that have none for OCR."""

from dataclasses import dataclass
from pathlib import Path

import pypdfium2 as pdfium
from PIL.Image import Image

from wherein.extraction.failures import ExtractionError, ExtractionFailure, enforce_limit
from wherein.extraction.images import create_preview
from wherein.extraction.text_layer import has_ocr_layer, read_text_layer
from wherein.integrations.text_recognizer import RecognizedPage, TextRecognizer
from wherein.patent.languages import Language

# The long side of an A4 page at 300 dpi. Scanner apps write arbitrary page sizes, so a fixed
# resolution would render some pages too small to read and others at hundreds of megapixels.
OCR_LONG_SIDE = 3500
PREVIEW_LONG_SIDE = 1200
# A scanned page can still have a short text layer: a stamp, a page number or a watermark.
MAX_STAMP_LENGTH = 300
MIN_SCAN_COVERAGE = 0.5


@dataclass(frozen=True)
class PdfContent:
    page_texts: list[str]
    scanned_page_indexes: list[int]
    form_text: str
    preview: bytes


def render_page(page: pdfium.PdfPage, long_side: int, is_grayscale: bool) -> Image:
    bitmap = page.render(scale=long_side / max(page.get_size()), grayscale=is_grayscale)
    image: Image = bitmap.to_pil()
    return image


def compute_area(page_object: pdfium.PdfObject) -> float:
    bounds = page_object.get_bounds()
    while page_object := page_object.container:
        bounds = page_object.get_matrix().on_rect(*bounds)
    left, bottom, right, top = bounds
    return float((right - left) * (top - bottom))


def needs_ocr(page: pdfium.PdfPage, text: str) -> bool:
    if not text:
        return next(page.get_objects(), None) is not None
    if len(text) > MAX_STAMP_LENGTH or has_ocr_layer(page):
        return False
    image_area = sum(map(compute_area, page.get_objects([pdfium.raw.FPDF_PAGEOBJ_IMAGE])))
    return bool(image_area >= MIN_SCAN_COVERAGE * page.get_width() * page.get_height())


def read_form_fields(path: Path) -> str:
    """The answers in a fillable form, such as an invention disclosure, are in no text layer."""
    # Few files have a form, and this import takes longer than reading a short PDF.
    import pypdf

    try:
        fields = pypdf.PdfReader(path).get_fields() or {}
    except pypdf.errors.PyPdfError:
        raise ExtractionError(ExtractionFailure.FILE_DAMAGED, "form is unreadable") from None
    return "\n".join(
        f"{field.get('/TU', name)}: {str(field['/V']).removeprefix('/')}"
        for name, field in fields.items()
        if isinstance(field.get("/V"), str) and field["/V"] not in ("", "/Off")
    )


def read_document(path: Path) -> PdfContent:
    document = pdfium.PdfDocument(path)
    enforce_limit(ExtractionFailure.TOO_MANY_PAGES, "page_count", len(document))
    page_texts, scanned_indexes = [], []
    for index, page in enumerate(document):
        page_texts.append(read_text_layer(page))
        if needs_ocr(page, page_texts[index]):
            scanned_indexes.append(index)
        page.close()
    enforce_limit(
        ExtractionFailure.TOO_MANY_SCANNED_PAGES, "scanned_page_count", len(scanned_indexes)
    )
    has_form = document.get_formtype() != pdfium.raw.FORMTYPE_NONE
    form_text = read_form_fields(path) if has_form else ""
    character_count = sum(map(len, page_texts)) + len(form_text)
    enforce_limit(ExtractionFailure.TOO_MUCH_TEXT, "character_count", character_count)
    return PdfContent(
        page_texts=page_texts,
        scanned_page_indexes=scanned_indexes,
        form_text=form_text,
        preview=create_preview(render_page(document[0], PREVIEW_LONG_SIDE, is_grayscale=False)),
    )


def read_pdf(path: Path) -> PdfContent:
    try:
        return read_document(path)
    except pdfium.PdfiumError as error:
        if error.err_code in (pdfium.raw.FPDF_ERR_PASSWORD, pdfium.raw.FPDF_ERR_SECURITY):
            raise ExtractionError(ExtractionFailure.PASSWORD_PROTECTED, str(error)) from None
        raise ExtractionError(ExtractionFailure.FILE_DAMAGED, str(error)) from None


def recognize_pdf_page(
    path: Path, page_index: int, language: Language, recognizer: TextRecognizer
) -> RecognizedPage:
    page = pdfium.PdfDocument(path)[page_index]
    return recognizer.recognize_page(render_page(page, OCR_LONG_SIDE, is_grayscale=True), language)
