"""The test logins, listed in the app's dev/README.md."""

from datetime import date

from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import UserRecord, UserRole
from app.core.clock import get_current_time
from app.core.localization import Language


async def load_test_logins(session: AsyncSession) -> None:
    for role in UserRole:
        session.add(
            UserRecord(
                email=f"{role}@example.com",
                role=role,
                locale=Language.EN,
                birth_date=date(1990, 5, 17),
                consent_at=get_current_time(),
            )
        )
