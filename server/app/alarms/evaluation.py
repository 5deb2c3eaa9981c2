"""Triggers the alarms that a market update reaches."""

from collections.abc import Mapping

from sqlmodel import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.alarms.models import AlarmDirection, PriceSide
from app.alarms.realtime import AlarmChanged
from app.alarms.schemas import Alarm
from app.alarms.service import lock_bulk_alarm_writes
from app.core.clock import get_current_time
from app.core.database import execute_sql
from app.core.events import publish_after_commit
from app.core.localization import LocalizedText
from app.market.prices import format_price
from app.market.schemas import Instrument, MarketRate
from app.push.outbox import Notification, enqueue_notifications

ALARM_TITLE = LocalizedText(tr="{name} hedefinize ulaştı", en="{name} reached your target")
ALARM_BODIES = {
    AlarmDirection.ABOVE: LocalizedText(
        tr="{side} fiyatı ₺{target} seviyesine yükseldi.",
        en="The {side} price has risen to ₺{target}.",
    ),
    AlarmDirection.BELOW: LocalizedText(
        tr="{side} fiyatı ₺{target} seviyesine düştü.",
        en="The {side} price has fallen to ₺{target}.",
    ),
}
SIDE_NAMES = {
    PriceSide.BUY: LocalizedText(tr="Alış", en="buy"),
    PriceSide.SELL: LocalizedText(tr="Satış", en="sell"),
}


def build_reached_ids_sql(direction: AlarmDirection, comparison: str) -> str:
    # LATERAL makes the planner use ix_alarm_active; UPDATE ... FROM scans the table.
    # FOR UPDATE rechecks the condition of a row that a concurrent edit has changed.
    return f"""
        SELECT reached.id FROM price CROSS JOIN LATERAL (
            SELECT id FROM alarm
            WHERE state = 'active' AND instrument_code = price.instrument_code
                AND side = price.side AND direction = '{direction}'
                AND target {comparison} price.value
            FOR UPDATE
        ) AS reached
    """


TRIGGER_ALARMS_SQL = text(f"""
    WITH price (instrument_code, side, value) AS (
        SELECT * FROM unnest(
            CAST(:instrument_codes AS text[]), CAST(:sides AS text[]), CAST(:values AS numeric[])
        )
    )
    UPDATE alarm
    SET state = 'triggered', triggered_at = :now,
        updated_at = greatest(:now, updated_at + INTERVAL '1 millisecond')
    WHERE id = ANY (ARRAY (
        {build_reached_ids_sql(AlarmDirection.ABOVE, "<=")}
        UNION ALL
        {build_reached_ids_sql(AlarmDirection.BELOW, ">=")}
    ))
    RETURNING *
""")


def create_alarm_notification(change: AlarmChanged, instrument: Instrument) -> Notification:
    alarm = change.alarm
    return Notification(
        title=ALARM_TITLE.fill_placeholders(name=instrument.name),
        body=ALARM_BODIES[alarm.direction].fill_placeholders(
            side=SIDE_NAMES[alarm.side], target=format_price(alarm.target, instrument.kind)
        ),
        instrument_code=instrument.code,
        collapse_id=f"alarm:{alarm.id}",
        recipient_ids=[change.owner_id],
    )


async def evaluate_alarms(
    session: AsyncSession, rates: list[MarketRate], instruments: Mapping[str, Instrument]
) -> None:
    await lock_bulk_alarm_writes(session)
    rows = await execute_sql(
        session,
        TRIGGER_ALARMS_SQL,
        instrument_codes=[rate.instrument_code for rate in rates for _ in PriceSide],
        sides=[PriceSide.BUY, PriceSide.SELL] * len(rates),
        values=[price for rate in rates for price in (rate.buy, rate.sell)],
        now=get_current_time(),
    )
    notifications = []
    for row in rows.mappings():
        change = AlarmChanged(row["owner_id"], Alarm(**row))
        publish_after_commit(session, change)
        notifications.append(create_alarm_notification(change, instruments[row["instrument_code"]]))
    if notifications:
        await enqueue_notifications(session, notifications)
