from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from app.alarms.models import AlarmDirection, AlarmState, PriceSide
from app.core.clock import MIN_TIMESTAMP
from app.core.schemas import ApiModel
from app.market.schemas import CatalogueCode, PriceInput


class AlarmInput(ApiModel):
    instrument_code: CatalogueCode
    side: PriceSide
    direction: AlarmDirection
    target: PriceInput
    state: AlarmState
    updated_at: AwareDatetime = Field(ge=MIN_TIMESTAMP, description="Server time of the edit.")


class Alarm(AlarmInput):
    id: UUID
    triggered_at: datetime | None


class SpikeSubscriptionInput(ApiModel):
    enabled: bool


class SpikeSubscription(SpikeSubscriptionInput):
    instrument_code: str
