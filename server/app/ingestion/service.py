"""One update from the feed: validate, store, evaluate alarms and spikes, and publish."""

from collections.abc import Sequence
from decimal import Decimal

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.alarms.evaluation import evaluate_alarms
from app.alarms.spikes import detect_spikes
from app.core.clock import get_istanbul_date
from app.core.database import acquire_advisory_lock
from app.core.events import publish_after_commit
from app.ingestion.batch import BatchValidator
from app.ingestion.models import RejectionReason
from app.ingestion.schemas import (
    BankRateInput,
    BankRateRow,
    IngestionResult,
    MarketRateInput,
    MarketRateRow,
    RowRejectedError,
)
from app.ingestion.validation import UnitRate, convert_to_unit_price
from app.market.history import store_rate_points
from app.market.models import BankRateRecord, BankRecord, MarketRateRecord
from app.market.prices import calculate_mid
from app.market.realtime import RatesChanged
from app.market.schemas import MarketRate, RatePoint
from app.market.service import list_instruments


def derive_prev_close(rate: UnitRate, stored_rate: MarketRateRecord | None) -> Decimal:
    """Return the last sell price before the Istanbul midnight that precedes `rate`."""
    if stored_rate is None:
        return rate.sell
    if get_istanbul_date(stored_rate.updated_at) < get_istanbul_date(rate.updated_at):
        return stored_rate.sell
    return stored_rate.prev_close


async def apply_market_update(session: AsyncSession, rates: list[MarketRate]) -> None:
    """Run every consequence of the accepted `rates` in the transaction that stores them."""
    points = [
        RatePoint(
            instrument_code=rate.instrument_code,
            ts=rate.updated_at,
            mid=calculate_mid(rate.buy, rate.sell),
        )
        for rate in rates
    ]
    await store_rate_points(session, points)
    publish_after_commit(session, RatesChanged(rates))
    instruments = {instrument.code: instrument for instrument in await list_instruments(session)}
    await evaluate_alarms(session, rates, instruments)
    await detect_spikes(session, points, instruments)


async def ingest_rates(
    session: AsyncSession, rows: Sequence[MarketRateRow], skip_deviation_check: bool = False
) -> IngestionResult:
    # Serialises batches, so that each one is validated against the previous one's result.
    await acquire_advisory_lock(session, "ingest_rates")
    validator = await BatchValidator.load_state(session, skip_deviation_check)
    records = {
        record.instrument_code: record for record in await session.exec(select(MarketRateRecord))
    }
    accepted_rates: list[MarketRate] = []

    async def store_row(row: MarketRateInput) -> None:
        prev_close = None
        if row.prev_close is not None:
            prev_close = convert_to_unit_price("prevClose", row.prev_close, row.unit_count)
        record = records.get(row.instrument_code)
        rate = await validator.validate_row(row, record)
        values = vars(rate) | {"prev_close": prev_close or derive_prev_close(rate, record)}
        record = (
            record.sqlmodel_update(values) if record else MarketRateRecord.model_validate(values)
        )
        records[rate.instrument_code] = record
        session.add(record)
        accepted_rates.append(MarketRate.from_record(record))

    result = await validator.process_rows(rows, store_row)
    if accepted_rates:
        await apply_market_update(session, accepted_rates)
    return result


async def ingest_bank_rates(
    session: AsyncSession, rows: Sequence[BankRateRow], skip_deviation_check: bool = False
) -> IngestionResult:
    await acquire_advisory_lock(session, "ingest_bank_rates")
    validator = await BatchValidator.load_state(session, skip_deviation_check)
    bank_codes = set(await session.exec(select(BankRecord.code)))
    records = {
        (record.bank_code, record.instrument_code): record
        for record in await session.exec(select(BankRateRecord))
    }

    async def store_row(row: BankRateInput) -> None:
        if row.bank_code not in bank_codes:
            raise RowRejectedError(
                RejectionReason.UNKNOWN_BANK, f"bankCode {row.bank_code!r} is not in the catalogue"
            )
        record = records.get((row.bank_code, row.instrument_code))
        values = vars(await validator.validate_row(row, record)) | {"bank_code": row.bank_code}
        record = record.sqlmodel_update(values) if record else BankRateRecord.model_validate(values)
        records[row.bank_code, row.instrument_code] = record
        session.add(record)

    return await validator.process_rows(rows, store_row)
