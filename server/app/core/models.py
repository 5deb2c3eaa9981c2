from datetime import datetime

from sqlmodel import Field, SQLModel


class JobRunRecord(SQLModel, table=True):
    """Start time of the last successful run of a scheduled job, by any process."""

    __tablename__ = "job_run"

    job_name: str = Field(primary_key=True)
    started_at: datetime


class RateLimitRecord(SQLModel, table=True):
    """The requests counted for one key in its current window."""

    __tablename__ = "rate_limit"

    key: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime
