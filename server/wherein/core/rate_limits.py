"""Fixed-window rate limits, shared by all API processes through PostgreSQL."""

import math
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.clock import get_current_time
from wherein.core.errors import ApiError
from wherein.models.rate_limits import RateLimitCounter

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)


async def enforce_rate_limit(
    session: AsyncSession, key: str, limit: int, window: timedelta
) -> None:
    """Count one request under `key` in the caller's transaction, or raise 429 past `limit`."""
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=key, request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = (await session.execute(statement)).one()
    if request_count > limit:
        delay_seconds = math.ceil((expires_at - now).total_seconds())
        message = f"limit of {limit} requests per {window.total_seconds():.0f} s exceeded"
        error = ApiError(429, "rate_limited", message, minutes=math.ceil(delay_seconds / 60))
        error.headers = {"Retry-After": str(delay_seconds)}
        raise error


async def delete_expired_counters(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
    await session.commit()
