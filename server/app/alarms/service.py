"""Reads and last-write-wins edits of one owner's alarms."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.alarms.models import AlarmRecord, AlarmState
from app.alarms.realtime import publish_alarm_change
from app.alarms.schemas import Alarm, AlarmInput
from app.core.clock import MAX_CLOCK_SKEW, get_current_time
from app.core.database import acquire_advisory_lock
from app.core.errors import ApiError, InvalidRequestError, NotFoundError
from app.core.localization import LocalizedText
from app.market.service import get_instrument

MAX_ACTIVE_ALARM_COUNT = 50
MAX_LISTED_ALARM_COUNT = 200
TOMBSTONE_LIFETIME = timedelta(days=365)


class ActiveAlarmLimitError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "active_alarm_limit"
    message = LocalizedText(
        tr="En fazla 50 etkin alarmınız olabilir. Önce birini duraklatın veya silin.",
        en="You can have at most 50 active alarms. Pause or delete one first.",
    )


class AlarmLimitError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "alarm_limit"
    message = LocalizedText(
        tr="En fazla 200 alarm saklayabilirsiniz. Önce eskilerden birini silin.",
        en="You can keep at most 200 alarms. Delete an old one first.",
    )


class FutureTimestampError(InvalidRequestError):
    code = "future_timestamp"
    message = LocalizedText(
        tr="Değişikliğin saati ileri bir zamanı gösteriyor.",
        en="The time of the edit is in the future.",
    )


async def lock_owner_alarms(session: AsyncSession, owner_id: UUID) -> None:
    """Serialise the writes of one owner, so that concurrent requests cannot pass a limit."""
    await acquire_advisory_lock(session, f"alarms:{owner_id}")


async def lock_bulk_alarm_writes(session: AsyncSession) -> None:
    """Serialise the writers of many alarm rows, which would deadlock on their row order."""
    await acquire_advisory_lock(session, "bulk_alarm_writes")


async def list_alarms(session: AsyncSession, owner_id: UUID) -> list[Alarm]:
    records = await session.exec(
        select(AlarmRecord)
        .where(AlarmRecord.owner_id == owner_id, AlarmRecord.state != AlarmState.DELETED)
        .order_by(col(AlarmRecord.updated_at))
    )
    return [Alarm.model_validate(record) for record in records]


def validate_limits(new_state: AlarmState, alarm_id: UUID, stored_alarms: list[Alarm]) -> None:
    other_states = [alarm.state for alarm in stored_alarms if alarm.id != alarm_id]
    if new_state is AlarmState.ACTIVE and other_states.count(new_state) >= MAX_ACTIVE_ALARM_COUNT:
        raise ActiveAlarmLimitError
    is_added = new_state is not AlarmState.DELETED and len(other_states) == len(stored_alarms)
    if is_added and len(other_states) >= MAX_LISTED_ALARM_COUNT:
        raise AlarmLimitError


async def save_alarm(
    session: AsyncSession, owner_id: UUID, alarm_id: UUID, edit: AlarmInput
) -> Alarm:
    """Return the stored alarm, which is unchanged if `edit` is not newer than it."""
    if edit.updated_at > get_current_time() + MAX_CLOCK_SKEW:
        raise FutureTimestampError
    await get_instrument(session, edit.instrument_code)
    await lock_owner_alarms(session, owner_id)
    record = await session.get(AlarmRecord, alarm_id, with_for_update=True)
    if record and record.owner_id != owner_id:
        raise NotFoundError
    if record and edit.updated_at <= record.updated_at:
        return Alarm.model_validate(record)

    validate_limits(edit.state, alarm_id, await list_alarms(session, owner_id))
    record = (
        record.sqlmodel_update(dict(edit))
        if record
        else AlarmRecord(id=alarm_id, owner_id=owner_id, **dict(edit))
    )
    if edit.state in (AlarmState.ACTIVE, AlarmState.PAUSED):
        record.triggered_at = None
    session.add(record)
    publish_alarm_change(session, record)
    return Alarm.model_validate(record)


async def delete_old_tombstones(session: AsyncSession) -> None:
    await session.exec(
        delete(AlarmRecord).where(
            col(AlarmRecord.state) == AlarmState.DELETED,
            col(AlarmRecord.updated_at) < get_current_time() - TOMBSTONE_LIFETIME,
        )
    )
