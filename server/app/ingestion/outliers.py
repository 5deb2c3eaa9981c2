"""Distinguishes a feed glitch from a real price gap."""

from decimal import Decimal

from app.ingestion.validation import StoredRate, UnitRate
from app.market.prices import calculate_change_pct

MAX_DEVIATION_PCT = 15
GAP_CONFIRMATION_ROW_COUNT = 3
GAP_AGREEMENT_PCT = 2
# A larger factor indicates a unit error, however often the feed repeats it.
MAX_GAP_FACTOR = 2


def is_outlier(rate: UnitRate, stored_rate: StoredRate) -> bool:
    return (
        abs(calculate_change_pct(rate.buy, stored_rate.buy)) > MAX_DEVIATION_PCT
        or abs(calculate_change_pct(rate.sell, stored_rate.sell)) > MAX_DEVIATION_PCT
    )


def is_confirmed_gap(rate: UnitRate, stored_rate: StoredRate, outlier_mids: list[Decimal]) -> bool:
    """`outlier_mids` holds the newest consecutive outliers, oldest first."""
    factors = (rate.buy / stored_rate.buy, rate.sell / stored_rate.sell)
    return (
        len(outlier_mids) >= GAP_CONFIRMATION_ROW_COUNT
        and calculate_change_pct(max(outlier_mids), min(outlier_mids)) <= GAP_AGREEMENT_PCT
        and all(max(factor, 1 / factor) <= MAX_GAP_FACTOR for factor in factors)
    )
