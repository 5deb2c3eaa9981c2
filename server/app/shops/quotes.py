"""Effective quotes: derived from the autopilot rule where one applies, otherwise as typed."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.market.models import InstrumentKind, InstrumentRecord
from app.market.prices import round_to_displayed_price
from app.market.schemas import MarketRate
from app.market.service import get_instrument, load_market_snapshot
from app.shops.models import AutopilotRuleRecord, ManualQuoteRecord, ShopRecord, ShopStatus
from app.shops.schemas import QuoteSource, ShopQuote
from app.shops.service import get_active_shop

IS_RULE_APPLIED = and_(ShopRecord.autopilot, AutopilotRuleRecord.enabled)


def calculate_autopilot_prices(
    rate: MarketRate, kind: InstrumentKind, buy_margin_pct: Decimal, sell_margin_pct: Decimal
) -> tuple[Decimal, Decimal]:
    return (
        round_to_displayed_price(rate.buy * (1 - buy_margin_pct / 100), kind),
        round_to_displayed_price(rate.sell * (1 + sell_margin_pct / 100), kind),
    )


def is_crossed(buy: Decimal, sell: Decimal) -> bool:
    return buy >= sell


async def list_autopilot_quotes(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[ShopQuote]:
    """Omits rules whose instrument has no rate and rules whose prices cross."""
    market = await load_market_snapshot(session)
    rule = AutopilotRuleRecord
    # Columns instead of entities: this runs every second for every shop of a hot instrument.
    rows = await session.exec(
        select(
            col(rule.shop_id),
            col(rule.instrument_code),
            col(rule.buy_margin_pct),
            col(rule.sell_margin_pct),
        )
        .join(ShopRecord)
        .join(InstrumentRecord)
        .where(IS_RULE_APPLIED, col(rule.instrument_code).in_(market.rates), *conditions)
    )
    quotes = []
    for shop_id, code, buy_margin_pct, sell_margin_pct in rows:
        rate = market.rates[code]
        buy, sell = calculate_autopilot_prices(
            rate, market.get_kind(code), buy_margin_pct, sell_margin_pct
        )
        if not is_crossed(buy, sell):
            quotes.append(
                ShopQuote(
                    shop_id=shop_id,
                    instrument_code=code,
                    buy=buy,
                    sell=sell,
                    source=QuoteSource.AUTOPILOT,
                    # The rate's timestamp, so that a silent feed cannot keep the quote fresh.
                    updated_at=rate.updated_at,
                )
            )
    return quotes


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
