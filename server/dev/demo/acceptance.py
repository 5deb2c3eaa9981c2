"""A small, fixed data set with the values of the acceptance checks."""

from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.shops.models import CitySide, ManualQuoteRecord, ShopRecord, ShopStatus, ShopType
from dev.demo.shops import create_weekly_hours


class FixedShop(NamedTuple):
    name: str
    type: ShopType
    address: str
    lat: float
    lng: float
    side: CitySide
    # (buy, sell) by instrument code.
    prices: dict[str, tuple[str, str]]
    quote_age: timedelta = timedelta()


FIXED_SHOPS = (
    FixedShop(
        "Lale Döviz",
        ShopType.EXCHANGE,
        "Kapalıçarşı, Fatih",
        41.0106,
        28.9681,
        CitySide.EUROPEAN,
        {"USD": ("33.95", "34.10"), "EUR": ("36.80", "37.00")},
    ),
    FixedShop(
        "Galata Döviz",
        ShopType.EXCHANGE,
        "İstiklal Caddesi, Beyoğlu",
        41.0345,
        28.9795,
        CitySide.EUROPEAN,
        {"USD": ("33.90", "34.05"), "EUR": ("36.75", "37.055")},
    ),
    FixedShop(
        "Çınar Döviz",
        ShopType.EXCHANGE,
        "Bahariye Caddesi, Kadıköy",
        40.9890,
        29.0285,
        CitySide.ANATOLIAN,
        {"USD": ("34.00", "34.20"), "EUR": ("36.70", "37.30")},
    ),
    FixedShop(
        "Martı Döviz",
        ShopType.EXCHANGE,
        "Ordu Caddesi, Fatih",
        41.0095,
        28.9465,
        CitySide.EUROPEAN,
        {"EUR": ("36.85", "36.90"), "GBP": ("43.60", "44.00")},
        timedelta(minutes=47),
    ),
    FixedShop(
        "Erguvan Kuyumculuk",
        ShopType.JEWELER,
        "Hakimiyeti Milliye Caddesi, Üsküdar",
        41.0232,
        29.0168,
        CitySide.ANATOLIAN,
        {"QUARTER_GOLD": ("4820", "4900"), "BRACELET_22K": ("2740", "2810")},
    ),
    FixedShop(
        "Sedef Kuyumculuk",
        ShopType.JEWELER,
        "Rumeli Caddesi, Şişli",
        41.0525,
        28.9900,
        CitySide.EUROPEAN,
        {"QUARTER_GOLD": ("4810", "4920"), "BRACELET_22K": ("2750", "2800")},
    ),
    FixedShop(
        "Mercan Sarrafiye",
        ShopType.JEWELER,
        "Tahtakale Caddesi, Fatih",
        41.0158,
        28.9688,
        CitySide.EUROPEAN,
        {"QUARTER_GOLD": ("4830", "4890"), "GRAM_GOLD": ("2962.20", "2995.40")},
    ),
)


async def load_fixed_shops(session: AsyncSession) -> None:
    for shop_number, fixed_shop in enumerate(FIXED_SHOPS, start=1):
        shop = ShopRecord.model_validate(
            fixed_shop._asdict(),
            update={
                "id": UUID(int=shop_number, version=4),
                "phone": f"+90212000000{shop_number}",
                "whatsapp": f"+90500000000{shop_number}",
                # Always open, so that no test depends on the hour at which it runs.
                "hours": create_weekly_hours("00:00", "00:00", set()),
                "status": ShopStatus.ACTIVE,
            },
        )
        session.add(shop)
        await session.flush()
        session.add_all(
            ManualQuoteRecord(
                shop_id=shop.id,
                instrument_code=code,
                buy=Decimal(buy),
                sell=Decimal(sell),
                updated_at=get_current_time() - fixed_shop.quote_age,
            )
            for code, (buy, sell) in fixed_shop.prices.items()
        )
