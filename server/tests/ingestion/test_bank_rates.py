from datetime import timedelta

import pytest

from tests.support.factories import create_rate_row


async def test_accepted_bank_rate_is_served(client, ingest_rates):
    await ingest_rates(create_rate_row(buy=33.76, sell=34.41, bankCode="ziraat"), path="bank-rates")

    bank_rate = (await client.get("/v1/instruments/USD/bank-rates")).json()[0]

    assert (bank_rate["bankName"], bank_rate["buy"], bank_rate["sell"]) == ("Ziraat", 33.76, 34.41)


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"bankCode": "XYZ"}, "unknown_bank"),
        ({"bankCode": "TEB", "buy": 35}, "buy_above_sell"),
        ({"bankCode": "TEB", "buy": 3.4, "sell": 3.5}, "outlier"),
    ],
)
async def test_invalid_bank_rate_is_rejected(ingest_rates, clock, overrides, expected_reason):
    await ingest_rates(create_rate_row(bankCode="TEB"), path="bank-rates")
    clock.shift(timedelta(seconds=1))

    result = await ingest_rates(create_rate_row(**overrides), path="bank-rates")

    assert result["rejectedRows"][0]["reason"] == expected_reason
