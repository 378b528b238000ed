"""Attachments as the tools receive them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from wherein.core.errors import ApiError, NotFoundError
from wherein.integrations.language_model import InputImage
from wherein.models.attachments import Attachment, AttachmentStatus
from wherein.tools.context import SourceAttachment


def require_ready_status(attachment: Attachment) -> None:
    if attachment.status is not AttachmentStatus.READY:
        message = f"attachment {attachment.id} has status {attachment.status}"
        raise ApiError(409, "attachment_not_ready", message)


def build_source_attachment(attachment: Attachment) -> SourceAttachment:
    require_ready_status(attachment)
    image = attachment.preview if attachment.is_drawing else None
    return SourceAttachment(
        id=attachment.id,
        filename=attachment.filename,
        text=attachment.extracted_text or "",
        drawing=InputImage("image/jpeg", image) if image else None,
    )


async def load_source_attachments(
    session: AsyncSession, project_id: UUID, attachment_ids: list[UUID]
) -> list[SourceAttachment]:
    sources = []
    for attachment_id in dict.fromkeys(attachment_ids):
        attachment = await session.scalar(
            select(Attachment)
            .where(Attachment.id == attachment_id, Attachment.project_id == project_id)
            .options(undefer(Attachment.extracted_text), undefer(Attachment.preview))
        )
        if attachment is None:
            raise NotFoundError("attachment", attachment_id)
        sources.append(build_source_attachment(attachment))
    return sources
