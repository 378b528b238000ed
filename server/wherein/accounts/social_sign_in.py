import logging

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.accounts.authentication import issue_token
from wherein.accounts.schemas import SignInResponse, SocialSignInRequest
from wherein.accounts.service import get_or_create_user
from wherein.accounts.sign_in_codes import consume_code
from wherein.context import AppContext
from wherein.core.errors import ApiError
from wherein.core.settings import Settings
from wherein.integrations.identity import (
    Identity,
    IdentityProviderUnavailableError,
    IdentityVerifier,
    InvalidIdTokenError,
)
from wherein.models.accounts import User

logger = logging.getLogger(__name__)


async def verify_identity(verifier: IdentityVerifier, id_token: str) -> Identity:
    try:
        return await verifier.verify_token(id_token)
    except InvalidIdTokenError as error:
        raise ApiError(400, "id_token_invalid", str(error)) from None
    except IdentityProviderUnavailableError as error:
        logger.exception("The identity provider is unavailable")
        raise ApiError(503, "identity_provider_unavailable", str(error)) from None


async def link_identity(
    session: AsyncSession, settings: Settings, identity: Identity, request: SocialSignInRequest
) -> User:
    """Attach `identity` to the account of its address, once ownership of that is proven."""
    if not identity.is_email_hosted:
        if request.code is None:
            message = "code is required because Google does not host the address"
            raise ApiError(403, "email_code_required", message)
        await consume_code(session, identity.email, request.code)
    user = await get_or_create_user(session, settings, identity.email, request.language)
    user.auth_id = identity.subject
    return user


async def sign_in_with_id_token(
    session: AsyncSession, context: AppContext, request: SocialSignInRequest
) -> SignInResponse:
    identity = await verify_identity(context.services.identity_verifier, request.id_token)
    user = await session.scalar(select(User).where(User.auth_id == identity.subject))
    if user is None:
        user = await link_identity(session, context.settings, identity, request)
    token = issue_token(session, context.settings, user)
    await session.commit()
    return SignInResponse(token=token, user=user)
