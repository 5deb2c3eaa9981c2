"""Creates, resolves and revokes the credentials of users and devices."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import DeviceRecord, UserSessionRecord
from app.auth.tokens import TokenKind, decode_token, encode_token
from app.core.clock import get_current_time
from app.core.errors import UnauthorizedError
from app.core.events import publish_after_commit

SESSION_IDLE_LIFETIME = timedelta(days=90)
# Avoids a write on every authenticated request.
LAST_USE_RESOLUTION = timedelta(hours=1)


@dataclass(frozen=True)
class Caller:
    """A guest has only `device_id`. A signed-in user has `user_id` and `session_id` too."""

    device_id: UUID | None
    user_id: UUID | None = None
    session_id: UUID | None = None

    @property
    def owner_id(self) -> UUID:
        """Scopes the caller's rows: the user's id when signed in, otherwise the device's."""
        owner_id = self.user_id or self.device_id
        assert owner_id, "Caller has neither user_id nor device_id"
        return owner_id


@dataclass(frozen=True)
class SocketRevoked:
    user_id: UUID
    socket_id: str


def build_live_session_condition() -> ColumnElement[bool]:
    return col(UserSessionRecord.last_used_at) >= get_current_time() - SESSION_IDLE_LIFETIME


async def create_session_token(
    session: AsyncSession, secret: SecretStr, user_id: UUID, device_id: UUID | None = None
) -> str:
    if device_id:
        # A device has one account at a time, even if its earlier sign-out never arrived.
        await revoke_sessions(session, col(UserSessionRecord.device_id) == device_id)
    user_session = UserSessionRecord(user_id=user_id, device_id=device_id)
    session.add(user_session)
    return encode_token(secret, TokenKind.SESSION, user_session.id)


async def authenticate_token(session: AsyncSession, secret: SecretStr, token: str) -> Caller:
    kind, subject_id = decode_token(secret, token)
    if kind is TokenKind.DEVICE:
        if await session.get(DeviceRecord, subject_id) is None:
            raise UnauthorizedError
        return Caller(device_id=subject_id)

    statement = select(UserSessionRecord).where(
        UserSessionRecord.id == subject_id, build_live_session_condition()
    )
    user_session = (await session.exec(statement)).first()
    if user_session is None:
        raise UnauthorizedError
    now = get_current_time()
    if now - user_session.last_used_at > LAST_USE_RESOLUTION:
        await session.exec(
            update(UserSessionRecord).filter_by(id=subject_id).values(last_used_at=now)
        )
    return Caller(user_session.device_id, user_session.user_id, user_session.id)


async def revoke_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    revoked_rows = await session.exec(
        delete(UserSessionRecord)
        .where(condition)
        .returning(col(UserSessionRecord.user_id), col(UserSessionRecord.socket_id))
    )
    for user_id, socket_id in revoked_rows:
        if socket_id:
            publish_after_commit(session, SocketRevoked(user_id, socket_id))


async def delete_expired_sessions(session: AsyncSession) -> None:
    await revoke_sessions(session, ~build_live_session_condition())
