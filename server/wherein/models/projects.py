from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, query_expression

from wherein.core.clock import get_current_time
from wherein.models.base import Entity


class Project(Entity):
    __tablename__ = "projects"
    __table_args__ = (Index(None, "user_id", "updated_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    description: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    run_count: Mapped[int] = query_expression()
