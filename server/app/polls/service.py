"""Listing and voting."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time, get_istanbul_date
from app.core.errors import ApiError, NotFoundError
from app.core.localization import LocalizedText
from app.polls.models import PollRecord, VoteRecord
from app.polls.results import describe_poll
from app.polls.schemas import Poll, Vote


class PollClosedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "poll_closed"
    message = LocalizedText(tr="Bu anket kapandı.", en="This poll has closed.")


class PollChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "poll_changed"
    message = LocalizedText(
        tr="Anketin seçenekleri değişti. Yeniden seçin.",
        en="The poll’s options have changed. Choose again.",
    )


class AlreadyVotedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "already_voted"
    message = LocalizedText(
        tr="Bu ankette zaten oy kullandınız.", en="You have already voted in this poll."
    )


async def list_todays_polls(session: AsyncSession, user_id: UUID | None) -> list[Poll]:
    rows = await session.exec(
        select(PollRecord, col(VoteRecord.option_id))
        .outerjoin(
            VoteRecord, and_(VoteRecord.poll_id == PollRecord.id, VoteRecord.user_id == user_id)
        )
        .where(PollRecord.date == get_istanbul_date(get_current_time()))
        .order_by(col(PollRecord.category), col(PollRecord.closes_at), col(PollRecord.id))
    )
    return [
        await describe_poll(session, poll, voted_option_id) for poll, voted_option_id in rows.all()
    ]


async def cast_vote(session: AsyncSession, poll_id: UUID, user_id: UUID, option_id: UUID) -> Poll:
    now = get_current_time()
    # The shared lock keeps a moderator from editing the poll until this vote is committed.
    poll = await session.get(PollRecord, poll_id, with_for_update={"read": True})
    if poll is None or poll.date > get_istanbul_date(now):
        raise NotFoundError
    if poll.is_closed:
        raise PollClosedError
    if not any(option["id"] == str(option_id) for option in poll.options):
        raise PollChangedError
    result = await session.exec(
        insert(VoteRecord)
        .values(poll_id=poll_id, user_id=user_id, option_id=option_id, created_at=now)
        .on_conflict_do_nothing()
    )
    if result.rowcount == 0:
        raise AlreadyVotedError
    return await describe_poll(session, poll, option_id)


async def list_votes(session: AsyncSession, user_id: UUID) -> list[Vote]:
    records = await session.exec(select(VoteRecord).filter_by(user_id=user_id))
    return [Vote.model_validate(record) for record in records]
