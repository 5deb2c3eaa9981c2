from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.core.clock import get_current_time
from app.core.columns import create_enum_field, create_json_list_field


class PollCategory(StrEnum):
    CURRENCY = "currency"
    GOLD = "gold"
    EVENT = "event"


class PollRecord(SQLModel, table=True):
    __tablename__ = "poll"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The Istanbul date on which the app lists the poll.
    date: Annotated[date, Field(index=True)]
    category: PollCategory = create_enum_field(PollCategory)
    question_tr: str
    question_en: str
    # Each has the keys id, label_tr and label_en.
    options: list[dict[str, str]] = create_json_list_field()
    closes_at: datetime

    @property
    def is_closed(self) -> bool:
        return get_current_time() >= self.closes_at


class VoteRecord(SQLModel, table=True):
    """The primary key allows one vote per user and poll."""

    __tablename__ = "vote"

    poll_id: UUID = Field(primary_key=True, foreign_key="poll.id")
    user_id: UUID = Field(primary_key=True, foreign_key="app_user.id", index=True)
    option_id: UUID
    created_at: datetime
