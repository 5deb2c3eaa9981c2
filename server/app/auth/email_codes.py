"""Proof of an email address by a six-digit code."""

import hmac
import secrets
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from pydantic import SecretStr
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.email_sender import Email, EmailSender, EmailUnavailableError
from app.auth.models import EmailCodeRecord
from app.auth.tokens import calculate_keyed_hash
from app.core.clock import get_current_time
from app.core.database import AppDatabase
from app.core.errors import ApiError
from app.core.localization import LocalizedText, read_language
from app.core.rate_limit import ClientAddress, RateLimit
from app.core.settings import AppSettings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
EMAIL_ADDRESS_LIMIT = RateLimit("email_code_by_email", 5, timedelta(minutes=15))
# Generous, because mobile carriers put many users behind one IP address.
CLIENT_ADDRESS_LIMIT = RateLimit("email_code_by_ip", 100, timedelta(hours=1))

EMAIL_SUBJECT = LocalizedText(tr="Rayiç kodunuz: {code}", en="Your Rayiç code: {code}")
EMAIL_BODY = LocalizedText(
    tr="Rayiç doğrulama kodunuz: {code}\n\nKod 10 dakika geçerlidir; kimseyle paylaşmayın. "
    "Bu isteği siz yapmadıysanız bu e-postayı yok sayabilirsiniz.",
    en="Your Rayiç verification code is {code}\n\nIt is valid for 10 minutes. Do not share it. "
    "If you did not ask for it, you can ignore this email.",
)


class WrongCodeError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "code_wrong"
    message = LocalizedText(
        tr="Kod hatalı. Kontrol edip tekrar deneyin.",
        en="That code is wrong. Check it and try again.",
    )


class ExpiredCodeError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "code_expired"
    message = LocalizedText(
        tr="Kodun süresi doldu. Yeni kod isteyin.", en="That code has expired. Ask for a new one."
    )


class LockedCodeError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "code_locked"
    message = LocalizedText(
        tr="Çok fazla hatalı deneme yapıldı. Yeni kod isteyin.",
        en="Too many wrong attempts. Ask for a new code.",
    )


class EmailCodeSender:
    """A FastAPI dependency that issues a code and emails it in the request's language."""

    def __init__(
        self,
        request: Request,
        database: AppDatabase,
        settings: AppSettings,
        client_address: ClientAddress,
    ) -> None:
        self._email_sender: EmailSender = request.app.state.adapters.email_sender
        self._database = database
        self._secret = settings.session_secret
        self._language = read_language(request)
        self._client_address = client_address

    async def send_code(self, email: str) -> None:
        code = f"{secrets.randbelow(1_000_000):06}"
        record = EmailCodeRecord(
            email_hash=calculate_keyed_hash(self._secret, email),
            code_hash=calculate_keyed_hash(self._secret, f"{email}:{code}"),
            expires_at=get_current_time() + CODE_LIFETIME,
        )
        # Committed before sending, so that a slow SMTP server holds no database connection.
        async with self._database.begin_transaction() as session:
            await CLIENT_ADDRESS_LIMIT.count_request(session, self._client_address)
            await EMAIL_ADDRESS_LIMIT.count_request(session, record.email_hash)
            await session.merge(record)

        subject, body = (
            template.get_text(self._language).format(code=code)
            for template in (EMAIL_SUBJECT, EMAIL_BODY)
        )
        try:
            await self._email_sender.send_email(Email(email, subject, body))
        except EmailUnavailableError:
            # Retries during an outage must not lock the user out, nor grant extra guesses.
            async with self._database.begin_transaction() as session:
                failed_attempt_count = await session.scalar(
                    delete(EmailCodeRecord)
                    .filter_by(email_hash=record.email_hash, code_hash=record.code_hash)
                    .returning(col(EmailCodeRecord.failed_attempt_count))
                )
                if failed_attempt_count == 0:
                    await EMAIL_ADDRESS_LIMIT.refund_request(session, record.email_hash)
            raise


CodeSender = Annotated[EmailCodeSender, Depends()]


async def consume_email_code(
    session: AsyncSession, secret: SecretStr, email: str, code: str
) -> None:
    """Call this before the transaction's other writes: a wrong code commits, then raises."""
    # The row lock makes concurrent attempts count one after another.
    record = await session.get(
        EmailCodeRecord, calculate_keyed_hash(secret, email), with_for_update=True
    )
    if record is None or record.expires_at < get_current_time():
        raise ExpiredCodeError
    if record.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise LockedCodeError
    if not hmac.compare_digest(record.code_hash, calculate_keyed_hash(secret, f"{email}:{code}")):
        record.failed_attempt_count += 1
        await session.commit()
        raise (
            LockedCodeError if record.failed_attempt_count >= MAX_ATTEMPT_COUNT else WrongCodeError
        )
    await session.delete(record)


async def delete_expired_email_codes(session: AsyncSession) -> None:
    await session.exec(
        delete(EmailCodeRecord).where(col(EmailCodeRecord.expires_at) < get_current_time())
    )
