from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wherein.core.clock import get_current_time
from wherein.models.base import Entity


class AttachmentKind(StrEnum):
    IMAGE = "image"
    PDF = "pdf"
    DOCX = "docx"
    TXT = "txt"


class AttachmentStatus(StrEnum):
    UPLOADING = "uploading"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Attachment(Entity):
    __tablename__ = "attachments"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    filename: Mapped[str]
    kind: Mapped[AttachmentKind]
    media_type: Mapped[str]
    storage_key: Mapped[str] = mapped_column(unique=True)
    size_bytes: Mapped[int]
    status: Mapped[AttachmentStatus]
    extracted_text: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
