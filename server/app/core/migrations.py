"""Programmatic access to Alembic, and the start-up check of the database."""

from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, make_url

from app.core.database import DATABASE_CONNECTION_ERRORS, create_engine

PYPROJECT_PATH = Path(__file__).parents[2] / "pyproject.toml"


ResultT = TypeVar("ResultT")


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def format_connection_error(database_url: str, error: Exception) -> str:
    masked_url = make_url(database_url).render_as_string(hide_password=True)
    cause = str(error).partition("\n")[0] or type(error).__name__
    return (
        f"Cannot connect to PostgreSQL at {masked_url} ({cause}). "
        "Start it, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/DATABASE."
    )


async def run_on_connection(
    database_url: str, function: Callable[[Connection], ResultT]
) -> ResultT:
    """Run Alembic's synchronous `function`. Exit with one line if the database is unreachable."""
    engine = create_engine(database_url)
    try:
        connection = await engine.connect()
    except DATABASE_CONNECTION_ERRORS as error:
        raise SystemExit(format_connection_error(database_url, error)) from None
    try:
        return await connection.run_sync(function)
    finally:
        await connection.close()
        await engine.dispose()


async def verify_database(database_url: str) -> None:
    """Exit with one line if the database is unreachable or not at the newest revision."""
    revision = await run_on_connection(
        database_url,
        lambda connection: MigrationContext.configure(connection).get_current_revision(),
    )
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    if revision != scripts.get_current_head():
        raise SystemExit(
            f"Database revision is {revision}, expected {scripts.get_current_head()}. "
            "Run `poetry run alembic upgrade head`."
        )
