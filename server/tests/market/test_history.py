from datetime import timedelta

import pytest
from sqlmodel import select

from app.market.history import downsample_history
from app.market.models import RatePointRecord
from tests.support.clock import NOW


def create_point(mid, **age):
    return RatePointRecord(instrument_code="USD", ts=NOW - timedelta(**age), mid=mid)


async def list_mids(client, history_range):
    response = await client.get("/v1/instruments/USD/history", params={"range": history_range})
    return [point["mid"] for point in response.json()]


async def list_mids_after_downsampling(database):
    async with database.begin_transaction() as session:
        await downsample_history(session)
        return list(await session.exec(select(RatePointRecord.mid).order_by(RatePointRecord.ts)))


@pytest.mark.parametrize("history_range", ["4H", "1D", "1W", "1M", "3M", "1Y"])
async def test_full_range_has_at_most_300_points(client, store_records, history_range):
    await store_records(create_point(30, days=400))

    assert 90 <= len(await list_mids(client, history_range)) <= 300


async def test_range_without_points_carries_the_last_earlier_point(client, store_records):
    await store_records(create_point(33, days=3), create_point(34, days=2))

    assert set(await list_mids(client, "4H")) == {34}


async def test_series_ends_at_the_newest_point(client, store_records):
    await store_records(create_point(33, days=3), create_point(34, seconds=1))

    assert (await list_mids(client, "1Y"))[-1] == 34


async def test_instrument_without_history_has_an_empty_series(client):
    assert await list_mids(client, "1D") == []


async def test_downsampling_keeps_the_last_point_of_an_old_day(database, store_records):
    await store_records(create_point(30, days=40, hours=3), create_point(31, days=40))

    assert await list_mids_after_downsampling(database) == [31]


async def test_downsampling_keeps_every_recent_point(database, store_records):
    await store_records(create_point(30, seconds=542), create_point(31, seconds=540))

    assert await list_mids_after_downsampling(database) == [30, 31]
