"""Production entry: `python -m app.main`."""

import asyncio

from app.core.migrations import verify_database
from app.core.server import run_server
from app.core.settings import Settings, load_settings
from app.factory import create_app


def main() -> None:
    settings = load_settings(Settings)
    asyncio.run(verify_database(settings.database_url))
    run_server(create_app(settings), settings)


if __name__ == "__main__":
    main()
