from http import HTTPStatus

from fastapi import APIRouter, Request
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete

from app.auth.dependencies import CurrentCaller
from app.core.database import RequestSession
from app.core.errors import InvalidRequestError
from app.push.models import PushTokenRecord
from app.push.schemas import PushToken
from app.push.sender import PushSender

router = APIRouter(prefix="/v1/push-token", tags=["push"])


@router.put("", status_code=HTTPStatus.NO_CONTENT)
async def register_push_token(
    request: Request, session: RequestSession, caller: CurrentCaller, body: PushToken
) -> None:
    if caller.device_id is None:
        raise InvalidRequestError
    sender: PushSender = request.app.state.adapters.push_sender
    await sender.register(caller.device_id, body)
    # A reinstalled app has the same token under a new device id, and must not inherit pushes.
    await session.exec(delete(PushTokenRecord).where(col(PushTokenRecord.token) == body.token))
    await session.exec(
        insert(PushTokenRecord)
        .values(device_id=caller.device_id, **dict(body))
        .on_conflict_do_update(index_elements=["device_id"], set_=dict(body))
    )


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_push_token(session: RequestSession, caller: CurrentCaller) -> None:
    await session.exec(
        delete(PushTokenRecord).where(col(PushTokenRecord.device_id) == caller.device_id)
    )
