from datetime import timedelta

import pytest

from app.account.service import delete_idle_guests
from tests.support.accounts import sign_in_as
from tests.support.alarms import list_alarm_values, put_alarm


async def test_sign_in_moves_guest_alarms_without_duplicates(client, guest_headers):
    await put_alarm(client, await sign_in_as(client), target=3000)
    await put_alarm(client, guest_headers, target=3000)
    await put_alarm(client, guest_headers, target=3100)

    headers = await sign_in_as(client, guest_headers=guest_headers)

    assert sorted(await list_alarm_values(client, headers, "target")) == [3000, 3100]


async def test_active_guest_alarm_replaces_its_paused_duplicate(client, guest_headers):
    await put_alarm(client, await sign_in_as(client), state="paused")
    await put_alarm(client, guest_headers)

    headers = await sign_in_as(client, guest_headers=guest_headers)

    assert await list_alarm_values(client, headers, "state") == ["active"]


async def test_guest_alarms_beyond_the_limit_arrive_paused(client, guest_headers):
    headers = await sign_in_as(client)
    for index in range(52):
        await put_alarm(client, headers if index < 49 else guest_headers, target=3000 + index)

    response = await client.post(
        "/v1/auth/google", json={"idToken": "test-login:user@example.com"}, headers=guest_headers
    )

    assert response.json()["pausedAlarmCount"] == 2
    assert (await list_alarm_values(client, headers, "state")).count("active") == 50


async def test_device_token_does_not_reach_moved_alarms(client, guest_headers):
    await put_alarm(client, guest_headers)

    await sign_in_as(client, guest_headers=guest_headers)

    assert await list_alarm_values(client, guest_headers, "id") == []


async def test_sign_in_moves_spike_subscriptions(client, guest_headers):
    await client.put("/v1/spike-subscriptions/USD", json={"enabled": True}, headers=guest_headers)

    headers = await sign_in_as(client, guest_headers=guest_headers)

    response = await client.get("/v1/spike-subscriptions", headers=headers)
    assert response.json() == [{"instrumentCode": "USD", "enabled": True}]


@pytest.mark.parametrize(("idle_day_count", "expected_status"), [(364, 200), (366, 401)])
async def test_guest_is_deleted_after_a_year_without_use(
    client, guest_headers, database, clock, idle_day_count, expected_status
):
    clock.shift(timedelta(days=idle_day_count))

    async with database.begin_transaction() as session:
        await delete_idle_guests(session)

    assert (await client.get("/v1/alarms", headers=guest_headers)).status_code == expected_status
