"""Prints the OpenAPI document: `python -m app.openapi`."""

import json
from typing import Any

from pydantic import Field

from app.alarms.schemas import Alarm
from app.api import create_api
from app.core.schemas import ApiModel
from app.market.schemas import MarketRate
from app.shops.schemas import QuoteUpdate


class SocketEvents(ApiModel):
    """The payload of each event that the server emits, by event name."""

    rate_update: list[MarketRate] = Field(alias="rate:update")
    quote_update: QuoteUpdate = Field(alias="quote:update")
    alarm_sync: Alarm = Field(alias="alarm:sync")


def create_openapi_document() -> dict[str, Any]:
    api = create_api()

    # Describes the mounted Socket.IO server, so that the app's payload types are generated too.
    @api.get("/socket.io/", response_model=SocketEvents, tags=["socket"])
    def connect_socket() -> None:
        """Socket.IO endpoint, WebSocket transport only."""

    return api.openapi()


if __name__ == "__main__":
    print(json.dumps(create_openapi_document(), indent=2))
