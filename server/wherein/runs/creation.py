"""Creates a run and reserves its cost in one transaction."""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.attachments.sources import load_source_attachments
from wherein.context import AppContext
from wherein.core.clock import get_current_time
from wherein.core.errors import ApiError, NotFoundError
from wherein.core.rate_limits import HOUR, enforce_rate_limit
from wherein.core.settings import Settings
from wherein.credits.service import lock_user, reserve_credits
from wherein.documents.sources import load_source_draft
from wherein.models.runs import Run
from wherein.projects.access import mark_project_updated, require_project
from wherein.runs.execution import RunTask
from wherein.runs.schemas import RunRequest
from wherein.runs.settlement import IS_UNFINISHED
from wherein.tools.context import Sources
from wherein.tools.costs import compute_cost
from wherein.tools.mock_exam.schemas import MockExamInput
from wherein.tools.names import Tool
from wherein.tools.registry import validate_tool_input
from wherein.tools.translation.schemas import TranslationInput


async def is_repeated_request(session: AsyncSession, user_id: UUID, request: RunRequest) -> bool:
    run = await session.get(Run, request.id)
    if run is None:
        return False
    if run.user_id != user_id:
        raise NotFoundError("run", request.id)
    is_same_request = (
        run.project_id == request.project_id
        and run.output_language == request.output_language
        and run.attachment_ids == request.attachment_ids
        and run.input == request.input.model_dump(mode="json")
    )
    if not is_same_request:
        raise ApiError(409, "run_id_reused", f"run {request.id} exists with a different request")
    return True


async def load_sources(session: AsyncSession, user_id: UUID, request: RunRequest) -> Sources:
    attachments = await load_source_attachments(session, request.project_id, request.attachment_ids)
    if isinstance(request.input, MockExamInput) and request.input.draft_run_id:
        prior_draft = await load_source_draft(session, user_id, request.input.draft_run_id)
        return Sources(attachments, prior_draft)
    return Sources(attachments)


async def enforce_run_limits(session: AsyncSession, settings: Settings, user_id: UUID) -> None:
    """Call after the new run is flushed: the count includes it."""
    limit = settings.unfinished_runs_per_user
    query = select(func.count()).where(Run.user_id == user_id, IS_UNFINISHED)
    if (await session.execute(query)).scalar_one() > limit:
        raise ApiError(429, "too_many_runs", f"at most {limit} runs may be unfinished", limit=limit)
    await enforce_rate_limit(session, f"run_start:{user_id}", settings.run_starts_per_hour, HOUR)


def build_run(context: AppContext, user_id: UUID, request: RunRequest) -> Run:
    tool_input = request.input
    return Run(
        id=request.id,
        user_id=user_id,
        project_id=request.project_id,
        tool=Tool(tool_input.tool),
        input=tool_input.model_dump(mode="json"),
        attachment_ids=request.attachment_ids,
        output_language=request.output_language,
        source_language=(
            tool_input.source_language if isinstance(tool_input, TranslationInput) else None
        ),
        cost=request.expected_cost,
        model_name=context.services.language_model.model_name,
        deadline_at=get_current_time() + timedelta(seconds=context.settings.run_timeout_seconds),
    )


async def create_run(
    session: AsyncSession, context: AppContext, user_id: UUID, request: RunRequest
) -> RunTask | None:
    """Return the task to execute, or None when `request` repeats an earlier one."""
    await lock_user(session, user_id)
    if await is_repeated_request(session, user_id, request):
        return None
    await require_project(session, user_id, request.project_id)
    sources = await load_sources(session, user_id, request)
    await asyncio.to_thread(validate_tool_input, request.input, sources, request.output_language)
    cost = compute_cost(request.input, sources)
    if cost != request.expected_cost:
        message = f"expectedCost must be {cost}, got {request.expected_cost}"
        raise ApiError(409, "cost_changed", message, cost=cost)

    run = build_run(context, user_id, request)
    session.add(run)
    await session.flush()
    await reserve_credits(session, run)
    await enforce_run_limits(session, context.settings, user_id)
    await mark_project_updated(session, request.project_id)
    await session.commit()
    return RunTask(run.id, user_id, run.deadline_at, run.output_language, request.input, sources)
