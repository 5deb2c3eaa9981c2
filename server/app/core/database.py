from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from typing import Annotated, Any

import asyncpg
from fastapi import Depends, Request
from sqlalchemy import Result, TextClause, exc, func, make_url
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import SQLModel, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.events import EventBus

CONNECT_TIMEOUT_SECONDS = 5

# SQLAlchemy wraps driver errors of a statement, but not those of a connection attempt.
DATABASE_CONNECTION_ERRORS: tuple[type[Exception], ...] = (
    OSError,
    asyncpg.PostgresError,
    exc.InterfaceError,
    exc.OperationalError,
    exc.TimeoutError,
)


def create_engine(database_url: str) -> AsyncEngine:
    url = make_url(database_url).set(drivername="postgresql")
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, so libpq parameters such as sslmode keep working.
        connect_args={
            "dsn": url.render_as_string(hide_password=False),
            "timeout": CONNECT_TIMEOUT_SECONDS,
            # With many alarms, PostgreSQL would spend longer compiling their query than running it.
            "server_settings": {"jit": "off"},
        },
        pool_size=10,
        pool_pre_ping=True,
        # Keeps emails and tokens out of logged exceptions.
        hide_parameters=True,
    )


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = create_engine(database_url)
        self.event_bus = EventBus()

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit and then dispatch the queued events, or roll back if the block raises."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session, session.begin():
            yield session
        await self.event_bus.dispatch_pending_events(session)


async def execute_sql(
    session: AsyncSession, statement: TextClause, **parameters: object
) -> Result[*tuple[Any, ...]]:
    connection = await session.connection()
    return await connection.execute(statement, parameters)


async def upsert_rows(
    session: AsyncSession, table: type[SQLModel], rows: Sequence[Mapping[str, object]]
) -> None:
    """Insert `rows` in one round trip, replacing stored rows that have the same primary key."""
    if not rows:
        return
    statement = insert(table)
    await session.exec(
        statement.on_conflict_do_update(
            index_elements=statement.table.primary_key, set_=dict(statement.excluded.items())
        ),
        params=rows,
    )


async def acquire_advisory_lock(session: AsyncSession, lock_name: str) -> None:
    """Block until this transaction holds `lock_name`, across all server processes."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


AppDatabase = Annotated[Database, Depends(get_database)]


async def open_request_session(database: AppDatabase) -> AsyncIterator[AsyncSession]:
    async with database.begin_transaction() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is not a 200.
RequestSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
