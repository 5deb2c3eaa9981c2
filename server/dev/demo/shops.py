"""Fictional shops with their autopilot rules and typed quotes."""

import math
from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal
from itertools import cycle, product
from random import Random
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.market.models import InstrumentKind
from app.market.schemas import Instrument
from app.market.service import list_instruments, list_rates
from app.shops.models import (
    AutopilotRuleRecord,
    ManualQuoteRecord,
    ShopRecord,
    ShopStatus,
    ShopType,
)
from app.shops.quotes import calculate_autopilot_prices
from dev.demo.districts import SHOPPING_DISTRICTS, ShoppingDistrict

METERS_PER_DEGREE = 111_320
EXCHANGE_SHARE = 0.56
AUTOPILOT_SHARE = 0.92
NAME_WORDS = """
    Lale Çınar Martı Erguvan Yakamoz Poyraz Lodos Manolya Defne Sedef Mercan Zümrüt Yakut Firuze
    Kehribar Safir Akasya Ihlamur Servi Meltem Fener Pusula Kervan Şafak Mehtap Ufuk Pınar Turna
    Kumru Leylak Sümbül Nergis Menekşe Ardıç Sedir Ladin Kandil Çini Ebru Telkari Revak Kubbe
"""
NAME_SUFFIXES = {
    ShopType.EXCHANGE: ("Döviz", "Han Döviz", "Döviz Bürosu", "Exchange"),
    ShopType.JEWELER: ("Kuyumculuk", "Sarrafiye", "Mücevherat"),
}
# (open, close, closed days)
SCHEDULES: tuple[tuple[str, str, set[int]], ...] = (
    ("08:30", "19:00", {6}),
    ("09:00", "19:30", {6}),
    ("09:00", "18:00", {5, 6}),
    ("10:00", "22:00", set()),
    ("08:00", "23:30", set()),
    ("09:00", "02:00", set()),
    ("00:00", "00:00", set()),
)
ALWAYS_QUOTED_CODES = {"USD", "EUR", "GBP", "GRAM_GOLD", "QUARTER_GOLD", "HALF_GOLD", "FULL_GOLD"}
MARGIN_RANGE_PCT = {ShopType.EXCHANGE: (-0.02, 0.3), ShopType.JEWELER: (0.25, 0.85)}


def create_weekly_hours(
    open_time: str, close_time: str, closed_days: set[int]
) -> list[dict[str, Any]]:
    return [
        {"day": day, "open": open_time, "close": close_time, "closed": day in closed_days}
        for day in range(7)
    ]


def generate_names(random: Random, shop_type: ShopType) -> Iterator[str]:
    names = [" ".join(parts) for parts in product(NAME_WORDS.split(), NAME_SUFFIXES[shop_type])]
    random.shuffle(names)
    return cycle(names)


def generate_shop(
    random: Random, district: ShoppingDistrict, shop_type: ShopType, name: str
) -> ShopRecord:
    offset_degrees = district.radius_meters * math.sqrt(random.random()) / METERS_PER_DEGREE
    bearing = random.uniform(0, math.tau)
    lng_scale = math.cos(math.radians(district.lat))
    subscriber_number = f"000{random.randrange(10_000):04}"
    return ShopRecord(
        id=UUID(int=random.getrandbits(128), version=4),
        type=shop_type,
        name=name,
        address=f"{district.street} No: {random.randint(1, 140)}, {district.area}",
        lat=round(district.lat + offset_degrees * math.cos(bearing), 6),
        lng=round(district.lng + offset_degrees * math.sin(bearing) / lng_scale, 6),
        side=district.side,
        # No Turkish landline starts with 0 after its area code, and no operator has 500.
        phone=f"+90212{subscriber_number}",
        whatsapp=f"+90500{subscriber_number}" if random.random() < 0.8 else None,
        hours=create_weekly_hours(*random.choice(SCHEDULES)),
        status=ShopStatus.ACTIVE,
        autopilot=random.random() < AUTOPILOT_SHARE,
    )


def generate_shops(random: Random, shop_count_factor: int) -> Iterator[ShopRecord]:
    names = {shop_type: generate_names(random, shop_type) for shop_type in ShopType}
    for district in SHOPPING_DISTRICTS:
        for _ in range(district.shop_count * shop_count_factor):
            shop_type = ShopType.EXCHANGE if random.random() < EXCHANGE_SHARE else ShopType.JEWELER
            yield generate_shop(random, district, shop_type, next(names[shop_type]))


def is_quoted(random: Random, shop: ShopRecord, instrument: Instrument) -> bool:
    traded_kind = InstrumentKind.GOLD if shop.type is ShopType.JEWELER else InstrumentKind.CURRENCY
    return instrument.kind is traded_kind and (
        instrument.code in ALWAYS_QUOTED_CODES or random.random() < 0.65
    )


def generate_margin_pct(random: Random, shop: ShopRecord) -> Decimal:
    low, high = MARGIN_RANGE_PCT[shop.type]
    return Decimal(f"{random.triangular(low, high):.2f}")


async def load_shops(session: AsyncSession, shop_count_factor: int = 1) -> None:
    """Requires the starting rates. `shop_count_factor` multiplies every district's shops."""
    random = Random("shops")
    instruments = await list_instruments(session)
    rates = {rate.instrument_code: rate for rate in await list_rates(session)}
    shops = list(generate_shops(random, shop_count_factor))
    session.add_all(shops)
    await session.flush()

    for shop in shops:
        manual_quote_age = timedelta(minutes=random.randint(2, 70))
        for instrument in instruments:
            if not is_quoted(random, shop, instrument):
                continue
            rule = AutopilotRuleRecord(
                shop_id=shop.id,
                instrument_code=instrument.code,
                buy_margin_pct=generate_margin_pct(random, shop),
                sell_margin_pct=generate_margin_pct(random, shop),
            )
            if shop.autopilot:
                session.add(rule)
            else:
                rate = rates[instrument.code]
                buy, sell = calculate_autopilot_prices(
                    rate, instrument.kind, rule.buy_margin_pct, rule.sell_margin_pct
                )
                session.add(
                    ManualQuoteRecord(
                        shop_id=shop.id,
                        instrument_code=instrument.code,
                        buy=buy,
                        sell=sell,
                        updated_at=rate.updated_at - manual_quote_age,
                    )
                )
