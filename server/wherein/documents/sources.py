from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.errors import NotFoundError
from wherein.models.documents import Document
from wherein.models.runs import Run
from wherein.patent.draft import Draft
from wherein.tools.context import SourceDraft
from wherein.tools.names import Tool


async def load_source_draft(session: AsyncSession, user_id: UUID, run_id: UUID) -> SourceDraft:
    document = await session.scalar(
        select(Document)
        .join(Run)
        .where(Run.id == run_id, Run.user_id == user_id, Run.tool == Tool.DRAFTING)
    )
    if document is None:
        raise NotFoundError("run", run_id)
    return SourceDraft(document.id, Draft.model_validate(document.body))
