from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from wherein.accounts.authentication import CurrentUser
from wherein.context import Context, Session
from wherein.runs import service
from wherein.runs.creation import create_run
from wherein.runs.execution import execute_run
from wherein.runs.schemas import RunPage, RunRequest, RunResponse
from wherein.tools.names import Tool

router = APIRouter(tags=["runs"])


@router.post("/runs", status_code=201)
async def start_run(
    body: RunRequest,
    user: CurrentUser,
    session: Session,
    context: Context,
    background_tasks: BackgroundTasks,
) -> RunResponse:
    task = await create_run(session, context, user.id, body)
    if task is not None:
        background_tasks.add_task(execute_run, context, task)
    return await service.get_run(session, user.id, body.id)


@router.get("/runs/{run_id}")
async def get_run(run_id: UUID, user: CurrentUser, session: Session) -> RunResponse:
    return await service.get_run(session, user.id, run_id)


@router.delete("/runs/{run_id}", status_code=204)
async def delete_run(run_id: UUID, user: CurrentUser, session: Session) -> None:
    await service.delete_run(session, user.id, run_id)


@router.get("/projects/{project_id}/runs")
async def list_runs(
    project_id: UUID,
    user: CurrentUser,
    session: Session,
    tool: Tool | None = None,
    cursor: str | None = None,
) -> RunPage:
    return await service.list_runs(session, user.id, project_id, tool, cursor)
