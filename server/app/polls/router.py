from uuid import UUID

from fastapi import APIRouter, Response

from app.auth.dependencies import CurrentUser, OptionalCaller
from app.core.database import RequestSession
from app.polls import service
from app.polls.schemas import Poll, VoteInput

router = APIRouter(prefix="/v1/polls", tags=["polls"])


@router.get("")
async def list_polls(
    session: RequestSession, caller: OptionalCaller, response: Response
) -> list[Poll]:
    response.headers["cache-control"] = "no-store"
    return await service.list_todays_polls(session, caller.user_id if caller else None)


@router.post("/{id}/vote")
async def cast_vote(session: RequestSession, user: CurrentUser, id: UUID, body: VoteInput) -> Poll:
    return await service.cast_vote(session, id, user.id, body.option_id)
