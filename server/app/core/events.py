"""In-process domain events, dispatched after the transaction that produced them commits."""

import logging
from collections import defaultdict
from collections.abc import Awaitable, Callable
from typing import Any, TypeVar

from sqlmodel.ext.asyncio.session import AsyncSession

logger = logging.getLogger(__name__)

EventT = TypeVar("EventT")

PENDING_EVENTS_KEY = "pending_events"


def publish_after_commit(session: AsyncSession, event: object) -> None:
    """Queue `event` on `session`. A rollback discards it."""
    session.info.setdefault(PENDING_EVENTS_KEY, []).append(event)


class EventBus:
    def __init__(self) -> None:
        self._handlers: dict[type, list[Callable[[Any], Awaitable[None]]]] = defaultdict(list)

    def add_handler(
        self, event_class: type[EventT], handler: Callable[[EventT], Awaitable[None]]
    ) -> None:
        self._handlers[event_class].append(handler)

    async def dispatch_pending_events(self, session: AsyncSession) -> None:
        for event in session.info.pop(PENDING_EVENTS_KEY, []):
            for handler in self._handlers[type(event)]:
                try:
                    await handler(event)
                except Exception:
                    # The transaction is committed, so the request must still succeed.
                    logger.exception("Handler of %s failed", type(event).__name__)
