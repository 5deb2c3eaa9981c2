from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.models import UserRecord
from app.auth.sessions import Caller, authenticate_token
from app.core.database import RequestSession
from app.core.errors import UnauthorizedError
from app.core.localization import LocalizedText
from app.core.settings import AppSettings

bearer_scheme = HTTPBearer(scheme_name="SessionOrDeviceToken", auto_error=False)


class SignInRequiredError(UnauthorizedError):
    """Has its own code, so that the app does not discard a device token that is still valid."""

    code = "sign_in_required"
    message = LocalizedText(tr="Bunun için giriş yapmalısınız.", en="Sign in to do that.")


async def get_optional_caller(
    session: RequestSession,
    settings: AppSettings,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Caller | None:
    """Return None without a token. An invalid token still gives 401."""
    if credentials is None:
        return None
    return await authenticate_token(session, settings.session_secret, credentials.credentials)


OptionalCaller = Annotated[Caller | None, Depends(get_optional_caller)]


async def require_caller(caller: OptionalCaller) -> Caller:
    if caller is None:
        raise UnauthorizedError
    return caller


CurrentCaller = Annotated[Caller, Depends(require_caller)]


async def require_user(session: RequestSession, caller: CurrentCaller) -> UserRecord:
    if caller.user_id is None:
        raise SignInRequiredError
    return await session.get_one(UserRecord, caller.user_id)


CurrentUser = Annotated[UserRecord, Depends(require_user)]
