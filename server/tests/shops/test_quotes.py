from datetime import timedelta

import pytest

from app.shops.models import ShopStatus
from tests.support.factories import (
    create_autopilot_rule,
    create_manual_quote,
    create_rate_row,
    create_shop,
)


async def list_quotes(client, code="USD"):
    return (await client.get(f"/v1/instruments/{code}/quotes")).json()


@pytest.mark.parametrize(
    ("code", "market", "expected_prices"),
    [
        ("USD", (39, 40), (38.61, 40.40)),
        ("USD", (34.005, 34.125), (33.665, 34.4663)),
        ("GRAM_GOLD", (2971.5, 2986.5), (2941.79, 3016.37)),
    ],
)
async def test_autopilot_applies_margins_and_rounds_half_up_to_the_displayed_precision(
    client, store_records, ingest_rates, code, market, expected_prices
):
    shop = create_shop(autopilot=True)
    await store_records(shop, create_autopilot_rule(shop, code, "1", "1"))

    await ingest_rates(create_rate_row(code, *market))

    [quote] = await list_quotes(client, code)
    assert (quote["buy"], quote["sell"]) == expected_prices


async def test_autopilot_quote_carries_the_timestamp_of_the_rate(
    client, store_records, ingest_rates, clock
):
    shop = create_shop(autopilot=True)
    await store_records(shop, create_autopilot_rule(shop))
    await ingest_rates(create_rate_row())

    clock.shift(timedelta(minutes=31))

    assert (await list_quotes(client))[0]["updatedAt"] == "2025-01-10T09:30:00Z"


async def test_crossed_autopilot_quote_is_withheld(client, store_records, ingest_rates):
    shop = create_shop(autopilot=True)
    await store_records(shop, create_autopilot_rule(shop, "USD", "-1", "-1"))
    await ingest_rates(create_rate_row(buy=34.05, sell=34.12))

    assert await list_quotes(client) == []


@pytest.mark.parametrize(
    ("autopilot", "enabled", "expected_source"),
    [(True, True, "autopilot"), (True, False, "manual"), (False, True, "manual")],
)
async def test_rule_applies_only_while_both_switches_are_on(
    client, store_records, ingest_rates, autopilot, enabled, expected_source
):
    shop = create_shop(autopilot=autopilot)
    rule = create_autopilot_rule(shop, enabled=enabled)
    await store_records(shop, rule, create_manual_quote(shop))
    await ingest_rates(create_rate_row())

    assert [quote["source"] for quote in await list_quotes(client)] == [expected_source]


@pytest.mark.parametrize("status", [ShopStatus.PENDING, ShopStatus.SUSPENDED])
@pytest.mark.parametrize(
    "path", ["/v1/shops", "/v1/shops/{id}", "/v1/shops/{id}/quotes", "/v1/instruments/USD/quotes"]
)
async def test_inactive_shop_is_in_no_public_response(client, store_records, status, path):
    shop = create_shop(status=status)
    await store_records(shop, create_manual_quote(shop))

    response = await client.get(path.format(id=shop.id))

    assert str(shop.id) not in response.text


async def test_public_shop_omits_the_owner_and_the_autopilot(client, store_records):
    await store_records(create_shop())

    [shop] = (await client.get("/v1/shops")).json()

    assert " ".join(shop) == "id type name address lat lng side phone whatsapp hours photos"
