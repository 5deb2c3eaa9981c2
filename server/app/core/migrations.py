"""Programmatic access to Alembic, and the start-up check of the database."""

from pathlib import Path

from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import make_url

from app.core.database import DATABASE_CONNECTION_ERRORS, create_engine

PYPROJECT_PATH = Path(__file__).parents[2] / "pyproject.toml"


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def format_connection_error(database_url: str, error: Exception) -> str:
    masked_url = make_url(database_url).render_as_string(hide_password=True)
    cause = str(error).partition("\n")[0] or type(error).__name__
    return (
        f"Cannot connect to PostgreSQL at {masked_url} ({cause}). "
        "Start it, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/DATABASE."
    )


async def verify_database(database_url: str) -> None:
    """Exit with one line if the database is unreachable or not at the newest revision."""
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            revision = await connection.run_sync(
                lambda sync_connection: MigrationContext.configure(
                    sync_connection
                ).get_current_revision()
            )
    except DATABASE_CONNECTION_ERRORS as error:
        raise SystemExit(format_connection_error(database_url, error)) from None
    finally:
        await engine.dispose()

    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    if revision != scripts.get_current_head():
        raise SystemExit(
            f"Database revision is {revision}, expected {scripts.get_current_head()}. "
            "Run `poetry run alembic upgrade head`."
        )
