"""Long-running tasks that every server process runs for itself."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Coroutine
from contextlib import asynccontextmanager

logger = logging.getLogger(__name__)


async def repeat_forever(step: Callable[[], Awaitable[object]], interval_seconds: float) -> None:
    """Call `step`, sleep for `interval_seconds` and repeat. A failed step is logged."""
    while True:
        try:
            await step()
        except Exception:
            logger.exception("Background step %r failed", step)
        await asyncio.sleep(interval_seconds)


@asynccontextmanager
async def run_in_background(*coroutines: Coroutine[None, None, None]) -> AsyncIterator[None]:
    """Run `coroutines` for the duration of the block, then cancel them."""
    async with asyncio.TaskGroup() as task_group:
        tasks = [task_group.create_task(coroutine) for coroutine in coroutines]
        yield
        for task in tasks:
            task.cancel()
