from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_expression

from wherein.core.pagination import fetch_page
from wherein.credits.schemas import CreditsResponse
from wherein.credits.service import list_spendable_lots
from wherein.models.credits import LedgerEntry
from wherein.models.projects import Project
from wherein.models.runs import Run

PROJECT_TITLE = (
    select(Project.title).join(Run).where(Run.id == LedgerEntry.run_id).scalar_subquery()
)


async def get_statement(
    session: AsyncSession, user_id: UUID, cursor: str | None
) -> CreditsResponse:
    """Return the balance, the spendable lots and one page of the ledger."""
    lots = await list_spendable_lots(session, user_id)
    query = (
        select(LedgerEntry)
        .where(LedgerEntry.user_id == user_id)
        .options(with_expression(LedgerEntry.project_title, PROJECT_TITLE))
    )
    entries, next_cursor = await fetch_page(session, query, LedgerEntry.created_at, cursor)
    balance = sum(lot.remaining for lot in lots)
    return CreditsResponse(balance=balance, lots=lots, ledger=entries, next_cursor=next_cursor)
