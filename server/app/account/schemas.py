from datetime import datetime

from pydantic import Field

from app.auth.schemas import Device, EmailAddress, EmailCode, SignUpInput, User
from app.core.schemas import ApiModel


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


class AccountExport(ApiModel):
    exported_at: datetime
    user: User
    google_subject: str | None
    devices: list[Device]
