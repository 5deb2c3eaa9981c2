import asyncio
import socket
from datetime import timedelta
from uuid import UUID

import httpx
import pytest
import time_machine
import uvicorn

from app.factory import create_app
from app.push.worker import PushWorker
from dev.adapters import FakeAdapters
from dev.database import (
    create_temporary_database,
    delete_all_data,
)
from dev.settings import DevSettings
from tests.support.accounts import register_guest, sign_in_as
from tests.support.alarms import put_push_token
from tests.support.clock import NOW
from tests.support.factories import create_poll, create_rate_row, create_shop
from tests.support.sockets import SocketClient


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(autouse=True)
def clock():
    """Freezes the wall clock at NOW. Advance it with `clock.shift(timedelta(...))`."""
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def settings(database_url, tmp_path):
    return DevSettings(
        database_url=database_url, redis_url=None, photo_directory=tmp_path / "photos"
    )


@pytest.fixture
def adapters():
    return FakeAdapters()


@pytest.fixture
async def app(settings, adapters, monkeypatch):
    monkeypatch.setattr("app.core.response_cache.CACHE_TTL_SECONDS", 0)
    app = create_app(settings, adapters)
    async with app.state.database.begin_transaction() as session:
        await delete_all_data(session)
    yield app
    await app.state.database.engine.dispose()


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
async def client(app):
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app),
        base_url="https://testserver",
        headers={"Accept-Language": "en"},
    ) as client:
        yield client


@pytest.fixture
def store_records(database):
    async def merge_records(*records):
        async with database.begin_transaction() as session:
            for record in records:
                await session.merge(record)
                await session.flush()

    return merge_records


@pytest.fixture
def feed_headers(settings):
    return {"Authorization": f"Bearer {settings.feed_key.get_secret_value()}"}


@pytest.fixture
def ingest_rates(client, feed_headers):
    async def post_rows(*rows, path="rates", **params):
        response = await client.post(
            f"/v1/ingest/{path}", json=rows, params=params, headers=feed_headers
        )
        return response.raise_for_status().json()

    return post_rows


@pytest.fixture
async def connect_socket(app, monkeypatch):
    """Serves `app` with its workers on a loopback port and connects Socket.IO clients to it."""
    monkeypatch.setattr("app.factory.RATE_BROADCAST_INTERVAL_SECONDS", 0)
    monkeypatch.setattr("app.factory.QUOTE_BROADCAST_INTERVAL_SECONDS", 0.02)
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, log_level="error"))
    server_task = asyncio.create_task(server.serve([listener]))
    socket_clients = []

    async def connect(token=None):
        socket_client = SocketClient()
        socket_clients.append(socket_client)
        await socket_client.connect(f"http://127.0.0.1:{listener.getsockname()[1]}", token)
        return socket_client

    yield connect
    for socket_client in socket_clients:
        await socket_client.disconnect()
    server.should_exit = True
    await server_task


@pytest.fixture
async def guest_headers(client):
    """A guest's device that has a push token."""
    headers = await register_guest(client)
    await put_push_token(client, headers)
    return headers


@pytest.fixture
def set_price(ingest_rates, clock):
    """Ingests a rate whose buy and sell both equal `price`, `delay` after the previous one."""

    async def ingest_price(price, code="GRAM_GOLD", delay=timedelta(seconds=1)):
        clock.shift(delay)
        await ingest_rates(create_rate_row(code, price, price))

    return ingest_price


@pytest.fixture
def deliver_pushes(database, adapters):
    """Runs a new worker over the outbox and returns every push sent so far."""

    async def run_worker():
        await PushWorker(database, adapters.push_sender).deliver_due_pushes()
        return adapters.push_sender.sent_pushes

    return run_worker


@pytest.fixture
async def owner_headers(client, store_records):
    """The owner of an active shop."""
    headers = await sign_in_as(client, "owner@example.com")
    user = (await client.get("/v1/me", headers=headers)).json()
    await store_records(create_shop(owner_id=UUID(user["id"])))
    return headers


@pytest.fixture
async def poll(store_records):
    record = create_poll()
    await store_records(record)
    return record
