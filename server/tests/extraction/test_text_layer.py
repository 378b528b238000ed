import ctypes

import pypdfium2 as pdfium
from PIL import Image

from dev.samples.pdf import build_pdf
from wherein.extraction.text_layer import read_text_layer

LEFT_LINE = "a sleeve slides over the hinge and locks the outer tube"
RIGHT_LINE = "the user pulls the sleeve back to fold the arm"
LINE_NUMBERS = range(1, 16)


def read_page(cells, is_scan=False):
    """Each cell is a text, its x coordinate and its line number."""
    document = pdfium.PdfDocument(build_pdf([Image.new("L", (60, 80))] if is_scan else []))
    page = document[0]
    for text, x, line_number in sorted(cells, key=lambda cell: (round(cell[2]), cell[1])):
        handle = pdfium.raw.FPDFPageObj_NewTextObj(document, b"Helvetica", 10)
        characters = ctypes.create_string_buffer(f"{text}\0".encode("utf-16-le"))
        pdfium.raw.FPDFText_SetText(handle, ctypes.cast(characters, pdfium.raw.FPDF_WIDESTRING))
        if is_scan:
            mode = pdfium.raw.FPDF_TEXTRENDERMODE_INVISIBLE
            pdfium.raw.FPDFTextObj_SetTextRenderMode(handle, mode)
        pdfium.raw.FPDFPageObj_Transform(handle, 1, 0, 0, 1, x, 800 - 12 * line_number)
        pdfium.raw.FPDFPage_InsertObject(page, handle)
    return read_text_layer(page).splitlines()


def build_column(text, x):
    return [(text, x, line_number) for line_number in LINE_NUMBERS]


def build_line_numbers(x):
    return [(line_number, x, line_number) for line_number in (5, 10, 15)]


def test_ocr_layer_is_read_column_by_column():
    cells = build_column(LEFT_LINE, 45) + build_line_numbers(293) + build_column(RIGHT_LINE, 310)

    assert read_page(cells, is_scan=True) == [LEFT_LINE] * 15 + [RIGHT_LINE] * 15


def test_table_in_an_ocr_layer_is_read_row_by_row():
    cells = build_column("outer tube", 50) + build_column("carbon fiber", 310)

    assert read_page(cells, is_scan=True) == ["outer tube carbon fiber"] * 15


def test_detached_punctuation_of_an_ocr_layer_is_reattached():
    cells = [("a spring - loaded pin ( 12 ) , and / or a cam .", 50, 1)]

    assert read_page(cells, is_scan=True) == ["a spring-loaded pin (12), and/or a cam."]


def test_line_numbers_in_the_margin_are_removed():
    assert read_page(build_line_numbers(25) + build_column(LEFT_LINE, 50)) == [LEFT_LINE] * 15


def test_first_column_of_a_table_is_kept():
    rows = [[(5 * row, 25, row), ("kg", 50, row)] for row in (1, 2, 3)]

    assert read_page([cell for row in rows for cell in row]) == ["5 kg", "10 kg", "15 kg"]


def test_numerals_of_a_parts_list_are_kept():
    lines = [f"{number} pin" for number in LINE_NUMBERS]

    assert read_page([(line, 50, index) for index, line in enumerate(lines)]) == lines


def test_power_of_ten_stays_distinct_from_a_plain_number():
    assert read_page([("103 or 10", 50, 1), ("3", 93, 0.7)]) == ["103 or 10³"]
