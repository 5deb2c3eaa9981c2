from datetime import datetime

from pydantic import Field

from app.alarms.schemas import Alarm, SpikeSubscription
from app.auth.schemas import Device, EmailAddress, EmailCode, SignUpInput, User
from app.core.schemas import ApiModel
from app.polls.schemas import Vote
from app.push.schemas import PushToken
from app.shops.owner_schemas import OwnerShop


class EmailCodeRequest(ApiModel):
    email: EmailAddress


class EmailSignInRequest(EmailCodeRequest):
    code: EmailCode
    sign_up: SignUpInput | None = None


class GoogleSignInRequest(ApiModel):
    id_token: str = Field(max_length=4096)
    sign_up: SignUpInput | None = None


class SignInResult(ApiModel):
    session_token: str
    user: User
    paused_alarm_count: int = Field(
        description="Guest alarms that were paused because of the limit."
    )


class AccountExport(ApiModel):
    exported_at: datetime
    user: User
    google_subject: str | None
    devices: list[Device]
    push_tokens: list[PushToken]
    shop: OwnerShop | None
    alarms: list[Alarm]
    votes: list[Vote]
    spike_subscriptions: list[SpikeSubscription]
