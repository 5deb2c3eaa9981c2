"""Fixed-window rate limits, stored in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.errors import ApiError
from app.core.localization import LocalizedText
from app.core.models import RateLimitRecord


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"
    message = LocalizedText(
        tr="Çok fazla deneme yapıldı. Biraz sonra tekrar deneyin.",
        en="Too many attempts. Try again a little later.",
    )


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta

    async def count_request(self, session: AsyncSession, subject: str) -> None:
        """Raise `RateLimitedError` if `subject` has used up its window."""
        now = get_current_time()
        is_expired = col(RateLimitRecord.expires_at) <= now
        result = await session.exec(
            insert(RateLimitRecord)
            .values(key=f"{self.name}:{subject}", request_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=["key"],
                set_={
                    "request_count": case((is_expired, 1), else_=RateLimitRecord.request_count + 1),
                    "expires_at": case(
                        (is_expired, now + self.window), else_=RateLimitRecord.expires_at
                    ),
                },
            )
            .returning(col(RateLimitRecord.request_count), col(RateLimitRecord.expires_at))
        )
        request_count, expires_at = result.one()
        if request_count > self.max_request_count:
            retry_after_seconds = math.ceil((expires_at - now).total_seconds())
            raise RateLimitedError(headers={"Retry-After": str(retry_after_seconds)})

    async def refund_request(self, session: AsyncSession, subject: str) -> None:
        await session.exec(
            update(RateLimitRecord)
            .where(col(RateLimitRecord.key) == f"{self.name}:{subject}")
            .values(request_count=RateLimitRecord.request_count - 1)
        )


async def delete_expired_rate_limits(session: AsyncSession) -> None:
    await session.exec(
        delete(RateLimitRecord).where(col(RateLimitRecord.expires_at) <= get_current_time())
    )


async def get_client_address(request: Request) -> str:
    """Uvicorn takes the address from X-Forwarded-For if the peer is in TRUSTED_PROXIES."""
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
