from uuid import UUID

from fastapi import APIRouter, Request, Response

from app.core.response_cache import create_cached_response
from app.market.schemas import CatalogueCode
from app.shops import quotes, service
from app.shops.schemas import Shop, ShopQuote

router = APIRouter(prefix="/v1", tags=["shops"])


@router.get("/instruments/{code}/quotes", response_model=list[ShopQuote])
async def list_instrument_quotes(request: Request, code: CatalogueCode) -> Response:
    return await create_cached_response(request, quotes.list_instrument_quotes, code)


@router.get("/shops", response_model=list[Shop])
async def list_shops(request: Request) -> Response:
    return await create_cached_response(request, service.list_active_shops)


@router.get("/shops/{id}", response_model=Shop)
async def get_shop(request: Request, id: UUID) -> Response:
    return await create_cached_response(request, service.get_active_shop, id)


@router.get("/shops/{id}/quotes", response_model=list[ShopQuote])
async def list_shop_quotes(request: Request, id: UUID) -> Response:
    return await create_cached_response(request, quotes.list_shop_quotes, id)
