from pydantic import Field

from app.auth.models import DevicePlatform
from app.core.schemas import ApiModel
from app.push.models import PushEnvironment


class PushToken(ApiModel):
    token: str = Field(pattern=r"^[A-Za-z0-9_:.-]+$", max_length=1024)
    platform: DevicePlatform
    environment: PushEnvironment


class PushPayload(ApiModel):
    title: str
    body: str
    instrument_code: str
    # A push replaces a displayed one with the same id, so a repeated delivery shows once.
    collapse_id: str
