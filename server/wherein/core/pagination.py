"""Keyset pagination, newest first. A cursor encodes the timestamp and ID of the last row."""

import base64
from datetime import UTC, datetime
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from wherein.core.errors import ApiError
from wherein.core.schema import Schema
from wherein.models.base import Entity

PAGE_SIZE = 30

EntityT = TypeVar("EntityT", bound=Entity)
ItemT = TypeVar("ItemT")


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return base64.urlsafe_b64encode(f"{timestamp.isoformat()} {row_id}".encode()).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        timestamp, row_id = base64.urlsafe_b64decode(cursor).decode().split(" ")
        return datetime.fromisoformat(timestamp).astimezone(UTC), UUID(row_id)
    except (ValueError, OverflowError):
        raise ApiError(422, "invalid_request", "cursor is malformed", field="cursor") from None


async def fetch_page(
    session: AsyncSession,
    query: Select[EntityT],
    timestamp_column: InstrumentedAttribute[datetime],
    cursor: str | None,
) -> tuple[list[EntityT], str | None]:
    """Return one page of `query` and the cursor of the next page, if there is one."""
    id_column = timestamp_column.class_.id
    if cursor:
        query = query.where(tuple_(timestamp_column, id_column) < decode_cursor(cursor))
    query = query.order_by(timestamp_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)
    rows = list(await session.scalars(query))
    if len(rows) <= PAGE_SIZE:
        return rows, None
    last_row = rows[PAGE_SIZE - 1]
    return rows[:PAGE_SIZE], encode_cursor(getattr(last_row, timestamp_column.key), last_row.id)
