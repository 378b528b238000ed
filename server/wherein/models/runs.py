from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column, query_expression

from wherein.core.clock import get_current_time
from wherein.models.base import Entity, JsonObject
from wherein.patent.languages import Language
from wherein.tools.failures import FailureCode
from wherein.tools.names import Tool


class RunStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


class Run(Entity):
    __tablename__ = "runs"
    __table_args__ = (
        Index(None, "project_id", "created_at", "id"),
        Index("ix_runs_unfinished", "user_id", postgresql_where=text("finished_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    tool: Mapped[Tool]
    input: Mapped[JsonObject] = mapped_column("input_json")
    attachment_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    output_language: Mapped[Language]
    source_language: Mapped[Language | None]
    cost: Mapped[int]
    model_name: Mapped[str]
    status: Mapped[RunStatus] = mapped_column(default=RunStatus.QUEUED)
    progress: Mapped[JsonObject | None]
    output: Mapped[JsonObject | None] = mapped_column("output_json")
    error: Mapped[FailureCode | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deadline_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]

    project_title: Mapped[str] = query_expression()
    claim_count: Mapped[int | None] = query_expression()
    document_id: Mapped[UUID | None] = query_expression()
    edited_at: Mapped[datetime | None] = query_expression()
