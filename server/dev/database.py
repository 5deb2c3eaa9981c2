"""Creates, guards and empties the databases of development, tests and benchmarks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

import asyncpg
from alembic import command
from sqlalchemy import make_url
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import CONNECT_TIMEOUT_SECONDS, DATABASE_CONNECTION_ERRORS
from app.core.migrations import create_alembic_config, format_connection_error
from app.core.settings import load_settings
from app.metadata import load_metadata
from dev.settings import DevSettings

DEMO_MARKER = "rayic-demo"
CATALOGUE_TABLE_NAMES = {"alembic_version", "instrument", "bank"}


def quote_identifier(name: str | None) -> str:
    return '"{}"'.format(str(name).replace('"', '""'))


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


@asynccontextmanager
async def open_connection(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except DATABASE_CONNECTION_ERRORS as error:
        raise SystemExit(format_connection_error(database_url, error)) from None
    try:
        yield connection
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    async with open_connection(replace_database_name(database_url, "postgres")) as connection:
        if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", name):
            await connection.execute(
                f"CREATE DATABASE {quote_identifier(name)} ENCODING 'UTF8' TEMPLATE template0"
            )


async def drop_database(database_url: str) -> None:
    name = make_url(database_url).database
    async with open_connection(replace_database_name(database_url, "postgres")) as connection:
        await connection.execute(f"DROP DATABASE IF EXISTS {quote_identifier(name)} WITH (FORCE)")


async def mark_as_demo_database(database_url: str) -> None:
    """Exit instead if the database is unmarked and holds data, which fixtures would delete."""
    name = make_url(database_url).database
    async with open_connection(database_url) as connection:
        marker = await connection.fetchval(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = $1", name
        )
        if marker == DEMO_MARKER:
            return
        tables = await connection.fetch("SELECT tablename FROM pg_tables WHERE schemaname='public'")
        for table_name in {table["tablename"] for table in tables} - CATALOGUE_TABLE_NAMES:
            if await connection.fetchval(f"SELECT 1 FROM {quote_identifier(table_name)} LIMIT 1"):
                raise SystemExit(
                    f"Database {name!r} holds data and has no demo marker. "
                    "Set DATABASE_URL to a new or empty database."
                )
        await connection.execute(f"COMMENT ON DATABASE {quote_identifier(name)} IS '{DEMO_MARKER}'")


async def prepare_database(database_url: str) -> None:
    await create_database_if_missing(database_url)
    await mark_as_demo_database(database_url)
    # Alembic's env.py starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    server_url = load_settings(DevSettings).database_url
    database_url = replace_database_name(server_url, f"rayic_test_{uuid4().hex}")
    await prepare_database(database_url)
    try:
        yield database_url
    finally:
        await drop_database(database_url)


async def delete_all_data(session: AsyncSession) -> None:
    """Delete every row except the catalogue."""
    for table in reversed(load_metadata().sorted_tables):
        if table.name not in CATALOGUE_TABLE_NAMES:
            await session.exec(table.delete())
