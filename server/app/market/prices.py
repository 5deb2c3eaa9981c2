"""Price precision and arithmetic. All rounding is half up."""

from decimal import ROUND_HALF_UP, Decimal

from app.core.localization import LocalizedText, format_number
from app.market.models import InstrumentKind

MIN_PRICE = Decimal("0.0001")
MAX_PRICE = Decimal(1_000_000_000)
STORED_PRICE_DECIMALS = 6
DISPLAYED_PRICE_DECIMALS = {InstrumentKind.CURRENCY: 4, InstrumentKind.GOLD: 2}


def round_decimal(value: Decimal, decimal_count: int) -> Decimal:
    return value.quantize(Decimal(1).scaleb(-decimal_count), ROUND_HALF_UP)


def round_to_displayed_price(price: Decimal, kind: InstrumentKind) -> Decimal:
    return round_decimal(price, DISPLAYED_PRICE_DECIMALS[kind])


def format_price(price: Decimal, kind: InstrumentKind) -> LocalizedText:
    return format_number(round_to_displayed_price(price, kind), DISPLAYED_PRICE_DECIMALS[kind])


def calculate_mid(buy: Decimal, sell: Decimal) -> Decimal:
    return round_decimal((buy + sell) / 2, STORED_PRICE_DECIMALS)


def calculate_change_pct(price: Decimal, reference_price: Decimal) -> Decimal:
    return (price - reference_price) / reference_price * 100
