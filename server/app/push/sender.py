"""The interface between the outbox and the push transports."""

from datetime import timedelta
from typing import Protocol
from uuid import UUID

from app.push.schemas import PushPayload, PushToken

# How long the outbox retries a push, and how long a transport keeps it for an offline phone.
PUSH_LIFETIME = timedelta(hours=24)


class TokenUnregisteredError(Exception):
    """The token is no longer valid and must be deleted."""


class PushRejectedError(Exception):
    """A retry cannot succeed: the message or the configuration is wrong."""


class PushUnavailableError(Exception):
    """A retry can succeed, no sooner than `min_delay` from now."""

    def __init__(self, message: str, min_delay: timedelta = timedelta()) -> None:
        super().__init__(message)
        self.min_delay = min_delay


class PushSender(Protocol):
    async def register(self, device_id: UUID, token: PushToken) -> None:
        """Called before `token` is stored. Raise `InvalidRequestError` to refuse it."""

    async def send(self, target: PushToken, payload: PushPayload) -> None:
        """Raise one of this module's errors unless the transport has accepted `payload`."""
