"""The quote rooms and their `quote:update` event."""

import json
import re
from uuid import UUID

import socketio

from app.core.errors import NotFoundError
from app.core.realtime import NAMESPACE
from app.core.response_cache import CachedBody, ResponseCache
from app.shops.quotes import list_instrument_quotes, list_shop_quotes

QUOTE_BROADCAST_INTERVAL_SECONDS = 5
MAX_QUOTE_ROOM_COUNT = 40
QUOTE_ROOM_PATTERN = re.compile(
    r"quotes:[A-Z0-9_]{1,32}|shop:[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
)


def is_quote_room(room: object) -> bool:
    return isinstance(room, str) and QUOTE_ROOM_PATTERN.fullmatch(room) is not None


class QuoteBroadcaster:
    """Emits a room's quotes when they differ from the previous broadcast.

    Each process compares the rooms that its own sockets occupy with the database. Every cause
    of a change (rate, quote, shop status) is thus covered, whichever process made it, and an
    empty room costs nothing.
    """

    def __init__(self, socket_server: socketio.AsyncServer, cache: ResponseCache) -> None:
        self._socket_server = socket_server
        self._cache = cache
        self._etags_by_room: dict[str, str] = {}

    async def join_room(self, socket_id: str, room: object = None) -> bool:
        """Return False, as the acknowledgement, if `room` is invalid or over the limit."""
        room_count = sum(map(is_quote_room, self._socket_server.rooms(socket_id)))
        if not is_quote_room(room) or room_count >= MAX_QUOTE_ROOM_COUNT:
            return False
        await self._socket_server.enter_room(socket_id, room)
        return True

    async def leave_room(self, socket_id: str, room: object = None) -> None:
        if is_quote_room(room):
            await self._socket_server.leave_room(socket_id, room)

    async def broadcast_changed_rooms(self) -> None:
        local_rooms = list(self._socket_server.manager.rooms.get(NAMESPACE, {}))
        etags_by_room = {}
        for room in filter(is_quote_room, local_rooms):
            body = await self._load_quotes(room)
            etags_by_room[room] = body.etag
            if body.etag != self._etags_by_room.get(room):
                payload = {"room": room, "quotes": json.loads(body.json_bytes)}
                await self._socket_server.emit("quote:update", payload, room, ignore_queue=True)
        self._etags_by_room = etags_by_room

    async def _load_quotes(self, room: str) -> CachedBody:
        room_kind, _, key = room.partition(":")
        try:
            if room_kind == "shop":
                return await self._cache.get_body(list_shop_quotes, UUID(key))
            return await self._cache.get_body(list_instrument_quotes, key)
        except NotFoundError:
            # The empty list withdraws the quotes of a shop that has been suspended.
            return CachedBody(b"[]")
