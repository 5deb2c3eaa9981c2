from datetime import timedelta

import pytest

from tests.support.accounts import sign_in_as
from tests.support.clock import NOW
from tests.support.factories import create_shop, create_shop_input


@pytest.fixture
async def shop_path(client):
    """The panel path of a pending shop whose owner `client` is signed in as."""
    client.headers.update(await sign_in_as(client))
    shop = (await client.post("/v1/owner/shop", json=create_shop_input(name="Çınar Döviz"))).json()
    return f"/shops/{shop['id']}"


async def get_own_shop(client):
    return (await client.get("/v1/owner/shop")).json()


async def test_approval_makes_the_user_an_owner(client, panel, shop_path):
    await panel.submit_form(shop_path, action="approve")

    assert (await client.get("/v1/me")).json()["role"] == "owner"


async def test_action_records_who_and_when(panel, shop_path):
    await panel.submit_form(shop_path, action="approve")

    assert "moderator@example.com · 10.01.2025 12:30" in await panel.get_page(shop_path)


async def test_suspension_reason_reaches_the_owner(client, panel, shop_path):
    await panel.submit_form(shop_path, action="suspend", reason="No licence")

    assert (await get_own_shop(client))["statusReason"] == "No licence"


async def test_suspension_needs_a_reason(panel, shop_path):
    assert (await panel.submit_form(shop_path, action="suspend", reason=" ")).status_code == 422


async def test_reinstated_shop_is_listed_again(client, panel, shop_path):
    await panel.submit_form(shop_path, action="suspend", reason="No licence")

    await panel.submit_form(shop_path, action="reinstate")

    assert len((await client.get("/v1/shops")).json()) == 1


async def test_shop_of_a_deleted_account_cannot_be_reinstated(client, panel, shop_path):
    await client.delete("/v1/me")

    assert (await panel.submit_form(shop_path, action="reinstate")).status_code == 409


async def test_corrected_pin_changes_the_side(client, panel, shop_path):
    await panel.submit_form(
        shop_path,
        action="correct",
        name="Çınar Döviz",
        type="exchange",
        lat="40,989",
        lng="29.0285",
    )

    assert (await get_own_shop(client))["side"] == "anatolian"


async def test_pending_shop_is_on_the_first_page(panel, store_records, shop_path):
    await store_records(*(create_shop(created_at=NOW - timedelta(days=1)) for _ in range(30)))

    assert shop_path in await panel.get_page("/shops")


@pytest.mark.parametrize(
    ("query", "is_found"), [("query=CINAR", True), ("query=%25", False), ("status=active", False)]
)
async def test_search_and_filter(panel, shop_path, query, is_found):
    assert (shop_path in await panel.get_page(f"/shops?{query}")) is is_found


@pytest.mark.parametrize("path", ["/shops", "/shops/{id}"])
async def test_shop_name_is_displayed_as_text(panel, store_records, path):
    shop = create_shop(name="<script>alert(1)</script>")
    await store_records(shop)

    page = await panel.get_page(path.format(id=shop.id))

    assert "&lt;script&gt;alert(1)&lt;/script&gt;" in page
    assert "<script>" not in page
