import pytest

from app.shops.models import ShopStatus
from tests.support.factories import (
    create_autopilot_rule,
    create_manual_quote,
    create_rate_row,
    create_shop,
)


async def test_market_update_emits_the_derived_quotes(connect_socket, store_records, ingest_rates):
    shop = create_shop(autopilot=True)
    await store_records(shop, create_autopilot_rule(shop))
    socket = await connect_socket()
    await socket.join_room("quotes:USD")
    await socket.receive_event("quote:update")

    await ingest_rates(create_rate_row(buy=39, sell=40))

    update = await socket.receive_event("quote:update")
    assert (update["room"], [quote["sell"] for quote in update["quotes"]]) == ("quotes:USD", [40.4])


@pytest.mark.parametrize("room", ["quotes:USD", "shop:{id}"])
async def test_suspension_withdraws_the_quotes(connect_socket, store_records, room):
    shop = create_shop()
    await store_records(shop, create_manual_quote(shop))
    socket = await connect_socket()
    await socket.join_room(room.format(id=shop.id))
    await socket.receive_event("quote:update")

    await store_records(shop.sqlmodel_update({"status": ShopStatus.SUSPENDED}))

    assert (await socket.receive_event("quote:update"))["quotes"] == []


@pytest.mark.parametrize("room", ["quotes:USD", "shop:{id}"])
async def test_pending_shop_is_in_no_event(connect_socket, store_records, room):
    shop = create_shop(status=ShopStatus.PENDING)
    await store_records(shop, create_manual_quote(shop))
    socket = await connect_socket()

    await socket.join_room(room.format(id=shop.id))

    assert (await socket.receive_event("quote:update"))["quotes"] == []


@pytest.mark.parametrize("room", ["alarms:1", "shop:1", "", 7, {"room": "quotes:USD"}])
async def test_invalid_room_is_refused(connect_socket, room):
    socket = await connect_socket()

    assert await socket.join_room(room) is False


async def test_41st_room_is_refused(connect_socket):
    socket = await connect_socket()

    results = [await socket.join_room(f"quotes:CODE_{index}") for index in range(41)]

    assert results == [True] * 40 + [False]
