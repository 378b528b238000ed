"""Validates an uploaded file and stores it as an attachment."""

import asyncio
import re
import unicodedata
from pathlib import PureWindowsPath
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.attachments.file_types import MEDIA_TYPES, detect_kind
from wherein.attachments.processing import start_attempt
from wherein.attachments.schemas import AttachmentUpload
from wherein.core.body_limit import create_file_size_error
from wherein.core.errors import ApiError
from wherein.core.limits import MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT
from wherein.core.rate_limits import HOUR, enforce_rate_limit
from wherein.core.settings import Settings
from wherein.credits.service import lock_user
from wherein.extraction.failures import FAILURE_LIMITS, ExtractionError
from wherein.extraction.images import ConvertedImage, convert_image
from wherein.extraction.processes import PARSER_POOL
from wherein.integrations.file_storage import FileStorage, create_storage_key
from wherein.models.accounts import User
from wherein.models.attachments import Attachment, AttachmentKind, StoredFile
from wherein.projects.access import mark_project_updated, require_project

MAX_FILENAME_LENGTH = 255
# Control characters, and the bidirectional overrides that can disguise an extension.
UNPRINTABLE_CHARACTER = re.compile("[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
HEIC_EXTENSION = re.compile(r"\.hei[cf]$", re.IGNORECASE)


async def require_capacity(session: AsyncSession, user_id: UUID, project_id: UUID) -> None:
    await require_project(session, user_id, project_id)
    query = select(func.count()).where(Attachment.project_id == project_id)
    if (await session.execute(query)).scalar_one() >= MAX_ATTACHMENT_COUNT:
        message = f"project {project_id} already has {MAX_ATTACHMENT_COUNT} attachments"
        raise ApiError(409, "too_many_attachments", message, limit=MAX_ATTACHMENT_COUNT)


async def authorize_upload(
    session: AsyncSession, settings: Settings, user_id: UUID, project_id: UUID
) -> None:
    """Call before reading the body. The commit releases the connection for the transfer."""
    await require_capacity(session, user_id, project_id)
    await enforce_rate_limit(session, f"upload:{user_id}", settings.uploads_per_hour, HOUR)
    await session.commit()


def sanitize_filename(filename: str) -> str:
    # iOS and macOS decompose Hangul and kana in file names.
    filename = unicodedata.normalize("NFC", UNPRINTABLE_CHARACTER.sub("", filename))
    return PureWindowsPath(filename).name.strip(" .")[-MAX_FILENAME_LENGTH:] or "attachment"


async def convert_uploaded_image(content: bytes) -> ConvertedImage:
    try:
        return await PARSER_POOL.call_function(convert_image, content)
    except ExtractionError as error:
        params = {"limit": FAILURE_LIMITS[error.code]} if error.code in FAILURE_LIMITS else {}
        raise ApiError(422, error.code.value, error.message, **params) from None


async def build_attachment(
    user: User, project_id: UUID, upload: AttachmentUpload
) -> tuple[Attachment, bytes]:
    """Return the unsaved attachment and the content to store."""
    content = await upload.file.read()
    if len(content) > MAX_ATTACHMENT_BYTES:
        raise create_file_size_error()
    attachment = Attachment(
        id=uuid4(),
        project_id=project_id,
        filename=sanitize_filename(upload.filename or upload.file.filename or ""),
        kind=await asyncio.to_thread(detect_kind, content),
        storage_key=create_storage_key(),
        attempt_number=0,
    )
    if attachment.kind is AttachmentKind.IMAGE:
        image = await convert_uploaded_image(content)
        content = image.content
        attachment.filename = HEIC_EXTENSION.sub(".jpg", attachment.filename)
        attachment.media_type = image.media_type
        attachment.preview = image.preview
    else:
        attachment.media_type = MEDIA_TYPES[attachment.kind]
    attachment.size_bytes = len(content)
    start_attempt(attachment, upload.language or user.language)
    return attachment, content


async def create_attachment(
    session: AsyncSession,
    file_storage: FileStorage,
    user: User,
    project_id: UUID,
    upload: AttachmentUpload,
) -> Attachment:
    attachment, content = await build_attachment(user, project_id, upload)
    stored_file = StoredFile(key=attachment.storage_key)
    session.add(stored_file)
    await session.commit()
    try:
        await file_storage.save_file(stored_file.key, content)
        # The lock serializes concurrent uploads with each other and with deletion of the project.
        await lock_user(session, user.id)
        await require_capacity(session, user.id, project_id)
    except Exception:
        await file_storage.delete_files([stored_file.key])
        raise
    await mark_project_updated(session, project_id)
    session.add(attachment)
    await session.flush()
    await session.refresh(attachment)
    stored_file.attachment_id = attachment.id
    await session.commit()
    return attachment
