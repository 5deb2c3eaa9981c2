import asyncio
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection, TypeDecorator

from app.core.migrations import run_on_connection
from app.core.settings import DatabaseSettings, load_settings
from app.metadata import load_metadata


def render_item(item_kind: str, item: object, _: AutogenContext) -> str | Literal[False]:
    """Render SQLModel's column types as plain SQLAlchemy types, which outlive its releases."""
    if item_kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
asyncio.run(run_on_connection(database_url, run_migrations))
