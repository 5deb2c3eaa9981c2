"""Fails if the table models differ from the result of the migrations."""

import asyncio

from alembic import command

from app.core.migrations import create_alembic_config
from dev.database import create_temporary_database


async def main() -> None:
    async with create_temporary_database() as database_url:
        await asyncio.to_thread(command.check, create_alembic_config(database_url))


if __name__ == "__main__":
    asyncio.run(main())
