"""Maps a proven identity to an account and starts its session."""

from http import HTTPStatus

from pydantic import SecretStr
from sqlmodel.ext.asyncio.session import AsyncSession

from app.account.schemas import SignInResult
from app.alarms.ownership import move_guest_data
from app.auth.google import GoogleIdentity
from app.auth.models import UserRecord
from app.auth.schemas import SignUpInput, User
from app.auth.sessions import Caller, create_session_token
from app.auth.users import create_user, find_user
from app.core.database import acquire_advisory_lock
from app.core.errors import ApiError
from app.core.localization import LocalizedText


class SignUpRequiredError(ApiError):
    """Rolls the request back, so that the same email code can be sent again with `signUp`."""

    status = HTTPStatus.CONFLICT
    code = "sign_up_required"
    message = LocalizedText(
        tr="Hesap oluşturmak için onayınız gerekiyor.",
        en="We need your consent to create an account.",
    )


class EmailSignInRequiredError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "email_sign_in_required"
    message = LocalizedText(
        tr="Bu adres için e-posta koduyla giriş yapın.",
        en="Sign in with an email code for this address.",
    )


async def resolve_email_user(
    session: AsyncSession, email: str, sign_up: SignUpInput | None
) -> UserRecord:
    await acquire_advisory_lock(session, f"sign_up:{email}")
    if user := await find_user(session, email=email):
        return user
    if sign_up is None:
        raise SignUpRequiredError
    return await create_user(session, email, sign_up)


async def resolve_google_user(
    session: AsyncSession, identity: GoogleIdentity, sign_up: SignUpInput | None
) -> UserRecord:
    if user := await find_user(session, google_subject=identity.subject):
        return user
    # Otherwise a former holder of the address would share an account with its present holder.
    if not identity.is_email_authoritative:
        raise EmailSignInRequiredError
    user = await resolve_email_user(session, identity.email, sign_up)
    user.google_subject = identity.subject
    return user


async def sign_in_user(
    session: AsyncSession, secret: SecretStr, user: UserRecord, caller: Caller | None
) -> SignInResult:
    """`caller` is the device that signs in, if the request carried its token."""
    device_id = caller.device_id if caller else None
    return SignInResult(
        session_token=await create_session_token(session, secret, user.id, device_id),
        user=User.model_validate(user),
        paused_alarm_count=await move_guest_data(session, device_id, user.id) if device_id else 0,
    )
