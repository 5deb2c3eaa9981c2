import asyncio
from collections import defaultdict

import socketio

EVENT_TIMEOUT_SECONDS = 15


class SocketClient:
    """A Socket.IO client that queues the payloads it receives by event name."""

    def __init__(self):
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._queues = defaultdict(asyncio.Queue)
        self._client.on("*", lambda event, payload: self._queues[event].put_nowait(payload))

    async def connect(self, url, token=None):
        await self._client.connect(
            url,
            transports=["websocket"],
            auth={"token": token} if token else None,
            wait_timeout=EVENT_TIMEOUT_SECONDS,
        )

    async def disconnect(self):
        await self._client.disconnect()

    async def join_room(self, room):
        return await self._client.call("room:join", room)

    async def receive_event(self, event):
        return await asyncio.wait_for(self._queues[event].get(), EVENT_TIMEOUT_SECONDS)

    def count_pending_events(self, event):
        return self._queues[event].qsize()
