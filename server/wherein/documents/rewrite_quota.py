"""Counts the rewrites that a draft includes."""

from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.clock import get_current_time
from wherein.core.limits import REWRITES_PER_DRAFT
from wherein.models.documents import Rewrite


async def count_remaining_rewrites(session: AsyncSession, document_id: UUID) -> int:
    is_counted = or_(Rewrite.suggestion.is_not(None), Rewrite.deadline_at > get_current_time())
    query = select(func.count()).where(Rewrite.document_id == document_id, is_counted)
    return max(0, REWRITES_PER_DRAFT - (await session.execute(query)).scalar_one())
