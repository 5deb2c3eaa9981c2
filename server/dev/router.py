"""The `/dev` routes, which control the stand-ins."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from decimal import Decimal
from http import HTTPStatus

from fastapi import APIRouter, FastAPI

from app.auth.email_sender import Email
from app.core.background import repeat_forever, run_in_background
from app.core.clock import get_current_time
from app.core.database import Database, RequestSession
from app.core.schemas import ApiModel
from app.ingestion.schemas import MarketRateInput
from app.ingestion.service import ingest_rates
from dev.adapters import FakeAdapters, SentPush
from dev.fixtures import FixtureName, load_fixture
from dev.simulator import SIMULATOR_INTERVAL_SECONDS, MarketSimulator


class RateOverride(ApiModel):
    instrument_code: str
    buy: Decimal
    sell: Decimal


class SimulatorCommand(ApiModel):
    paused: bool = True
    rates: tuple[RateOverride, ...] = ()


def create_dev_router(app: FastAPI, adapters: FakeAdapters) -> APIRouter:
    database: Database = app.state.database
    simulator = MarketSimulator(database)

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with run_in_background(
            repeat_forever(simulator.run_tick, SIMULATOR_INTERVAL_SECONDS)
        ):
            yield

    router = APIRouter(prefix="/dev", lifespan=lifespan)

    @router.get("/emails")
    async def list_emails() -> list[Email]:
        """Newest first."""
        return adapters.email_sender.sent_emails[::-1]

    @router.get("/pushes")
    async def list_pushes() -> list[SentPush]:
        """Newest first."""
        return adapters.push_sender.sent_pushes[::-1]

    @router.post("/simulator", status_code=HTTPStatus.NO_CONTENT)
    async def control_simulator(session: RequestSession, command: SimulatorCommand) -> None:
        await simulator.set_paused(command.paused)
        rows = [
            MarketRateInput(**dict(rate), updated_at=get_current_time()) for rate in command.rates
        ]
        await ingest_rates(session, rows, skip_deviation_check=True)

    @router.post("/fixtures/{name}", status_code=HTTPStatus.NO_CONTENT)
    async def reset_to_fixture(name: FixtureName) -> None:
        await simulator.set_paused(True)
        async with database.begin_transaction() as session:
            await load_fixture(session, name)
        app.state.response_cache.clear_entries()
        adapters.email_sender.sent_emails.clear()
        adapters.push_sender.sent_pushes.clear()
        await simulator.set_paused(name is not FixtureName.DEMO)

    return router
