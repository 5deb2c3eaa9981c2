"""Requests generated from openapi.json, valid and not, must never produce a 5xx."""

import json
from functools import cache
from pathlib import Path
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings
from hypothesis_jsonschema import from_schema

from tests.support.clock import NOW
from tests.support.factories import create_shop_input

DOCUMENT = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
OPERATIONS = [
    (method, path)
    for path, item in DOCUMENT["paths"].items()
    if path.startswith("/v1")
    for method in item
]

EDGE_VALUES = strategies.sampled_from(
    [
        None,
        True,
        0,
        -1,
        10**30,
        1e308,
        1e-300,
        float("nan"),
        "",
        "\0",
        "\ud800",
        "x" * 5000,
        [],
        {},
        "0001-01-01T00:00:00+23:00",
        "9999-12-31T23:59:59-23:00",
    ]
)
# Values that pass the look-ups, so that generated requests reach the code behind them.
KNOWN_VALUES = {
    "code": "USD",
    "instrumentCode": "USD",
    "bankCode": "TEB",
    "email": "user@example.com",
    "idToken": "test-login:new@example.com",
    "updatedAt": NOW.isoformat(),
} | create_shop_input()


@cache
def create_schema_strategy(schema_json):
    schema = json.loads(schema_json) | {"components": DOCUMENT["components"]}
    return from_schema(schema, custom_formats={"uuid": strategies.uuids().map(str)})


def mutate_value(data, value, name=None):
    """Replace some members of a schema-valid `value` with known values or edge values."""
    choice = data.draw(strategies.integers(0, 9))
    if choice == 9:
        return data.draw(EDGE_VALUES)
    if choice < 8 and name in KNOWN_VALUES:
        return KNOWN_VALUES[name]
    if isinstance(value, dict):
        return {key: mutate_value(data, member, key) for key, member in value.items()}
    return [mutate_value(data, member) for member in value] if isinstance(value, list) else value


def draw_value(data, schema, name=None):
    return mutate_value(data, data.draw(create_schema_strategy(json.dumps(schema))), name)


def draw_url(data, path, operation):
    query = []
    for parameter in operation.get("parameters", []):
        name = parameter["name"]
        value = quote(str(draw_value(data, parameter["schema"], name)), safe="", errors="replace")
        if parameter["in"] == "path":
            path = path.replace(f"{{{name}}}", value)
        else:
            query.append(f"{name}={value}")
    return f"{path}?{'&'.join(query)}"


def draw_body_options(data, operation):
    content = operation.get("requestBody", {}).get("content", {})
    if "application/json" in content:
        body = json.dumps(draw_value(data, content["application/json"]["schema"]))
        return {"content": body, "headers": {"Content-Type": "application/json"}}
    return {"files": {"file": data.draw(strategies.binary())}} if content else {}


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
@hypothesis_settings(
    derandomize=True, max_examples=25, deadline=None, suppress_health_check=list(HealthCheck)
)
@given(data=strategies.data())
async def test_request_never_gives_a_server_error(
    client, owner_headers, feed_headers, method, path, data
):
    operation = DOCUMENT["paths"][path][method]
    client.headers.update(feed_headers if "/ingest/" in path else owner_headers)

    response = await client.request(
        method, draw_url(data, path, operation), **draw_body_options(data, operation)
    )

    assert response.status_code < 500
