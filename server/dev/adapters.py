"""Stand-ins for the external services."""

from dataclasses import dataclass, field
from uuid import UUID

from app.auth.email_sender import Email
from app.auth.google import GoogleIdentity, InvalidGoogleTokenError
from app.factory import Adapters
from app.push.schemas import PushPayload, PushToken

TEST_TOKEN_PREFIX = "test-login:"


class FakeEmailSender:
    def __init__(self) -> None:
        self.sent_emails: list[Email] = []

    async def send_email(self, email: Email) -> None:
        self.sent_emails.append(email)
        print(f"Email to {email.recipient}: {email.subject}", flush=True)


class FakeGoogleVerifier:
    """Accepts the token `test-login:{email}`."""

    async def verify_id_token(self, id_token: str) -> GoogleIdentity:
        if not id_token.startswith(TEST_TOKEN_PREFIX):
            raise InvalidGoogleTokenError
        email = id_token.removeprefix(TEST_TOKEN_PREFIX)
        return GoogleIdentity(
            id_token, email, is_email_authoritative=email.endswith("@example.com")
        )


class SentPush(PushPayload):
    token: str


class FakePushSender:
    def __init__(self) -> None:
        self.sent_pushes: list[SentPush] = []

    async def register(self, device_id: UUID, token: PushToken) -> None:
        """Accept every token."""

    async def send(self, target: PushToken, payload: PushPayload) -> None:
        self.sent_pushes.append(SentPush(**dict(payload), token=target.token))
        print(f"Push: {payload.title}. {payload.body}", flush=True)


@dataclass(frozen=True)
class FakeAdapters(Adapters):
    email_sender: FakeEmailSender = field(default_factory=FakeEmailSender)
    google_verifier: FakeGoogleVerifier = field(default_factory=FakeGoogleVerifier)
    push_sender: FakePushSender = field(default_factory=FakePushSender)
