"""The test logins, listed in the app's dev/README.md."""

from datetime import date

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import UserRecord, UserRole
from app.core.clock import get_current_time
from app.core.localization import Language
from app.shops.models import ShopRecord, ShopType


async def load_test_logins(session: AsyncSession) -> None:
    """The owner gets the first exchange office."""
    users = {
        role: UserRecord(
            email=f"{role}@example.com",
            role=role,
            locale=Language.EN,
            birth_date=date(1990, 5, 17),
            consent_at=get_current_time(),
        )
        for role in UserRole
    }
    session.add_all(users.values())
    shops = await session.exec(
        select(ShopRecord).filter_by(type=ShopType.EXCHANGE).order_by(col(ShopRecord.id)).limit(1)
    )
    shops.one().owner_id = users[UserRole.OWNER].id
