"""Process-level configuration of the ASGI server."""

import gc
import logging

import uvicorn
from fastapi import FastAPI

from app.core.realtime import MAX_CLIENT_MESSAGE_BYTES
from app.core.settings import Settings

GC_ALLOCATION_THRESHOLD = 100_000
SHUTDOWN_TIMEOUT_SECONDS = 5


def run_server(app: FastAPI, settings: Settings) -> None:
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s: %(name)s: %(message)s")
    # A broadcast allocates several objects per socket. With the default threshold of 700, the
    # collector would rescan every open connection many times during one broadcast.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    print(f"Starting Rayiç on http://{settings.api_host}:{settings.api_port}", flush=True)
    uvicorn.run(
        app,
        host=settings.api_host,
        port=settings.api_port,
        forwarded_allow_ips=settings.trusted_proxies,
        access_log=False,
        # At the info level, uvicorn logs the IP address of every socket.
        log_level="warning",
        # uvloop accepts one connection per loop iteration, so under load new ones wait for seconds.
        loop="asyncio",
        ws_max_size=MAX_CLIENT_MESSAGE_BYTES,
        # Per-message compression would compress one broadcast separately for every socket.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
