from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.errors import ApiError, NotFoundError
from wherein.integrations.file_storage import FileStorage
from wherein.models.attachments import Attachment, AttachmentStatus
from wherein.tools.context import SourceAttachment


async def load_source_attachments(
    session: AsyncSession, file_storage: FileStorage, project_id: UUID, attachment_ids: list[UUID]
) -> list[SourceAttachment]:
    sources = []
    for attachment_id in dict.fromkeys(attachment_ids):
        attachment = await session.scalar(
            select(Attachment).where(
                Attachment.id == attachment_id, Attachment.project_id == project_id
            )
        )
        if attachment is None:
            raise NotFoundError("attachment", attachment_id)
        if attachment.status is not AttachmentStatus.READY:
            message = f"attachment {attachment_id} has status {attachment.status}"
            raise ApiError(409, "attachment_not_ready", message)
        sources.append(
            SourceAttachment(attachment.id, attachment.filename, attachment.extracted_text or "")
        )
    return sources
