from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel, text

from app.core.columns import create_enum_field, create_price_field


class PriceSide(StrEnum):
    BUY = "buy"
    SELL = "sell"


class AlarmDirection(StrEnum):
    ABOVE = "above"
    BELOW = "below"


class AlarmState(StrEnum):
    ACTIVE = "active"
    TRIGGERED = "triggered"
    PAUSED = "paused"
    # A tombstone, which keeps an older offline edit from restoring the alarm.
    DELETED = "deleted"


class AlarmRecord(SQLModel, table=True):
    __tablename__ = "alarm"
    __table_args__ = (
        Index(
            "ix_alarm_active",
            "instrument_code",
            "side",
            "direction",
            "target",
            postgresql_where=text("state = 'active'"),
        ),
    )

    id: UUID = Field(primary_key=True)
    # `Caller.owner_id`: a user, or a guest's device.
    owner_id: UUID = Field(index=True)
    instrument_code: str = Field(foreign_key="instrument.code")
    side: PriceSide = create_enum_field(PriceSide)
    direction: AlarmDirection = create_enum_field(AlarmDirection)
    target: Decimal = create_price_field()
    state: AlarmState = create_enum_field(AlarmState)
    triggered_at: datetime | None = None
    updated_at: datetime


class SpikeSubscriptionRecord(SQLModel, table=True):
    """A row exists only while the subscription is enabled."""

    __tablename__ = "spike_subscription"

    owner_id: UUID = Field(primary_key=True)
    instrument_code: str = Field(primary_key=True, foreign_key="instrument.code", index=True)


class SpikeCooldownRecord(SQLModel, table=True):
    __tablename__ = "spike_cooldown"

    instrument_code: str = Field(primary_key=True, foreign_key="instrument.code")
    expires_at: datetime
