from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.core.clock import get_current_time
from app.core.columns import create_enum_field, create_json_list_field, create_price_field


class ShopType(StrEnum):
    EXCHANGE = "exchange"
    JEWELER = "jeweler"


class CitySide(StrEnum):
    EUROPEAN = "european"
    ANATOLIAN = "anatolian"


class ShopStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    SUSPENDED = "suspended"


class ShopRecord(SQLModel, table=True):
    __tablename__ = "shop"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_id: UUID | None = Field(default=None, foreign_key="app_user.id", unique=True, index=True)
    type: ShopType = create_enum_field(ShopType)
    name: str
    address: str
    lat: float
    lng: float
    side: CitySide = create_enum_field(CitySide)
    phone: str
    whatsapp: str | None = None
    # Seven serialised `DayHours`, Monday first.
    hours: list[dict[str, Any]] = create_json_list_field()
    # URL paths in display order, relative to the API origin.
    photos: list[str] = create_json_list_field()
    status: ShopStatus = create_enum_field(ShopStatus, default=ShopStatus.PENDING)
    # The moderator's reason for a suspension, shown to the owner.
    status_reason: str | None = None
    autopilot: bool = False
    created_at: datetime = Field(default_factory=get_current_time)


class ShopInstrumentKey(SQLModel):
    instrument_code: str = Field(primary_key=True, foreign_key="instrument.code")
    shop_id: UUID = Field(primary_key=True, foreign_key="shop.id", index=True)


class ManualQuoteRecord(ShopInstrumentKey, table=True):
    """A typed quote. Autopilot quotes have no row: they are derived when read."""

    __tablename__ = "manual_quote"

    buy: Decimal = create_price_field()
    sell: Decimal = create_price_field()
    updated_at: datetime


class AutopilotRuleRecord(ShopInstrumentKey, table=True):
    """Applies while both `enabled` and the shop's `autopilot` master switch are true."""

    __tablename__ = "autopilot_rule"

    buy_margin_pct: Decimal = Field(max_digits=5, decimal_places=2)
    sell_margin_pct: Decimal = Field(max_digits=5, decimal_places=2)
    enabled: bool = True


class ModerationAction(StrEnum):
    APPROVE = "approve"
    SUSPEND = "suspend"
    REINSTATE = "reinstate"
    CORRECT = "correct"


class ModerationLogRecord(SQLModel, table=True):
    __tablename__ = "moderation_log"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    shop_id: UUID = Field(foreign_key="shop.id", index=True)
    moderator_id: UUID = Field(foreign_key="app_user.id")
    action: ModerationAction = create_enum_field(ModerationAction)
    detail: str | None
    created_at: datetime = Field(default_factory=get_current_time)
