"""Validation and storage of the quotes that an owner types."""

from decimal import ROUND_CEILING, ROUND_FLOOR, Decimal

from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.database import upsert_rows
from app.core.errors import InvalidRequestError
from app.core.localization import LocalizedText
from app.market.models import InstrumentKind
from app.market.prices import format_price, round_to_displayed_price
from app.market.schemas import MarketRate
from app.market.service import load_market_snapshot
from app.shops.models import AutopilotRuleRecord, ManualQuoteRecord, ShopRecord
from app.shops.owner_schemas import QuoteInput
from app.shops.quotes import is_crossed

MAX_MARKET_DEVIATION = Decimal("0.10")

CROSSED_MESSAGE = LocalizedText(
    tr="Alış fiyatı satış fiyatından düşük olmalı.",
    en="The buy price must be below the sell price.",
)
BUY_RANGE_MESSAGE = LocalizedText(
    tr="Alış fiyatı {low} ile {high} arasında olmalı.",
    en="The buy price must be from {low} to {high}.",
)
SELL_RANGE_MESSAGE = LocalizedText(
    tr="Satış fiyatı {low} ile {high} arasında olmalı.",
    en="The sell price must be from {low} to {high}.",
)


class InvalidQuotesError(InvalidRequestError):
    """`fields` is keyed by instrument code."""

    code = "invalid_quotes"
    message = LocalizedText(
        tr="Hiçbir değişiklik kaydedilmedi. İşaretli satırları düzeltin.",
        en="Nothing was saved. Correct the marked rows.",
    )


def find_quote_error(
    quote: ManualQuoteRecord, rate: MarketRate | None, kind: InstrumentKind
) -> LocalizedText | None:
    if is_crossed(quote.buy, quote.sell):
        return CROSSED_MESSAGE
    if rate is None:
        return None
    for price, market_price, message in (
        (quote.buy, rate.buy, BUY_RANGE_MESSAGE),
        (quote.sell, rate.sell, SELL_RANGE_MESSAGE),
    ):
        # Rounded inwards to the precision of `price`, so that both stated limits are accepted.
        low = (market_price * (1 - MAX_MARKET_DEVIATION)).quantize(price, ROUND_CEILING)
        high = (market_price * (1 + MAX_MARKET_DEVIATION)).quantize(price, ROUND_FLOOR)
        if not low <= price <= high:
            return message.fill_placeholders(
                low=format_price(low, kind), high=format_price(high, kind)
            )
    return None


async def disable_autopilot_rules(
    session: AsyncSession, shop: ShopRecord, instrument_codes: list[str]
) -> None:
    await session.exec(
        update(AutopilotRuleRecord)
        .filter_by(shop_id=shop.id)
        .where(col(AutopilotRuleRecord.instrument_code).in_(instrument_codes))
        .values(enabled=False)
    )


async def save_manual_quotes(
    session: AsyncSession, shop: ShopRecord, inputs: list[QuoteInput]
) -> None:
    """Store all of `inputs`, or raise and store none."""
    market = await load_market_snapshot(session)
    errors = {}
    rows_by_code = {}
    for quote_input in inputs:
        code = quote_input.instrument_code
        kind = market.get_kind(code)
        quote = ManualQuoteRecord(
            shop_id=shop.id,
            instrument_code=code,
            buy=round_to_displayed_price(quote_input.buy, kind),
            sell=round_to_displayed_price(quote_input.sell, kind),
            updated_at=get_current_time(),
        )
        if error := find_quote_error(quote, market.rates.get(code), kind):
            errors[code] = error
        rows_by_code[code] = quote.model_dump()
    if errors:
        raise InvalidQuotesError(errors)
    await upsert_rows(session, ManualQuoteRecord, list(rows_by_code.values()))
    await disable_autopilot_rules(session, shop, list(rows_by_code))


async def withdraw_quote(session: AsyncSession, shop: ShopRecord, instrument_code: str) -> None:
    await session.exec(
        delete(ManualQuoteRecord).filter_by(shop_id=shop.id, instrument_code=instrument_code)
    )
    await disable_autopilot_rules(session, shop, [instrument_code])
