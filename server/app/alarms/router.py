from uuid import UUID

from fastapi import APIRouter

from app.alarms import service, subscriptions
from app.alarms.schemas import Alarm, AlarmInput, SpikeSubscription, SpikeSubscriptionInput
from app.auth.dependencies import CurrentCaller
from app.core.database import RequestSession
from app.market.schemas import CatalogueCode

router = APIRouter(prefix="/v1")


@router.get("/alarms")
async def list_alarms(session: RequestSession, caller: CurrentCaller) -> list[Alarm]:
    return await service.list_alarms(session, caller.owner_id)


@router.put("/alarms/{id}")
async def save_alarm(
    session: RequestSession, caller: CurrentCaller, id: UUID, body: AlarmInput
) -> Alarm:
    """Creates, edits, pauses or deletes the alarm. The client generates `id`."""
    return await service.save_alarm(session, caller.owner_id, id, body)


@router.get("/spike-subscriptions")
async def list_spike_subscriptions(
    session: RequestSession, caller: CurrentCaller
) -> list[SpikeSubscription]:
    return await subscriptions.list_spike_subscriptions(session, caller.owner_id)


@router.put("/spike-subscriptions/{code}")
async def save_spike_subscription(
    session: RequestSession,
    caller: CurrentCaller,
    code: CatalogueCode,
    body: SpikeSubscriptionInput,
) -> SpikeSubscription:
    subscription = SpikeSubscription(instrument_code=code, enabled=body.enabled)
    await subscriptions.save_spike_subscription(session, caller.owner_id, subscription)
    return subscription
