import pytest

from tests.support.accounts import get_token, sign_in_as
from tests.support.alarms import put_alarm


@pytest.fixture
def count_leaked_events(client, connect_socket, set_price):
    """Edits an alarm of user@example.com and counts the events that `socket` receives for it."""

    async def edit_and_count(socket):
        headers = await sign_in_as(client)
        owner_socket = await connect_socket(get_token(headers))
        await put_alarm(client, headers)
        await owner_socket.receive_event("alarm:sync")
        # Events are ordered, so any leak has arrived before this later one.
        await set_price(100)
        await socket.receive_event("rate:update")
        return socket.count_pending_events("alarm:sync")

    return edit_and_count


async def test_trigger_reaches_the_users_socket(client, connect_socket, set_price):
    socket = await connect_socket(get_token(await sign_in_as(client)))
    await put_alarm(client, await sign_in_as(client))

    await set_price(3001)

    assert [(await socket.receive_event("alarm:sync"))["state"] for _ in range(2)] == [
        "active",
        "triggered",
    ]


async def test_another_user_cannot_join_the_room(client, connect_socket, count_leaked_events):
    user = (await client.get("/v1/me", headers=await sign_in_as(client))).json()
    socket = await connect_socket(get_token(await sign_in_as(client, "other@example.com")))

    await socket.join_room(f"alarms:{user['id']}")

    assert await count_leaked_events(socket) == 0


async def test_open_socket_gets_no_events_after_sign_out(
    client, connect_socket, count_leaked_events
):
    headers = await sign_in_as(client)
    socket = await connect_socket(get_token(headers))

    await client.post("/v1/auth/sign-out", headers=headers)

    assert await count_leaked_events(socket) == 0


async def test_invalid_token_connects_as_a_guest(connect_socket, count_leaked_events):
    assert await count_leaked_events(await connect_socket("invalid")) == 0
