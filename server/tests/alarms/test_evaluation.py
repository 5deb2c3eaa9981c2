import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import register_guest, sign_in_as
from tests.support.alarms import list_alarm_values, put_alarm, put_push_token
from tests.support.clock import NOW
from tests.support.factories import create_rate_row


async def test_alarm_sends_one_push_at_its_target(client, guest_headers, set_price, deliver_pushes):
    await put_alarm(client, guest_headers)

    push_counts = []
    for price in (2999, 3000, 3001, 2998, 3002):
        await set_price(price)
        push_counts.append(len(await deliver_pushes()))

    assert push_counts == [0, 1, 1, 1, 1]


@pytest.mark.parametrize(
    ("overrides", "expected_state"),
    [
        ({"side": "sell", "target": 3010}, "triggered"),
        ({"side": "buy", "target": 3010}, "active"),
        ({"side": "buy", "direction": "below", "target": 2990}, "triggered"),
        ({"side": "sell", "direction": "below", "target": 2990}, "active"),
        ({"instrumentCode": "FINE_GOLD"}, "active"),
        ({"state": "paused"}, "paused"),
    ],
)
async def test_state_after_an_update_to_2990_3010(
    client, guest_headers, ingest_rates, overrides, expected_state
):
    await put_alarm(client, guest_headers, **overrides)

    await ingest_rates(create_rate_row("GRAM_GOLD", 2990, 3010))

    assert await list_alarm_values(client, guest_headers, "state") == [expected_state]


async def test_concurrent_ingests_send_one_push(
    client, guest_headers, ingest_rates, deliver_pushes
):
    await put_alarm(client, guest_headers)
    rows = [
        create_rate_row("GRAM_GOLD", 3001, 3001, NOW + timedelta(seconds=index))
        for index in range(2)
    ]

    await asyncio.gather(*map(ingest_rates, rows))

    assert len(await deliver_pushes()) == 1


async def test_outlier_sends_no_push(client, guest_headers, set_price, deliver_pushes):
    await put_alarm(client, guest_headers, direction="below", target=2000)
    await set_price(3000)

    await set_price(1060)

    assert await deliver_pushes() == []


async def test_each_device_of_a_user_gets_the_push_in_its_language(
    client, set_price, deliver_pushes
):
    for language in ("en", "tr"):
        headers = await sign_in_as(client, guest_headers=await register_guest(client, language))
        await put_push_token(client, headers, token=language)
    await put_alarm(client, headers)

    await set_price(3001)

    assert {push.token: push.body for push in await deliver_pushes()} == {
        "en": "The sell price has risen to ₺3,000.00.",
        "tr": "Satış fiyatı ₺3.000,00 seviyesine yükseldi.",
    }


async def test_push_waits_for_a_token_registered_just_after_the_trigger(
    client, set_price, deliver_pushes, clock
):
    headers = await register_guest(client)
    await put_alarm(client, headers)
    await set_price(3001)
    await deliver_pushes()

    clock.shift(timedelta(seconds=20))
    await put_push_token(client, headers)

    assert len(await deliver_pushes()) == 1
