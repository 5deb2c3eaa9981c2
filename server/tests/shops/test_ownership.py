import asyncio

import pytest
from sqlmodel import select

from app.shops.models import ShopRecord
from tests.support.accounts import sign_in_as
from tests.support.factories import create_shop_input

SHOP_PATH = "/v1/owner/shop"


async def post_shop(client, **overrides):
    return (
        await client.post(
            SHOP_PATH, json=create_shop_input(**overrides), headers=await sign_in_as(client)
        )
    ).json()


async def test_new_shop_is_pending_with_a_derived_side_whatever_the_request_says(client):
    shop = await post_shop(client, lat=40.989, lng=29.0285, status="active", side="european")

    assert (shop["status"], shop["side"]) == ("pending", "anatolian")


@pytest.mark.parametrize("phone", ["0532 123 45 67", "+90 (532) 123-4567", "5321234567"])
async def test_phone_number_is_stored_as_e164(client, phone):
    assert (await post_shop(client, phone=phone))["phone"] == "+905321234567"


async def test_invalid_phone_number_has_a_message_for_its_field(client):
    error = await post_shop(client, whatsapp="123 45")

    assert error["fields"] == {
        "whatsapp": "Enter the number with its area code, such as 0532 123 45 67."
    }


async def test_pin_at_sea_is_refused(client):
    assert (await post_shop(client, lat=40.9, lng=28.9))["code"] == "pin_outside_istanbul"


async def test_user_owns_at_most_one_shop(client):
    results = await asyncio.gather(post_shop(client), post_shop(client))

    assert {result.get("code") for result in results} == {None, "shop_exists"}


async def test_owner_cannot_change_their_own_status(client):
    await post_shop(client)

    response = await client.put(
        SHOP_PATH, json=create_shop_input(status="active"), headers=await sign_in_as(client)
    )

    assert response.json()["status"] == "pending"


async def test_owner_cannot_change_another_shop(client, owner_headers):
    [other_shop] = (await client.get("/v1/shops")).json()
    await post_shop(client)

    await client.put(
        SHOP_PATH,
        json=create_shop_input(id=other_shop["id"], address="Changed"),
        headers=await sign_in_as(client),
    )

    assert (await client.get("/v1/shops")).json() == [other_shop]


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        ({"name": "Yeni Döviz"}, 403),
        ({"type": "jeweler"}, 403),
        ({"lat": 41.011}, 403),
        ({"address": "Yeni Sokak 1"}, 200),
    ],
)
async def test_approved_shop_keeps_its_name_type_and_pin(
    client, owner_headers, overrides, expected_status
):
    response = await client.put(
        SHOP_PATH, json=create_shop_input(**overrides), headers=owner_headers
    )

    assert response.status_code == expected_status


async def test_deleting_the_owners_account_suspends_the_shop(client, owner_headers, database):
    await client.delete("/v1/me", headers=owner_headers)

    async with database.begin_transaction() as session:
        assert (await session.exec(select(ShopRecord.status))).one() == "suspended"
