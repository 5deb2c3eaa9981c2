from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self

from pydantic import Field, StringConstraints

from app.core.localization import LocalizedText
from app.core.schemas import ApiModel, JsonDecimal
from app.market.models import InstrumentKind, InstrumentUnit, MarketRateRecord
from app.market.prices import MAX_PRICE, MIN_PRICE, calculate_change_pct, round_decimal

# An instrument code or a bank code, in either letter case.
CatalogueCode = Annotated[str, StringConstraints(to_upper=True, pattern=r"^[A-Za-z0-9_]{1,32}$")]


PriceInput = Annotated[JsonDecimal, Field(ge=MIN_PRICE, le=MAX_PRICE)]


class Instrument(ApiModel):
    code: str
    kind: InstrumentKind
    unit: InstrumentUnit
    name_tr: str
    name_en: str
    order: int
    weight_grams: float | None
    karat: int | None

    @property
    def name(self) -> LocalizedText:
        return LocalizedText(tr=self.name_tr, en=self.name_en)


class MarketRate(ApiModel):
    instrument_code: str
    buy: JsonDecimal
    sell: JsonDecimal
    prev_close: JsonDecimal
    change_pct: JsonDecimal
    updated_at: datetime

    @classmethod
    def from_record(cls, record: MarketRateRecord) -> Self:
        change_pct = round_decimal(calculate_change_pct(record.sell, record.prev_close), 2)
        return cls(**record.model_dump(), change_pct=change_pct)


class HistoryRange(StrEnum):
    FOUR_HOURS = "4H"
    DAY = "1D"
    WEEK = "1W"
    MONTH = "1M"
    QUARTER = "3M"
    YEAR = "1Y"


class RatePoint(ApiModel):
    instrument_code: str
    ts: datetime
    mid: JsonDecimal


class BankRate(ApiModel):
    """`buy`, `sell` and `updatedAt` are null where the bank has no rate for the instrument."""

    bank_code: str
    bank_name: str
    instrument_code: str
    buy: JsonDecimal | None
    sell: JsonDecimal | None
    updated_at: datetime | None
