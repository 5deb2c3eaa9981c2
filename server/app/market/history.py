"""Chart series and the retention of their points."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import ISTANBUL_TIMEZONE, get_current_time
from app.core.database import execute_sql, upsert_rows
from app.market.models import RatePointRecord
from app.market.schemas import HistoryRange, RatePoint
from app.market.service import get_instrument


class Sampling(NamedTuple):
    duration: timedelta
    step: timedelta


# Each step keeps its range at 300 points or fewer.
SAMPLING_BY_RANGE = {
    HistoryRange.FOUR_HOURS: Sampling(timedelta(hours=4), timedelta(minutes=2)),
    HistoryRange.DAY: Sampling(timedelta(days=1), timedelta(minutes=10)),
    HistoryRange.WEEK: Sampling(timedelta(days=7), timedelta(hours=1)),
    HistoryRange.MONTH: Sampling(timedelta(days=30), timedelta(hours=4)),
    HistoryRange.QUARTER: Sampling(timedelta(days=91), timedelta(days=1)),
    HistoryRange.YEAR: Sampling(timedelta(days=365), timedelta(days=2)),
}

# Points older than `duration` are reduced to one per `step`. Spike detection reads points up
# to 10 minutes old, which therefore stay at full resolution.
RETENTION_TIERS = (
    Sampling(timedelta(minutes=15), timedelta(minutes=2)),
    Sampling(timedelta(days=2), timedelta(hours=1)),
    Sampling(timedelta(days=35), timedelta(days=1)),
)

CLOSING_TIME = time(23, 59, 59, tzinfo=ISTANBUL_TIMEZONE)

# Buckets are aligned to Istanbul midnight.
BUCKET_ORIGIN_SQL = "TIMESTAMPTZ '2000-01-01 00:00+03'"

# One index lookup per sample, so the cost does not depend on the number of stored points.
# Taking the newest point at or before each sample also carries a price across a gap.
SAMPLE_POINTS_SQL = text(f"""
    SELECT point.instrument_code, sample.ts, point.mid
    FROM (
        SELECT generate_series(date_bin(:step, :start, {BUCKET_ORIGIN_SQL}), :now, :step) AS ts
        UNION SELECT :now
    ) AS sample
    CROSS JOIN LATERAL (
        SELECT instrument_code, mid FROM rate_point
        WHERE instrument_code = :instrument_code AND rate_point.ts <= sample.ts
        ORDER BY rate_point.ts DESC LIMIT 1
    ) AS point
    ORDER BY sample.ts
""")

DELETE_SUPERSEDED_POINTS_SQL = text(f"""
    DELETE FROM rate_point WHERE ctid IN (
        SELECT ctid FROM (
            SELECT ctid, ts, lead(ts) OVER (PARTITION BY instrument_code ORDER BY ts) AS next_ts
            FROM rate_point WHERE ts < :cutoff
        ) AS point
        WHERE date_bin(:step, ts, {BUCKET_ORIGIN_SQL})
            = date_bin(:step, next_ts, {BUCKET_ORIGIN_SQL})
    )
""")


async def list_rate_points(
    session: AsyncSession, instrument_code: str, history_range: HistoryRange
) -> list[RatePoint]:
    """Return the mid price at evenly spaced times. The last sample is the current time."""
    instrument = await get_instrument(session, instrument_code)
    duration, step = SAMPLING_BY_RANGE[history_range]
    now = get_current_time()
    rows = await execute_sql(
        session,
        SAMPLE_POINTS_SQL,
        instrument_code=instrument.code,
        start=now - duration,
        now=now,
        step=step,
    )
    return [RatePoint.model_validate(row) for row in rows]


async def store_rate_points(session: AsyncSession, points: Sequence[RatePoint]) -> None:
    """Insert `points`, replacing any stored point with the same instrument and timestamp."""
    await upsert_rows(session, RatePointRecord, [dict(point) for point in points])


async def import_closing_prices(
    session: AsyncSession, instrument_code: str, prices: dict[date, Decimal]
) -> None:
    """Writes chart points only: it changes no rate and triggers no alarm or spike."""
    instrument = await get_instrument(session, instrument_code)
    points = [
        RatePoint(
            instrument_code=instrument.code, ts=datetime.combine(day, CLOSING_TIME), mid=price
        )
        for day, price in prices.items()
    ]
    await store_rate_points(session, points)


async def downsample_history(session: AsyncSession) -> None:
    """Keep only the last point of each bucket of `RETENTION_TIERS`."""
    now = get_current_time()
    for duration, step in RETENTION_TIERS:
        await execute_sql(session, DELETE_SUPERSEDED_POINTS_SQL, cutoff=now - duration, step=step)
