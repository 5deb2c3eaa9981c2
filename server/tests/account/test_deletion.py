from datetime import date, timedelta

import pytest
from sqlmodel import select

from app.account.service import anonymize_deleted_accounts
from app.auth.models import UserRecord
from tests.support.accounts import sign_in_as


async def test_deletion_revokes_every_session_at_once(client):
    other_headers = await sign_in_as(client)

    await client.delete("/v1/me", headers=await sign_in_as(client))

    assert (await client.get("/v1/me", headers=other_headers)).status_code == 401


async def test_deleted_address_registers_again_as_a_new_account(client):
    headers = await sign_in_as(client)
    deleted_user = (await client.get("/v1/me", headers=headers)).json()
    await client.delete("/v1/me", headers=headers)

    new_user = (await client.get("/v1/me", headers=await sign_in_as(client))).json()

    assert new_user["id"] != deleted_user["id"]


async def test_job_anonymises_only_deleted_accounts_within_30_days(client, database, clock):
    await sign_in_as(client, "kept@example.com")
    await client.delete("/v1/me", headers=await sign_in_as(client))
    clock.shift(timedelta(days=29))

    async with database.begin_transaction() as session:
        await anonymize_deleted_accounts(session)
        rows = set(await session.exec(select(UserRecord.email, UserRecord.birth_date)))

    assert rows == {("kept@example.com", date(1990, 5, 17)), (None, None)}


@pytest.mark.parametrize(("is_code_correct", "expected_status"), [(True, 401), (False, 200)])
async def test_web_page_deletes_only_with_the_emailed_code(
    client, adapters, is_code_correct, expected_status
):
    headers = await sign_in_as(client)
    await client.post("/delete-account", data={"email": "User@example.com"})
    code = adapters.email_sender.sent_emails[0].subject[-6:] if is_code_correct else "wrong"

    await client.post("/delete-account", data={"email": "user@example.com", "code": code})

    assert (await client.get("/v1/me", headers=headers)).status_code == expected_status
