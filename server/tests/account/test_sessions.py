from datetime import timedelta

import pytest

from app.auth.models import UserRecord
from tests.support.accounts import SIGN_UP, register_guest, sign_in_as


async def get_profile_status(client, headers):
    return (await client.get("/v1/me", headers=headers)).status_code


async def test_device_token_does_not_authorise_a_user_route(client):
    assert await get_profile_status(client, await register_guest(client)) == 401


async def test_sign_out_revokes_only_its_own_session(client):
    first_headers, second_headers = await sign_in_as(client), await sign_in_as(client)

    await client.post("/v1/auth/sign-out", headers=first_headers)

    assert await get_profile_status(client, first_headers) == 401
    assert await get_profile_status(client, second_headers) == 200


async def test_session_expires_90_days_after_its_last_use(client, clock):
    headers = await sign_in_as(client)

    statuses = []
    for idle_day_count in (90, 90, 91):
        clock.shift(timedelta(days=idle_day_count))
        statuses.append(await get_profile_status(client, headers))

    assert statuses == [200, 200, 401]


async def test_preferences_follow_the_account(client):
    await client.patch(
        "/v1/me", json={"locale": "tr", "theme": "dark"}, headers=await sign_in_as(client)
    )

    user = (await client.get("/v1/me", headers=await sign_in_as(client))).json()

    assert (user["locale"], user["theme"]) == ("tr", "dark")


@pytest.mark.parametrize(
    ("email", "expected_status"), [("user@example.com", 200), ("user@example.org", 409)]
)
async def test_google_links_by_email_only_if_it_hosts_the_mailbox(
    client, store_records, email, expected_status
):
    await store_records(UserRecord(email=email))

    response = await client.post(
        "/v1/auth/google", json={"idToken": f"test-login:{email}", "signUp": SIGN_UP}
    )

    assert response.status_code == expected_status


async def test_google_creates_no_account_for_a_mailbox_that_it_does_not_host(client):
    response = await client.post(
        "/v1/auth/google", json={"idToken": "test-login:user@example.org", "signUp": SIGN_UP}
    )

    assert response.json()["code"] == "email_sign_in_required"
