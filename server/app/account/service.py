"""Export and deletion of everything that the domains store about one user or guest."""

from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.account.schemas import AccountExport
from app.alarms.ownership import delete_owner_data
from app.alarms.service import list_alarms
from app.alarms.subscriptions import list_spike_subscriptions
from app.auth.models import DeviceRecord, UserRecord, UserSessionRecord
from app.auth.schemas import Device, User
from app.auth.sessions import revoke_sessions
from app.auth.users import anonymize_deleted_users
from app.core.clock import get_current_time
from app.polls.models import VoteRecord
from app.polls.service import list_votes
from app.push.models import PushTokenRecord
from app.push.schemas import PushToken
from app.shops.models import ShopRecord, ShopStatus
from app.shops.ownership import describe_owned_shop, find_owned_shop
from app.shops.photos import remove_photos

DEVICE_IDLE_LIFETIME = timedelta(days=365)


def build_push_token_condition(user: UserRecord) -> ColumnElement[bool]:
    return col(PushTokenRecord.device_id).in_(
        select(UserSessionRecord.device_id).filter_by(user_id=user.id)
    )


async def export_account(session: AsyncSession, user: UserRecord) -> AccountExport:
    push_tokens = await session.exec(
        select(PushTokenRecord).where(build_push_token_condition(user))
    )
    devices = await session.exec(
        select(DeviceRecord).join(UserSessionRecord).where(UserSessionRecord.user_id == user.id)
    )
    shop = await find_owned_shop(session, user.id)
    return AccountExport(
        exported_at=get_current_time(),
        user=User.model_validate(user),
        google_subject=user.google_subject,
        devices=[Device.model_validate(device) for device in devices],
        push_tokens=[PushToken.model_validate(token) for token in push_tokens],
        shop=await describe_owned_shop(session, shop) if shop else None,
        votes=await list_votes(session, user.id),
        alarms=await list_alarms(session, user.id),
        spike_subscriptions=await list_spike_subscriptions(session, user.id),
    )


async def delete_account(session: AsyncSession, user: UserRecord) -> None:
    """The user row remains, marked as deleted, until `anonymize_deleted_accounts` clears it."""
    if shop := await find_owned_shop(session, user.id):
        shop.status = ShopStatus.SUSPENDED
        remove_photos(session, shop, shop.photos)
    await delete_owner_data(session, user.id)
    await session.exec(delete(VoteRecord).filter_by(user_id=user.id))
    await session.exec(delete(PushTokenRecord).where(build_push_token_condition(user)))
    await revoke_sessions(session, col(UserSessionRecord.user_id) == user.id)
    user.deleted_at = get_current_time()


async def anonymize_deleted_accounts(session: AsyncSession) -> None:
    user_ids = await anonymize_deleted_users(session)
    # A small shop's numbers are often its owner's personal ones.
    await session.exec(
        update(ShopRecord)
        .where(col(ShopRecord.owner_id).in_(user_ids))
        .values(phone="", whatsapp=None)
    )


async def delete_idle_guests(session: AsyncSession) -> None:
    device_ids = await session.exec(
        delete(DeviceRecord)
        .where(
            col(DeviceRecord.last_seen_at) < get_current_time() - DEVICE_IDLE_LIFETIME,
            ~select(UserSessionRecord)
            .where(UserSessionRecord.device_id == DeviceRecord.id)
            .exists(),
        )
        .returning(col(DeviceRecord.id))
    )
    for device_id in device_ids.scalars().all():
        await delete_owner_data(session, device_id)
