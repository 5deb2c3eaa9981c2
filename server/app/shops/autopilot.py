"""An owner's autopilot settings."""

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import upsert_rows
from app.market.service import load_market_snapshot
from app.shops.manual_quotes import CROSSED_MESSAGE, InvalidQuotesError
from app.shops.models import AutopilotRuleRecord, ManualQuoteRecord, ShopRecord
from app.shops.owner_schemas import AutopilotInput, AutopilotPreview, AutopilotRule
from app.shops.quotes import calculate_autopilot_prices, is_crossed, list_autopilot_quotes


async def list_autopilot_rules(session: AsyncSession, shop: ShopRecord) -> list[AutopilotRule]:
    records = await session.exec(
        select(AutopilotRuleRecord)
        .filter_by(shop_id=shop.id)
        .order_by(AutopilotRuleRecord.instrument_code)
    )
    return [AutopilotRule.model_validate(record) for record in records]


def get_applied_codes(shop: ShopRecord, rules: list[AutopilotRule]) -> set[str]:
    return {rule.instrument_code for rule in rules if shop.autopilot and rule.enabled}


async def preview_rules(
    session: AsyncSession, rules: list[AutopilotRule]
) -> list[AutopilotPreview]:
    """Omits the rules that are disabled or whose instrument has no rate."""
    market = await load_market_snapshot(session)
    previews = []
    for rule in rules:
        kind = market.get_kind(rule.instrument_code)
        rate = market.rates.get(rule.instrument_code)
        if rate and rule.enabled:
            buy, sell = calculate_autopilot_prices(
                rate, kind, rule.buy_margin_pct, rule.sell_margin_pct
            )
            previews.append(
                AutopilotPreview(
                    instrument_code=rule.instrument_code,
                    buy=buy,
                    sell=sell,
                    is_crossed=is_crossed(buy, sell),
                )
            )
    return previews


async def save_autopilot(session: AsyncSession, shop: ShopRecord, settings: AutopilotInput) -> None:
    previews = await preview_rules(session, settings.rules)
    if errors := {
        preview.instrument_code: CROSSED_MESSAGE for preview in previews if preview.is_crossed
    }:
        raise InvalidQuotesError(errors)

    previous_quotes = await list_autopilot_quotes(session, col(ShopRecord.id) == shop.id)
    shop.autopilot = settings.autopilot
    await upsert_rows(
        session, AutopilotRuleRecord, [dict(rule, shop_id=shop.id) for rule in settings.rules]
    )
    applied_codes = get_applied_codes(shop, await list_autopilot_rules(session, shop))

    # An overridden manual quote must not reappear later.
    await session.exec(
        delete(ManualQuoteRecord)
        .filter_by(shop_id=shop.id)
        .where(col(ManualQuoteRecord.instrument_code).in_(applied_codes))
    )
    for quote in previous_quotes:
        if quote.instrument_code not in applied_codes:
            await session.merge(ManualQuoteRecord.model_validate(quote))
