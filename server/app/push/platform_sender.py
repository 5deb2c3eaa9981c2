import re
from uuid import UUID

import httpx

from app.auth.models import DevicePlatform
from app.core.errors import InvalidRequestError
from app.push.apns import ApnsTransport
from app.push.fcm import FcmTransport
from app.push.schemas import PushPayload, PushToken
from app.push.sender import PushRejectedError, PushUnavailableError


class PlatformPushSender:
    """Sends through each operating system's own transport."""

    def __init__(self, apns: ApnsTransport | None, fcm: FcmTransport | None) -> None:
        self._apns = apns
        self._fcm = fcm

    async def register(self, device_id: UUID, token: PushToken) -> None:
        """Neither transport has a registration call, so this only validates the token."""
        # An APNs token becomes part of a URL path.
        if token.platform is DevicePlatform.IOS and not re.fullmatch("[0-9a-fA-F]+", token.token):
            raise InvalidRequestError

    async def send(self, target: PushToken, payload: PushPayload) -> None:
        transport = self._apns if target.platform is DevicePlatform.IOS else self._fcm
        if transport is None:
            raise PushRejectedError(f"No push transport is configured for {target.platform}")
        try:
            await transport.send(target, payload)
        except httpx.HTTPError as error:
            raise PushUnavailableError(
                f"{target.platform} request failed: {type(error).__name__}"
            ) from None
