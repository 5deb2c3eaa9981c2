from datetime import datetime

from sqlmodel import Field, SQLModel


class JobRunRecord(SQLModel, table=True):
    """Start time of the last successful run of a scheduled job, by any process."""

    __tablename__ = "job_run"

    job_name: str = Field(primary_key=True)
    started_at: datetime
