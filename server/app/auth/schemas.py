from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from app.auth.models import DevicePlatform, Theme, UserRole
from app.core.localization import Language
from app.core.schemas import ApiModel


def normalize_email(email: str) -> str:
    # A Turkish keyboard capitalises i as İ, which str.lower() does not reverse.
    lowercase_email = email.strip().replace("İ", "i").lower()
    return validate_email(
        lowercase_email, check_deliverability=False, allow_smtputf8=False
    ).normalized


EmailAddress = Annotated[str, StringConstraints(max_length=254), AfterValidator(normalize_email)]
EmailCode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class UserPreferences(ApiModel):
    locale: Language
    theme: Theme


class User(UserPreferences):
    id: UUID
    email: str
    role: UserRole
    birth_date: date | None
    consent_at: datetime | None
    created_at: datetime


class SignUpInput(UserPreferences):
    birth_date: date = Field(ge=date(1900, 1, 1))
    has_read_privacy_notice: Literal[True]
    has_consented: Literal[True]


class DeviceInput(ApiModel):
    platform: DevicePlatform
    app_version: str = Field(pattern=r"^[0-9A-Za-z.+-]{1,32}$")
    language: Language


class Device(DeviceInput):
    id: UUID
    last_seen_at: datetime


class DeviceCredentials(ApiModel):
    device_id: UUID
    device_token: str
