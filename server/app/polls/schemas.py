from datetime import date, datetime, time
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.clock import MIN_TIMESTAMP
from app.core.schemas import ApiModel, SingleLineText
from app.polls.models import PollCategory

MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 5


class PollOptionInput(ApiModel):
    label_tr: SingleLineText = Field(max_length=60)
    label_en: SingleLineText = Field(max_length=60)


class PollInput(ApiModel):
    date: Annotated[date, Field(ge=MIN_TIMESTAMP.date())]
    category: PollCategory
    question_tr: SingleLineText = Field(max_length=160)
    question_en: SingleLineText = Field(max_length=160)
    options: list[PollOptionInput] = Field(min_length=MIN_OPTION_COUNT, max_length=MAX_OPTION_COUNT)
    # Istanbul time on `date`.
    closing_time: time


class PollOption(PollOptionInput):
    id: UUID
    percent: int | None


class Poll(ApiModel):
    """`voteCount` and each `percent` are null until the caller has voted or the poll has closed."""

    id: UUID
    date: date
    category: PollCategory
    question_tr: str
    question_en: str
    options: list[PollOption]
    closes_at: datetime
    voted_option_id: UUID | None
    vote_count: int | None


class VoteInput(ApiModel):
    option_id: UUID


class Vote(VoteInput):
    poll_id: UUID
    created_at: datetime
