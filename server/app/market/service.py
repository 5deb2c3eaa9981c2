"""Reads of the catalogue and the current market and bank rates."""

from dataclasses import dataclass

from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import NotFoundError
from app.core.localization import LocalizedText
from app.market.models import (
    BankRateRecord,
    BankRecord,
    InstrumentKind,
    InstrumentRecord,
    MarketRateRecord,
)
from app.market.schemas import BankRate, Instrument, MarketRate


class InstrumentNotFoundError(NotFoundError):
    code = "instrument_not_found"
    message = LocalizedText(
        tr="Bu döviz veya altın türü bulunamadı.", en="That currency or gold type is not listed."
    )


async def get_instrument(session: AsyncSession, instrument_code: str) -> InstrumentRecord:
    instrument = await session.get(InstrumentRecord, instrument_code)
    if instrument is None:
        raise InstrumentNotFoundError
    return instrument


async def list_instruments(session: AsyncSession) -> list[Instrument]:
    records = await session.exec(select(InstrumentRecord).order_by(col(InstrumentRecord.order)))
    return [Instrument.model_validate(record) for record in records]


async def list_rates(session: AsyncSession) -> list[MarketRate]:
    records = await session.exec(
        select(MarketRateRecord).join(InstrumentRecord).order_by(col(InstrumentRecord.order))
    )
    return [MarketRate.from_record(record) for record in records]


@dataclass(frozen=True)
class MarketSnapshot:
    """The catalogue and the current rates, by instrument code."""

    kinds: dict[str, InstrumentKind]
    rates: dict[str, MarketRate]

    def get_kind(self, instrument_code: str) -> InstrumentKind:
        if instrument_code not in self.kinds:
            raise InstrumentNotFoundError
        return self.kinds[instrument_code]


async def load_market_snapshot(session: AsyncSession) -> MarketSnapshot:
    return MarketSnapshot(
        kinds={instrument.code: instrument.kind for instrument in await list_instruments(session)},
        rates={rate.instrument_code: rate for rate in await list_rates(session)},
    )


async def list_bank_rates(session: AsyncSession, instrument_code: str) -> list[BankRate]:
    instrument = await get_instrument(session, instrument_code)
    rows = await session.exec(
        select(
            BankRecord,
            col(BankRateRecord.buy),
            col(BankRateRecord.sell),
            col(BankRateRecord.updated_at),
        )
        .outerjoin(
            BankRateRecord,
            and_(
                BankRateRecord.bank_code == BankRecord.code,
                BankRateRecord.instrument_code == instrument.code,
            ),
        )
        .order_by(col(BankRecord.order))
    )
    return [
        BankRate(
            bank_code=bank.code,
            bank_name=bank.name,
            instrument_code=instrument.code,
            buy=buy,
            sell=sell,
            updated_at=updated_at,
        )
        for bank, buy, sell, updated_at in rows
    ]
