import asyncio
from datetime import date, timedelta

import pytest

from app.polls.results import calculate_percentages
from tests.support.accounts import sign_in_as
from tests.support.clock import NOW
from tests.support.factories import create_poll


async def post_vote(client, poll, headers, option_index=0):
    return await client.post(
        f"/v1/polls/{poll.id}/vote",
        json={"optionId": poll.options[option_index]["id"]},
        headers=headers,
    )


async def list_percentages(client, headers=None):
    [listed_poll] = (await client.get("/v1/polls", headers=headers)).json()
    return [option["percent"] for option in listed_poll["options"]]


@pytest.mark.parametrize(
    ("counts", "expected_percentages"),
    [([1, 1, 1], [34, 33, 33]), ([1, 2], [33, 67]), ([0, 0], [0, 0])],
)
def test_percentages_are_rounded_by_the_largest_remainder(counts, expected_percentages):
    assert calculate_percentages(counts) == expected_percentages


async def test_voter_sees_the_results(client, poll):
    headers = await sign_in_as(client)

    await post_vote(client, poll, headers, option_index=1)

    assert await list_percentages(client, headers) == [0, 100, 0]


async def test_results_are_withheld_from_a_user_who_has_not_voted(client, poll):
    await post_vote(client, poll, await sign_in_as(client))

    assert (
        await list_percentages(client, await sign_in_as(client, "other@example.com")) == [None] * 3
    )


async def test_guest_sees_the_results_of_a_closed_poll(client, poll, clock):
    await post_vote(client, poll, await sign_in_as(client))

    clock.shift(timedelta(hours=1))

    assert await list_percentages(client) == [100, 0, 0]


async def test_concurrent_votes_of_one_user_count_once(client, poll):
    headers = await sign_in_as(client)

    responses = await asyncio.gather(
        *(post_vote(client, poll, headers, index) for index in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_vote_after_closes_at_is_refused(client, poll, clock):
    clock.shift(timedelta(hours=1, seconds=1))

    assert (await post_vote(client, poll, await sign_in_as(client))).json()["code"] == "poll_closed"


async def test_guest_cannot_vote(client, poll, guest_headers):
    assert (await post_vote(client, poll, guest_headers)).status_code == 401


async def test_day_changes_at_istanbul_midnight(client, poll, store_records, clock):
    await store_records(create_poll(date=date(2025, 1, 11)))

    clock.move_to(NOW.replace(hour=21, minute=0))

    assert [item["date"] for item in (await client.get("/v1/polls")).json()] == ["2025-01-11"]
