from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.polls.models import PollRecord, VoteRecord
from app.polls.schemas import Poll, PollOption


def calculate_percentages(counts: list[int]) -> list[int]:
    """Round by the largest remainder, so that the result adds up to 100 if there is any vote."""
    total = sum(counts)
    if total == 0:
        return [0] * len(counts)
    percentages = [count * 100 // total for count in counts]
    indexes_by_remainder = sorted(
        range(len(counts)), key=lambda index: -(counts[index] * 100 % total)
    )
    for index in indexes_by_remainder[: 100 - sum(percentages)]:
        percentages[index] += 1
    return percentages


async def count_votes(session: AsyncSession, poll: PollRecord) -> list[int]:
    """Return one count per option, in the order of the options."""
    rows = await session.exec(
        select(col(VoteRecord.option_id), func.count())
        .filter_by(poll_id=poll.id)
        .group_by(col(VoteRecord.option_id))
    )
    counts_by_id = {str(option_id): count for option_id, count in rows}
    return [counts_by_id.get(option["id"], 0) for option in poll.options]


async def describe_poll(
    session: AsyncSession,
    poll: PollRecord,
    voted_option_id: UUID | None = None,
    is_moderator: bool = False,
) -> Poll:
    percentages: Sequence[int | None] = [None] * len(poll.options)
    vote_count = None
    if voted_option_id or poll.is_closed or is_moderator:
        counts = await count_votes(session, poll)
        percentages, vote_count = calculate_percentages(counts), sum(counts)
    return Poll(
        **poll.model_dump(exclude={"options"}),
        options=[
            PollOption(**option, percent=percent)
            for option, percent in zip(poll.options, percentages, strict=True)
        ],
        voted_option_id=voted_option_id,
        vote_count=vote_count,
    )
