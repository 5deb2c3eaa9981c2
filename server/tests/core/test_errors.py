import pytest


@pytest.mark.parametrize(
    ("accept_language", "expected_message"),
    [
        ("tr", "Bu döviz veya altın türü bulunamadı."),
        ("en-GB,en;q=0.9", "That currency or gold type is not listed."),
    ],
)
async def test_error_message_follows_accept_language(client, accept_language, expected_message):
    response = await client.get(
        "/v1/instruments/XYZ/quotes", headers={"Accept-Language": accept_language}
    )

    assert response.json() == {"code": "instrument_not_found", "message": expected_message}


async def test_validation_error_names_the_field(client):
    response = await client.get("/v1/instruments/USD/history?range=5Y")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["range"])


async def test_oversized_body_gives_413(client, feed_headers):
    response = await client.post("/v1/ingest/rates", content=b" " * 300_000, headers=feed_headers)

    assert response.status_code == 413
