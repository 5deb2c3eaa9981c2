import pytest
from sqlmodel import select

from app.alarms.models import AlarmRecord, SpikeSubscriptionRecord
from app.polls.models import VoteRecord
from app.push.models import PushTokenRecord
from tests.support.accounts import sign_in_as
from tests.support.alarms import put_alarm, put_push_token


async def get_export(client, headers):
    return (await client.get("/v1/me/export", headers=headers)).json()


async def test_export_has_the_profile_and_the_devices(client):
    export = await get_export(client, await sign_in_as(client))

    assert export["user"]["email"] == "user@example.com"
    assert [device["appVersion"] for device in export["devices"]] == ["1.0.0"]


@pytest.fixture
async def active_owner_headers(client, owner_headers, poll):
    """An owner who also has an alarm, a spike subscription, a push token and a vote."""
    await put_alarm(client, owner_headers)
    await put_push_token(client, owner_headers)
    await client.put("/v1/spike-subscriptions/USD", json={"enabled": True}, headers=owner_headers)
    await client.post(
        f"/v1/polls/{poll.id}/vote", json={"optionId": poll.options[0]["id"]}, headers=owner_headers
    )
    return owner_headers


@pytest.mark.parametrize("key", ["alarms", "spikeSubscriptions", "pushTokens", "votes"])
async def test_export_covers_each_domain(client, active_owner_headers, key):
    assert len((await get_export(client, active_owner_headers))[key]) == 1


async def test_export_has_the_shop(client, owner_headers):
    assert (await get_export(client, owner_headers))["shop"]["name"] == "Lale Döviz"


@pytest.mark.parametrize(
    "table", [AlarmRecord, SpikeSubscriptionRecord, PushTokenRecord, VoteRecord]
)
async def test_deletion_removes_what_the_export_lists(
    client, database, active_owner_headers, table
):
    await client.delete("/v1/me", headers=active_owner_headers)

    async with database.begin_transaction() as session:
        assert (await session.exec(select(table))).all() == []
