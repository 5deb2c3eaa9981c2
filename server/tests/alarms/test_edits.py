import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings

from tests.support.accounts import register_guest, sign_in_as
from tests.support.alarms import list_alarm_values, put_alarm
from tests.support.clock import NOW

ALARM_ID = uuid4()
EARLIER = NOW - timedelta(minutes=1)


async def test_older_edit_is_answered_with_the_stored_row(client, guest_headers):
    await put_alarm(client, guest_headers, ALARM_ID, target=3100)

    response = await put_alarm(client, guest_headers, ALARM_ID, target=3200, updated_at=EARLIER)

    assert response.json()["target"] == 3100


async def test_older_edit_does_not_restore_a_deleted_alarm(client, guest_headers):
    await put_alarm(client, guest_headers, ALARM_ID, state="deleted")

    await put_alarm(client, guest_headers, ALARM_ID, updated_at=EARLIER)

    assert await list_alarm_values(client, guest_headers, "id") == []


async def test_replayed_edit_does_not_rearm_a_triggered_alarm(client, guest_headers, set_price):
    edit_time = NOW + timedelta(seconds=30)
    await put_alarm(client, guest_headers, ALARM_ID, updated_at=edit_time)
    await set_price(3001)

    await put_alarm(client, guest_headers, ALARM_ID, updated_at=edit_time)

    assert await list_alarm_values(client, guest_headers, "state") == ["triggered"]


@pytest.mark.parametrize(
    ("edit_delay_seconds", "expected_state"), [(0.5, "triggered"), (2, "active")]
)
async def test_only_an_edit_after_the_trigger_rearms(
    client, guest_headers, set_price, edit_delay_seconds, expected_state
):
    await put_alarm(client, guest_headers, ALARM_ID)
    await set_price(3001, delay=timedelta(seconds=1))

    response = await put_alarm(
        client, guest_headers, ALARM_ID, updated_at=NOW + timedelta(seconds=edit_delay_seconds)
    )

    assert response.json()["state"] == expected_state


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"updated_at": NOW + timedelta(seconds=61)}, "future_timestamp"),
        ({"target": 0}, "invalid_request"),
        ({"instrumentCode": "XYZ"}, "instrument_not_found"),
    ],
)
async def test_invalid_edit_is_refused(client, guest_headers, overrides, expected_error):
    assert (await put_alarm(client, guest_headers, **overrides)).json()["code"] == expected_error


async def test_concurrent_creates_cannot_pass_50(client, guest_headers):
    responses = await asyncio.gather(*(put_alarm(client, guest_headers) for _ in range(60)))

    assert sorted(response.status_code for response in responses) == [200] * 50 + [409] * 10


async def test_user_cannot_read_another_users_alarms(client):
    await put_alarm(client, await sign_in_as(client))

    assert (
        await list_alarm_values(client, await sign_in_as(client, "other@example.com"), "id") == []
    )


async def test_user_cannot_change_another_users_alarm(client):
    await put_alarm(client, await sign_in_as(client), ALARM_ID, updated_at=EARLIER)

    response = await put_alarm(client, await sign_in_as(client, "other@example.com"), ALARM_ID)

    assert response.status_code == 404


@hypothesis_settings(
    derandomize=True, max_examples=20, deadline=None, suppress_health_check=list(HealthCheck)
)
@given(
    states=strategies.lists(
        strategies.sampled_from(["active", "paused", "deleted"]), min_size=4, max_size=4
    ),
    delivery_order=strategies.permutations([0, 1, 2, 3, 1, 3]),
)
async def test_edits_converge_in_any_delivery_order(client, states, delivery_order):
    headers, alarm_id = await register_guest(client), uuid4()

    for index in delivery_order:
        response = await put_alarm(
            client,
            headers,
            alarm_id,
            state=states[index],
            target=3000 + index,
            updated_at=EARLIER + timedelta(seconds=index),
        )

    assert (response.json()["state"], response.json()["target"]) == (states[3], 3003)
