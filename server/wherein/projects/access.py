"""Project lookups that the domains under a project share."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.clock import get_current_time
from wherein.core.errors import NotFoundError
from wherein.models.projects import Project


async def require_project(session: AsyncSession, user_id: UUID, project_id: UUID) -> None:
    query = select(Project.id).where(Project.id == project_id, Project.user_id == user_id)
    if await session.scalar(query) is None:
        raise NotFoundError("project", project_id)


async def mark_project_updated(session: AsyncSession, project_id: UUID) -> None:
    await session.execute(
        update(Project).where(Project.id == project_id).values(updated_at=get_current_time())
    )
