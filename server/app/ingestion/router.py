import secrets
from typing import Annotated

from fastapi import APIRouter, Body, Depends, Query
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.core.database import RequestSession
from app.core.errors import UnauthorizedError
from app.core.settings import AppSettings
from app.ingestion import service
from app.ingestion.schemas import MAX_BATCH_ROW_COUNT, BankRateRow, IngestionResult, MarketRateRow

feed_key_scheme = HTTPBearer(scheme_name="FeedKey", auto_error=False)


async def require_feed_key(
    settings: AppSettings,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(feed_key_scheme)],
) -> None:
    expected_key = settings.feed_key.get_secret_value().encode()
    if not credentials or not secrets.compare_digest(
        credentials.credentials.encode(), expected_key
    ):
        raise UnauthorizedError


router = APIRouter(
    prefix="/v1/ingest", tags=["ingestion"], dependencies=[Depends(require_feed_key)]
)

SkipDeviationCheck = Annotated[bool, Query(alias="skipDeviationCheck")]


@router.post("/rates")
async def ingest_rates(
    session: RequestSession,
    rows: Annotated[list[MarketRateRow], Body(max_length=MAX_BATCH_ROW_COUNT)],
    skip_deviation_check: SkipDeviationCheck = False,
) -> IngestionResult:
    return await service.ingest_rates(session, rows, skip_deviation_check)


@router.post("/bank-rates")
async def ingest_bank_rates(
    session: RequestSession,
    rows: Annotated[list[BankRateRow], Body(max_length=MAX_BATCH_ROW_COUNT)],
    skip_deviation_check: SkipDeviationCheck = False,
) -> IngestionResult:
    return await service.ingest_bank_rates(session, rows, skip_deviation_check)
