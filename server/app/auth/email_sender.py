import asyncio
import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

import aiosmtplib
from pydantic import SecretStr

from app.core.errors import ServiceUnavailableError
from app.core.localization import LocalizedText
from app.core.settings import EnvironmentSettings

logger = logging.getLogger(__name__)

# Below the app's request timeout of 10 seconds.
SMTP_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class EmailUnavailableError(ServiceUnavailableError):
    code = "email_unavailable"
    message = LocalizedText(
        tr="Şu anda e-posta gönderemiyoruz. Biraz sonra tekrar deneyin.",
        en="We can’t send email right now. Try again shortly.",
    )


class EmailSender(Protocol):
    async def send_email(self, email: Email) -> None:
        """Raise `EmailUnavailableError` if the email was not accepted for delivery."""


class SmtpSettings(EnvironmentSettings, env_prefix="SMTP_"):
    host: str
    port: int = 587
    sender: str
    username: str | None = None
    password: SecretStr | None = None
    security: Literal["starttls", "tls", "none"] = "starttls"


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_email(self, email: Email) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.sender
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.host)
        message.set_content(email.body, cte="quoted-printable")
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    message,
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value() if settings.password else None,
                    use_tls=settings.security == "tls",
                    start_tls=settings.security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The exception's text can contain the recipient, so only its class is logged.
            logger.error("SMTP delivery through %s failed: %s", settings.host, type(error).__name__)
            raise EmailUnavailableError from None
