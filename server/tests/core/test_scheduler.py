import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from app.core.scheduler import ScheduledJob, run_job_if_due


@pytest.fixture
def job():
    return ScheduledJob(AsyncMock(__name__="test_job"), timedelta(hours=1))


async def test_concurrent_callers_run_a_due_job_once(database, job):
    await asyncio.gather(*(run_job_if_due(database, job) for _ in range(3)))

    assert job.function.await_count == 1


async def test_job_runs_again_after_its_interval(database, job, clock):
    await run_job_if_due(database, job)
    clock.shift(timedelta(hours=1))

    await run_job_if_due(database, job)

    assert job.function.await_count == 2
