"""Gives an email address the moderator role, creating its account if there is none."""

import asyncio
from argparse import ArgumentParser

from app.auth.models import UserRecord, UserRole
from app.auth.schemas import normalize_email
from app.auth.users import find_user
from app.core.database import Database
from app.core.migrations import verify_database
from app.core.settings import DatabaseSettings, load_settings


async def grant_moderator(database_url: str, email: str) -> None:
    await verify_database(database_url)
    database = Database(database_url)
    async with database.begin_transaction() as session:
        user = await find_user(session, email=email) or UserRecord(email=email)
        user.role = UserRole.MODERATOR
        session.add(user)
    await database.engine.dispose()


def main() -> None:
    parser = ArgumentParser(prog="python -m app.admin.grant_moderator", description=__doc__)
    parser.add_argument("email", type=normalize_email)
    email = parser.parse_args().email
    asyncio.run(grant_moderator(load_settings(DatabaseSettings).database_url, email))
    print("The address can now sign in at /admin.")


if __name__ == "__main__":
    main()
