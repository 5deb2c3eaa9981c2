"""The dev entry on an empty database of its own, dropped on exit. End-to-end tests start it."""

import asyncio
from uuid import uuid4

from app.core.server import run_server
from app.core.settings import load_settings
from dev.database import drop_database, prepare_database, replace_database_name
from dev.main import create_dev_app
from dev.settings import DevSettings


def main() -> None:
    settings = load_settings(DevSettings)
    settings.database_url = replace_database_name(
        settings.database_url, f"rayic_test_{uuid4().hex}"
    )
    asyncio.run(prepare_database(settings.database_url))
    try:
        run_server(create_dev_app(settings), settings)
    finally:
        asyncio.run(drop_database(settings.database_url))


if __name__ == "__main__":
    main()
