from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wherein.core.clock import get_current_time
from wherein.models.base import Base, Entity
from wherein.patent.languages import Language


class User(Entity):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    # The identity provider's subject; None until the first social sign-in.
    auth_id: Mapped[str | None] = mapped_column(unique=True)
    language: Mapped[Language]
    starter_granted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class UserSession(Entity):
    """One sign-in. Its token is valid only while this row exists."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Base):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    language: Mapped[Language]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
