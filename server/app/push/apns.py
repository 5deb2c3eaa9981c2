"""Apple Push Notification service, over HTTP/2 with token-based authentication."""

from collections.abc import Mapping
from datetime import timedelta
from http import HTTPStatus

import httpx
from jose import jwt
from pydantic import FilePath

from app.core.clock import get_current_time
from app.core.settings import EnvironmentSettings
from app.push.models import PushEnvironment
from app.push.schemas import PushPayload, PushToken
from app.push.sender import (
    PUSH_LIFETIME,
    PushRejectedError,
    PushUnavailableError,
    TokenUnregisteredError,
)

APNS_ORIGINS = {
    PushEnvironment.PRODUCTION: "https://api.push.apple.com",
    PushEnvironment.SANDBOX: "https://api.sandbox.push.apple.com",
}
# Apple refuses a token older than 60 minutes, and renewals less than 20 minutes apart.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
THROTTLE_DELAY = timedelta(minutes=1)
SERVER_ERROR_DELAY = timedelta(minutes=15)


class ApnsSettings(EnvironmentSettings, env_prefix="APNS_"):
    key_file: FilePath
    key_id: str
    team_id: str
    bundle_id: str


class ApnsTransport:
    def __init__(
        self, settings: ApnsSettings, origins: Mapping[PushEnvironment, str] = APNS_ORIGINS
    ) -> None:
        self._settings = settings
        self._origins = origins
        self._private_key = settings.key_file.read_text()
        self._client = httpx.AsyncClient(
            http1=False, http2=True, limits=httpx.Limits(keepalive_expiry=None)
        )
        self._renew_provider_token()

    async def send(self, target: PushToken, payload: PushPayload) -> None:
        now = get_current_time()
        if now - self._provider_token_issued_at > PROVIDER_TOKEN_LIFETIME:
            self._renew_provider_token()
        response = await self._client.post(
            f"{self._origins[target.environment]}/3/device/{target.token}",
            headers={
                "authorization": f"bearer {self._provider_token}",
                "apns-topic": self._settings.bundle_id,
                "apns-push-type": "alert",
                "apns-priority": "10",
                "apns-expiration": str(int((now + PUSH_LIFETIME).timestamp())),
                "apns-collapse-id": payload.collapse_id,
            },
            json={
                "aps": {
                    "alert": {"title": payload.title, "body": payload.body},
                    "sound": "default",
                },
                # expo-notifications exposes only this key as the notification's data.
                "body": {"instrumentCode": payload.instrument_code},
            },
        )
        if not response.is_success:
            raise self._convert_to_error(response)

    def _convert_to_error(self, response: httpx.Response) -> Exception:
        message = f"APNs answered {response.status_code}: {response.text[:200]}"
        if response.status_code == HTTPStatus.GONE:
            return TokenUnregisteredError(message)
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            return PushUnavailableError(message, THROTTLE_DELAY)
        if response.is_server_error:
            return PushUnavailableError(message, SERVER_ERROR_DELAY)
        if "ExpiredProviderToken" in response.text:
            self._renew_provider_token()
            return PushUnavailableError(message)
        return PushRejectedError(message)

    def _renew_provider_token(self) -> None:
        self._provider_token_issued_at = get_current_time()
        claims = {"iss": self._settings.team_id, "iat": self._provider_token_issued_at}
        self._provider_token = jwt.encode(
            claims, self._private_key, "ES256", headers={"kid": self._settings.key_id}
        )
