"""A moderator's changes to polls."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import ISTANBUL_TIMEZONE, get_current_time
from app.core.errors import ApiError, InvalidRequestError, NotFoundError
from app.core.localization import LocalizedText
from app.polls.models import PollRecord
from app.polls.results import count_votes
from app.polls.schemas import PollInput


class PollHasVotesError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "poll_has_votes"
    message = LocalizedText(
        tr="Oy almış bir anket değiştirilemez.", en="A poll cannot be edited after its first vote."
    )


async def lock_poll(session: AsyncSession, poll_id: UUID) -> PollRecord:
    poll = await session.get(PollRecord, poll_id, with_for_update=True)
    if poll is None:
        raise NotFoundError
    return poll


async def save_poll(session: AsyncSession, poll_input: PollInput, poll_id: UUID | None) -> None:
    """Create a poll, or replace the one with `poll_id`."""
    closes_at = datetime.combine(poll_input.date, poll_input.closing_time, ISTANBUL_TIMEZONE)
    if closes_at <= get_current_time():
        raise InvalidRequestError(
            {
                "closingTime": LocalizedText(
                    tr="Bu zaman geçmişte kaldı.", en="That time has already passed."
                )
            }
        )
    if poll_id and any(await count_votes(session, await lock_poll(session, poll_id))):
        raise PollHasVotesError
    # New ids, so that a vote for an option as it read before an edit is refused.
    options = [{"id": str(uuid4()), **dict(option)} for option in poll_input.options]
    values = dict(poll_input) | {
        "id": poll_id or uuid4(),
        "options": options,
        "closes_at": closes_at,
    }
    await session.merge(PollRecord.model_validate(values))


async def close_poll(session: AsyncSession, poll_id: UUID) -> None:
    poll = await lock_poll(session, poll_id)
    poll.closes_at = min(poll.closes_at, get_current_time())
