"""Renders drafts without the API, and reads exported files."""

from io import BytesIO

import docx

from dev.samples.invention import SAMPLE_DESCRIPTIONS
from wherein.exports.rendering import ExportSource, render_export
from wherein.exports.schemas import ExportFormat, ExportPart
from wherein.tools.names import Tool


def render_content(content, file_format, part="all", **fields):
    tool = Tool.DRAFTING if content.kind == "draft" else Tool.TRANSLATION
    disclosure = SAMPLE_DESCRIPTIONS[content.language]
    source = ExportSource(tool, content.language, "Drone arm", content, disclosure, **fields)
    return render_export(source, ExportFormat(file_format), ExportPart(part))


def export_text(content, part="all", **fields):
    return render_content(content, "txt", part, **fields).content.decode()


def read_word(file_content):
    return docx.Document(BytesIO(file_content))


def export_word(content, part="all", **fields):
    return read_word(render_content(content, "docx", part, **fields).content)


def get_word_text(document):
    return "\n".join(paragraph.text for paragraph in document.paragraphs)
