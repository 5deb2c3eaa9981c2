"""Export and deletion of everything that the domains store about one user."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.account.schemas import AccountExport
from app.auth.models import DeviceRecord, UserRecord, UserSessionRecord
from app.auth.schemas import Device, User
from app.auth.sessions import revoke_sessions
from app.core.clock import get_current_time


async def export_account(session: AsyncSession, user: UserRecord) -> AccountExport:
    devices = await session.exec(
        select(DeviceRecord).join(UserSessionRecord).where(UserSessionRecord.user_id == user.id)
    )
    return AccountExport(
        exported_at=get_current_time(),
        user=User.model_validate(user),
        google_subject=user.google_subject,
        devices=[Device.model_validate(device) for device in devices],
    )


async def delete_account(session: AsyncSession, user: UserRecord) -> None:
    """The user row remains, marked as deleted, until `anonymize_deleted_users` clears it."""
    await revoke_sessions(session, col(UserSessionRecord.user_id) == user.id)
    user.deleted_at = get_current_time()
