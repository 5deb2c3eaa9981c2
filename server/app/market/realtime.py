"""The `rate:update` event."""

import asyncio
from dataclasses import dataclass

import socketio

from app.market.schemas import MarketRate

RATES_ROOM = "rates"
RATE_BROADCAST_INTERVAL_SECONDS = 1


@dataclass(frozen=True)
class RatesChanged:
    rates: list[MarketRate]


class RateBroadcaster:
    """Merges the rates accepted since the previous broadcast into one event."""

    def __init__(self, socket_server: socketio.AsyncServer) -> None:
        self._socket_server = socket_server
        self._pending_rates: dict[str, MarketRate] = {}
        self._has_pending_rates = asyncio.Event()

    async def enqueue_rates(self, event: RatesChanged) -> None:
        self._pending_rates.update({rate.instrument_code: rate for rate in event.rates})
        self._has_pending_rates.set()

    async def broadcast_next_batch(self) -> None:
        """Wait until at least one rate is pending, then emit all pending rates."""
        await self._has_pending_rates.wait()
        payload = [rate.model_dump(mode="json") for rate in self._pending_rates.values()]
        self._pending_rates.clear()
        self._has_pending_rates.clear()
        await self._socket_server.emit("rate:update", payload, room=RATES_ROOM)
