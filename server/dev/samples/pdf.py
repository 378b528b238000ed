"""Builds PDF files for the tests and the benchmarks."""

import ctypes
from collections.abc import Sequence
from io import BytesIO

import pypdfium2 as pdfium
from PIL.Image import Image

PAGE_WIDTH, PAGE_HEIGHT = 595, 842


def insert_text(document: pdfium.PdfDocument, page: pdfium.PdfPage, text: str) -> None:
    for index, line in enumerate(text.splitlines()):
        handle = pdfium.raw.FPDFPageObj_NewTextObj(document, b"Helvetica", 11)
        characters = ctypes.create_string_buffer(f"{line}\0".encode("utf-16-le"))
        pdfium.raw.FPDFText_SetText(handle, ctypes.cast(characters, pdfium.raw.FPDF_WIDESTRING))
        pdfium.raw.FPDFPageObj_Transform(handle, 1, 0, 0, 1, 50, PAGE_HEIGHT - 50 - 15 * index)
        pdfium.raw.FPDFPage_InsertObject(page, handle)


def insert_scan(document: pdfium.PdfDocument, page: pdfium.PdfPage, image: Image) -> None:
    scan = pdfium.PdfImage.new(document)
    scan.set_bitmap(pdfium.PdfBitmap.from_pil(image))
    scan.set_matrix(pdfium.PdfMatrix().scale(PAGE_WIDTH, PAGE_WIDTH * image.height / image.width))
    page.insert_obj(scan)


def build_pdf(*pages: Sequence[str | Image]) -> bytes:
    """Each page is a list of texts for its text layer and of images."""
    document = pdfium.PdfDocument.new()
    for contents in pages:
        page = document.new_page(PAGE_WIDTH, PAGE_HEIGHT)
        for content in contents:
            if isinstance(content, str):
                insert_text(document, page, content)
            else:
                insert_scan(document, page, content)
        page.gen_content()
    output = BytesIO()
    document.save(output)
    return output.getvalue()
