from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.auth.models import DevicePlatform
from app.core.columns import create_enum_field


class PushEnvironment(StrEnum):
    PRODUCTION = "production"
    # APNs has a separate host for the tokens of development builds.
    SANDBOX = "sandbox"


class PushTokenRecord(SQLModel, table=True):
    """A token belongs to a device. It reaches an account only through that device's session."""

    __tablename__ = "push_token"

    device_id: UUID = Field(primary_key=True, foreign_key="device.id", ondelete="CASCADE")
    token: str = Field(index=True)
    platform: DevicePlatform = create_enum_field(DevicePlatform)
    environment: PushEnvironment = create_enum_field(PushEnvironment)


class PushOutboxRecord(SQLModel, table=True):
    """One undelivered push. It has no foreign keys, so a sign-out cannot fail an ingestion."""

    __tablename__ = "push_outbox"

    id: UUID = Field(primary_key=True)
    device_id: UUID
    # Set for an account's push, which is discarded if this session has ended by delivery.
    session_id: UUID | None
    title: str
    body: str
    instrument_code: str
    collapse_id: str
    created_at: datetime
    attempt_count: int
    next_attempt_at: datetime = Field(index=True)
