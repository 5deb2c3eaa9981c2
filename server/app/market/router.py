from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from app.core.response_cache import create_cached_response
from app.market import history, service
from app.market.schemas import (
    BankRate,
    CatalogueCode,
    HistoryRange,
    Instrument,
    MarketRate,
    RatePoint,
)

router = APIRouter(prefix="/v1", tags=["market"])


@router.get("/rates", response_model=list[MarketRate])
async def list_rates(request: Request) -> Response:
    return await create_cached_response(request, service.list_rates)


@router.get("/instruments", response_model=list[Instrument])
async def list_instruments(request: Request) -> Response:
    return await create_cached_response(request, service.list_instruments)


@router.get("/instruments/{code}/history", response_model=list[RatePoint])
async def list_rate_points(
    request: Request,
    code: CatalogueCode,
    history_range: Annotated[HistoryRange, Query(alias="range")] = HistoryRange.DAY,
) -> Response:
    return await create_cached_response(request, history.list_rate_points, code, history_range)


@router.get("/instruments/{code}/bank-rates", response_model=list[BankRate])
async def list_bank_rates(request: Request, code: CatalogueCode) -> Response:
    return await create_cached_response(request, service.list_bank_rates, code)
