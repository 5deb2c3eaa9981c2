from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter
from sqlmodel import col, update

from app.auth.dependencies import CurrentCaller
from app.auth.models import DeviceRecord
from app.auth.schemas import DeviceCredentials, DeviceInput
from app.auth.tokens import TokenKind, encode_token
from app.core.clock import get_current_time
from app.core.database import RequestSession
from app.core.rate_limit import ClientAddress, RateLimit
from app.core.settings import AppSettings

DEVICE_REGISTRATION_LIMIT = RateLimit("device_by_ip", 300, timedelta(hours=1))

router = APIRouter(prefix="/v1/devices", tags=["devices"])


@router.post("", status_code=HTTPStatus.CREATED)
async def register_device(
    session: RequestSession, settings: AppSettings, client_address: ClientAddress, body: DeviceInput
) -> DeviceCredentials:
    await DEVICE_REGISTRATION_LIMIT.count_request(session, client_address)
    device = DeviceRecord.model_validate(body)
    session.add(device)
    token = encode_token(settings.session_secret, TokenKind.DEVICE, device.id)
    return DeviceCredentials(device_id=device.id, device_token=token)


@router.put("/current", status_code=HTTPStatus.NO_CONTENT)
async def update_device(session: RequestSession, caller: CurrentCaller, body: DeviceInput) -> None:
    await session.exec(
        update(DeviceRecord)
        .where(col(DeviceRecord.id) == caller.device_id)
        .values(**dict(body), last_seen_at=get_current_time())
    )
