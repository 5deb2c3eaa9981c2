import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock, Mock

import pytest

from app.core.database import Database
from app.push.sender import PushRejectedError, PushUnavailableError, TokenUnregisteredError
from app.push.worker import PushWorker, claim_due_pushes
from dev.adapters import FakePushSender
from tests.support.accounts import register_guest, sign_in_as
from tests.support.alarms import put_alarm, put_push_token
from tests.support.factories import create_rate_row


@pytest.fixture(autouse=True)
async def user_headers(client, guest_headers, set_price):
    """A signed-in user with one push in the outbox."""
    headers = await sign_in_as(client, guest_headers=guest_headers)
    await put_alarm(client, headers)
    await set_price(3001)
    return headers


def create_failing_worker(database, error):
    send = AsyncMock(side_effect=error)
    return PushWorker(database, Mock(send=send)), send


async def test_push_survives_a_restart_before_delivery(settings, database):
    await database.engine.dispose()
    restarted_database, sender = Database(settings.database_url), FakePushSender()

    await PushWorker(restarted_database, sender).deliver_due_pushes()
    await restarted_database.engine.dispose()

    assert [push.title for push in sender.sent_pushes] == ["Gram Gold reached your target"]


async def test_push_claimed_by_a_crashed_process_is_delivered_later(
    database, clock, deliver_pushes
):
    async with database.begin_transaction() as session:
        await claim_due_pushes(session)

    clock.shift(timedelta(seconds=30))

    assert len(await deliver_pushes()) == 1


async def test_concurrent_workers_send_a_push_once(deliver_pushes):
    await asyncio.gather(*(deliver_pushes() for _ in range(4)))

    assert len(await deliver_pushes()) == 1


async def test_retries_back_off_exponentially(database, clock):
    worker, send = create_failing_worker(database, PushUnavailableError("down"))

    attempt_counts = []
    for _ in range(8):
        await worker.deliver_due_pushes()
        attempt_counts.append(send.await_count)
        clock.shift(timedelta(seconds=10))

    assert attempt_counts == [1, 2, 2, 3, 3, 3, 3, 4]


@pytest.mark.parametrize(
    ("error", "expected_count"),
    [
        (PushUnavailableError("down"), 1),
        (PushUnavailableError("throttled", timedelta(minutes=15)), 0),
        (PushRejectedError("bad topic"), 0),
    ],
)
async def test_deliveries_a_minute_after_a_failure(
    database, clock, deliver_pushes, error, expected_count
):
    await create_failing_worker(database, error)[0].deliver_due_pushes()

    clock.shift(timedelta(minutes=1))

    assert len(await deliver_pushes()) == expected_count


async def test_unregistered_token_is_deleted(client, database, user_headers):
    await create_failing_worker(database, TokenUnregisteredError())[0].deliver_due_pushes()

    assert (await client.get("/v1/me/export", headers=user_headers)).json()["pushTokens"] == []


async def test_signed_out_device_gets_neither_queued_nor_new_pushes(
    client, user_headers, set_price, deliver_pushes
):
    await put_alarm(client, user_headers, target=3100)

    await client.post("/v1/auth/sign-out", headers=user_headers)
    await set_price(3101)

    assert await deliver_pushes() == []


async def test_reinstalled_app_does_not_inherit_the_accounts_pushes(client, deliver_pushes):
    await put_push_token(client, await register_guest(client))

    assert await deliver_pushes() == []


async def test_ingestion_completes_while_a_delivery_is_in_progress(database, ingest_rates):
    results = []

    async def ingest_during_send(target, payload):
        results.append(await ingest_rates(create_rate_row()))

    await PushWorker(database, Mock(send=ingest_during_send)).deliver_due_pushes()

    assert [result["acceptedCount"] for result in results] == [1]
