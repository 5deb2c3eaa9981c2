import json
from datetime import timedelta

import pytest

from tests.support.clock import NOW
from tests.support.factories import create_rate_row


def list_reasons(result):
    return [row["reason"] for row in result["rejectedRows"]]


async def get_only_rate(client):
    [rate] = (await client.get("/v1/rates")).json()
    return rate


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong"}])
async def test_request_without_the_feed_key_gives_401(client, headers):
    response = await client.post("/v1/ingest/rates", json=[], headers=headers)

    assert response.status_code == 401


async def test_accepted_row_is_served_with_its_change_pct(client, ingest_rates):
    await ingest_rates(create_rate_row(buy=34.05, sell=34.12, prevClose=33.9))

    assert await get_only_rate(client) == {
        "instrumentCode": "USD",
        "buy": 34.05,
        "sell": 34.12,
        "prevClose": 33.9,
        "changePct": 0.65,
        "updatedAt": "2025-01-10T09:30:00Z",
    }


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"code": "XYZ"}, "unknown_instrument"),
        ({"buy": 0}, "invalid_price"),
        ({"buy": -1}, "invalid_price"),
        ({"buy": 1e-9}, "invalid_price"),
        ({"sell": float("nan")}, "invalid_price"),
        ({"sell": float("inf")}, "invalid_price"),
        ({"prevClose": 0}, "invalid_price"),
        ({"buy": 35, "sell": 34}, "buy_above_sell"),
        ({"updated_at": NOW + timedelta(seconds=61)}, "future_timestamp"),
        ({"buy": "cheap"}, "malformed_row"),
        ({"updatedAt": "2025-01-10T09:30:00"}, "malformed_row"),
    ],
)
async def test_invalid_row_is_rejected_on_its_own(client, feed_headers, overrides, expected_reason):
    body = json.dumps([create_rate_row(**overrides), create_rate_row("EUR")])

    response = await client.post(
        "/v1/ingest/rates",
        content=body,
        headers=feed_headers | {"Content-Type": "application/json"},
    )

    result = response.json()
    assert (result["acceptedCount"], list_reasons(result)) == (1, [expected_reason])


async def test_row_60_seconds_ahead_is_accepted(ingest_rates):
    result = await ingest_rates(create_rate_row(updated_at=NOW + timedelta(seconds=60)))

    assert result["acceptedCount"] == 1


async def test_row_older_than_the_stored_rate_is_rejected(ingest_rates):
    await ingest_rates(create_rate_row())

    result = await ingest_rates(create_rate_row(updated_at=NOW - timedelta(seconds=1)))

    assert list_reasons(result) == ["outdated_timestamp"]


async def test_replayed_batch_accepts_nothing(ingest_rates):
    await ingest_rates(create_rate_row())

    assert list_reasons(await ingest_rates(create_rate_row())) == ["duplicate_timestamp"]


async def test_instrument_code_ignores_case_and_surrounding_spaces(client, ingest_rates):
    await ingest_rates(create_rate_row(" usd "))

    assert (await get_only_rate(client))["instrumentCode"] == "USD"


async def test_unit_count_divides_the_prices(client, ingest_rates):
    await ingest_rates(create_rate_row("JPY", buy=27.9, sell=28.0072, unitCount=100))

    assert (await get_only_rate(client))["sell"] == 0.280072


async def test_prev_close_defaults_to_the_last_sell_before_istanbul_midnight(client, ingest_rates):
    midnight = NOW.replace(day=9, hour=21, minute=0)

    await ingest_rates(
        create_rate_row(sell=34.1, updated_at=midnight - timedelta(hours=1)),
        create_rate_row(sell=34.2, updated_at=midnight - timedelta(seconds=1)),
        create_rate_row(sell=34.3, updated_at=midnight),
        create_rate_row(sell=34.4),
    )

    assert (await get_only_rate(client))["prevClose"] == 34.2


async def test_batch_over_1000_rows_is_refused(client, feed_headers):
    rows = [create_rate_row()] * 1001

    response = await client.post("/v1/ingest/rates", json=rows, headers=feed_headers)

    assert response.status_code == 422
