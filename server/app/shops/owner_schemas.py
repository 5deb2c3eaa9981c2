"""What a shop's owner sends and sees."""

from contextlib import suppress
from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, Field, StringConstraints

from app.core.errors import LocalizedValueError
from app.core.localization import LocalizedText
from app.core.schemas import ApiModel, JsonDecimal, SingleLineText
from app.market.prices import round_decimal
from app.market.schemas import CatalogueCode, PriceInput
from app.shops.models import ShopStatus, ShopType
from app.shops.schemas import DayHours, Shop, ShopQuote

MAX_PHOTO_COUNT = 8
INVALID_PHONE_MESSAGE = LocalizedText(
    tr="Numarayı alan koduyla girin, örneğin 0532 123 45 67.",
    en="Enter the number with its area code, such as 0532 123 45 67.",
)


def normalize_phone_number(typed_number: str) -> str:
    """Return E.164. A number without a country code is Turkish."""
    with suppress(phonenumbers.NumberParseException):
        number = phonenumbers.parse(typed_number, "TR")
        if phonenumbers.is_valid_number(number):
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    raise LocalizedValueError(INVALID_PHONE_MESSAGE)


def sort_weekly_hours(hours: list[DayHours]) -> list[DayHours]:
    if len({day_hours.day for day_hours in hours}) != len(hours):
        raise ValueError("hours must have one entry for each day from 0 to 6")
    return sorted(hours, key=lambda day_hours: day_hours.day)


PhoneNumber = Annotated[
    str, StringConstraints(max_length=32), AfterValidator(normalize_phone_number)
]
WeeklyHours = Annotated[
    list[DayHours], Field(min_length=7, max_length=7), AfterValidator(sort_weekly_hours)
]
MarginPct = Annotated[
    JsonDecimal, Field(ge=-5, le=20), AfterValidator(lambda margin: round_decimal(margin, 2))
]


class Pin(ApiModel):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)


class ShopIdentity(Pin):
    """After approval, only a moderator changes these."""

    name: SingleLineText = Field(min_length=2, max_length=60)
    type: ShopType


class ShopInput(ShopIdentity):
    address: SingleLineText = Field(min_length=5, max_length=200)
    hours: WeeklyHours
    phone: PhoneNumber
    whatsapp: PhoneNumber | None = None


class QuoteInput(ApiModel):
    instrument_code: CatalogueCode
    buy: PriceInput
    sell: PriceInput


class AutopilotRule(ApiModel):
    instrument_code: CatalogueCode
    buy_margin_pct: MarginPct
    sell_margin_pct: MarginPct
    enabled: bool


class AutopilotInput(ApiModel):
    autopilot: bool
    rules: list[AutopilotRule] = Field(
        max_length=64, description="Rules not listed stay as they are."
    )


class AutopilotPreview(ApiModel):
    instrument_code: str
    buy: JsonDecimal
    sell: JsonDecimal
    is_crossed: bool


class OwnerShop(Shop):
    status: ShopStatus
    status_reason: str | None
    autopilot: bool
    quotes: list[ShopQuote]
    rules: list[AutopilotRule]
    withheld_codes: list[str] = Field(
        description="Instruments whose autopilot prices cross, or that have no market rate."
    )
