import pytest

from tests.support.factories import create_rate_row


@pytest.fixture(autouse=True)
async def owner_client(client, owner_headers, ingest_rates):
    await ingest_rates(create_rate_row("USD", 34.05, 34.12))
    client.headers.update(owner_headers)


async def put_quotes(client, **prices_by_code):
    body = [
        {"instrumentCode": code, "buy": buy, "sell": sell}
        for code, (buy, sell) in prices_by_code.items()
    ]
    return (await client.put("/v1/owner/shop/quotes", json=body)).json()


def create_autopilot_input(margin_pct=1):
    rule = {
        "instrumentCode": "USD",
        "buyMarginPct": margin_pct,
        "sellMarginPct": margin_pct,
        "enabled": True,
    }
    return {"autopilot": True, "rules": [rule]}


async def put_autopilot(client, body):
    return (await client.put("/v1/owner/shop/autopilot", json=body)).json()


async def list_public_quotes(client, code="USD"):
    return [
        (quote["source"], quote["sell"])
        for quote in (await client.get(f"/v1/instruments/{code}/quotes")).json()
    ]


@pytest.mark.parametrize(
    ("prices", "expected_message"),
    [
        ((35, 34), "The buy price must be below the sell price."),
        ((34.00001, 34.00002), "The buy price must be below the sell price."),
        ((30.6449, 34), "The buy price must be from 30.6450 to 37.4550."),
        ((34, 37.5321), "The sell price must be from 30.7080 to 37.5320."),
    ],
)
async def test_invalid_quote_is_refused_on_its_row(client, prices, expected_message):
    assert (await put_quotes(client, USD=prices))["fields"] == {"USD": expected_message}


async def test_quote_at_the_limits_of_the_band_is_accepted(client):
    await put_quotes(client, USD=(30.645, 37.532))

    assert await list_public_quotes(client) == [("manual", 37.532)]


async def test_band_is_skipped_without_a_market_rate(client):
    await put_quotes(client, EUR=(1, 2))

    assert await list_public_quotes(client, "EUR") == [("manual", 2)]


async def test_one_invalid_quote_saves_none(client):
    await put_quotes(client, USD=(34, 34.2), EUR=(38, 37))

    assert await list_public_quotes(client) == []


async def test_manual_edit_turns_autopilot_off_for_its_instrument(client):
    await put_autopilot(client, create_autopilot_input())

    shop = await put_quotes(client, USD=(34, 34.2))

    assert (shop["autopilot"], shop["rules"][0]["enabled"]) == (True, False)


async def test_turning_autopilot_off_keeps_the_last_quote_as_manual(client, set_price):
    await put_autopilot(client, create_autopilot_input())

    await put_autopilot(client, {"autopilot": False, "rules": []})
    await set_price(35, "USD")

    assert await list_public_quotes(client) == [("manual", 34.4612)]


@pytest.mark.parametrize(
    ("margin_pct", "expected_error"),
    [(20, None), (20.01, "invalid_request"), (-5.01, "invalid_request"), (-1, "invalid_quotes")],
)
async def test_margin_limits(client, margin_pct, expected_error):
    assert (await put_autopilot(client, create_autopilot_input(margin_pct))).get(
        "code"
    ) == expected_error


async def test_rule_that_crosses_later_is_flagged_to_the_owner(client, set_price):
    await put_autopilot(client, create_autopilot_input(-0.05))

    await set_price(34, "USD")

    assert (await client.get("/v1/owner/shop")).json()["withheldCodes"] == ["USD"]


async def test_preview_gives_the_resulting_prices(client):
    response = await client.post("/v1/owner/shop/autopilot/preview", json=create_autopilot_input())

    assert response.json() == [
        {"instrumentCode": "USD", "buy": 33.7095, "sell": 34.4612, "isCrossed": False}
    ]


async def test_withdrawn_quote_leaves_the_ranking(client):
    await put_quotes(client, USD=(34, 34.2))
    await put_autopilot(client, create_autopilot_input())

    await client.delete("/v1/owner/shop/quotes/USD")

    assert await list_public_quotes(client) == []
