from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, query_expression

from wherein.core.clock import get_current_time
from wherein.models.base import Base, Entity
from wherein.tools.names import Tool


class Tier(StrEnum):
    LITE = "lite"
    STANDARD = "standard"
    PRO = "pro"


class LotSource(StrEnum):
    STARTER = "starter"
    MONTHLY = "monthly"
    ADJUSTMENT = "adjustment"


class LedgerReason(StrEnum):
    GRANT = "grant"
    RESERVE = "reserve"
    CAPTURE = "capture"
    REFUND = "refund"
    EXPIRE = "expire"


class CreditLot(Entity):
    __tablename__ = "credit_lots"
    __table_args__ = (
        CheckConstraint("remaining BETWEEN 0 AND amount", name="remaining_in_range"),
        Index(None, "user_id", "expires_at"),
        Index("ix_credit_lots_unspent", "expires_at", postgresql_where=text("remaining > 0")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    source: Mapped[LotSource]
    amount: Mapped[int]
    remaining: Mapped[int]
    granted_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class CreditAllocation(Base):
    """The credits that a run drew from one lot."""

    __tablename__ = "credit_allocations"

    run_id: Mapped[UUID] = mapped_column(
        ForeignKey("runs.id", ondelete="CASCADE"), primary_key=True
    )
    lot_id: Mapped[UUID] = mapped_column(
        ForeignKey("credit_lots.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    amount: Mapped[int]


class LedgerEntry(Entity):
    """Kept for audit when its run or its user is deleted; only the link is cleared."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(
            "uq_ledger_entries_one_settlement_per_run",
            "run_id",
            unique=True,
            postgresql_where=text("reason IN ('capture', 'refund')"),
        ),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    run_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("runs.id", ondelete="SET NULL"), index=True
    )
    delta: Mapped[int]
    reason: Mapped[LedgerReason]
    tool: Mapped[Tool | None]
    lot_source: Mapped[LotSource | None]
    tier: Mapped[Tier | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    project_title: Mapped[str | None] = query_expression()


class GrantReceipt(Base):
    """The keyed hash of a one-time grant. It outlives the account, which stops a repeat grant."""

    __tablename__ = "grant_receipts"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
