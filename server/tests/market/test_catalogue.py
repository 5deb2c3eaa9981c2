async def list_instruments(client, kind):
    return [item for item in (await client.get("/v1/instruments")).json() if item["kind"] == kind]


async def test_migrations_install_the_13_currencies(client):
    codes = [instrument["code"] for instrument in await list_instruments(client, "currency")]

    assert " ".join(codes) == "USD EUR GBP CHF JPY SAR AED RUB CAD AUD SEK NOK DKK"


async def test_migrations_install_the_19_gold_types_with_their_units(client):
    units = [instrument["unit"] for instrument in await list_instruments(client, "gold")]

    assert sorted(units) == ["gram"] * 5 + ["ounce"] + ["piece"] * 13


async def test_coins_have_their_weights(client):
    weights = {item["code"]: item["weightGrams"] for item in await list_instruments(client, "gold")}

    codes = ["QUARTER_GOLD", "HALF_GOLD", "FULL_GOLD", "REPUBLIC_GOLD", "OUNCE_GOLD"]
    assert [weights[code] for code in codes] == [1.75, 3.51, 7.02, 7.22, 31.10]


async def test_all_16_banks_keep_their_row_without_a_rate(client):
    bank_rates = (await client.get("/v1/instruments/USD/bank-rates")).json()

    assert [bank_rate["sell"] for bank_rate in bank_rates] == [None] * 16
