from datetime import timedelta

import pytest

from tests.support.clock import NOW
from tests.support.factories import create_rate_row


@pytest.fixture
def ingest_gold_prices(client, ingest_rates, clock):
    """Ingests each price in its own batch and returns the resulting market sell."""

    async def ingest_prices(*prices, **params):
        for price in prices:
            clock.shift(timedelta(seconds=1))
            await ingest_rates(create_rate_row("GRAM_GOLD", price, price), **params)
        return (await client.get("/v1/rates")).json()[0]["sell"]

    return ingest_prices


@pytest.mark.parametrize(
    ("prices", "expected_sell"),
    [
        pytest.param([3000, 1060], 3000, id="single outlier is rejected"),
        pytest.param([3000, 3450], 3450, id="exactly 15% is accepted"),
        pytest.param([3000, 3600, 3610], 3000, id="second outlier is rejected"),
        pytest.param([3000, 3600, 3610, 3620], 3620, id="third agreeing outlier is accepted"),
        pytest.param([3000, 3600, 3800, 3620], 3000, id="disagreeing outliers are rejected"),
        pytest.param([3000, 3600, 3610, 3001, 3620], 3001, id="accepted row ends the streak"),
        pytest.param([3000, 1060, 1060, 1060], 3000, id="more than halved is rejected"),
        pytest.param([3000, 6100, 6100, 6100], 3000, id="more than doubled is rejected"),
    ],
)
async def test_deviation_check(ingest_gold_prices, prices, expected_sell):
    assert await ingest_gold_prices(*prices) == expected_sell


async def test_skip_deviation_check_accepts_any_move(ingest_gold_prices):
    assert await ingest_gold_prices(3000, 1060, skipDeviationCheck=True) == 1060


async def test_outlier_adds_no_chart_point(client, ingest_gold_prices):
    await ingest_gold_prices(3000, 1060)

    points = (await client.get("/v1/instruments/GRAM_GOLD/history")).json()

    assert {point["mid"] for point in points} == {3000}


async def test_replayed_outlier_does_not_confirm_a_gap(ingest_gold_prices, ingest_rates):
    await ingest_gold_prices(3000, 3600)
    replayed_row = create_rate_row("GRAM_GOLD", 3600, 3600)

    result = await ingest_rates(replayed_row, replayed_row)

    assert result["acceptedCount"] == 0


async def test_one_batch_can_hold_consecutive_gaps(ingest_rates, clock):
    rows = []
    for price in [3000, 3600, 3600, 3600, 4400, 4400, 4400]:
        clock.shift(timedelta(seconds=1))
        rows.append(create_rate_row("GRAM_GOLD", price, price))

    assert (await ingest_rates(*rows))["acceptedCount"] == 3


async def test_unit_error_in_one_price_is_never_a_gap(ingest_gold_prices, ingest_rates):
    await ingest_gold_prices(3000)
    rows = [
        create_rate_row("GRAM_GOLD", 300, 3000, NOW + timedelta(seconds=second))
        for second in (2, 3, 4)
    ]

    assert (await ingest_rates(*rows))["acceptedCount"] == 0


async def test_replay_of_an_unordered_batch_accepts_nothing(ingest_gold_prices, ingest_rates):
    await ingest_gold_prices(3000)
    rows = [
        create_rate_row("GRAM_GOLD", price, price, NOW + timedelta(seconds=second))
        for price, second in ((3600, 9), (3300, 5))
    ]
    await ingest_rates(*rows)

    assert (await ingest_rates(*rows))["acceptedCount"] == 0
