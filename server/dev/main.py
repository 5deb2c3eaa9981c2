"""Dev entry: `python -m dev.main`. The production app with stand-ins and demo data."""

import asyncio

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.core.database import Database
from app.core.server import run_server
from app.core.settings import load_settings
from app.factory import create_app
from app.market.service import list_rates
from dev.adapters import FakeAdapters
from dev.database import prepare_database
from dev.demo.polls import load_todays_polls
from dev.fixtures import FixtureName, load_fixture
from dev.router import create_dev_router
from dev.settings import DevSettings


async def prepare_demo_database(database_url: str) -> None:
    await prepare_database(database_url)
    database = Database(database_url)
    async with database.begin_transaction() as session:
        if not await list_rates(session):
            await load_fixture(session, FixtureName.DEMO)
        await load_todays_polls(session)
    await database.engine.dispose()


def create_dev_app(settings: DevSettings) -> FastAPI:
    adapters = FakeAdapters()
    app = create_app(settings, adapters)
    app.include_router(create_dev_router(app, adapters))
    # The browser preview runs on another port. Phones send no cross-origin requests.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date"],
    )
    return app


def main() -> None:
    settings = load_settings(DevSettings)
    asyncio.run(prepare_demo_database(settings.database_url))
    run_server(create_dev_app(settings), settings)


if __name__ == "__main__":
    main()
