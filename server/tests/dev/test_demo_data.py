from random import Random
from uuid import uuid4

import pytest

from app.shops.geography import derive_city_side
from dev.database import (
    create_database_if_missing,
    drop_database,
    open_connection,
    prepare_database,
    replace_database_name,
)
from dev.demo.shops import generate_shops


@pytest.fixture
async def unmarked_database_url(database_url):
    url = replace_database_name(database_url, f"rayic_test_{uuid4().hex}")
    await create_database_if_missing(url)
    yield url
    await drop_database(url)


def test_demo_has_220_shops_with_distinct_names():
    assert len({shop.name for shop in generate_shops(Random("shops"), 1)}) == 220


async def test_database_with_data_and_no_demo_marker_is_refused(unmarked_database_url):
    async with open_connection(unmarked_database_url) as connection:
        await connection.execute("CREATE TABLE shop AS SELECT 1 AS id")

    with pytest.raises(SystemExit, match="holds data and has no demo marker"):
        await prepare_database(unmarked_database_url)


def test_every_demo_shop_is_on_its_side():
    shops = generate_shops(Random("shops"), 1)

    assert [shop.name for shop in shops if derive_city_side(shop.lat, shop.lng) != shop.side] == []
