"""Moves or deletes all alarms and spike subscriptions of an owner."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.alarms.models import AlarmRecord, AlarmState, SpikeSubscriptionRecord
from app.alarms.realtime import publish_alarm_change
from app.alarms.service import MAX_ACTIVE_ALARM_COUNT, lock_bulk_alarm_writes, lock_owner_alarms
from app.alarms.subscriptions import list_spike_subscriptions, save_spike_subscription


def get_condition(alarm: AlarmRecord) -> tuple[object, ...]:
    return alarm.instrument_code, alarm.side, alarm.direction, alarm.target


def override_state(session: AsyncSession, alarm: AlarmRecord, state: AlarmState) -> None:
    alarm.state = state
    # The smallest step, so that an edit still queued on the phone remains the newer one.
    alarm.updated_at += timedelta(milliseconds=1)
    publish_alarm_change(session, alarm)


async def move_guest_data(session: AsyncSession, device_id: UUID, user_id: UUID) -> int:
    """Return the number of alarms that arrive paused because of the limit."""
    for subscription in await list_spike_subscriptions(session, device_id):
        await save_spike_subscription(session, user_id, subscription)
    await session.exec(delete(SpikeSubscriptionRecord).filter_by(owner_id=device_id))

    await lock_owner_alarms(session, device_id)
    await lock_owner_alarms(session, user_id)
    await lock_bulk_alarm_writes(session)
    # Of two equal alarms the earlier one is kept: active before inactive, the account's first.
    alarms = await session.exec(
        select(AlarmRecord)
        .where(col(AlarmRecord.owner_id).in_([user_id, device_id]))
        .order_by(
            col(AlarmRecord.state) != AlarmState.ACTIVE,
            col(AlarmRecord.owner_id) != user_id,
            col(AlarmRecord.updated_at),
        )
        .with_for_update()
    )
    kept_conditions: dict[UUID, list[tuple[object, ...]]] = {user_id: [], device_id: []}
    paused_count = 0
    for alarm in alarms.all():
        previous_owner_id, alarm.owner_id = alarm.owner_id, user_id
        is_from_guest = previous_owner_id == device_id
        if alarm.state is AlarmState.DELETED:
            continue
        if get_condition(alarm) in kept_conditions[user_id if is_from_guest else device_id]:
            override_state(session, alarm, AlarmState.DELETED)
            continue
        kept_conditions[previous_owner_id].append(get_condition(alarm))
        kept_count = sum(map(len, kept_conditions.values()))
        if alarm.state is AlarmState.ACTIVE and kept_count > MAX_ACTIVE_ALARM_COUNT:
            override_state(session, alarm, AlarmState.PAUSED)
            paused_count += 1
        elif is_from_guest:
            publish_alarm_change(session, alarm)
    return paused_count


async def delete_owner_data(session: AsyncSession, owner_id: UUID) -> None:
    await lock_bulk_alarm_writes(session)
    await session.exec(delete(AlarmRecord).filter_by(owner_id=owner_id))
    await session.exec(delete(SpikeSubscriptionRecord).filter_by(owner_id=owner_id))
