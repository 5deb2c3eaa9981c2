import asyncio

from tests.support.factories import create_rate_row


async def test_response_is_gzipped_when_accepted(client):
    response = await client.get("/v1/instruments", headers={"Accept-Encoding": "gzip"})

    assert response.headers["content-encoding"] == "gzip"


async def test_matching_etag_gives_304(client):
    etag = (await client.get("/v1/rates")).headers["etag"]

    response = await client.get("/v1/rates", headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_outdated_etag_gives_the_new_body(client, ingest_rates):
    etag = (await client.get("/v1/rates")).headers["etag"]
    await ingest_rates(create_rate_row())

    response = await client.get("/v1/rates", headers={"If-None-Match": etag})

    assert len(response.json()) == 1


async def test_concurrent_misses_run_the_query_once(app):
    sessions = []

    async def record_session(session):
        sessions.append(session)

    await asyncio.gather(*(app.state.response_cache.get_body(record_session) for _ in range(5)))

    assert len(sessions) == 1
