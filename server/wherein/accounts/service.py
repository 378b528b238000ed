from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.accounts.authentication import issue_token
from wherein.accounts.schemas import CodeVerification, SignInResponse, UserResponse, UserUpdate
from wherein.accounts.sign_in_codes import consume_code
from wherein.core.clock import get_current_time
from wherein.core.hashing import compute_keyed_hash
from wherein.core.settings import Settings
from wherein.credits.rules import STARTER_CREDITS
from wherein.credits.service import grant_credits, lock_user, record_grant_receipt
from wherein.models.accounts import User
from wherein.models.credits import LotSource
from wherein.patent.languages import Language


async def grant_starter_credits(session: AsyncSession, settings: Settings, user: User) -> None:
    await lock_user(session, user.id)
    if await record_grant_receipt(session, compute_keyed_hash(settings, f"starter:{user.email}")):
        grant_credits(session, user.id, LotSource.STARTER, STARTER_CREDITS, get_current_time())
    user.starter_granted = True


async def get_or_create_user(
    session: AsyncSession, settings: Settings, email: str, language: Language
) -> User:
    await session.execute(
        insert(User).values(email=email, language=language).on_conflict_do_nothing()
    )
    user = (await session.scalars(select(User).where(User.email == email))).one()
    if not user.starter_granted:
        await grant_starter_credits(session, settings, user)
    return user


async def sign_in_with_code(
    session: AsyncSession, settings: Settings, verification: CodeVerification
) -> SignInResponse:
    language = await consume_code(session, verification.email, verification.code)
    user = await get_or_create_user(session, settings, verification.email, language)
    token = issue_token(session, settings, user)
    await session.commit()
    return SignInResponse(token=token, user=user)


async def update_user(session: AsyncSession, user: User, changes: UserUpdate) -> UserResponse:
    user.language = changes.language
    await session.commit()
    return UserResponse.model_validate(user)
