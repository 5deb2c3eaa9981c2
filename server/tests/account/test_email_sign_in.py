import asyncio
from datetime import date, timedelta

import pytest

from app.auth.users import is_adult
from tests.support.accounts import SIGN_UP, sign_in_as

EMAIL = "user@example.com"


@pytest.fixture
def request_code(client, adapters):
    async def request_and_read_code(email=EMAIL):
        (await client.post("/v1/auth/email-code", json={"email": email})).raise_for_status()
        return adapters.email_sender.sent_emails[-1].subject[-6:]

    return request_and_read_code


async def verify_code(client, code, email=EMAIL, sign_up=SIGN_UP):
    body = {"email": email, "code": code, "signUp": sign_up}
    return (await client.post("/v1/auth/email-code/verify", json=body)).json()


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def test_sign_up_records_the_consent_and_the_birth_date(client, request_code):
    user = (await verify_code(client, await request_code()))["user"]

    assert (user["consentAt"], user["birthDate"]) == ("2025-01-10T09:30:00Z", "1990-05-17")


async def test_new_address_keeps_its_code_until_the_user_consents(client, request_code):
    code = await request_code()

    assert (await verify_code(client, code, sign_up=None))["code"] == "sign_up_required"
    assert "sessionToken" in await verify_code(client, code)


@pytest.mark.parametrize("declaration", ["hasReadPrivacyNotice", "hasConsented"])
async def test_sign_up_needs_both_declarations(client, request_code, declaration):
    result = await verify_code(client, await request_code(), sign_up=SIGN_UP | {declaration: False})

    assert list(result["fields"]) == [f"signUp.{declaration}"]


@pytest.mark.parametrize(
    ("birth_date", "expected_error"), [("2007-01-10", None), ("2007-01-11", "underage")]
)
async def test_sign_up_opens_on_the_18th_birthday(client, request_code, birth_date, expected_error):
    result = await verify_code(
        client, await request_code(), sign_up=SIGN_UP | {"birthDate": birth_date}
    )

    assert result.get("code") == expected_error


@pytest.mark.parametrize(
    ("today", "expected_result"), [(date(2026, 2, 28), False), (date(2026, 3, 1), True)]
)
def test_person_born_on_29_february_comes_of_age_on_1_march(today, expected_result):
    assert is_adult(date(2008, 2, 29), today) is expected_result


async def test_address_ignores_case_and_surrounding_spaces(client, request_code):
    code = await request_code(" İnfo@Example.COM ")

    assert (await verify_code(client, code, "INFO@example.com"))["user"][
        "email"
    ] == "info@example.com"


async def test_code_is_single_use(client, request_code):
    code = await request_code()

    results = await asyncio.gather(verify_code(client, code), verify_code(client, code))

    assert sorted("sessionToken" in result for result in results) == [False, True]


async def test_code_expires_after_10_minutes(client, request_code, clock):
    code = await request_code()

    clock.shift(timedelta(minutes=10, seconds=1))

    assert (await verify_code(client, code))["code"] == "code_expired"


async def test_concurrent_guesses_share_five_attempts(client, request_code):
    wrong_code = create_wrong_code(await request_code())

    results = await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(12)))

    assert sorted(result["code"] for result in results) == ["code_locked"] * 8 + ["code_wrong"] * 4


@pytest.mark.parametrize(("wrong_attempt_count", "expected_error"), [(4, None), (5, "code_locked")])
async def test_correct_code_works_until_the_fifth_wrong_attempt(
    client, request_code, wrong_attempt_count, expected_error
):
    code = await request_code()
    for _ in range(wrong_attempt_count):
        await verify_code(client, create_wrong_code(code))

    assert (await verify_code(client, code)).get("code") == expected_error


async def test_sixth_code_for_an_address_gives_429(client, request_code):
    for _ in range(5):
        await request_code()

    response = await client.post("/v1/auth/email-code", json={"email": EMAIL})

    assert (response.status_code, response.headers["retry-after"]) == (429, "900")


async def test_address_limit_ends_after_15_minutes(request_code, clock):
    for _ in range(5):
        await request_code()

    clock.shift(timedelta(minutes=15))

    assert (await request_code()).isdigit()


async def test_101st_code_for_an_ip_address_gives_429(client, request_code):
    for index in range(100):
        await request_code(f"user{index}@example.com")

    assert (await client.post("/v1/auth/email-code", json={"email": EMAIL})).status_code == 429


async def test_answers_do_not_reveal_whether_an_account_exists(client, request_code):
    await sign_in_as(client, EMAIL)

    known_result, unknown_result = [
        await verify_code(client, create_wrong_code(await request_code(email)), email, sign_up=None)
        for email in (EMAIL, "unknown@example.com")
    ]

    assert known_result == unknown_result


async def test_email_is_in_the_language_of_the_request(client, adapters):
    await client.post(
        "/v1/auth/email-code", json={"email": EMAIL}, headers={"Accept-Language": "tr"}
    )

    assert adapters.email_sender.sent_emails[0].subject.startswith("Rayiç kodunuz: ")
