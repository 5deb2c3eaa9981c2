"""Firebase Cloud Messaging, HTTP v1."""

import asyncio
import json
from datetime import timedelta
from http import HTTPStatus
from pathlib import Path

import httpx
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from app.push.schemas import PushPayload, PushToken
from app.push.sender import (
    PUSH_LIFETIME,
    PushRejectedError,
    PushUnavailableError,
    TokenUnregisteredError,
)

FCM_ORIGIN = "https://fcm.googleapis.com"
FCM_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# Equal to CHANNEL_ID in the app's nativePush.ts.
ANDROID_CHANNEL_ID = "prices"
DEFAULT_THROTTLE_SECONDS = 60


def convert_to_error(response: httpx.Response) -> Exception:
    message = f"FCM answered {response.status_code}"
    if response.status_code == HTTPStatus.NOT_FOUND and "UNREGISTERED" in response.text:
        return TokenUnregisteredError(message)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        delay_seconds = int(response.headers.get("retry-after", DEFAULT_THROTTLE_SECONDS))
        return PushUnavailableError(message, timedelta(seconds=delay_seconds))
    return PushUnavailableError(message) if response.is_server_error else PushRejectedError(message)


class FcmTransport:
    def __init__(self, service_account_file: Path, origin: str = FCM_ORIGIN) -> None:
        self._credentials = Credentials.from_service_account_file(
            service_account_file, scopes=[FCM_SCOPE]
        )
        self._url = f"{origin}/v1/projects/{self._credentials.project_id}/messages:send"
        self._client = httpx.AsyncClient(http2=True)
        self._refresh_lock = asyncio.Lock()

    async def send(self, target: PushToken, payload: PushPayload) -> None:
        message = {
            "token": target.token,
            "notification": {"title": payload.title, "body": payload.body},
            # expo-notifications parses `body` as the notification's data.
            "data": {
                "body": json.dumps({"instrumentCode": payload.instrument_code}),
                "tag": payload.collapse_id,
            },
            "android": {
                "priority": "high",
                "ttl": f"{PUSH_LIFETIME.total_seconds():.0f}s",
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": payload.collapse_id},
            },
        }
        headers = {"authorization": f"Bearer {await self._get_access_token()}"}
        response = await self._client.post(self._url, headers=headers, json={"message": message})
        if not response.is_success:
            raise convert_to_error(response)

    async def _get_access_token(self) -> str:
        async with self._refresh_lock:
            if not self._credentials.valid:
                try:
                    await asyncio.to_thread(self._credentials.refresh, Request())
                except GoogleAuthError as error:
                    raise PushUnavailableError(f"FCM token refresh failed: {error}") from None
        return str(self._credentials.token)
