from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from wherein.core.schema import InputSchema, Schema
from wherein.patent.languages import Language

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(InputSchema):
    email: EmailAddress
    language: Language = Language.EN


class CodeVerification(InputSchema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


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
