from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from app.core.database import RequestSession
from app.core.schemas import ApiModel

router = APIRouter(tags=["operations"])


class HealthStatus(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> HealthStatus:
    """Liveness probe. Performs no I/O."""
    return HealthStatus()


@router.get("/ready")
async def get_readiness(session: RequestSession) -> HealthStatus:
    """Readiness probe. Answers 503 while the database is unreachable."""
    await session.exec(select(1))
    return HealthStatus()
