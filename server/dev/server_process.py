"""Runs a server entry as a child process, for fault tests and benchmarks."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

import httpx

START_TIMEOUT_SECONDS = 90


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    client: httpx.AsyncClient


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


async def wait_until_listening(port: int) -> None:
    async with asyncio.timeout(START_TIMEOUT_SECONDS):
        while True:
            with suppress(ConnectionRefusedError):
                _, writer = await asyncio.open_connection("127.0.0.1", port)
                writer.close()
                return
            await asyncio.sleep(0.05)


@asynccontextmanager
async def start_server(
    database_url: str, module: str = "dev.main", **environment: str
) -> AsyncIterator[ServerProcess]:
    port = find_free_port()
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", module),
        env=os.environ | {"DATABASE_URL": database_url, "API_PORT": str(port)} | environment,
        stdout=subprocess.DEVNULL,
    )
    try:
        await wait_until_listening(port)
        async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=60) as client:
            yield ServerProcess(process, client)
    finally:
        if process.returncode is None:
            process.send_signal(signal.SIGINT)
        await process.wait()
