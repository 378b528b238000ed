"""Sets up a Word document's page, header, footer and named styles."""

import docx
from docx.document import Document
from docx.enum.style import WD_STYLE_TYPE
from docx.enum.text import WD_ALIGN_PARAGRAPH, WD_LINE_SPACING
from docx.oxml.ns import qn
from docx.oxml.parser import OxmlElement
from docx.section import Section
from docx.shared import Mm, Pt, RGBColor
from docx.styles.style import ParagraphStyle

from wherein.patent.export.elements import ElementKind
from wherein.patent.export.page_formats import PageFormat

# Built-in names make the headings appear in Word's navigation pane.
STYLE_NAMES = {
    ElementKind.DOCUMENT_HEADING: "Heading 1",
    ElementKind.HEADING: "Heading 2",
    ElementKind.TITLE: "Invention Title",
    ElementKind.PARAGRAPH: "Body Text",
    ElementKind.CLAIM: "Claim",
    ElementKind.LIST_ITEM: "Note Item",
    ElementKind.FIGURE: "Figure",
}
# For the lines of a claim or a numbered paragraph that follow its label's line.
INDENTED_STYLE_NAME = "Indented Line"
HEADER_DISTANCE = Mm(8)
HEADER_FONT_SIZE = Pt(8)
HEADER_COLOR = RGBColor(0x59, 0x59, 0x59)
FOOTER_FONT_SIZE = Pt(10)


def reset_style(document: Document, name: str) -> ParagraphStyle:
    """Return the style `name`, without the fonts, colors and spacing of the default template."""
    if name not in document.styles:
        document.styles.add_style(name, WD_STYLE_TYPE.PARAGRAPH)
    style: ParagraphStyle = document.styles[name]
    for properties in style.element.xpath("w:rPr | w:pPr/w:spacing"):
        properties.getparent().remove(properties)
    style.base_style = document.styles["Normal"]
    return style


def configure_base_style(document: Document, page_format: PageFormat) -> None:
    style = document.styles["Normal"]
    style.font.name = page_format.latin_font
    style.font.size = Pt(page_format.font_size_pt)
    style.paragraph_format.space_after = Pt(0)
    style.paragraph_format.line_spacing = 1
    style.paragraph_format.widow_control = True
    # python-docx has no API for the East Asian font, the proofing language or automatic spacing.
    properties = style.element.get_or_add_rPr()
    properties.rFonts.set(qn("w:eastAsia"), page_format.east_asian_font)
    script = "w:val" if page_format.locale.startswith("en") else "w:eastAsia"
    properties.append(OxmlElement("w:lang", {qn(script): page_format.locale}))
    # Word would otherwise show 제1항 as "제 1 항".
    for tag in ("w:autoSpaceDE", "w:autoSpaceDN"):
        style.element.pPr.spacing.addprevious(OxmlElement(tag, {qn("w:val"): "0"}))


def configure_content_styles(document: Document, page_format: PageFormat) -> None:
    styles = {kind: reset_style(document, name) for kind, name in STYLE_NAMES.items()}
    indented_line = reset_style(document, INDENTED_STYLE_NAME)
    em = page_format.font_size_pt
    for style in [*styles.values(), indented_line]:
        style.paragraph_format.line_spacing = Pt(page_format.line_height_pt)
        # An exact line height would crop a figure to one line.
        style.paragraph_format.line_spacing_rule = WD_LINE_SPACING.AT_LEAST
    for style in styles.values():
        style.paragraph_format.space_before = Pt(page_format.paragraph_gap_pt)
    for kind in (ElementKind.DOCUMENT_HEADING, ElementKind.HEADING, ElementKind.TITLE):
        styles[kind].font.bold = page_format.has_bold_headings
    styles[ElementKind.HEADING].paragraph_format.space_before = Pt(page_format.heading_gap_pt)
    styles[ElementKind.TITLE].paragraph_format.alignment = WD_ALIGN_PARAGRAPH.CENTER
    styles[ElementKind.TITLE].paragraph_format.space_after = Pt(em)
    styles[ElementKind.PARAGRAPH].paragraph_format.tab_stops.add_tab_stop(Pt(4 * em))
    styles[ElementKind.FIGURE].paragraph_format.alignment = WD_ALIGN_PARAGRAPH.CENTER
    styles[ElementKind.LIST_ITEM].paragraph_format.left_indent = Pt(2 * em)
    styles[ElementKind.LIST_ITEM].paragraph_format.first_line_indent = Pt(-2 * em)
    indented_line.paragraph_format.first_line_indent = Pt(page_format.indent_em * em)
    document_heading = styles[ElementKind.DOCUMENT_HEADING]
    if page_format.has_bold_headings:
        document_heading.font.size = Pt(em + 3)
    if page_format.has_centered_document_headings:
        document_heading.paragraph_format.alignment = WD_ALIGN_PARAGRAPH.CENTER
        document_heading.paragraph_format.space_after = Pt(em)


def configure_page(section: Section, page_format: PageFormat) -> None:
    section.page_width, section.page_height = map(Mm, page_format.size_mm)
    section.top_margin, section.right_margin, section.bottom_margin, section.left_margin = map(
        Mm, page_format.margins_mm
    )
    section.header_distance = section.footer_distance = HEADER_DISTANCE


def add_header(document: Document, text: str) -> None:
    style = reset_style(document, "Header")
    style.font.size = HEADER_FONT_SIZE
    style.font.color.rgb = HEADER_COLOR
    style.paragraph_format.alignment = WD_ALIGN_PARAGRAPH.CENTER
    document.sections[0].header.paragraphs[0].text = text


def add_page_numbers(document: Document) -> None:
    style = reset_style(document, "Footer")
    style.font.size = FOOTER_FONT_SIZE
    style.paragraph_format.alignment = WD_ALIGN_PARAGRAPH.CENTER
    run = document.sections[0].footer.paragraphs[0].add_run("1").element
    field = OxmlElement("w:fldSimple", {qn("w:instr"): "PAGE"})
    run.addprevious(field)
    field.append(run)


def create_word_document(page_format: PageFormat, header: str) -> Document:
    document = docx.Document()
    configure_base_style(document, page_format)
    configure_content_styles(document, page_format)
    configure_page(document.sections[0], page_format)
    add_header(document, header)
    add_page_numbers(document)
    if page_format.restarts_page_numbers:
        # Each added section copies the properties of the one before it.
        [margins] = document.element.xpath("w:body/w:sectPr/w:pgMar")
        margins.addnext(OxmlElement("w:pgNumType", {qn("w:start"): "1"}))
    return document
