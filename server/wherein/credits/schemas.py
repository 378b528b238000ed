from datetime import datetime
from uuid import UUID

from wherein.core.schema import Schema
from wherein.models.credits import LedgerReason, LotSource, Tier
from wherein.tools.names import Tool


class CreditLotResponse(Schema):
    id: UUID
    source: LotSource
    amount: int
    remaining: int
    granted_at: datetime
    expires_at: datetime


class LedgerEntryResponse(Schema):
    id: UUID
    run_id: UUID | None
    delta: int
    reason: LedgerReason
    tool: Tool | None
    lot_source: LotSource | None
    tier: Tier | None
    project_title: str | None
    created_at: datetime


class CreditsResponse(Schema):
    balance: int
    lots: list[CreditLotResponse]
    ledger: list[LedgerEntryResponse]
    next_cursor: str | None
