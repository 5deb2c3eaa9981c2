import pytest

from tests.support.routes import list_routes, request_route

PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "GET /v1/instruments",
    "GET /v1/rates",
    "GET /v1/instruments/{code}/history",
    "GET /v1/instruments/{code}/quotes",
    "GET /v1/instruments/{code}/bank-rates",
    "GET /v1/shops",
    "GET /v1/shops/{id}",
    "GET /v1/shops/{id}/quotes",
    "GET /v1/polls",
    "POST /v1/devices",
    "POST /v1/auth/email-code",
    "POST /v1/auth/email-code/verify",
    "POST /v1/auth/google",
    "GET /admin/sign-in",
    "POST /admin/sign-in",
    "GET /delete-account",
    "POST /delete-account",
}


def test_public_list_names_only_existing_routes():
    assert PUBLIC_ROUTES - set(list_routes()) == set()


@pytest.mark.parametrize("route", sorted(set(list_routes()) - PUBLIC_ROUTES))
async def test_route_outside_the_public_list_needs_credentials(client, route):
    response = await request_route(client, route)

    expected_answer = (303, "/admin/sign-in") if " /admin" in route else (401, None)
    assert (response.status_code, response.headers.get("location")) == expected_answer


async def test_301st_device_from_one_address_gives_429(client):
    body = {"platform": "ios", "appVersion": "1.0.0", "language": "en"}

    statuses = [(await client.post("/v1/devices", json=body)).status_code for _ in range(301)]

    assert statuses == [201] * 300 + [429]
