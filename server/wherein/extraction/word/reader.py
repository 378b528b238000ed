import zlib
from pathlib import Path
from zipfile import BadZipFile, ZipFile

from lxml import etree

from wherein.core.limits import MEGABYTE
from wherein.extraction.characters import SCRIPT_TABLES, normalize_text
from wherein.extraction.failures import ExtractionError, ExtractionFailure, enforce_limit
from wherein.extraction.symbol_fonts import decode_symbol, decode_symbols
from wherein.extraction.word.equations import MATH_STRUCTURES, format_structure
from wherein.extraction.word.numbering import ListNumbering
from wherein.extraction.word.package import (
    Element,
    find_child,
    get_attribute,
    get_local_name,
    get_value,
    index_children,
    is_enabled,
    load_parts,
)

# Marks content that has no text in the file, such as an Equation Editor 3.0 or MathType object.
OMISSION_MARK = "[…]"
FIXED_TEXTS = {
    "tab": "\t",
    "ptab": "\t",
    "br": "\n",
    "cr": "\n",
    "noBreakHyphen": "-",
    "OLEObject": OMISSION_MARK,
    "altChunk": f"{OMISSION_MARK}\n",
}
# Tracked deletions, ruby annotations, and properties, in which "tab" is a tab stop.
SKIPPED_ELEMENTS = {"del", "moveFrom", "rt", "pPr", "rPr", "sdtPr"}
# LibreOffice can write a superscript as an offset from the baseline, in half-points.
MIN_SCRIPT_OFFSET = 6


def get_alignment(run: Element) -> str:
    offset = get_value(run, "rPr/position") or ""
    if offset.isdigit() and int(offset) >= MIN_SCRIPT_OFFSET:
        return "superscript"
    return get_value(run, "rPr/vertAlign") or "baseline"


def read_text(element: Element) -> str:
    fonts = find_child(element.getparent(), "rPr/rFonts")
    return decode_symbols(element.text or "", get_attribute(fonts, "ascii") or "")


def read_symbol(element: Element) -> str:
    code = int(get_attribute(element, "char") or "20", 16)
    return decode_symbol(chr(code), get_attribute(element, "font") or "")


def read_check_box(element: Element) -> str:
    state_name = "default" if find_child(element, "checked") is None else "checked"
    return "☒" if is_enabled(element, state_name) else "☐"


def read_drop_down_list(element: Element) -> str:
    entries = dict(enumerate(element.findall("{*}listEntry")))
    selected_index = int(get_value(element, "result") or get_value(element, "default") or 0)
    return get_attribute(entries.get(selected_index), "val") or ""


def joins_next_paragraph(paragraph: Element) -> bool:
    is_deleted = is_enabled(paragraph, "pPr/rPr/del") or is_enabled(paragraph, "pPr/rPr/moveFrom")
    drop_cap = get_attribute(find_child(paragraph, "pPr/framePr"), "dropCap")
    return is_deleted or drop_cap in ("drop", "margin")


LEAF_READERS = {
    "t": read_text,
    "sym": read_symbol,
    "checkBox": read_check_box,
    "ddList": read_drop_down_list,
}


class DocumentReader:
    def __init__(self, parts: dict[str, Element]) -> None:
        self.document = parts["document"]
        self.numbering = ListNumbering(parts.get("numbering"), parts.get("styles"))
        self.notes = {
            "footnoteReference": index_children(parts.get("footnotes"), "footnote", "id"),
            "endnoteReference": index_children(parts.get("endnotes"), "endnote", "id"),
        }
        self.cited_notes: list[Element] = []
        # A drop cap, or the text before a deleted paragraph mark, which joins the next paragraph.
        self.pending_text = ""

    def read_document(self) -> str:
        body = self.read_children(self.document) + self.pending_text
        self.pending_text = ""
        notes = [
            f"[{number}] {self.read_children(note).strip()}"
            for number, note in enumerate(tuple(self.cited_notes), start=1)
        ]
        return normalize_text("\n".join([body, *notes]))

    def read_children(self, element: Element) -> str:
        return "".join(map(self.read_element, element))

    def read_element(self, element: Element) -> str:
        name = get_local_name(element)
        if name in SKIPPED_ELEMENTS:
            return ""
        if name in LEAF_READERS:
            return LEAF_READERS[name](element)
        if name in MATH_STRUCTURES:
            return format_structure(element, self.read_children)
        match name:
            case "r":
                return self.read_run(element)
            case "p":
                return self.read_paragraph(element)
            case "tr":
                return self.read_table_row(element)
            case "tc":
                return self.read_children(element).strip() + "\t"
            case "oMath":
                return self.read_children(element).rstrip()
            case "oMathPara":
                return "\n".join(filter(None, map(self.read_element, element)))
            case "txbxContent":
                return "\n" + self.read_children(element)
            case "AlternateContent":
                # Each alternative holds the same content for a different version of Word.
                return next(filter(None, map(self.read_children, element)), "")
            case "footnoteReference" | "endnoteReference":
                return self.cite_note(self.notes[name].get(get_attribute(element, "id")))
        return FIXED_TEXTS.get(name) or self.read_children(element)

    def read_run(self, run: Element) -> str:
        if is_enabled(run, "rPr/vanish"):
            return ""
        return self.read_children(run).translate(SCRIPT_TABLES.get(get_alignment(run), {}))

    def read_paragraph(self, paragraph: Element) -> str:
        leading_text, self.pending_text = self.pending_text, ""
        if joins_next_paragraph(paragraph):
            self.pending_text = leading_text + self.read_children(paragraph)
            return ""
        is_hidden = is_enabled(paragraph, "pPr/rPr/vanish")
        label = "" if is_hidden else self.numbering.assign_label(paragraph)
        return f"{label}{leading_text}{self.read_children(paragraph)}\n"

    def read_table_row(self, row: Element) -> str:
        return "" if is_enabled(row, "trPr/del") else self.read_children(row).rstrip() + "\n"

    def cite_note(self, note: Element | None) -> str:
        if note is None:
            return ""
        self.cited_notes.append(note)
        return f"[{len(self.cited_notes)}]"


def read_docx(path: Path) -> str:
    try:
        with ZipFile(path) as archive:
            megabytes = sum(entry.file_size for entry in archive.infolist()) / MEGABYTE
            enforce_limit(ExtractionFailure.UNPACKED_TOO_LARGE, "unpacked_megabytes", megabytes)
            return DocumentReader(load_parts(archive)).read_document()
    except (BadZipFile, zlib.error, EOFError, KeyError, ValueError, etree.XMLSyntaxError) as error:
        message = f"DOCX parsing raised {type(error).__name__}"
        raise ExtractionError(ExtractionFailure.FILE_DAMAGED, message) from None
