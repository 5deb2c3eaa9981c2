"""The private room `alarms:{userId}` and its `alarm:sync` event."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

import socketio
from pydantic import SecretStr
from sqlmodel.ext.asyncio.session import AsyncSession

from app.alarms.models import AlarmRecord
from app.alarms.schemas import Alarm
from app.auth.models import UserSessionRecord
from app.auth.sessions import SocketRevoked, authenticate_token
from app.core.database import DATABASE_CONNECTION_ERRORS, Database
from app.core.errors import UnauthorizedError
from app.core.events import publish_after_commit


@dataclass(frozen=True)
class AlarmChanged:
    owner_id: UUID
    alarm: Alarm


def publish_alarm_change(session: AsyncSession, record: AlarmRecord) -> None:
    publish_after_commit(session, AlarmChanged(record.owner_id, Alarm.model_validate(record)))


def get_alarm_room(owner_id: UUID) -> str:
    return f"alarms:{owner_id}"


class AlarmBroadcaster:
    def __init__(
        self, socket_server: socketio.AsyncServer, database: Database, secret: SecretStr
    ) -> None:
        self._socket_server = socket_server
        self._database = database
        self._secret = secret
        self._pending_changes: asyncio.Queue[AlarmChanged] = asyncio.Queue()

    async def attach_socket(self, socket_id: str, token: str) -> None:
        """With an invalid token the socket stays a guest's; the app learns of it from a 401."""
        try:
            await self._enter_user_room(socket_id, token)
        except UnauthorizedError:
            return
        except DATABASE_CONNECTION_ERRORS:
            # A refusal makes the app retry; an unhandled error would leave it unanswered.
            raise socketio.exceptions.ConnectionRefusedError from None

    async def detach_socket(self, event: SocketRevoked) -> None:
        await self._socket_server.leave_room(event.socket_id, get_alarm_room(event.user_id))

    async def enqueue_change(self, event: AlarmChanged) -> None:
        """Queued, so that an ingestion that triggers many alarms does not wait for the emits."""
        self._pending_changes.put_nowait(event)

    async def broadcast_next_change(self) -> None:
        event = await self._pending_changes.get()
        await self._socket_server.emit(
            "alarm:sync", event.alarm.model_dump(mode="json"), get_alarm_room(event.owner_id)
        )

    async def _enter_user_room(self, socket_id: str, token: str) -> None:
        async with self._database.begin_transaction() as session:
            caller = await authenticate_token(session, self._secret, token)
            if caller.session_id is None:
                return
            user_session = await session.get(
                UserSessionRecord, caller.session_id, with_for_update=True
            )
            if not user_session:
                return
            # One socket per session, so that revoking the session can always find it.
            if user_session.socket_id:
                publish_after_commit(
                    session, SocketRevoked(user_session.user_id, user_session.socket_id)
                )
            user_session.socket_id = socket_id
            await self._socket_server.enter_room(socket_id, get_alarm_room(user_session.user_id))
