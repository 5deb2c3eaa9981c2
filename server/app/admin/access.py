"""The panel's session cookie and its protection against cross-site requests."""

import secrets
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request

from app.auth.dependencies import require_user
from app.auth.models import UserRecord, UserRole
from app.auth.sessions import authenticate_token
from app.auth.tokens import calculate_keyed_hash
from app.core.database import RequestSession
from app.core.errors import ApiError, UnauthorizedError
from app.core.localization import LocalizedText
from app.core.settings import AppSettings

PANEL_PATH = "/admin"
SIGN_IN_PATH = "/admin/sign-in"
SESSION_COOKIE_NAME = "rayic_admin"


class ForgedRequestError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "forged_request"
    message = LocalizedText(
        tr="Form doğrulanamadı. Sayfayı yenileyip tekrar deneyin.",
        en="The form could not be verified. Reload the page and try again.",
    )


async def refuse_cross_site_post(request: Request) -> None:
    """Also covers the sign-in form, which has no session to derive a CSRF token from."""
    if (
        request.method == "POST"
        and request.headers.get("sec-fetch-site", "same-origin") != "same-origin"
    ):
        raise ForgedRequestError


async def require_moderator(
    request: Request, session: RequestSession, settings: AppSettings
) -> UserRecord:
    token = request.cookies.get(SESSION_COOKIE_NAME, "")
    caller = await authenticate_token(session, settings.session_secret, token)
    user = await require_user(session, caller)
    if user.role is not UserRole.MODERATOR:
        raise UnauthorizedError

    request.state.session_id = caller.session_id
    request.state.csrf_token = calculate_keyed_hash(
        settings.session_secret, f"csrf:{caller.session_id}"
    )
    if request.method == "POST":
        submitted_token = str((await request.form()).get("csrfToken"))
        if not secrets.compare_digest(submitted_token.encode(), request.state.csrf_token.encode()):
            raise ForgedRequestError
    return user


Moderator = Annotated[UserRecord, Depends(require_moderator)]
