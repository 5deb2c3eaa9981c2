from datetime import timedelta

import pytest

from tests.support.clock import NOW
from tests.support.factories import create_rate_row

FIVE_MINUTES = timedelta(minutes=5)


@pytest.fixture(autouse=True)
async def subscriptions(client, guest_headers):
    for code in ("USD", "GRAM_GOLD"):
        await client.put(
            f"/v1/spike-subscriptions/{code}", json={"enabled": True}, headers=guest_headers
        )


@pytest.mark.parametrize(
    ("code", "price", "expected_count"),
    [
        ("USD", 101, 1),
        ("USD", 99, 1),
        ("USD", 100.99, 0),
        ("GRAM_GOLD", 101.5, 1),
        ("GRAM_GOLD", 101.49, 0),
        ("EUR", 105, 0),
    ],
)
async def test_threshold_of_a_move_from_100(set_price, deliver_pushes, code, price, expected_count):
    await set_price(100, code)

    await set_price(price, code, FIVE_MINUTES)

    assert len(await deliver_pushes()) == expected_count


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(299, 0), (600, 1), (601, 0)])
async def test_reference_point_must_be_5_to_10_minutes_old(
    set_price, deliver_pushes, age_seconds, expected_count
):
    await set_price(100)

    await set_price(105, delay=timedelta(seconds=age_seconds))

    assert len(await deliver_pushes()) == expected_count


async def test_instrument_sends_one_push_per_60_minutes(set_price, deliver_pushes):
    await set_price(100)

    push_counts = []
    for step in range(1, 14):
        await set_price(100 + 3 * step, delay=FIVE_MINUTES)
        push_counts.append(len(await deliver_pushes()))

    assert push_counts == [1] * 12 + [2]


async def test_disabled_subscription_gets_no_push(client, guest_headers, set_price, deliver_pushes):
    await client.put(
        "/v1/spike-subscriptions/GRAM_GOLD", json={"enabled": False}, headers=guest_headers
    )
    await set_price(100)

    await set_price(105, delay=FIVE_MINUTES)

    assert await deliver_pushes() == []


async def test_old_move_in_a_catch_up_batch_sends_no_push(ingest_rates, deliver_pushes):
    start_time = NOW - timedelta(hours=3)

    await ingest_rates(
        create_rate_row("USD", 100, 100, start_time),
        create_rate_row("USD", 105, 105, start_time + FIVE_MINUTES),
    )

    assert await deliver_pushes() == []
