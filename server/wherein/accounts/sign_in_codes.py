"""Sends and consumes the six-digit e-mail codes."""

import asyncio
import logging
import secrets
from datetime import datetime, timedelta

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from jinja2 import Environment, PackageLoader
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wherein.accounts.schemas import CodeRequest
from wherein.context import AppContext
from wherein.core.clock import get_current_time
from wherein.core.errors import ApiError
from wherein.core.hashing import compute_keyed_hash
from wherein.core.rate_limits import HOUR, enforce_rate_limit
from wherein.core.settings import Settings
from wherein.integrations.mailer import Email, MailDeliveryError
from wherein.models.accounts import SignInCode
from wherein.patent.languages import Language

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

# OWASP's minimum Argon2id parameters; the default of 64 MiB per hash is too much under load.
CODE_HASHER = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
EMAIL_TEMPLATES = Environment(loader=PackageLoader("wherein.accounts", "emails"))


def render_code_email(recipient: str, code: str, language: Language) -> Email:
    """A template's first line is the subject."""
    template = EMAIL_TEMPLATES.get_template(f"{language}.txt.j2")
    subject, _, body = template.render(code=code, minutes=CODE_LIFETIME_MINUTES).partition("\n\n")
    return Email(recipient, subject, body)


async def enforce_request_limits(
    session: AsyncSession, settings: Settings, email: str, ip_address: str
) -> None:
    limits = {
        f"ip_address:{ip_address}": settings.code_requests_per_ip_address_per_hour,
        f"email:{email}": settings.code_requests_per_address_per_hour,
    }
    for subject, limit in limits.items():
        key = f"code_request:{compute_keyed_hash(settings, subject)}"
        await enforce_rate_limit(session, key, limit, HOUR)
    await session.commit()


async def send_code(
    session: AsyncSession, context: AppContext, request: CodeRequest, ip_address: str
) -> None:
    await enforce_request_limits(session, context.settings, request.email, ip_address)
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": await asyncio.to_thread(CODE_HASHER.hash, code),
        "language": request.language,
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    # Send before storing, so that a failed resend leaves the previous code valid.
    try:
        await context.services.mailer.send_email(
            render_code_email(request.email, code, request.language)
        )
    except MailDeliveryError:
        logger.exception("Sign-in code delivery failed")
        raise ApiError(
            503, "mail_unavailable", "the SMTP server did not accept the message"
        ) from None
    await session.execute(
        insert(SignInCode)
        .values(email=request.email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    await session.commit()


async def consume_code(session: AsyncSession, email: str, code: str) -> Language:
    """Delete the matching code in the caller's transaction and return its request's language."""
    expired_error = ApiError(400, "code_expired", "no unexpired code with attempts left exists")
    # Count the attempt before comparing, so that concurrent guesses share the same five attempts.
    stored_code = await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > get_current_time(),
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode)
    )
    await session.commit()
    if stored_code is None:
        raise expired_error
    try:
        await asyncio.to_thread(CODE_HASHER.verify, stored_code.code_hash, code)
    except VerifyMismatchError:
        remaining = MAX_ATTEMPT_COUNT - stored_code.attempt_count
        raise ApiError(400, "code_incorrect", "code does not match", remaining=remaining) from None
    language = await session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == stored_code.code_hash)
        .returning(SignInCode.language)
    )
    if language is None:
        raise expired_error
    return language


async def delete_expired_codes(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    await session.commit()
