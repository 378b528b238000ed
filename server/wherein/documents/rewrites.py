"""Reserves one of a draft's included rewrites, runs it, and releases it on failure."""

import asyncio
import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.context import AppContext
from wherein.core.clock import get_current_time
from wherein.core.errors import ApiError, NotFoundError
from wherein.core.limits import REWRITES_PER_DRAFT
from wherein.core.rate_limits import HOUR, enforce_rate_limit
from wherein.core.settings import Settings
from wherein.documents.access import load_document, parse_body, require_draft
from wherein.documents.rewrite_quota import count_remaining_rewrites
from wherein.documents.schemas import RewriteRequest, RewriteResponse
from wherein.models.documents import Rewrite
from wherein.patent.editing.suggestions import Suggestion, check_suggestion
from wherein.patent.findings import Finding
from wherein.tools.failures import FailureCode, ToolError
from wherein.tools.rewrite.pipeline import RewriteTask, suggest_rewrite, validate_target

logger = logging.getLogger(__name__)

# Covers the time between the model's timeout and the commit of its suggestion.
RESERVATION_MARGIN = timedelta(seconds=30)


class CheckedSuggestion(Suggestion):
    findings: list[Finding]


async def load_suggestion(session: AsyncSession, document_id: UUID, rewrite_id: UUID) -> Suggestion:
    rewrite = await session.get(Rewrite, (document_id, rewrite_id))
    if rewrite is None or rewrite.suggestion is None:
        raise NotFoundError("rewrite", rewrite_id)
    return Suggestion.model_validate(rewrite.suggestion)


async def reserve_rewrite(
    session: AsyncSession, settings: Settings, user_id: UUID, document_id: UUID, rewrite_id: UUID
) -> None:
    """The caller has locked the document row, so concurrent reservations serialize."""
    now = get_current_time()
    existing = await session.get(Rewrite, (document_id, rewrite_id))
    if existing and existing.deadline_at > now:
        raise ApiError(409, "rewrite_in_progress", f"rewrite {rewrite_id} is still running")
    if await count_remaining_rewrites(session, document_id) == 0:
        message = f"document {document_id} has used its {REWRITES_PER_DRAFT} rewrites"
        raise ApiError(409, "rewrite_limit_reached", message, limit=REWRITES_PER_DRAFT)
    # Failed rewrites are free, so only this limit bounds their cost.
    limit = settings.rewrite_requests_per_hour
    await enforce_rate_limit(session, f"rewrite:{user_id}", limit, HOUR)
    deadline_at = now + timedelta(seconds=settings.run_timeout_seconds) + RESERVATION_MARGIN
    await session.merge(Rewrite(document_id=document_id, id=rewrite_id, deadline_at=deadline_at))
    await session.commit()


async def produce_suggestion(context: AppContext, task: RewriteTask) -> CheckedSuggestion:
    try:
        async with asyncio.timeout(context.settings.run_timeout_seconds):
            suggestion = await suggest_rewrite(context.services.language_model, task)
    except (TimeoutError, ToolError) as error:
        reason = error.code if isinstance(error, ToolError) else FailureCode.TIMEOUT
        logger.warning("Rewrite failed with %s: %s", reason, error)
        raise ApiError(502, "rewrite_failed", f"rewrite failed: {reason}", reason=reason) from None
    if suggestion.text == suggestion.base_text:
        raise ApiError(422, "rewrite_unchanged", "the model returned the text unchanged")
    findings = await asyncio.to_thread(check_suggestion, task.draft, task.disclosure, suggestion)
    return CheckedSuggestion(**dict(suggestion), findings=findings)


async def settle_reservation(
    session: AsyncSession, context: AppContext, is_reserved: ColumnElement[bool], task: RewriteTask
) -> CheckedSuggestion:
    try:
        suggestion = await produce_suggestion(context, task)
    except Exception:
        await session.execute(delete(Rewrite).where(is_reserved))
        await session.commit()
        raise
    values = suggestion.model_dump(mode="json")
    await session.execute(update(Rewrite).where(is_reserved).values(suggestion=values))
    return suggestion


async def create_rewrite(
    session: AsyncSession,
    context: AppContext,
    user_id: UUID,
    document_id: UUID,
    request: RewriteRequest,
) -> RewriteResponse:
    document = await load_document(session, user_id, document_id, lock=True)
    existing = await session.get(Rewrite, (document_id, request.id))
    if existing and existing.suggestion:
        suggestion = CheckedSuggestion.model_validate(existing.suggestion)
    else:
        task = RewriteTask(require_draft(parse_body(document.body)), document.disclosure, request)
        validate_target(task)
        await reserve_rewrite(session, context.settings, user_id, document_id, request.id)
        is_reserved = and_(Rewrite.document_id == document_id, Rewrite.id == request.id)
        suggestion = await settle_reservation(session, context, is_reserved, task)
    remaining_count = await count_remaining_rewrites(session, document_id)
    await session.commit()
    return RewriteResponse(
        **dict(suggestion), id=request.id, remaining_rewrite_count=remaining_count
    )
