"""Serves hot public reads from serialised bytes, with gzip and ETag."""

import asyncio
import gzip
import hashlib
from collections.abc import Awaitable, Callable, Hashable
from dataclasses import dataclass
from functools import cached_property
from http import HTTPStatus
from typing import TypeVarTuple

from fastapi import Request, Response
from pydantic_core import to_json
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import Database

# Short enough that no process needs to invalidate the entries of another.
CACHE_TTL_SECONDS = 1.0
GZIP_LEVEL = 4

Arguments = TypeVarTuple("Arguments")


@dataclass(frozen=True)
class CachedBody:
    json_bytes: bytes

    @cached_property
    def gzip_bytes(self) -> bytes:
        return gzip.compress(self.json_bytes, GZIP_LEVEL)

    @cached_property
    def etag(self) -> str:
        return f'W/"{hashlib.blake2b(self.json_bytes, digest_size=12).hexdigest()}"'


class ResponseCache:
    """Memoises `query(session, *arguments)`. Concurrent misses share one execution."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._entries: dict[Hashable, asyncio.Task[CachedBody]] = {}

    async def get_body(
        self,
        query: Callable[[AsyncSession, *Arguments], Awaitable[object]],
        *arguments: *Arguments,
    ) -> CachedBody:
        key = (query, arguments)
        if key not in self._entries:
            self._entries[key] = asyncio.create_task(self._load_body(query, *arguments))
            asyncio.get_running_loop().call_later(CACHE_TTL_SECONDS, self._entries.pop, key, None)
        # A cancelled request must not cancel the load that other requests await.
        return await asyncio.shield(self._entries[key])

    def clear_entries(self) -> None:
        self._entries.clear()

    async def _load_body(
        self,
        query: Callable[[AsyncSession, *Arguments], Awaitable[object]],
        *arguments: *Arguments,
    ) -> CachedBody:
        async with self._database.begin_transaction() as session:
            return CachedBody(to_json(await query(session, *arguments)))


async def create_cached_response(
    request: Request,
    query: Callable[[AsyncSession, *Arguments], Awaitable[object]],
    *arguments: *Arguments,
) -> Response:
    # Read from app.state: resolving a FastAPI dependency costs more than this whole function.
    cache: ResponseCache = request.app.state.response_cache
    body = await cache.get_body(query, *arguments)
    headers = {"etag": body.etag, "cache-control": "no-cache", "vary": "Accept-Encoding"}
    if request.headers.get("if-none-match") == body.etag:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" in request.headers.get("accept-encoding", ""):
        headers["content-encoding"] = "gzip"
        return Response(body.gzip_bytes, headers=headers, media_type="application/json")
    return Response(body.json_bytes, headers=headers, media_type="application/json")
