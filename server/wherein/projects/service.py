from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer, with_expression

from wherein.core.clock import get_current_time
from wherein.core.errors import NotFoundError
from wherein.core.pagination import fetch_page
from wherein.credits.service import lock_user
from wherein.integrations.file_storage import FileStorage
from wherein.models.attachments import Attachment
from wherein.models.projects import Project
from wherein.models.runs import Run
from wherein.projects.access import require_project
from wherein.projects.schemas import (
    ProjectCreation,
    ProjectPage,
    ProjectQuery,
    ProjectUpdate,
)
from wherein.runs.settlement import fail_unfinished_runs
from wherein.tools.failures import FailureCode

RUN_COUNT = select(func.count()).where(Run.project_id == Project.id).scalar_subquery()
PROJECTS = select(Project).options(with_expression(Project.run_count, RUN_COUNT))


async def list_projects(session: AsyncSession, user_id: UUID, filters: ProjectQuery) -> ProjectPage:
    query = PROJECTS.where(Project.user_id == user_id).options(defer(Project.description))
    for word in filters.search.split():
        query = query.where(Project.title.icontains(word, autoescape=True))
    projects, next_cursor = await fetch_page(session, query, Project.updated_at, filters.cursor)
    return ProjectPage(items=projects, next_cursor=next_cursor)


async def get_project(session: AsyncSession, user_id: UUID, project_id: UUID) -> Project:
    query = PROJECTS.where(Project.id == project_id, Project.user_id == user_id)
    project = await session.scalar(query.execution_options(populate_existing=True))
    if project is None:
        raise NotFoundError("project", project_id)
    return project


async def create_project(session: AsyncSession, user_id: UUID, values: ProjectCreation) -> Project:
    project = Project(user_id=user_id, title=values.title, description=values.description)
    session.add(project)
    await session.commit()
    return await get_project(session, user_id, project.id)


async def update_project(
    session: AsyncSession, user_id: UUID, project_id: UUID, changes: ProjectUpdate
) -> Project:
    await session.execute(
        update(Project)
        .where(Project.id == project_id, Project.user_id == user_id)
        .values(**changes.model_dump(exclude_none=True), updated_at=get_current_time())
    )
    await session.commit()
    return await get_project(session, user_id, project_id)


async def delete_project_rows(session: AsyncSession, condition: ColumnElement[bool]) -> list[str]:
    """Delete one user's matching projects, and refund their unfinished runs.

    The caller holds the user lock, commits, and then deletes the files of the returned keys.
    """
    project_ids = select(Project.id).where(condition)
    await fail_unfinished_runs(session, Run.project_id.in_(project_ids), FailureCode.INTERRUPTED)
    query = select(Attachment.storage_key).join(Project).where(condition)
    storage_keys = list(await session.scalars(query))
    await session.execute(delete(Project).where(condition))
    return storage_keys


async def delete_project(
    session: AsyncSession, file_storage: FileStorage, user_id: UUID, project_id: UUID
) -> None:
    await lock_user(session, user_id)
    await require_project(session, user_id, project_id)
    storage_keys = await delete_project_rows(session, Project.id == project_id)
    await session.commit()
    await file_storage.delete_files(storage_keys)
