from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlmodel import Field, SQLModel

from app.core.columns import create_enum_field, create_price_field


class InstrumentKind(StrEnum):
    CURRENCY = "currency"
    GOLD = "gold"


class InstrumentUnit(StrEnum):
    UNIT = "unit"
    GRAM = "gram"
    PIECE = "piece"
    OUNCE = "ounce"


class InstrumentRecord(SQLModel, table=True):
    __tablename__ = "instrument"

    code: str = Field(primary_key=True)
    kind: InstrumentKind = create_enum_field(InstrumentKind)
    unit: InstrumentUnit = create_enum_field(InstrumentUnit)
    name_tr: str
    name_en: str
    order: int
    weight_grams: float | None = None
    karat: int | None = None


class MarketRateRecord(SQLModel, table=True):
    __tablename__ = "market_rate"

    instrument_code: str = Field(primary_key=True, foreign_key="instrument.code")
    buy: Decimal = create_price_field()
    sell: Decimal = create_price_field()
    prev_close: Decimal = create_price_field()
    updated_at: datetime


class RatePointRecord(SQLModel, table=True):
    __tablename__ = "rate_point"

    instrument_code: str = Field(primary_key=True, foreign_key="instrument.code")
    ts: datetime = Field(primary_key=True)
    mid: Decimal = create_price_field()


class BankRecord(SQLModel, table=True):
    __tablename__ = "bank"

    code: str = Field(primary_key=True)
    name: str
    order: int


class BankRateRecord(SQLModel, table=True):
    __tablename__ = "bank_rate"

    instrument_code: str = Field(primary_key=True, foreign_key="instrument.code")
    bank_code: str = Field(primary_key=True, foreign_key="bank.code")
    buy: Decimal = create_price_field()
    sell: Decimal = create_price_field()
    updated_at: datetime
