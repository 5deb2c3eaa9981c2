from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field, SQLModel, text

from app.core.clock import get_current_time
from app.core.columns import create_enum_field
from app.core.localization import Language


class UserRole(StrEnum):
    USER = "user"
    OWNER = "owner"
    MODERATOR = "moderator"


class Theme(StrEnum):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class UserRecord(SQLModel, table=True):
    """Anonymisation sets `email`, `google_subject` and `birth_date` to NULL."""

    __tablename__ = "app_user"
    # Partial, so that the identity of a deleted account can register again at once.
    __table_args__ = tuple(
        Index(f"ix_app_user_{name}", name, unique=True, postgresql_where=text("deleted_at IS NULL"))
        for name in ("email", "google_subject")
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str | None
    google_subject: str | None = None
    role: UserRole = create_enum_field(UserRole, default=UserRole.USER)
    locale: Language = create_enum_field(Language, default=Language.TR)
    theme: Theme = create_enum_field(Theme, default=Theme.SYSTEM)
    # Both are NULL for a moderator whom the operator created with a server command.
    birth_date: date | None = None
    consent_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    deleted_at: datetime | None = None


class DeviceRecord(SQLModel, table=True):
    """One installation of the app."""

    __tablename__ = "device"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    platform: DevicePlatform = create_enum_field(DevicePlatform)
    app_version: str
    language: Language = create_enum_field(Language)
    last_seen_at: datetime = Field(default_factory=get_current_time)


class UserSessionRecord(SQLModel, table=True):
    """A session token is valid only while its row exists, so deleting the row revokes it."""

    __tablename__ = "user_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="app_user.id", index=True)
    device_id: UUID | None = Field(default=None, foreign_key="device.id", index=True)
    last_used_at: datetime = Field(default_factory=get_current_time)
    # The socket that receives this session's private events.
    socket_id: str | None = None


class EmailCodeRecord(SQLModel, table=True):
    __tablename__ = "email_code"

    email_hash: str = Field(primary_key=True)
    code_hash: str
    expires_at: datetime
    failed_attempt_count: int = 0
