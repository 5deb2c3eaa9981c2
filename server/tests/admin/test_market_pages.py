from datetime import timedelta
from decimal import Decimal

import pytest
from sqlmodel import select

from app.market.models import RatePointRecord
from tests.support.alarms import put_alarm
from tests.support.factories import create_rate_row


@pytest.fixture(autouse=True)
async def gold_rate(set_price, clock):
    await set_price(2900)
    clock.shift(timedelta(seconds=1))


async def submit_gold_price(panel, price, **fields):
    return await panel.submit_form(
        "/market", instrumentCode="GRAM_GOLD", buy=price, sell=price, **fields
    )


async def get_market_sell(client):
    return (await client.get("/v1/rates")).json()[0]["sell"]


async def import_history(panel, content):
    preview = await panel.submit_form("/history", {"file": content}, instrumentCode="GRAM_GOLD")
    await panel.submit_form(
        "/history/confirm",
        instrumentCode="GRAM_GOLD",
        normalizedCsv=panel.read_field(preview.text, "normalizedCsv"),
    )


async def test_typed_rate_is_published(client, panel):
    await submit_gold_price(panel, "2.986,40")

    assert await get_market_sell(client) == 2986.4


async def test_typed_bank_rate_is_published(client, panel):
    await submit_gold_price(panel, "3050", bankCode="ZIRAAT")

    assert (await client.get("/v1/instruments/GRAM_GOLD/bank-rates")).json()[0]["sell"] == 3050


async def test_ambiguous_price_is_explained(panel):
    assert "could be thousands or decimals" in (await submit_gold_price(panel, "3.000")).text


async def test_repeating_a_large_move_does_not_confirm_it(client, panel, clock):
    for _ in range(3):
        clock.shift(timedelta(seconds=1))
        response = await submit_gold_price(panel, "3600")

    assert "Publish anyway" in response.text
    assert await get_market_sell(client) == 2900


async def test_confirmed_large_move_is_published(client, panel):
    await submit_gold_price(panel, "3600", confirmed="true")

    assert await get_market_sell(client) == 3600


async def test_page_shows_the_last_rejected_row(panel, set_price):
    await set_price(1060)

    assert "Last rejected row: A move of more than 15%" in await panel.get_page("/market")


async def test_page_shows_a_malformed_row(panel, ingest_rates):
    await ingest_rates(create_rate_row(buy="44,05"))

    assert "Last rejected row: Malformed row" in await panel.get_page("/market")


async def test_importing_twice_gives_the_same_points(panel, database):
    for _ in range(2):
        await import_history(panel, b"Tarih;close\n06.11.2024;1.057,464")

    async with database.begin_transaction() as session:
        assert sorted(await session.exec(select(RatePointRecord.mid))) == [
            Decimal("1057.464"),
            2900,
        ]


async def test_import_never_notifies(client, panel, guest_headers, deliver_pushes):
    await put_alarm(client, guest_headers, target=3000)

    await import_history(panel, b"date,mid\n2025-01-09,3500")

    assert await deliver_pushes() == []


async def test_file_over_10_mb_is_refused_with_a_message(panel):
    response = await panel.submit_form(
        "/history", {"file": bytes(11_000_000)}, instrumentCode="USD"
    )

    assert "The file can be at most 10 MB." in response.text
