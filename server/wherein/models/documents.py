from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wherein.models.base import Entity, JsonObject


class Document(Entity):
    """The editable copy of a draft or a translation. The run keeps the AI original."""

    __tablename__ = "documents"

    run_id: Mapped[UUID] = mapped_column(ForeignKey("runs.id", ondelete="CASCADE"), unique=True)
    body: Mapped[JsonObject]
    # The user's own text at the time of the run, against which AI additions are checked.
    disclosure: Mapped[str]
    edited_at: Mapped[datetime | None]
