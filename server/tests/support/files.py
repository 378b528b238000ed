"""Builds small DOCX files and pictures of text."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from PIL import Image, ImageDraw, ImageFont

TRANSITIONAL_NAMESPACE = "http://schemas.openxmlformats.org/wordprocessingml/2006/main"
RELATIONSHIP_PREFIX = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"


def build_relationships(**targets):
    items = "".join(
        f'<Relationship Id="{kind}" Type="{RELATIONSHIP_PREFIX}/{kind}" Target="{target}"/>'
        for kind, target in targets.items()
    )
    namespace = "http://schemas.openxmlformats.org/package/2006/relationships"
    return f'<Relationships xmlns="{namespace}">{items}</Relationships>'


def build_docx(body, namespace=TRANSITIONAL_NAMESPACE, **parts):
    """`parts` maps "numbering", "styles" or "footnotes" to the content of that part's root."""
    namespaces = (
        f'xmlns:w="{namespace}" '
        'xmlns:m="http://schemas.openxmlformats.org/officeDocument/2006/math" '
        'xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006" '
        'xmlns:o="urn:schemas-microsoft-com:office:office"'
    )
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("_rels/.rels", build_relationships(officeDocument="word/document.xml"))
        relationships = build_relationships(**{name: f"{name}.xml" for name in parts})
        archive.writestr("word/_rels/document.xml.rels", relationships)
        for name, content in (parts | {"document": f"<w:body>{body}</w:body>"}).items():
            archive.writestr(f"word/{name}.xml", f"<w:{name} {namespaces}>{content}</w:{name}>")
    return output.getvalue()


def build_run(text, properties=""):
    return f"<w:r><w:rPr>{properties}</w:rPr><w:t>{text}</w:t></w:r>"


def build_paragraph(text, properties=""):
    return f"<w:p><w:pPr>{properties}</w:pPr>{build_run(text)}</w:p>"


def draw_text_page(text, font=None):
    image = Image.new("L", (1200, 900), "white")
    font = font or ImageFont.load_default(32)
    ImageDraw.Draw(image).multiline_text((100, 200), text, font=font, spacing=22)
    return image
