"""Reads the text that a PDF page stores, in reading order."""

import re

import pypdfium2 as pdfium

from wherein.extraction.characters import SCRIPT_TABLES
from wherein.extraction.layout import LINE_NUMBER, TextBox, find_line_numbers, read_two_columns
from wherein.extraction.reflow import LINE_END_HYPHEN
from wherein.extraction.symbol_fonts import PRIVATE_USE_SYMBOL, decode_symbol

WORD = re.compile(rf"[^\s{LINE_END_HYPHEN}]+{LINE_END_HYPHEN}?")
WORD_AND_SPACE = re.compile(rf"^{WORD.pattern}\s*|{WORD.pattern} *", re.MULTILINE)
POWER_OF_TEN = re.compile(r"(?<=(?<!\d)10)\s{0,2}[-−]?\d{1,2}")
# PDFium takes the return to the baseline for a new line.
BREAK_AFTER_EXPONENT = re.compile("(?<=[⁰¹²³⁴-⁹])\r\n(?=[ ,.;)])")
# A font without a Unicode map yields control, private-use or replacement characters.
UNMAPPED_CHARACTER = re.compile("[\x00-\x08\x0e-\x1f\x80-\x9f\ue000-\uefff\ufffd]")
MAX_UNMAPPED_RATIO = 0.1
# Some OCR programs store each punctuation mark as a word: "Wi - Fi ( 12 ) , and".
DETACHED_COMMA = re.compile(r" ,\s")
SPACE_AT_PUNCTUATION = re.compile(r" (?=[,.;:)\]](?!\w))|(?<=[(\[]) |(?<=\w) ([-/]) (?=\w)")


def has_ocr_layer(page: pdfium.PdfPage) -> bool:
    """Return whether the page is an image under the invisible text that OCR found in it."""
    has_image = any(page.get_objects([pdfium.raw.FPDF_PAGEOBJ_IMAGE]))
    return has_image and any(
        pdfium.raw.FPDFTextObj_GetTextRenderMode(text) == pdfium.raw.FPDF_TEXTRENDERMODE_INVISIBLE
        for text in page.get_objects([pdfium.raw.FPDF_PAGEOBJ_TEXT])
    )


def get_character_index(text_page: pdfium.PdfTextPage, text_index: int) -> int:
    """PDFium's list of characters has entries that its text omits."""
    return int(pdfium.raw.FPDFText_GetCharIndexFromTextIndex(text_page, text_index))


def decode_page_symbols(text_page: pdfium.PdfTextPage, text: str) -> str:
    def decode_match(match: re.Match[str]) -> str:
        text_object = text_page.get_textobj(get_character_index(text_page, match.start()))
        font_name = text_object.get_font().get_base_name() if text_object else ""
        return decode_symbol(match[0], font_name)

    return PRIVATE_USE_SYMBOL.sub(decode_match, text)


def mark_exponents(text_page: pdfium.PdfTextPage, text: str) -> str:
    def format_match(match: re.Match[str]) -> str:
        base_index = get_character_index(text_page, match.start() - 1)
        _, base_bottom, _, base_top = text_page.get_charbox(base_index)
        _, bottom, _, _ = text_page.get_charbox(get_character_index(text_page, match.end() - 1))
        is_raised = base_bottom + (base_top - base_bottom) / 3 < bottom < base_top
        return match[0].translate(SCRIPT_TABLES["superscript"]) if is_raised else match[0]

    return POWER_OF_TEN.sub(format_match, text)


def locate_word(text_page: pdfium.PdfTextPage, word: re.Match[str]) -> TextBox:
    first_index = get_character_index(text_page, word.start())
    last_index = get_character_index(text_page, word.end() - 1)
    left, bottom, _, top = text_page.get_charbox(first_index, loose=True)
    _, _, right, _ = text_page.get_charbox(last_index, loose=True)
    # The y axis of a PDF page points up.
    return TextBox(word[0].replace(LINE_END_HYPHEN, "-"), left, -top, right, -bottom)


def read_ocr_layer(text_page: pdfium.PdfTextPage, text: str) -> str:
    """An OCR program may have read straight across both columns of the page."""
    words = [locate_word(text_page, word) for word in WORD.finditer(text)]
    text = read_two_columns(words, text_page.page.get_width()) or text
    if len(DETACHED_COMMA.findall(text)) > text.count(",") / 2:
        return SPACE_AT_PUNCTUATION.sub(r"\1", text)
    return text


def remove_line_numbers(text_page: pdfium.PdfTextPage, text: str) -> str:
    # Locating every word is slow, and the numbers alone rule out most pages.
    if not find_line_numbers([locate_word(text_page, word) for word in LINE_NUMBER.finditer(text)]):
        return text
    words = {word.start(): locate_word(text_page, word) for word in WORD.finditer(text)}
    numbers = find_line_numbers(list(words.values()))
    return WORD_AND_SPACE.sub(lambda word: "" if words[word.start()] in numbers else word[0], text)


def read_text_layer(page: pdfium.PdfPage) -> str:
    """Return an empty string for a text layer that does not map to Unicode."""
    text_page = page.get_textpage()
    # Both calls preserve the length, so an index into `text` still identifies its character.
    text = mark_exponents(text_page, decode_page_symbols(text_page, text_page.get_text_range()))
    if len(UNMAPPED_CHARACTER.findall(text)) > MAX_UNMAPPED_RATIO * len(text):
        return ""
    if has_ocr_layer(page):
        text = read_ocr_layer(text_page, text)
    else:
        text = remove_line_numbers(text_page, text)
    return BREAK_AFTER_EXPONENT.sub("", text).replace("\r\n", "\n").strip()
