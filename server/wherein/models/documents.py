from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from wherein.models.base import Base, Entity, JsonObject


class RevisionKind(StrEnum):
    """The kind of edit that produced a revision."""

    ORIGINAL = "original"
    TEXT = "text"
    INSERTION = "insertion"
    MOVE = "move"
    DELETION = "deletion"
    TERM_REPLACEMENT = "term_replacement"
    REWRITE = "rewrite"
    RESTORE = "restore"
    UNDO = "undo"


class Document(Entity):
    """The editable copy of a draft or a translation. The run keeps the AI original."""

    __tablename__ = "documents"

    run_id: Mapped[UUID] = mapped_column(ForeignKey("runs.id", ondelete="CASCADE"), unique=True)
    body: Mapped[JsonObject]
    # The user's own text at the time of the run, against which AI additions are checked.
    disclosure: Mapped[str]
    dismissed_finding_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # Counts applied requests, so a client can discard a response that arrives out of order.
    version: Mapped[int] = mapped_column(default=0)
    # These two describe `body`, which is the current revision.
    revision_number: Mapped[int] = mapped_column(default=0)
    revision_kind: Mapped[RevisionKind] = mapped_column(default=RevisionKind.ORIGINAL)
    edited_at: Mapped[datetime | None]


class DocumentRecord(Base):
    __abstract__ = True

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class Revision(DocumentRecord):
    """An earlier body of a document. Number 0 is the AI original."""

    __tablename__ = "document_revisions"

    number: Mapped[int] = mapped_column(primary_key=True)
    kind: Mapped[RevisionKind]
    body: Mapped[JsonObject]
    saved_at: Mapped[datetime]


class AppliedRequest(DocumentRecord):
    """A PATCH request that a retry must not apply again."""

    __tablename__ = "document_requests"

    request_id: Mapped[UUID] = mapped_column(primary_key=True)
    # The revision that holds this request's changes and no others, if there is one.
    revision_number: Mapped[int | None]


class Rewrite(DocumentRecord):
    """One of a draft's included rewrites. It is a reservation until it has a suggestion."""

    __tablename__ = "document_rewrites"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    suggestion: Mapped[JsonObject | None]
    # A reservation that a terminated process left behind stops counting at this time.
    deadline_at: Mapped[datetime]
