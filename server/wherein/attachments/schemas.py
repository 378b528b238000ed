from datetime import datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import computed_field

from wherein.core.schema import InputSchema, Schema
from wherein.extraction.failures import FAILURE_LIMITS, ExtractionFailure
from wherein.models.attachments import AttachmentKind, AttachmentStatus
from wherein.patent.languages import Language


class AttachmentUpload(InputSchema):
    file: UploadFile
    language: Language | None = None
    # A phone's uploader sends the name of its temporary copy with `file`.
    filename: str | None = None


class AttachmentUpdate(InputSchema):
    extracted_text: str | None = None
    is_drawing: bool | None = None


class AttachmentRetry(InputSchema):
    language: Language | None = None


class AttachmentResponse(Schema):
    id: UUID
    project_id: UUID
    filename: str
    kind: AttachmentKind
    media_type: str
    size_bytes: int
    language: Language
    status: AttachmentStatus
    failure_code: ExtractionFailure | None
    character_count: int
    is_drawing: bool
    has_preview: bool
    created_at: datetime

    @computed_field(description="The limit that `failureCode` says was exceeded")
    def failure_limit(self) -> int | None:
        return FAILURE_LIMITS.get(self.failure_code) if self.failure_code else None


class AttachmentWithText(AttachmentResponse):
    extracted_text: str | None


class AttachmentList(Schema):
    items: list[AttachmentResponse]
