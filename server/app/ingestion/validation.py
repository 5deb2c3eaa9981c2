"""Per-row rules that market rates and bank rates share."""

from dataclasses import dataclass
from datetime import UTC, datetime
from decimal import Decimal
from typing import Protocol

from app.core.clock import MAX_CLOCK_SKEW, MIN_TIMESTAMP
from app.ingestion.models import RejectionReason
from app.ingestion.schemas import RateInput, RowRejectedError
from app.market.prices import MAX_PRICE, STORED_PRICE_DECIMALS, round_decimal


class StoredRate(Protocol):
    buy: Decimal
    sell: Decimal
    updated_at: datetime


@dataclass(frozen=True)
class UnitRate:
    """A feed row converted to TRY per one unit, at the stored precision."""

    instrument_code: str
    buy: Decimal
    sell: Decimal
    updated_at: datetime


def convert_to_unit_price(field_name: str, price: Decimal, unit_count: int) -> Decimal:
    if price.is_finite() and 0 < price <= MAX_PRICE:
        unit_price = round_decimal(price / unit_count, STORED_PRICE_DECIMALS)
        if unit_price > 0:
            return unit_price
    raise RowRejectedError(
        RejectionReason.INVALID_PRICE,
        f"{field_name} must be from 0.000001 to {MAX_PRICE}, got {price:.12g}",
    )


def validate_timestamp(updated_at: datetime, stored_rate: StoredRate | None, now: datetime) -> None:
    if updated_at > now + MAX_CLOCK_SKEW:
        raise RowRejectedError(
            RejectionReason.FUTURE_TIMESTAMP,
            f"updatedAt {updated_at.isoformat()} is more than {MAX_CLOCK_SKEW.seconds} s ahead "
            f"of the server time {now.isoformat(timespec='seconds')}",
        )
    stored_timestamp = stored_rate.updated_at if stored_rate else MIN_TIMESTAMP
    if updated_at == stored_timestamp:
        raise RowRejectedError(
            RejectionReason.DUPLICATE_TIMESTAMP,
            f"a row with updatedAt {updated_at.isoformat()} is already stored",
        )
    if updated_at < stored_timestamp:
        raise RowRejectedError(
            RejectionReason.OUTDATED_TIMESTAMP,
            f"updatedAt {updated_at.isoformat()} is older than {stored_timestamp.isoformat()}",
        )


def validate_rate(row: RateInput, stored_rate: StoredRate | None, now: datetime) -> UnitRate:
    buy = convert_to_unit_price("buy", row.buy, row.unit_count)
    sell = convert_to_unit_price("sell", row.sell, row.unit_count)
    if buy > sell:
        raise RowRejectedError(RejectionReason.BUY_ABOVE_SELL, f"buy {buy} is above sell {sell}")
    validate_timestamp(row.updated_at, stored_rate, now)
    return UnitRate(row.instrument_code, buy, sell, row.updated_at.astimezone(UTC))
