import asyncio
from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError
from starlette.requests import ClientDisconnect

from wherein.accounts.authentication import CurrentUser
from wherein.attachments import service
from wherein.attachments.processing import process_attachment
from wherein.attachments.schemas import (
    AttachmentList,
    AttachmentResponse,
    AttachmentRetry,
    AttachmentUpdate,
    AttachmentUpload,
    AttachmentWithText,
)
from wherein.attachments.upload import authorize_upload, create_attachment
from wherein.context import Context, Session
from wherein.core.errors import ApiError

router = APIRouter(tags=["attachments"])

UPLOAD_SCHEMA = AttachmentUpload.model_json_schema(ref_template="#/components/schemas/{model}")
del UPLOAD_SCHEMA["$defs"]
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}


async def receive_upload(
    project_id: UUID, request: Request, user: CurrentUser, session: Session, context: Context
) -> AsyncIterator[AttachmentUpload]:
    """FastAPI would read a declared form parameter, up to 20 MB, before it authenticates."""
    await authorize_upload(session, context.settings, user.id, project_id)
    try:
        form = await request.form(max_files=1, max_fields=len(AttachmentUpload.model_fields))
    except ClientDisconnect:
        raise ApiError(400, "invalid_request", "client cancelled the upload") from None
    try:
        yield AttachmentUpload.model_validate(dict(form))
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from None
    finally:
        await form.close()


@router.post(
    "/projects/{project_id}/attachments",
    status_code=201,
    openapi_extra={"requestBody": UPLOAD_BODY},
)
async def upload_attachment(
    project_id: UUID,
    upload: Annotated[AttachmentUpload, Depends(receive_upload, scope="function")],
    user: CurrentUser,
    session: Session,
    context: Context,
    background_tasks: BackgroundTasks,
) -> AttachmentResponse:
    file_storage = context.services.file_storage
    attachment = await create_attachment(session, file_storage, user, project_id, upload)
    background_tasks.add_task(process_attachment, context, attachment)
    return AttachmentResponse.model_validate(attachment)


@router.get("/projects/{project_id}/attachments")
async def list_attachments(project_id: UUID, user: CurrentUser, session: Session) -> AttachmentList:
    return await service.list_attachments(session, user.id, project_id)


@router.get("/attachments/{attachment_id}", response_class=FileResponse)
async def download_attachment(
    attachment_id: UUID, user: CurrentUser, session: Session, context: Context
) -> FileResponse:
    attachment = await service.get_attachment(session, user.id, attachment_id)
    path = context.services.file_storage.get_path(attachment.storage_key)
    return FileResponse(
        path,
        # An OSError here becomes a 503; FileResponse's own stat would turn it into a 500.
        stat_result=await asyncio.to_thread(path.stat),
        # As a header, the type of a text file gets no charset, which may not be UTF-8.
        headers={"Content-Type": attachment.media_type},
        filename=attachment.filename,
    )


@router.get("/attachments/{attachment_id}/preview", response_class=Response)
async def get_attachment_preview(
    attachment_id: UUID, user: CurrentUser, session: Session
) -> Response:
    preview = await service.get_preview(session, user.id, attachment_id)
    return Response(preview, media_type="image/jpeg")


@router.get("/attachments/{attachment_id}/text")
async def get_attachment_text(
    attachment_id: UUID, user: CurrentUser, session: Session
) -> AttachmentWithText:
    return await service.get_attachment_text(session, user.id, attachment_id)


@router.patch("/attachments/{attachment_id}")
async def update_attachment(
    attachment_id: UUID, body: AttachmentUpdate, user: CurrentUser, session: Session
) -> AttachmentWithText:
    return await service.update_attachment(session, user.id, attachment_id, body)


@router.post("/attachments/{attachment_id}/retry")
async def retry_attachment(
    attachment_id: UUID,
    user: CurrentUser,
    session: Session,
    context: Context,
    background_tasks: BackgroundTasks,
    body: AttachmentRetry | None = None,
) -> AttachmentResponse:
    attachment = await service.retry_attachment(
        session, context.settings, user.id, attachment_id, body.language if body else None
    )
    background_tasks.add_task(process_attachment, context, attachment)
    return AttachmentResponse.model_validate(attachment)


@router.delete("/attachments/{attachment_id}", status_code=204)
async def delete_attachment(
    attachment_id: UUID, user: CurrentUser, session: Session, context: Context
) -> None:
    await service.delete_attachment(session, context.services.file_storage, user.id, attachment_id)
