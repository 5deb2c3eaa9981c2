from tests.support.accounts import sign_in_as


async def get_export(client, headers):
    return (await client.get("/v1/me/export", headers=headers)).json()


async def test_export_has_the_profile_and_the_devices(client):
    export = await get_export(client, await sign_in_as(client))

    assert export["user"]["email"] == "user@example.com"
    assert [device["appVersion"] for device in export["devices"]] == ["1.0.0"]
