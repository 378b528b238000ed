"""Presents a run's attachments to a prompt and to the checks on its reply."""

from wherein.integrations.language_model import InputImage
from wherein.tools.context import ToolContext


def list_attachment_texts(context: ToolContext) -> list[dict[str, str]]:
    return [
        {"filename": attachment.filename, "text": attachment.text}
        for attachment in context.sources.attachments
    ]


def list_drawings(context: ToolContext) -> list[InputImage]:
    if not context.model.accepts_images:
        return []
    return [attachment.drawing for attachment in context.sources.attachments if attachment.drawing]


def join_source_text(form_text: str, context: ToolContext) -> str:
    """Include the filenames, since a downloaded patent is often named after its number."""
    attachments = context.sources.attachments
    return "\n\n".join([form_text, *(f"{item.filename}\n\n{item.text}" for item in attachments)])
