from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from sqlmodel import col

from app.account import service
from app.account.schemas import (
    AccountExport,
    EmailCodeRequest,
    EmailSignInRequest,
    GoogleSignInRequest,
    SignInResult,
)
from app.account.sign_in import resolve_email_user, resolve_google_user, sign_in_user
from app.auth.dependencies import CurrentCaller, CurrentUser, OptionalCaller, require_user
from app.auth.email_codes import CodeSender, consume_email_code
from app.auth.google import GoogleIdentity, GoogleVerifier
from app.auth.models import UserSessionRecord
from app.auth.schemas import User, UserPreferences
from app.auth.sessions import revoke_sessions
from app.core.database import RequestSession
from app.core.settings import AppSettings

router = APIRouter(prefix="/v1")


@router.post("/auth/email-code", status_code=HTTPStatus.NO_CONTENT, tags=["auth"])
async def request_email_code(code_sender: CodeSender, body: EmailCodeRequest) -> None:
    """The answer is the same whether or not an account exists."""
    await code_sender.send_code(body.email)


@router.post("/auth/email-code/verify", tags=["auth"])
async def sign_in_with_email(
    session: RequestSession, settings: AppSettings, caller: OptionalCaller, body: EmailSignInRequest
) -> SignInResult:
    """Answers 409 `sign_up_required` for a new address without `signUp`."""
    await consume_email_code(session, settings.session_secret, body.email, body.code)
    user = await resolve_email_user(session, body.email, body.sign_up)
    return await sign_in_user(session, settings.session_secret, user, caller)


async def verify_google_identity(request: Request, body: GoogleSignInRequest) -> GoogleIdentity:
    verifier: GoogleVerifier = request.app.state.adapters.google_verifier
    return await verifier.verify_id_token(body.id_token)


@router.post("/auth/google", tags=["auth"])
async def sign_in_with_google(
    # Resolved first, so that a slow call to Google holds no database connection.
    identity: Annotated[GoogleIdentity, Depends(verify_google_identity)],
    session: RequestSession,
    settings: AppSettings,
    caller: OptionalCaller,
    body: GoogleSignInRequest,
) -> SignInResult:
    """Answers 409 `sign_up_required` for a new identity without `signUp`."""
    user = await resolve_google_user(session, identity, body.sign_up)
    return await sign_in_user(session, settings.session_secret, user, caller)


@router.post(
    "/auth/sign-out",
    status_code=HTTPStatus.NO_CONTENT,
    tags=["auth"],
    dependencies=[Depends(require_user)],
)
async def sign_out(session: RequestSession, caller: CurrentCaller) -> None:
    await revoke_sessions(session, col(UserSessionRecord.id) == caller.session_id)


@router.get("/me", tags=["profile"])
async def get_profile(user: CurrentUser) -> User:
    return User.model_validate(user)


@router.patch("/me", tags=["account"])
async def update_preferences(user: CurrentUser, body: UserPreferences) -> User:
    return User.model_validate(user.sqlmodel_update(dict(body)))


@router.get("/me/export", tags=["export"])
async def export_account(session: RequestSession, user: CurrentUser) -> AccountExport:
    return await service.export_account(session, user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT, tags=["account"])
async def delete_account(session: RequestSession, user: CurrentUser) -> None:
    await service.delete_account(session, user)
