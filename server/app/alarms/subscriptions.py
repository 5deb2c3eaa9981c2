from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.alarms.models import SpikeSubscriptionRecord
from app.alarms.schemas import SpikeSubscription
from app.market.service import get_instrument


async def list_spike_subscriptions(
    session: AsyncSession, owner_id: UUID
) -> list[SpikeSubscription]:
    codes = await session.exec(
        select(SpikeSubscriptionRecord.instrument_code).filter_by(owner_id=owner_id)
    )
    return [SpikeSubscription(instrument_code=code, enabled=True) for code in sorted(codes)]


async def save_spike_subscription(
    session: AsyncSession, owner_id: UUID, subscription: SpikeSubscription
) -> None:
    instrument = await get_instrument(session, subscription.instrument_code)
    key = {"owner_id": owner_id, "instrument_code": instrument.code}
    if subscription.enabled:
        await session.exec(insert(SpikeSubscriptionRecord).values(key).on_conflict_do_nothing())
    else:
        await session.exec(delete(SpikeSubscriptionRecord).filter_by(**key))
