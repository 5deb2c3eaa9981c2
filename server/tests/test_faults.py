"""Real server processes on one PostgreSQL database, with a Redis process of their own."""

import asyncio
import subprocess
from contextlib import AsyncExitStack, asynccontextmanager

import pytest

from dev.database import open_connection
from dev.server_process import find_free_port, start_server, wait_until_listening
from tests.support.alarms import put_alarm
from tests.support.factories import create_rate_row
from tests.support.sockets import SocketClient

RECOVERY_TIMEOUT_SECONDS = 60


@pytest.fixture
def clock():
    """Overrides the frozen clock, which child processes cannot share."""


class RedisProcess:
    def __init__(self):
        self.port = find_free_port()

    async def start_process(self):
        self.process = await asyncio.create_subprocess_exec(
            *f"redis-server --bind 127.0.0.1 --port {self.port}".split(),
            "--save",
            "",
            stdout=subprocess.DEVNULL,
        )
        await wait_until_listening(self.port)

    async def kill_process(self):
        if self.process.returncode is None:
            self.process.kill()
        await self.process.wait()


@pytest.fixture
async def redis():
    redis_process = RedisProcess()
    await redis_process.start_process()
    yield redis_process
    await redis_process.kill_process()


@pytest.fixture
async def start_process(database_url, ingest_rates, feed_headers, redis):
    """Starts a dev entry with its simulator paused, and returns it with a connected socket."""
    # With a rate in the database, the dev entry loads no demo data.
    await ingest_rates(create_rate_row("GRAM_GOLD", 2900, 2900))

    async with AsyncExitStack() as stack:

        async def start_and_connect():
            server = await stack.enter_async_context(
                start_server(database_url, REDIS_URL=f"redis://127.0.0.1:{redis.port}")
            )
            server.client.headers.update(feed_headers)
            await server.client.post("/dev/simulator", json={"paused": True})
            socket = SocketClient()
            await socket.connect(str(server.client.base_url))
            stack.push_async_callback(socket.disconnect)
            return server, socket

        yield start_and_connect


async def post_price(server, price):
    return await server.client.post(
        "/v1/ingest/rates", json=[create_rate_row("GRAM_GOLD", price, price)]
    )


async def wait_until(get_value):
    async with asyncio.timeout(RECOVERY_TIMEOUT_SECONDS):
        while True:
            if value := await get_value():
                return value
            await asyncio.sleep(0.1)


async def feed_until_received(server, socket, price):
    """Repeats `price` like the feed's heartbeat, and returns True once `socket` has it."""

    async def post_and_check():
        await post_price(server, price)
        events = [
            await socket.receive_event("rate:update")
            for _ in range(socket.count_pending_events("rate:update"))
        ]
        return any(rates[0]["sell"] == price for rates in events)

    return await wait_until(post_and_check)


async def count_delivered_pushes(database_url, *servers):
    async with open_connection(database_url) as connection:
        await wait_until(lambda: connection.fetchval("SELECT count(*) = 0 FROM push_outbox"))
    return sum([len((await server.client.get("/dev/pushes")).json()) for server in servers])


@asynccontextmanager
async def block_ingestion(database_url, server, price):
    """Holds an ingestion at its outbox write, after it has stored rates and triggered alarms."""
    async with open_connection(database_url) as connection, connection.transaction():
        await connection.execute("LOCK push_outbox IN SHARE MODE")
        request = asyncio.create_task(post_price(server, price))
        blocked_pid = await wait_until(
            lambda: connection.fetchval(
                "SELECT pid FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))"
            )
        )
        yield request, connection, blocked_pid


async def test_rate_ingested_by_one_process_reaches_the_sockets_of_the_other(start_process):
    (first_server, _), (_, second_socket) = await start_process(), await start_process()

    assert await feed_until_received(first_server, second_socket, 2950)


async def test_two_processes_send_one_push_per_alarm(
    client, guest_headers, database_url, start_process
):
    servers = [(await start_process())[0] for _ in range(2)]
    for _ in range(20):
        await put_alarm(client, guest_headers)

    await asyncio.gather(*(post_price(server, 3001) for server in servers))

    assert await count_delivered_pushes(database_url, *servers) == 20


async def test_process_serves_its_own_sockets_while_redis_is_down(start_process, redis):
    server, socket = await start_process()

    await redis.kill_process()

    assert await feed_until_received(server, socket, 2950)


async def test_events_cross_processes_again_after_redis_returns(start_process, redis):
    (first_server, _), (_, second_socket) = await start_process(), await start_process()
    await redis.kill_process()

    await redis.start_process()

    assert await feed_until_received(first_server, second_socket, 2950)


async def test_kill_during_ingestion_loses_no_push(
    client, guest_headers, database_url, start_process
):
    server, _ = await start_process()
    await put_alarm(client, guest_headers)
    async with block_ingestion(database_url, server, 3001) as (request, _, _):
        server.process.kill()
        await asyncio.gather(request, server.process.wait(), return_exceptions=True)

    restarted_server, _ = await start_process()
    await post_price(restarted_server, 3001)

    assert await count_delivered_pushes(database_url, restarted_server) == 1


async def test_connection_dropped_during_ingestion_gives_503_and_a_retry_succeeds(
    client, guest_headers, database_url, start_process
):
    server, _ = await start_process()
    await put_alarm(client, guest_headers)

    async with block_ingestion(database_url, server, 3001) as (request, connection, blocked_pid):
        await connection.execute("SELECT pg_terminate_backend($1)", blocked_pid)
        failed_response = await request
    await post_price(server, 3001)

    assert failed_response.status_code == 503
    assert await count_delivered_pushes(database_url, server) == 1


async def test_request_succeeds_after_idle_connections_were_dropped(client, database_url):
    await client.get("/ready")
    async with open_connection(database_url) as connection:
        await connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
        )

    assert (await client.get("/ready")).status_code == 200
