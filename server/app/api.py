"""The HTTP surface: every router, and the OpenAPI description of the socket events."""

from fastapi import APIRouter, FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from app.core import health
from app.core.errors import ErrorResponse, register_error_handlers
from app.ingestion.router import router as ingestion_router
from app.market.router import router as market_router
from app.market.schemas import MarketRate
from app.shops.router import router as shops_router
from app.shops.schemas import QuoteUpdate

MAX_BODY_BYTES = 256 * 1024

# Routers are matched in order, so the hot reads come first.
ROUTERS = (
    health.router,
    market_router,
    shops_router,
    ingestion_router,
)

# OpenAPI webhooks describe messages that the server sends; the app's payload types come from them.
socket_events = APIRouter(tags=["socket"])


@socket_events.post("rate:update")
def receive_rate_update(payload: list[MarketRate]) -> None:
    """Socket.IO event in the room `rates`."""


@socket_events.post("quote:update")
def receive_quote_update(payload: QuoteUpdate) -> None:
    """Socket.IO event in the rooms `quotes:{instrumentCode}` and `shop:{shopId}`."""


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Rayiç API",
        version="1.0.0",
        lifespan=lifespan,
        webhooks=socket_events,
        max_body_size=MAX_BODY_BYTES,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The documentation pages load scripts from a CDN; openapi.json is in the repository.
        openapi_url=None,
    )
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api
