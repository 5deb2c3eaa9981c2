import re
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from app.auth.email_sender import Email, EmailUnavailableError, SmtpEmailSender, SmtpSettings
from dev.adapters import FakeAdapters
from dev.server_process import find_free_port


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def create_sender(port, security="none"):
    return SmtpEmailSender(
        SmtpSettings(
            host="127.0.0.1", port=port, sender="Rayiç <codes@example.com>", security=security
        )
    )


@pytest.fixture
def adapters(smtp_server):
    return FakeAdapters(email_sender=create_sender(smtp_server.port))


async def request_code(client):
    return await client.post("/v1/auth/email-code", json={"email": "user@example.com"})


async def test_code_is_delivered_by_smtp(client, smtp_server):
    await request_code(client)

    [message] = smtp_server.handler.messages
    assert message["To"] == "user@example.com"
    assert re.match(r"Your Rayiç verification code is \d{6}", message.get_content())


async def test_smtp_failure_gives_503_and_logs_no_address(client, smtp_server, caplog):
    smtp_server.handler.reply = "451 user@example.com is unavailable"

    response = await request_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")
    assert "user@example.com" not in caplog.text


async def test_attempts_during_an_outage_do_not_use_up_the_address_limit(client, smtp_server):
    smtp_server.handler.reply = "451 Try again later"
    for _ in range(6):
        await request_code(client)

    smtp_server.handler.reply = "250 OK"

    assert (await request_code(client)).status_code == 204


async def test_undelivered_code_is_not_valid(client, smtp_server):
    smtp_server.handler.reply = "451 Try again later"
    await request_code(client)
    code = smtp_server.handler.messages[0]["Subject"][-6:]

    response = await client.post(
        "/v1/auth/email-code/verify", json={"email": "user@example.com", "code": code}
    )

    assert response.json()["code"] == "code_expired"


async def test_closed_smtp_port_is_reported_as_unavailable():
    with pytest.raises(EmailUnavailableError):
        await create_sender(find_free_port()).send_email(
            Email("user@example.com", "Subject", "Body")
        )


async def test_starttls_does_not_fall_back_to_plain_text(smtp_server):
    with pytest.raises(EmailUnavailableError):
        await create_sender(smtp_server.port, "starttls").send_email(
            Email("user@example.com", "Subject", "Body")
        )
