from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, column_property, mapped_column

from wherein.core.clock import get_current_time
from wherein.extraction.failures import ExtractionFailure
from wherein.models.base import Base, Entity
from wherein.patent.languages import Language


class AttachmentKind(StrEnum):
    IMAGE = "image"
    PDF = "pdf"
    DOCX = "docx"
    TXT = "txt"


class AttachmentStatus(StrEnum):
    """A row exists only once its file is stored; the app shows the upload before that."""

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
    language: Mapped[Language] = mapped_column(default=Language.EN)
    status: Mapped[AttachmentStatus]
    failure_code: Mapped[ExtractionFailure | None]
    extracted_text: Mapped[str | None] = mapped_column(deferred=True)
    character_count: Mapped[int] = mapped_column(default=0)
    is_drawing: Mapped[bool] = mapped_column(default=False)
    # A downscaled JPEG, on white, of an image or of a PDF's first page.
    preview: Mapped[bytes | None] = mapped_column(deferred=True)
    has_preview: Mapped[bool] = column_property(preview.is_not(None))
    # A result is saved only by the latest attempt, which renews its lease while it runs.
    attempt_number: Mapped[int] = mapped_column(default=0)
    lease_expires_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class StoredFile(Base):
    """Precedes its file and outlives its attachment, so orphans are found by an index lookup."""

    __tablename__ = "stored_files"

    key: Mapped[str] = mapped_column(primary_key=True)
    attachment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attachments.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
