"""Queues pushes in the transaction that causes them."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic_core import to_json
from sqlmodel import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.sessions import SESSION_IDLE_LIFETIME
from app.core.clock import get_current_time
from app.core.database import execute_sql
from app.core.localization import LocalizedText


@dataclass(frozen=True)
class Notification:
    title: LocalizedText
    body: LocalizedText
    instrument_code: str
    collapse_id: str
    # Each id is that of a user, or of a guest's device.
    recipient_ids: Sequence[UUID]


# A user's id expands to the devices of their live sessions; any other id is a device itself.
ENQUEUE_SQL = text("""
    INSERT INTO push_outbox (
        id, device_id, session_id, title, body, instrument_code, collapse_id,
        created_at, attempt_count, next_attempt_at
    )
    SELECT
        gen_random_uuid(), device.id, user_session.id,
        title ->> device.language, body ->> device.language, instrument_code, collapse_id,
        :now, 0, :now
    FROM jsonb_to_recordset(CAST(:notifications AS jsonb)) AS notification (
        title jsonb, body jsonb, instrument_code text, collapse_id text, recipient_ids uuid[]
    )
    CROSS JOIN unnest(recipient_ids) AS recipient (id)
    LEFT JOIN user_session
        ON user_session.user_id = recipient.id AND user_session.last_used_at >= :min_last_used_at
    JOIN device ON device.id = coalesce(user_session.device_id, recipient.id)
""")


async def enqueue_notifications(session: AsyncSession, notifications: list[Notification]) -> None:
    """Write one outbox row per recipient device, in that device's language."""
    now = get_current_time()
    await execute_sql(
        session,
        ENQUEUE_SQL,
        notifications=to_json(notifications).decode(),
        now=now,
        min_last_used_at=now - SESSION_IDLE_LIFETIME,
    )
