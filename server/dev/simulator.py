"""A random-walk market that feeds the real ingestion service."""

import asyncio
from random import Random

from app.core.clock import get_current_time
from app.core.database import Database
from app.ingestion.schemas import MarketRateInput
from app.ingestion.service import ingest_rates
from app.market.models import InstrumentKind
from app.market.service import list_instruments, list_rates
from dev.demo.banks import feed_bank_rates
from dev.demo.market import convert_to_decimal

SIMULATOR_INTERVAL_SECONDS = 2
BANK_UPDATE_PERIOD_TICKS = 10
# Standard deviation of one tick's relative move: shared by a kind, and added per currency.
KIND_VOLATILITY = 0.00005
CURRENCY_VOLATILITY = 0.00002
# The other currencies repeat their price, as a heartbeat.
MOVING_CURRENCY_SHARE = 0.4


class MarketSimulator:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._random = Random("simulator")
        self._tick_count = 0
        self._tick_lock = asyncio.Lock()
        self._is_paused = False

    async def set_paused(self, is_paused: bool) -> None:
        """Return once no tick is in progress."""
        async with self._tick_lock:
            self._is_paused = is_paused

    async def run_tick(self) -> None:
        async with self._tick_lock, self._database.begin_transaction() as session:
            if self._is_paused:
                return
            kind_moves = {kind: self._random.gauss(0, KIND_VOLATILITY) for kind in InstrumentKind}
            factors = {
                instrument.code: convert_to_decimal(
                    1 + self._generate_move(instrument.kind, kind_moves[instrument.kind])
                )
                for instrument in await list_instruments(session)
            }
            now = get_current_time()
            rows = [
                MarketRateInput(
                    instrument_code=rate.instrument_code,
                    buy=rate.buy * factors[rate.instrument_code],
                    sell=rate.sell * factors[rate.instrument_code],
                    updated_at=now,
                )
                for rate in await list_rates(session)
            ]
            await ingest_rates(session, rows)
            if self._tick_count % BANK_UPDATE_PERIOD_TICKS == 0:
                await feed_bank_rates(session)
            self._tick_count += 1

    def _generate_move(self, kind: InstrumentKind, kind_move: float) -> float:
        if kind is InstrumentKind.GOLD:
            return kind_move
        if self._random.random() < MOVING_CURRENCY_SHARE:
            return self._random.gauss(kind_move, CURRENCY_VOLATILITY)
        return 0
