import pytest

from tests.support.accounts import get_token, sign_in_as
from tests.support.routes import list_routes, request_route

PANEL_ROUTES = [route for route in list_routes() if " /admin" in route and "sign-in" not in route]


@pytest.mark.parametrize("route", PANEL_ROUTES)
async def test_non_moderator_is_sent_to_sign_in(client, owner_headers, route):
    response = await request_route(
        client, route, headers={"Cookie": f"rayic_admin={get_token(owner_headers)}"}
    )

    assert response.headers["location"] == "/admin/sign-in"


async def test_non_moderator_cannot_sign_in(client, signed_out_panel):
    await sign_in_as(client)

    response = await signed_out_panel.sign_in("user@example.com")

    assert (response.status_code, response.headers.get("set-cookie")) == (403, None)


async def test_session_cookie_is_secure(panel):
    response = await panel.sign_in("moderator@example.com")

    assert response.headers["set-cookie"].endswith("HttpOnly; Path=/admin; SameSite=lax; Secure")


async def test_post_with_a_wrong_csrf_token_is_refused(panel):
    assert (await panel.submit_form("/sign-out", csrfToken="wrong")).status_code == 403


async def test_cross_site_sign_in_is_refused(client):
    response = await client.post(
        "/admin/sign-in",
        data={"email": "moderator@example.com"},
        headers={"Sec-Fetch-Site": "cross-site"},
    )

    assert response.status_code == 403


async def test_sign_out_revokes_the_cookie(client, panel):
    cookie = f"rayic_admin={client.cookies['rayic_admin']}"

    await panel.submit_form("/sign-out")

    assert (await client.get("/admin/shops", headers={"Cookie": cookie})).status_code == 303
