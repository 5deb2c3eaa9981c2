"""Detects sudden moves and notifies their subscribers."""

from collections.abc import Mapping
from datetime import timedelta
from decimal import Decimal

from sqlmodel import select, text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.alarms.models import SpikeCooldownRecord, SpikeSubscriptionRecord
from app.core.clock import get_current_time
from app.core.database import execute_sql
from app.core.localization import LocalizedText, format_number
from app.market.models import InstrumentKind
from app.market.prices import calculate_change_pct, format_price, round_decimal
from app.market.schemas import Instrument, RatePoint
from app.push.outbox import Notification, enqueue_notifications

SPIKE_THRESHOLD_PCT = {InstrumentKind.CURRENCY: Decimal("1.0"), InstrumentKind.GOLD: Decimal("1.5")}
SPIKE_COOLDOWN = timedelta(minutes=60)

RISE_TITLE = LocalizedText(tr="{name} hızla yükseliyor", en="{name} is rising fast")
FALL_TITLE = LocalizedText(tr="{name} hızla düşüyor", en="{name} is falling fast")
SPIKE_BODY = LocalizedText(
    tr="5 dakikada %{change} değişti. Şu an ₺{price}.",
    en="It moved {change}% in 5 minutes and is now ₺{price}.",
)

# For each point whose instrument is not in its cooldown: the newest point 5 to 10 minutes older.
# The old points of a feed that is catching up are no news, and must not start a cooldown.
REFERENCE_MIDS_SQL = text("""
    SELECT point.number - 1, reference.mid
    FROM unnest(CAST(:instrument_codes AS text[]), CAST(:timestamps AS timestamptz[]))
        WITH ORDINALITY AS point (instrument_code, ts, number)
    CROSS JOIN LATERAL (
        SELECT mid FROM rate_point
        WHERE instrument_code = point.instrument_code
            AND ts BETWEEN point.ts - INTERVAL '10 minutes' AND point.ts - INTERVAL '5 minutes'
        ORDER BY ts DESC LIMIT 1
    ) AS reference
    WHERE point.ts + INTERVAL '5 minutes' >= :now AND point.instrument_code NOT IN (
        SELECT instrument_code FROM spike_cooldown WHERE expires_at > :now
    )
""")


async def announce_spike(
    session: AsyncSession, instrument: Instrument, mid: Decimal, change_pct: Decimal
) -> None:
    await session.merge(
        SpikeCooldownRecord(
            instrument_code=instrument.code, expires_at=get_current_time() + SPIKE_COOLDOWN
        )
    )
    owner_ids = await session.exec(
        select(SpikeSubscriptionRecord.owner_id).filter_by(instrument_code=instrument.code)
    )
    notification = Notification(
        title=(RISE_TITLE if change_pct > 0 else FALL_TITLE).fill_placeholders(
            name=instrument.name
        ),
        body=SPIKE_BODY.fill_placeholders(
            change=format_number(round_decimal(abs(change_pct), 2), 2),
            price=format_price(mid, instrument.kind),
        ),
        instrument_code=instrument.code,
        collapse_id=f"spike:{instrument.code}",
        recipient_ids=owner_ids.all(),
    )
    await enqueue_notifications(session, [notification])


async def detect_spikes(
    session: AsyncSession, points: list[RatePoint], instruments: Mapping[str, Instrument]
) -> None:
    rows = await execute_sql(
        session,
        REFERENCE_MIDS_SQL,
        instrument_codes=[point.instrument_code for point in points],
        timestamps=[point.ts for point in points],
        now=get_current_time(),
    )
    announced_codes = set()
    for point_index, reference_mid in rows.all():
        point = points[point_index]
        instrument = instruments[point.instrument_code]
        change_pct = calculate_change_pct(point.mid, reference_mid)
        if (
            abs(change_pct) >= SPIKE_THRESHOLD_PCT[instrument.kind]
            and instrument.code not in announced_codes
        ):
            announced_codes.add(instrument.code)
            await announce_spike(session, instrument, point.mid, change_pct)
