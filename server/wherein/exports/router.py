from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from wherein.accounts.authentication import CurrentUser
from wherein.context import Session
from wherein.exports import service
from wherein.exports.filenames import format_content_disposition
from wherein.exports.schemas import DraftText, DraftTextPart, ExportFormat, ExportPart

MEDIA_TYPES = {
    ExportFormat.TXT: "text/plain",
    ExportFormat.DOCX: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
}
FILE_CONTENT = {
    media_type: {"schema": {"type": "string", "format": "binary"}}
    for media_type in MEDIA_TYPES.values()
}

router = APIRouter(tags=["exports"])


@router.get(
    "/runs/{run_id}/export", response_class=Response, responses={200: {"content": FILE_CONTENT}}
)
async def export_run(
    run_id: UUID,
    user: CurrentUser,
    session: Session,
    file_format: Annotated[ExportFormat, Query(alias="format")] = ExportFormat.TXT,
    part: ExportPart = ExportPart.ALL,
) -> Response:
    file = await service.export_run(session, user.id, run_id, file_format, part)
    headers = {
        "Content-Disposition": format_content_disposition(file.filename),
    }
    return Response(file.content, media_type=MEDIA_TYPES[file_format], headers=headers)


@router.get("/runs/{run_id}/text")
async def get_draft_text(
    run_id: UUID, part: DraftTextPart, user: CurrentUser, session: Session
) -> DraftText:
    """Return part of a draft without the disclaimer, as input for another tool."""
    return await service.get_draft_text(session, user.id, run_id, part)
