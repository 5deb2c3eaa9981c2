"""Effective quotes: derived from the autopilot rule where one applies, otherwise as typed."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.market.models import InstrumentKind, InstrumentRecord
from app.market.prices import round_to_displayed_price
from app.market.schemas import MarketRate
from app.market.service import get_instrument, list_rates
from app.shops.models import AutopilotRuleRecord, ManualQuoteRecord, ShopRecord, ShopStatus
from app.shops.schemas import QuoteSource, ShopQuote
from app.shops.service import get_active_shop

IS_RULE_APPLIED = and_(ShopRecord.autopilot, AutopilotRuleRecord.enabled)


def calculate_autopilot_quote(
    rule: AutopilotRuleRecord, rate: MarketRate, kind: InstrumentKind
) -> ShopQuote:
    """The result carries the rate's timestamp, so a silent feed cannot keep it fresh."""
    return ShopQuote(
        shop_id=rule.shop_id,
        instrument_code=rule.instrument_code,
        buy=round_to_displayed_price(rate.buy * (1 - rule.buy_margin_pct / 100), kind),
        sell=round_to_displayed_price(rate.sell * (1 + rule.sell_margin_pct / 100), kind),
        source=QuoteSource.AUTOPILOT,
        updated_at=rate.updated_at,
    )


def is_crossed(buy: Decimal, sell: Decimal) -> bool:
    return buy >= sell


async def list_autopilot_quotes(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[ShopQuote]:
    """Omits rules whose instrument has no rate and rules whose prices cross."""
    rates = {rate.instrument_code: rate for rate in await list_rates(session)}
    rows = await session.exec(
        select(AutopilotRuleRecord, col(InstrumentRecord.kind))
        .join(ShopRecord)
        .join(InstrumentRecord)
        .where(IS_RULE_APPLIED, *conditions)
    )
    quotes = (
        calculate_autopilot_quote(rule, rates[rule.instrument_code], kind)
        for rule, kind in rows
        if rule.instrument_code in rates
    )
    return [quote for quote in quotes if not is_crossed(quote.buy, quote.sell)]


async def list_manual_quotes(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[ShopQuote]:
    """Omits quotes that an autopilot rule overrides."""
    is_overridden = exists().where(
        col(AutopilotRuleRecord.shop_id) == ManualQuoteRecord.shop_id,
        col(AutopilotRuleRecord.instrument_code) == ManualQuoteRecord.instrument_code,
        IS_RULE_APPLIED,
    )
    records = await session.exec(
        select(ManualQuoteRecord)
        .join(ShopRecord)
        .join(InstrumentRecord)
        .where(~is_overridden, *conditions)
    )
    return [ShopQuote(**record.model_dump(), source=QuoteSource.MANUAL) for record in records]


async def list_quotes(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[ShopQuote]:
    """`conditions` may refer to `ShopRecord` and `InstrumentRecord`. Status is not filtered."""
    quotes = [
        *await list_autopilot_quotes(session, *conditions),
        *await list_manual_quotes(session, *conditions),
    ]
    # A stable order keeps the ETag stable.
    return sorted(quotes, key=lambda quote: (quote.shop_id.int, quote.instrument_code))


async def list_instrument_quotes(session: AsyncSession, instrument_code: str) -> list[ShopQuote]:
    instrument = await get_instrument(session, instrument_code)
    return await list_quotes(
        session,
        col(InstrumentRecord.code) == instrument.code,
        col(ShopRecord.status) == ShopStatus.ACTIVE,
    )


async def list_shop_quotes(session: AsyncSession, shop_id: UUID) -> list[ShopQuote]:
    shop = await get_active_shop(session, shop_id)
    return await list_quotes(session, col(ShopRecord.id) == shop.id)
