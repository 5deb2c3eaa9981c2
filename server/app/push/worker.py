"""Delivers the outbox at least once. No transaction is open while a push is being sent."""

import asyncio
import logging
from datetime import timedelta
from typing import NamedTuple

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import UserSessionRecord
from app.core.clock import get_current_time
from app.core.database import Database
from app.push.models import PushOutboxRecord, PushTokenRecord
from app.push.schemas import PushPayload, PushToken
from app.push.sender import (
    PUSH_LIFETIME,
    PushRejectedError,
    PushSender,
    PushUnavailableError,
    TokenUnregisteredError,
)

logger = logging.getLogger(__name__)

PUSH_POLL_INTERVAL_SECONDS = 0.5
BATCH_SIZE = 100
# If the process dies after a claim, the row becomes due again once the claim has run out.
CLAIM_DURATION = timedelta(seconds=30)
# A first alarm can trigger while its user is still answering the permission dialog.
TOKEN_REGISTRATION_TIMEOUT = timedelta(minutes=2)
SEND_TIMEOUT_SECONDS = 15
FIRST_RETRY_SECONDS = 10
MAX_RETRY_SECONDS = 15 * 60


class ClaimedPush(NamedTuple):
    record: PushOutboxRecord
    # None if the push can no longer be delivered.
    target: PushToken | None


async def claim_due_pushes(session: AsyncSession) -> list[ClaimedPush]:
    now = get_current_time()
    rows = await session.exec(
        select(PushOutboxRecord, PushTokenRecord, col(UserSessionRecord.id))
        .outerjoin(PushTokenRecord, col(PushTokenRecord.device_id) == PushOutboxRecord.device_id)
        .outerjoin(UserSessionRecord, col(UserSessionRecord.id) == PushOutboxRecord.session_id)
        .where(PushOutboxRecord.next_attempt_at <= now)
        .order_by(col(PushOutboxRecord.next_attempt_at))
        .limit(BATCH_SIZE)
        .with_for_update(of=PushOutboxRecord, skip_locked=True)
    )
    claimed_pushes = []
    for record, token, live_session_id in rows:
        if token is None and now - record.created_at < TOKEN_REGISTRATION_TIMEOUT:
            record.next_attempt_at = now + timedelta(seconds=FIRST_RETRY_SECONDS)
            continue
        record.attempt_count += 1
        record.next_attempt_at = now + CLAIM_DURATION
        is_deliverable = (
            token
            and record.session_id == live_session_id
            and now - record.created_at < PUSH_LIFETIME
        )
        claimed_pushes.append(
            ClaimedPush(record, PushToken.model_validate(token) if is_deliverable else None)
        )
    return claimed_pushes


async def record_outcome(
    session: AsyncSession, push: ClaimedPush, error: BaseException | None
) -> None:
    record, target = push
    is_this_row = col(PushOutboxRecord.id) == record.id
    if isinstance(error, TokenUnregisteredError) and target:
        await session.exec(
            delete(PushTokenRecord).where(col(PushTokenRecord.token) == target.token)
        )
    elif error:
        logger.warning("Push %s failed on attempt %d: %r", record.id, record.attempt_count, error)

    if error is None or isinstance(error, TokenUnregisteredError | PushRejectedError):
        await session.exec(delete(PushOutboxRecord).where(is_this_row))
        return
    delay = timedelta(
        seconds=min(FIRST_RETRY_SECONDS * 2 ** (record.attempt_count - 1), MAX_RETRY_SECONDS)
    )
    if isinstance(error, PushUnavailableError):
        delay = max(delay, error.min_delay)
    await session.exec(
        update(PushOutboxRecord)
        .where(is_this_row)
        .values(next_attempt_at=get_current_time() + delay)
    )


class PushWorker:
    def __init__(self, database: Database, sender: PushSender) -> None:
        self._database = database
        self._sender = sender

    async def deliver_due_pushes(self) -> None:
        while True:
            async with self._database.begin_transaction() as session:
                pushes = await claim_due_pushes(session)
            if not pushes:
                return
            errors = await asyncio.gather(*map(self._send_push, pushes), return_exceptions=True)
            async with self._database.begin_transaction() as session:
                for push, error in zip(pushes, errors, strict=True):
                    await record_outcome(session, push, error)

    async def _send_push(self, push: ClaimedPush) -> None:
        if push.target:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await self._sender.send(push.target, PushPayload.model_validate(push.record))
