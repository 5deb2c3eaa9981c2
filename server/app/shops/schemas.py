from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from app.core.schemas import ApiModel, JsonDecimal
from app.shops.models import CitySide, ShopType

TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class DayHours(ApiModel):
    """Istanbul time. `close` before `open` runs past midnight; equal times mean 24 hours."""

    day: int = Field(ge=0, le=6, description="0 is Monday.")
    open: TimeOfDay
    close: TimeOfDay
    closed: bool


class Shop(ApiModel):
    """The public view of an active shop."""

    id: UUID
    type: ShopType
    name: str
    address: str
    lat: float
    lng: float
    side: CitySide
    phone: str
    whatsapp: str | None
    hours: list[DayHours]
    photos: list[str] = Field(description="URL paths, relative to the API origin.")


class QuoteSource(StrEnum):
    MANUAL = "manual"
    AUTOPILOT = "autopilot"


class ShopQuote(ApiModel):
    shop_id: UUID
    instrument_code: str
    buy: JsonDecimal
    sell: JsonDecimal
    source: QuoteSource
    updated_at: datetime


class QuoteUpdate(ApiModel):
    """The complete quote list of a room, which replaces the client's copy."""

    room: str
    quotes: list[ShopQuote]
