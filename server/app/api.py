"""The HTTP surface: every router."""

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from app.account import deletion_page
from app.account.router import router as account_router
from app.admin.router import router as admin_router
from app.alarms.router import router as alarms_router
from app.auth.router import router as devices_router
from app.core import health
from app.core.errors import ErrorResponse, register_error_handlers
from app.ingestion.router import router as ingestion_router
from app.market.router import router as market_router
from app.polls.router import router as polls_router
from app.push.router import router as push_router
from app.shops.owner_router import router as owner_router
from app.shops.router import router as shops_router

MAX_BODY_BYTES = 256 * 1024

# Routers are matched in order, so the hot reads come first.
ROUTERS = (
    health.router,
    market_router,
    shops_router,
    ingestion_router,
    devices_router,
    account_router,
    alarms_router,
    push_router,
    owner_router,
    polls_router,
    admin_router,
    deletion_page.router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Rayiç API",
        version="1.0.0",
        lifespan=lifespan,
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
