import asyncio
from dataclasses import dataclass
from http import HTTPStatus
from typing import Protocol

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from app.auth.schemas import normalize_email
from app.core.errors import ApiError, ServiceUnavailableError
from app.core.localization import LocalizedText

CLOCK_SKEW_SECONDS = 10


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    email: str
    # True if Google hosts the mailbox. Otherwise it may have changed owner since verification.
    is_email_authoritative: bool


class InvalidGoogleTokenError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "google_token_invalid"
    message = LocalizedText(
        tr="Google hesabınız doğrulanamadı. E-posta ile giriş yapabilirsiniz.",
        en="We couldn’t verify your Google account. You can sign in with email.",
    )


class GoogleVerifier(Protocol):
    async def verify_id_token(self, id_token: str) -> GoogleIdentity:
        """Raise `InvalidGoogleTokenError`, or `ServiceUnavailableError` if Google is down."""


class GoogleAuthVerifier:
    def __init__(self, client_ids: list[str], http_session: requests.Session | None = None) -> None:
        self._client_ids = client_ids
        # google-auth downloads Google's certificates on every call unless HTTP caching is on.
        self._request = Request(http_session or CacheControl(requests.Session()))

    async def verify_id_token(self, id_token: str) -> GoogleIdentity:
        if not self._client_ids:
            raise InvalidGoogleTokenError
        try:
            claims = await asyncio.to_thread(
                verify_oauth2_token, id_token, self._request, self._client_ids, CLOCK_SKEW_SECONDS
            )
            email = normalize_email(claims.get("email", ""))
        except TransportError:
            raise ServiceUnavailableError from None
        except (ValueError, GoogleAuthError):
            raise InvalidGoogleTokenError from None
        if claims.get("email_verified") is not True:
            raise InvalidGoogleTokenError
        return GoogleIdentity(
            claims["sub"],
            email,
            is_email_authoritative=email.endswith("@gmail.com") or "hd" in claims,
        )
