from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from wherein.core.schema import InputSchema, Schema
from wherein.patent.languages import Language

MAX_ID_TOKEN_LENGTH = 8_192

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
SixDigitCode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class CodeRequest(InputSchema):
    email: EmailAddress
    language: Language = Language.EN


class CodeVerification(InputSchema):
    email: EmailAddress
    code: SixDigitCode


class SocialSignInRequest(InputSchema):
    """`code` is an e-mail code for the token's address, sent after `email_code_required`."""

    provider: Literal["google"]
    id_token: str = Field(min_length=1, max_length=MAX_ID_TOKEN_LENGTH)
    language: Language = Language.EN
    code: SixDigitCode | None = None


class UserUpdate(InputSchema):
    language: Language


class UserResponse(Schema):
    id: UUID
    email: str
    language: Language
    created_at: datetime


class SignInResponse(Schema):
    token: str
    user: UserResponse
