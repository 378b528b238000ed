from fastapi import APIRouter, Request

from wherein.accounts import service
from wherein.accounts.authentication import CurrentUser, UserSessionId, revoke_token
from wherein.accounts.deletion import delete_account
from wherein.accounts.schemas import (
    CodeRequest,
    CodeVerification,
    SignInResponse,
    SocialSignInRequest,
    UserResponse,
    UserUpdate,
)
from wherein.accounts.sign_in_codes import send_code
from wherein.accounts.social_sign_in import sign_in_with_id_token
from wherein.context import Context, Session

router = APIRouter(tags=["accounts"])


@router.post("/auth/code/request", status_code=204)
async def request_code(
    body: CodeRequest, request: Request, session: Session, context: Context
) -> None:
    ip_address = request.client.host if request.client else ""
    await send_code(session, context, body, ip_address)


@router.post("/auth/code/verify")
async def verify_code(body: CodeVerification, session: Session, context: Context) -> SignInResponse:
    return await service.sign_in_with_code(session, context.settings, body)


@router.post("/auth/social")
async def verify_id_token(
    body: SocialSignInRequest, session: Session, context: Context
) -> SignInResponse:
    return await sign_in_with_id_token(session, context, body)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(user_session_id: UserSessionId, session: Session) -> None:
    await revoke_token(session, user_session_id)


@router.get("/me")
async def get_user(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
async def update_user(body: UserUpdate, user: CurrentUser, session: Session) -> UserResponse:
    return await service.update_user(session, user, body)


@router.delete("/me", status_code=204)
async def delete_user(user: CurrentUser, session: Session, context: Context) -> None:
    await delete_account(session, context.services.file_storage, user)
