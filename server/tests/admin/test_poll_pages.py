from datetime import timedelta

import pytest

from tests.support.accounts import sign_in_as

POLL_FORM = {
    "date": "2025-01-10",
    "closingTime": "18:00",
    "category": "gold",
    "questionTr": "Yeni soru",
    "questionEn": "New question",
    "options.0.labelTr": "Evet",
    "options.0.labelEn": "Yes",
    "options.2.labelTr": "Hayır",
    "options.2.labelEn": "No",
}


async def list_poll_values(client, field_name):
    return [item[field_name] for item in (await client.get("/v1/polls")).json()]


async def test_new_poll_closes_at_istanbul_time(client, panel):
    await panel.submit_form("/polls/form", **POLL_FORM)

    assert await list_poll_values(client, "closesAt") == ["2025-01-10T15:00:00Z"]


@pytest.mark.parametrize("overrides", [{"options.2.labelEn": ""}, {"closingTime": "12:00"}])
async def test_invalid_form_is_shown_again_as_typed(panel, overrides):
    response = await panel.submit_form("/polls/form", **POLL_FORM | overrides)

    assert (response.status_code, panel.read_field(response.text, "questionEn")) == (
        422,
        "New question",
    )


async def test_poll_without_votes_can_be_edited(client, panel, poll):
    await panel.submit_form(f"/polls/form?edit={poll.id}", **POLL_FORM)

    assert await list_poll_values(client, "questionEn") == ["New question"]


async def test_poll_with_a_vote_cannot_be_edited(client, panel, poll):
    await client.post(
        f"/v1/polls/{poll.id}/vote",
        json={"optionId": poll.options[0]["id"]},
        headers=await sign_in_as(client),
    )

    assert (await panel.submit_form(f"/polls/form?edit={poll.id}", **POLL_FORM)).status_code == 409


async def test_duplicate_has_the_options_of_the_original_and_todays_date(panel, poll, clock):
    clock.shift(timedelta(days=1))

    page = await panel.get_page(f"/polls/form?duplicate={poll.id}")

    assert (panel.read_field(page, "options.2.labelEn"), panel.read_field(page, "date")) == (
        "C",
        "2025-01-11",
    )


async def test_closing_ends_the_poll_now(client, panel, poll):
    await panel.submit_form(f"/polls/{poll.id}/close")

    assert await list_poll_values(client, "closesAt") == ["2025-01-10T09:30:00Z"]
