"""Session tokens: signed JWTs that refer to a UserSession row."""

from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID, uuid4

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.context import Context, Session
from wherein.core.clock import get_current_time
from wherein.core.errors import ApiError
from wherein.core.settings import Settings
from wherein.models.accounts import User, UserSession

SESSION_LIFETIME = timedelta(days=180)
ALGORITHM = "HS256"

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]

# Built once because every request executes it.
USER_BY_SESSION = select(User).join(UserSession).where(UserSession.id == bindparam("session_id"))


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "bearer token is missing, invalid or revoked")
        self.headers = {"WWW-Authenticate": "Bearer"}


def get_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def issue_token(session: AsyncSession, settings: Settings, user: User) -> str:
    expires_at = get_current_time() + SESSION_LIFETIME
    user_session = UserSession(id=uuid4(), user_id=user.id, expires_at=expires_at)
    session.add(user_session)
    claims = {"sub": str(user.id), "sid": str(user_session.id), "exp": expires_at}
    return jwt.encode(claims, get_signing_key(settings), ALGORITHM)


async def get_user_session_id(context: Context, credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise UnauthorizedError
    key = get_signing_key(context.settings)
    try:
        claims = jwt.decode(
            credentials.credentials, key, [ALGORITHM], options={"require": ["exp", "sid"]}
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    return UUID(claims["sid"])


UserSessionId = Annotated[UUID, Depends(get_user_session_id)]


async def get_current_user(session: Session, user_session_id: UserSessionId) -> User:
    user = await session.scalar(USER_BY_SESSION, {"session_id": user_session_id})
    if user is None:
        raise UnauthorizedError
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def revoke_token(session: AsyncSession, user_session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == user_session_id))
    await session.commit()


async def delete_expired_sessions(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    await session.commit()
