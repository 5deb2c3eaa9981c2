"""Composition root: connects the API, the socket server, the workers and the scheduled jobs."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

import socketio
from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from app.account.service import anonymize_deleted_accounts, delete_idle_guests
from app.alarms.realtime import AlarmBroadcaster, AlarmChanged
from app.alarms.service import delete_old_tombstones
from app.api import create_api
from app.auth.email_codes import delete_expired_email_codes
from app.auth.email_sender import EmailSender
from app.auth.google import GoogleVerifier
from app.auth.sessions import SocketRevoked, delete_expired_sessions
from app.core.background import repeat_forever, run_in_background
from app.core.database import Database
from app.core.pages import STATIC_DIRECTORY
from app.core.rate_limit import delete_expired_rate_limits
from app.core.realtime import create_socket_server
from app.core.response_cache import ResponseCache
from app.core.scheduler import ScheduledJob, run_scheduler
from app.core.settings import Settings
from app.market.history import downsample_history
from app.market.realtime import (
    RATE_BROADCAST_INTERVAL_SECONDS,
    RATES_ROOM,
    RateBroadcaster,
    RatesChanged,
)
from app.push.sender import PushSender
from app.push.worker import PUSH_POLL_INTERVAL_SECONDS, PushWorker
from app.shops.photos import PHOTO_URL_PREFIX, PhotosRemoved, delete_photo_files
from app.shops.realtime import QUOTE_BROADCAST_INTERVAL_SECONDS, QuoteBroadcaster

SCHEDULED_JOBS = (
    ScheduledJob(downsample_history, timedelta(minutes=15)),
    ScheduledJob(delete_expired_rate_limits, timedelta(hours=1)),
    ScheduledJob(delete_expired_email_codes, timedelta(hours=1)),
    ScheduledJob(delete_expired_sessions, timedelta(days=1)),
    ScheduledJob(anonymize_deleted_accounts, timedelta(days=1)),
    ScheduledJob(delete_idle_guests, timedelta(days=1)),
    ScheduledJob(delete_old_tombstones, timedelta(days=1)),
)


@dataclass(frozen=True)
class Adapters:
    """The external services. Each entry point passes its own implementations."""

    email_sender: EmailSender
    google_verifier: GoogleVerifier
    push_sender: PushSender


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    database = Database(settings.database_url)
    response_cache = ResponseCache(database)
    socket_server = create_socket_server(settings.redis_url)
    rate_broadcaster = RateBroadcaster(socket_server)
    quote_broadcaster = QuoteBroadcaster(socket_server, response_cache)
    alarm_broadcaster = AlarmBroadcaster(socket_server, database, settings.session_secret)
    push_worker = PushWorker(database, adapters.push_sender)

    async def handle_connect(socket_id: str, environ: object, auth: object = None) -> None:
        await socket_server.enter_room(socket_id, RATES_ROOM)
        match auth:
            case {"token": str(token)}:
                await alarm_broadcaster.attach_socket(socket_id, token)

    socket_server.on("connect", handle_connect)
    socket_server.on("room:join", quote_broadcaster.join_room)
    socket_server.on("room:leave", quote_broadcaster.leave_room)
    database.event_bus.add_handler(RatesChanged, rate_broadcaster.enqueue_rates)
    database.event_bus.add_handler(AlarmChanged, alarm_broadcaster.enqueue_change)
    database.event_bus.add_handler(SocketRevoked, alarm_broadcaster.detach_socket)
    database.event_bus.add_handler(
        PhotosRemoved, partial(delete_photo_files, settings.photo_directory)
    )

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        workers = (
            repeat_forever(rate_broadcaster.broadcast_next_batch, RATE_BROADCAST_INTERVAL_SECONDS),
            repeat_forever(
                quote_broadcaster.broadcast_changed_rooms, QUOTE_BROADCAST_INTERVAL_SECONDS
            ),
            repeat_forever(alarm_broadcaster.broadcast_next_change, interval_seconds=0),
            repeat_forever(push_worker.deliver_due_pushes, PUSH_POLL_INTERVAL_SECONDS),
        )
        async with run_in_background(*workers):
            with run_scheduler(database, SCHEDULED_JOBS):
                yield
        await socket_server.shutdown()
        await database.engine.dispose()

    app = create_api(lifespan)
    app.mount("/socket.io", socketio.ASGIApp(socket_server))
    settings.photo_directory.mkdir(parents=True, exist_ok=True)
    app.mount(PHOTO_URL_PREFIX, StaticFiles(directory=settings.photo_directory))
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.database = database
    app.state.response_cache = response_cache
    return app
