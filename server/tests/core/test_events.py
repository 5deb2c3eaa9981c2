from contextlib import suppress
from unittest.mock import AsyncMock

from app.core.events import publish_after_commit


async def test_commit_dispatches_the_event(database):
    handler = AsyncMock()
    database.event_bus.add_handler(str, handler)

    async with database.begin_transaction() as session:
        publish_after_commit(session, "event")

    handler.assert_awaited_once_with("event")


async def test_rollback_discards_the_event(database):
    handler = AsyncMock()
    database.event_bus.add_handler(str, handler)

    with suppress(RuntimeError):
        async with database.begin_transaction() as session:
            publish_after_commit(session, "event")
            raise RuntimeError

    handler.assert_not_awaited()
