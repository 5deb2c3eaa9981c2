from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ARRAY, Column, Numeric
from sqlmodel import Field, SQLModel

from app.core.columns import create_enum_field

MARKET_SOURCE_CODE = "MARKET"


class RejectionReason(StrEnum):
    MALFORMED_ROW = "malformed_row"
    UNKNOWN_INSTRUMENT = "unknown_instrument"
    UNKNOWN_BANK = "unknown_bank"
    INVALID_PRICE = "invalid_price"
    BUY_ABOVE_SELL = "buy_above_sell"
    DUPLICATE_TIMESTAMP = "duplicate_timestamp"
    OUTDATED_TIMESTAMP = "outdated_timestamp"
    FUTURE_TIMESTAMP = "future_timestamp"
    OUTLIER = "outlier"


class RateSeriesKey(SQLModel):
    # A bank code, or MARKET_SOURCE_CODE.
    source_code: str = Field(primary_key=True)
    instrument_code: str = Field(primary_key=True, foreign_key="instrument.code")


class RateRejectionRecord(RateSeriesKey, table=True):
    """The most recent rejected row of a series, for the operator's diagnosis."""

    __tablename__ = "rate_rejection"

    reason: RejectionReason = create_enum_field(RejectionReason)
    detail: str
    rejected_at: datetime


class OutlierStreakRecord(RateSeriesKey, table=True):
    """The consecutive outliers of a series since its last accepted row."""

    __tablename__ = "outlier_streak"

    mids: list[Decimal] = Field(sa_column=Column(ARRAY(Numeric(18, 6)), nullable=False))
    # Feed timestamp of the newest outlier, so that a replayed row is not counted again.
    updated_at: datetime
