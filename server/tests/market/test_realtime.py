from datetime import timedelta

from tests.support.clock import NOW
from tests.support.factories import create_rate_row


async def test_accepted_rates_arrive_as_one_event(connect_socket, ingest_rates):
    socket = await connect_socket()

    await ingest_rates(create_rate_row("USD"), create_rate_row("EUR"), create_rate_row("XYZ"))

    rates = await socket.receive_event("rate:update")
    assert [rate["instrumentCode"] for rate in rates] == ["USD", "EUR"]


async def test_heartbeat_with_an_unchanged_price_is_emitted(connect_socket, ingest_rates):
    socket = await connect_socket()
    await ingest_rates(create_rate_row(updated_at=NOW - timedelta(minutes=1)))
    await socket.receive_event("rate:update")

    await ingest_rates(create_rate_row())

    [rate] = await socket.receive_event("rate:update")
    assert rate["updatedAt"] == "2025-01-10T09:30:00Z"
