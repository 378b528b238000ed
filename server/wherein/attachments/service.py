from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer
from sqlalchemy.sql.base import ExecutableOption

from wherein.attachments.processing import start_attempt
from wherein.attachments.schemas import AttachmentList, AttachmentUpdate, AttachmentWithText
from wherein.attachments.sources import require_ready_status
from wherein.core.errors import ApiError, NotFoundError
from wherein.core.limits import MAX_DOCUMENT_LENGTH
from wherein.core.rate_limits import HOUR, enforce_rate_limit
from wherein.core.settings import Settings
from wherein.core.text_length import validate_text_length
from wherein.credits.service import lock_user
from wherein.integrations.file_storage import FileStorage
from wherein.models.attachments import Attachment, AttachmentKind, AttachmentStatus
from wherein.models.projects import Project
from wherein.patent.languages import Language
from wherein.projects.access import mark_project_updated, require_project

WITH_TEXT = undefer(Attachment.extracted_text)


async def list_attachments(
    session: AsyncSession, user_id: UUID, project_id: UUID
) -> AttachmentList:
    await require_project(session, user_id, project_id)
    query = select(Attachment).where(Attachment.project_id == project_id)
    return AttachmentList(items=list(await session.scalars(query.order_by(Attachment.created_at))))


async def get_attachment(
    session: AsyncSession, user_id: UUID, attachment_id: UUID, *options: ExecutableOption
) -> Attachment:
    attachment = await session.scalar(
        select(Attachment)
        .join(Project)
        .where(Attachment.id == attachment_id, Project.user_id == user_id)
        .options(*options)
    )
    if attachment is None:
        raise NotFoundError("attachment", attachment_id)
    return attachment


async def get_attachment_text(
    session: AsyncSession, user_id: UUID, attachment_id: UUID
) -> AttachmentWithText:
    attachment = await get_attachment(session, user_id, attachment_id, WITH_TEXT)
    return AttachmentWithText.model_validate(attachment)


async def get_preview(session: AsyncSession, user_id: UUID, attachment_id: UUID) -> bytes:
    attachment = await get_attachment(session, user_id, attachment_id, undefer(Attachment.preview))
    if attachment.preview is None:
        raise NotFoundError("preview", attachment_id)
    return attachment.preview


def correct_text(attachment: Attachment, text: str) -> None:
    validate_text_length(len(text), MAX_DOCUMENT_LENGTH)
    attachment.extracted_text = text
    attachment.character_count = len(text)


async def update_attachment(
    session: AsyncSession, user_id: UUID, attachment_id: UUID, changes: AttachmentUpdate
) -> AttachmentWithText:
    await lock_user(session, user_id)
    attachment = await get_attachment(session, user_id, attachment_id, WITH_TEXT)
    require_ready_status(attachment)
    if changes.is_drawing and attachment.kind is not AttachmentKind.IMAGE:
        message = f"isDrawing requires kind image, got {attachment.kind}"
        raise ApiError(422, "invalid_request", message, field="body.isDrawing")
    await mark_project_updated(session, attachment.project_id)
    if changes.extracted_text is not None:
        correct_text(attachment, changes.extracted_text)
    if changes.is_drawing is not None:
        attachment.is_drawing = changes.is_drawing
    response = AttachmentWithText.model_validate(attachment)
    await session.commit()
    return response


async def retry_attachment(
    session: AsyncSession,
    settings: Settings,
    user_id: UUID,
    attachment_id: UUID,
    language: Language | None,
) -> Attachment:
    await lock_user(session, user_id)
    attachment = await get_attachment(session, user_id, attachment_id)
    if attachment.status is AttachmentStatus.PROCESSING:
        raise ApiError(409, "attachment_not_ready", f"attachment {attachment_id} is processing")
    await enforce_rate_limit(session, f"upload:{user_id}", settings.uploads_per_hour, HOUR)
    start_attempt(attachment, language or attachment.language)
    await session.flush()
    await session.refresh(attachment)
    await session.commit()
    return attachment


async def delete_attachment(
    session: AsyncSession, file_storage: FileStorage, user_id: UUID, attachment_id: UUID
) -> None:
    await lock_user(session, user_id)
    attachment = await get_attachment(session, user_id, attachment_id)
    await mark_project_updated(session, attachment.project_id)
    await session.delete(attachment)
    await session.commit()
    await file_storage.delete_files([attachment.storage_key])
