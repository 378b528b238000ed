"""Renders elements as a Word file."""

from collections.abc import Iterable
from datetime import datetime
from io import BytesIO

from docx.document import Document
from docx.shared import Emu, Mm
from docx.text.paragraph import Paragraph

from wherein.patent.export.elements import Element, ElementKind
from wherein.patent.export.page_formats import PageFormat
from wherein.patent.export.word_styles import (
    INDENTED_STYLE_NAME,
    STYLE_NAMES,
    create_word_document,
)

# The height that a figure leaves for the drawings heading and its own label.
FIGURE_TEXT_HEIGHT_MM = 35


def set_style(paragraph: Paragraph, style_name: str) -> None:
    # `Paragraph.style` scans every style on each assignment. An ID is the name without spaces.
    paragraph.paragraph_format.element.style = style_name.replace(" ", "")


def add_paragraphs(document: Document, texts: list[str]) -> list[Paragraph]:
    # `add_paragraph` scans the whole body, whereas an insertion takes constant time.
    last = document.add_paragraph(texts[-1])
    return [*map(last.insert_paragraph_before, texts[:-1]), last]


def add_text(document: Document, element: Element, page_format: PageFormat) -> None:
    is_list_item = element.kind is ElementKind.LIST_ITEM
    lines = element.split_lines(
        is_label_on_own_line=page_format.has_labels_on_own_line,
        separator="\t" if is_list_item else page_format.label_separator,
    )
    texts = lines if element.label and not is_list_item else ["\n".join(lines)]
    first, *following = add_paragraphs(document, texts)
    set_style(first, STYLE_NAMES[element.kind])
    if following:
        first.paragraph_format.keep_with_next = True
    for paragraph in following:
        set_style(paragraph, INDENTED_STYLE_NAME)


def add_picture(paragraph: Paragraph, image: bytes, page_format: PageFormat) -> None:
    """Scale the picture to fill the page inside its margins."""
    width, height = page_format.size_mm
    top, right, bottom, left = page_format.margins_mm
    picture = paragraph.add_run().add_picture(BytesIO(image))
    scale = min(
        Mm(width - left - right) / picture.width,
        Mm(height - top - bottom - FIGURE_TEXT_HEIGHT_MM) / picture.height,
    )
    picture.width, picture.height = (
        Emu(int(picture.width * scale)),
        Emu(int(picture.height * scale)),
    )


def add_figure(
    document: Document, element: Element, page_format: PageFormat, *, starts_page: bool
) -> None:
    first, second = (document.add_paragraph(style=STYLE_NAMES[element.kind]) for _ in range(2))
    first.paragraph_format.page_break_before = starts_page
    if page_format.has_labels_on_own_line:
        label, content = first, second
        label.style = STYLE_NAMES[ElementKind.PARAGRAPH]
    else:
        content, label = first, second
    label.text = element.label
    content.text = element.text
    if element.image:
        add_picture(content, element.image, page_format)


def render_word(
    elements: Iterable[Element], page_format: PageFormat, header: str, created_at: datetime
) -> bytes:
    document = create_word_document(page_format, header)
    properties = document.core_properties
    properties.author = properties.comments = ""
    properties.created = properties.modified = created_at
    previous_kind = None
    for element in elements:
        if element.kind is ElementKind.DOCUMENT_HEADING and previous_kind is not None:
            document.add_section()
        if element.kind is ElementKind.FIGURE:
            add_figure(document, element, page_format, starts_page=previous_kind is element.kind)
        else:
            add_text(document, element, page_format)
        previous_kind = element.kind
    file = BytesIO()
    document.save(file)
    return file.getvalue()
