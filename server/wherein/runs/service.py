from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer, with_expression

from wherein.core.errors import NotFoundError
from wherein.core.pagination import fetch_page
from wherein.credits.service import lock_user
from wherein.models.documents import Document
from wherein.models.projects import Project
from wherein.models.runs import Run
from wherein.projects.access import require_project
from wherein.runs.schemas import RunPage, RunResponse
from wherein.runs.settlement import fail_unfinished_runs
from wherein.tools.failures import FailureCode
from wherein.tools.names import Tool

IS_RUN_DOCUMENT = Document.run_id == Run.id
DOCUMENT_ID = select(Document.id).where(IS_RUN_DOCUMENT).scalar_subquery()
EDITED_AT = select(Document.edited_at).where(IS_RUN_DOCUMENT).scalar_subquery()
CLAIM_COUNT = (
    select(func.jsonb_array_length(Document.body["claims"]))
    .where(IS_RUN_DOCUMENT)
    .scalar_subquery()
)
PROJECT_TITLE = select(Project.title).where(Project.id == Run.project_id).scalar_subquery()

# Built once because every poll executes it.
RUN_BY_ID = (
    select(Run)
    .where(Run.id == bindparam("run_id"), Run.user_id == bindparam("user_id"))
    .options(
        with_expression(Run.document_id, DOCUMENT_ID),
        with_expression(Run.project_title, PROJECT_TITLE),
    )
    .execution_options(populate_existing=True)
)


async def get_run(session: AsyncSession, user_id: UUID, run_id: UUID) -> RunResponse:
    run = await session.scalar(RUN_BY_ID, {"run_id": run_id, "user_id": user_id})
    if run is None:
        raise NotFoundError("run", run_id)
    return RunResponse.model_validate(run)


async def list_runs(
    session: AsyncSession, user_id: UUID, project_id: UUID, tool: Tool | None, cursor: str | None
) -> RunPage:
    await require_project(session, user_id, project_id)
    query = (
        select(Run)
        .where(Run.project_id == project_id)
        .options(
            defer(Run.input),
            defer(Run.output),
            with_expression(Run.document_id, DOCUMENT_ID),
            with_expression(Run.edited_at, EDITED_AT),
            with_expression(Run.claim_count, CLAIM_COUNT),
        )
    )
    if tool is not None:
        query = query.where(Run.tool == tool)
    runs, next_cursor = await fetch_page(session, query, Run.created_at, cursor)
    return RunPage(items=runs, next_cursor=next_cursor)


async def delete_run(session: AsyncSession, user_id: UUID, run_id: UUID) -> None:
    """Delete the run and its document. An unfinished run is refunded first."""
    await lock_user(session, user_id)
    is_target = (Run.id == run_id) & (Run.user_id == user_id)
    await fail_unfinished_runs(session, is_target, FailureCode.INTERRUPTED)
    if await session.scalar(delete(Run).where(is_target).returning(Run.id)) is None:
        raise NotFoundError("run", run_id)
    await session.commit()
