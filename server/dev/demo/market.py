"""Starting rates and one year of history that ends at them."""

import math
from collections.abc import Iterator
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import pairwise
from random import Random
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.ingestion.schemas import MarketRateInput
from app.ingestion.service import ingest_rates
from app.market.history import store_rate_points
from app.market.models import InstrumentKind
from app.market.schemas import RatePoint
from app.market.service import list_instruments


class StartingRate(NamedTuple):
    buy: float
    sell: float
    prev_close: float


STARTING_RATES = {
    "USD": StartingRate(34.05, 34.12, 33.90),
    "EUR": StartingRate(36.86, 36.95, 37.0166),
    "GBP": StartingRate(43.68, 43.91, 43.91),
    "CHF": StartingRate(39.12, 39.31, 39.19),
    "JPY": StartingRate(0.2251, 0.2263, 0.2272),
    "SAR": StartingRate(9.05, 9.09, 9.04),
    "AED": StartingRate(9.25, 9.29, 9.235),
    "RUB": StartingRate(0.3512, 0.3531, 0.3558),
    "CAD": StartingRate(24.61, 24.73, 24.66),
    "AUD": StartingRate(22.48, 22.60, 22.65),
    "SEK": StartingRate(3.205, 3.222, 3.214),
    "NOK": StartingRate(3.118, 3.134, 3.146),
    "DKK": StartingRate(4.932, 4.956, 4.964),
    "GRAM_GOLD": StartingRate(2971.10, 2986.40, 2953.30),
    "QUARTER_GOLD": StartingRate(4842, 4894, 4846.50),
    "HALF_GOLD": StartingRate(9684, 9788, 9694),
    "FULL_GOLD": StartingRate(19338, 19516, 19321),
    "REPUBLIC_GOLD": StartingRate(19930, 20142, 19953),
    "BRACELET_22K": StartingRate(2762.60, 2801.30, 2771.40),
    "OUNCE_GOLD": StartingRate(92411.50, 92887.40, 91858.60),
    "FINE_GOLD": StartingRate(2985.20, 2998.90, 2965.90),
    "GOLD_18K": StartingRate(2208.40, 2241.80, 2218.10),
    "GOLD_14K": StartingRate(1719.30, 1745.60, 1727.30),
    "OLD_QUARTER_GOLD": StartingRate(4771, 4826, 4781),
    "OLD_HALF_GOLD": StartingRate(9542, 9652, 9561),
    "OLD_FULL_GOLD": StartingRate(19084, 19288, 19103),
    "ATA_GOLD": StartingRate(19862, 20071, 19871),
    "RESAT_GOLD": StartingRate(19905, 20163, 19968),
    "HAMIT_GOLD": StartingRate(19890, 20155, 19962),
    "GREMSE_GOLD": StartingRate(48190, 48745, 48252),
    "TWO_AND_HALF_GOLD": StartingRate(49560, 50140, 49640),
    "QUINTUPLE_GOLD": StartingRate(99180, 100390, 99365),
}

YEARLY_GROWTH = {InstrumentKind.CURRENCY: 0.17, InstrumentKind.GOLD: 0.38}
DAILY_VOLATILITY = {InstrumentKind.CURRENCY: 0.004, InstrumentKind.GOLD: 0.007}
ONE_DAY = timedelta(days=1)
# (maximum age, step): recent history is dense enough for the short chart ranges.
HISTORY_RESOLUTIONS = (
    (timedelta(hours=5), timedelta(minutes=2)),
    (timedelta(hours=25), timedelta(minutes=10)),
    (timedelta(days=8), timedelta(hours=1)),
    (timedelta(days=31), timedelta(hours=4)),
    (timedelta(days=368), timedelta(days=1)),
)


def convert_to_decimal(price: float) -> Decimal:
    return Decimal(f"{price:.6f}")


def generate_point_ages() -> Iterator[timedelta]:
    age = timedelta()
    for max_age, step in HISTORY_RESOLUTIONS:
        while age < max_age:
            yield age
            age += step


def generate_log_offsets(seed: str, kind: InstrumentKind) -> dict[timedelta, float]:
    """Return a backwards random walk: the log ratio of the past price to today's, by age."""
    random = Random(seed)
    offsets = {timedelta(): 0.0}
    for newer_age, age in pairwise(generate_point_ages()):
        day_count = (age - newer_age) / ONE_DAY
        offsets[age] = offsets[newer_age] + random.gauss(
            -YEARLY_GROWTH[kind] * day_count / 365, DAILY_VOLATILITY[kind] * math.sqrt(day_count)
        )
    return offsets


async def load_starting_rates(session: AsyncSession) -> None:
    now = get_current_time()
    rows = [
        MarketRateInput(instrument_code=code, updated_at=now, **rate._asdict())
        for code, rate in STARTING_RATES.items()
    ]
    await ingest_rates(session, rows)


def generate_history(code: str, kind: InstrumentKind, now: datetime) -> list[RatePoint]:
    rate = STARTING_RATES[code]
    # Gold types share one seed, so that they move together.
    offsets = generate_log_offsets(kind if kind is InstrumentKind.GOLD else code, kind)
    # Tilts the last day so that it starts at the previous close.
    correction = math.log(rate.prev_close / rate.sell) - offsets[ONE_DAY]
    mid = (rate.buy + rate.sell) / 2
    return [
        RatePoint(
            instrument_code=code,
            ts=now - age,
            mid=convert_to_decimal(mid * math.exp(offset + correction * min(age / ONE_DAY, 1))),
        )
        for age, offset in offsets.items()
    ]


async def load_history(session: AsyncSession, instrument_codes: set[str]) -> None:
    now = get_current_time()
    for instrument in await list_instruments(session):
        if instrument.code in instrument_codes:
            points = generate_history(instrument.code, instrument.kind, now)
            await store_rate_points(session, points)
