import asyncio
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.errors import ApiError
from wherein.documents.access import load_document, parse_body
from wherein.documents.sources import load_source_draft
from wherein.exports.rendering import ExportFile, ExportSource, Report, render_export
from wherein.exports.schemas import DraftText, DraftTextPart, ExportFormat, ExportPart
from wherein.models.attachments import Attachment
from wherein.patent.draft import Draft
from wherein.patent.export.application import lay_out_description, list_claim_elements
from wherein.patent.export.page_formats import PAGE_FORMATS
from wherein.patent.export.plain_text import render_text
from wherein.runs.schemas import RunResponse
from wherein.runs.service import get_run
from wherein.tools.names import Tool


async def load_source(session: AsyncSession, user_id: UUID, run: RunResponse) -> ExportSource:
    """A draft or a translation is exported as last edited, not as the AI wrote it."""
    if isinstance(run.output, Report):
        return ExportSource(run.tool, run.output_language, run.project_title, run.output)
    if run.document_id is None:
        raise ApiError(409, "run_not_done", f"run {run.id} has status {run.status}")
    document = await load_document(session, user_id, run.document_id)
    return ExportSource(
        run.tool,
        run.output_language,
        run.project_title,
        parse_body(document.body),
        document.disclosure,
        frozenset(document.dismissed_finding_ids),
    )


async def load_figure_images(
    session: AsyncSession, project_id: UUID, draft: Draft
) -> dict[UUID, bytes]:
    rows = await session.execute(
        select(Attachment.id, Attachment.preview).where(
            Attachment.project_id == project_id,
            Attachment.id.in_(figure.attachment_id for figure in draft.figures),
        )
    )
    return {attachment_id: image for attachment_id, image in rows if image}


async def export_run(
    session: AsyncSession, user_id: UUID, run_id: UUID, file_format: ExportFormat, part: ExportPart
) -> ExportFile:
    run = await get_run(session, user_id, run_id)
    if part is not ExportPart.ALL and run.tool is not Tool.DRAFTING:
        raise ApiError(422, "invalid_request", f"part must be all for a {run.tool} run, got {part}")
    source = await load_source(session, user_id, run)
    has_drawing_sheets = file_format is ExportFormat.DOCX and part is ExportPart.ALL
    if isinstance(source.content, Draft) and has_drawing_sheets:
        images = await load_figure_images(session, run.project_id, source.content)
        source = replace(source, images=images)
    # The commit releases the connection before the rendering starts.
    await session.commit()
    return await asyncio.to_thread(render_export, source, file_format, part)


async def get_draft_text(
    session: AsyncSession, user_id: UUID, run_id: UUID, part: DraftTextPart
) -> DraftText:
    draft = (await load_source_draft(session, user_id, run_id)).draft
    lay_out = list_claim_elements if part is DraftTextPart.CLAIMS else lay_out_description
    return DraftText(text=render_text(lay_out(draft), PAGE_FORMATS[draft.language]))
