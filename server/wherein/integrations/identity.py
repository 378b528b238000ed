"""Verifies the ID token of a Google sign-in."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol

import httpx
from google.auth.exceptions import GoogleAuthError
from google.oauth2.id_token import verify_oauth2_token
from pydantic import BaseModel
from pydantic_settings import SettingsConfigDict

from wherein.core.clock import get_current_time
from wherein.core.settings import EnvironmentSettings

CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
# Far below the max-age of several hours that Google sends, so a rotated key is never missed.
CERTIFICATES_LIFETIME = timedelta(minutes=10)
REQUEST_TIMEOUT_SECONDS = 10
GMAIL_SUFFIXES = ("@gmail.com", "@googlemail.com")


@dataclass(frozen=True)
class Identity:
    subject: str
    email: str
    # Google verifies any other address only once, so its owner may have changed since.
    is_email_hosted: bool


class InvalidIdTokenError(Exception):
    pass


class IdentityProviderUnavailableError(Exception):
    pass


class IdentityVerifier(Protocol):
    async def verify_token(self, id_token: str) -> Identity:
        """Raise InvalidIdTokenError or IdentityProviderUnavailableError."""


class GoogleIdentitySettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_")

    ios_client_id: str | None = None
    android_client_id: str | None = None


class GoogleClaims(BaseModel):
    sub: str
    email: str
    email_verified: bool = False
    hd: str | None = None


@dataclass(frozen=True)
class CertificatesResponse:
    """The part of google-auth's transport response that token verification reads."""

    data: bytes
    status: int = 200


class GoogleIdentityVerifier:
    def __init__(self, settings: GoogleIdentitySettings) -> None:
        client_ids = (settings.ios_client_id, settings.android_client_id)
        self.client_ids = [client_id for client_id in client_ids if client_id]
        self.certificates = b""
        self.certificates_expire_at = get_current_time()

    async def refresh_certificates(self) -> None:
        try:
            async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as client:
                response = (await client.get(CERTIFICATES_URL)).raise_for_status()
        except httpx.HTTPError as error:
            raise IdentityProviderUnavailableError(f"GET {CERTIFICATES_URL} failed") from error
        self.certificates = response.content
        self.certificates_expire_at = get_current_time() + CERTIFICATES_LIFETIME

    def get_certificates(self, url: str, method: str) -> CertificatesResponse:
        """Replace google-auth's transport, which blocks and downloads them on every call."""
        return CertificatesResponse(self.certificates)

    async def verify_token(self, id_token: str) -> Identity:
        if not self.client_ids:
            raise InvalidIdTokenError("no Google client ID is configured")
        if self.certificates_expire_at <= get_current_time():
            await self.refresh_certificates()
        try:
            payload = verify_oauth2_token(  # type: ignore[no-untyped-call]
                id_token, self.get_certificates, self.client_ids, clock_skew_in_seconds=30
            )
            claims = GoogleClaims.model_validate(payload)
        except (ValueError, GoogleAuthError) as error:
            raise InvalidIdTokenError("idToken has an invalid signature or claim") from error
        if not claims.email_verified:
            raise InvalidIdTokenError("email_verified must be true")
        email = claims.email.lower()
        return Identity(claims.sub, email, bool(claims.hd) or email.endswith(GMAIL_SUFFIXES))
