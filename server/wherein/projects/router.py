from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from wherein.accounts.authentication import CurrentUser
from wherein.context import Context, Session
from wherein.projects import service
from wherein.projects.schemas import (
    ProjectCreation,
    ProjectPage,
    ProjectQuery,
    ProjectResponse,
    ProjectUpdate,
)

router = APIRouter(prefix="/projects", tags=["projects"])


@router.get("")
async def list_projects(
    filters: Annotated[ProjectQuery, Query()], user: CurrentUser, session: Session
) -> ProjectPage:
    return await service.list_projects(session, user.id, filters)


@router.post("", status_code=201)
async def create_project(
    body: ProjectCreation, user: CurrentUser, session: Session
) -> ProjectResponse:
    return ProjectResponse.model_validate(await service.create_project(session, user.id, body))


@router.get("/{project_id}")
async def get_project(project_id: UUID, user: CurrentUser, session: Session) -> ProjectResponse:
    return ProjectResponse.model_validate(await service.get_project(session, user.id, project_id))


@router.patch("/{project_id}")
async def update_project(
    project_id: UUID, body: ProjectUpdate, user: CurrentUser, session: Session
) -> ProjectResponse:
    project = await service.update_project(session, user.id, project_id, body)
    return ProjectResponse.model_validate(project)


@router.delete("/{project_id}", status_code=204)
async def delete_project(
    project_id: UUID, user: CurrentUser, session: Session, context: Context
) -> None:
    await service.delete_project(session, context.services.file_storage, user.id, project_id)
