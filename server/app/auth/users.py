from collections.abc import Sequence
from datetime import date, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import UserRecord
from app.auth.schemas import SignUpInput
from app.core.clock import get_current_time, get_istanbul_date
from app.core.errors import ApiError
from app.core.localization import LocalizedText

MIN_AGE_YEARS = 18
# The job runs daily, so this keeps anonymisation within 30 days even after a missed run.
ANONYMIZATION_DELAY = timedelta(days=28)


class UnderageError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "underage"
    message = LocalizedText(
        tr="Hesap açmak için 18 yaşını doldurmuş olmalısınız.",
        en="You must be 18 or older to create an account.",
    )


def is_adult(birth_date: date, today: date) -> bool:
    """A person born on 29 February comes of age on 1 March."""
    return (birth_date.year + MIN_AGE_YEARS, birth_date.month, birth_date.day) <= (
        today.year,
        today.month,
        today.day,
    )


async def find_user(session: AsyncSession, **column_values: str) -> UserRecord | None:
    """Return the account, not deleted, with the given `email` or `google_subject`."""
    statement = select(UserRecord).filter_by(deleted_at=None, **column_values)
    return (await session.exec(statement)).first()


async def create_user(session: AsyncSession, email: str, sign_up: SignUpInput) -> UserRecord:
    now = get_current_time()
    if not is_adult(sign_up.birth_date, get_istanbul_date(now)):
        raise UnderageError
    user = UserRecord.model_validate(sign_up, update={"email": email, "consent_at": now})
    session.add(user)
    await session.flush()
    return user


async def anonymize_deleted_users(session: AsyncSession) -> Sequence[UUID]:
    result = await session.exec(
        update(UserRecord)
        .where(
            col(UserRecord.deleted_at) <= get_current_time() - ANONYMIZATION_DELAY,
            col(UserRecord.email).is_not(None),
        )
        .values(email=None, google_subject=None, birth_date=None)
        .returning(col(UserRecord.id))
    )
    return result.scalars().all()
