"""Periodic jobs that run once per interval, however many server processes there are."""

from collections.abc import Awaitable, Callable, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.database import Database, acquire_advisory_lock
from app.core.models import JobRunRecord

DUE_CHECK_INTERVAL_SECONDS = 60


@dataclass(frozen=True)
class ScheduledJob:
    function: Callable[[AsyncSession], Awaitable[None]]
    interval: timedelta


async def run_job_if_due(database: Database, job: ScheduledJob) -> None:
    job_name = job.function.__name__
    async with database.begin_transaction() as session:
        await acquire_advisory_lock(session, f"job:{job_name}")
        now = get_current_time()
        last_run = await session.get(JobRunRecord, job_name)
        if last_run is None or now - last_run.started_at >= job.interval:
            await job.function(session)
            await session.merge(JobRunRecord(job_name=job_name, started_at=now))


@contextmanager
def run_scheduler(database: Database, jobs: Iterable[ScheduledJob]) -> Iterator[None]:
    """The due time is stored in the database, so a restart neither skips nor repeats a run."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_job_if_due, "interval", args=(database, job), seconds=DUE_CHECK_INTERVAL_SECONDS
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
