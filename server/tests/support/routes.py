import re
from uuid import uuid4

from fastapi.routing import iter_route_contexts

from app.api import create_api


def list_routes():
    """Return every route of the production API as `METHOD /path/{parameter}`."""
    return [
        f"{method} {route.path}"
        for route in iter_route_contexts(create_api().routes)
        for method in route.methods
    ]


async def request_route(client, route, **options):
    method, path = route.split()
    return await client.request(
        method, re.sub(r"\{\w+\}", str(uuid4()), path.replace("{code}", "USD")), **options
    )
