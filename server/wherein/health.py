from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from wherein.context import Session
from wherein.core.schema import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: Session) -> HealthResponse:
    """Answer 503 when the database is unreachable."""
    await session.execute(select(1))
    return HealthResponse()
